import type { WorkingDay } from '@autoinvest/contract/operations'
import { addDays } from '@autoinvest/core/calendar/days'
import { isStale } from '@autoinvest/core/calendar/working-days'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { ALL_TICKS, isRate } from '../../market/ticks.ts'
import { HALTED } from '../../market/trading.ts'

const FAILURES_SHOWN = 50

type Latest = Omit<WorkingDay['prices'][number], 'stale'>

/** A fund without approval still matters while a goal holds it. */
async function marketAge(
  ctx: Context
): Promise<Pick<WorkingDay, 'prices' | 'rates'>> {
  const day = today(ctx)
  const { rows } = await sql<Latest>`
    with used as (
      select isin, ticker, currency from funds
      where approved or isin in (
        select isin from holdings where exists (select from funds where not approved))
    ), series (code, name) as (
      select isin, ticker from used
      union select currency, currency || '/CZK' from used where currency <> 'CZK'
    )
    select code, name,
      (select max(date) from ${ALL_TICKS} ticks where code = series.code and date <= ${day} and not quarantined) as date,
      exists (select from ${ALL_TICKS} ticks where code = series.code and quarantined) as quarantined
    from series order by date nulls first, name`.execute(ctx.db)
  const judged = rows.map(row => ({
    ...row,
    stale: row.date === null || isStale(row.date, day),
  }))
  return {
    prices: judged.filter(row => !isRate(row.code)),
    rates: judged.filter(row => isRate(row.code)),
  }
}

export async function readWorkingDay(ctx: Context): Promise<WorkingDay> {
  const { db } = ctx
  const run = await db
    .selectFrom('runDays')
    .select(['date', 'startedAt', 'finishedAt', 'goals', 'fills', 'orders'])
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst()
  const failures = await db
    .selectFrom('runFailures')
    .innerJoin('goals', 'goals.id', 'runFailures.goalId')
    .select(['goalId', 'variableSymbol', 'date', 'message'])
    .select(sql<number>`count(*) over ()::int`.as('total'))
    .orderBy('goalId')
    .limit(FAILURES_SHOWN)
    .execute()
  const doneUpTo = run && (run.finishedAt ? run.date : addDays(run.date, -1))
  return {
    today: today(ctx),
    halted: await readSetting(db, HALTED),
    lastRun: run
      ? {
          ...run,
          startedAt: run.startedAt.toISOString(),
          finishedAt: run.finishedAt?.toISOString() ?? null,
        }
      : null,
    runIsBehind: doneUpTo !== undefined && doneUpTo < addDays(today(ctx), -1),
    failedGoals: failures[0]?.total ?? 0,
    failures,
    ...(await marketAge(ctx)),
  }
}
