import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Pill } from '@/components/common/amount'
import { Section } from '@/components/common/section'
import { Lines } from '@/components/staff/bank/cells'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { correctionsQuery } from '@/lib/queries/staff-corrections'

import { useMendText } from './use-mend-text'

export function CorrectionList(): ReactElement {
  const { t } = useTranslation('staffCorrections')
  const format = useFormat()
  const mendText = useMendText()
  const { data } = useSuspenseQuery(correctionsQuery)
  const isWaiting = data.items.some(each => each.waiting > 0)
  return (
    <Section
      title={t('list.title')}
      hint={isWaiting ? t('list.waitingHint') : undefined}
    >
      <Table
        label={t('list.title')}
        items={data.items}
        keyOf={each => each.id}
        empty={t('list.empty')}
        columns={[
          {
            title: t('list.what'),
            flex: 3,
            cell: each => (
              <Lines
                first
                main={each.name}
                notes={[mendText(each), each.reason]}
              />
            ),
          },
          ...(['gainedCzk', 'lostCzk', 'waivedCzk'] as const).map(part => ({
            title: part === 'waivedCzk' ? t('waived') : t(`list.${part}`),
            right: true,
            cell: (each: (typeof data.items)[number]) =>
              format.money(each[part], { places: 'exact' }),
          })),
          {
            title: t('state'),
            right: true,
            cell: ({ waiting }) =>
              waiting > 0 ? (
                <Pill tone="warning" label={t('list.waiting', { waiting })} />
              ) : (
                <Pill tone="success" label={t('done')} />
              ),
          },
        ]}
      />
    </Section>
  )
}
