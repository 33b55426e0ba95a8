import { KINDS } from '@autoinvest/core/advice/mix'
import * as z from 'zod'

import { decimal, money } from './common.ts'

/** A fund, or plain crowns where `isin` is `CASH`. */
const holding = z.object({
  isin: z.string(),
  name: z.string(),
  exposure: z.string(),
  kind: z.enum(KINDS),
})
export type NamedHolding = z.infer<typeof holding>

const trade = holding.extend({
  side: z.enum(['buy', 'sell']),
  amountCzk: money,
})
export type Trade = z.infer<typeof trade>

const mixShift = z.object({
  kind: z.enum(KINDS),
  before: decimal,
  after: decimal,
})
export type MixShift = z.infer<typeof mixShift>

/** Where a sale leaves the client's tax year. */
const taxOutlook = z.object({
  year: z.int(),
  /** The part of this sale that has been held for over three years. */
  heldLongCzk: money,
  /** The year's sales in all her goals and elsewhere, without and with this one. */
  soldBeforeCzk: money,
  soldAfterCzk: money,
  /** The sales at other brokers that she has entered. */
  elsewhereCzk: money,
  limitCzk: money,
  withinLimit: z.boolean(),
  /** For the whole year, with this sale. */
  taxableGainCzk: money,
})
export type TaxOutlook = z.infer<typeof taxOutlook>

/** What a step would trade at the latest prices. Nothing is stored. */
export const tradePreview = z.object({
  tradeOn: z.string(),
  valueCzk: money,
  soldCzk: money,
  boughtCzk: money,
  trades: z.array(trade),
  mix: z.array(mixShift),
  /** The market brake is holding the mix below its usual part of shares. */
  braked: z.boolean(),
  tax: taxOutlook,
})
export type TradePreview = z.infer<typeof tradePreview>

/** A sale while the market is well below its peak. */
const saleInFall = z.object({
  percent: z.int(),
  /** What it brings less than at the peak or, for later purchases, than they cost. */
  finalCzk: money,
  /** The goal's crowns would cover it: ask with `fromCrowns`. */
  fromCrowns: z.boolean(),
  /** A goal from which the same amount would make much less final. */
  otherGoal: z.object({ id: z.string(), name: z.string() }).nullable(),
})
export type SaleInFall = z.infer<typeof saleInFall>

export const withdrawalPreview = tradePreview.extend({
  /** What reaches her account. */
  payoutCzk: money,
  /** What goes to her debt after a reversed deposit, on top of the payout. */
  debtCzk: money,
  /** The accrued fee that comes out of it, when it empties the goal. */
  feeCzk: money,
  /** The largest withdrawal from this goal that leaves the year's taxable gain at 0. */
  taxFreeCzk: money,
  /** When all of the goal would be tax-free, at today's prices. Null if it is now. */
  allTaxFreeFrom: z.string().nullable(),
  fall: saleInFall.nullable(),
})
export type WithdrawalPreview = z.infer<typeof withdrawalPreview>

export const decision = z.object({
  id: z.string(),
  decidedOn: z.string(),
  /** Null while its orders are open. */
  doneOn: z.string().nullable(),
  cause: z.enum(['drift', 'model', 'brake', 'landing', 'crowns', 'idle_cash']),
  title: z.string(),
  text: z.string(),
  /** The goal as the algorithm saw it, and what it aimed at. */
  lines: z.array(
    holding.extend({ valueCzk: money, weight: decimal, targetWeight: decimal })
  ),
  trades: z.array(trade),
  /** The yearly volatility of shares that moved the market brake. */
  volatility: decimal.nullable(),
})
export type Decision = z.infer<typeof decision>

export const checkup = z.object({
  /** Null before the goal's first daily run. */
  checkedOn: z.string().nullable(),
  /** `due`: the next run will trade. `waiting`: other orders must fill first. */
  state: z.enum([
    'empty',
    'closing',
    'halted',
    'rebalancing',
    'waiting',
    'due',
    'on_course',
  ]),
  /** The largest gap between a fund's weight and its target. */
  drift: decimal,
  threshold: decimal,
  /** The kind of holding furthest from its target. Its funds' gaps add up, so it may pass the threshold. */
  furthest: z
    .object({ kind: z.enum(KINDS), weight: decimal, targetWeight: decimal })
    .nullable(),
  brake: z
    .object({
      steps: z.int(),
      /** Null until there are enough closes. */
      volatility: decimal.nullable(),
      stepsDownAbove: decimal.nullable(),
      stepsBackBelow: decimal.nullable(),
      /** The target weight of shares now, and with the brake released. */
      shares: decimal,
      usualShares: decimal,
    })
    .nullable(),
  landing: z
    .object({
      steps: z.int(),
      nextStep: z.int().nullable(),
      nextStepOn: z.string().nullable(),
    })
    .nullable(),
})
export type Checkup = z.infer<typeof checkup>
