import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { identityForm } from '@autoinvest/contract/identity'
import type { Profile } from '@autoinvest/contract/profile'

import { Banner } from '@/components/common/banner'
import { LeaveGuard } from '@/components/common/confirm-dialog'
import { TextField } from '@/components/common/text-field'
import { useIsSandbox } from '@/hooks/data/use-sandbox'
import { useGo } from '@/hooks/use-go'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { submitIdentity } from '@/lib/api/profile'
import { queryClient } from '@/lib/queries/client'
import { profileQuery } from '@/lib/queries/profile'

import { FormPage } from './form-page'

export function IdentityForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['auth', 'home'])
  const go = useGo()
  const sandbox = useIsSandbox()
  const form = useZodForm(identityForm, {
    fullName: profile.fullName ?? '',
    birthNumber: '',
    address: profile.address ?? '',
    idDocNumber: '',
    iban: '',
  })
  const submission = useSubmit(form, async values => {
    const saved = await submitIdentity(values)
    if (saved.riskScore === null) go.replace('Questionnaire')
    queryClient.setQueryData(profileQuery.queryKey, saved)
  })

  const field = { control: form.control, onSubmit: submission.submit }
  const verbatim = {
    autoComplete: 'off',
    autoCorrect: false,
    autoCapitalize: 'characters',
  } as const
  return (
    <FormPage
      title={t('identity.title')}
      top={
        profile.kycRejection && (
          <Banner
            tone="warning"
            title={t('home:identity.rejected.title')}
            message={t('home:identity.rejected.message', {
              reason: profile.kycRejection,
            })}
          />
        )
      }
      lead={t('identity.lead')}
      submitLabel={t('identity.submit')}
      submission={submission}
    >
      {sandbox && (
        <Banner tone="neutral" icon="flask" message={t('identity.sandbox')} />
      )}
      <TextField
        {...field}
        name="fullName"
        kind="name"
        label={t('identity.fullName')}
      />
      <TextField
        {...field}
        name="birthNumber"
        kind="number"
        label={t('identity.birthNumber')}
        hint={t('identity.birthNumberHint')}
      />
      <TextField
        {...field}
        name="address"
        autoComplete="street-address"
        label={t('identity.address')}
        hint={t('identity.addressHint')}
      />
      <TextField
        {...field}
        {...verbatim}
        name="idDocNumber"
        label={t('identity.idDocNumber')}
      />
      <TextField
        {...field}
        {...verbatim}
        name="iban"
        label={t('identity.iban')}
        hint={t('identity.ibanHint')}
      />
      <Banner tone="neutral" icon="lock" message={t('identity.safe')} />
      <LeaveGuard unsaved={form.formState.isDirty} />
    </FormPage>
  )
}
