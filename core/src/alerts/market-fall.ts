import type { Day } from '../calendar/days.ts'
import { type Money, worth } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import type { Quotes } from '../portfolio/valuation.ts'
import type { SoldLot } from '../tax/lots.ts'

/** Where the share funds stand against their peak, in crowns. */
export interface MarketLevel {
  peakOn: Day
  /** The log of today's level over the peak's, so at most 0. */
  sincePeak: number
  /** It has been a tenth down since that peak. One fall lasts until the next peak. */
  hasFallen: boolean
}

/** A tenth, also where rounding leaves it a hair short. */
const FALL = 0.0999
/** Above this a fall is no longer worth speaking of, though it is not over. */
const EASED = 0.05

export const depthOf = ({ sincePeak }: MarketLevel): number =>
  1 - Math.exp(sincePeak)

export const isInFall = (level: MarketLevel): boolean =>
  level.hasFallen && depthOf(level) >= EASED

/** After some days' log returns. A dip that has passed by the last of them is no fall. */
export function levelAfter(
  before: MarketLevel | null,
  days: readonly { date: Day; change: number }[]
): MarketLevel | null {
  let level = before
  for (const { date, change } of days) {
    const sincePeak = (level?.sincePeak ?? 0) + change
    level =
      level && sincePeak < -1e-9
        ? { ...level, sincePeak }
        : { peakOn: date, sincePeak: 0, hasFallen: false }
  }
  return (
    level && { ...level, hasFallen: level.hasFallen || depthOf(level) >= FALL }
  )
}

/**
 * How much of the fall these sales make final: what they bring less than at the
 * peak or, for what she bought since, less than she paid.
 */
export function madeFinal(
  sold: readonly SoldLot[],
  peak: { peakOn: Day; quotes: Quotes }
): Money {
  return sumBy(sold, ({ isin, boughtOn, units, cost, proceeds }) => {
    const quote = peak.quotes.get(isin)
    const isOlder = quote && boughtOn <= peak.peakOn
    return (isOlder ? worth(units, quote.price) : cost) - proceeds
  })
}
