import type { Day } from '../calendar/days.ts'
import type { Balances, Holding } from '../ledger/balances.ts'
import {
  type Money,
  type Price,
  type UnitPrice,
  worth,
} from '../money/amounts.ts'
import { divideRounded, sum } from '../money/decimal.ts'

/** A fund's latest close and the latest rate of its currency. */
export interface Quote {
  date: Day
  close: Price
  rateDate: Day
  rate: Price
  price: UnitPrice
  /** The day's own rate has not come, so nothing trades at this quote. */
  awaitsRate?: boolean
  /** The fund has lost its approval, so it can only be sold. */
  unapproved?: boolean
}

export type Quotes = ReadonlyMap<string, Quote>

export function makeQuote(
  date: Day,
  close: Price,
  rateDate: Day,
  rate: Price
): Quote {
  return { date, close, rateDate, rate, price: close * rate }
}

/** A missing price is an error, never a zero. */
export function holdingValue(
  holding: Pick<Holding, 'isin' | 'units'>,
  quotes: Quotes
): Money {
  const quote = quotes.get(holding.isin)
  if (!quote) throw new RangeError(`${holding.isin} has no price`)
  return worth(holding.units, quote.price)
}

/** What each holding is worth, in their order. */
export function holdingValues(
  balances: Pick<Balances, 'holdings'>,
  quotes: Quotes
): Money[] {
  return balances.holdings.map(holding => holdingValue(holding, quotes))
}

export function goalValue(
  balances: Pick<Balances, 'holdings' | 'cash'>,
  quotes: Quotes
): Money {
  return sum(holdingValues(balances, quotes)) + balances.cash
}

/** The day of the oldest close or rate behind the value of these funds. */
export function pricedOn(isins: Iterable<string>, quotes: Quotes): Day | null {
  const days = [...isins].flatMap(isin => {
    const quote = quotes.get(isin)
    return quote ? [quote.date, quote.rateDate] : []
  })
  return days.sort()[0] ?? null
}

/** Gain over net deposits, in hundredths of a per cent; none unless they are positive. */
export function gainPercent(gain: Money, netDeposits: Money): bigint | null {
  return netDeposits > 0n ? divideRounded(gain * 10_000n, netDeposits) : null
}
