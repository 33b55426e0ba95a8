import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { addressForm } from '@autoinvest/contract/details'

import { FormPage } from '@/components/account/form-page'
import { TextField } from '@/components/common/text-field'
import { useDetailChange } from '@/hooks/use-detail-change'
import { useZodForm } from '@/hooks/use-zod-form'
import { changeAddress } from '@/lib/api/own-account'

export function AddressChange(): ReactElement {
  const { t } = useTranslation('account')
  const form = useZodForm(addressForm, { address: '' }, { mode: 'onSubmit' })
  const submission = useDetailChange(form, changeAddress, {
    purpose: t('address.purpose'),
    done: t('address.done'),
  })
  return (
    <FormPage
      title={t('address.title')}
      submitLabel={t('details.save')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="address"
        autoComplete="street-address"
        hint={t('address.hint')}
        label={t('address.new')}
        onSubmit={submission.submit}
      />
    </FormPage>
  )
}
