import {
  FILTER_TYPES,
  type FilterType,
} from '@autoinvest/contract/activity-filters'
import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type {
  ActivityFilter,
  ActivityOverview,
} from '@autoinvest/contract/activity'

import { Chip, ChipRow } from '@/components/common/chips'
import { ChoiceRows } from '@/components/common/choices'
import { Column } from '@/components/common/layout'
import { Sheet } from '@/components/common/sheet'
import { useFormat } from '@/hooks/use-format'

import { FilterTotals } from './figures'
import { PeriodDialog, periodName } from './period-dialog'
import { SearchBox } from './search-box'

/** A change to the address. Undefined removes a part of it. */
export type FilterChange = ActivityFilter & { view?: 'statements' }

interface Props {
  filter: ActivityFilter
  documents: boolean
  overview: ActivityOverview | undefined
  onChange: (change: FilterChange) => void
  onReset: () => void
}

export function FilterBar({
  filter,
  documents,
  overview,
  onChange,
  onReset,
}: Props): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const [open, setOpen] = useState<'type' | 'goal' | 'period' | null>(null)
  const { type, goalId, from, to, q = '' } = filter
  const goals = overview?.goals ?? []
  const filtered = Object.values(filter).some(Boolean)
  const close = (): void => setOpen(null)
  const choose = (change: ActivityFilter): void => {
    close()
    onChange(change)
  }
  const search = useCallback(
    (text: string) => onChange({ q: text || undefined }),
    [onChange]
  )
  const chips = [
    ['type', type && t(`types.${type}`)],
    [
      'goal',
      goalId &&
        (goals.find(goal => goal.id === goalId)?.name ?? t('filter.goal')),
    ],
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
            onPress={() => setOpen(name)}
          />
        ))}
        <Chip
          icon="document"
          label={t('filter.statements')}
          selected={documents}
          onPress={() =>
            onChange({ view: documents ? undefined : 'statements' })
          }
        />
        {filtered && (
          <Chip icon="close" label={t('filter.reset')} onPress={onReset} />
        )}
      </ChipRow>
      {filtered && <FilterTotals filter={filter} />}

      <Sheet visible={open === 'type'} title={t('filter.type')} onClose={close}>
        <ChoiceRows<FilterType | ''>
          label={t('filter.type')}
          value={type ?? ''}
          options={[
            { value: '', label: t('types.all') },
            ...FILTER_TYPES.map(value => ({
              value,
              label: t(`types.${value}`),
            })),
          ]}
          onChange={value => choose({ type: value || undefined })}
        />
      </Sheet>
      <Sheet visible={open === 'goal'} title={t('filter.goal')} onClose={close}>
        <ChoiceRows
          label={t('filter.goal')}
          value={goalId ?? ''}
          options={[
            { value: '', label: t('filter.allGoals') },
            ...goals.map(({ id, name, ended }) => ({
              value: id,
              label: name,
              hint: ended ? t('filter.ended') : undefined,
            })),
          ]}
          onChange={value => choose({ goalId: value || undefined })}
        />
      </Sheet>
      {open === 'period' && overview && (
        <PeriodDialog
          period={{ from, to }}
          today={overview.today}
          onChange={choose}
          onClose={close}
        />
      )}
    </Column>
  )
}
