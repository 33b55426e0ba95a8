import type { WorkingDay } from '@autoinvest/contract/operations'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { isStale } from '@autoinvest/core/calendar/working-days'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { HALTED } from '../../market/trading.ts'

const FAILURES_SHOWN = 50

interface Latest {
  code: string
  name: string
  date: Day | null
}

async function marketAge(
  ctx: Context
): Promise<Pick<WorkingDay, 'prices' | 'rates'>> {
  const day = today(ctx)
  const prices = await sql<Latest>`
    select isin as code, ticker as name,
      (select max(date) from prices where isin = funds.isin and date <= ${day} and not quarantined) as date
    from funds where approved order by date nulls first, ticker`.execute(ctx.db)
  const rates = await sql<Latest>`
    select currency as code, currency || '/CZK' as name,
      (select max(date) from fx_rates where base = currency and quote = 'CZK' and date <= ${day}) as date
    from (select distinct currency from funds where approved and currency <> 'CZK') used
    order by date nulls first, currency`.execute(ctx.db)
  const judged = (row: Latest): Latest & { stale: boolean } => ({
    ...row,
    stale: row.date === null || isStale(row.date, day),
  })
  return { prices: prices.rows.map(judged), rates: rates.rows.map(judged) }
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
