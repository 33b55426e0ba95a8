import type { DipTie } from '@autoinvest/core/dip/lock'
import { type Insertable, type Selectable, sql } from 'kysely'

import type { Db, Tables } from '../../../db/tables.ts'
import { notFound } from '../../../problem.ts'
import { DIP_TIE } from '../../books/load.ts'
import { AT_CHECKOUT } from '../payments/payment.ts'
import { freshSymbol } from '../payments/symbols.ts'
import type { Payee } from '../split/payees.ts'

export type StoredGoal = Selectable<Tables['goals']> &
  Pick<Selectable<Tables['users']>, 'kycStatus'> & {
    hasOpenCheckout: boolean
    dip: DipTie | null
  }

// An unpaid bank order counts nowhere, so it holds nothing up.
const hasOpenCheckout = sql<boolean>`exists (
  select from payments where goal_id = goals.id
  and ${AT_CHECKOUT})`

/** A client's goals that are not deleted, oldest first. */
export function findGoals(
  db: Db,
  userId: string,
  goalId?: string
): Promise<StoredGoal[]> {
  return db
    .selectFrom('goals')
    .innerJoin('users', 'users.id', 'goals.userId')
    .selectAll('goals')
    .select(['kycStatus', DIP_TIE, hasOpenCheckout.as('hasOpenCheckout')])
    .where('userId', '=', userId)
    .where('deletedAt', 'is', null)
    .$if(goalId !== undefined, query => query.where('goals.id', '=', goalId!))
    .orderBy('goals.id')
    .execute()
}

export async function findGoal(
  db: Db,
  userId: string,
  goalId: string
): Promise<StoredGoal> {
  const [goal] = await findGoals(db, userId, goalId)
  if (!goal) throw notFound()
  return goal
}

export async function insertGoal(
  db: Db,
  goal: Omit<Insertable<Tables['goals']>, 'variableSymbol'>
): Promise<void> {
  const variableSymbol = await freshSymbol(db)
  const inserted = await db
    .insertInto('goals')
    .values({ ...goal, variableSymbol })
    .onConflict(conflict => conflict.column('variableSymbol').doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!inserted) await insertGoal(db, goal)
}

/** A real plan takes the place of the monthly amount that she had in mind. */
export async function dropPlannedMonthly(
  db: Db,
  { userId, goalId }: Payee
): Promise<void> {
  const sharing = db
    .selectFrom('splitShares')
    .select('goalId')
    .where('userId', '=', userId)
  await db
    .updateTable('goals')
    .set({ plannedMonthly: null })
    .where('id', 'in', goalId ? [goalId] : sharing)
    .execute()
}
