import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { inPrague } from '@autoinvest/core/calendar/prague'
import { sql } from 'kysely'

import { type Context, inTransaction } from '../../context.ts'
import { readCatalogue } from '../../features/market/models.ts'
import { lockRuns } from '../../features/market/run-market.ts'
import type { Job } from '../job.ts'
import { spreadsUpTo } from './leeway.ts'
import { lastRun, openDay, type Run } from './open-day.ts'
import { runRange } from './run-range.ts'

/** Xetra closes at 17:30, which leaves staff time to import the day's prices. */
export const RUNS_AT = '20:00'
const MAX_LANES = 8

export interface RunOptions {
  /** Runs up to this day at once, without waiting for the evening or for prices. */
  until?: Day
  onRange?: (day: Day, goals: number) => void
  onDay?: (day: Day) => void
}

/** The latest day whose run has fallen due. */
export function dueDay(now: Date): Day {
  const { day, time } = inPrague(now)
  return time >= RUNS_AT ? day : addDays(day, -1)
}

/** The day that is under way, or else the next one up to `limit`, which it opens. */
function nextRun(
  outer: Context,
  limit: Day,
  patient: boolean
): Promise<Run | null> {
  return inTransaction(outer, async ctx => {
    await lockRuns(ctx.db)
    const last = await lastRun(ctx.db)
    if (last && last.finishedAt === null)
      return {
        day: last.date,
        market: last.market,
        catalogue: await readCatalogue(ctx.db),
      }
    const before = last?.date ?? (await firstValuedOn(ctx))
    if (before === null || before >= limit) return null
    const run = {
      day: addDays(before, 1),
      catalogue: await readCatalogue(ctx.db),
    }
    const opened = await openDay(ctx, run, last?.market, patient)
    if (!opened) return null
    const { market, ranges } = opened
    if (ranges > 1) ctx.wake(dailyRun.name, Math.min(ranges - 1, MAX_LANES))
    return { ...run, market }
  })
}

async function firstValuedOn({ db }: Context): Promise<Day | null> {
  const { first } = await db
    .selectFrom('books')
    .select(db.fn.min<Day | null>('valuedOn').as('first'))
    .executeTakeFirstOrThrow()
  return first
}

/**
 * Claims a range by deleting its row in the transaction that does its work, so
 * a worker that dies hands the range back. Gives null when none is left.
 */
function takeRange(
  outer: Context,
  run: Parameters<typeof runRange>[1],
  wait: boolean
): Promise<number | null> {
  const { day } = run
  return inTransaction(outer, async ctx => {
    const { rows } = await sql<{ firstUser: string; lastUser: string }>`
      delete from run_ranges where date = ${day} and first_user = (
        select first_user from run_ranges where date = ${day}
        order by first_user limit 1 for update ${wait ? sql`` : sql`skip locked`}
      ) returning first_user, last_user`.execute(ctx.db)
    if (!rows[0]) return null
    const tally = await runRange(ctx, run, rows[0])
    await ctx.db
      .updateTable('runDays')
      .set(row => ({
        goals: row('goals', '+', tally.goals),
        fills: row('fills', '+', tally.fills),
        orders: row('orders', '+', tally.orders),
      }))
      .where('date', '=', day)
      .execute()
    return tally.goals
  })
}

async function finishDay({ db, clock }: Context, day: Day): Promise<boolean> {
  const { rows } = await sql`
    update run_days set finished_at = ${clock.now()}
    where date = ${day} and finished_at is null and not exists (select from run_ranges)
    returning date`.execute(db)
  return rows.length > 0
}

/** Runs every day that is due, in order. Any number of callers may share the work. */
export async function runDueDays(
  ctx: Context,
  { until, onRange, onDay }: RunOptions = {}
): Promise<void> {
  const limit = until ?? dueDay(ctx.clock.now())
  let wait = false
  for (let run; (run = await nextRun(ctx, limit, until === undefined));) {
    const work = { ...run, spreads: await spreadsUpTo(ctx.db, run) }
    for (let goals; (goals = await takeRange(ctx, work, wait)) !== null;)
      onRange?.(run.day, goals)
    // Others still hold ranges: wait for them, in case one of them dies.
    wait = !(await finishDay(ctx, run.day))
    if (wait) continue
    onDay?.(run.day)
    if (run.day >= limit) return
  }
}

export const dailyRun: Job = {
  name: 'daily-run',
  dueAt: RUNS_AT,
  everyMinutes: 1,
  lanes: 2,
  run: ctx => runDueDays(ctx),
}
