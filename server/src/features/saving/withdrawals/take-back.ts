import { takesAll } from '@autoinvest/core/portfolio/movement'
import { cancelWithdrawal } from '@autoinvest/core/portfolio/withdrawing'

import type { Context } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'
import { Problem } from '../../../problem.ts'
import { changeGoal } from '../../books/operate.ts'
import { restorePlans } from '../plans/service.ts'
import { findWithdrawal } from './list.ts'

/** The saver's own cancelling, until the cut-off. A repeat changes nothing. */
export async function takeBackWithdrawal(
  outer: Context,
  caller: Caller,
  id: string
): Promise<void> {
  const { goalId } = await findWithdrawal(outer, caller, id)
  const owner = { userId: caller.userId, goalId }
  await changeGoal(outer, owner, async ({ book, desk }, ctx) => {
    // The goal's lock guards its withdrawals too, so this second read is final.
    const { status, canCancel } = await findWithdrawal(ctx, caller, id)
    if (status === 'cancelled') return
    const movement = book.movements.find(open => open.id === id)
    if (!canCancel || !movement || !cancelWithdrawal(book, desk, movement)) {
      throw new Problem(409, 'not_cancellable', {
        cs: 'Tento výběr už zrušit nejde, protože jsme ho začali vyřizovat.',
        en: 'This withdrawal can no longer be cancelled, as we have begun to carry it out.',
      })
    }
    await ctx.db
      .updateTable('withdrawals')
      .set({ status: 'cancelled', decidedAt: ctx.clock.now() })
      .where('id', '=', id)
      .execute()
    if (takesAll(movement)) await restorePlans(ctx, goalId)
  })
}
