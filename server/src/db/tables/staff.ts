import type { ProposalStatus, Shown } from '@autoinvest/contract/proposals'
import type { StaffRole } from '@autoinvest/contract/staff-roles'
import type { Text } from '@autoinvest/contract/text'
import type { Generated } from 'kysely'

import type { Json } from './columns.ts'

export interface StaffTables {
  staff: {
    id: string
    email: string
    role: StaffRole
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
  /** Staff actions that need a colleague to agree. */
  proposals: {
    id: string
    /** The method and address of its route. */
    action: string
    input: Json<{ params: unknown; body: unknown }>
    title: Json<Text>
    shown: Json<Shown>
    /** Of the action, its input and what was shown. */
    digest: string
    status: ProposalStatus
    proposedBy: string
    proposedAt: Date
    decidedBy: string | null
    decidedAt: Date | null
    reason: string | null
  }
  /** Who uploaded the statement that brought a transfer, if it came through the console. */
  uploadedTransfers: { transferId: string; staffId: string }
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
