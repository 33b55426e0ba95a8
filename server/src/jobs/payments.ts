import type { Day } from '@autoinvest/core/calendar/days'
import { sql } from 'kysely'

import { type Context, today } from '../context.ts'
import { PAYMENTS_JOB } from '../features/saving/payments/callback.ts'
import { expirePayments } from '../features/saving/payments/failing.ts'
import { AT_CHECKOUT, expiryLine } from '../features/saving/payments/payment.ts'
import { sendDueRequests } from '../features/saving/payments/requests.ts'
import { openInstalments } from '../features/saving/plans/instalments.ts'
import type { Job } from './job.ts'

/** Three index look-ups in one query, which is all that an idle run costs. */
async function hasWork(ctx: Context): Promise<boolean> {
  const { rows } = await sql`select 1 where
    exists (select from payments where ${AT_CHECKOUT} and created_at <= ${expiryLine(ctx)})
    or exists (select from payments where ask_at <= ${ctx.clock.now()})
    or exists (select from recurring_plans where status = 'active' and next_run_at <= ${today(ctx)})`.execute(
    ctx.db
  )
  return rows.length > 0
}

async function nextDueOn(ctx: Context): Promise<Day | null> {
  const { rows } = await sql<{ day: Day | null }>`select case
    when exists (select from payments where ${AT_CHECKOUT}) or exists (select from payments where ask_at is not null)
    then ${today(ctx)}::date
    else (select min(next_run_at) from recurring_plans where status = 'active') end as day`.execute(
    ctx.db
  )
  return rows[0]!.day
}

/** Expires checkouts, charges plans, and asks for late payments to be refunded. */
export const paymentsJob: Job = {
  name: PAYMENTS_JOB,
  dueAt: '00:00',
  nextDueOn,
  everyMinutes: 1,
  async run(ctx) {
    if (!(await hasWork(ctx))) return
    await expirePayments(ctx)
    do await sendDueRequests(ctx)
    while (await openInstalments(ctx))
  },
}
