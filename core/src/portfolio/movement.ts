import type { Day, Month } from '../calendar/days.ts'
import type { Mend } from '../correcting/mend.ts'
import type { Money, Units } from '../money/amounts.ts'
import type { PartCause } from './sharing.ts'
import type { Recipe } from './target.ts'
import type { Quote } from './valuation.ts'

export type OrderReason = 'deposit' | 'rebalance' | 'withdrawal' | 'fee'

export interface Order {
  id: string
  movementId: string
  isin: string
  side: 'buy' | 'sell'
  reason: OrderReason
  /** Planned while open, then what was really paid or received. */
  amount: Money
  /** Fixed in advance only for the sales of a rebalance. */
  units: Units | null
  /** Sells every unit that the goal holds when it fills. */
  whole: boolean
  /** The first day whose close it may get. */
  tradeOn: Day
  status: 'open' | 'filled' | 'rejected'
  fill: Quote | null
}

export type MovementType =
  | 'deposit'
  | 'withdrawal'
  | 'fee'
  | 'interest'
  | 'move'
  | 'rebalance'
  | 'reversal'
  | 'split'
  | 'merger'
  | 'closure'
  | 'correction'

/** `ready` is a withdrawal that has its money and waits for the payout. */
export type MovementStatus =
  'trading' | 'ready' | 'done' | 'cancelled' | 'failed'

export type RebalanceCause =
  'drift' | 'model' | 'brake' | 'landing' | 'crowns' | 'idle_cash'

/** How a fee or interest came about: average value × yearly rate × days ÷ 365. */
export interface Working {
  month: Month
  days: number
  averageValue: string
  rate: string
  /** Settled with a withdrawal, and not at the month's end. */
  final: boolean
  /** Whole haléře from outside these days: a move, a correction, or a fee left unpaid. */
  carried?: string
}

/** What one goal got of a payment for all goals. `id` is its deposit's, if it got anything. */
export interface PaidPart {
  id: string | null
  goalId: string
  amount: string
  share: string
  why: PartCause
}

/** Why a movement happened, with its inputs. Numbers are decimal strings. */
export type Reason =
  | {
      type: 'deposit'
      /** On a payment for all goals, which itself moves no money. */
      parts?: PaidPart[]
      /** On one of its parts: that payment's id and amount. */
      partOf?: string
      whole?: string
    }
  | {
      type: 'move'
      way: 'in' | 'out'
      otherGoalId: string
      /** The part of it that was plain crowns. */
      crowns: string
      /** What it added to this goal's accruals, on their scale. */
      fee: string
      interest: string
      /** Its own day, if it came after that day's run. */
      valuedOn: Day
    }
  | {
      type: 'rebalance'
      cause: RebalanceCause
      /** The target that the goal followed, and the new one. */
      from: Recipe | null
      to: Recipe | null
      /** Whether the goal had its market brake switched on. */
      brakeOn: boolean
      threshold: string
      /** Each fund, and the crowns with no ISIN: its value and target weight. */
      lines: { isin: string | null; value: string; weight: string }[]
    }
  | ({
      type: 'fee'
    } & Working)
  | ({
      type: 'interest'
      /** What these days earned, unrounded, on the scale of an `Accrual`. */
      earned: string
      /** The last of them. */
      until: Day
    } & Working)
  | {
      type: 'withdrawal'
      all: boolean
      asked: string
      feeTaken: string
      /** The last days' interest that came with taking everything. */
      interestAdded?: string
      /** A reversed deposit took its money. */
      calledOff?: true
      /** The part that went to its client's debt, and not to her account. */
      debtRepaid?: string
      /** Nobody asked: it sends on what a correction gave a goal that has ended. */
      ofCorrection?: true
      /** Staff ordered it, and it goes to someone else. */
      forced?: 'heir' | 'bailiff'
    }
  /** `deposit` is the whole of what the bank took back, if several goals share it. */
  | {
      type: 'reversal'
      asked: string
      deposit?: string
      /** A chargeback, which the card acquirer took and not the bank. */
      account?: 'acquirer'
    }
  | { type: 'split'; isin: string; unitsBefore: string; unitsAfter: string }
  | {
      type: 'merger'
      isin: string
      into: string
      unitsBefore: string
      unitsAfter: string
    }
  | { type: 'closure'; isin: string; units: string }
  | {
      type: 'correction'
      cause: Mend
      /** What it added to the goal's value, units and crowns. Any may be negative. */
      change: string
      units: { isin: string; units: string }[]
      crowns: string
    }

/** One thing that happens to a goal's money, with its orders inside. */
export interface Movement {
  id: string
  type: MovementType
  status: MovementStatus
  createdOn: Day
  /** The day on which it enters the timeline. Set once. */
  postedOn: Day | null
  amount: Money
  /** The part of the goal's cash that is set aside for it. */
  reserved: Money
  reason: Reason
  /** Its open orders. */
  orders: Order[]
}

/** Whether an open order has passed its cut-off. `tradeOn` is the close that a new one would get. */
export const isSent = (order: Pick<Order, 'tradeOn'>, tradeOn: Day): boolean =>
  order.tradeOn < tradeOn

/** Fees, withdrawals and reversals take money out; the others put it to work. */
export function takesMoney({ type }: Movement): boolean {
  return type === 'fee' || type === 'withdrawal' || type === 'reversal'
}

export function takesAll({ reason }: Movement): boolean {
  return reason.type === 'withdrawal' && reason.all
}
