import {
  type Day,
  daysBetween,
  lastDayOf,
  type Month,
  monthOf,
  shiftMonth,
} from '../calendar/days.ts'
import {
  applyEntry,
  type Balances,
  type Holding,
  netDeposits,
} from '../ledger/balances.ts'
import type { Entry } from '../ledger/entry.ts'
import {
  ownMoney,
  type Term,
  type TermSums,
  termSums,
} from '../ledger/terms.ts'
import type { Money } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'

/** One day's amount of one term of a month's sum. */
export interface Flow {
  date: Day
  term: Term
  amount: Money
}

/**
 * A goal's month so far. Each day stores its gain, not its value, because a
 * deposit or a payout leaves the gain alone: one booked before or after that
 * day's run cannot spoil it.
 */
export interface OpenMonth {
  /** The last day that has been valued and has accrued its fee. */
  valuedOn: Day
  opening: Money
  gain: Money
  /** One a day. The last belongs to `valuedOn`. */
  gains: Money[]
  /** May reach past `valuedOn`, and past its month. */
  flows: Flow[]
  /** What it held at the month's end, if that has changed before the month was closed. */
  heldAtEnd?: Holding[]
}

/** A goal's finished month. It never changes. */
export interface ClosedMonth extends TermSums {
  month: Month
  opening: Money
  closing: Money
  /** All deposits less all payouts, up to the month's end. */
  netDeposits: Money
  gains: Money[]
  flows: Flow[]
  holdings: Holding[]
}

const copyOf = (holdings: Holding[]): Holding[] =>
  holdings.map(holding => ({ ...holding }))

/** Applies an entry to a goal's balances and to its month. */
export function recordEntry(book: Balances & OpenMonth, entry: Entry): void {
  const isUnclosed = book.gains.length > 0
  if (entry.isin && isUnclosed && monthOf(entry.date) > monthOf(book.valuedOn))
    book.heldAtEnd ??= copyOf(book.holdings)
  const added = applyEntry(book, entry)
  if (!added) return
  const { date } = entry
  const flow = book.flows.find(
    known => known.date === date && known.term === added.term
  )
  if (flow) flow.amount += added.amount
  else book.flows.push({ date, ...added })
}

/** What these flows add to net deposits. */
export const netFlow = (flows: readonly Flow[]): Money =>
  sumBy(flows, ({ term, amount }) => ownMoney(term, amount))

/** Net deposits at the end of a day, from a later figure and the flows since. */
export function netDepositsOn(
  day: Day,
  later: Money,
  flows: readonly Flow[]
): Money {
  return later - netFlow(flows.filter(flow => flow.date > day))
}

export function recordGain(open: OpenMonth, day: Day, gain: Money): void {
  open.gains.push(gain)
  open.gain = gain
  open.valuedOn = day
}

/** The gain on any day of the month whose last valued day is `lastDay`. */
export const gainOn = (
  day: Day,
  gains: readonly Money[],
  lastDay: Day
): Money =>
  gains[gains.length - 1 - Math.max(0, daysBetween(day, lastDay))] ?? 0n

export const sumFlows = (flows: readonly Flow[]): TermSums =>
  termSums(term =>
    sumBy(flows, flow => (flow.term === term ? flow.amount : 0n))
  )

/** Ends the month of `valuedOn`. Gives nothing if the goal was empty all through it. */
export function closeMonth(book: Balances & OpenMonth): ClosedMonth | null {
  const { valuedOn, opening, gains, heldAtEnd } = book
  const flows = book.flows.filter(flow => flow.date <= valuedOn)
  const net = netDepositsOn(valuedOn, netDeposits(book), book.flows)
  const closing = book.gain + net
  book.flows = book.flows.filter(flow => flow.date > valuedOn)
  book.gains = []
  book.opening = closing
  if (heldAtEnd) delete book.heldAtEnd
  if (opening === 0n && closing === 0n && flows.length === 0) return null
  return {
    month: monthOf(valuedOn),
    opening,
    ...sumFlows(flows),
    closing,
    netDeposits: net,
    gains,
    flows,
    holdings: heldAtEnd ?? copyOf(book.holdings),
  }
}

export type MonthTotals = Pick<
  ClosedMonth,
  'month' | 'opening' | 'closing' | Term
>

/** The running month, and any before it that the daily run has yet to close. */
export function unclosedMonths(
  book: Balances & OpenMonth,
  today: Day,
  valueNow: Money
): MonthTotals[] {
  const months: MonthTotals[] = []
  let { opening } = book
  for (
    let month = monthOf(book.valuedOn);
    month <= monthOf(today);
    month = shiftMonth(month, 1)
  ) {
    const flows = book.flows.filter(flow => monthOf(flow.date) === month)
    const closing =
      month === monthOf(today)
        ? valueNow
        : book.gain +
          netDepositsOn(lastDayOf(month), netDeposits(book), book.flows)
    if (opening !== 0n || closing !== 0n || flows.length > 0)
      months.push({ month, opening, ...sumFlows(flows), closing })
    opening = closing
  }
  return months
}
