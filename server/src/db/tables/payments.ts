import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import type { Generated } from 'kysely'

export interface PaymentTables {
  /** Once paid, it shares its id with its deposit in `movements`. */
  payments: {
    id: string
    userId: string
    /** Null pays all goals, by their shares. */
    goalId: string | null
    method: 'card' | 'bank_order' | 'pay_later' | 'standing_order' | 'employer'
    amount: Money
    status: 'created' | 'pending' | 'paid' | 'failed' | 'refunded'
    providerRef: string | null
    planId: string | null
    failure: 'refused' | 'expired' | 'cancelled' | null
    /** When to send its charge or its refund to the checkout. */
    askAt: Date | null
    /** Paid after it had failed: owed back until it is `refunded`. */
    paidLateAt: Date | null
    refundAskedAt: Date | null
    createdAt: Date
  }
  recurringPlans: {
    id: string
    userId: string
    /** Null pays all goals, by their shares. */
    goalId: string | null
    amount: Money
    frequency: 'weekly' | 'monthly'
    dayOfPeriod: number
    method: 'card' | 'standing_order'
    status: 'active' | 'paused' | 'cancelled'
    nextRunAt: Day
    /** A standing order owes nothing from before this day. Null: since it was made. */
    awaitedFrom: Day | null
    /** When to look again whether a standing order has stopped coming. */
    checkOn: Generated<Day>
    /** The day of its latest instalment, unless that one failed. */
    lastRunOn: Day | null
    /** Set when it ended with its goal, and so may come back. */
    statusBeforeEnd: 'active' | 'paused' | null
    /** Card charges that have failed in a row. */
    failedCharges: Generated<number>
    /** The checkout keeps the card, under the plan's id. */
    cardSaved: Generated<boolean>
    createdAt: Date
  }
}
