import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { WorkingDay } from '@autoinvest/contract/operations'

import { Pill } from '@/components/common/amount'
import { Section } from '@/components/common/section'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'

export function MarketAge({ day }: { day: WorkingDay }): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  // One row for all that have the same date, so that a late fund stands out.
  const groups = (['prices', 'rates'] as const).flatMap(kind =>
    [...new Set(day[kind].map(({ date }) => date))].map(date => {
      const same = day[kind].filter(latest => latest.date === date)
      return {
        kind,
        date,
        stale: same.some(({ stale }) => stale),
        names: same.map(({ name }) => name).join(', '),
      }
    })
  )
  return (
    <Section title={t('market.title')}>
      <Table
        label={t('market.title')}
        items={groups}
        keyOf={({ kind, date }) => `${kind} ${date}`}
        empty={t('market.empty')}
        columns={[
          { title: t('market.kind'), cell: ({ kind }) => t(`market.${kind}`) },
          { title: t('market.names'), flex: 3, cell: ({ names }) => names },
          {
            title: t('market.latest'),
            cell: ({ date }) => (date ? format.day(date) : t('market.missing')),
          },
          {
            title: t('state'),
            right: true,
            cell: ({ stale }) => (
              <Pill
                label={t(stale ? 'market.stale' : 'market.fresh')}
                tone={stale ? 'danger' : 'success'}
              />
            ),
          },
        ]}
      />
    </Section>
  )
}
