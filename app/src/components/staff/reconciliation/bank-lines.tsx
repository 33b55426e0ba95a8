import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BankLine } from '@autoinvest/contract/reconciliation'

import { Section } from '@/components/common/section'
import { Lines, showSum } from '@/components/staff/bank/cells'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'

export function BankLines(): ReactElement {
  const { t } = useTranslation(['staffReconciliation', 'staffBank'])
  const format = useFormat()
  return (
    <Section title={t('lines.title')}>
      <PagedTable<BankLine>
        path="/staff/bank-lines"
        params={{ limit: 20 }}
        label={t('lines.title')}
        keyOf={line => line.id}
        empty={t('balances.noStatement')}
        columns={[
          {
            title: t('staffBank:transfers.sender'),
            flex: 2,
            cell: ({ name, variableSymbol: symbol }) => (
              <Lines
                first
                main={name || t('staffBank:transfers.unnamed')}
                notes={[symbol && t('staffBank:symbol', { symbol })]}
              />
            ),
          },
          { title: t('day'), cell: ({ date }) => format.day(date) },
          {
            title: t('staffBank:amount'),
            right: true,
            cell: line => showSum(format, line),
          },
          {
            title: t('lines.outcome'),
            flex: 2,
            cell: ({ status, note }) => (
              <Lines main={t(`lines.states.${status}`)} notes={[note]} />
            ),
          },
        ]}
      />
    </Section>
  )
}
