import type { Day } from '@autoinvest/core/calendar/days'
import type { Entry } from '@autoinvest/core/ledger/entry'
import type { Money, Price, Units } from '@autoinvest/core/money/amounts'
import type { Brake } from '@autoinvest/core/portfolio/brake'
import type { Split } from '@autoinvest/core/portfolio/day'
import type {
  ClosedMonth,
  DailyGains,
} from '@autoinvest/core/portfolio/history'
import type {
  Movement,
  Order,
  Reason,
} from '@autoinvest/core/portfolio/movement'
import type { Generated } from 'kysely'

import type { Json } from './columns.ts'

interface OfGoal {
  userId: string
  goalId: string
}

/** ISIN, units and cost, the numbers as scaled integers. */
export type StoredHolding = [string, string, string]
/** Day, then haléře paid in, taken out and charged. */
export type StoredFlow = [Day, string, string, string]

interface StoredMonth {
  holdings: Json<StoredHolding[]>
  flows: Json<StoredFlow[]>
  gains: DailyGains
}

/** What a day's run used, frozen when it began. */
export interface StoredRunMarket {
  /** ISIN, the close's day, the close, the rate's day and the rate. */
  quotes: [string, Day, string, Day, string][]
  modelIds: string[]
  feeRate: string
  driftThreshold: string
  halted: boolean
  brake: Brake
  splits: Split[]
}

export interface BookTables {
  books: OfGoal &
    StoredMonth & {
      cash: Money
      deposited: Money
      withdrawn: Money
      fees: Money
      opening: Money
      gain: Money
      accrued: bigint
      carried: bigint
      valueDays: Money
      feeDays: number
      valuedOn: Day
      /** Closed or deleted, and all its months are closed: the run skips it. */
      retired: Generated<boolean>
      /** With the next two, the target that it was last brought to. */
      alignedModel: string | null
      alignedBrake: number
      alignedLanding: number
    }
  /** A view of `books`. */
  holdings: OfGoal & { isin: string; units: Units; cost: Money }
  goalMonths: OfGoal & Omit<ClosedMonth, keyof StoredMonth> & StoredMonth
  /** `goalMonths` in short; see `features/books/month-ends.ts`. */
  goalTrails: { goalId: string; trail: string }
  ledger: OfGoal & Entry & { id: Generated<bigint> }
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
    status: 'requested' | 'approved' | 'paid' | 'rejected' | 'cancelled'
    iban: string
    requestedAt: Date
    settlesOn: Day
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
  /** Goals that the run is behind on. */
  runFailures: { goalId: string; date: Day; message: string }
}
