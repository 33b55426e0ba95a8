import type { Generated } from 'kysely'

import type { Json } from './columns.ts'

export interface StaffTables {
  auditTrail: {
    id: Generated<bigint>
    /** Null for the command line. */
    staffId: string | null
    action: string
    subject: string
    detail: Json<Record<string, unknown>>
    at: Date
  }
}
