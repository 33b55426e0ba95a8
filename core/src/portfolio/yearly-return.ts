import { addMonths, type Day, daysBetween } from '../calendar/days.ts'
import type { Money } from '../money/amounts.ts'

/** A saver's own money on one day: a deposit, or a withdrawal as a negative. */
export interface OwnFlow {
  date: Day
  added: Money
}

/** As in a spreadsheet's XIRR, so that anyone can check the figure. */
const DAYS_A_YEAR = 365
/** The logarithms of a year's growth within which the rate is looked for, nearest first. */
const REACHES = [0.125, 0.25, 0.5, 1, 2, 4, 8]
const PRECISION = 1e-6

/**
 * The yearly rate at which a savings account, given the same deposits and
 * withdrawals on the same days, would hold `value` today. Null until the money
 * has been invested for a year, and where no rate fits.
 */
export function yearlyReturn(
  flows: readonly OwnFlow[],
  value: Money,
  today: Day
): number | null {
  const moves = flows.filter(({ added }) => added !== 0n)
  const days = moves.map(({ date }) => date).sort()
  // The time since everything was withdrawn does not count.
  const end = value === 0n ? days.at(-1) : today
  if (!days[0] || !end || end < addMonths(days[0], 12)) return null

  const parts = moves.map(({ date, added }) => ({
    amount: Number(added),
    years: daysBetween(date, end) / DAYS_A_YEAR,
  }))
  const excessAt = (growth: number): number =>
    parts.reduce(
      (sum, { amount, years }) => sum + amount * Math.exp(growth * years),
      -Number(value)
    )

  // Withdrawals can make several rates fit. A gain gets the nearest above zero.
  const side = -Math.sign(excessAt(0))
  if (side === 0) return 0
  const isPast = (reach: number): boolean => side * excessAt(side * reach) >= 0
  let [near, far] = [0, REACHES.find(isPast)]
  if (far === undefined) return null
  while (far - near > PRECISION) {
    const middle: number = (near + far) / 2
    if (isPast(middle)) far = middle
    else near = middle
  }
  return Math.expm1((side * (near + far)) / 2)
}
