import {
  FILTER_TYPES,
  type FilterType,
} from '@autoinvest/contract/activity-filters'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type {
  ActivityFilter,
  ActivityOverview,
} from '@autoinvest/contract/activity'
import { FILTER_NAMES } from '@autoinvest/contract/activity-words'

import { ChoiceRows } from '@/components/common/choices'
import { Sheet } from '@/components/common/sheet'
import type { ActivityAddress } from '@/hooks/use-activity-address'
import { useFormat } from '@/hooks/use-format'

import { PeriodDialog } from './period-dialog'

interface Props {
  address: ActivityAddress
  overview: ActivityOverview | undefined
}

/** The choice of a type, a goal or a period, whichever is open. */
export function FilterSheets({ address, overview }: Props): ReactElement {
  const { t } = useTranslation('activity')
  const { language } = useFormat()
  const { filter, sheet, close } = address
  const { type, goalId, from, to } = filter

  function choose(wanted: ActivityFilter): void {
    const parts = Object.keys(wanted) as (keyof ActivityFilter)[]
    // A choice that changes nothing leaves no step for Back.
    if (parts.every(part => wanted[part] === filter[part])) close()
    else address.change(wanted)
  }

  return (
    <>
      <Sheet
        visible={sheet === 'type'}
        title={t('filter.type')}
        onClose={close}
      >
        <ChoiceRows<FilterType | ''>
          label={t('filter.type')}
          value={type ?? ''}
          options={[
            { value: '', label: t('filter.allTypes') },
            ...FILTER_TYPES.map(value => ({
              value,
              label: FILTER_NAMES[value][language],
            })),
          ]}
          onChange={value => choose({ type: value || undefined })}
        />
      </Sheet>
      <Sheet
        visible={sheet === 'goal'}
        title={t('filter.goal')}
        onClose={close}
      >
        <ChoiceRows
          label={t('filter.goal')}
          value={goalId ?? ''}
          options={[
            { value: '', label: t('filter.allGoals') },
            ...(overview?.goals ?? []).map(({ id, name, ended }) => ({
              value: id,
              label: name,
              hint: ended ? t('filter.ended') : undefined,
            })),
          ]}
          onChange={value => choose({ goalId: value || undefined })}
        />
      </Sheet>
      {sheet === 'period' && overview && (
        <PeriodDialog
          period={{ from, to }}
          today={overview.today}
          onChange={choose}
          onClose={close}
        />
      )}
    </>
  )
}
