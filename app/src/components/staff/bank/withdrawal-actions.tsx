import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { OpenWithdrawal } from '@autoinvest/contract/payouts'

import { SwitchRow } from '@/components/common/switch-row'
import { ActionButton } from '@/components/staff/action-button'
import { useFormat } from '@/hooks/use-format'
import { decideWithdrawal } from '@/lib/api/staff-bank'

export function WithdrawalActions({
  withdrawal,
}: {
  withdrawal: OpenWithdrawal
}): ReactElement {
  const { t } = useTranslation('staffBank')
  const { id, sold, approved, ofCorrection } = withdrawal
  const name = withdrawal.payeeName ?? withdrawal.clientName
  const format = useFormat()
  const amount = format.money(withdrawal.amountCzk)
  const withheld = Number(withdrawal.withheldCzk) > 0
  const filed = withdrawal.fileNumber !== null
  const [refusedByBank, setRefusedByBank] = useState(false)
  return (
    <>
      {sold && !approved && !withdrawal.reversalWaits && !withdrawal.hold && (
        <ActionButton
          does="withdrawal.approved"
          label={t('approve.label')}
          title={t('approve.title', { amount })}
          message={t(withheld ? 'approve.debtFirst' : 'approve.message', {
            name,
            debt: format.money(withdrawal.withheldCzk),
          })}
          done={t('approve.done')}
          action={() => decideWithdrawal(id, 'approve')}
        />
      )}
      {filed && (
        <ActionButton
          does="withdrawal.paid"
          label={t('paid.label')}
          title={t('paid.title', { amount })}
          message={t('paid.message')}
          done={t('paid.done')}
          action={() => decideWithdrawal(id, 'paid')}
        />
      )}
      <ActionButton
        does="withdrawal.rejected"
        label={t('reject.label')}
        variant="dangerLink"
        title={t('reject.title', { amount })}
        message={t(ofCorrection ? 'reject.ofCorrection' : 'reject.message')}
        done={t('reject.done')}
        reason={t(ofCorrection ? 'reject.staffReason' : 'reject.reason')}
        clientReads={!ofCorrection}
        danger
        action={reason =>
          decideWithdrawal(id, 'reject', { reason, refusedByBank })
        }
      >
        {filed && (
          <SwitchRow
            label={t('reject.refusedByBank')}
            value={refusedByBank}
            onChange={setRefusedByBank}
          />
        )}
      </ActionButton>
    </>
  )
}
