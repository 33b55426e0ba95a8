import type { Generated } from 'kysely'

import type { Json } from './columns.ts'

export interface StaffTables {
  staff: {
    id: string
    email: string
    passwordHash: string
    /** Encrypted. */
    totpSecret: string
    /** The half-minute of the last code used. Only a later one signs in. */
    totpStep: Generated<number>
    createdAt: Date
    /** The row stays, so that the audit trail keeps its names. */
    removedAt: Date | null
  }
  staffSessions: {
    id: string
    staffId: string
    tokenHash: string
    expiresAt: Date
  }
  /** What the rate limits have counted, by minute since 1970. */
  requestCounts: { minute: number; key: string; hits: number }
  auditTrail: {
    id: Generated<bigint>
    /** Null for the command line. */
    staffId: string | null
    action: string
    subject: string
    detail: Json<Record<string, unknown>>
    at: Date
  }
  /** The clients and goals that an entry touched. */
  auditLinks: { entryId: bigint; userId: string; goalId: string | null }
}
