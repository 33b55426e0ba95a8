import type { Day } from '@autoinvest/core/calendar/days'
import type { Mend } from '@autoinvest/core/correcting/mend'
import type { Money, Units } from '@autoinvest/core/money/amounts'
import type { FundEvent } from '@autoinvest/core/portfolio/fund-events'

import type { Json } from './columns.ts'

interface OfClient {
  correctionId: string
  userId: string
}

export interface CorrectionTables {
  corrections: {
    id: string
    mend: Json<Mend>
    /** The first day that was run with the wrong figure, if any was. */
    firstDay: Day | null
    reason: string
    createdAt: Date
  }
  /** The clients whom a correction has yet to reach. */
  correctionsDue: OfClient
  /** What a correction did to a goal's value and accrued fee, and what it did not take back. */
  correctedGoals: OfClient & {
    goalId: string
    change: Money
    accrued: bigint
    waived: Money
  }
  /** What a correction adds to an earlier entry, for the tax lots. With no entry, it is a late split. */
  restatements: OfClient & {
    goalId: string
    entryId: bigint | null
    date: Day
    isin: string
    units: Units
    amount: Money
  }
  /** The run of its day applies it. */
  fundEvents: {
    id: string
    isin: string
    date: Day
    event: Json<FundEvent>
    reason: string
  }
}
