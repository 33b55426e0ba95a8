import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { HouseDay } from '@autoinvest/contract/broker'

import { Section } from '@/components/common/section'
import { PagedTable } from '@/components/staff/paged-table'
import { Table } from '@/components/staff/table'
import { Figures } from '@/components/staff/today/figures'
import { useFormat } from '@/hooks/use-format'
import { houseQuery } from '@/lib/queries/operations'

const RESULT_PARTS = [
  'spreadCzk',
  'exchangeCzk',
  'commissionCzk',
  'otherCzk',
  'resultCzk',
] as const

export function HouseBooks(): ReactElement {
  const { t } = useTranslation('staffBroker')
  const format = useFormat()
  const { data: house } = useSuspenseQuery(houseQuery)
  const exact = (amount: string, signed = false): string =>
    format.money(amount, { places: 'exact', signed })
  return (
    <>
      <Section title={t('house.holds')} hint={t('house.holdsHint')}>
        <Figures
          figures={[
            [t('house.worth'), exact(house.worthCzk)],
            [t('house.cash'), exact(house.cashCzk)],
          ]}
        />
        <Table
          label={t('house.holds')}
          items={house.funds}
          keyOf={fund => fund.isin}
          empty={t('house.noUnits')}
          columns={[
            {
              title: t('fund'),
              cell: ({ ticker, isin }) => `${ticker} · ${isin}`,
            },
            {
              title: t('units'),
              right: true,
              cell: ({ units }) => format.units(units),
            },
            {
              title: t('house.value'),
              right: true,
              cell: ({ valueCzk }) => (valueCzk ? exact(valueCzk) : '–'),
            },
          ]}
        />
      </Section>
      <Section title={t('house.days')} hint={t('house.daysHint')}>
        <PagedTable<HouseDay>
          label={t('house.days')}
          path="/staff/house/days"
          params={{ limit: 14 }}
          keyOf={day => day.date}
          empty={t('house.noDays')}
          columns={[
            { title: t('house.date'), cell: day => format.day(day.date) },
            ...RESULT_PARTS.map(part => ({
              title: t(`house.${part}`),
              right: true,
              cell: (day: HouseDay) => exact(day[part], true),
            })),
          ]}
        />
      </Section>
    </>
  )
}
