import * as z from 'zod'

import {
  id,
  instant,
  MAX_PAYMENT,
  MIN_PAYMENT,
  money,
  pageQuery,
  wholeAmount,
} from './common.ts'
import { says } from './text.ts'

export const CHECKOUT_METHODS = ['card', 'pay_later'] as const
export type CheckoutMethod = (typeof CHECKOUT_METHODS)[number]

export const PAYMENT_METHODS = ['card', 'bank_order', 'pay_later'] as const

/** How long a card or pay-later payment waits for its checkout's answer. */
export const CHECKOUT_MINUTES = 30

export const paymentAmount = wholeAmount
  .refine(
    value => value >= MIN_PAYMENT,
    says({
      cs: 'Částka je příliš nízká: minimum 100 Kč.',
      en: 'The amount is too low: minimum 100 CZK.',
    })
  )
  .refine(
    value => value <= MAX_PAYMENT,
    says({
      cs: 'Jednou platbou lze poslat nejvýše 1 000 000 Kč.',
      en: 'One payment can be at most 1,000,000 CZK.',
    })
  )

/** Where a checkout sends the saver afterwards. It is never a free address. */
export const returnQuery = z.object({
  returnTo: z.enum(['web', 'app']).default('web'),
})
export type ReturnTo = z.output<typeof returnQuery>['returnTo']

/** The phone app's own link, which a checkout ends on. */
export const APP_LINK = 'autoinvest://'

/** Null pays all goals, by their shares. */
export const payeeId = id.toLowerCase().nullable()

export const newPayment = returnQuery.extend({
  goalId: payeeId,
  method: z.enum(PAYMENT_METHODS),
  amountCzk: paymentAmount,
})
export type NewPayment = z.input<typeof newPayment>

/** What a saver types into her bank. */
export const bankDetails = z.object({
  /** An IBAN. */
  account: z.string(),
  /** The same account as Czechs write it, such as `123/0100`. */
  accountNumber: z.string(),
  payee: z.string(),
  variableSymbol: z.string(),
  /** QR Platba. The standard has none for a weekly standing order. */
  qrPayload: z.string().nullable(),
})
export type BankDetails = z.infer<typeof bankDetails>

const paymentStatus = z.enum([
  'created',
  'pending',
  'paid',
  'failed',
  'refunded',
])

export const payment = z.object({
  id: z.string(),
  goalId: z.string().nullable(),
  planId: z.string().nullable(),
  method: z.enum([...PAYMENT_METHODS, 'standing_order', 'employer']),
  amountCzk: money,
  status: paymentStatus,
  /** `cancelled` is a bank order that the saver took back. */
  failure: z.enum(['refused', 'expired', 'cancelled']).nullable(),
  /** It was paid after it had failed, and the refund is not confirmed yet. */
  owedBack: z.boolean(),
  providerRef: z.string().nullable(),
  createdAt: instant,
  /** Only while a checkout is open. */
  checkoutUrl: z.string().optional(),
  // A bank order has these only while its goal takes money.
  ...bankDetails.partial().shape,
})
export type Payment = z.infer<typeof payment>

export const paymentsQuery = pageQuery.extend({
  ...returnQuery.shape,
  goalId: id.optional(),
  status: paymentStatus.optional(),
})

export const paymentOptions = z.object({
  methods: z.array(z.enum(PAYMENT_METHODS)),
  /** A fraction of the funds' value, for a year. */
  annualFeeRate: z.string(),
  minInvestmentCzk: money,
  /** The server's Prague day, from which the app works out coming dates. */
  today: z.string(),
})
export type PaymentOptions = z.infer<typeof paymentOptions>

/** A row of the staff queue of money that came too late. */
export const latePayment = z.object({
  id: z.string(),
  userId: z.string(),
  email: z.string(),
  method: payment.shape.method,
  amountCzk: money,
  providerRef: z.string().nullable(),
  paidLateAt: instant,
  /** When the checkout last accepted our request to refund it. */
  refundAskedAt: instant.nullable(),
})
export type LatePayment = z.infer<typeof latePayment>
