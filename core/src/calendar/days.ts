/** A calendar day as `YYYY-MM-DD`. Days compare correctly as text. */
export type Day = string
/** A calendar month as `YYYY-MM`. */
export type Month = string

const DAY_MS = 86_400_000

const dayAt = (utcMs: number): Day => new Date(utcMs).toISOString().slice(0, 10)

export function isDay(text: string): boolean {
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN
  return !Number.isNaN(time) && dayAt(time) === text
}

export function addDays(day: Day, count: number): Day {
  return dayAt(Date.parse(day) + count * DAY_MS)
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** Monday is 1 and Sunday is 7. */
export function weekday(day: Day): number {
  return new Date(day).getUTCDay() || 7
}

export const monthOf = (day: Day): Month => day.slice(0, 7)
export const firstDayOf = (month: Month): Day => `${month}-01`

export function shiftMonth(month: Month, count: number): Month {
  const year = Number(month.slice(0, 4))
  return monthOf(dayAt(Date.UTC(year, Number(month.slice(5)) - 1 + count)))
}

export function lastDayOf(month: Month): Day {
  return addDays(firstDayOf(shiftMonth(month, 1)), -1)
}

/** That day of the month, or its last day where the month is shorter. */
export function dayInMonth(month: Month, dayOfMonth: number): Day {
  const wanted = `${month}-${String(dayOfMonth).padStart(2, '0')}`
  const last = lastDayOf(month)
  return wanted < last ? wanted : last
}

export function addMonths(day: Day, count: number): Day {
  return dayInMonth(shiftMonth(monthOf(day), count), Number(day.slice(8)))
}

/** Whole months from one day to a later one. */
export function monthsBetween(from: Day, to: Day): number {
  const index = (day: Day): number =>
    Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7))
  const months = index(to) - index(from)
  return addMonths(from, months) > to ? months - 1 : months
}
