import {
  type Day,
  lastDayOf,
  type Month,
  monthOf,
  shiftMonth,
} from '@autoinvest/core/calendar/days'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { sql } from 'kysely'

import { type Context, inTransaction, today } from '../context.ts'
import { issueStatements } from '../features/reports/statements/issue.ts'
import { statementDay } from '../features/reports/statements/list.ts'
import type { Job } from './job.ts'

const BATCH_CLIENTS = 50
const MAX_LANES = 8
const RETRY_MINUTES = 60

/** The next month that is due and closed, and whether a batch waits. One cheap query. */
async function whatIsDue(
  ctx: Context
): Promise<{ month: Month | null; batches: boolean }> {
  const { rows } = await sql<{
    last: Month | null
    firstRun: Day | null
    lastRun: Day | null
    batches: boolean
  }>`
    select (select max(month) from statement_months) as last,
      (select min(date) from run_days) as first_run,
      (select max(date) from run_days where finished_at is not null) as last_run,
      exists (select from statement_batches where not_before <= ${ctx.clock.now()}) as batches`.execute(
    ctx.db
  )
  const { last, firstRun, lastRun, batches } = rows[0]!
  if (!firstRun || !lastRun) return { month: null, batches }
  const next = last ? shiftMonth(last, 1) : monthOf(firstRun)
  const isDue = statementDay(next) <= today(ctx) && lastRun > lastDayOf(next)
  return { month: isDue ? next : null, batches }
}

/** Lists a month's batches, unless another worker just has. */
async function openMonth(ctx: Context, month: Month): Promise<void> {
  const { numAffectedRows: batches = 0n } = await sql`
    with opened as (insert into statement_months values (${month}) on conflict do nothing returning month)
    insert into statement_batches (month, user_ids, not_before)
    select month, array_agg(user_id), ${ctx.clock.now()}::timestamptz from opened, (
      select user_id, (row_number() over (order by user_id) - 1) / ${sql.lit(BATCH_CLIENTS)} as batch
      from books group by user_id
    ) clients group by month, batch order by batch`.execute(ctx.db)
  if (batches > 1n)
    ctx.wake(statementsJob.name, Math.min(Number(batches), MAX_LANES))
}

/** Claims a batch by deleting its row in the transaction that does its work. */
function takeBatch(outer: Context): Promise<boolean> {
  return inTransaction(outer, async ctx => {
    const now = ctx.clock.now()
    const { rows } = await sql<{ month: Month; userIds: string[] }>`
      delete from statement_batches where id = (
        select id from statement_batches where not_before <= ${now}
        order by id limit 1 for update skip locked
      ) returning month, user_ids`.execute(ctx.db)
    if (!rows[0]) return false
    const { month } = rows[0]
    const userIds = await issueStatements(ctx, month, rows[0].userIds)
    if (userIds.length > 0)
      await ctx.db
        .insertInto('statementBatches')
        .values({
          month,
          userIds,
          notBefore: minutesAfter(now, RETRY_MINUTES),
        })
        .execute()
    return true
  })
}

async function nextDueOn(ctx: Context): Promise<Day> {
  const { rows } = await sql<{ last: Month | null; batches: boolean }>`
    select coalesce(max(month), (select to_char(min(date) - interval '1 month', 'YYYY-MM') from run_days)) as last,
      exists (select from statement_batches) as batches
    from statement_months`.execute(ctx.db)
  const { last, batches } = rows[0]!
  return last && !batches ? statementDay(shiftMonth(last, 1)) : today(ctx)
}

/** Any number of workers share a month's clients, and missed months are caught up in order. */
export const statementsJob: Job = {
  name: 'statements',
  dueAt: '00:00',
  nextDueOn,
  everyMinutes: 10,
  async run(ctx) {
    for (;;) {
      const { month, batches } = await whatIsDue(ctx)
      if (month) await openMonth(ctx, month)
      if (month || batches) while (await takeBatch(ctx));
      if (!month) return
    }
  },
}
