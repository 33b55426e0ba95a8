import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import type { Family } from '@autoinvest/core/portfolio/fund'
import type { Generated } from 'kysely'

export interface GoalTables {
  questionnaireAnswers: {
    userId: string
    questionId: number
    answer: number
    answeredAt: Date
  }
  /** Its model is the current version for its family and risk level. */
  goals: {
    id: string
    userId: string
    name: string
    type: 'reserve' | 'house' | 'retirement' | 'other'
    targetAmount: Money | null
    targetDate: Day | null
    family: Generated<Family>
    riskLevel: number
    brake: Generated<boolean>
    landing: Generated<boolean>
    crownTenths: Generated<number>
    /** What she means to pay and has not set up. */
    plannedMonthly: Money | null
    plannedInitial: Money | null
    plannedOn: Day | null
    /** The DIP contract that it was made under. It never changes. */
    dipId: string | null
    status: Generated<'active' | 'closed'>
    variableSymbol: string
    createdAt: Date
    deletedAt: Date | null
  }
}
