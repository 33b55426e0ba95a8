import type { Debtor } from '@autoinvest/contract/transfers'
import type { Account } from '@autoinvest/core/ledger/entry'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../context.ts'
import type { Db } from '../../db/tables.ts'
import { postEntries } from './ledger.ts'

const IS_DEBT = sql<boolean>`'owed' in (payer, payee)`
const OWED = sql<Money>`coalesce(sum(case payer when 'owed' then amount else -amount end), 0)::bigint`

/** What a client still owes after reversed deposits. */
export async function owedBy(db: Db, userId: string): Promise<Money> {
  const { owed } = await db
    .selectFrom('ledger')
    .select(OWED.as('owed'))
    .where(IS_DEBT)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow()
  return owed
}

/** The clients who owe at least this much. */
export async function readDebtors(
  db: Db,
  least: Money = 1n
): Promise<Debtor[]> {
  const rows = await db
    .selectFrom('ledger')
    .innerJoin('users', 'users.id', 'ledger.userId')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['users.id', 'email', 'fullName', OWED.as('owed')])
    .where(IS_DEBT)
    .groupBy(['users.id', 'fullName'])
    .having(OWED, '>=', least)
    .orderBy('email')
    .execute()
  return rows.map(({ owed, ...client }) => ({
    ...client,
    owedCzk: moneyText(owed),
  }))
}

/**
 * Changes what a client owes, under the reversal that last left her short, and
 * gives its goal. No goal's balance moves. Call it with the transfers locked.
 */
export async function postDebt(
  ctx: Context,
  userId: string,
  kind: 'shortfall' | 'repayment',
  amount: Money,
  against: Account = 'bank'
): Promise<string> {
  const cause = await ctx.db
    .selectFrom('ledger')
    .select(['userId', 'goalId', 'movementId'])
    .where(IS_DEBT)
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow()
  const side = kind === 'repayment' ? { payer: against } : { payee: against }
  await postEntries(ctx, [{ ...cause, ...side, kind, amount }])
  return cause.goalId!
}
