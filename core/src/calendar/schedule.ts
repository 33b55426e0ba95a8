import {
  addDays,
  type Day,
  dayInMonth,
  monthOf,
  shiftMonth,
  weekday,
} from './days.ts'

export const FREQUENCIES = ['monthly', 'weekly'] as const
export type Frequency = (typeof FREQUENCIES)[number]

export const LAST_DAY: Record<Frequency, number> = { weekly: 7, monthly: 31 }

export interface Schedule {
  frequency: Frequency
  dayOfPeriod: number
}

/** The first instalment after a day. A short month never moves the later ones. */
export function nextInstalment(
  { frequency, dayOfPeriod }: Schedule,
  after: Day
): Day {
  if (frequency === 'weekly')
    return addDays(after, ((dayOfPeriod - weekday(after) + 6) % 7) + 1)
  const thisMonth = dayInMonth(monthOf(after), dayOfPeriod)
  return thisMonth > after
    ? thisMonth
    : dayInMonth(shiftMonth(monthOf(after), 1), dayOfPeriod)
}
