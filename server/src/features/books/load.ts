import type { DipTie } from '@autoinvest/core/dip/lock'
import { isClosing } from '@autoinvest/core/portfolio/book'
import type { Movement } from '@autoinvest/core/portfolio/movement'
import { type Expression, sql, type SqlBool } from 'kysely'

import type { Context } from '../../context.ts'
import { isAnyOf } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'
import type { Strategy } from '../market/targets.ts'
import { caughtUp, CHECKED_ON, type Lagging } from './catch-up.ts'
import { readBook } from './stored.ts'

/** A goal's book, with whose it is and the choices that decide its mix. */
export interface GoalBook extends Strategy, Lagging {
  goalId: string
  userId: string
  /** Neither closed nor deleted. */
  active: boolean
  dip: DipTie | null
}

/** For a query of `goals`. */
export const DIP_TIE =
  sql<DipTie | null>`case when goals.dip_id is not null then (
  select json_build_object('id', id, 'unlocksOn', unlocks_on, 'endedOn', ended_on)
  from dip_contracts where id = goals.dip_id) end`.as('dip')

/** Money can still be paid in or taken out, and its choices can change. */
export const staysOpen = (goal: Pick<GoalBook, 'active' | 'book'>): boolean =>
  goal.active && !isClosing(goal.book)

/** The clients whose ids lie between these two, both included. */
export interface ClientRange {
  firstUser: string
  lastUser: string
}

/** Which goals to load. `lock` holds them until the transaction ends. */
export type Selection = ({ goalIds: readonly string[] } | ClientRange) & {
  lock?: boolean
}

export const STRATEGY_FIELDS = [
  'family',
  'riskLevel',
  'brake',
  'landing',
  'crownTenths',
  'targetDate',
] as const

async function attachMovements(
  db: Db,
  goals: GoalBook[],
  ofClients: Expression<SqlBool>
): Promise<void> {
  const movements = await db
    .selectFrom('movements')
    .selectAll()
    .where(ofClients)
    .where(sql<boolean>`status in ('trading', 'ready')`)
    .orderBy('id')
    .execute()
  if (movements.length === 0) return
  const orders = await db
    .selectFrom('orders')
    .select([
      'id',
      'movementId',
      'isin',
      'side',
      'reason',
      'amount',
      'units',
      'whole',
      'tradeOn',
      'status',
    ])
    .where(ofClients)
    .where(sql<boolean>`status = 'open'`)
    .orderBy('id')
    .execute()
  const books = new Map(goals.map(goal => [goal.goalId, goal.book]))
  const byId = new Map<string, Movement>()
  for (const { userId, goalId, ...row } of movements) {
    const movement = { ...row, orders: [] }
    books.get(goalId)?.movements.push(movement)
    byId.set(row.id, movement)
  }
  for (const order of orders)
    byId.get(order.movementId)?.orders.push({ ...order, fill: null })
}

/** Books as they were last written. Only the daily run wants them so. */
export async function loadLagging(
  db: Db,
  selection: Selection
): Promise<GoalBook[]> {
  const inRange = (column: string): Expression<SqlBool> =>
    'firstUser' in selection
      ? sql`${sql.ref(column)} between ${selection.firstUser} and ${selection.lastUser}`
      : sql`true`
  const rows = await db
    .selectFrom('books')
    .innerJoin('goals', 'goals.id', 'books.goalId')
    .selectAll('books')
    .select([CHECKED_ON, DIP_TIE, ...STRATEGY_FIELDS])
    .select(sql<boolean>`status = 'active' and deleted_at is null`.as('active'))
    .where(
      'goalIds' in selection
        ? isAnyOf('goalId', selection.goalIds)
        : sql<boolean>`not retired`
    )
    .where(inRange('books.userId'))
    .where(inRange('goals.userId'))
    // Everyone locks in this order, so nobody deadlocks.
    .orderBy('books.userId')
    .orderBy('goalId')
    .$if(selection.lock === true, query => query.forUpdate(['books', 'goals']))
    .execute()
  const goals = rows.map(row => ({
    goalId: row.goalId,
    userId: row.userId,
    active: row.active,
    dip: row.dip,
    family: row.family,
    riskLevel: row.riskLevel,
    brake: row.brake,
    landing: row.landing,
    crownTenths: row.crownTenths,
    targetDate: row.targetDate,
    checkedOn: row.checkedOn,
    book: readBook(row),
  }))
  if (goals.length === 0) return goals
  const ofClients =
    'goalIds' in selection
      ? isAnyOf(
          'userId',
          goals.map(goal => goal.userId)
        )
      : inRange('userId')
  await attachMovements(db, goals, ofClients)
  return goals
}

export async function loadBooks(
  ctx: Context,
  selection: Selection
): Promise<GoalBook[]> {
  return caughtUp(ctx, await loadLagging(ctx.db, selection))
}
