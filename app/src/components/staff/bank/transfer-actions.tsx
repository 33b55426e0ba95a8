import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueuedTransfer } from '@autoinvest/contract/transfers'

import { Boundary } from '@/components/common/boundary'
import { Input } from '@/components/common/text-field'
import { ActionButton } from '@/components/staff/action-button'
import { useFormat } from '@/hooks/use-format'
import { decideTransfer } from '@/lib/api/staff-bank'
import { toast } from '@/lib/toast'

import { CardPayoutButton } from './card-payout'
import { showSum } from './cells'
import {
  DebtorPicker,
  GoalPicker,
  OriginalPicker,
  Twins,
} from './transfer-pickers'

export function TransferActions({
  transfer,
}: {
  transfer: QueuedTransfer
}): ReactElement {
  const { t } = useTranslation('staffBank')
  const { id, kind } = transfer
  const amount = showSum(useFormat(), transfer)
  const [variableSymbol, setVariableSymbol] = useState(
    transfer.variableSymbol ?? ''
  )
  const [originalId, setOriginalId] = useState('')
  const [clientId, setClientId] = useState('')
  const [iban, setIban] = useState('')
  const reversed = kind === 'credit_reversal'
  const bounced = transfer.reason === 'return_bounced'

  async function decideOn(
    decision: 'book' | 'repay',
    chosen: { originalId: string } | { clientId: string }
  ): Promise<void> {
    if (Object.values(chosen).every(Boolean))
      return decideTransfer(id, decision, chosen)
    toast.error(t(`${decision}.choose`))
    throw new Error('Nothing is chosen')
  }

  return (
    <>
      {transfer.canAssign && (
        <ActionButton
          does="transfer.credited"
          label={t('assign.label')}
          title={t('assign.title', { amount })}
          message={t('assign.message')}
          done={t('assign.done')}
          unsaved={variableSymbol !== (transfer.variableSymbol ?? '')}
          action={() => decideTransfer(id, 'assign', { variableSymbol })}
        >
          <Twins transfer={transfer} />
          <GoalPicker
            transfer={transfer}
            value={variableSymbol}
            onChange={setVariableSymbol}
          />
        </ActionButton>
      )}
      {transfer.canRepay && (
        <ActionButton
          does="transfer.repaid"
          label={t('repay.label')}
          title={t('repay.title', { amount })}
          message={t('repay.message')}
          done={t('repay.done')}
          action={() => decideOn('repay', { clientId })}
        >
          <Twins transfer={transfer} />
          <Boundary>
            <DebtorPicker
              transfer={transfer}
              value={clientId}
              onChange={setClientId}
            />
          </Boundary>
        </ActionButton>
      )}
      {transfer.cardChargeCzk !== null && (
        <CardPayoutButton
          id={id}
          amount={amount}
          suggestedCharge={transfer.cardChargeCzk}
        />
      )}
      {transfer.canReturn && (
        <ActionButton
          does="transfer.returned"
          label={t('return.label')}
          title={t('return.title', { amount })}
          message={t(bounced ? 'return.bounced' : 'return.message', {
            account: transfer.senderIban,
          })}
          done={t('return.done')}
          unsaved={iban !== ''}
          action={() => decideTransfer(id, 'return', { iban })}
        >
          {bounced && (
            <Input
              label={t('return.account')}
              value={iban}
              onChangeText={setIban}
            />
          )}
          <Twins transfer={transfer} />
        </ActionButton>
      )}
      {transfer.canBook && (
        <ActionButton
          does="transfer.booked"
          label={t(kind === 'credit' ? 'book.bounce' : 'book.label')}
          title={t(reversed ? 'book.title' : 'book.bounceTitle', { amount })}
          message={t(reversed ? 'book.reversed' : 'book.bounced')}
          done={t('book.done')}
          action={() => decideOn('book', { originalId })}
        >
          <Twins transfer={transfer} />
          <Boundary>
            <OriginalPicker
              transfer={transfer}
              value={originalId}
              onChange={setOriginalId}
            />
          </Boundary>
        </ActionButton>
      )}
      <ActionButton
        does="transfer.dismissed"
        label={t('dismiss.label')}
        variant="link"
        title={t('dismiss.title', { amount })}
        message={t('dismiss.message')}
        done={t('dismiss.done')}
        reason
        action={reason => decideTransfer(id, 'dismiss', { reason })}
      >
        <Twins transfer={transfer} />
      </ActionButton>
    </>
  )
}
