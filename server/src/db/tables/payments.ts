import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'

export interface PaymentTables {
  /** Once paid, it shares its id with its deposit in `movements`. */
  payments: {
    id: string
    userId: string
    goalId: string
    method: 'card' | 'bank_order' | 'pay_later' | 'standing_order'
    amount: Money
    status: 'created' | 'pending' | 'paid' | 'failed' | 'refunded'
    providerRef: string | null
    createdAt: Date
  }
  recurringPlans: {
    id: string
    userId: string
    goalId: string
    amount: Money
    frequency: 'weekly' | 'monthly'
    dayOfPeriod: number
    method: 'card' | 'standing_order'
    status: 'active' | 'paused' | 'cancelled'
    nextRunAt: Day
    createdAt: Date
  }
}
