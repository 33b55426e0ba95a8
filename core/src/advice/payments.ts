import {
  addDays,
  type Day,
  dayInMonth,
  daysBetween,
  monthNumber,
  monthOf,
  shiftMonth,
} from '../calendar/days.ts'
import { nextInstalment, type Schedule } from '../calendar/schedule.ts'

/** The same amount of crowns on every due date, from `nextOn`. */
export interface RegularPayment extends Schedule {
  amount: number
  nextOn: Day
  lastOn?: Day
  /**
   * For a part of a payment for all goals. `later` starts when another goal
   * fills. `ifShort` comes only while this one is short, so it counts towards
   * the chance and nothing else.
   */
  when?: 'later' | 'ifShort'
}

/** All that a goal expects to be paid, in crowns. */
export interface ExpectedPayments {
  regular: RegularPayment[]
  /** Instalments that have fallen due and have not arrived yet. */
  onTheWay: number
}

export const NO_PAYMENTS: ExpectedPayments = { regular: [], onTheWay: 0 }

export const TIMES_A_YEAR = { monthly: 12, weekly: 365.25 / 7 } as const

/**
 * An amount with no plan behind it yet: it falls due on the day of the month on
 * which she planned it, so that the next day still counts as many payments.
 */
export function monthlyFrom(
  today: Day,
  amount: number,
  plannedOn: Day
): RegularPayment {
  const schedule = {
    frequency: 'monthly',
    dayOfPeriod: Number(plannedOn.slice(8)),
  } as const
  return { ...schedule, amount, nextOn: nextInstalment(schedule, today) }
}

/** The last due date that is not after the day. */
export function latestDue(schedule: Schedule, day: Day): Day {
  if (schedule.frequency === 'weekly')
    return addDays(nextInstalment(schedule, day), -7)
  const thisMonth = dayInMonth(monthOf(day), schedule.dayOfPeriod)
  return thisMonth <= day
    ? thisMonth
    : dayInMonth(shiftMonth(monthOf(day), -1), schedule.dayOfPeriod)
}

/** How many due dates lie between two days, both included. */
export function dueDatesBetween(
  schedule: Schedule,
  from: Day,
  to: Day
): number {
  if (to < from) return 0
  const before = latestDue(schedule, addDays(from, -1))
  const last = latestDue(schedule, to)
  return schedule.frequency === 'weekly'
    ? daysBetween(before, last) / 7
    : monthNumber(last) - monthNumber(before)
}

/** The fraction of the way from one due date to the next that the day has come. */
export function periodGoneBy(schedule: Schedule, day: Day): number {
  const last = latestDue(schedule, day)
  return (
    daysBetween(last, day) / daysBetween(last, nextInstalment(schedule, day))
  )
}

export const isFirm = ({ when }: RegularPayment): boolean => when !== 'ifShort'

/** A regular payment's last day, if it has one before this day. */
export const paidUntil = ({ lastOn }: RegularPayment, day: Day): Day =>
  lastOn && lastOn < day ? lastOn : day

/** The number of regular payments up to a day, and their sum. */
export function paymentsUntil(
  regular: RegularPayment[],
  day: Day
): { count: number; total: number } {
  const sum = { count: 0, total: 0 }
  for (const payment of regular.filter(isFirm)) {
    const count = dueDatesBetween(
      payment,
      payment.nextOn,
      paidUntil(payment, day)
    )
    sum.count += count
    sum.total += count * payment.amount
  }
  return sum
}

/** Regular payments as whole crowns a month, as they stand now. */
export function monthlyTotal(regular: RegularPayment[]): number {
  return Math.round(
    regular
      .filter(({ when }) => !when)
      .reduce(
        (sum, { amount, frequency }) =>
          sum + (frequency === 'weekly' ? (amount * 52) / 12 : amount),
        0
      )
  )
}
