import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueuedTransfer } from '@autoinvest/contract/transfers'

import { Pill } from '@/components/common/amount'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { Lines, showSum } from '@/components/staff/bank/cells'
import { TransferActions } from '@/components/staff/bank/transfer-actions'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'
import { useWaited } from '@/hooks/use-waited'

const needsCare = ({ reason }: QueuedTransfer): boolean =>
  reason === 'reversal' || reason === 'possible_duplicate'

const reasonOf = ({ reason, variableSymbol }: QueuedTransfer) =>
  reason === 'unknown_symbol' && !variableSymbol ? 'no_symbol' : reason

export default function Transfers(): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const waited = useWaited()
  return (
    <Page title={t('transfers.title')} full refreshable>
      <Section>
        <Text color="secondary">{t('transfers.hint')}</Text>
        <PagedTable<QueuedTransfer>
          path="/staff/transfers"
          label={t('transfers.title')}
          keyOf={transfer => transfer.id}
          empty={
            <EmptyState
              icon="check-circle"
              tone="success"
              title={t('transfers.empty')}
              hint={t('transfers.emptyHint')}
            />
          }
          columns={[
            {
              title: t('amount'),
              flex: 1.1,
              cell: ({ kind, amount, currency, date, importedAt }) => (
                <Lines
                  first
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
                  tone={needsCare(transfer) ? 'warning' : 'neutral'}
                />
              ),
            },
          ]}
          actionsFlex={2.3}
          actions={transfer => <TransferActions transfer={transfer} />}
        />
      </Section>
    </Page>
  )
}
