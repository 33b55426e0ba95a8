import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Input } from '@/components/common/text-field'
import { ActionButton } from '@/components/staff/action-button'
import { decideTransfer } from '@/lib/api/staff-bank'

interface Props {
  id: string
  /** The credit, as shown. */
  amount: string
  suggestedCharge: string
}

export function CardPayoutButton({
  id,
  amount,
  suggestedCharge,
}: Props): ReactElement {
  const { t } = useTranslation('staffBank')
  const [chargeCzk, setCharge] = useState(suggestedCharge)
  return (
    <ActionButton
      does="transfer.settled"
      label={t('cards.label')}
      title={t('cards.title', { amount })}
      message={t('cards.message')}
      done={t('book.done')}
      unsaved={chargeCzk !== suggestedCharge}
      action={() => decideTransfer(id, 'card-payout', { chargeCzk })}
    >
      <Input
        label={t('cards.charge')}
        inputMode="decimal"
        value={chargeCzk}
        onChangeText={setCharge}
      />
    </ActionButton>
  )
}
