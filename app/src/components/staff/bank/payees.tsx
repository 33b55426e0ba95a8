import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { FiledPayment } from '@autoinvest/contract/payouts'

import { Pill } from '@/components/common/amount'
import { Section } from '@/components/common/section'
import { PagedTable } from '@/components/staff/paged-table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { inFours } from '@/lib/utils/iban'

import { Lines, showSum } from './cells'

const TONES = {
  filed: 'info',
  paid: 'success',
  refused: 'danger',
  bounced: 'danger',
} as const

export function Payees({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const { openItem } = useConsole()
  return (
    <Section title={t('files.payees')}>
      <PagedTable<FiledPayment>
        path="/staff/filed-payments"
        params={{ fileId }}
        label={t('files.payees')}
        keyOf={payment => payment.id}
        empty={t('files.none')}
        columns={[
          {
            title: t('files.payee'),
            flex: 1.4,
            cell: ({ name, clientId, sweep }) => (
              <Lines
                first
                main={name || t('transfers.unnamed')}
                notes={[
                  sweep
                    ? t('files.sweep')
                    : t(clientId ? 'files.payout' : 'files.return'),
                ]}
                onOpen={
                  clientId ? () => openItem(clientId, 'clients') : undefined
                }
              />
            ),
          },
          {
            title: t('files.account'),
            flex: 2,
            cell: ({ iban, variableSymbol: symbol }) => (
              <Lines
                main={inFours(iban)}
                notes={[symbol && t('symbol', { symbol })]}
              />
            ),
          },
          {
            title: t('amount'),
            cell: payment => (
              <Lines
                main={showSum(format, payment)}
                notes={[
                  Number(payment.withheldCzk) > 0 &&
                    t('files.withheld', {
                      amount: format.money(payment.withheldCzk),
                    }),
                ]}
              />
            ),
          },
          {
            title: t('withdrawals.state'),
            cell: ({ status }) => (
              <Pill label={t(`files.states.${status}`)} tone={TONES[status]} />
            ),
          },
        ]}
      />
    </Section>
  )
}
