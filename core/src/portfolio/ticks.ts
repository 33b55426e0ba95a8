import type { Day } from '../calendar/days.ts'
import type { Price } from '../money/amounts.ts'
import { abs } from '../money/decimal.ts'

/** Whether a close is more than 25 % away from the one before it. */
export function isSuspect(before: Price, close: Price): boolean {
  return abs(close - before) * 4n > before
}

/**
 * Whether a close is near the one that a split would give. The ratio of a small
 * split is near even when turned round, so past 10 % it must beat no split at all.
 */
export function fitsSplit(
  before: Price,
  expected: Price,
  close: Price
): boolean {
  const miss = abs(close - expected)
  return (
    !isSuspect(expected, close) &&
    (miss * 10n <= expected || miss < abs(close - before))
  )
}

/**
 * Releases the quarantined closes of one fund, oldest first, that follow soundly from
 * the close before. A suspect one stays quarantined, and so do the ones behind it.
 * So does the first on or after each of `splitDays`, however little it moves.
 */
export function releaseSound(
  closes: { date: Day; close: Price; quarantined: boolean }[],
  splitDays: readonly Day[]
): void {
  closes.forEach((tick, index) => {
    const before = closes[index - 1]
    if (tick.quarantined)
      tick.quarantined =
        !!before &&
        (before.quarantined ||
          isSuspect(before.close, tick.close) ||
          splitDays.some(day => before.date < day && day <= tick.date))
  })
}
