import type { Day } from '../calendar/days.ts'
import type { Units } from '../money/amounts.ts'
import { abs, sumBy } from '../money/decimal.ts'
import { ONE_UNIT } from './ticket.ts'

type UnitsByFund = ReadonlyMap<string, Units>

/** A trade that is in the books and not yet due at the custodian. A sale is negative. */
export interface Unsettled {
  date: Day
  isin: string
  units: Units
}

/** Custodians print few decimal places, and a split leaves crumbs in the twelfth. */
const CRUMB: Units = ONE_UNIT / 10_000n

export const isCrumb = (units: Units): boolean => abs(units) < CRUMB

/** What the custodian holds while these trades are on their way. */
export function settledUnits(
  booked: UnitsByFund,
  unsettled: readonly Unsettled[]
): Map<string, Units> {
  const isins = new Set([...booked.keys(), ...unsettled.map(own => own.isin)])
  return new Map(
    [...isins].map(isin => [
      isin,
      (booked.get(isin) ?? 0n) -
        sumBy(unsettled, trade => (trade.isin === isin ? trade.units : 0n)),
    ])
  )
}

function surplusOver(
  expected: UnitsByFund,
  reported: UnitsByFund
): Map<string, Units> {
  const surplus = new Map<string, Units>()
  for (const isin of new Set([...expected.keys(), ...reported.keys()])) {
    const units = (reported.get(isin) ?? 0n) - (expected.get(isin) ?? 0n)
    if (!isCrumb(units)) surplus.set(isin, units)
  }
  return surplus
}

/**
 * What the custodian reports above the books, by fund; a lack is negative.
 * Some custodians count a trade before it settles, but then every trade of that
 * day, so one fund's unsettled trade does not excuse a missing unit.
 */
export function custodySurplus(
  booked: UnitsByFund,
  unsettled: readonly Unsettled[],
  reported: UnitsByFund
): Map<string, Units> {
  const countedUpTo = ['', ...new Set(unsettled.map(({ date }) => date))].sort()
  return countedUpTo
    .map(day => unsettled.filter(({ date }) => date > day))
    .map(left => surplusOver(settledUnits(booked, left), reported))
    .reduce((best, next) => (next.size < best.size ? next : best))
}
