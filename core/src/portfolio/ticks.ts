import type { Price } from '../money/amounts.ts'
import { abs } from '../money/decimal.ts'

/** Whether a close is more than 25 % away from the one before it. */
export function isSuspect(before: Price, close: Price): boolean {
  return abs(close - before) * 4n > before
}

/**
 * Releases the held closes of one fund, oldest first, that follow soundly from
 * the close before. A suspect one stays held, and so do the ones behind it.
 */
export function releaseSound(closes: { close: Price; held: boolean }[]): void {
  closes.forEach((tick, index) => {
    const before = closes[index - 1]
    if (tick.held)
      tick.held =
        !!before && (before.held || isSuspect(before.close, tick.close))
  })
}
