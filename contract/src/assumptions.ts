import type { Assumptions } from '@autoinvest/core/advice/assumptions'
import * as z from 'zod'

import { fractionBetween } from './common.ts'

/** What projections assume, as yearly fractions such as `"0.065"`. */
export const assumptions = z.object({
  sharesReturn: fractionBetween(-5, 15),
  sharesVolatility: fractionBetween(1, 30),
  restReturn: fractionBetween(-5, 10),
  restVolatility: fractionBetween(1, 20),
  correlation: fractionBetween(-100, 100),
  brakeCost: fractionBetween(0, 5),
  sharesBadYear: fractionBetween(0, 100),
  restBadYear: fractionBetween(0, 100),
  crownsReturn: fractionBetween(0, 10),
  inflation: fractionBetween(0, 20),
})
export type StatedAssumptions = z.infer<typeof assumptions>

function converted<To>(
  from: Assumptions | StatedAssumptions,
  convert: (value: unknown) => To
): Record<keyof Assumptions, To> {
  return Object.fromEntries(
    Object.entries(from).map(([name, value]) => [name, convert(value)])
  ) as Record<keyof Assumptions, To>
}

export const asStated = (from: Assumptions): StatedAssumptions =>
  converted(from, String)
export const asNumbers = (from: StatedAssumptions): Assumptions =>
  converted(from, Number)
