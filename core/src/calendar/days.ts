/** A calendar day as `YYYY-MM-DD`. Days compare correctly as text. */
export type Day = string
/** A calendar month as `YYYY-MM`. */
export type Month = string

const DAY_MS = 86_400_000

const twoDigits = (value: number): string =>
  value < 10 ? `0${value}` : `${value}`

const monthText = (year: number, fromJanuary: number): Month =>
  `${String(year).padStart(4, '0')}-${twoDigits(fromJanuary + 1)}`

// Several times quicker than toISOString, which charts and backtests feel.
function dayAt(utcMs: number): Day {
  const date = new Date(utcMs)
  return `${monthText(date.getUTCFullYear(), date.getUTCMonth())}-${twoDigits(date.getUTCDate())}`
}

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
export const yearOf = (day: Day): number => Number(day.slice(0, 4))
export const firstDayOf = (month: Month): Day => `${month}-01`

/** Months since January 1970, of a month or of a day in it. */
export const monthNumber = (month: Month | Day): number =>
  (Number(month.slice(0, 4)) - 1970) * 12 + Number(month.slice(5, 7)) - 1

export function shiftMonth(month: Month, count: number): Month {
  const months = 1970 * 12 + monthNumber(month) + count
  return monthText(Math.floor(months / 12), months % 12)
}

export function lastDayOf(month: Month): Day {
  const number = monthNumber(month)
  const length = Date.UTC(1970, number + 1) - Date.UTC(1970, number)
  return `${month}-${length / DAY_MS}`
}

/** That day of the month, or its last day where the month is shorter. */
export function dayInMonth(month: Month, dayOfMonth: number): Day {
  const wanted = `${month}-${twoDigits(dayOfMonth)}`
  const last = lastDayOf(month)
  return wanted < last ? wanted : last
}

export function addMonths(day: Day, count: number): Day {
  return dayInMonth(shiftMonth(monthOf(day), count), Number(day.slice(8)))
}

/** Whole months from one day to a later one. */
export function monthsBetween(from: Day, to: Day): number {
  const months = monthNumber(to) - monthNumber(from)
  return addMonths(from, months) > to ? months - 1 : months
}
