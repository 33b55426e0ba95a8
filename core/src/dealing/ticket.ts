import {
  type Money,
  type UnitPrice,
  type Units,
  unitsBought,
  unitsToRaise,
} from '../money/amounts.ts'
import { divideUp, max } from '../money/decimal.ts'

export const ONE_UNIT: Units = 10n ** 12n

export const SIDES = ['buy', 'sell'] as const
export type Side = (typeof SIDES)[number]

/** Positive for a buy and negative for a sale. */
export const signed = (side: Side, value: bigint): bigint =>
  side === 'buy' ? value : -value

/** One fund at the cut-off. */
export interface Position {
  /** What savers' open orders will spend. */
  buying: Money
  /** What their sales for an amount must raise. */
  raising: Money
  /** Their sales of a known number of units. */
  selling: Units
  /** The house's units, with the tickets that the broker has not reported on. */
  house: Units
}

/** What savers' open sales will hand to the house. */
export const unitsComing = (position: Position, price: UnitPrice): Units =>
  position.selling + unitsToRaise(position.raising, price)

/** Towards more units, so that the house is left with a remainder and not a shortage. */
const wholeUnits = (units: Units): Units =>
  (units > 0n ? divideUp(units, ONE_UNIT) : units / ONE_UNIT) * ONE_UNIT

/**
 * The whole units to buy, or to sell if negative. An order that rolls is met
 * by the units that the house has already got for it, so it is ticketed once.
 */
export function sizeTicket(
  position: Position,
  price: UnitPrice,
  halted: boolean
): Units {
  const short = -position.house - unitsComing(position, price)
  // Savers trade nothing in a halt, but the units that they own must exist.
  if (halted) return wholeUnits(max(0n, short))
  return wholeUnits(short + unitsBought(position.buying, price))
}
