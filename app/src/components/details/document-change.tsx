import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { documentForm } from '@autoinvest/contract/details'

import { FormPage } from '@/components/account/form-page'
import { DateField } from '@/components/common/date-field'
import { TextField } from '@/components/common/text-field'
import { useDetailChange } from '@/hooks/use-detail-change'
import { useZodForm } from '@/hooks/use-zod-form'
import { changeDocument } from '@/lib/api/own-account'
import { detailsQuery } from '@/lib/queries/own-account'

export function DocumentChange(): ReactElement {
  const { t } = useTranslation('account')
  const { identity } = useSuspenseQuery(detailsQuery).data
  const form = useZodForm(
    documentForm,
    { fullName: identity?.fullName ?? '', idDocNumber: '', expiresOn: '' },
    { mode: 'onSubmit' }
  )
  const expiry = useController({ control: form.control, name: 'expiresOn' })
  const submission = useDetailChange(form, changeDocument, {
    purpose: t('document.purpose'),
    done: t('document.done'),
  })
  const field = { control: form.control, onSubmit: submission.submit }
  return (
    <FormPage
      title={t('document.title')}
      lead={t('document.lead')}
      submitLabel={t('document.send')}
      submission={submission}
    >
      <TextField
        {...field}
        name="fullName"
        kind="name"
        label={t('document.name')}
      />
      <TextField
        {...field}
        name="idDocNumber"
        label={t('document.number')}
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="characters"
      />
      <DateField
        label={t('document.expiry')}
        hint={t('document.expiryHint')}
        value={expiry.field.value}
        error={expiry.fieldState.error?.message}
        onChange={expiry.field.onChange}
      />
    </FormPage>
  )
}
