import { type Day, daysBetween } from '../calendar/days.ts'
import type { Money } from '../money/amounts.ts'
import { abs } from '../money/decimal.ts'

export const REGULAR_AFTER = 3
/** The days between two payments, with room for weekends and a late payday. */
const RHYTHMS = [
  { least: 5, most: 9 },
  { least: 24, most: 38 },
]
/** How far back a rhythm can reach. */
export const REGULAR_WITHIN_DAYS = 38 * REGULAR_AFTER

/**
 * The amount that keeps coming each week or month, within a tenth, if one does.
 * Payments are oldest first, and others may come in between.
 */
export function regularAmount(
  payments: readonly { date: Day; amount: Money }[],
  today: Day
): Money | null {
  const regular = payments.findLast(({ amount }) => {
    const days = payments
      .filter(other => abs(other.amount - amount) * 10n <= amount)
      .slice(-REGULAR_AFTER)
      .map(other => other.date)
    if (days.length < REGULAR_AFTER) return false
    const gaps = days.slice(1).map((day, at) => daysBetween(days[at]!, day))
    return RHYTHMS.some(
      ({ least, most }) =>
        gaps.every(gap => gap >= least && gap <= most) &&
        daysBetween(days.at(-1)!, today) <= most
    )
  })
  return regular?.amount ?? null
}
