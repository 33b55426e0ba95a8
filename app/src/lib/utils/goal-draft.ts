import * as z from 'zod'

import { day } from '@autoinvest/contract/common'
import { readExpected } from '@autoinvest/contract/goal-advice'
import {
  type Goal,
  type GoalEdit,
  goalName,
  plannedAmount,
  targetAmount,
  targetDateFault,
} from '@autoinvest/contract/goals'
import { says } from '@autoinvest/contract/text'
import { GOAL_TYPES, inCrowns } from '@autoinvest/core/advice/goal'
import { tenthsOf } from '@autoinvest/core/advice/mix'
import type { Wish } from '@autoinvest/core/advice/plan'
import type { Day } from '@autoinvest/core/calendar/days'
import { showDecimal } from '@autoinvest/core/money/display'
import { FAMILIES } from '@autoinvest/core/portfolio/fund'

/** An empty field is null. */
const blankOr = <Value>(
  schema: z.ZodType<Value, string | number>
): z.ZodType<Value | null, string> =>
  z
    .string()
    .transform((text): string | number | null => text.trim() || null)
    .pipe(schema.nullable())

const fields = z.object({
  type: z.enum(GOAL_TYPES),
  name: goalName,
  targetAmount: blankOr(targetAmount),
  targetDate: z.string(),
  initial: blankOr(plannedAmount),
  monthly: blankOr(plannedAmount),
  family: z.enum(FAMILIES),
  /** Null follows what is suggested, until she touches the control. */
  riskLevel: z.int().nullable(),
  brake: z.boolean().nullable(),
  landing: z.boolean().nullable(),
  crownTenths: z.int().nullable(),
  /** Only a new retirement goal is asked. */
  dip: z.boolean().nullable(),
  /** A saved goal is being given a new purpose. */
  replaces: z.boolean(),
})

/** The goal flow's form, with amounts as typed. */
export type Draft = z.input<typeof fields>

/** `keptDate` is a saved goal's own date, which may have passed. */
export function draftSchema(
  today: Day,
  keptDate?: Day | null
): z.ZodType<z.output<typeof fields>, Draft> {
  return fields.extend({
    targetDate: z.string().superRefine((date, issues) => {
      if (date === '' || date === keptDate) return
      const fault = targetDateFault(date, today)
      const message =
        day.safeParse(date).error?.issues[0]?.message ?? (fault && says(fault))
      if (message) issues.addIssue(message)
    }),
  })
}

/** Crowns as a person would type them, in either language. */
export function typed(amount: number | string): string {
  return Number(amount)
    ? showDecimal(String(Number(amount)), 'cs').replaceAll('\u00a0', ' ')
    : ''
}

const MOST_A_MONTH = 1_000_000

/** What she pays a month, or what she planned to if that is more. */
export const monthlyInMind = (goal: Goal): number =>
  Math.max(Number(goal.monthlyCzk), Number(goal.plannedMonthlyCzk))

export const typedMonthly = (amount: number | string): string =>
  typed(Math.min(Number(amount), MOST_A_MONTH))

const crownTenthsOf = (goal: Goal): number => tenthsOf(goal.crownShare)!

export function draftOf(goal: Goal): Draft {
  const { type, name, riskLevel, family, brake, landing } = goal
  return {
    ...{ type, name, riskLevel, family, brake, landing },
    crownTenths: crownTenthsOf(goal),
    targetAmount: typed(goal.targetAmount ?? 0),
    targetDate: goal.targetDate ?? '',
    initial: '',
    monthly: typedMonthly(monthlyInMind(goal)),
    dip: null,
    replaces: false,
  }
}

/** A field that cannot be read counts as empty, so that a plan can always be drawn. */
export function readDraft(
  draft: Draft
): Omit<Wish, 'brake' | 'landing' | 'crownTenths' | 'expected'> {
  const read = (field: 'targetAmount' | 'initial' | 'monthly'): number =>
    inCrowns(fields.shape[field].safeParse(draft[field]).data ?? 0n)
  return {
    type: draft.type,
    targetAmount: read('targetAmount') || null,
    targetDate: day.safeParse(draft.targetDate).data ?? null,
    initial: read('initial'),
    monthly: read('monthly'),
  }
}

/** A saved goal, from its real value and plans. */
export function wishOf(goal: Goal): Wish {
  return {
    ...goal,
    targetAmount: goal.targetAmount === null ? null : Number(goal.targetAmount),
    crownTenths: crownTenthsOf(goal),
    initial: Number(goal.valueCzk),
    expected: readExpected(goal),
    monthly: 0,
  }
}

/** A monthly amount is only planned while she pays less than that. */
export const plannedOf = (goal: Goal, monthly: number): number | null =>
  monthly > Number(goal.monthlyCzk) ? monthly : null

/** Only what differs is sent, so an edit never undoes one made elsewhere. */
export function editOf(goal: Goal, wanted: GoalEdit): GoalEdit {
  const saved: GoalEdit = {
    ...goal,
    targetAmount: wishOf(goal).targetAmount,
    plannedMonthlyCzk: plannedOf(goal, monthlyInMind(goal)),
  }
  const edit: GoalEdit = Object.fromEntries(
    Object.entries(wanted).filter(
      ([field, value]) => value !== saved[field as keyof GoalEdit]
    )
  )
  // The server drops the planned amount of a goal whose type changes.
  return edit.type
    ? { ...edit, plannedMonthlyCzk: wanted.plannedMonthlyCzk }
    : edit
}
