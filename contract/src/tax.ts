import * as z from 'zod'

import { amount, decimal, money } from './common.ts'

export const byYear = z.object({
  year: z.coerce.number().int().min(1900).max(2199),
})

export const salesElsewhere = z.object({ amountCzk: amount })

const outcome = z.object({ proceedsCzk: money, costCzk: money, gainCzk: money })
export type SaleOutcome = z.infer<typeof outcome>

/** The part of a sale that came out of one purchase. */
const soldLot = outcome.extend({
  isin: z.string(),
  fundName: z.string(),
  boughtOn: z.string(),
  soldOn: z.string(),
  units: decimal,
  /** Held for more than three years. */
  exempt: z.boolean(),
})
export type SoldLotRow = z.infer<typeof soldLot>

/** `share` is a fraction of the average invested value. */
const cost = z.object({ amountCzk: money, share: decimal })

export const yearlySummary = z.object({
  year: z.int(),
  /** The year has not ended, so the figures will still change. */
  running: z.boolean(),
  limitCzk: money,
  /** The proceeds at other brokers that she has entered. They count towards the limit. */
  elsewhereCzk: money,
  withinLimit: z.boolean(),
  all: outcome,
  exempt: outcome,
  recent: outcome,
  taxableGainCzk: money,
  /** Credited in the year, before tax. The exemptions for sales do not cover it. */
  interestCzk: money,
  /** In the order of the sales. */
  lots: z.array(soldLot),
  costs: z.object({
    fee: cost,
    /** Already inside the funds' prices. */
    funds: cost,
    total: cost,
    averageValueCzk: money,
    days: z.int(),
  }),
  fileUrl: z.string(),
})
export type YearlySummary = z.infer<typeof yearlySummary>
