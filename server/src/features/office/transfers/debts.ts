import { type Money, parseMoney } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { readDebtors } from '../../books/shortfalls.ts'

/** What each debtor owes, less what her filed payouts will repay once they are paid. */
export async function openDebts({ db }: Context): Promise<Map<string, Money>> {
  const debtors = await readDebtors(db)
  if (debtors.length === 0) return new Map()
  const filed = await db
    .selectFrom('filedPayments')
    .select(['userId', sql<Money>`sum(withheld)::bigint`.as('withheld')])
    .where('status', '=', sql.lit('filed'))
    .groupBy('userId')
    .execute()
  const withheld = new Map(filed.map(row => [row.userId, row.withheld]))
  return new Map(
    debtors.map(({ id, owedCzk }) => [
      id,
      parseMoney(owedCzk) - (withheld.get(id) ?? 0n),
    ])
  )
}

export const openDebtOf = async (
  ctx: Context,
  userId: string
): Promise<Money> => (await openDebts(ctx)).get(userId) ?? 0n
