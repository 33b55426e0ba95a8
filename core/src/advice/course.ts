import {
  addMonths,
  type Day,
  daysBetween,
  monthNumber,
} from '../calendar/days.ts'
import { keptInCrowns } from '../portfolio/target.ts'
import type { Assumptions } from './assumptions.ts'
import {
  dueDatesBetween,
  type ExpectedPayments,
  paidUntil,
  periodGoneBy,
  TIMES_A_YEAR,
} from './payments.ts'

/**
 * A way of saving, in crowns. Its steps are months counted back from its end,
 * so a day that passes only shortens the first step and moves nothing else.
 */
export interface Course {
  /** From today to the end, with a fraction for the first step. */
  months: number
  /** What is there today, and then what is paid in by the end of each step. */
  deposits: Float64Array
  /**
   * Without a date the end moves on each day. The part of an instalment that it
   * has moved towards is counted, or the outlook would jump on every due date.
   */
  partInstalment: number
  /** The fraction of the funds that is shares. */
  shares: number
  brake: boolean
  landing: boolean
  crownTenths: number
  /** What crowns earn in a year. */
  crownsRate: number
  feeRate: number
  assumptions: Assumptions
}

export const stepsOf = (course: Course): number => course.deposits.length - 1

/** The months from today to the end of that many steps. */
export const monthsAfter = (course: Course, steps: number): number =>
  Math.max(0, course.months - stepsOf(course) + steps)

/** The length of a step in months. Steps are counted from 0. */
export const lengthOf = (course: Course, step: number): number =>
  step === 0 ? monthsAfter(course, 1) : 1

/** The fraction in funds during a step. */
export function investedIn(course: Course, step: number): number {
  const left = stepsOf(course) - step
  const landingSteps = course.landing
    ? Number(left <= 24) + Number(left <= 12)
    : 0
  return (
    1 - keptInCrowns({ landingSteps, crownTenths: course.crownTenths }) / 30
  )
}

function monthsUntil(today: Day, end: Day): number {
  if (end <= today) return 0
  const apart = monthNumber(end) - monthNumber(today)
  const whole = addMonths(end, -apart) < today ? apart - 1 : apart
  const firstEnd = addMonths(end, -whole)
  const firstLength = daysBetween(addMonths(end, -whole - 1), firstEnd)
  return whole + daysBetween(today, firstEnd) / firstLength
}

/** A payment inside a step is shared between the step's ends, the nearer taking more. */
export function depositsUntil(
  today: Day,
  end: Day,
  initial: number,
  { regular, onTheWay }: ExpectedPayments
): Pick<Course, 'months' | 'deposits'> {
  const months = monthsUntil(today, end)
  const steps = Math.ceil(months)
  const deposits = new Float64Array(steps + 1)
  deposits[0] = initial + onTheWay
  if (steps === 0) return { months, deposits }

  for (const payment of regular) {
    const count = dueDatesBetween(payment, payment.nextOn, end)
    const gap = 12 / TIMES_A_YEAR[payment.frequency]
    const goneBy = periodGoneBy(payment, end)
    const paid = dueDatesBetween(
      payment,
      payment.nextOn,
      paidUntil(payment, end)
    )
    for (let index = count - paid; index < count; index++) {
      const beforeEnd = Math.min(months, (goneBy + index) * gap)
      const stepsLater = Math.min(Math.floor(beforeEnd), steps - 1)
      const early = (beforeEnd - stepsLater) / Math.min(1, months - stepsLater)
      deposits[steps - stepsLater - 1]! += payment.amount * early
      deposits[steps - stepsLater]! += payment.amount * (1 - early)
    }
  }
  return { months, deposits }
}
