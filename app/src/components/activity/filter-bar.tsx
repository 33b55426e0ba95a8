import { type ReactElement, useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import type { ActivityOverview } from '@autoinvest/contract/activity'
import { FILTER_NAMES } from '@autoinvest/contract/activity-words'

import { Chip, ChipRow } from '@/components/common/chips'
import { Column } from '@/components/common/layout'
import type { ActivityAddress } from '@/hooks/use-activity-address'
import { useFormat } from '@/hooks/use-format'

import { FilterTotals } from './figures'
import { periodName } from './period-dialog'
import { SearchBox } from './search-box'

interface Props {
  address: ActivityAddress
  overview: ActivityOverview | undefined
}

export function FilterBar({ address, overview }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const { filter, filtered, documents, change } = address
  const { type, goalId, from, to, q = '' } = filter
  const search = useCallback(
    (text: string) => change({ q: text || undefined }),
    [change]
  )
  const goal = overview?.goals.find(({ id }) => id === goalId)
  const chips = [
    ['type', type && FILTER_NAMES[type][format.language]],
    ['goal', goalId && (goal?.name ?? t('filter.goal'))],
    ['period', (from || to) && periodName(filter, format)],
  ] as const

  return (
    <Column gap="xs">
      <SearchBox value={q} onChange={search} />
      <ChipRow>
        {chips.map(([name, chosen]) => (
          <Chip
            key={name}
            testID={`filter-${name}`}
            label={chosen || t(`filter.${name}`)}
            selected={!!chosen}
            trailingIcon="chevron-down"
            onPress={() => address.openSheet(name)}
          />
        ))}
        <Chip
          icon="document"
          label={t('filter.statements')}
          selected={documents}
          onPress={() => change({ view: documents ? undefined : 'statements' })}
        />
        {filtered && (
          <Chip
            icon="close"
            label={t('filter.reset')}
            onPress={address.reset}
          />
        )}
      </ChipRow>
      {filtered && <FilterTotals filter={filter} />}
    </Column>
  )
}
