import type { Holding } from '../ledger/balances.ts'
import { holdingValue, type Quotes } from './valuation.ts'

/** Units (12 places) times a unit price (12) make haléře (2). */
const VALUE_SCALE = 1e22
/** Four roundings of a float stay well within this share of the result. */
const RELATIVE_ERROR = 1e-15

const floatPrices = new WeakMap<Quotes, Map<string, number>>()

function pricesOf(quotes: Quotes): Map<string, number> {
  let prices = floatPrices.get(quotes)
  if (!prices) {
    prices = new Map(
      [...quotes].map(([isin, { price }]) => [
        isin,
        Number(price) / VALUE_SCALE,
      ])
    )
    floatPrices.set(quotes, prices)
  }
  return prices
}

/**
 * Gives the way to value these holdings on many days, equal to `holdingValue`
 * but ten times as fast. A float is trusted only where its error cannot change
 * the rounding. The quotes must never change.
 */
export function quickValuer(
  holdings: readonly Pick<Holding, 'isin' | 'units'>[]
): (quotes: Quotes) => bigint {
  const units = holdings.map(holding => Number(holding.units))
  return quotes => {
    const prices = pricesOf(quotes)
    let sure = 0
    let rest = 0n
    for (let at = 0; at < units.length; at++) {
      const holding = holdings[at]!
      const value = units[at]! * (prices.get(holding.isin) ?? NaN)
      const rounded = Math.round(value)
      if (0.5 - Math.abs(value - rounded) > (sure + value) * RELATIVE_ERROR)
        sure += rounded
      else rest += holdingValue(holding, quotes)
    }
    return rest === 0n ? BigInt(sure) : rest + BigInt(sure)
  }
}
