import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import { partsOfPayment } from '../split/pay-in.ts'
import type { PaymentRow } from './payment.ts'

/**
 * Puts the chargeback of a paid payment among the reversals that staff book.
 * Until they do, its client is paid nothing. Its goals must be locked.
 */
export async function queueChargeback(
  ctx: Context,
  { id, goalId, amount, providerRef }: PaymentRow
): Promise<void> {
  const { db } = ctx
  const known = await db
    .selectFrom('transfers')
    .select('id')
    .where('amount', '=', amount)
    .where('paymentId', '=', id)
    .executeTakeFirst()
  if (known) return
  const parts = [...((await partsOfPayment(db, id)) ?? [])]
  const goal = await db
    .selectFrom('goals')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'goals.userId')
    .select(['goals.id', 'variableSymbol', 'fullName'])
    .where('goals.id', '=', goalId ?? parts.find(([, got]) => got > 0n)![0])
    .executeTakeFirstOrThrow()
  await db
    .insertInto('transfers')
    .values({
      id: uuid(),
      account: 'acquirer',
      format: 'checkout',
      kind: 'credit_reversal',
      status: 'queued',
      reason: 'reversal',
      date: today(ctx),
      amount,
      currency: 'CZK',
      variableSymbol: goal.variableSymbol,
      bankId: providerRef ?? id,
      otherName: goal.fullName,
      message: 'Chargeback',
      importedAt: ctx.clock.now(),
      goalId: goal.id,
      paymentId: id,
      recovering: false,
    })
    .execute()
}
