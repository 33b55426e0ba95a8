import {
  CHECKOUT_MINUTES,
  type CheckoutMethod,
  type Payment,
} from '@autoinvest/contract/payments'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { moneyText } from '@autoinvest/core/money/amounts'
import { type Selectable, sql } from 'kysely'

import type { Context } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { bankDetailsFor } from './bank-details.ts'
import {
  callbackUrl,
  checkoutLink,
  returnUrl,
  type Viewer,
} from './messages.ts'

export type PaymentRow = Selectable<Tables['payments']>

/** Literal, so that the partial indexes on these conditions are used. */
export const AT_CHECKOUT = sql<boolean>`payments.status in ('created', 'pending') and payments.method in ('card', 'pay_later')`
export const OWED_BACK = sql<boolean>`payments.status = 'failed' and paid_late_at is not null`

export const checkoutEnds = (openedAt: Date): Date =>
  minutesAfter(openedAt, CHECKOUT_MINUTES)

/** A checkout that was opened at this time or earlier has run out. */
export const expiryLine = (ctx: Context): Date =>
  minutesAfter(ctx.clock.now(), -CHECKOUT_MINUTES)

export function isAtCheckout(
  payment: PaymentRow
): payment is PaymentRow & { method: CheckoutMethod } {
  const { status, method } = payment
  return (
    (status === 'created' || status === 'pending') &&
    (method === 'card' || method === 'pay_later')
  )
}

export const hasRunOut = (ctx: Context, payment: PaymentRow): boolean =>
  isAtCheckout(payment) && payment.createdAt <= expiryLine(ctx)

/** A payment with the symbol to pay it by, or null if its goal takes no more money. */
type Payable = PaymentRow & { variableSymbol: string | null }

export const isOwedBack = (payment: PaymentRow): boolean =>
  payment.status === 'failed' && payment.paidLateAt !== null

async function waysToPay(
  ctx: Context,
  payment: Payable,
  viewer: Viewer
): Promise<Partial<Payment>> {
  const { method, amount, variableSymbol } = payment
  if (method === 'bank_order' && variableSymbol)
    return bankDetailsFor(ctx.config.dealer, { amount, variableSymbol })
  if (!isAtCheckout(payment) || payment.planId !== null) return {}
  const checkoutUrl = await checkoutLink(ctx, {
    action: 'pay',
    paymentId: payment.id,
    method: payment.method,
    amountCzk: moneyText(payment.amount),
    expiresAt: checkoutEnds(payment.createdAt).toISOString(),
    callbackUrl: callbackUrl(ctx, payment.method),
    returnUrl: returnUrl(ctx, viewer, `payments/${payment.id}`),
    locale: viewer.locale,
  })
  return { checkoutUrl }
}

export async function presentPayment(
  ctx: Context,
  payment: Payable,
  viewer: Viewer
): Promise<Payment> {
  return {
    id: payment.id,
    goalId: payment.goalId,
    planId: payment.planId,
    method: payment.method,
    amountCzk: moneyText(payment.amount),
    status: payment.status,
    failure: payment.failure,
    owedBack: isOwedBack(payment),
    providerRef: payment.providerRef,
    createdAt: payment.createdAt.toISOString(),
    ...(await waysToPay(ctx, payment, viewer)),
  }
}
