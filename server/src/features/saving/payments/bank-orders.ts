import type { Context } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import { loadBooks, staysOpen } from '../../books/load.ts'
import { changeGoal } from '../../books/operate.ts'
import type { PaymentRow } from './payment.ts'

/** Those goals of the bank orders among these payments that still take money. */
export async function goalsOpenToOrders(
  ctx: Context,
  payments: Pick<PaymentRow, 'method' | 'goalId'>[]
): Promise<Set<string>> {
  const goalIds = payments
    .filter(payment => payment.method === 'bank_order')
    .map(payment => payment.goalId)
  if (goalIds.length === 0) return new Set()
  const goals = await loadBooks(ctx, { goalIds })
  return new Set(goals.filter(staysOpen).map(goal => goal.goalId))
}

/** Takes back the announcement. Money that still arrives makes its own payment. */
export async function cancelBankOrder(
  outer: Context,
  userId: string,
  id: string
): Promise<void> {
  const owned = await outer.db
    .selectFrom('payments')
    .select(['userId', 'goalId'])
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound)
  await changeGoal(outer, owned, async (_, { db }) => {
    const { numUpdatedRows } = await db
      .updateTable('payments')
      .set({ status: 'failed', failure: 'cancelled' })
      .where('id', '=', id)
      .where('method', '=', 'bank_order')
      .where('status', 'in', ['pending', 'failed'])
      .executeTakeFirst()
    if (numUpdatedRows > 0n) return
    throw new Problem(409, 'not_cancellable', {
      cs: 'Zrušit jde jen převod, který k nám ještě nedorazil.',
      en: 'Only a bank order whose money has not arrived can be cancelled.',
    })
  })
}
