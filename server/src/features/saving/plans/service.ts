import {
  type newPlan,
  NO_SUCH_DAY,
  type planChange,
} from '@autoinvest/contract/plans'
import type { Day } from '@autoinvest/core/calendar/days'
import {
  LAST_DAY,
  nextInstalment,
  resumesOn,
} from '@autoinvest/core/calendar/schedule'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'
import type * as z from 'zod'

import { type Context, today } from '../../../context.ts'
import { invalidField, notFound, Problem } from '../../../problem.ts'
import { dropPlannedMonthly } from '../goals/store.ts'
import { lockFundable } from '../payments/fundable.ts'
import { checkoutFor } from '../payments/messages.ts'
import { symbolOf } from '../payments/symbols.ts'
import { tellShareEnded } from '../split/leaving.ts'
import { changePayee } from '../split/payees.ts'
import type { PlanRow } from './plan.ts'

const MAX_PLANS_OF_GOAL = 20

interface Selection {
  id?: string
  /** Null finds the plans for all goals. */
  goalId?: string | null
  before?: string
  limit: number
}

/** Newest first. A cancelled plan is found only by its id. */
export function findPlans(
  ctx: Context,
  userId: string,
  { id, goalId, before, limit }: Selection
): Promise<PlanRow[]> {
  let found = ctx.db
    .selectFrom('recurringPlans as plans')
    .selectAll('plans')
    .select(symbolOf('plans').as('variableSymbol'))
    .where('plans.userId', '=', userId)
  found = id
    ? found.where('plans.id', '=', id)
    : found.where('plans.status', '!=', 'cancelled')
  if (goalId) found = found.where('goalId', '=', goalId)
  if (goalId === null) found = found.where('goalId', 'is', null)
  if (before) found = found.where('plans.id', '<', before)
  return found.orderBy('plans.id', 'desc').limit(limit).execute()
}

export async function readPlan(
  ctx: Context,
  userId: string,
  id: string
): Promise<PlanRow> {
  const [plan] = await findPlans(ctx, userId, { id, limit: 1 })
  if (!plan) throw notFound()
  return plan
}

/** Call it in a transaction. */
export async function createPlan(
  ctx: Context,
  userId: string,
  asked: z.output<typeof newPlan>
): Promise<PlanRow> {
  const { goalId, amountCzk, frequency, dayOfPeriod, method } = asked
  const goal = await lockFundable(ctx, { userId, goalId })
  if (method === 'card') checkoutFor(ctx, method)
  const limit = MAX_PLANS_OF_GOAL
  if ((await findPlans(ctx, userId, { goalId, limit })).length === limit) {
    throw new Problem(409, 'too_many_plans', {
      cs: `Jeden cíl může mít nejvýše ${limit} pravidelných plateb. Některou zrušte.`,
      en: `One goal can have at most ${limit} plans. Cancel one of them.`,
    })
  }
  const plan = await ctx.db
    .insertInto('recurringPlans')
    .values({
      id: uuid(),
      userId,
      goalId,
      amount: amountCzk,
      frequency,
      dayOfPeriod,
      method,
      status: 'active',
      nextRunAt: nextInstalment(asked, today(ctx)),
      createdAt: ctx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow()
  await dropPlannedMonthly(ctx.db, { userId, goalId })
  return { ...plan, ...goal }
}

/** A standing order with new terms has missed nothing under them yet. */
const startingOn = (
  day: Day
): Pick<PlanRow, 'nextRunAt' | 'awaitedFrom' | 'checkOn'> => ({
  nextRunAt: day,
  awaitedFrom: day,
  checkOn: day,
})

async function applyChange(
  ctx: Context,
  plan: PlanRow,
  change: Partial<z.output<typeof planChange>>
): Promise<PlanRow> {
  const {
    amountCzk: amount = plan.amount,
    frequency = plan.frequency,
    dayOfPeriod = plan.dayOfPeriod,
    status = plan.status,
  } = change
  if (plan.status === 'cancelled' && change.status !== 'cancelled') {
    throw new Problem(409, 'plan_cancelled', {
      cs: 'Tato pravidelná platba je zrušená. Nastavte si novou.',
      en: 'This plan is cancelled. Set up a new one.',
    })
  }
  if (dayOfPeriod > LAST_DAY[frequency])
    throw invalidField('dayOfPeriod', NO_SUCH_DAY)
  const resumed = status === 'active' && plan.status === 'paused'
  if (resumed) {
    await lockFundable(ctx, plan)
    if (plan.method === 'card') checkoutFor(ctx, plan.method)
  }
  const moved = frequency !== plan.frequency || dayOfPeriod !== plan.dayOfPeriod
  const terms = { amount, frequency, dayOfPeriod, status }
  const nextRunAt =
    resumed || moved
      ? resumesOn(terms, today(ctx), plan.lastRunOn)
      : plan.nextRunAt
  const changes = {
    ...terms,
    statusBeforeEnd: null,
    ...(resumed && { failedCharges: 0 }),
    ...((resumed || moved || amount !== plan.amount) && startingOn(nextRunAt)),
  }
  await ctx.db
    .updateTable('recurringPlans')
    .set(changes)
    .where('id', '=', plan.id)
    .execute()
  return { ...plan, ...changes }
}

/** Instalments that fell into a pause are not made up for. */
export async function changePlan(
  outer: Context,
  userId: string,
  id: string,
  change: Partial<z.output<typeof planChange>>
): Promise<PlanRow> {
  // The goal's lock guards its plans too, so the second read is final.
  return changePayee(outer, await readPlan(outer, userId, id), async (_, ctx) =>
    applyChange(ctx, await readPlan(ctx, userId, id), change)
  )
}

/** For a goal that ends, which also gives up its share. Its lock must be held. */
export async function cancelPlans(ctx: Context, goalId: string): Promise<void> {
  await tellShareEnded(ctx, goalId)
  await ctx.db
    .updateTable('recurringPlans')
    .set({ status: 'cancelled', statusBeforeEnd: sql`status` })
    .where('goalId', '=', goalId)
    .where('status', '!=', 'cancelled')
    .execute()
}

/** Undoes `cancelPlans` for a goal that stays open after all. Its lock must be held. */
export async function restorePlans(
  ctx: Context,
  goalId: string
): Promise<void> {
  const ended = await ctx.db
    .selectFrom('recurringPlans')
    .selectAll()
    .where('goalId', '=', goalId)
    .where('statusBeforeEnd', 'is not', null)
    .execute()
  for (const plan of ended) {
    await ctx.db
      .updateTable('recurringPlans')
      .set({
        status: plan.statusBeforeEnd!,
        statusBeforeEnd: null,
        ...startingOn(resumesOn(plan, today(ctx), plan.lastRunOn)),
      })
      .where('id', '=', plan.id)
      .execute()
  }
}
