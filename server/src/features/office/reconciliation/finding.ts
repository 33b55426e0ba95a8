import type { Text } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import { showDate } from '@autoinvest/core/calendar/display'
import type { Money, Units } from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'

import type { Context } from '../../../context.ts'
import type { Touched } from '../../people/staff/touched.ts'

/** What staff give when they book a difference. */
export interface BookingInput {
  reason: string
  variableSymbol?: string
  amountCzk?: Money
}

/** One way to put a difference into the books. */
export interface Way {
  /** Unique within its difference. */
  id: string
  label: Text
  /** The fields that it needs besides a reason, with the values to start from. */
  asks?: { variableSymbol?: string; amountCzk?: string }
  /**
   * Runs in a transaction with the transfers locked, just after the difference
   * was found again. The caller audits it, with the clients that it gives.
   */
  book: (ctx: Context, input: BookingInput) => Promise<Touched | void>
}

/** Something on which the books and the outside world disagree. */
export interface Finding {
  /** Such as `unknown_debit`. */
  kind: string
  /** Tells it from others of its kind, and stays the same while it is open. */
  key: string
  since: Day
  amount?: Money
  isin?: string
  units?: Units
  title: Text
  /** The likely cause, and what to do. */
  cause: Text
  /** None if only a file can clear it. */
  ways: Way[]
}

/** Runs on each look at the page, Today and the metrics, so it only reads, and reads little. */
export type Source = (ctx: Context) => Promise<Finding[]>

interface Show {
  money: (amount: Money) => string
  day: (day: Day) => string
}

const showIn = (language: keyof Text): Show => ({
  money: amount => showMoney(amount, language),
  day: day => showDate(day, language, 'day'),
})

/** Amounts and days as each language writes them, for a finding's texts. */
export const cs: Show = showIn('cs')
export const en: Show = showIn('en')
