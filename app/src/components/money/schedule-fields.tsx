import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  FREQUENCIES,
  LAST_DAY,
  type Schedule,
} from '@autoinvest/core/calendar/schedule'

import { ChoiceChips, Toggle } from '@/components/common/chips'
import { Field } from '@/components/common/field'

const SHORTEST_MONTH = 28

export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7

interface Props {
  value: Schedule
  onChange: (schedule: Schedule) => void
}

export function ScheduleFields({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('money')
  const { frequency, dayOfPeriod } = value
  const dayLabel = t(`plan.day.${frequency}`)
  const days = Array.from({ length: LAST_DAY[frequency] }, (_, index) => {
    const day = index + 1
    const label =
      frequency === 'weekly' ? t(`weekday.${day as Weekday}`) : String(day)
    return { value: day, label }
  })
  return (
    <>
      <Field label={t('plan.howOften')}>
        <Toggle
          label={t('plan.howOften')}
          options={FREQUENCIES.map(value => ({
            value,
            label: t(`plan.frequency.${value}`),
          }))}
          value={frequency}
          onChange={chosen =>
            onChange({
              frequency: chosen,
              dayOfPeriod: chosen === frequency ? dayOfPeriod : 1,
            })
          }
        />
      </Field>
      <Field
        label={dayLabel}
        hint={dayOfPeriod > SHORTEST_MONTH ? t('plan.shortMonth') : undefined}
      >
        <ChoiceChips
          label={dayLabel}
          options={days}
          value={dayOfPeriod}
          onChange={day => onChange({ frequency, dayOfPeriod: day })}
        />
      </Field>
    </>
  )
}
