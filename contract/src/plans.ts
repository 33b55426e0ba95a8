import { FREQUENCIES, LAST_DAY } from '@autoinvest/core/calendar/schedule'
import * as z from 'zod'

import { id, instant, money, pageQuery } from './common.ts'
import { bankDetails, payeeId, paymentAmount, returnQuery } from './payments.ts'
import { says } from './text.ts'

export const PLAN_METHODS = ['standing_order', 'card'] as const
export type PlanMethod = (typeof PLAN_METHODS)[number]

/** Failed card charges in a row that pause a plan. */
export const FAILURES_TO_PAUSE = 3

export const NO_SUCH_DAY = {
  cs: 'Zvolte den v týdnu od 1 do 7, nebo den v měsíci od 1 do 31.',
  en: 'Choose a day of the week from 1 to 7, or a day of the month from 1 to 31.',
}
const noSuchDay = says(NO_SUCH_DAY)

const terms = z.object({
  amountCzk: paymentAmount,
  frequency: z.enum(FREQUENCIES),
  /** Monday is 1. In a shorter month, the 31st is its last day. */
  dayOfPeriod: z
    .int(noSuchDay)
    .min(1, noSuchDay)
    .max(LAST_DAY.monthly, noSuchDay),
})

export const newPlan = terms
  .extend({
    ...returnQuery.shape,
    goalId: payeeId,
    method: z.enum(PLAN_METHODS),
  })
  .refine(plan => plan.dayOfPeriod <= LAST_DAY[plan.frequency], {
    path: ['dayOfPeriod'],
    error: noSuchDay,
  })
export type NewPlan = z.input<typeof newPlan>

const planStatus = z.enum(['active', 'paused', 'cancelled'])

export const planChange = terms
  .extend({ status: planStatus })
  .partial()
  .extend(returnQuery.shape)
export type PlanChange = z.input<typeof planChange>

export const recurringPlan = z.object({
  id: z.string(),
  /** Null for a plan that pays all goals. */
  goalId: z.string().nullable(),
  amountCzk: money,
  frequency: z.enum(FREQUENCIES),
  dayOfPeriod: z.int(),
  method: z.enum(PLAN_METHODS),
  status: planStatus,
  /** Null unless it is active. */
  nextRunAt: z.string().nullable(),
  /** The day of its latest instalment, unless that one failed. */
  lastRunOn: z.string().nullable(),
  failedCharges: z.int(),
  cardSaved: z.boolean(),
  createdAt: instant,
  /** The checkout's page on which the saver gives or changes the plan's card. */
  checkoutUrl: z.string().optional(),
  /** What only the saver can do, such as stopping the order at her bank. */
  note: z.string().nullable(),
  ...bankDetails.partial().shape,
})
export type RecurringPlan = z.infer<typeof recurringPlan>

export const plansQuery = pageQuery.extend({
  ...returnQuery.shape,
  goalId: id.optional(),
})
