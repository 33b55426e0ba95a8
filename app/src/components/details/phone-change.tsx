import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { phoneForm } from '@autoinvest/contract/details'

import { FormPage } from '@/components/account/form-page'
import { TextField } from '@/components/common/text-field'
import { useDetailChange } from '@/hooks/use-detail-change'
import { useZodForm } from '@/hooks/use-zod-form'
import { changePhone } from '@/lib/api/own-account'

export function PhoneChange(): ReactElement {
  const { t } = useTranslation('account')
  const form = useZodForm(phoneForm, { phone: '' }, { mode: 'onSubmit' })
  const submission = useDetailChange(form, changePhone, {
    purpose: t('phone.purpose'),
    done: t('phone.done'),
  })
  return (
    <FormPage
      title={t('phone.title')}
      submitLabel={t('details.save')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('phone.new')}
        onSubmit={submission.submit}
      />
    </FormPage>
  )
}
