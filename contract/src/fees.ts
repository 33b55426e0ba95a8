import * as z from 'zod'

import { decimal, money } from './common.ts'

const comingRate = z.object({ rate: decimal, validFrom: z.string() })

export const feeInformation = z.object({
  annualFeeRate: decimal,
  /** The first of `comingRates`. */
  nextRate: comingRate.nullable(),
  /** Every change that has been announced, soonest first. */
  comingRates: z.array(comingRate),
  /** The funds' own yearly costs, from the cheapest mix to the dearest. */
  fundCosts: z.object({ lowest: decimal, highest: decimal }),
  /** A year of holding a round sum in the dearest mix. */
  example: z.object({
    investedCzk: money,
    feeCzk: money,
    fundCostsCzk: money,
    totalCzk: money,
  }),
})
export type FeeInformation = z.infer<typeof feeInformation>
