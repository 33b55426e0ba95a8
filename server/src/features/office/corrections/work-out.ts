import {
  addDays,
  type Day,
  lastDayOf,
  monthOf,
} from '@autoinvest/core/calendar/days'
import { tradeDay } from '@autoinvest/core/calendar/working-days'
import { type Mend, mendQuotes } from '@autoinvest/core/correcting/mend'
import { type PutRight, putRight } from '@autoinvest/core/correcting/put-right'
import { type Restated, restate } from '@autoinvest/core/correcting/restate'
import { type Desk, noChanges } from '@autoinvest/core/portfolio/book'
import { passDay, type PastDay } from '@autoinvest/core/portfolio/day'
import { closeMonth } from '@autoinvest/core/portfolio/history'
import { takesAll } from '@autoinvest/core/portfolio/movement'
import { MAX } from 'uuid'

import { type Context, today } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { bulkId } from '../../../db/ids.ts'
import { type GoalBook, loadBooks } from '../../books/load.ts'
import { loadUnitEntries } from '../../books/lots.ts'
import { liveMarket } from '../../market/live.ts'
import { readPastDays } from '../../market/past-days.ts'

/** Each batch is one short transaction, so nobody waits long for her goal. */
export const CLIENTS_AT_ONCE = 200

/** A correction, stored or, with no id, only tried. */
export interface Task {
  id?: string
  mend: Mend
  firstDay: Day
}

export interface CorrectedGoal extends PutRight {
  goal: GoalBook
  desk: Desk
}

export interface CorrectedClient extends Restated {
  userId: string
  goals: CorrectedGoal[]
}

/** The run leaves out a goal that has ended, so its empty days are passed here. */
function wake({ book }: GoalBook, days: readonly PastDay[]): void {
  for (const past of days) {
    if (past.day <= book.valuedOn) continue
    if (past.day.endsWith('-01')) closeMonth(book)
    passDay(book, past)
  }
}

/**
 * A goal waits while the run is behind on it, between a month's last run and
 * midnight, and while its last payout is final but unpaid.
 */
function mustWait(
  { book }: GoalBook,
  { lastRun, day }: Record<'lastRun' | 'day', Day>,
  approved: ReadonlySet<string>
): boolean {
  const { valuedOn } = book
  return (
    valuedOn < lastRun ||
    valuedOn >= lastDayOf(monthOf(day)) ||
    book.movements.some(each => takesAll(each) && approved.has(each.id))
  )
}

/**
 * Puts these clients' books right in memory. For a stored correction it locks
 * them, and leaves out the clients who must wait.
 */
export async function workOut(
  ctx: Context,
  { id, mend, firstDay }: Task,
  userIds: readonly string[]
): Promise<CorrectedClient[]> {
  const { db } = ctx
  const own = await db
    .selectFrom('books')
    .select('goalId')
    .where(isAnyOf('userId', userIds))
    .execute()
  const goalIds = own.map(row => row.goalId)
  const books = await loadBooks(ctx, { goalIds, lock: id !== undefined })
  const entries = await loadUnitEntries(db, userIds, firstDay)
  const withdrawals = await db
    .selectFrom('withdrawals')
    .select('id')
    .where(isAnyOf('userId', userIds))
    .where('status', '=', 'approved')
    .execute()
  const approved = new Set(withdrawals.map(row => row.id))
  const earlier = await db
    .selectFrom('corrections')
    .select('mend')
    .where('id', '<', id ?? MAX)
    .orderBy('id')
    .execute()
  // Frozen markets never change, so earlier corrections are laid over them.
  const frozen = await readPastDays(db, { from: firstDay, to: '2199-12-31' })
  const days = frozen.map(({ day, feeRate, quotes }) => {
    const believed = earlier.map(row => row.mend).reduce(mendQuotes, quotes)
    return { day, feeRate, believed, right: mendQuotes(believed, mend) }
  })
  const market = await liveMarket(ctx)
  const now = { lastRun: days.at(-1)!.day, day: today(ctx) }

  const clients: CorrectedClient[] = []
  for (const [userId, all] of Map.groupBy(books, goal => goal.userId)) {
    const restated = restate(
      mend,
      days,
      entries.get(userId) ?? [],
      all.flatMap(({ goalId, book }) =>
        book.holdings.map(holding => ({ ...holding, goalId }))
      )
    )
    const goals = all.filter(({ goalId }) =>
      restated.positions.some(position => position.goalId === goalId)
    )
    for (const goal of goals) if (goal.checkedOn === null) wake(goal, frozen)
    if (id && goals.some(goal => mustWait(goal, now, approved))) continue
    const corrected = goals.map(goal => {
      const { book, goalId } = goal
      const desk = {
        // Its entries count from the first day that has not been valued without them.
        day: addDays(book.valuedOn, 1),
        tradeOn: tradeDay(ctx.clock.now()),
        quotes: mendQuotes(market.quotesFor(book), mend),
        target: market.targetFor(goal),
        changes: noChanges(),
        newId: bulkId,
      }
      const postedOn = now.day < desk.day ? book.valuedOn : desk.day
      const isOwn = (part: { goalId: string }): boolean =>
        part.goalId === goalId
      const outcome = putRight(
        book,
        desk,
        { mend, postedOn },
        restated.positions.filter(isOwn),
        restated.restatements.filter(isOwn)
      )
      return { ...outcome, goal, desk }
    })
    clients.push({
      ...restated,
      userId,
      goals: corrected.filter(
        each => each.movement || each.accrued !== 0n || each.waived !== 0n
      ),
    })
  }
  return clients
}
