import * as z from 'zod'

import { day } from '@autoinvest/contract/common'
import { plannedAmount } from '@autoinvest/contract/goal-advice'
import {
  type Goal,
  goalName,
  targetAmount,
  targetDateFault,
} from '@autoinvest/contract/goals'
import { says } from '@autoinvest/contract/text'
import { GOAL_TYPES, inCrowns } from '@autoinvest/core/advice/goal'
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
  riskLevel: z.int(),
  family: z.enum(FAMILIES),
  /** Null follows what is suggested, until she touches the switch. */
  brake: z.boolean().nullable(),
  landing: z.boolean().nullable(),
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

export function draftOf(goal: Goal): Draft {
  const { type, name, riskLevel, family, brake, landing } = goal
  return {
    ...{ type, name, riskLevel, family, brake, landing },
    targetAmount: typed(goal.targetAmount ?? 0),
    targetDate: goal.targetDate ?? '',
    initial: '',
    monthly: typed(Math.min(Number(goal.monthlyCzk), 1_000_000)),
  }
}

/** A field that cannot be read counts as empty, so that a plan can always be drawn. */
export function readDraft(draft: Draft): Omit<Wish, 'brake' | 'landing'> {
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
    initial: Number(goal.valueCzk),
    monthly: Number(goal.monthlyCzk),
  }
}
