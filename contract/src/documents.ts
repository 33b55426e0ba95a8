import * as z from 'zod'

import { day, id, instant, unlessEmpty } from './common.ts'

/** What a client accepts. A fund's key information is only to be read. */
export const AGREEMENTS = ['terms', 'privacy', 'price_list'] as const
export const DOCUMENT_KINDS = [...AGREEMENTS, 'key_information'] as const
export type DocumentKind = (typeof DOCUMENT_KINDS)[number]

export const DOCUMENT_NOTICE_DAYS = 30
export const MAX_DOCUMENT_MB = 10

const subject = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  isin: z.string().nullable(),
  fundName: z.string().nullable(),
})
export type DocumentSubject = z.infer<typeof subject>

export const dealerDocument = subject.extend({
  id: z.string(),
  version: z.int(),
  validFrom: z.string(),
  status: z.enum(['coming', 'in_force', 'former']),
  /** The sandbox's, with no legal text in it. */
  placeholder: z.boolean(),
})
export type DealerDocument = z.infer<typeof dealerDocument>

export const about = z.object({
  name: z.string(),
  address: z.string(),
  companyId: z.string(),
  licence: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** Those in force, and those announced. */
  documents: z.array(dealerDocument),
})
export type About = z.infer<typeof about>

export const documentIds = z.array(id).max(20)
export const acceptance = z.object({ documentIds })

export const acceptances = z.object({
  items: z.array(dealerDocument.extend({ acceptedAt: instant })),
})
export type Acceptances = z.infer<typeof acceptances>

export const documentUpload = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  isin: unlessEmpty(z.string().max(12)),
  /** Left out, it is the earliest day allowed. */
  validFrom: unlessEmpty(day),
})
export type DocumentUpload = z.infer<typeof documentUpload>

export const documentShelf = z.object({
  documents: z.array(dealerDocument),
  missing: z.array(subject),
  /** The names of the settings that About us lacks. */
  missingSettings: z.array(z.string()),
})
export type DocumentShelf = z.infer<typeof documentShelf>
