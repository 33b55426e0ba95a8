import type { Day } from '@autoinvest/core/calendar/days'

import { type Context, today } from '../../context.ts'
import { dailyRun, dueDay, runDueDays } from '../../jobs/daily-run/run.ts'
import { withDatabase } from '../database.ts'

const FAILURES_SHOWN = 20
const PROGRESS_EVERY_MS = 2000

async function run(ctx: Context, date: Day | undefined): Promise<void> {
  const until = date ?? dueDay(ctx.clock.now())
  if (until > today(ctx))
    throw new Error(`${until} has not come yet; today is ${today(ctx)}.`)

  const started = performance.now()
  const finished: Day[] = []
  let [goalsDone, toldAt] = [0, started]
  const onRange = (day: Day, goals: number): void => {
    goalsDone += goals
    if (performance.now() - toldAt < PROGRESS_EVERY_MS) return
    toldAt = performance.now()
    console.error(`${day}: ${goalsDone} goals so far`)
  }
  const lane = (): Promise<void> =>
    runDueDays(ctx, { until: date, onRange, onDay: day => finished.push(day) })
  await Promise.all(Array.from({ length: dailyRun.lanes ?? 1 }, lane))

  if (!finished[0])
    console.log(
      `Nothing was run up to ${until}: it is done already, its prices are still awaited, or there was no goal yet.`
    )
  else {
    const days = await ctx.db
      .selectFrom('runDays')
      .select(['date', 'goals', 'fills', 'orders'])
      .where('date', '>=', finished.sort()[0]!)
      .orderBy('date')
      .execute()
    for (const day of days)
      console.log(
        `${day.date}: ${day.goals} goals valued, ${day.fills} orders filled, ${day.orders} placed`
      )
    console.log(
      `Done in ${((performance.now() - started) / 1000).toFixed(1)} s.`
    )
  }

  const failures = await ctx.db
    .selectFrom('runFailures')
    .selectAll()
    .limit(FAILURES_SHOWN)
    .execute()
  for (const { goalId, message } of failures)
    console.log(`Goal ${goalId} failed: ${message}`)
  if (failures.length > 0) process.exitCode = 1
}

export const runDay = (date: Day | undefined): Promise<void> =>
  withDatabase(ctx => run(ctx, date))
