import type { Day } from '../calendar/days.ts'
import type { Money, Share, Units } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import { accrue, feeBasis, feeDue, newAccrual } from '../portfolio/fee.ts'
import { holdingValue, type Quotes } from '../portfolio/valuation.ts'
import type { LotEntry } from './lots.ts'

const GIVES_UP: LotEntry['kind'][] = ['sell', 'merged_out', 'redemption']

export interface YearCosts {
  /** Our fee, as it was charged. */
  fee: Money
  /** The funds' own costs, which are already inside their prices. */
  funds: Money
  /** The funds' value, averaged over the days on which there were any. */
  averageValue: Money
  days: number
}

/**
 * What investing cost in a year. `entries` are all of the client's, in date
 * order, and `days` the year's valued days in order.
 */
export function costsOfYear(
  year: number,
  entries: readonly LotEntry[],
  days: readonly { date: Day; quotes: Quotes }[],
  yearlyCostOf: (isin: string, day: Day) => Share
): YearCosts {
  const owned = new Map<string, Units>()
  const [inFunds, invested] = [newAccrual(), newAccrual()]
  let next = 0
  for (const { date, quotes } of days) {
    for (; next < entries.length && entries[next]!.date <= date; next++) {
      const { kind, isin, units } = entries[next]!
      if (isin === null) continue
      owned.set(
        isin,
        (owned.get(isin) ?? 0n) + (GIVES_UP.includes(kind) ? -units : units)
      )
    }
    let total = 0n
    for (const [isin, units] of owned) {
      const value = units === 0n ? 0n : holdingValue({ isin, units }, quotes)
      accrue(inFunds, value, yearlyCostOf(isin, date))
      total += value
    }
    accrue(invested, total, 0n)
  }
  return {
    fee: sumBy(entries, ({ kind, date, amount }) =>
      kind === 'fee' && date.startsWith(`${year}-`) ? amount : 0n
    ),
    funds: feeDue(inFunds),
    averageValue: feeBasis(invested).averageValue,
    days: invested.days,
  }
}
