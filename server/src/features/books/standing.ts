import type { Book } from '@autoinvest/core/portfolio/book'
import type { Selectable } from 'kysely'

import type { Db, Tables } from '../../db/tables.ts'
import { BOOK_LINE, readBook } from './stored.ts'

type Shown =
  | 'id'
  | 'name'
  | 'type'
  | 'status'
  | 'variableSymbol'
  | 'riskLevel'
  | 'targetAmount'
  | 'targetDate'
  | 'createdAt'
  | 'deletedAt'

/** A goal with its balances, but not its open movements. */
export interface StandingGoal extends Pick<Selectable<Tables['goals']>, Shown> {
  book: Book
}

/** All of a client's goals, closed and deleted too, or just one. Oldest first. */
export async function standingGoals(
  db: Db,
  userId: string,
  goalId?: string
): Promise<StandingGoal[]> {
  const rows = await db
    .selectFrom('books')
    .innerJoin('goals', 'goals.id', 'books.goalId')
    .select([
      BOOK_LINE,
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
    ])
    .where('books.userId', '=', userId)
    .$if(goalId !== undefined, query => query.where('goalId', '=', goalId!))
    .orderBy('goalId')
    .execute()
  return rows.map(({ line, ...goal }) => ({ ...goal, book: readBook(line) }))
}
