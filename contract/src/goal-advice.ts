import { CROWN_REASONS } from '@autoinvest/core/advice/crowns'
import type { ExpectedPayments } from '@autoinvest/core/advice/payments'
import type { Terms } from '@autoinvest/core/advice/plan'
import {
  FAMILY_REASONS,
  RISK_REASONS,
  WARNINGS,
} from '@autoinvest/core/advice/recommendation'
import { parseShare } from '@autoinvest/core/money/amounts'
import {
  ASSET_CLASSES,
  CURRENCIES,
  FAMILIES,
  type Weight,
} from '@autoinvest/core/portfolio/fund'
import * as z from 'zod'

import { asNumbers, assumptions } from './assumptions.ts'
import { decimal, money, wholeAmount } from './common.ts'
import {
  fundWeight,
  type Goal,
  goalEdit,
  plannedAmount,
  projection,
} from './goals.ts'

export const draftGoal = goalEdit.extend({
  /** May be a goal's whole value, so no payment limit applies. */
  initialCzk: wholeAmount.nullish(),
  monthlyCzk: plannedAmount.nullish(),
})

export const goalPreview = z.object({
  riskLevel: z.int(),
  family: z.enum(FAMILIES),
  /** What it leaves of 1 is kept in crowns. */
  allocation: z.array(fundWeight),
  crownShare: decimal,
  summary: z.string(),
  partsOfHundred: z.record(z.string(), z.int()),
  projection,
  badYearShare: decimal,
  /** Null unless the chance is under 75 %. Any one of them lifts it there. */
  fixes: z
    .object({
      monthlyCzk: money.nullable(),
      targetDate: z.string().nullable(),
      targetAmount: money.nullable(),
    })
    .nullable(),
  cost: z.object({
    firstYearFeeCzk: money,
    firstYearFundsCzk: money,
    totalCzk: money,
  }),
  recommendation: z.object({
    riskLevel: z.int(),
    riskReason: z.enum(RISK_REASONS),
    family: z.enum(FAMILIES),
    familyReason: z.enum(FAMILY_REASONS),
    brake: z.boolean(),
    landing: z.boolean(),
    crownShare: decimal,
    crownReason: z.enum(CROWN_REASONS),
    /** The least whose very bad year she can bear. If it is below the advice, she should choose. */
    leastCrownShare: decimal,
  }),
  warnings: z.array(z.enum(WARNINGS)),
})
export type GoalPreview = z.infer<typeof goalPreview>

export const describedFund = z.object({
  isin: z.string(),
  name: z.string(),
  currency: z.enum(CURRENCIES),
  ter: decimal,
  assetClass: z.enum(ASSET_CLASSES),
  exposure: z.string(),
  sustainable: z.boolean(),
})
export type DescribedFund = z.infer<typeof describedFund>

/** All that the app needs to work out a plan by itself while a slider moves. */
export const goalChoices = z.object({
  today: z.string(),
  /** Null before the questionnaire. */
  saver: z
    .object({
      riskScore: z.int(),
      wantsSustainable: z.boolean(),
      sellsAfterFall: z.boolean(),
      bearableFall: decimal,
    })
    .nullable(),
  feeRate: decimal,
  /** What crowns earn today; 0 until staff set a rate. */
  interestRate: decimal,
  assumptions,
  models: z.array(
    z.object({
      id: z.string(),
      family: z.enum(FAMILIES),
      riskLevel: z.int(),
      version: z.int(),
      weights: z.array(fundWeight),
    })
  ),
  funds: z.array(describedFund),
})
export type GoalChoices = z.infer<typeof goalChoices>

export function readWeights(weights: z.infer<typeof fundWeight>[]): Weight[] {
  return weights.map(line => ({ ...line, weight: parseShare(line.weight) }))
}

export function readExpected({ expected }: Goal): ExpectedPayments {
  return {
    regular: expected.regular.map(({ amountCzk, ...dates }) => ({
      ...dates,
      amount: Number(amountCzk),
    })),
    onTheWay: Number(expected.onTheWayCzk),
  }
}

export function readTerms(choices: GoalChoices): Terms {
  return {
    today: choices.today,
    feeRate: Number(choices.feeRate),
    interestRate: Number(choices.interestRate),
    assumptions: asNumbers(choices.assumptions),
    fundCosts: new Map(
      choices.funds.map(fund => [fund.isin, parseShare(fund.ter)])
    ),
  }
}
