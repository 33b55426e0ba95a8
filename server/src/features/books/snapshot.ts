import type { Book } from '@autoinvest/core/portfolio/book'
import { type Selectable, sql } from 'kysely'

import type { Context } from '../../context.ts'
import { prepared } from '../../db/prepared.ts'
import type { Tables } from '../../db/tables.ts'
import { caughtUp, CHECKED_ON } from './catch-up.ts'
import { readBook } from './stored.ts'

const SHOWN = [
  'id',
  'name',
  'type',
  'status',
  'variableSymbol',
  'riskLevel',
  'targetAmount',
  'targetDate',
  'createdAt',
  'deletedAt',
] as const

/** A goal with its balances, but not its open movements. */
export interface GoalSnapshot extends Pick<
  Selectable<Tables['goals']>,
  (typeof SHOWN)[number]
> {
  book: Book
}

const readSnapshots = prepared('snapshots', db =>
  db
    .selectFrom('books')
    .innerJoin('goals', 'goals.id', 'books.goalId')
    .selectAll('books')
    .select([CHECKED_ON, ...SHOWN])
    .where('books.userId', '=', sql<string>`$1`)
    .orderBy('id')
)

/** All of a client's goals, closed and deleted too, or just one. Oldest first. */
export async function goalSnapshots(
  ctx: Context,
  userId: string,
  goalId?: string
): Promise<GoalSnapshot[]> {
  const rows = await readSnapshots(ctx.db, userId)
  const goals = rows
    .filter(({ id }) => goalId === undefined || id === goalId.toLowerCase())
    .map(row => Object.assign(row, { book: readBook(row) }))
  return caughtUp(ctx, goals)
}
