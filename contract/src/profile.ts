import * as z from 'zod'

import { instant } from './common.ts'
import { LOCALES } from './text.ts'

export const KYC_STATUSES = [
  'none',
  'pending_review',
  'approved',
  'rejected',
] as const
export type KycStatus = (typeof KYC_STATUSES)[number]

export const profile = z.object({
  id: z.string(),
  email: z.string(),
  phone: z.string(),
  fullName: z.string().nullable(),
  address: z.string().nullable(),
  kycStatus: z.enum(KYC_STATUSES),
  /** Why staff rejected the identity check. */
  kycRejection: z.string().nullable(),
  maskedIban: z.string().nullable(),
  /** Null until the questionnaire is answered. */
  riskScore: z.int().nullable(),
  /** On any of the client's phones or browsers. */
  biometricsEnabled: z.boolean(),
  locale: z.enum(LOCALES),
  /** She registered in it or picked it. Otherwise the app keeps the device's. */
  localeChosen: z.boolean(),
  createdAt: instant,
})
export type Profile = z.infer<typeof profile>

export const profileChange = z.object({ locale: z.enum(LOCALES) })
export type ProfileChange = z.infer<typeof profileChange>
