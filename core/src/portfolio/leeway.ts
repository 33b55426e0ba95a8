import { type Money, type Share, WHOLE } from '../money/amounts.ts'
import { type Book, type Desk, freeLines } from './book.ts'
import { fallLimit } from './fall.ts'
import { type Line, totalOf } from './planner.ts'
import { isOnTarget } from './quiet.ts'
import type { Quotes } from './valuation.ts'

// The daily run need not even read a goal while the market's spread since its
// book was written stays below its leeway. Both are factors, and floats do,
// since they only choose which goals get the exact check.

/** The best fund's growth over the worst's. Crowns count as a fund that stands still. */
export function spreadBetween(before: Quotes, after: Quotes): number {
  const growths = [...before].map(
    ([isin, { price }]) => Number(after.get(isin)?.price ?? 0n) / Number(price)
  )
  return Math.max(1, ...growths) / Math.min(1, ...growths)
}

const odds = (share: number): number => share / (1 - share)

/** A spread multiplies or divides the odds of a line's share by itself at most. */
function untilDrift(lines: readonly Line[], threshold: Share): number {
  const total = Number(totalOf(lines))
  // Each line is rounded to the haléř, then and now.
  const room = Number(threshold) / Number(WHOLE) - (4 * lines.length) / total
  return Math.min(
    ...lines.flatMap(({ value, weight }) => {
      const now = odds(Number(value) / total)
      const planned = Number(weight) / Number(WHOLE)
      return [
        planned + room < 1 ? odds(planned + room) / now : Infinity,
        planned - room > 0 ? now / odds(planned - room) : Infinity,
      ]
    })
  )
}

function untilFall(book: Book, value: Money): number {
  const limit = fallLimit(book) + BigInt(book.holdings.length)
  return limit > 0n ? Number(value) / Number(limit) : Infinity
}

/**
 * The spread below which the goal can neither drift nor fall by a tenth this
 * month, while its target stays. Null if the run must look at it every day.
 */
export function leewayOf(
  book: Book,
  desk: Pick<Desk, 'quotes' | 'target'>,
  threshold: Share
): number | null {
  if (book.movements.length > 0) return null
  const lines = freeLines(book, desk)
  if (!isOnTarget(book, lines, desk.target, threshold)) return null
  const isEmpty = book.holdings.length === 0 && book.cash === 0n
  const leeway = Math.min(
    isEmpty ? Infinity : untilDrift(lines, threshold),
    untilFall(book, totalOf(lines))
  )
  return leeway > 1 ? leeway : null
}
