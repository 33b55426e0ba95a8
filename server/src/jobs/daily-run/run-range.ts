import { addDays, type Day, monthOf } from '@autoinvest/core/calendar/days'
import {
  nextTradingDay,
  tradeDay,
} from '@autoinvest/core/calendar/working-days'
import { type Book, noChanges } from '@autoinvest/core/portfolio/book'
import { runDay } from '@autoinvest/core/portfolio/day'
import { fallSteps } from '@autoinvest/core/portfolio/fall'
import { sql } from 'kysely'

import type { Context } from '../../context.ts'
import { insertMany, isAnyOf } from '../../db/bulk.ts'
import { bulkId } from '../../db/ids.ts'
import type { Db } from '../../db/tables.ts'
import { type GoalBook, loadBooks } from '../../features/books/load.ts'
import { type Changed, saveBooks } from '../../features/books/save.ts'
import { type RunMarket, thawMarket } from '../../features/market/run-market.ts'
import { type Notice, notify } from '../../features/messages/notices/notify.ts'
import type { Run } from './open-day.ts'

export interface Tally {
  goals: number
  fills: number
  orders: number
}

interface Failure {
  goalId: string
  message: string
}

/** The frozen markets of the days after `since`, up to `day`, in order. */
async function marketsSince(
  db: Db,
  since: Day,
  { day, catalogue }: Run
): Promise<[Day, RunMarket][]> {
  const runs = await db
    .selectFrom('runDays')
    .select(['date', 'market'])
    .where('date', '>', since)
    .where('date', '<=', day)
    .orderBy('date')
    .execute()
  return runs.map(({ date, market }) => [
    date,
    thawMarket(date, market, catalogue),
  ])
}

function fallNotices(goals: GoalBook[], day: Day): Notice[] {
  const month = monthOf(day)
  return [...Map.groupBy(goals, goal => goal.userId)].flatMap(
    ([userId, own]) => {
      const steps = fallSteps(own.map(goal => goal.book))
      return steps === 0
        ? []
        : {
            kind: 'fall',
            userId,
            key: `${month}/${steps}`,
            month,
            percent: String(steps * 10),
          }
    }
  )
}

const isSpent = (book: Book): boolean =>
  book.opening === 0n &&
  book.cash === 0n &&
  book.holdings.length + book.flows.length + book.movements.length === 0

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
      date: ['date', () => day],
      message: ['text', failure => failure.message],
    },
    failures,
    sql`on conflict (goal_id) do update set date = excluded.date, message = excluded.message`
  )
}

/**
 * Takes one range of clients through a day: reads at once, plans in memory
 * and writes in bulk. A goal that fails stays as it was, and a later run takes
 * it through each day that it missed.
 */
export async function runRange(
  ctx: Context,
  run: Run,
  range: { firstUser: string; lastUser: string }
): Promise<Tally> {
  const { db } = ctx
  const { day } = run
  const loaded = await loadBooks(db, { ...range, lock: true })
  const behind = loaded.filter(goal => goal.book.valuedOn < day)
  const yesterday = addDays(day, -1)
  const oldest = behind.reduce(
    (first, { book }) => (book.valuedOn < first ? book.valuedOn : first),
    yesterday
  )
  const markets = await marketsSince(db, oldest, run)
  // Even when catching up, nobody trades at a close that is already known.
  const tradeOn = [tradeDay(ctx.clock.now()), nextTradingDay(day)].sort()[1]!

  const done: (Changed & { goal: GoalBook })[] = []
  const failures: Failure[] = []
  for (const goal of behind) {
    const changes = noChanges()
    try {
      for (const [date, { quotes, rules, targetFor }] of markets) {
        if (date <= goal.book.valuedOn) continue
        runDay(
          goal.book,
          {
            day: date,
            tradeOn,
            quotes,
            target: targetFor(goal),
            changes,
            newId: bulkId,
          },
          rules
        )
      }
      done.push({ goal, changes })
    } catch (error) {
      failures.push({ goalId: goal.goalId, message: (error as Error).message })
    }
  }

  const goals = done.map(({ goal }) => goal)
  await saveBooks(db, done)
  await notify(ctx, fallNotices(goals, day))
  await recordFailures(db, day, failures)
  const spent = goals
    .filter(goal => !goal.active && isSpent(goal.book))
    .map(goal => goal.goalId)
  if (spent.length > 0)
    await db
      .updateTable('books')
      .set({ retired: true })
      .where(isAnyOf('goalId', spent))
      .execute()

  const orders = done.flatMap(({ changes }) => [...changes.orders])
  const count = (status: string): number =>
    orders.filter(order => order.status === status).length
  return { goals: goals.length, fills: count('filled'), orders: count('open') }
}
