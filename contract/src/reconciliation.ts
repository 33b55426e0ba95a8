import * as z from 'zod'

import {
  amount,
  day,
  decimal,
  instant,
  money,
  positiveAmount,
} from './common.ts'
import { staffReason } from './staff.ts'
import { says } from './text.ts'
import { TRANSFER_STATUSES, transferAssignment } from './transfers.ts'

const text = z.object({ cs: z.string(), en: z.string() })

const way = z.object({
  id: z.string(),
  label: text,
  /** The fields that it needs besides a reason, with the values to start from. */
  asks: z.object({
    variableSymbol: z.string().optional(),
    amountCzk: z.string().optional(),
  }),
})
export type BookingWay = z.infer<typeof way>

const difference = z.object({
  /** Changes with its size, so that nobody books what they have not seen. */
  id: z.string(),
  kind: z.string(),
  amountCzk: money.nullable(),
  isin: z.string().nullable(),
  units: decimal.nullable(),
  since: day,
  ageDays: z.number(),
  title: text,
  cause: text,
  ways: z.array(way),
})
export type Difference = z.infer<typeof difference>

export const reconciliation = z.object({
  today: day,
  /** The latest statement with balances. */
  statement: z.object({ date: day, closingCzk: money }).nullable(),
  /** What the ledger says that the bank holds now. */
  bankCzk: money,
  acquirerCzk: money,
  feesCzk: money,
  houseCzk: money,
  /** Oldest first. */
  differences: z.array(difference),
})
export type Reconciliation = z.infer<typeof reconciliation>

export const differenceBooking = z.object({
  differenceId: z.string().max(200),
  way: z.string().max(100),
  reason: staffReason,
  variableSymbol: transferAssignment.shape.variableSymbol.optional(),
  amountCzk: amount.optional(),
})

export const newSignOff = z.object({
  /** The ids of the differences that the signer saw. */
  seen: z.array(z.string().max(200)).max(5000).default([]),
  /** Needed while any is open. */
  note: staffReason.optional(),
})

export const signOff = z.object({
  id: z.string(),
  date: day,
  at: instant,
  signedBy: z.string(),
  note: z.string(),
  /** The page as it stood. */
  report: reconciliation,
})
export type SignOff = z.infer<typeof signOff>

export const bankLine = z.object({
  id: z.string(),
  date: day,
  /** Negative for money out. */
  amount: money,
  currency: z.string(),
  name: z.string(),
  variableSymbol: z.string().nullable(),
  status: z.enum(TRANSFER_STATUSES),
  /** What it settled, or staff's reason. */
  note: z.string().nullable(),
})
export type BankLine = z.infer<typeof bankLine>

export const ledgerPeriod = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: says({
      cs: 'Období nemůže skončit dřív, než začne.',
      en: 'The period cannot end before it begins.',
    }),
  })

export const cardPayout = z.object({ chargeCzk: amount })
export const sandboxDebit = z.object({ amountCzk: positiveAmount })
