import type { Locale } from '@autoinvest/contract/text'
import type { Generated } from 'kysely'

import type { Json } from './columns.ts'

export type KycStatus = 'none' | 'pending_review' | 'approved' | 'rejected'

export interface ClientTables {
  settings: { key: string; value: Json<unknown> }
  users: {
    id: string
    email: string
    phone: string
    passwordHash: string
    kycStatus: Generated<KycStatus>
    riskScore: number | null
    biometricsEnabled: Generated<boolean>
    locale: Generated<Locale>
    createdAt: Date
  }
  kycProfiles: {
    userId: string
    fullName: string
    /** Encrypted. */
    birthNumber: string
    address: string
    /** Encrypted. */
    idDocNumber: string
    iban: string
    submittedAt: Date
    reviewedBy: string | null
    reviewedAt: Date | null
  }
  confirmations: { tokenHash: string; userId: string; expiresAt: Date }
  idempotencyKeys: {
    userId: string
    key: string
    fingerprint: string
    reply: Json<unknown> | null
    createdAt: Date
  }
  notices: {
    id: string
    userId: string
    key: string
    kind: string
    facts: Json<Record<string, string>>
    createdAt: Date
  }
}
