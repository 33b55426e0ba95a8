import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueuedTransfer } from '@autoinvest/contract/transfers'

import { Pill } from '@/components/common/amount'
import { EmptyState } from '@/components/common/empty-state'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { Overdue } from '@/components/staff/overdue'
import { PagedTable } from '@/components/staff/paged-table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { dueDayOf, useWaited } from '@/hooks/use-waited'
import { getTransfer } from '@/lib/api/staff-bank'

import { Lines, showSum } from './cells'
import { OpenItem, type RowLayout } from './open-item'
import { TransferActions } from './transfer-actions'

const NEED_CARE = [
  'reversal',
  'possible_duplicate',
  'possible_bounce',
  'return_bounced',
]

const reasonOf = ({ reason, variableSymbol }: QueuedTransfer) =>
  reason === 'unknown_symbol' && !variableSymbol ? 'no_symbol' : reason

function useTransferTable(
  open?: (id: string) => void
): RowLayout<QueuedTransfer> {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const waited = useWaited()
  return {
    label: t('transfers.title'),
    keyOf: transfer => transfer.id,
    columns: [
      {
        title: t('amount'),
        flex: 1.1,
        cell: ({ id, kind, amount, currency, date, importedAt }) => (
          <Lines
            first
            onOpen={open && (() => open(id))}
            mark={<Overdue dueOn={dueDayOf('transfers', importedAt)} />}
            main={showSum(format, {
              amount: kind === 'credit_reversal' ? `-${amount}` : amount,
              currency,
            })}
            notes={[
              format.day(date),
              t('waiting', { time: waited(importedAt) }),
            ]}
          />
        ),
      },
      {
        title: t('transfers.sender'),
        flex: 1.7,
        cell: ({ senderName, senderIban }) => (
          <Lines
            main={senderName || t('transfers.unnamed')}
            notes={[senderIban ?? t('transfers.noAccount')]}
          />
        ),
      },
      {
        title: t('transfers.details'),
        flex: 1.3,
        cell: ({ variableSymbol: symbol, bankId: id, message }) => (
          <Lines
            main={symbol ? t('symbol', { symbol }) : t('noSymbol')}
            notes={[message, id && t('bankId', { id })]}
          />
        ),
      },
      {
        title: t('transfers.why'),
        flex: 1.3,
        cell: transfer => (
          <Pill
            label={t(`transfers.reasons.${reasonOf(transfer)}`)}
            tone={NEED_CARE.includes(transfer.reason) ? 'warning' : 'neutral'}
          />
        ),
      },
    ],
    actionsFlex: 2.3,
    actions: transfer => <TransferActions transfer={transfer} />,
  }
}

export function TransferQueue(): ReactElement {
  const { t } = useTranslation('staffBank')
  const table = useTransferTable(useConsole().openItem)
  return (
    <Section>
      <Text color="secondary">{t('transfers.hint')}</Text>
      <PagedTable<QueuedTransfer>
        {...table}
        path="/staff/transfers"
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('transfers.empty')}
            hint={t('transfers.emptyHint')}
          />
        }
      />
    </Section>
  )
}

export function TransferItem({ id }: { id: string }): ReactElement {
  return <OpenItem {...useTransferTable()} id={id} read={getTransfer} />
}
