import * as z from 'zod'

import { decimal, money } from './common.ts'

export const feeInformation = z.object({
  annualFeeRate: decimal,
  nextRate: z.object({ rate: decimal, validFrom: z.string() }).nullable(),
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
