import { checkoutCallback } from '@autoinvest/contract/checkout'
import type { CheckoutMethod } from '@autoinvest/contract/payments'
import { moneyText } from '@autoinvest/core/money/amounts'
import { deposit } from '@autoinvest/core/portfolio/investing'
import type { Updateable } from 'kysely'
import type * as z from 'zod'

import { type Context, today } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { invalid } from '../../../http/errors.ts'
import { notFound, Problem } from '../../../problem.ts'
import type { OpenGoal } from '../../books/operate.ts'
import { recordBareDeposits } from '../../books/save.ts'
import { notify } from '../../messages/notices/notify.ts'
import { isStopped } from '../../people/restrictions/in-force.ts'
import { depositInParts } from '../split/pay-in.ts'
import { changePayee, type Payees } from '../split/payees.ts'
import { queueChargeback } from './chargeback.ts'
import { failPayments } from './failing.ts'
import { checkoutFor, verify } from './messages.ts'
import { hasRunOut, isAtCheckout, type PaymentRow } from './payment.ts'

export const PAYMENTS_JOB = 'payments'

type Callback = z.output<typeof checkoutCallback>
type Result = Exclude<Callback, { outcome: 'card_saved' }>
type Status = PaymentRow['status']

async function update(
  ctx: Context,
  { id }: PaymentRow,
  changes: Updateable<Tables['payments']>
): Promise<void> {
  await ctx.db
    .updateTable('payments')
    .set(changes)
    .where('id', '=', id)
    .execute()
}

async function credit(
  ctx: Context,
  { goals, sharing }: Payees<OpenGoal>,
  payment: PaymentRow
): Promise<void> {
  const { id, userId, goalId, planId, amount, providerRef } = payment
  if (goalId) {
    const { book, desk } = goals.get(goalId)!
    deposit(book, desk, amount, id, 'acquirer')
  } else {
    const shared = depositInParts(sharing(userId), payment, 'acquirer')
    await recordBareDeposits(ctx.db, today(ctx), 'done', [shared])
  }
  await update(ctx, payment, { status: 'paid', providerRef, askAt: null })
  if (planId) {
    await ctx.db
      .updateTable('recurringPlans')
      .set({ failedCharges: 0, cardSaved: true })
      .where('id', '=', planId)
      .execute()
    // What a plan expected is no news.
    return
  }
  const amountCzk = moneyText(amount)
  await notify(ctx, [
    { kind: 'deposit_received', key: id, userId, goalId, amountCzk },
  ])
}

async function oweBack(ctx: Context, payment: PaymentRow): Promise<void> {
  const now = ctx.clock.now()
  const { providerRef } = payment
  await update(ctx, payment, { providerRef, paidLateAt: now, askAt: now })
  ctx.wake(PAYMENTS_JOB)
}

/** Every step is one-way, so callbacks may repeat and come in any order. */
async function applyResult(
  ctx: Context,
  locked: Payees<OpenGoal>,
  payment: PaymentRow,
  outcome: Result['outcome']
): Promise<Status> {
  if (isAtCheckout(payment)) {
    // A goal that is only closing still takes what was already on its way.
    const isOpen = payment.goalId
      ? locked.goals.get(payment.goalId)!.active
      : locked.takesMoney(payment)
    const ranOut =
      hasRunOut(ctx, payment) ||
      !isOpen ||
      (await isStopped(ctx, payment.userId, 'deposits'))
    if (!ranOut && outcome === 'pending') return payment.status
    if (!ranOut && outcome === 'paid') {
      await credit(ctx, locked, payment)
      return 'paid'
    }
    await failPayments(ctx, [payment.id], ranOut ? 'expired' : 'refused')
  } else if (payment.status === 'paid' && outcome === 'refunded') {
    throw new Problem(409, 'already_invested', {
      cs: 'Tato platba je už investovaná a nelze ji vrátit.',
      en: 'This payment is already invested and cannot be refunded.',
    })
  } else if (payment.status === 'paid' && outcome === 'charged_back') {
    await queueChargeback(ctx, payment)
    return 'paid'
  } else if (payment.status !== 'failed') {
    return payment.status
  }

  if (outcome === 'paid' && !payment.paidLateAt) await oweBack(ctx, payment)
  // Money that no goal got is back with its payer either way.
  if (outcome !== 'refunded' && outcome !== 'charged_back') return 'failed'
  await update(ctx, payment, { status: 'refunded', askAt: null })
  return 'refunded'
}

async function settle(
  outer: Context,
  method: CheckoutMethod,
  result: Result
): Promise<Status> {
  const read = (ctx: Context): Promise<PaymentRow> =>
    ctx.db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', result.paymentId)
      .where('method', '=', method)
      .executeTakeFirstOrThrow(notFound)
  const known = await read(outer)
  if (known.amount !== result.amountCzk) {
    const asked = moneyText(known.amount)
    throw new Problem(409, 'amount_mismatch', {
      cs: `Tato platba zní na ${asked} Kč.`,
      en: `This payment is for ${asked} CZK.`,
    })
  }
  // The goal's lock guards its payments too, so the second read is final.
  return changePayee(outer, known, async (locked, ctx) => {
    const payment = await read(ctx)
    payment.providerRef ??= result.providerRef ?? null
    return applyResult(ctx, locked, payment, result.outcome)
  })
}

/** The only way in which a card or pay-later payment becomes paid. */
export async function receiveCallback(
  ctx: Context,
  method: CheckoutMethod,
  message: string
): Promise<{ status: string }> {
  const claims = await verify(checkoutFor(ctx, method), 'callback', message)
  const { data: callback } = checkoutCallback.safeParse(claims)
  if (!callback) throw invalid(checkoutCallback, claims)
  if (callback.outcome !== 'card_saved')
    return { status: await settle(ctx, method, callback) }
  if (method !== 'card') throw notFound()
  return ctx.db
    .updateTable('recurringPlans')
    .set({ cardSaved: true })
    .where('id', '=', callback.planId)
    .where('method', '=', 'card')
    .returning('status')
    .executeTakeFirstOrThrow(notFound)
}
