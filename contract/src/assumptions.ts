import type { Assumptions } from '@autoinvest/core/advice/assumptions'
import * as z from 'zod'

import { says } from './text.ts'

function fraction(from: number, to: number): z.ZodString {
  return z.string().refine(
    text => /^-?\d(\.\d{1,6})?$/.test(text) && +text >= from && +text <= to,
    says({
      cs: `Zadejte hodnotu od ${from * 100} % do ${to * 100} %.`,
      en: `Enter a value from ${from * 100} % to ${to * 100} %.`,
    })
  )
}

/** What projections assume, as yearly fractions such as `"0.065"`. */
export const assumptions = z.object({
  sharesReturn: fraction(-0.05, 0.15),
  sharesVolatility: fraction(0.01, 0.3),
  restReturn: fraction(-0.05, 0.1),
  restVolatility: fraction(0.01, 0.2),
  correlation: fraction(-1, 1),
  brakeCost: fraction(0, 0.05),
  sharesBadYear: fraction(0, 1),
  restBadYear: fraction(0, 1),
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
