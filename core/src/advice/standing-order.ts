import { addDays, type Day } from '../calendar/days.ts'
import { nextInstalment, type Schedule } from '../calendar/schedule.ts'
import { dueDatesBetween, latestDue } from './payments.ts'

/** Some banks pay before a weekend or a holiday, not after it. */
const DAYS_EARLY = { monthly: 5, weekly: 2 }
/** Enough for a transfer over Easter. */
const DAYS_LATE = 5

/** Her bank sends it, so all that we know is what has arrived. */
export interface StandingOrder extends Schedule {
  /** No instalment was asked for before this day. */
  awaitedFrom: Day
  lastArrivedOn: Day | null
}

export interface Arrears {
  /** The first due date that no money has come for. It may lie ahead. */
  unpaidFrom: Day
  /** The instalments that have fallen due since then. */
  unpaid: number
  /** The day from which two are missed, unless money comes first. */
  lapsesOn: Day
}

/** Money pays the latest instalment. One that was skipped before it is given up. */
export function arrearsOf(order: StandingOrder, today: Day): Arrears {
  const paidUntil =
    order.lastArrivedOn &&
    latestDue(order, addDays(order.lastArrivedOn, DAYS_EARLY[order.frequency]))
  const beforeStart = addDays(order.awaitedFrom, -1)
  const unpaidFrom = nextInstalment(
    order,
    paidUntil && paidUntil > beforeStart ? paidUntil : beforeStart
  )
  const second = nextInstalment(order, unpaidFrom)
  return {
    unpaidFrom,
    unpaid: dueDatesBetween(order, unpaidFrom, today),
    lapsesOn: addDays(second, DAYS_LATE + 1),
  }
}
