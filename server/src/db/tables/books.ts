import type { Day } from '@autoinvest/core/calendar/days'
import type { Account, Entry } from '@autoinvest/core/ledger/entry'
import type { Term, Totals } from '@autoinvest/core/ledger/terms'
import type { Money, Price, Units } from '@autoinvest/core/money/amounts'
import type { Brake } from '@autoinvest/core/portfolio/brake'
import type { FundEvent } from '@autoinvest/core/portfolio/fund-events'
import type { ClosedMonth } from '@autoinvest/core/portfolio/history'
import type {
  Movement,
  Order,
  Reason,
} from '@autoinvest/core/portfolio/movement'
import type { Split } from '@autoinvest/core/portfolio/splits'
import type { Generated } from 'kysely'

import type { Json } from './columns.ts'

interface OfGoal {
  userId: string
  goalId: string
}

/** Arrays of one length, with a place for each fund. */
export interface StoredHoldings {
  isins: string[]
  units: Units[]
  costs: Money[]
}

/** Arrays of one length, with a place for each flow. */
export interface StoredFlows {
  flowDates: Day[]
  flowTerms: Term[]
  flowAmounts: Money[]
}

/** An entry of the dealer's own has no client and no goal. */
type MaybeOfGoal = { [Key in keyof OfGoal]: string | null }

/** What a day's run used, frozen when it began. */
export interface StoredRunMarket {
  /** ISIN, the close's day, the close, the rate's day, the rate, and whether it is unapproved. */
  quotes: [string, Day, string, Day, string, boolean?][]
  modelIds: string[]
  feeRate: string
  /** Left out while crowns earn nothing. */
  interestRate?: string
  driftThreshold: string
  halted: boolean
  brake: Brake
  splits: Split[]
  fundEvents?: FundEvent[]
}

export interface BookTables {
  books: OfGoal &
    Totals &
    StoredHoldings &
    StoredFlows & {
      cash: Money
      opening: Money
      gain: Money
      gains: Money[]
      accrued: bigint
      carried: bigint
      valueDays: Money
      feeDays: number
      interestAccrued: bigint
      interestCarried: bigint
      crownDays: Money
      interestDays: number
      valuedOn: Day
      /** Closed or deleted, and all its months are closed: the run skips it. */
      retired: Generated<boolean>
      heldAtEnd: Json<[isin: string, units: string, cost: string][]> | null
      /** See core's `leeway.ts`. Any write but the daily run's clears it. */
      leeway: number | null
      alignedModel: string | null
      alignedBrake: number
      alignedLanding: number
      alignedCrowns: number
    }
  /** A view of `books`. */
  holdings: OfGoal & { isin: string; units: Units; cost: Money }
  goalMonths: OfGoal &
    Omit<ClosedMonth, 'holdings' | 'flows'> &
    StoredHoldings &
    StoredFlows
  /** `goalMonths` in one row a goal, for long charts. */
  goalMonthEnds: {
    goalId: string
    dates: Day[]
    worths: Money[]
    added: Money[]
    /** The saver's own money by day, for the yearly return. */
    ownDates: Day[]
    ownAmounts: Money[]
  }
  ledger: MaybeOfGoal & Entry & { id: Generated<bigint> }
  /** A view of `ledger`: what each entry adds to each of its two accounts. */
  postings: MaybeOfGoal &
    Pick<Entry, 'kind' | 'date' | 'movementId' | 'isin' | 'units'> & {
      entryId: bigint
      account: Account
      crowns: Money
    }
  /** A payment for all goals has its client's id as its goal. Only its parts move money. */
  movements: OfGoal &
    Omit<Movement, 'orders' | 'reason'> & { reason: Json<Reason> }
  orders: OfGoal &
    Omit<Order, 'fill'> & {
      filledOn: Day | null
      close: Price | null
      rate: Price | null
      rateDate: Day | null
    }
  /** Shares its id with its movement, which has the amount. */
  withdrawals: OfGoal & {
    id: string
    status:
      'requested' | 'approved' | 'paid' | 'returned' | 'rejected' | 'cancelled'
    iban: string
    requestedAt: Date
    settlesOn: Day
    /** It ended a DIP contract, which cannot be undone. */
    endsDip: Generated<boolean>
    decidedAt: Date | null
    rejection: string | null
  }
  runDays: {
    date: Day
    market: Json<StoredRunMarket>
    startedAt: Date
    finishedAt: Date | null
    goals: Generated<number>
    fills: Generated<number>
    orders: Generated<number>
  }
  /** The ranges of clients that a day's run has still to do. */
  runRanges: { date: Day; firstUser: string; lastUser: string }
  /** Goals that the run is behind on: `since` is the first failure and `date` the latest. */
  runFailures: { goalId: string; since: Day; date: Day; message: string }
}
