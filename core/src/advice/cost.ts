import {
  type Course,
  investedIn,
  lengthOf,
  monthsAfter,
  stepsOf,
} from './course.ts'
import { monthlyGrowth, outcomesOf } from './projection.ts'

/** In crowns, along the middle outcome. */
export interface Cost {
  firstYearFee: number
  /** The funds' own costs, which are already inside their prices. */
  firstYearFunds: number
  totalFee: number
  totalFunds: number
  /** How much higher the middle outcome would end without either cost. */
  lostGrowth: number
}

const middleOf = (course: Course): number => outcomesOf(course)(0)

export function costOf(course: Course, fundsRate: number): Cost {
  const { mean, variance, interest } = monthlyGrowth(course)
  let [value, firstYear, total] = [0, 0, 0]
  for (let step = 0; step < stepsOf(course); step++) {
    const [invested, length] = [
      investedIn(course, step),
      lengthOf(course, step),
    ]
    const leftOfYear = Math.max(0, 12 - monthsAfter(course, step))
    value += course.deposits[step]!
    total += (value * invested * length) / 12
    firstYear += (value * invested * Math.min(length, leftOfYear)) / 12
    value *= Math.exp(
      length *
        (invested * mean +
          (1 - invested) * interest -
          (invested ** 2 * variance) / 2)
    )
  }
  return {
    firstYearFee: firstYear * course.feeRate,
    firstYearFunds: firstYear * fundsRate,
    totalFee: total * course.feeRate,
    totalFunds: total * fundsRate,
    lostGrowth: middleOf({ ...course, feeRate: -fundsRate }) - middleOf(course),
  }
}
