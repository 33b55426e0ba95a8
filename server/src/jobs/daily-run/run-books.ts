import { addDays, type Day } from '@autoinvest/core/calendar/days'
import {
  nextTradingDay,
  tradeDay,
} from '@autoinvest/core/calendar/working-days'
import { type Book, noChanges } from '@autoinvest/core/portfolio/book'
import { runDay } from '@autoinvest/core/portfolio/day'
import { sql } from 'kysely'

import type { Context } from '../../context.ts'
import { insertMany, isAnyOf } from '../../db/bulk.ts'
import { bulkId } from '../../db/ids.ts'
import type { Db } from '../../db/tables.ts'
import { prepareCatchUp } from '../../features/books/catch-up.ts'
import {
  type GoalBook,
  loadLagging,
  type Selection,
} from '../../features/books/load.ts'
import {
  type Changed,
  retireBooks,
  saveBooks,
} from '../../features/books/save.ts'
import { type RunMarket, thawMarket } from '../../features/market/run-market.ts'
import { leewaysOn } from './leeway.ts'
import type { Run } from './open-day.ts'

export type Done = Changed & { goal: GoalBook }

interface Failure {
  goalId: string
  message: string
}

/** The frozen markets of the days after `since`, up to the run's own, in order. */
async function marketsSince(
  db: Db,
  since: Day,
  { day, market, catalogue }: Run
): Promise<[Day, RunMarket][]> {
  const missed =
    addDays(since, 1) < day
      ? await db
          .selectFrom('runDays')
          .select(['date', 'market'])
          .where('date', '>', since)
          .where('date', '<', day)
          .orderBy('date')
          .execute()
      : []
  return [...missed, { date: day, market }].map(run => [
    run.date,
    thawMarket(run.date, run.market, catalogue),
  ])
}

async function recordFailures(
  db: Db,
  day: Day,
  failures: Failure[]
): Promise<void> {
  await insertMany(
    db,
    'run_failures',
    {
      goal_id: ['uuid', failure => failure.goalId],
      since: ['date', () => day],
      date: ['date', () => day],
      message: ['text', failure => failure.message],
    },
    failures,
    sql`on conflict (goal_id) do update set date = excluded.date, message = excluded.message`
  )
}

const isSpent = (book: Book): boolean =>
  book.opening === 0n &&
  book.cash === 0n &&
  book.holdings.length + book.flows.length + book.movements.length === 0

/**
 * Locks goals, takes them through the day in memory and writes them in bulk. A
 * goal that fails stays as it was, and a later run takes it through each day
 * that it missed.
 */
export async function runBooks(
  ctx: Context,
  run: Run,
  selection: Selection
): Promise<Done[]> {
  const { db } = ctx
  const { day } = run
  const yesterday = addDays(day, -1)
  const loaded = await loadLagging(db, { ...selection, lock: true })
  const behind = loaded.filter(goal => goal.book.valuedOn < day)
  const failedBefore = new Set(behind.filter(goal => goal.checkedOn !== day))
  // This transaction has claimed the range, which makes today look checked already.
  for (const goal of behind)
    if (goal.checkedOn === day) goal.checkedOn = yesterday

  const failures: Failure[] = []
  const orFail =
    (work: (goal: GoalBook) => void) =>
    (goal: GoalBook): boolean => {
      try {
        work(goal)
        return true
      } catch (error) {
        failures.push({
          goalId: goal.goalId,
          message: (error as Error).message,
        })
        return false
      }
    }
  const ready = behind.filter(orFail(await prepareCatchUp(ctx, behind)))
  const oldest = ready.reduce(
    (first, { book }) => (book.valuedOn < first ? book.valuedOn : first),
    yesterday
  )
  const markets = await marketsSince(db, oldest, run)
  // Even when catching up, nobody trades at a close that is already known.
  const tradeOn = [tradeDay(ctx.clock.now()), nextTradingDay(day)].sort()[1]!

  const leewayOf = leewaysOn(run)
  const done: Done[] = []
  ready.forEach(
    orFail(goal => {
      const changes = noChanges()
      for (const [date, { quotes, rules, targetFor }] of markets) {
        if (date <= goal.book.valuedOn) continue
        const target = targetFor(goal)
        runDay(
          goal.book,
          { day: date, tradeOn, quotes, target, changes, newId: bulkId },
          rules
        )
      }
      done.push({ goal, changes, leeway: leewayOf(goal) })
    })
  )

  await saveBooks(db, done)
  await recordFailures(db, day, failures)
  const idsOf = (test: (goal: GoalBook) => boolean): string[] =>
    done.flatMap(({ goal }) => (test(goal) ? goal.goalId : []))
  await retireBooks(
    db,
    idsOf(goal => !goal.active && isSpent(goal.book))
  )
  const mended = idsOf(goal => failedBefore.has(goal))
  if (mended.length > 0)
    await db
      .deleteFrom('runFailures')
      .where(isAnyOf('goalId', mended))
      .execute()
  return done
}
