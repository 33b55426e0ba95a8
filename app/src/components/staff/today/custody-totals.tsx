import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { custodyQuery } from '@/lib/queries/operations'

import { Debtors } from './debtors'
import { Figures } from './figures'

const TOTALS = ['bankCzk', 'goalCashCzk', 'unmatchedCzk', 'feesCzk'] as const

export function CustodyTotals(): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const { data: custody } = useSuspenseQuery(custodyQuery)
  const exact = (amount: string): string =>
    format.money(amount, { places: 'exact' })
  return (
    <>
      <Figures
        figures={TOTALS.map(name => [
          t(`custody.${name}`),
          exact(custody[name]),
        ])}
      />
      {custody.debtors.length > 0 && <Debtors debtors={custody.debtors} />}
      <Table
        label={t('custody.units')}
        items={custody.funds}
        keyOf={fund => fund.isin}
        empty={t('custody.empty')}
        columns={[
          {
            title: t('fund'),
            cell: ({ ticker, isin }) => `${ticker} · ${isin}`,
          },
          {
            title: t('custody.units'),
            right: true,
            cell: ({ units }) => format.units(units),
          },
          {
            title: t('custody.value'),
            right: true,
            cell: ({ valueCzk }) =>
              valueCzk ? exact(valueCzk) : t('market.missing'),
          },
        ]}
      />
    </>
  )
}
