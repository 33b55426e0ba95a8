import * as z from 'zod'

import {
  decimal,
  fractionBetween,
  id,
  instant,
  money,
  wholeAmount,
} from './common.ts'
import { byYear } from './tax.ts'

const limits = z.object({
  ownLimitCzk: money,
  employerLimitCzk: money,
  taxRate: decimal,
})

/** What a new retirement goal would get. */
export const dipOffer = limits.extend({
  offered: z.boolean(),
  /** She has a contract, which the goal would join. */
  joins: z.boolean(),
  locked: z.boolean(),
  /** Null until we know her date of birth. */
  unlocksOn: z.string().nullable(),
  earliestUnlockOn: z.string(),
  /** The limit, less what she deducts elsewhere. */
  allowanceCzk: money,
})
export type DipOffer = z.infer<typeof dipOffer>

export const dipQuery = byYear.partial()

/** Her contract, with one year's figures. */
export const dip = limits.extend({
  id: z.string(),
  openedOn: z.string(),
  unlocksOn: z.string().nullable(),
  endedOn: z.string().nullable(),
  locked: z.boolean(),
  /** Null until her identity is approved, and while no goal can take the money. */
  employerSymbol: z.string().nullable(),
  employerGoalId: z.string(),
  accountNumber: z.string(),
  year: z.int(),
  ownCzk: money,
  employerCzk: money,
  elsewhereCzk: money,
  allowanceCzk: money,
  deductibleCzk: money,
  roomCzk: money,
  /** The tax that the deduction saves. */
  worthCzk: money,
})
export type Dip = z.infer<typeof dip>

export const deductedElsewhere = z.object({ amountCzk: wholeAmount })

export const employerGoal = z.object({ goalId: id })

/** What ending the contract today would pay and cost. */
export const dipEnding = z.object({
  goals: z.array(z.object({ id: z.string(), name: z.string() })),
  payoutCzk: money,
  years: z.array(
    z.object({ year: z.int(), deductedCzk: money, employerCzk: money })
  ),
  deductedCzk: money,
  employerCzk: money,
  taxRate: decimal,
  taxCzk: money,
  /** This year's deduction so far, which she would lose. */
  forfeitCzk: money,
  /** The year's taxable gain from all her sales, these included. */
  taxableGainCzk: money,
})
export type DipEnding = z.infer<typeof dipEnding>

export const dipDocument = z.object({
  id: z.string(),
  /** A `correction` replaces its year's certificate, after a reversal. */
  kind: z.enum(['certificate', 'correction', 'ending']),
  year: z.int(),
  fileUrl: z.string(),
  createdAt: instant,
})
export type DipDocument = z.infer<typeof dipDocument>

export const dipSwitch = z.object({ offered: z.boolean() })

export const dipSettings = dipSwitch.extend({
  /** The latest first. Each holds from its year until a later one. */
  limits: z.array(limits.extend({ year: z.int() })),
})
export type DipSettings = z.infer<typeof dipSettings>

export const newDipLimits = byYear.extend({
  ownLimitCzk: wholeAmount,
  employerLimitCzk: wholeAmount,
  taxRate: fractionBetween(0, 60),
})
export type NewDipLimits = DipSettings['limits'][number]
