import * as z from 'zod'

import { instant, money } from './common.ts'
import { staffReason } from './staff.ts'

export const PAYMENT_FORMATS = ['pain001', 'abo'] as const
export type PaymentFormat = (typeof PAYMENT_FORMATS)[number]

export const openWithdrawal = z.object({
  id: z.string(),
  clientName: z.string(),
  goalName: z.string(),
  /** An estimate until `sold`. */
  amountCzk: money,
  all: z.boolean(),
  sold: z.boolean(),
  approved: z.boolean(),
  /** The number of the payment file that it is in. */
  fileNumber: z.number().nullable(),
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

export const duePayments = z.object({
  count: z.number(),
  totals,
  /** How many of them an ABO file can carry. */
  aboCount: z.number(),
  halted: z.boolean(),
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
  /** Its withdrawals that are not yet marked paid. */
  unpaid: z.number(),
})
export type PaymentFile = z.infer<typeof paymentFile>
