import type { Day } from '../calendar/days.ts'
import { type Price, type Share, WHOLE } from '../money/amounts.ts'
import { abs } from '../money/decimal.ts'
import type { AssetClass } from './fund.ts'

/** The largest move from one close, or exchange rate, to the next that needs no look. */
export const MOVE_LIMITS: Record<AssetClass | 'rate', Share> = {
  equity: 100_000n,
  bond: 40_000n,
  money_market: 10_000n,
  rate: 30_000n,
}

/** The market may have moved on the day of a split too, but no further than this. */
export const SPLIT_MISS: Share = 150_000n

export function isSuspect(before: Price, close: Price, limit: Share): boolean {
  return abs(close - before) * WHOLE > before * limit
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
    !isSuspect(expected, close, SPLIT_MISS) &&
    (miss * 10n <= expected || miss < abs(close - before))
  )
}

/**
 * Releases the quarantined ticks of one series, oldest first, that follow
 * soundly from the one before. A suspect one stays, and so do those behind it.
 * So does the first on or after each of `splitDays`, however little it moves.
 */
export function releaseSound(
  ticks: { date: Day; close: Price; quarantined: boolean }[],
  limit: Share,
  splitDays: readonly Day[]
): void {
  ticks.forEach((tick, index) => {
    if (!tick.quarantined) return
    const [before, after] = [ticks[index - 1], ticks[index + 1]]
    tick.quarantined = before
      ? before.quarantined ||
        isSuspect(before.close, tick.close, limit) ||
        splitDays.some(day => before.date < day && day <= tick.date)
      : !!after &&
        !after.quarantined &&
        isSuspect(after.close, tick.close, limit)
  })
}
