import * as z from 'zod'

import { assumptions } from './assumptions.ts'
import { day, decimal, fractionBetween, instant, money } from './common.ts'
import { staffReason } from './staff.ts'
import { debtor } from './transfers.ts'

const latest = z.object({
  /** An ISIN, or a currency. */
  code: z.string(),
  name: z.string(),
  date: day.nullable(),
  stale: z.boolean(),
  /** One of its closes or rates waits for staff. */
  quarantined: z.boolean(),
})

export const workingDay = z.object({
  today: day,
  halted: z.boolean(),
  lastRun: z
    .object({
      date: day,
      startedAt: instant,
      finishedAt: instant.nullable(),
      goals: z.number(),
      fills: z.number(),
      orders: z.number(),
    })
    .nullable(),
  /** A run has fallen due and has not finished. */
  runIsBehind: z.boolean(),
  failedGoals: z.number(),
  /** The first of the failed goals. */
  failures: z.array(
    z.object({
      goalId: z.string(),
      variableSymbol: z.string(),
      date: day,
      message: z.string(),
    })
  ),
  prices: z.array(latest),
  rates: z.array(latest),
})
export type WorkingDay = z.infer<typeof workingDay>

export const custody = z.object({
  /** The goals' cash, with what waits to be invested or paid out. */
  goalCashCzk: money,
  /** Transfers that arrived and are neither credited nor sent back. */
  unmatchedCzk: money,
  bankCzk: money,
  /** Fees charged so far, which are the dealer's own. */
  feesCzk: money,
  debtors: z.array(debtor),
  funds: z.array(
    z.object({
      isin: z.string(),
      ticker: z.string(),
      units: decimal,
      valueCzk: money.nullable(),
    })
  ),
})
export type Custody = z.infer<typeof custody>

export const haltChange = z.object({ halted: z.boolean(), reason: staffReason })

export const newFeeRate = z.object({
  validFrom: day,
  rate: fractionBetween(0, 5),
})
export const newInterestRate = newFeeRate.extend({
  rate: fractionBetween(0, 20),
})
export const driftChange = z.object({ driftThreshold: fractionBetween(1, 25) })

export const tradingSettings = z.object({
  today: day,
  /** Newest first. The first rate of all has no date. */
  feeRates: z.array(z.object({ validFrom: day.nullable(), rate: decimal })),
  /** On crowns, newest first. It is 0 before the first. */
  interestRates: z.array(z.object({ validFrom: day, rate: decimal })),
  driftThreshold: decimal,
  assumptions,
})
export type TradingSettings = z.infer<typeof tradingSettings>
