import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { accountForm } from '@autoinvest/contract/identity'

import { FormPage } from '@/components/account/form-page'
import { TextField } from '@/components/common/text-field'
import { useConfirmation } from '@/hooks/use-confirmation'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { changeBankAccount } from '@/lib/api/profile'
import { refreshAll } from '@/lib/queries/client'

export function AccountChange({
  onClose,
}: {
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation(['settings', 'auth'])
  const confirm = useConfirmation()
  const form = useZodForm(accountForm, { iban: '' }, { mode: 'onSubmit' })
  const submission = useSubmit(form, async values => {
    const confirmation = await confirm(t('account.changePurpose', values))
    if (!confirmation) return
    await changeBankAccount(values, confirmation)
    await refreshAll()
    onClose()
  })
  return (
    <FormPage
      title={t('account.change')}
      lead={t('account.changeLead')}
      submitLabel={t('auth:identity.submit')}
      submission={submission}
      onBack={onClose}
    >
      <TextField
        control={form.control}
        name="iban"
        label={t('account.new')}
        hint={t('auth:identity.ibanHint')}
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="characters"
        onSubmit={submission.submit}
      />
    </FormPage>
  )
}
