import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ModelSlot } from '@autoinvest/contract/staff-market'

import { Section } from '@/components/common/section'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'

import type { Funds } from './weights'

interface Props {
  versions: ModelSlot['versions']
  funds: Funds
}

function stateOf({
  inForce,
  calledOff,
}: Props['versions'][number]): 'inForce' | 'calledOff' | 'numbered' {
  if (inForce) return 'inForce'
  return calledOff ? 'calledOff' : 'numbered'
}

export function Versions({ versions, funds }: Props): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  return (
    <Section title={t('models.versions')}>
      <Table
        label={t('models.versions')}
        items={versions}
        keyOf={({ id }) => id}
        empty={null}
        columns={[
          {
            title: t('models.version'),
            cell: model => t(`models.${stateOf(model)}`, model),
          },
          {
            title: t('models.validFrom'),
            cell: ({ validFrom }) => format.day(validFrom),
          },
          {
            title: t('models.weights'),
            flex: 4,
            cell: ({ weights }) =>
              weights
                .map(
                  ({ isin, weight }) =>
                    `${funds.get(isin)?.ticker}\u00a0${format.percent(weight, { places: 4 })}`
                )
                .join(' · '),
          },
        ]}
      />
    </Section>
  )
}
