import { addDays, type Day, daysBetween } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { MAX, NIL } from 'uuid'

import { type Context, forget, inTransaction } from '../../context.ts'
import { insertMany } from '../../db/bulk.ts'
import { glanceAt } from '../../features/books/glance.ts'
import { readCatalogue } from '../../features/market/models.ts'
import { quotesOnEach } from '../../features/market/quotes.ts'
import { lockRuns } from '../../features/market/run-market.ts'
import { hasItsPrices, prepareFreezing } from './freeze.ts'
import { lastRun, RANGE_SIZE, type Run, waitingSplits } from './open-day.ts'
import { fallNotices, sortOut } from './run-range.ts'
import { RUNS_AT } from './run.ts'

/**
 * Runs the days from `first` in one go, for as long as every goal is quiet and
 * nobody is to be told of a fall, and gives how many that were. It stores what
 * their runs would have: the frozen markets. Only for one range of goals.
 */
export function runQuietDays(
  outer: Context,
  first: Day,
  limit: Day
): Promise<number> {
  return inTransaction(outer, async ctx => {
    const { db } = ctx
    await lockRuns(db)
    const last = await lastRun(db)
    if (
      !last?.finishedAt ||
      last.date !== addDays(first, -1) ||
      last.goals > RANGE_SIZE
    )
      return 0
    const goals = await glanceAt(db, { firstUser: NIL, lastUser: MAX })
    if (goals.some(goal => goal.isBusy) || (await waitingSplits(db)).length > 0)
      return 0

    const catalogue = await readCatalogue(db)
    const freeze = await prepareFreezing(db, catalogue)
    const days = Array.from(
      { length: daysBetween(first, limit) + 1 },
      (_, at) => addDays(first, at)
    )
    const runs: (Run & { goals: number })[] = []
    for (const quotes of await quotesOnEach(db, days)) {
      const day = days[runs.length]!
      if (!hasItsPrices(day, catalogue, quotes)) break
      const market = freeze(day, (runs.at(-1) ?? last).market, quotes, [])
      const { quiet, busyIds } = sortOut(goals, { day, market, catalogue })
      if (busyIds.length > 0 || fallNotices(quiet, day).length > 0) break
      runs.push({ day, market, catalogue, goals: quiet.length })
    }
    const ranAt = ({ day }: Run): string =>
      pragueInstant(day, RUNS_AT).toISOString()
    forget(ctx)
    return insertMany(
      db,
      'run_days',
      {
        date: ['date', run => run.day],
        market: ['json', run => JSON.stringify(run.market)],
        started_at: ['timestamptz', ranAt],
        finished_at: ['timestamptz', ranAt],
        goals: ['int', run => run.goals],
      },
      runs
    )
  })
}
