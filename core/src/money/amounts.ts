import {
  divideRounded,
  divideUp,
  formatScaled,
  parseScaled,
} from './decimal.ts'

/** Crowns, as whole haléře. */
export type Money = bigint
/** Fund units, with 12 places. */
export type Units = bigint
/** A weight or a yearly rate, in millionths. */
export type Share = bigint
/** A close or an exchange rate, with 6 places. */
export type Price = bigint
/** Crowns for one unit: a close times a rate, so with 12 places. */
export type UnitPrice = bigint

export const CROWN: Money = 100n
export const WHOLE: Share = 1_000_000n
export const PRICE_ONE: Price = 1_000_000n

export const parseMoney = (text: string): Money => parseScaled(text, 2)
export const parseUnits = (text: string): Units => parseScaled(text, 12)
export const parseShare = (text: string): Share => parseScaled(text, 6)
export const parsePrice = (text: string): Price => parseScaled(text, 6)

export const moneyText = (value: Money): string => formatScaled(value, 2)
export const unitsText = (value: Units): string => formatScaled(value, 12)
export const shareText = (value: Share): string => formatScaled(value, 6, 0)
export const priceText = (value: Price): string => formatScaled(value, 6, 2)

export const crowns = (whole: number): Money => BigInt(whole) * CROWN

/** Units (12 places) times a unit price (12) make haléře (2). */
const VALUE_SCALE = 10n ** 22n

export function worth(units: Units, price: UnitPrice): Money {
  return divideRounded(units * price, VALUE_SCALE)
}

/** What one unit cost on average; 0 with no units. */
export function costPerUnit(cost: Money, units: Units): Money {
  return units === 0n ? 0n : divideRounded(cost * 10n ** 12n, units)
}

/** Bought units round down. */
export function unitsBought(amount: Money, price: UnitPrice): Units {
  return (amount * VALUE_SCALE) / price
}

/** Sold units round up, so that the sale covers the amount. */
export function unitsToRaise(amount: Money, price: UnitPrice): Units {
  return divideUp(amount * VALUE_SCALE, price)
}

export function shareOf(part: bigint, total: bigint): Share {
  return total > 0n ? divideRounded(part * WHOLE, total) : 0n
}
