import {
  addDays,
  type Day,
  dayInMonth,
  lastDayOf,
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

/**
 * The first instalment of a plan that is changed or resumed today. The week or
 * month that has had its instalment, on `lastRunOn`, gets no second one.
 */
export function resumesOn(
  schedule: Schedule,
  today: Day,
  lastRunOn: Day | null
): Day {
  if (lastRunOn === null) return nextInstalment(schedule, today)
  const periodEnd =
    schedule.frequency === 'weekly'
      ? addDays(lastRunOn, LAST_DAY.weekly - weekday(lastRunOn))
      : lastDayOf(monthOf(lastRunOn))
  return nextInstalment(schedule, periodEnd > today ? periodEnd : today)
}
