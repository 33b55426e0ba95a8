import { moneyText } from '@autoinvest/core/money/amounts'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import { alreadyDecided, Problem } from '../../../problem.ts'
import { notify } from '../../messages/notices/notify.ts'

export async function isOfCorrection(
  { db }: Context,
  id: string
): Promise<boolean> {
  const movement = await db
    .selectFrom('movements')
    .select('reason')
    .where('id', '=', id)
    .executeTakeFirst()
  return (
    movement?.reason.type === 'withdrawal' && !!movement.reason.ofCorrection
  )
}

/**
 * A correction's payout has no goal to return to. If the bank refuses it, it
 * waits for approval again, and its client can change her account meanwhile.
 * Call it with the transfers locked.
 */
export async function takeBackPayout(
  ctx: Context,
  id: string,
  refusedByBank: boolean
): Promise<void> {
  const { db } = ctx
  // Its id is what keeps it out of the next file.
  if (refusedByBank)
    await db
      .updateTable('filedPayments')
      .set({ id: uuid(), status: 'refused' })
      .where('id', '=', id)
      .where('status', '=', 'filed')
      .execute()
  const latest = await db
    .selectFrom('filedPayments')
    .innerJoin('paymentFiles', 'paymentFiles.id', 'fileId')
    .select(['filedPayments.id', 'status', 'amount'])
    .where('withdrawalId', '=', id)
    .orderBy('number', 'desc')
    .executeTakeFirst()
  if (latest?.status !== 'refused')
    throw new Problem(409, 'goal_ended', {
      cs: 'Tato výplata patří k opravě v cíli, který už skončil. Peníze se nemají kam vrátit, a tak ji lze zastavit, jen pokud ji odmítla banka.',
      en: 'This payout is of a correction in a goal that has ended. Its money has nowhere to return to, so it can be stopped only if the bank has refused it.',
    })
  const owner = await db
    .updateTable('withdrawals')
    .set({ status: 'requested', decidedAt: null })
    .where('id', '=', id)
    .where('status', '=', 'approved')
    .returning(['userId', 'goalId'])
    .executeTakeFirst()
  if (!owner)
    throw alreadyDecided({
      cs: 'Tato výplata už čeká na nové schválení.',
      en: 'This payout is already waiting to be approved again.',
    })
  const amountCzk = moneyText(latest.amount)
  await notify(ctx, [
    { kind: 'payout_bounced', key: latest.id, ...owner, amountCzk },
  ])
}
