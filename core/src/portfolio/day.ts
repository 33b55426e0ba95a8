import type { Day } from '../calendar/days.ts'
import { netDeposits } from '../ledger/balances.ts'
import { type Money, type Share, unitsText } from '../money/amounts.ts'
import { sum } from '../money/decimal.ts'
import { begin, type Book, type Desk, end, post } from './book.ts'
import { accrue } from './fee.ts'
import { applyFundEvent, type FundEvent } from './fund-events.ts'
import { closeMonth, recordGain } from './history.ts'
import { accrueInterest, creditInterest } from './interest.ts'
import { finishInvesting, rebalance } from './investing.ts'
import { type Movement, takesMoney } from './movement.ts'
import { fillOrders } from './orders.ts'
import {
  chargeMonthlyFee,
  sellAroundUnpriced,
  settle,
  sweepIntoClosing,
} from './raising.ts'
import { type Split, unitsAfter } from './splits.ts'
import { holdingValues, type Quotes } from './valuation.ts'

/** What holds for every goal on one day. */
export interface DayRules {
  feeRate: Share
  interestRate: Share
  driftThreshold: Share
  /** What each trade loses to the spread. Only a backtest sets it above 0. */
  tradeCost: Share
  /** Goals are still valued and the fee accrues, but nothing trades. */
  halted: boolean
  endsMonth: boolean
  splits: readonly Split[]
  fundEvents?: readonly FundEvent[]
}

/** All that decides what a day with no trade does to a book. */
export interface PastDay extends Pick<DayRules, 'feeRate' | 'interestRate'> {
  day: Day
  quotes: Quotes
}

function applySplit(book: Book, desk: Desk, split: Split): void {
  const { isin } = split
  const holding = book.holdings.find(own => own.isin === isin)
  if (!holding) return
  const [before, after] = [holding.units, unitsAfter(holding.units, split)]
  const reason = {
    type: 'split',
    isin,
    unitsBefore: unitsText(before),
    unitsAfter: unitsText(after),
  } as const
  const movement = begin(book, desk, { amount: 0n, reason })
  post(book, desk, movement, {
    kind: 'split',
    amount: 0n,
    isin,
    units: after - before,
  })
  end(book, desk, movement, 'done')
  for (const order of book.movements.flatMap(open => open.orders)) {
    if (order.isin !== isin || order.units === null) continue
    order.units = unitsAfter(order.units, split)
    desk.changes.orders.add(order)
  }
}

/** Fills what is due at this day's closes, and completes what that allows. */
export function trade(book: Book, desk: Desk, cost: Share): void {
  for (const movement of book.movements) {
    fillOrders(book, desk, movement, cost)
    if (takesMoney(movement)) sellAroundUnpriced(book, desk, movement)
    else if (movement.orders.length === 0) finishInvesting(book, desk, movement)
  }
  const isDue = (movement: Movement): boolean =>
    takesMoney(movement) &&
    movement.status === 'trading' &&
    movement.orders.length === 0 &&
    movement.createdOn <= desk.day
  // Withdrawals go last, as they may have to cover a fee that fell short.
  const due = book.movements.filter(isDue)
  due.sort(
    (a, b) => Number(a.type === 'withdrawal') - Number(b.type === 'withdrawal')
  )
  for (const movement of due) settle(book, desk, movement)
}

/**
 * What every day does to a book, trade or no trade: the fee and interest
 * accrue, and the gain is noted. Gives what each holding is worth.
 */
export function passDay(
  book: Book,
  { day, quotes, feeRate, interestRate }: PastDay
): Money[] {
  const worths = holdingValues(book, quotes)
  const funds = sum(worths)
  accrue(book.accrual, funds, feeRate)
  accrueInterest(book, day, interestRate)
  recordGain(book, day, funds + book.cash - netDeposits(book))
  return worths
}

function creditMonthlyInterest(book: Book, desk: Desk): void {
  const amount = creditInterest(book, desk, false)
  if (amount === 0n) return
  // The day has been valued already, and its gain must include this.
  book.gain += amount
  book.gains[book.gains.length - 1] = book.gain
  sweepIntoClosing(book, desk)
}

/** Takes a book through `desk.day`, the day after its `valuedOn`. */
export function runDay(book: Book, desk: Desk, rules: DayRules): void {
  if (desk.day.endsWith('-01')) {
    const month = closeMonth(book)
    if (month) desk.changes.months.push(month)
  }
  for (const split of rules.splits) applySplit(book, desk, split)
  for (const event of rules.fundEvents ?? []) applyFundEvent(book, desk, event)
  if (!rules.halted && book.movements.length > 0)
    trade(book, desk, rules.tradeCost)

  const worths = passDay(book, { ...rules, day: desk.day, quotes: desk.quotes })
  if (rules.endsMonth) creditMonthlyInterest(book, desk)
  if (!rules.halted) rebalance(book, desk, rules.driftThreshold, worths)
  if (rules.endsMonth) chargeMonthlyFee(book, desk)
}
