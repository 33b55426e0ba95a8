import type { DipDocument } from '@autoinvest/contract/dip'
import type { Day } from '@autoinvest/core/calendar/days'
import type { DipLimits } from '@autoinvest/core/dip/relief'
import type { Money } from '@autoinvest/core/money/amounts'
import type { Generated } from 'kysely'

export interface DipTables {
  dipLimits: DipLimits
  /** A client has at most one that has not ended. */
  dipContracts: {
    id: string
    userId: string
    acceptedAt: Date
    openedOn: Day
    unlocksOn: Day | null
    endedOn: Day | null
    employerSymbol: string
    /** Her pick. The `symbols` view says where the money really goes. */
    employerGoalId: string
    /** Its certificates are right up to this year. */
    certifiedFor: number
    remindedIn: Generated<number>
  }
  /** What she deducts for other retirement products, from a year on. */
  dipElsewhere: { userId: string; year: number; amount: Money }
  dipDocuments: {
    id: string
    userId: string
    dipId: string
    kind: DipDocument['kind']
    year: number
    /** The two totals that it states. */
    own: Money
    employer: Money
    createdAt: Date
    file: Uint8Array
  }
}
