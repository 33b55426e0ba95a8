import type { Month } from '@autoinvest/core/calendar/days'
import type { Generated } from 'kysely'

export interface StatementTables {
  statements: {
    id: string
    userId: string
    month: Month
    createdAt: Date
    file: Uint8Array
  }
  /** The months whose clients have been put into batches. */
  statementMonths: { month: Month }
  /** Clients whose statement of a month has yet to be made. */
  statementBatches: {
    id: Generated<bigint>
    month: Month
    userIds: string[]
    notBefore: Date
  }
}
