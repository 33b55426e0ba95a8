import * as z from 'zod'

import { id, instant, money, positiveAmount } from './common.ts'
import { staffReason } from './staff.ts'
import { says } from './text.ts'

/** Why a transfer waits for staff. */
const QUEUE_REASONS = [
  'reversal',
  'possible_duplicate',
  'possible_bounce',
  'return_bounced',
  'foreign_currency',
  'under_minimum',
  'over_maximum',
  'not_whole_crowns',
  'conflicting_symbols',
  'unknown_symbol',
  'goal_closed',
  'kyc_not_approved',
  'restricted',
] as const
export type QueueReason = (typeof QUEUE_REASONS)[number]

/** `returned` and `booked` are decisions; the money leaves in a payment file. */
export const TRANSFER_STATUSES = [
  'credited',
  'queued',
  'returned',
  'booked',
  'repaid',
  'reversed',
  /** The house's, or a duplicate. */
  'dismissed',
  /** It paid a filed payment, a trade or card payments. */
  'settled',
  /** A debit that matches nothing. */
  'unexplained',
  /** A debit from before any was stored, which the opening balance takes in. */
  'earlier',
] as const
export type TransferStatus = (typeof TRANSFER_STATUSES)[number]

/** Something earlier that a reversal may undo, or that a transfer may repeat. */
const relatedTransfer = z.object({
  id: z.string(),
  date: z.string(),
  variableSymbol: z.string().nullable(),
  bankId: z.string(),
  /** The client whose goal it went to or came from, or else the sender. */
  name: z.string(),
})
export type RelatedTransfer = z.infer<typeof relatedTransfer>

/** A client whose goal could not cover a deposit that the bank took back. */
export const debtor = z.object({
  id: z.string(),
  email: z.string(),
  fullName: z.string().nullable(),
  owedCzk: money,
})
export type Debtor = z.infer<typeof debtor>

export const relatedTransfers = z.object({
  twins: z.array(relatedTransfer),
  originals: z.array(relatedTransfer),
  /** The clients whose debt it could repay. */
  debtors: z.array(debtor),
  /** The open goals of clients whose verified account sent it. */
  senderGoals: z.array(
    z.object({
      variableSymbol: z.string(),
      goalName: z.string(),
      clientName: z.string(),
    })
  ),
})
export type RelatedTransfers = z.infer<typeof relatedTransfers>

export const queuedTransfer = z.object({
  id: z.string(),
  kind: z.enum(['credit', 'credit_reversal', 'debit_reversal']),
  reason: z.enum(QUEUE_REASONS),
  date: z.string(),
  amount: money,
  currency: z.string(),
  variableSymbol: z.string().nullable(),
  bankId: z.string(),
  senderIban: z.string().nullable(),
  senderName: z.string(),
  message: z.string(),
  importedAt: instant,
  canAssign: z.boolean(),
  canReturn: z.boolean(),
  canRepay: z.boolean(),
  /** The charge that would make it the acquirer's payout of whole days, if it can be one. */
  cardChargeCzk: money.nullable(),
  /** It is a reversal, or may be a payment of ours that came back. */
  canBook: z.boolean(),
})
export type QueuedTransfer = z.infer<typeof queuedTransfer>

const variableSymbol = z
  .union([z.string().max(30), z.int()])
  .transform(typed => String(typed).replace(/\s/g, ''))
  .refine(
    digits => /^0*\d{0,10}$/.test(digits),
    says({
      cs: 'Variabilní symbol má nejvýše 10 číslic.',
      en: 'A variable symbol has at most 10 digits.',
    })
  )

/** A goal is named by its variable symbol, as staff and savers know it. */
export const transferAssignment = z.object({ variableSymbol })
/** Only a return that came back takes an account; any other goes to its sender. */
export const transferReturn = z
  .object({ iban: z.string().max(60).optional() })
  .nullish()
export const reversalBooking = z.object({ originalId: id })
export const debtRepayment = z.object({ clientId: id })
export const debtClosing = z.object({ reason: staffReason })
export const transferDismissal = z.object({ reason: staffReason })

export const symbolOwner = z.object({
  clientName: z.string(),
  goalName: z.string(),
  /** The transfer came from this client's verified account. */
  fromVerifiedAccount: z.boolean(),
})
export type SymbolOwner = z.infer<typeof symbolOwner>

export const sandboxTransfer = z.object({
  variableSymbol: variableSymbol.nullish(),
  amountCzk: positiveAmount,
  /** Without one, each call is another transfer. */
  bankId: z.union([z.string().max(100), z.int()]).nullish(),
  /** Plays the bank taking a credit back. */
  reversal: z.boolean().default(false),
})

export const transferOutcome = z.object({
  status: z.enum(['credited', 'queued', 'duplicate']),
  reason: z.enum(QUEUE_REASONS).nullable(),
  paymentId: z.string().nullable(),
})
export type TransferOutcome = z.infer<typeof transferOutcome>
