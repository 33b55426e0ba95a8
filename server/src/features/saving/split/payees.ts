import { type RawBuilder, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { notFound } from '../../../problem.ts'
import { type GoalBook, loadBooks, staysOpen } from '../../books/load.ts'
import { changeGoals, type OpenGoal } from '../../books/operate.ts'
import { readShares, type Sharing, sharingAmong } from './shares.ts'

/** Whom a payment or a plan pays: one goal or, with none, all goals with a share. */
export interface Payee {
  userId: string
  goalId: string | null
}

/** Tells payees apart. It is also the goal that a payment's own movement is stored under. */
export const keyOf = ({ userId, goalId }: Payee): string => goalId ?? userId

/** Whether a row of payments or plans is for one of these. */
export function isForAny(payees: readonly Payee[]): RawBuilder<boolean> {
  const goalIds = payees.flatMap(payee => payee.goalId ?? [])
  const userIds = sharers(payees)
  return userIds.length === 0
    ? sql`${isAnyOf('goalId', goalIds)}`
    : sql`(${isAnyOf('goalId', goalIds)} or goal_id is null and ${isAnyOf('userId', userIds)})`
}

const sharers = (payees: readonly Payee[]): string[] =>
  payees.flatMap(({ userId, goalId }) => (goalId ? [] : userId))

/** The goals behind some payees. */
export interface Payees<Goal> {
  goals: ReadonlyMap<string, Goal>
  /** Those of a client's goals with a share that still take money. */
  sharing: (userId: string) => Sharing<Goal>[]
  takesMoney: (payee: Payee) => boolean
}

/** All of a client's goals stand behind her split, since its shares may change meanwhile. */
async function goalIdsOf(
  { db }: Context,
  payees: readonly Payee[]
): Promise<string[]> {
  const goalIds = payees.flatMap(payee => payee.goalId ?? [])
  const userIds = sharers(payees)
  if (userIds.length === 0) return goalIds
  const goals = await db
    .selectFrom('goals')
    .select('id')
    .where(isAnyOf('userId', userIds))
    .execute()
  return [...goalIds, ...goals.map(goal => goal.id)]
}

async function payeesAmong<Goal extends GoalBook>(
  ctx: Context,
  payees: readonly Payee[],
  goals: ReadonlyMap<string, Goal>
): Promise<Payees<Goal>> {
  const shares = await readShares(ctx.db, sharers(payees))
  const sharing = (userId: string): Sharing<Goal>[] =>
    sharingAmong(goals, shares.get(userId) ?? [], today(ctx))
  return {
    goals,
    sharing,
    takesMoney: ({ userId, goalId }) =>
      goalId ? staysOpen(goals.get(goalId)!) : sharing(userId).length > 0,
  }
}

/** Locks nothing. */
export async function readPayees(
  ctx: Context,
  payees: readonly Payee[]
): Promise<Payees<GoalBook>> {
  const goalIds = await goalIdsOf(ctx, payees)
  const goals = goalIds.length > 0 ? await loadBooks(ctx, { goalIds }) : []
  return payeesAmong(ctx, payees, new Map(goals.map(one => [one.goalId, one])))
}

/** `changeGoals` for payees. The goals' locks guard their payments, plans and shares too. */
export async function changePayees<T>(
  outer: Context,
  payees: readonly Payee[],
  work: (locked: Payees<OpenGoal>, ctx: Context) => T | Promise<T>
): Promise<T> {
  return changeGoals(
    outer,
    await goalIdsOf(outer, payees),
    async (goals, ctx) => work(await payeesAmong(ctx, payees, goals), ctx)
  )
}

/** `changePayees` for one, whose goal must be its client's. */
export function changePayee<T>(
  outer: Context,
  payee: Payee,
  work: (locked: Payees<OpenGoal>, ctx: Context) => T | Promise<T>
): Promise<T> {
  return changePayees(outer, [payee], (locked, ctx) => {
    const { userId, goalId } = payee
    if (goalId && locked.goals.get(goalId)?.userId !== userId) throw notFound()
    return work(locked, ctx)
  })
}
