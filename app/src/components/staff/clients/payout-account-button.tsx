import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Input } from '@/components/common/text-field'
import { ActionButton } from '@/components/staff/action-button'
import { useConsole } from '@/hooks/use-console'
import { staffApi } from '@/lib/api/staff'

/** A client who has left cannot enter another account herself. */
export function PayoutAccountButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('staffAccount')
  const { finish } = useConsole()
  const [iban, setIban] = useState('')
  return (
    <ActionButton
      does="iban.requested"
      label={t('payout.label')}
      title={t('payout.label')}
      message={t('payout.hint')}
      done={t('payout.done')}
      reason={t('mailbox.proof')}
      unsaved={iban !== ''}
      action={reason =>
        staffApi
          .post(`/staff/clients/${id}/bank-account`, { iban, reason })
          .then(finish)
      }
    >
      <Input label={t('payout.iban')} value={iban} onChangeText={setIban} />
    </ActionButton>
  )
}
