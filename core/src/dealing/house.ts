import type { Day } from '../calendar/days.ts'
import { type Money, type Units, worth } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import type { Quote, Quotes } from '../portfolio/valuation.ts'
import { commissionCrowns, type Fill, tradedCrowns } from './fill.ts'
import { signed } from './ticket.ts'

/** Trading days for which the house may be short of units. */
export const SHORTAGE_DAYS = 3

/** Why the house's worth changed in a day. A loss is negative. */
export interface HouseResult {
  /** The broker's prices against the close. */
  spread: Money
  /** The broker's rates against the national bank's. */
  exchange: Money
  commission: Money
  /** Prices moving under its own units, corrections and rounding. */
  other: Money
  total: Money
}

/** Units of a fund that never had a price count for nothing. */
export const unitsWorth = (
  units: ReadonlyMap<string, Units>,
  quotes: Quotes
): Money =>
  sumBy([...units], ([isin, own]) => worth(own, quotes.get(isin)?.price ?? 0n))

/** Explains a day's change in the house's worth by that day's fills. */
export function explainResult(
  total: Money,
  fills: readonly Fill[],
  quotes: Quotes
): HouseResult {
  const gain = (pick: (fill: Fill, quote: Quote) => Money): Money =>
    sumBy(fills, fill => {
      const quote = quotes.get(fill.isin)
      return quote ? signed(fill.side, pick(fill, quote)) : 0n
    })
  const atBankRate = ({ units, price }: Fill, { rate }: Quote): Money =>
    worth(units, price * rate)
  const spread = gain(
    (fill, quote) => worth(fill.units, quote.price) - atBankRate(fill, quote)
  )
  const exchange = gain(
    (fill, quote) => atBankRate(fill, quote) - tradedCrowns(fill)
  )
  const commission = -sumBy(fills, commissionCrowns)
  const other = total - spread - exchange - commission
  return { spread, exchange, commission, other, total }
}

/**
 * The day of the oldest part of a shortage. Units that arrive cover the oldest
 * part first, so what is left is made of the latest units to leave.
 */
export function shortSince(
  shortage: Units,
  newestFirst: readonly { date: Day; unitsOut: Units }[]
): Day | undefined {
  let left = shortage
  return newestFirst.find(({ unitsOut }) => (left -= unitsOut) <= 0n)?.date
}
