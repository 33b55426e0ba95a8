import { moneyText } from '@autoinvest/core/money/amounts'

import type { Context } from '../../../context.ts'
import { notify } from '../../messages/notices/notify.ts'
import { isForced } from '../payouts/holds.ts'
import { payFiled } from '../payouts/pay.ts'
import type { Original } from './originals.ts'
import type { Transfer } from './queue.ts'

/**
 * Books a payment of ours that came back, and gives what becomes of its line.
 * A withdrawal waits for another account. A return goes back to the queue.
 */
export async function bookBounce(
  ctx: Context,
  line: Transfer,
  { id: originalId, iban: bouncedIban, withdrawalId, goalId, userId }: Original
): Promise<Pick<Transfer, 'status'> & Partial<Transfer>> {
  // It came back, so it did leave, even if nobody has marked it paid.
  await payFiled(ctx, 'id', originalId)
  await ctx.db
    .updateTable('filedPayments')
    .set({ status: 'bounced' })
    .where('id', '=', originalId)
    .execute()
  if (!withdrawalId)
    return {
      status: 'queued',
      reason: 'return_bounced',
      originalId,
      bouncedIban,
    }

  const { forced } = await ctx.db
    .updateTable('withdrawals')
    .set({ status: 'returned' })
    .where('id', '=', withdrawalId)
    .returning(isForced('withdrawals.id').as('forced'))
    .executeTakeFirstOrThrow()
  const booked = { originalId, bouncedIban, withdrawalId, goalId }
  // An heir's or a bailiff's account is for staff to put right.
  if (forced) return { status: 'booked', ...booked }
  await notify(ctx, [
    {
      kind: 'payout_bounced',
      key: line.id,
      userId: userId!,
      goalId: goalId!,
      amountCzk: moneyText(line.amount),
    },
  ])
  return { status: 'booked', ...booked }
}
