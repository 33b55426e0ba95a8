import {
  type Course,
  investedIn,
  monthlyGrowth,
  outcomesAfter,
} from './projection.ts'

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

const middleOf = (course: Course): number =>
  outcomesAfter(course, course.months)(0)

export function costOf(course: Course, fundsRate: number): Cost {
  const { mean, variance } = monthlyGrowth(course)
  let [value, firstYear, total] = [course.initial, 0, 0]
  for (let month = 0; month < course.months; month++) {
    const invested = investedIn(course, month)
    total += (value * invested) / 12
    if (month < 12) firstYear = total
    value *= Math.exp(invested * mean - (invested ** 2 * variance) / 2)
    value += course.monthly
  }
  return {
    firstYearFee: firstYear * course.feeRate,
    firstYearFunds: firstYear * fundsRate,
    totalFee: total * course.feeRate,
    totalFunds: total * fundsRate,
    lostGrowth: middleOf({ ...course, feeRate: -fundsRate }) - middleOf(course),
  }
}
