import { type Day, monthOf } from '../calendar/days.ts'
import { type Holding, netDeposits } from '../ledger/balances.ts'
import type { Money, Share } from '../money/amounts.ts'
import type { Book, Desk } from './book.ts'
import type { DayRules, PastDay } from './day.ts'
import { accrue } from './fee.ts'
import { recordGain } from './history.ts'
import { accrueInterest } from './interest.ts'
import { hasDrifted, type Line, linesOf, totalOf } from './planner.ts'
import { quickValuer } from './quick-worth.ts'
import { isSameRecipe, type Target } from './target.ts'
import { holdingValue } from './valuation.ts'

/** The part of a book that tells whether a day has work for it. */
export interface Glance extends Pick<
  Book,
  'valuedOn' | 'cash' | 'alignedTo' | 'opening' | 'flows'
> {
  holdings: Pick<Holding, 'isin' | 'units'>[]
  /** Something is under way. */
  isBusy: boolean
}

/** A day that charges the fee, closes a month or splits or ends a fund has work for every goal. */
export const concernsAll = (day: Day, rules: DayRules): boolean =>
  rules.endsMonth ||
  day.endsWith('-01') ||
  rules.splits.length > 0 ||
  !!rules.fundEvents?.length

/** Whether a rebalance would find nothing to do. */
export const isOnTarget = (
  goal: Pick<Book, 'alignedTo' | 'cash'>,
  lines: readonly Line[],
  target: Target,
  threshold: Share
): boolean =>
  isSameRecipe(goal.alignedTo, target) &&
  (target.crowns > 0n || goal.cash === 0n) &&
  !hasDrifted(lines, threshold)

/**
 * The goal's value if its day is quiet, which means that `runDay` would do no
 * more than `passDay`, and that can be done later. Otherwise null.
 */
export function valueIfQuiet(
  goal: Glance,
  { day, quotes, target }: Pick<Desk, 'day' | 'quotes' | 'target'>,
  rules: DayRules
): Money | null {
  if (
    goal.isBusy ||
    concernsAll(day, rules) ||
    monthOf(goal.valuedOn) !== monthOf(day)
  )
    return null
  const values = new Map<string, Money>()
  for (const holding of goal.holdings)
    values.set(holding.isin, holdingValue(holding, quotes))
  const lines = linesOf(target, values, goal.cash)
  return rules.halted || isOnTarget(goal, lines, target, rules.driftThreshold)
    ? totalOf(lines)
    : null
}

/** `passDay` for each of these days that the book still lacks, for every goal on a month's last day. */
export function passQuietDays(book: Book, days: readonly PastDay[]): void {
  const valueAt = quickValuer(book.holdings)
  const gainWithoutFunds = book.cash - netDeposits(book)
  for (const { day, quotes, feeRate, interestRate } of days) {
    if (day <= book.valuedOn) continue
    const funds = valueAt(quotes)
    accrue(book.accrual, funds, feeRate)
    accrueInterest(book, day, interestRate)
    recordGain(book, day, funds + gainWithoutFunds)
  }
}
