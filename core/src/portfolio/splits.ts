import type { Quotes } from './valuation.ts'

/** Each `oldUnits` of the fund become `newUnits`. */
export interface Split {
  isin: string
  newUnits: number
  oldUnits: number
}

type Ratio = Omit<Split, 'isin'>

/** The split that would undo this one. */
export const undoing = ({ isin, newUnits, oldUnits }: Split): Split => ({
  isin,
  newUnits: oldUnits,
  oldUnits: newUnits,
})

export const unitsAfter = (units: bigint, split: Ratio): bigint =>
  (units * BigInt(split.newUnits)) / BigInt(split.oldUnits)

export const priceAfter = (price: bigint, split: Ratio): bigint =>
  unitsAfter(price, { newUnits: split.oldUnits, oldUnits: split.newUnits })

/** The same market, with the fund's price stated per unit after the split. */
export function quotesAfter(quotes: Quotes, split: Split): Quotes {
  const quote = quotes.get(split.isin)
  if (!quote) return quotes
  const price = priceAfter(quote.price, split)
  return new Map(quotes).set(split.isin, { ...quote, price })
}
