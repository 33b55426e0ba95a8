import {
  type Course,
  investedIn,
  lengthOf,
  monthsAfter,
  stepsOf,
} from './course.ts'

/** The value after some months, at `z` standard deviations from the middle. */
export type Outcomes = (z: number) => number

/** Standard deviations from the middle to the 90th percentile. */
const TENTH = 1.281551565545

/** The funds' mean growth after costs, its variance and the crowns' growth, all as monthly logs. */
export function monthlyGrowth(course: Course): {
  mean: number
  variance: number
  interest: number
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
    interest: Math.log1p(course.crownsRate / 12),
  }
}

/**
 * A sum of deposits that each grow lognormally has no closed form. Given the
 * one normal variable that explains most of the sum, all its terms rise
 * together, so their percentiles simply add: the comonotonic lower bound of
 * Kaas, Dhaene and Goovaerts. For a single deposit it is exact.
 */
export function outcomesOf(course: Course, steps = stepsOf(course)): Outcomes {
  const { mean, variance, interest } = monthlyGrowth(course)
  const { deposits } = course
  const expected = new Float64Array(steps + 1)
  const spread = new Float64Array(steps + 1)
  expected[steps] =
    deposits[steps]! + (steps === stepsOf(course) ? course.partInstalment : 0)
  for (let step = steps - 1, growth = 0; step >= 0; step--) {
    const invested = investedIn(course, step)
    const months = lengthOf(course, step)
    growth += months * (invested * mean + (1 - invested) * interest)
    expected[step] = deposits[step]! * Math.exp(growth)
    spread[step] = months * invested * invested * variance
  }

  // A step's shock moves everything that was paid in before it.
  let explained = 0
  for (let step = 0, exposed = 0; step < steps; step++) {
    exposed += expected[step]!
    spread[step]! *= exposed
    explained += exposed * spread[step]!
  }
  const scale = Math.sqrt(explained) || 1
  for (let step = steps - 1; step >= 0; step--) {
    spread[step] = spread[step]! / scale + spread[step + 1]!
  }

  return z => {
    let total = 0
    for (let step = 0; step <= steps; step++) {
      const deviation = spread[step]!
      total += expected[step]! * Math.exp(deviation * (z - deviation / 2))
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
  const outcomes = outcomesOf(course)
  let [low, high] = [-4, 4]
  while (high - low > 0.0005) {
    const middle = (low + high) / 2
    if (outcomes(middle) < target) low = middle
    else high = middle
  }
  return Math.round(normalAbove(high) * 1000) / 1000
}

export interface Outlook {
  /** Months from today, with their fraction. */
  month: number
  paidIn: number
  /** The 10th, 50th and 90th percentiles. */
  low: number
  middle: number
  high: number
}

export function outlookOf(course: Course, steps = stepsOf(course)): Outlook {
  const outcomes = outcomesOf(course, steps)
  const deposits = course.deposits.subarray(0, steps + 1)
  return {
    month: monthsAfter(course, steps),
    paidIn: deposits.reduce((sum, deposit) => sum + deposit),
    low: outcomes(-TENTH),
    middle: outcomes(0),
    high: outcomes(TENTH),
  }
}

const FAN_POINTS = 24

/** Outlooks from today to the end, evenly spread, for a chart. */
export function fanOf(course: Course): Outlook[] {
  const steps = stepsOf(course)
  const points = Math.min(FAN_POINTS, steps)
  return Array.from({ length: points + 1 }, (_, point) =>
    outlookOf(course, Math.round((steps * point) / (points || 1)))
  )
}
