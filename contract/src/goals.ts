import {
  GOAL_TYPES,
  MAX_MONTHS,
  MAX_NAME_LENGTH,
  TARGET_LIMITS,
} from '@autoinvest/core/advice/goal'
import { tenthsOf } from '@autoinvest/core/advice/mix'
import { TRACKS } from '@autoinvest/core/advice/track'
import { addMonths, type Day } from '@autoinvest/core/calendar/days'
import { FREQUENCIES } from '@autoinvest/core/calendar/schedule'
import { crowns } from '@autoinvest/core/money/amounts'
import { ASSET_CLASSES, FAMILIES } from '@autoinvest/core/portfolio/fund'
import * as z from 'zod'

import {
  amount,
  day,
  decimal,
  instant,
  MAX_PAYMENT,
  MIN_PAYMENT,
  money,
  wholeAmount,
} from './common.ts'
import { says, type Text } from './text.ts'

const NO_NAME = says({
  cs: 'Pojmenujte svůj cíl.',
  en: 'Give your goal a name.',
})

export const goalName = z
  .string(NO_NAME)
  .trim()
  .regex(/[^\s\p{C}]/u, NO_NAME)
  .refine(
    // By code point, so that an emoji is not counted as two.
    name => [...name].length <= MAX_NAME_LENGTH,
    says({
      cs: `Název může mít nejvýše ${MAX_NAME_LENGTH} znaků.`,
      en: `A name can have at most ${MAX_NAME_LENGTH} characters.`,
    })
  )
  .refine(
    name => !/\p{Cc}/u.test(name),
    says({
      cs: 'Název se musí vejít na jeden řádek.',
      en: 'A name must be one line of text.',
    })
  )

export const targetAmount = amount
  .refine(
    value => value >= crowns(TARGET_LIMITS.min),
    says({
      cs: 'Cílová částka musí být aspoň 100 Kč. Můžete ji také vynechat.',
      en: 'The target must be at least 100 Kč. You can also leave it out.',
    })
  )
  .refine(
    value => value <= crowns(TARGET_LIMITS.max),
    says({
      cs: 'Cílová částka může být nejvýše miliarda korun.',
      en: 'The target can be at most a billion crowns.',
    })
  )

/** An amount that she means to pay: nothing, or what could be paid at once. */
export const plannedAmount = wholeAmount.refine(
  value => value === 0n || (value >= MIN_PAYMENT && value <= MAX_PAYMENT),
  says({
    cs: 'Zadejte 100 až 1 000 000 Kč, nebo nic.',
    en: 'Enter 100 to 1,000,000 Kč, or nothing.',
  })
)

/** What is wrong with a newly chosen target date, if anything. */
export function targetDateFault(date: Day, today: Day): Text | null {
  if (date <= today) {
    return {
      cs: 'Zvolte datum v budoucnosti.',
      en: 'Choose a date in the future.',
    }
  }
  return date > addMonths(today, MAX_MONTHS)
    ? {
        cs: `Zvolte datum nejvýše za ${MAX_MONTHS / 12} let.`,
        en: `Choose a date at most ${MAX_MONTHS / 12} years from now.`,
      }
    : null
}

const NO_LEVEL = says({
  cs: 'Stupeň rizika je celé číslo od 1 do 5.',
  en: 'The risk level is a whole number from 1 to 5.',
})

const NO_TENTHS = says({
  cs: 'Část v korunách je 0 až 1 po desetinách, například 0.8.',
  en: 'The crown share is 0 to 1 in steps of a tenth, such as 0.8.',
})

/** Read as a number of tenths. */
const crownShare = z
  .union([z.string().max(12, NO_TENTHS), z.number()], NO_TENTHS)
  .transform((input, issues): number => {
    const tenths = tenthsOf(input)
    if (tenths === null) issues.addIssue(NO_TENTHS)
    return tenths ?? z.NEVER
  })

export const newGoal = z.object({
  name: goalName,
  type: z.enum(GOAL_TYPES),
  targetAmount: targetAmount.nullish(),
  targetDate: day.nullish(),
  /** Within one of the questionnaire's score, which is the default. */
  riskLevel: z.int(NO_LEVEL).min(1, NO_LEVEL).max(5, NO_LEVEL).optional(),
  /** By default, what she wished for in the questionnaire. */
  family: z.enum(FAMILIES).optional(),
  brake: z.boolean().optional(),
  landing: z.boolean().optional(),
  /** The part kept in crowns, as a fraction in tenths. */
  crownShare: crownShare.optional(),
  /** Accepts the DIP contract, or joins hers. Only a retirement goal can, and only when it is made. */
  dip: z.boolean().optional(),
  /** What she means to pay and has not set up. No outlook counts on these. */
  plannedMonthlyCzk: plannedAmount.nullish(),
  plannedInitialCzk: plannedAmount.nullish(),
})
export type NewGoal = z.input<typeof newGoal>

/** Fields left out stay, but a new type drops the planned amounts. Null clears. */
export const goalEdit = newGoal.partial()
export type GoalEdit = z.input<typeof goalEdit>

/** The payments that a goal's outlook counts. */
const expected = z.object({
  regular: z.array(
    z.object({
      amountCzk: money,
      frequency: z.enum(FREQUENCIES),
      dayOfPeriod: z.int(),
      nextOn: z.string(),
      // Parts of a payment for all goals change as the goals fill.
      lastOn: z.string().optional(),
      /** `ifShort` comes only while the goal is short, and counts only in its chance. */
      when: z.enum(['later', 'ifShort']).optional(),
    })
  ),
  /** Instalments that have fallen due and have not arrived yet. */
  onTheWayCzk: money,
})

export const projection = z.object({
  months: z.int(),
  /** What it starts with, and all payments up to the end. */
  paidInCzk: money,
  /** The 10th, 50th and 90th percentiles, after the fee. */
  lowCzk: money,
  middleCzk: money,
  highCzk: money,
  /** What the middle would buy at today's prices. Null up to five years ahead. */
  middleTodayCzk: money.nullable(),
  /** Of reaching the target; null without one, and once the date has come. */
  chance: decimal.nullable(),
})
export type Projection = z.infer<typeof projection>

export const goal = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  type: z.enum(GOAL_TYPES),
  targetAmount: money.nullable(),
  targetDate: z.string().nullable(),
  riskLevel: z.int(),
  family: z.enum(FAMILIES),
  brake: z.boolean(),
  landing: z.boolean(),
  crownShare: decimal,
  /** It belongs to a DIP contract that has not ended. */
  dip: z.boolean(),
  /** The contract that it was made under. Money moves only between goals with the same. */
  dipId: z.string().nullable(),
  /** Its money can be taken out only by ending that contract. */
  locked: z.boolean(),
  modelId: z.string(),
  status: z.enum(['active', 'closed']),
  /** Null until the client's identity is approved. */
  variableSymbol: z.string().nullable(),
  createdAt: instant,
  valueCzk: money,
  availableCzk: money,
  expected,
  /** The regular payments of `expected`, as an amount a month. */
  monthlyCzk: money,
  /** Left out of `expected`, for missing their last two instalments. */
  missedStandingOrders: z.array(
    z.object({
      planId: z.string(),
      amountCzk: money,
      since: z.string(),
      isShared: z.boolean(),
    })
  ),
  /** The whole monthly amount that she has in mind, until she sets up a plan. */
  plannedMonthlyCzk: money.nullable(),
  plannedInitialCzk: money.nullable(),
  /** The day on which she planned the monthly amount. */
  plannedOn: z.string().nullable(),
  /** Null once it is closing, and for a started goal with no target. */
  track: z.enum(TRACKS).nullable(),
  /** All of it is being withdrawn. */
  closing: z.boolean(),
})
export type Goal = z.infer<typeof goal>

export const fundWeight = z.object({
  isin: z.string(),
  assetClass: z.enum(ASSET_CLASSES),
  weight: decimal,
})

export const goalDetail = goal.extend({
  /** Empty until it holds a fund; then also those that it is yet to buy. */
  holdings: z.array(
    fundWeight.extend({
      fundId: z.string(),
      units: decimal,
      /** What one unit has cost this goal on average; 0 with no units. */
      avgCostCzk: money,
      valueCzk: money,
      targetWeight: decimal,
    })
  ),
  cashCzk: money,
  /** Earned so far, and not yet in its value. */
  accruedInterestCzk: money,
  /** Today's target after both switches. What it leaves of 1 is kept in crowns. */
  target: z.array(fundWeight),
  projection,
  canDelete: z.boolean(),
})
export type GoalDetail = z.infer<typeof goalDetail>

export const goalOrder = z.object({
  id: z.string(),
  goalId: z.string(),
  fundId: z.string(),
  isin: z.string(),
  side: z.enum(['buy', 'sell']),
  amountCzk: money,
  units: decimal.nullable(),
  status: z.enum(['queued', 'sent', 'filled', 'rejected']),
  reason: z.enum(['deposit', 'rebalance', 'withdrawal', 'fee']),
  tradeOn: z.string(),
  filledOn: z.string().nullable(),
})
export type GoalOrder = z.infer<typeof goalOrder>
