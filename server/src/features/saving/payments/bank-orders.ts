import type { Context } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import { changePayee, keyOf, type Payee, readPayees } from '../split/payees.ts'
import type { PaymentRow } from './payment.ts'

/** Tells which of these payments are bank orders that can still be paid. */
export async function openToOrders(
  ctx: Context,
  payments: (Payee & Pick<PaymentRow, 'method'>)[]
): Promise<(payee: Payee) => boolean> {
  const orders = payments.filter(payment => payment.method === 'bank_order')
  const { takesMoney } = await readPayees(ctx, orders)
  const open = new Set(orders.filter(takesMoney).map(keyOf))
  return payee => open.has(keyOf(payee))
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
  await changePayee(outer, owned, async (_, { db }) => {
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
