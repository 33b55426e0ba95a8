import { tradeDay } from '@autoinvest/core/calendar/working-days'
import { type Desk, newBook, noChanges } from '@autoinvest/core/portfolio/book'

import { type Context, inTransaction, today } from '../../context.ts'
import { bulkId } from '../../db/ids.ts'
import { notFound } from '../../problem.ts'
import { liveMarket } from '../market/live.ts'
import { type GoalBook, loadBooks } from './load.ts'
import { insertBooks, saveBooks } from './save.ts'

/** A goal with all that core's operations need to work on it now. */
export interface OpenGoal extends GoalBook {
  desk: Desk
}

/** Call it in the transaction that inserts the goal. */
export async function openBook(
  ctx: Context,
  goal: { id: string; userId: string }
): Promise<void> {
  await insertBooks(ctx.db, [
    { goalId: goal.id, userId: goal.userId, book: newBook(today(ctx)) },
  ])
}

async function withDesks(ctx: Context, goals: GoalBook[]): Promise<OpenGoal[]> {
  const market = await liveMarket(ctx)
  const tradeOn = tradeDay(ctx.clock.now())
  return goals.map(goal => ({
    ...goal,
    desk: {
      // A clock that was set back must not book into a day that is done.
      day: market.day > goal.book.valuedOn ? market.day : goal.book.valuedOn,
      tradeOn,
      quotes: market.quotesFor(goal.book),
      target: market.targetFor(goal),
      changes: noChanges(),
      newId: bulkId,
      dipId: goal.dip?.id,
    },
  }))
}

/** A client's goal as it stands, for showing or for a preview. Nothing is stored. */
export async function readGoal(
  ctx: Context,
  userId: string,
  goalId: string
): Promise<OpenGoal> {
  const [goal] = await withDesks(
    ctx,
    await loadBooks(ctx, { goalIds: [goalId] })
  )
  if (goal?.userId !== userId) throw notFound()
  return goal
}

/** Any goals as they stand. The caller checks whose they are. Nothing is stored. */
export async function readGoals(
  ctx: Context,
  goalIds: readonly string[]
): Promise<Map<string, OpenGoal>> {
  const goals = await withDesks(ctx, await loadBooks(ctx, { goalIds }))
  return new Map(goals.map(goal => [goal.goalId, goal]))
}

/** All of a client's goals that still count. Nothing is stored. */
export async function readGoalsOf(
  ctx: Context,
  userId: string
): Promise<OpenGoal[]> {
  const goals = await loadBooks(ctx, { firstUser: userId, lastUser: userId })
  return withDesks(ctx, goals)
}

/** Locks goals, lets `work` apply core's operations to them, and stores the result. */
export function changeGoals<T>(
  outer: Context,
  goalIds: readonly string[],
  work: (goals: ReadonlyMap<string, OpenGoal>, ctx: Context) => T | Promise<T>
): Promise<T> {
  return inTransaction(outer, async ctx => {
    const goals = await withDesks(
      ctx,
      await loadBooks(ctx, { goalIds, lock: true })
    )
    const result = await work(
      new Map(goals.map(goal => [goal.goalId, goal])),
      ctx
    )
    const changed = goals.map(goal => ({ goal, changes: goal.desk.changes }))
    await saveBooks(
      ctx.db,
      changed.filter(({ changes }) => changes.movements.size > 0)
    )
    return result
  })
}

/** `changeGoals` for one goal, which must be this client's. */
export function changeGoal<T>(
  outer: Context,
  { userId, goalId }: { userId: string; goalId: string },
  work: (goal: OpenGoal, ctx: Context) => T | Promise<T>
): Promise<T> {
  return changeGoals(outer, [goalId], (goals, ctx) => {
    const [goal] = goals.values()
    if (goal?.userId !== userId) throw notFound()
    return work(goal, ctx)
  })
}
