import { hash } from 'node:crypto'

import type { Day } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { nextInstalment } from '@autoinvest/core/calendar/schedule'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import { insertMany, updateMany } from '../../../db/bulk.ts'
import { stops } from '../../people/restrictions/in-force.ts'
import { changePayees, isForAny } from '../split/payees.ts'
import type { PlanRow } from './plan.ts'

/** Small enough to reach the checkout long before its charges run out. */
const BATCH = 200

/**
 * The id follows from the plan and its latest due day. A database restored from
 * a backup thus repeats a charge that the checkout knows, and takes no second one.
 */
function instalmentId(plan: Omit<PlanRow, 'variableSymbol'>, day: Day): string {
  let due = plan.nextRunAt
  while (nextInstalment(plan, due) <= day) due = nextInstalment(plan, due)
  return uuid({
    msecs: pragueInstant(due, '00:00').getTime(),
    random: hash('sha256', `${plan.id} ${due}`, 'buffer'),
  })
}

/**
 * Moves a batch of due plans to their next day and opens a payment for each
 * card among them: one, however many days were missed. False if none was due.
 */
export async function openInstalments(outer: Context): Promise<boolean> {
  const day = today(outer)
  const due = ({ db }: Context) =>
    db
      .selectFrom('recurringPlans as plans')
      .where('plans.status', '=', 'active')
      .where('nextRunAt', '<=', day)
  const batch = await due(outer)
    .select(['userId', 'goalId'])
    .limit(BATCH)
    .execute()
  if (batch.length === 0) return false

  await changePayees(outer, batch, async ({ takesMoney }, ctx) => {
    const plans = await due(ctx)
      .innerJoin('users', 'users.id', 'plans.userId')
      .selectAll('plans')
      .select(['kycStatus', stops('deposits', 'plans.userId').as('stopped')])
      .where(isForAny(batch))
      .execute()
    await updateMany(
      ctx.db,
      'recurring_plans',
      {
        id: ['uuid', plan => plan.id],
        last_run_on: ['date', () => day],
        next_run_at: ['date', plan => nextInstalment(plan, day)],
      },
      plans
    )
    const charged = plans.filter(
      plan =>
        plan.method === 'card' &&
        plan.kycStatus === 'approved' &&
        !plan.stopped &&
        takesMoney(plan)
    )
    const now = ctx.clock.now().toISOString()
    await insertMany(
      ctx.db,
      'payments',
      {
        id: ['uuid', plan => instalmentId(plan, day)],
        user_id: ['uuid', plan => plan.userId],
        goal_id: ['uuid', plan => plan.goalId],
        plan_id: ['uuid', plan => plan.id],
        amount: ['bigint', plan => plan.amount],
        method: ['text', () => 'card'],
        status: ['text', () => 'created'],
        created_at: ['timestamptz', () => now],
        ask_at: ['timestamptz', () => now],
      },
      charged,
      sql`on conflict do nothing`
    )
  })
  return true
}
