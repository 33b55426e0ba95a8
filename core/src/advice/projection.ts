import type { Assumptions } from './assumptions.ts'

/** A way of saving, in crowns. Each monthly amount comes at its month's end. */
export interface Course {
  initial: number
  monthly: number
  months: number
  /** The fraction of the funds that is shares. */
  shares: number
  brake: boolean
  landing: boolean
  feeRate: number
  assumptions: Assumptions
}

/** The value after some months, at `z` standard deviations from the middle. */
export type Outcomes = (z: number) => number

/** Standard deviations from the middle to the 90th percentile. */
const TENTH = 1.281551565545

/** The fraction in funds during a month, counted from 0. */
export function investedIn(course: Course, month: number): number {
  const left = course.months - month
  if (!course.landing || left > 24) return 1
  return left > 12 ? 2 / 3 : 1 / 3
}

/** The funds' mean growth after costs and its variance, both as monthly logs. */
export function monthlyGrowth(course: Course): {
  mean: number
  variance: number
} {
  const { shares, assumptions: assumed } = course
  const a = shares * assumed.sharesVolatility
  const b = (1 - shares) * assumed.restVolatility
  const yearly =
    shares * assumed.sharesReturn +
    (1 - shares) * assumed.restReturn -
    (course.brake ? assumed.brakeCost : 0)
  return {
    mean: (Math.log1p(yearly) - course.feeRate) / 12,
    variance: (a * a + b * b + 2 * assumed.correlation * a * b) / 12,
  }
}

/**
 * A sum of deposits that each grow lognormally has no closed form. Given the
 * one normal variable that explains most of the sum, all its terms rise
 * together, so their percentiles simply add: the comonotonic lower bound of
 * Kaas, Dhaene and Goovaerts. For a single deposit it is exact.
 */
export function outcomesAfter(course: Course, months: number): Outcomes {
  const { mean, variance } = monthlyGrowth(course)
  const expected = new Float64Array(months + 1)
  for (let month = months, growth = 0; month >= 0; month--) {
    if (month < months) growth += investedIn(course, month) * mean
    expected[month] =
      (month === 0 ? course.initial : course.monthly) * Math.exp(growth)
  }

  // A month's shock moves everything that was paid in before it.
  const spread = new Float64Array(months + 1)
  let explained = 0
  for (let month = 0, exposed = 0; month < months; month++) {
    exposed += expected[month]!
    spread[month] = exposed * investedIn(course, month) ** 2 * variance
    explained += exposed * spread[month]!
  }
  const scale = Math.sqrt(explained) || 1
  for (let month = months - 1; month >= 0; month--) {
    spread[month] = spread[month]! / scale + spread[month + 1]!
  }

  return z => {
    let total = 0
    for (let month = 0; month <= months; month++) {
      const deviation = spread[month]!
      total += expected[month]! * Math.exp(deviation * (z - deviation / 2))
    }
    return total
  }
}

/** Abramowitz and Stegun 26.2.17, good to seven places. */
function normalAbove(z: number): number {
  const t = 1 / (1 + 0.2316419 * Math.abs(z))
  const series = [
    1.330274429, -1.821255978, 1.781477937, -0.356563782, 0.31938153,
  ].reduce((sum, coefficient) => (sum + coefficient) * t, 0)
  const tail = (series * Math.exp((-z * z) / 2)) / Math.sqrt(2 * Math.PI)
  return z > 0 ? tail : 1 - tail
}

/** The chance of ending with at least the target, to three places. */
export function chanceOf(course: Course, target: number): number {
  const outcomes = outcomesAfter(course, course.months)
  let [low, high] = [-4, 4]
  while (high - low > 0.0005) {
    const middle = (low + high) / 2
    if (outcomes(middle) < target) low = middle
    else high = middle
  }
  return Math.round(normalAbove(high) * 1000) / 1000
}

export interface Outlook {
  month: number
  paidIn: number
  /** The 10th, 50th and 90th percentiles. */
  low: number
  middle: number
  high: number
}

export function outlookAfter(course: Course, month: number): Outlook {
  const outcomes = outcomesAfter(course, month)
  return {
    month,
    paidIn: course.initial + course.monthly * month,
    low: outcomes(-TENTH),
    middle: outcomes(0),
    high: outcomes(TENTH),
  }
}

const FAN_STEPS = 24

/** Outlooks from today to the end, evenly spread, for a chart. */
export function fanOf(course: Course): Outlook[] {
  const steps = Math.min(FAN_STEPS, course.months)
  return Array.from({ length: steps + 1 }, (_, step) =>
    outlookAfter(course, Math.round((course.months * step) / (steps || 1)))
  )
}
