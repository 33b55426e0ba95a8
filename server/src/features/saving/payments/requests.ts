import type { CheckoutRequest } from '@autoinvest/contract/checkout'
import type { CheckoutMethod } from '@autoinvest/contract/payments'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { moneyText } from '@autoinvest/core/money/amounts'

import type { Context } from '../../../context.ts'
import { askCheckout, callbackUrl } from './messages.ts'
import { checkoutEnds, isOwedBack, type PaymentRow } from './payment.ts'

const AT_ONCE = 20
const RETRY_MINUTES = 5

function requestFor(ctx: Context, payment: PaymentRow): CheckoutRequest {
  const method = payment.method as CheckoutMethod
  const common = {
    paymentId: payment.id,
    method,
    amountCzk: moneyText(payment.amount),
    callbackUrl: callbackUrl(ctx, method),
  }
  if (isOwedBack(payment))
    return { action: 'refund', providerRef: payment.providerRef, ...common }
  const expiresAt = checkoutEnds(payment.createdAt).toISOString()
  return { action: 'charge', planId: payment.planId!, expiresAt, ...common }
}

/** Sends a payment's charge or refund. False if the checkout did not accept it. */
export async function sendRequest(
  ctx: Context,
  payment: PaymentRow
): Promise<boolean> {
  try {
    await askCheckout(ctx, requestFor(ctx, payment))
  } catch (error) {
    const reason = (error as Error).message
    ctx.log.warn({ paymentId: payment.id, reason }, 'checkout did not accept')
    return false
  }
  const accepted = ctx.db.updateTable('payments').where('id', '=', payment.id)
  // A charge's callback may have come first, and what it wrote stands.
  await (
    isOwedBack(payment)
      ? accepted.set({ askAt: null, refundAskedAt: ctx.clock.now() })
      : accepted
          .set({ askAt: null, status: 'pending' })
          .where('status', '=', 'created')
  ).execute()
  return true
}

/** Sends what is due. Each is first put off, which is both its claim and its retry. */
export async function sendDueRequests(ctx: Context): Promise<void> {
  for (;;) {
    const now = ctx.clock.now()
    const due = ctx.db
      .selectFrom('payments')
      .select('id')
      .where('askAt', '<=', now)
      .orderBy('askAt')
      .limit(AT_ONCE)
      .forUpdate()
      .skipLocked()
    const claimed = await ctx.db
      .updateTable('payments')
      .set({ askAt: minutesAfter(now, RETRY_MINUTES) })
      .where('id', 'in', due)
      .returningAll()
      .execute()
    const accepted = await Promise.all(
      claimed.map(row => sendRequest(ctx, row))
    )
    // With none accepted the checkout is down, and the next run tries the rest.
    if (!accepted.includes(true)) return
  }
}
