import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { OpenWithdrawal } from '@autoinvest/contract/payouts'

import { Pill } from '@/components/common/amount'
import { EmptyState } from '@/components/common/empty-state'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { Overdue } from '@/components/staff/overdue'
import { PagedTable } from '@/components/staff/paged-table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { useWaited } from '@/hooks/use-waited'
import { getWithdrawal } from '@/lib/api/staff-bank'

import { Lines } from './cells'
import { OpenItem, type RowLayout } from './open-item'
import { WithdrawalActions } from './withdrawal-actions'

function State({
  sold,
  reversalWaits,
  hold,
  approved,
  fileNumber: number,
}: OpenWithdrawal): ReactElement {
  const { t } = useTranslation('staffBank')
  if (number !== null)
    return <Pill label={t('withdrawals.filed', { number })} tone="success" />
  if (reversalWaits)
    return <Pill label={t('withdrawals.reversalWaits')} tone="danger" />
  if (hold) return <Pill label={t(`withdrawals.held.${hold}`)} tone="danger" />
  if (approved) return <Pill label={t('withdrawals.approved')} tone="info" />
  if (sold) return <Pill label={t('withdrawals.sold')} tone="warning" />
  return <Pill label={t('withdrawals.selling')} tone="neutral" />
}

function useWithdrawalTable(
  open?: (id: string) => void
): RowLayout<OpenWithdrawal> {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const waited = useWaited()
  return {
    label: t('withdrawals.title'),
    keyOf: withdrawal => withdrawal.id,
    columns: [
      {
        title: t('withdrawals.client'),
        flex: 1.6,
        cell: ({ id, clientName, goalName, payeeName: name }) => (
          <Lines
            first
            main={clientName}
            notes={[goalName, name && t('withdrawals.payee', { name })]}
            onOpen={open && (() => open(id))}
          />
        ),
      },
      {
        title: t('amount'),
        cell: ({ amountCzk, withheldCzk, sold, all }) => {
          const amount = format.money(amountCzk, { places: 'exact' })
          return (
            <Lines
              main={sold ? amount : t('withdrawals.estimate', { amount })}
              notes={[
                all && t('withdrawals.all'),
                Number(withheldCzk) > 0 &&
                  t('withdrawals.withheld', {
                    amount: format.money(withheldCzk),
                  }),
              ]}
            />
          )
        },
      },
      {
        title: t('withdrawals.due'),
        cell: ({ settlesOn, requestedAt }) => (
          <Lines
            main={format.day(settlesOn)}
            mark={<Overdue dueOn={settlesOn} />}
            notes={[t('waiting', { time: waited(requestedAt) })]}
          />
        ),
      },
      {
        title: t('withdrawals.state'),
        cell: withdrawal => <State {...withdrawal} />,
      },
    ],
    actionsFlex: 1.7,
    actions: withdrawal => <WithdrawalActions withdrawal={withdrawal} />,
  }
}

export function WithdrawalQueue(): ReactElement {
  const { t } = useTranslation('staffBank')
  const table = useWithdrawalTable(useConsole().openItem)
  return (
    <Section>
      <Text color="secondary">{t('withdrawals.hint')}</Text>
      <PagedTable<OpenWithdrawal>
        {...table}
        path="/staff/withdrawals"
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('withdrawals.empty')}
            hint={t('withdrawals.emptyHint')}
          />
        }
      />
    </Section>
  )
}

export function WithdrawalItem({ id }: { id: string }): ReactElement {
  return <OpenItem {...useWithdrawalTable()} id={id} read={getWithdrawal} />
}
