import { moneyText } from '@autoinvest/core/money/amounts'

import { type Context, inTransaction } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { alreadyDecided, notFound, Problem } from '../../../problem.ts'
import { postEntries } from '../../books/ledger.ts'
import { postDebt } from '../../books/shortfalls.ts'
import { bookUnmatched } from '../../books/unmatched.ts'
import { notify } from '../../messages/notices/notify.ts'
import {
  approveWithdrawal,
  payWithdrawal,
} from '../../saving/withdrawals/service.ts'
import { bookToHouse } from '../reconciliation/house.ts'
import { openDebtOf } from '../transfers/debts.ts'
import { reversalWaitsFor } from '../transfers/originals.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { type Payout, readPayouts } from './due.ts'
import { isForced, refuseIfHeld } from './holds.ts'

/** Books a payout and the debt that it repays, and tells its client. */
async function complete(ctx: Context, payout: Payout): Promise<void> {
  const { id, withdrawalId, userId, amount, withheld } = payout
  if (id === withdrawalId) await payWithdrawal(ctx, id, withheld)
  if (id === withdrawalId && withheld === 0n) return
  // The books paid a withdrawal that came back the first time, so only its status moves.
  const { goalId, forced } = await ctx.db
    .updateTable('withdrawals')
    .set({ status: 'paid' })
    .where('id', '=', withdrawalId)
    .returning(['goalId', isForced('withdrawals.id').as('forced')])
    .executeTakeFirstOrThrow()
  const about = { key: `${withdrawalId}/${id}`, userId, goalId }
  if (id !== withdrawalId && amount > 0n && !forced)
    await notify(ctx, [
      { ...about, kind: 'withdrawal_paid', amountCzk: moneyText(amount) },
    ])
  if (withheld === 0n) return
  await postDebt(ctx, userId, 'repayment', withheld)
  await notify(ctx, [
    { ...about, kind: 'debt_repaid', amountCzk: moneyText(withheld) },
  ])
}

/** Completes the payouts that leave nothing to send. Call it with the transfers locked. */
export async function settleCovered(ctx: Context): Promise<void> {
  for (const payout of await readPayouts(ctx, false)) {
    if (payout.amount > 0n) continue
    await complete(ctx, payout)
    if (payout.overpaid > 0n)
      await bookToHouse(ctx, payout.id, -payout.overpaid)
    if (payout.id === payout.withdrawalId) continue
    await ctx.db
      .updateTable('transfers')
      .set({ status: 'repaid' })
      .where('id', '=', payout.id)
      .execute()
    await bookUnmatched(ctx, [payout.id])
  }
}

/** Marks payments or a whole file paid, and counts what was still open. Call it with the transfers locked. */
export async function payFiled(
  ctx: Context,
  by: 'id' | 'fileId',
  ids: string | string[]
): Promise<number> {
  const paid = await ctx.db
    .updateTable('filedPayments')
    .set({ status: 'paid' })
    .where(isAnyOf(by, [ids].flat()))
    .where('status', '=', 'filed')
    .returning(['id', 'withdrawalId', 'userId', 'amount', 'withheld', 'sweep'])
    .execute()
  await postEntries(
    ctx,
    paid
      .filter(payment => payment.sweep)
      .map(({ id, amount }) => ({ kind: 'sweep', movementId: id, amount }))
  )
  const payouts = paid.filter(
    (payment): payment is typeof payment & Payout =>
      payment.withdrawalId !== null
  )
  // Books are always locked in the order of their clients.
  payouts.sort((a, b) => (a.userId < b.userId ? -1 : 1))
  for (const payout of payouts) await complete(ctx, payout)
  return paid.length
}

export function approvePayout(outer: Context, id: string): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    await approveWithdrawal(ctx, id)
    const { waits, userId, amount, forced } = await ctx.db
      .selectFrom('withdrawals')
      .innerJoin('movements', 'movements.id', 'withdrawals.id')
      .select(reversalWaitsFor('withdrawals.userId').as('waits'))
      .select(['withdrawals.userId', 'amount'])
      .select(isForced('withdrawals.id').as('forced'))
      .where('withdrawals.id', '=', id)
      .executeTakeFirstOrThrow()
    if (waits)
      throw new Problem(409, 'reversal_waits', {
        cs: 'Banka vzala zpět platbu, která může být vkladem tohoto klienta. Nejdřív vyřiďte storno v Převodech.',
        en: "The bank took back a payment that may be this client's deposit. Decide that reversal on the Transfers page first.",
      })
    await refuseIfHeld(ctx, { userId, forced })
    if (amount <= (await openDebtOf(ctx, userId))) await settleCovered(ctx)
  })
}

/** Only what a payment file asked the bank to send can have been paid. */
export function markWithdrawalPaid(outer: Context, id: string): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    if (await payFiled(ctx, 'id', id)) return
    const { status } = await ctx.db
      .selectFrom('withdrawals')
      .select('status')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound)
    if (status !== 'requested' && status !== 'approved')
      throw alreadyDecided({
        cs: 'Tento výběr už někdo vyřídil.',
        en: 'Someone has already dealt with this withdrawal.',
      })
    throw new Problem(409, 'not_filed', {
      cs: 'Tento výběr není v žádném platebním souboru, takže ho banka nemohla vyplatit.',
      en: 'This withdrawal is in no payment file, so the bank cannot have paid it.',
    })
  })
}

/** Lets a payout that came back go to the same account again. */
export function resendPayout(outer: Context, id: string): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const { numUpdatedRows } = await ctx.db
      .updateTable('transfers')
      .set({ bouncedIban: null })
      .where('id', '=', id)
      .where('status', '=', 'booked')
      .where('bouncedIban', 'is not', null)
      .executeTakeFirst()
    if (numUpdatedRows === 0n) throw notFound()
  })
}
