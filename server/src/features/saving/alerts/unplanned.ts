import {
  REGULAR_WITHIN_DAYS,
  regularAmount,
} from '@autoinvest/core/alerts/regular-money'
import { addDays } from '@autoinvest/core/calendar/days'
import { pragueDay, pragueInstant } from '@autoinvest/core/calendar/prague'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { type RawBuilder, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { type Notice, notify } from '../../messages/notices/notify.ts'
import { keyOf, type Payee } from '../split/payees.ts'

/** Recent rows of `payments` that no plan expected. */
export function isUnplanned(ctx: Context): RawBuilder<boolean> {
  const from = addDays(today(ctx), -REGULAR_WITHIN_DAYS)
  return sql`status = 'paid' and plan_id is null and method <> 'standing_order' and method <> 'employer'
    and created_at >= ${pragueInstant(from, '00:00')}`
}

/** Money that has kept coming since she last set up a plan for it, if she ever did. */
export async function unplannedAlerts(
  ctx: Context,
  userIds: string[]
): Promise<Notice[]> {
  const { rows } = await sql<
    Payee & { amount: Money; createdAt: Date; planId: string | null }
  >`
    select paid.*, plan.id as plan_id from (
      select user_id, goal_id, amount, created_at from payments
      where ${isAnyOf('userId', userIds)} and ${isUnplanned(ctx)}
    ) paid left join lateral (
      select id, created_at from recurring_plans
      where user_id = paid.user_id and goal_id is not distinct from paid.goal_id
      order by id desc limit 1
    ) plan on true
    where (plan.id is null or plan.created_at < paid.created_at)
      and not exists (select from goals where id = paid.goal_id and (status <> 'active' or deleted_at is not null))
    order by paid.created_at`.execute(ctx.db)
  return [...Map.groupBy(rows, keyOf)].flatMap(([payee, paid]): Notice[] => {
    const amount = regularAmount(
      paid.map(row => ({ ...row, date: pragueDay(row.createdAt) })),
      today(ctx)
    )
    if (amount === null) return []
    const { userId, goalId, planId } = paid[0]!
    const key = `${payee}/${planId}`
    const amountCzk = moneyText(amount)
    return [{ kind: 'unplanned_money', userId, key, goalId, amountCzk }]
  })
}

export async function tellOfUnplanned(
  ctx: Context,
  userIds: string[]
): Promise<void> {
  await notify(ctx, await unplannedAlerts(ctx, userIds))
}
