import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { resetRequest } from '@autoinvest/contract/auth'

import { TextField } from '@/components/common/text-field'
import { useAppSelector } from '@/hooks/use-store'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { askForResetLink } from '@/lib/api/auth'

import { FormPage } from './form-page'
import { ResetLinkSent } from './reset-link-sent'

export function ResetRequest({ email }: { email?: string }): ReactElement {
  const { t } = useTranslation('auth')
  const known = useAppSelector(state => state.session.email)
  const [sentTo, setSentTo] = useState<string>()
  const form = useZodForm(
    resetRequest,
    { email: email ?? known ?? '' },
    { mode: 'onSubmit' }
  )
  const submission = useSubmit(form, async values => {
    await askForResetLink(values)
    setSentTo(values.email)
  })

  if (sentTo)
    return <ResetLinkSent email={sentTo} onAgain={() => setSentTo(undefined)} />
  return (
    <FormPage
      title={t('forgot.title')}
      lead={t('forgot.lead')}
      submitLabel={t('forgot.submit')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        onSubmit={submission.submit}
      />
    </FormPage>
  )
}
