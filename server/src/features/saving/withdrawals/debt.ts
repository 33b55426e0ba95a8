import type { Money } from '@autoinvest/core/money/amounts'
import { min } from '@autoinvest/core/money/decimal'

import type { Db } from '../../../db/tables.ts'
import { owedBy } from '../../books/shortfalls.ts'

interface DebtShares {
  /** What each unpaid withdrawal will repay, by id. */
  repaidBy: Map<string, Money>
  /** What a further withdrawal would have to repay. */
  left: Money
}

/** Spreads what a client owes over her unpaid withdrawals, oldest first, as the payouts will. */
export async function debtShares(db: Db, userId: string): Promise<DebtShares> {
  let left = await owedBy(db, userId)
  const repaidBy = new Map<string, Money>()
  if (left === 0n) return { repaidBy, left }
  const unpaid = await db
    .selectFrom('withdrawals as w')
    .innerJoin('movements as m', 'm.id', 'w.id')
    .select(['w.id', 'm.amount'])
    .where('w.userId', '=', userId)
    .where('w.status', 'in', ['requested', 'approved'])
    .orderBy('w.id')
    .execute()
  for (const { id, amount } of unpaid) {
    const part = min(left, amount)
    repaidBy.set(id, part)
    left -= part
  }
  return { repaidBy, left }
}
