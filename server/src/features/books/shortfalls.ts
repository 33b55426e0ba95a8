import type { Custody } from '@autoinvest/contract/operations'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Db } from '../../db/tables.ts'

/** Who owes what after reversed deposits: everyone, or one client. */
export async function readDebtors(
  db: Db,
  userId?: string
): Promise<Custody['debtors']> {
  const rows = await db
    .selectFrom('ledger')
    .innerJoin('users', 'users.id', 'ledger.userId')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['email', 'fullName', sql<Money>`sum(amount)::bigint`.as('owed')])
    .where('kind', '=', sql.lit('shortfall'))
    .where(row => row.and({ 'ledger.userId': userId }))
    .groupBy(['email', 'fullName'])
    .orderBy('email')
    .execute()
  return rows.map(({ owed, ...client }) => ({
    ...client,
    owedCzk: moneyText(owed),
  }))
}
