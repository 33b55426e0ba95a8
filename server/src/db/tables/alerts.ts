import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import type { Generated } from 'kysely'

export interface AlertTables {
  /** A year in which a client sold for more than fees, here or elsewhere. */
  taxYears: { year: number; userId: string; soldElsewhere: Generated<Money> }
  /** A goal that was off track when it was last looked at, or has not recovered since she was told. */
  goalsBehind: { goalId: string; since: Day; told: boolean }
  /** Clients who may have to be told something, until a worker has looked. */
  alertChecks: {
    subject: 'goals' | 'outlooks' | 'fall' | 'payments' | 'sales' | 'year'
    userId: string
  }
}
