import type { AuditAction } from '@autoinvest/contract/audit-words'
import type { Shown } from '@autoinvest/contract/proposals'
import { STAFF_ROLES, type StaffRole } from '@autoinvest/contract/staff-roles'

import type { Context } from '../context.ts'

/** What a route under `/staff` declares in its `config`. */
export interface StaffAction {
  /** Who may, besides admins. */
  roles: readonly StaffRole[]
  /** The entries that it can write to the audit trail. */
  audits: readonly AuditAction[]
  /** Where a colleague must agree; `addTwoPersonRoute` fills it in. */
  colleague?: (sent: Sent) => Prepared
}

/** A request's path parameters and body, as they were sent. */
export interface Sent {
  params: unknown
  body: unknown
}

export interface Prepared {
  show: (ctx: Context) => Promise<Shown | null>
  run: (ctx: Context, staffId: string) => Promise<unknown>
}

export const staffAction = (
  roles: StaffAction['roles'],
  ...audits: AuditAction[]
): { staff: StaffAction } => ({ staff: { roles, audits } })

/** For what every role may read, unaudited. */
export const STAFF_READS = staffAction(STAFF_ROLES)

/** A route that declares nothing is closed to all but admins. */
export const mayDo = (
  role: StaffRole,
  action: StaffAction | undefined
): boolean => role === 'admin' || !!action?.roles.includes(role)
