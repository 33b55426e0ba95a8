import { addDays, type Day, weekday } from './days.ts'
import { inPrague } from './prague.ts'

const SHARED = ['01-01', '05-01', '12-24', '12-25', '12-26']
const CZECH = new Set([
  ...SHARED,
  '05-08',
  '07-05',
  '07-06',
  '09-28',
  '10-28',
  '11-17',
])
const XETRA = new Set([...SHARED, '12-31'])
const GOOD_FRIDAY_SINCE = '2016'

/** Xetra's closing auction has ended by this Prague time. */
export const CLOSES_KNOWN = '17:35'
const SETTLEMENT_DAYS = 5
const FRESH_DAYS = 3

/** Gauss's rule, which holds from 1900 to 2099. */
function easterSunday(year: number): Day {
  const moon = (19 * (year % 19) + 24) % 30
  const sunday = (2 * (year % 4) + 4 * (year % 7) + 6 * moon + 5) % 7
  const tooLate = sunday === 6 && moon >= 28
  return addDays(`${year}-03-22`, moon + sunday - (tooLate ? 7 : 0))
}

function isOpen(day: Day, holidays: Set<string>, goodFriday: boolean): boolean {
  if (weekday(day) > 5 || holidays.has(day.slice(5))) return false
  const easter = easterSunday(Number(day.slice(0, 4)))
  return (
    day !== addDays(easter, 1) && !(goodFriday && day === addDays(easter, -2))
  )
}

/** A Czech working day, on which banks pay and the CNB sets its rates. */
export function isWorkingDay(day: Day): boolean {
  return isOpen(day, CZECH, day >= GOOD_FRIDAY_SINCE)
}

/** A day on which Xetra trades. */
export function isTradingDay(day: Day): boolean {
  return isOpen(day, XETRA, true)
}

function nthAfter(day: Day, count: number, counts: (day: Day) => boolean): Day {
  let found = day
  for (let left = count; left > 0; left -= Number(counts(found))) {
    found = addDays(found, 1)
  }
  return found
}

export const nextTradingDay = (day: Day): Day => nthAfter(day, 1, isTradingDay)
export const nextWorkingDay = (day: Day): Day => nthAfter(day, 1, isWorkingDay)

export function tradingDayBefore(day: Day, count: number = 1): Day {
  if (count === 0) return day
  const eve = addDays(day, -1)
  return tradingDayBefore(eve, count - Number(isTradingDay(eve)))
}

function addWorkingDays(day: Day, count: number): Day {
  return nthAfter(day, count, isWorkingDay)
}

/** Xetra closes at 14:00 on the year's last trading day. */
const closesEarly = (day: Day): boolean =>
  day.slice(5) >= '12-28' && nextTradingDay(day).slice(5, 7) === '01'

/** Orders made on a trading day from this Prague time on trade a day later. */
export const cutOffOn = (day: Day): string =>
  closesEarly(day) ? '12:30' : '16:00'

/** The day whose close an order made at this instant gets. */
export function tradeDay(instant: Date): Day {
  const { day, time } = inPrague(instant)
  return isTradingDay(day) && time < cutOffOn(day) ? day : nextTradingDay(day)
}

/** T+5: when a withdrawal asked for on this day should reach the bank. */
export function settlementDay(requestedOn: Day): Day {
  return addWorkingDays(requestedOn, SETTLEMENT_DAYS)
}

/** Whether a price is more than three working days old. */
export function isStale(priceDay: Day, today: Day): boolean {
  return addWorkingDays(priceDay, FRESH_DAYS + 1) <= today
}

/** The day whose exchange rate holds on this one. */
export function latestWorkingDay(day: Day): Day {
  return isWorkingDay(day) ? day : latestWorkingDay(addDays(day, -1))
}
