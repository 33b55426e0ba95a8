import * as z from 'zod'

import { day, instant, money, page } from './common.ts'
import { declaration } from './declarations.ts'
import { details, emailForm } from './details.ts'
import { acceptances } from './documents.ts'
import { accountForm } from './identity.ts'
import { KYC_STATUSES } from './profile.ts'
import { staffReason } from './staff.ts'
import { says } from './text.ts'

const foundClient = z.object({
  id: z.string(),
  email: z.string(),
  fullName: z.string().nullable(),
  kycStatus: z.enum(KYC_STATUSES),
})
export type FoundClient = z.infer<typeof foundClient>

export const MIN_SEARCH_LENGTH = 2

export const clientSearch = z.object({
  q: z
    .string()
    .trim()
    .min(
      MIN_SEARCH_LENGTH,
      says({
        cs: 'Zadejte aspoň dva znaky.',
        en: 'Enter at least two characters.',
      })
    )
    .max(254),
})

/** `more` asks for a narrower search. */
export const foundClients = z.object({
  items: z.array(foundClient),
  more: z.boolean(),
})
export type FoundClients = z.infer<typeof foundClients>

/** `id` is what its approve and reject routes take. */
const waitingReview = z.object({
  id: z.string(),
  userId: z.string(),
  email: z.string(),
  fullName: z.string(),
  submittedAt: instant,
})
export type WaitingReview = z.infer<typeof waitingReview>

export const REVIEW_QUEUES = [
  'identities',
  'iban-changes',
  'detail-changes',
] as const

export const waitingReviews = page(waitingReview)

export const clientFile = z.object({
  id: z.string(),
  email: z.string(),
  phone: z.string(),
  kycStatus: z.enum(KYC_STATUSES),
  riskScore: z.int().nullable(),
  createdAt: instant,
  identity: z
    .object({
      fullName: z.string(),
      birthNumber: z.string(),
      /** Null where the number leaves the century in doubt. */
      birthDate: z.string().nullable(),
      address: z.string(),
      idDocNumber: z.string(),
      expiresOn: z.string().nullable(),
      iban: z.string(),
      submittedAt: instant,
      rejection: z.string().nullable(),
    })
    .nullable(),
  /** The account that waits for a check. */
  newIban: z.string().nullable(),
  /** The name and document that wait for a check. */
  newDetails: z
    .object({
      fullName: z.string(),
      idDocNumber: z.string(),
      expiresOn: z.string(),
    })
    .nullable(),
  newEmail: details.shape.newEmail,
  closedAt: instant.nullable(),
  declaration,
  /** Her latest questionnaire. Questions and answers are numbered from 1. */
  answers: z.array(z.object({ questionId: z.int(), answer: z.int() })),
  acceptedDocuments: acceptances.shape.items,
  /** What waits for a decision. */
  reviews: z.array(
    waitingReview
      .pick({ id: true, submittedAt: true })
      .extend({ queue: z.enum(REVIEW_QUEUES) })
  ),
  /** What the bank took back and her goals could not cover. */
  owedCzk: money,
  goals: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      variableSymbol: z.string(),
      status: z.enum(['active', 'closed', 'deleted']),
      valueCzk: money,
    })
  ),
})
export type ClientFile = z.infer<typeof clientFile>

export const clientNotice = z.object({
  id: z.string(),
  createdAt: instant,
  title: z.string(),
  text: z.string(),
})
export type ClientNotice = z.infer<typeof clientNotice>

export const holdingsQuery = z.object({ date: day })

export const approval = z.object({
  /** Of the details that were looked at, so that newer ones are not decided unseen. */
  submittedAt: z.iso.datetime().optional(),
})

/** `reason` says how the client proved who she is. */
export const newMailbox = emailForm.extend({ reason: staffReason })

export const newPayoutAccount = accountForm.extend({ reason: staffReason })

export const rejection = approval.extend({ reason: staffReason })
