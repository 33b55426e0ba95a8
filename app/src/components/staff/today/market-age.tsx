import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { WorkingDay } from '@autoinvest/contract/operations'

import { Pill } from '@/components/common/amount'
import { Section } from '@/components/common/section'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'

const TONES = {
  quarantined: 'warning',
  stale: 'danger',
  fresh: 'success',
} as const

function stateOf({
  quarantined,
  stale,
}: WorkingDay['prices'][number]): keyof typeof TONES {
  if (quarantined) return 'quarantined'
  return stale ? 'stale' : 'fresh'
}

export function MarketAge({ day }: { day: WorkingDay }): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  // One row for all in the same state, so that a late fund stands out.
  const groups = (['prices', 'rates'] as const).flatMap(kind =>
    [
      ...Map.groupBy(
        day[kind],
        latest => `${kind} ${latest.date} ${stateOf(latest)}`
      ),
    ].map(([key, same]) => ({
      key,
      kind,
      date: same[0]!.date,
      state: stateOf(same[0]!),
      names: same.map(({ name }) => name).join(', '),
    }))
  )
  return (
    <Section title={t('market.title')}>
      <Table
        label={t('market.title')}
        items={groups}
        keyOf={({ key }) => key}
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
            cell: ({ state }) => (
              <Pill label={t(`market.${state}`)} tone={TONES[state]} />
            ),
          },
        ]}
      />
    </Section>
  )
}
