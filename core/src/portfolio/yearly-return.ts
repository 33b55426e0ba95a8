import { addMonths, type Day } from '../calendar/days.ts'
import type { Money } from '../money/amounts.ts'

/** A saver's own money on one day: a deposit, or a withdrawal as a negative. */
export interface OwnFlow {
  date: Day
  added: Money
}

/** As in a spreadsheet's XIRR, so that anyone can check the figure. */
const YEAR_MS = 365 * 86_400_000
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
  if (!moves[0]) return null
  let [first, last] = [moves[0].date, moves[0].date]
  for (const { date } of moves) {
    if (date < first) first = date
    if (date > last) last = date
  }
  // The time since everything was withdrawn does not count.
  const end = value === 0n ? last : today
  if (end < addMonths(first, 12)) return null

  const endsAt = Date.parse(end)
  const parts = moves.map(({ date, added }) => ({
    amount: Number(added),
    years: (endsAt - Date.parse(date)) / YEAR_MS,
  }))
  /** How much more than `value` the account would hold, and how fast that grows. */
  function excessAt(growth: number): { excess: number; slope: number } {
    let [excess, slope] = [-Number(value), 0]
    for (const { amount, years } of parts) {
      const grown = amount * Math.exp(growth * years)
      excess += grown
      slope += grown * years
    }
    return { excess, slope }
  }

  // Withdrawals can make several rates fit. A gain gets the nearest above zero.
  const side = -Math.sign(excessAt(0).excess)
  if (side === 0) return 0
  const reach = REACHES.find(each => side * excessAt(side * each).excess >= 0)
  if (reach === undefined) return null

  // Newton's method, which halves the interval where a step would leave it.
  let [near, far] = [0, side * reach]
  for (let growth = far / 2, step = far; ; growth += step) {
    const { excess, slope } = excessAt(growth)
    if (side * excess >= 0) far = growth
    else near = growth
    const next = growth - excess / slope
    const isSound =
      (next - near) * (far - next) >= 0 &&
      Math.abs(next - growth) <= Math.abs(step) / 2
    step = (isSound ? next : (near + far) / 2) - growth
    if (Math.abs(step) < PRECISION) return Math.expm1(growth + step)
  }
}
