import * as z from 'zod'

import { id, instant, money, pageQuery } from './common.ts'
import { staffReason } from './staff.ts'

export const PAYMENT_FORMATS = ['pain001', 'abo'] as const
export type PaymentFormat = (typeof PAYMENT_FORMATS)[number]

const payoutHold = z.enum(['restriction', 'alert'])
export type PayoutHold = z.infer<typeof payoutHold>

export const openWithdrawal = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  goalName: z.string(),
  /** An estimate until `sold`. */
  amountCzk: money,
  all: z.boolean(),
  /** It pays out a correction in a goal that has ended. */
  ofCorrection: z.boolean(),
  sold: z.boolean(),
  approved: z.boolean(),
  /** The number of the payment file that it is in. */
  fileNumber: z.number().nullable(),
  /** The part that goes to what the client owes, and not to her account. */
  withheldCzk: money,
  /** It cannot be approved or filed until a queued reversal is decided. */
  reversalWaits: z.boolean(),
  /** What else keeps it from being approved or filed. */
  hold: payoutHold.nullable(),
  /** The heir or bailiff whom it pays. */
  payeeName: z.string().nullable(),
  requestedAt: instant,
  settlesOn: z.string(),
})
export type OpenWithdrawal = z.infer<typeof openWithdrawal>

export const withdrawalRejection = z.object({
  reason: staffReason,
  /** Needed once it is in a payment file: staff have seen the bank refuse it. */
  refusedByBank: z.boolean().default(false),
})

const totals = z.array(z.object({ currency: z.string(), amount: money }))

/** A payout that came back, and waits for its client to give another account. */
export const bouncedPayout = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  amountCzk: money,
  date: z.string(),
})
export type BouncedPayout = z.infer<typeof bouncedPayout>

export const payoutResending = z.object({ reason: staffReason })

export const duePayments = z.object({
  count: z.number(),
  totals,
  /** How many of them an ABO file can carry. */
  aboCount: z.number(),
  halted: z.boolean(),
  bounced: z.array(bouncedPayout),
})
export type DuePayments = z.infer<typeof duePayments>

export const newPaymentFile = z.object({
  format: z.enum(PAYMENT_FORMATS).default('pain001'),
})

export const paymentFile = z.object({
  id: z.string(),
  number: z.number(),
  name: z.string(),
  createdAt: instant,
  count: z.number(),
  totals,
  status: z.enum(['made', 'downloaded', 'paid']),
  /** Its payments that are not yet marked paid. */
  unpaid: z.number(),
})
export type PaymentFile = z.infer<typeof paymentFile>

export const filedPayment = z.object({
  id: z.string(),
  /** Null for a transfer that goes back to its sender, and for the dealer's fees. */
  clientId: z.string().nullable(),
  /** It takes fees to the dealer's own account. */
  sweep: z.boolean(),
  name: z.string(),
  iban: z.string(),
  variableSymbol: z.string().nullable(),
  amount: money,
  currency: z.string(),
  /** What went to the client's debt, on top of `amount`. */
  withheldCzk: money,
  status: z.enum(['filed', 'paid', 'refused', 'bounced']),
})
export type FiledPayment = z.infer<typeof filedPayment>

export const filedPaymentsQuery = pageQuery.extend({ fileId: id.optional() })
