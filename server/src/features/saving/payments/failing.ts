import { FAILURES_TO_PAUSE } from '@autoinvest/contract/plans'
import { moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { given, isAnyOf } from '../../../db/bulk.ts'
import { recordBareDeposits } from '../../books/save.ts'
import { type Notice, notify } from '../../messages/notices/notify.ts'
import { changePayees } from '../split/payees.ts'
import { AT_CHECKOUT, expiryLine, type PaymentRow } from './payment.ts'

const BATCH = 500

/** Counts the failures against their plans, and pauses those that had too many. */
async function countAgainstPlans(
  ctx: Context,
  failed: PaymentRow[]
): Promise<Notice[]> {
  const charges = failed.filter(payment => payment.planId !== null)
  if (charges.length === 0) return []
  const failures = given({ id: ['uuid', charge => charge.planId] }, charges)
  await sql`update recurring_plans set failed_charges = failed_charges + added, last_run_on = null
    from (select id, count(*)::int as added from ${failures} group by id) counted
    where recurring_plans.id = counted.id`.execute(ctx.db)
  const lastCharges = new Map(charges.map(({ planId, id }) => [planId!, id]))
  const paused = await ctx.db
    .updateTable('recurringPlans')
    .set({ status: 'paused' })
    .where(isAnyOf('id', [...lastCharges.keys()]))
    .where('status', '=', 'active')
    .where('failedCharges', '>=', FAILURES_TO_PAUSE)
    .returning(['id', 'userId', 'goalId'])
    .execute()
  return paused.map(({ id, userId, goalId }) => ({
    kind: 'plan_paused',
    key: lastCharges.get(id)!,
    userId,
    goalId,
  }))
}

/** Fails those of the payments that are still open. Their goals must be locked. */
export async function failPayments(
  ctx: Context,
  ids: string[],
  failure: 'refused' | 'expired'
): Promise<void> {
  const failed = await ctx.db
    .updateTable('payments')
    .set({ status: 'failed', failure, askAt: null })
    .where(isAnyOf('id', ids))
    .where(AT_CHECKOUT)
    .returningAll()
    .execute()
  await recordBareDeposits(ctx.db, today(ctx), 'failed', failed)
  const notices = failed.map(({ id, userId, goalId, amount }): Notice => ({
    kind: 'payment_failed',
    key: id,
    userId,
    goalId,
    amountCzk: moneyText(amount),
  }))
  await notify(ctx, [...notices, ...(await countAgainstPlans(ctx, failed))])
}

/** Fails the checkouts that have run out: everyone's, or one client's. */
export async function expirePayments(
  outer: Context,
  userId?: string
): Promise<void> {
  for (;;) {
    const due = await outer.db
      .selectFrom('payments')
      .select(['id', 'userId', 'goalId'])
      .where(AT_CHECKOUT)
      .where('createdAt', '<=', expiryLine(outer))
      .$if(userId !== undefined, query => query.where('userId', '=', userId!))
      .limit(BATCH)
      .execute()
    if (due.length === 0) return
    const ids = due.map(payment => payment.id)
    await changePayees(outer, due, (_, ctx) =>
      failPayments(ctx, ids, 'expired')
    )
  }
}
