import {
  type Day,
  daysBetween,
  lastDayOf,
  type Month,
  monthOf,
  shiftMonth,
} from '../calendar/days.ts'
import { type Balances, type Holding, netDeposits } from '../ledger/balances.ts'
import type { Entry } from '../ledger/entry.ts'
import type { Money } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'

/** The crowns that entered and left a goal on one day. */
export interface Flow {
  date: Day
  paidIn: Money
  takenOut: Money
  fee: Money
}

/**
 * Each day's gain in haléře, with commas between. Only charts read it, so it
 * stays text and the daily run never parses it.
 */
export type DailyGains = string

/**
 * A goal's month so far. Each day stores its gain, not its value, because a
 * deposit or a payout leaves the gain alone: one booked before or after that
 * day's run cannot spoil it.
 */
export interface OpenMonth {
  /** The last day that the daily run has done. */
  valuedOn: Day
  opening: Money
  gain: Money
  /** The last one belongs to `valuedOn`. */
  gains: DailyGains
  /** May reach past `valuedOn`, and past its month. */
  flows: Flow[]
}

/** A goal's finished month. It never changes. */
export interface ClosedMonth {
  month: Month
  opening: Money
  paidIn: Money
  takenOut: Money
  fee: Money
  closing: Money
  /** All deposits less all payouts, up to the month's end. */
  netDeposits: Money
  gains: DailyGains
  flows: Flow[]
  holdings: Holding[]
}

export function recordFlow(
  open: OpenMonth,
  { kind, date, amount }: Entry
): void {
  if (
    kind !== 'deposit' &&
    kind !== 'reversal' &&
    kind !== 'payout' &&
    kind !== 'fee'
  )
    return
  let flow = open.flows.find(known => known.date === date)
  if (!flow) {
    flow = { date, paidIn: 0n, takenOut: 0n, fee: 0n }
    open.flows.push(flow)
  }
  if (kind === 'payout') flow.takenOut += amount
  else if (kind === 'fee') flow.fee += amount
  else flow.paidIn += kind === 'deposit' ? amount : -amount
}

/** Net deposits at the end of a day, from a later figure and the flows since. */
export function netDepositsOn(
  day: Day,
  later: Money,
  flows: readonly Flow[]
): Money {
  return (
    later -
    sumBy(flows, flow => (flow.date > day ? flow.paidIn - flow.takenOut : 0n))
  )
}

export function recordGain(open: OpenMonth, day: Day, gain: Money): void {
  open.gains += open.gains === '' ? gain : `,${gain}`
  open.gain = gain
  open.valuedOn = day
}

/** Gives the gain on any day of the month whose last known day is `lastDay`. */
export function gainsByDay(
  gains: DailyGains,
  lastDay: Day
): (day: Day) => Money {
  const each = gains.split(',')
  return day =>
    BigInt(each[each.length - 1 - Math.max(0, daysBetween(day, lastDay))] ?? 0)
}

export function sumFlows(flows: readonly Flow[]): Omit<Flow, 'date'> {
  return {
    paidIn: sumBy(flows, flow => flow.paidIn),
    takenOut: sumBy(flows, flow => flow.takenOut),
    fee: sumBy(flows, flow => flow.fee),
  }
}

/** Ends the month of `valuedOn`. Gives nothing if the goal was empty all through it. */
export function closeMonth(book: Balances & OpenMonth): ClosedMonth | null {
  const { valuedOn, opening, gains } = book
  const flows = book.flows.filter(flow => flow.date <= valuedOn)
  const net = netDepositsOn(valuedOn, netDeposits(book), book.flows)
  const closing = book.gain + net
  book.flows = book.flows.filter(flow => flow.date > valuedOn)
  book.gains = ''
  book.opening = closing
  if (opening === 0n && closing === 0n && flows.length === 0) return null
  return {
    month: monthOf(valuedOn),
    opening,
    ...sumFlows(flows),
    closing,
    netDeposits: net,
    gains,
    flows,
    holdings: book.holdings.map(holding => ({ ...holding })),
  }
}

type MonthTotals = Pick<
  ClosedMonth,
  'month' | 'opening' | 'paidIn' | 'takenOut' | 'fee' | 'closing'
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
