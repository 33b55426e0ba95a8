import type { KycStatus } from '@autoinvest/contract/profile'
import type { Locale } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import type { ColumnType, Generated } from 'kysely'

import type { Json } from './columns.ts'

export interface ClientTables {
  settings: { key: string; value: Json<unknown> }
  users: {
    id: string
    email: string
    phone: string
    passwordHash: string
    kycStatus: Generated<KycStatus>
    riskScore: number | null
    locale: Generated<Locale>
    /** False for a client whom the sandbox made, until she picks a language. */
    localeChosen: Generated<boolean>
    /** Only what the client has switched; the rest is on. */
    noticePreferences: ColumnType<Record<string, boolean>, never, string>
    lastReadNotice: string | null
    closedAt: Date | null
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
    expiresOn: Day | null
    /** She has been reminded of that day. */
    expiryTold: Generated<boolean>
    iban: string
    submittedAt: Date
    reviewedBy: string | null
    reviewedAt: Date | null
    rejection: string | null
  }
  ibanChanges: {
    id: string
    userId: string
    iban: string
    status: Generated<
      'pending_review' | 'approved' | 'rejected' | 'replaced' | 'cancelled'
    >
    requestedAt: Date
    reviewedBy: string | null
    reviewedAt: Date | null
    rejection: string | null
  }
  registrations: {
    id: string
    email: string
    attemptId: string | null
    phone: string
    passwordHash: string
    locale: Locale
    /** The versions that were shown beside the button. */
    documentIds: string[]
    codeSignature: string
    tries: number
    expiresAt: Date
  }
  devices: { id: string; userId: string; tokenHash: string; createdAt: Date }
  /** Its times are real ones, which the sandbox does not move. */
  signIns: {
    id: string
    userId: string
    deviceId: string | null
    label: string | null
    /** How many times its refresh token has rotated. */
    generation: Generated<number>
    expiresAt: Date
    endedAt: Date | null
    changedPasswordAt: Date | null
  }
  /** Wrong passwords and mails asked for, by address, whether a client's or not. */
  tallies: { key: string; count: number; expiresAt: Date }
  passwordResets: { tokenHash: string; userId: string; expiresAt: Date }
  outbox: {
    id: Generated<bigint>
    recipient: string
    subject: string
    /** Encrypted, as it may hold a code or a link. */
    body: string
    attachmentName: string | null
    /** Base64, encrypted. */
    attachment: string | null
    tries: Generated<number>
    createdAt: Date
    /** Null once it is tried no more, and waits for staff. */
    dueAt: Date | null
    /** Why its last try failed, in the mail server's words. */
    failure: string | null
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
    /** Put in the outbox, or passed over as the client prefers. */
    mailed: Generated<boolean>
    /** It stands on Home too, and she has not dismissed it. */
    onHome: Generated<boolean>
    createdAt: Date
  }
}
