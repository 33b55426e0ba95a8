import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { OpenWithdrawal } from '@autoinvest/contract/payouts'

import { Pill } from '@/components/common/amount'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { Lines } from '@/components/staff/bank/cells'
import { WithdrawalActions } from '@/components/staff/bank/withdrawal-actions'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'
import { useWaited } from '@/hooks/use-waited'

function State({
  sold,
  approved,
  fileNumber: number,
}: OpenWithdrawal): ReactElement {
  const { t } = useTranslation('staffBank')
  if (number !== null)
    return <Pill label={t('withdrawals.filed', { number })} tone="success" />
  if (approved) return <Pill label={t('withdrawals.approved')} tone="info" />
  if (sold) return <Pill label={t('withdrawals.sold')} tone="warning" />
  return <Pill label={t('withdrawals.selling')} tone="neutral" />
}

export default function Withdrawals(): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const waited = useWaited()
  return (
    <Page title={t('withdrawals.title')} full refreshable>
      <Section>
        <Text color="secondary">{t('withdrawals.hint')}</Text>
        <PagedTable<OpenWithdrawal>
          path="/staff/withdrawals"
          label={t('withdrawals.title')}
          keyOf={withdrawal => withdrawal.id}
          empty={
            <EmptyState
              icon="check-circle"
              tone="success"
              title={t('withdrawals.empty')}
              hint={t('withdrawals.emptyHint')}
            />
          }
          columns={[
            {
              title: t('withdrawals.client'),
              flex: 1.6,
              cell: ({ clientName, goalName }) => (
                <Lines first main={clientName} notes={[goalName]} />
              ),
            },
            {
              title: t('amount'),
              cell: ({ amountCzk, sold, all }) => {
                const amount = format.money(amountCzk, { places: 'exact' })
                return (
                  <Lines
                    main={sold ? amount : t('withdrawals.estimate', { amount })}
                    notes={[all && t('withdrawals.all')]}
                  />
                )
              },
            },
            {
              title: t('withdrawals.due'),
              cell: ({ settlesOn, requestedAt }) => (
                <Lines
                  main={format.day(settlesOn)}
                  notes={[t('waiting', { time: waited(requestedAt) })]}
                />
              ),
            },
            {
              title: t('withdrawals.state'),
              cell: withdrawal => <State {...withdrawal} />,
            },
          ]}
          actionsFlex={1.7}
          actions={withdrawal => <WithdrawalActions withdrawal={withdrawal} />}
        />
      </Section>
    </Page>
  )
}
