import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type Day,
  firstDayOf,
  isDay,
  lastDayOf,
  type Month,
  monthOf,
  shiftMonth,
} from '@autoinvest/core/calendar/days'

import { Button } from '@/components/common/button'
import { Chip, ChipRow } from '@/components/common/chips'
import { DateField } from '@/components/common/date-field'
import { Dialog } from '@/components/common/dialog'
import type { Format } from '@/lib/utils/format'

export interface Period {
  from?: Day
  to?: Day
}

const wholeMonth = (month: Month): Period => ({
  from: firstDayOf(month),
  to: lastDayOf(month),
})
const wholeYear = (year: number): Period => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
})
const isSame = (a: Period, b: Period): boolean =>
  a.from === b.from && a.to === b.to

/** `2027`, `leden 2027`, or the two days. */
export function periodName(period: Period, format: Format): string {
  const { from = '', to = '' } = period
  const year = Number(from.slice(0, 4))
  if (isDay(from) && isSame(period, wholeYear(year))) return String(year)
  if (isDay(from) && isSame(period, wholeMonth(monthOf(from))))
    return format.month(monthOf(from))
  return [from, to].map(day => (isDay(day) ? format.day(day) : '…')).join(' – ')
}

interface Props {
  period: Period
  today: Day
  onChange: (period: Period) => void
  onClose: () => void
}

export function PeriodDialog({
  period,
  today,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('activity')
  const [from, setFrom] = useState(period.from ?? '')
  const [to, setTo] = useState(period.to ?? '')
  const isReadable = [from, to].every(day => day === '' || isDay(day))
  const backwards = isDay(from) && isDay(to) && from > to
  const year = Number(today.slice(0, 4))
  const usual = [
    ['always', { from: undefined, to: undefined }],
    ['thisMonth', wholeMonth(monthOf(today))],
    ['lastMonth', wholeMonth(shiftMonth(monthOf(today), -1))],
    ['thisYear', wholeYear(year)],
    ['lastYear', wholeYear(year - 1)],
  ] as const
  return (
    <Dialog visible title={t('filter.period')} onClose={onClose}>
      <ChipRow>
        {usual.map(([name, one]) => (
          <Chip
            key={name}
            label={t(`period.${name}`)}
            selected={isSame(one, period)}
            onPress={() => onChange(one)}
          />
        ))}
      </ChipRow>
      <DateField label={t('period.from')} value={from} onChange={setFrom} />
      <DateField
        label={t('period.to')}
        value={to}
        onChange={setTo}
        error={backwards ? t('period.backwards') : undefined}
      />
      <Button
        label={t('period.apply')}
        disabled={backwards || !isReadable}
        onPress={() =>
          onChange({ from: from || undefined, to: to || undefined })
        }
      />
    </Dialog>
  )
}
