import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BouncedPayout } from '@autoinvest/contract/payouts'

import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { Table } from '@/components/staff/table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { resendPayout } from '@/lib/api/staff-bank'

import { Lines } from './cells'

export function BouncedPayouts({
  payouts,
}: {
  payouts: BouncedPayout[]
}): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const { openItem } = useConsole()
  return (
    <Section title={t('bounced.title')} hint={t('bounced.hint')}>
      <Table
        label={t('bounced.title')}
        items={payouts}
        keyOf={payout => payout.id}
        empty={null}
        columns={[
          {
            title: t('files.payee'),
            cell: ({ clientId, clientName }) => (
              <Lines
                first
                main={clientName}
                notes={[]}
                onOpen={() => openItem(clientId, 'clients')}
              />
            ),
          },
          { title: t('bounced.date'), cell: ({ date }) => format.day(date) },
          {
            title: t('amount'),
            right: true,
            cell: ({ amountCzk }) =>
              format.money(amountCzk, { places: 'exact' }),
          },
        ]}
        actions={({ id, amountCzk }) => (
          <ActionButton
            does="payout.resent"
            label={t('bounced.resend')}
            title={t('bounced.resendTitle', {
              amount: format.money(amountCzk),
            })}
            message={t('bounced.resendMessage')}
            done={t('bounced.done')}
            reason
            action={reason => resendPayout(id, reason)}
          />
        )}
      />
    </Section>
  )
}
