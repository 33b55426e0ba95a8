import { addMonths, type Day } from '../calendar/days.ts'
import { MAX_MONTHS, TARGET_LIMITS } from './goal.ts'
import { type Course, outcomesAfter } from './projection.ts'

/** Below this chance the saver is offered fixes. */
export const GOOD_CHANCE = 0.75
/** Fixes aim at 76 %, so that the approximation's error cannot undo them. */
const AIM = -0.7063

const MONTHLY = { step: 10, min: 100, max: 1_000_000 }

/** Each is enough alone; null where none exists. More risk is never one. */
export interface Fixes {
  monthly: number | null
  targetDate: Day | null
  targetAmount: number | null
}

/** The least whole number in a range that is enough, if its end is. */
function least(
  from: number,
  to: number,
  isEnough: (value: number) => boolean
): number | null {
  if (from > to || !isEnough(to)) return null
  let [low, high] = [from, to]
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (isEnough(middle)) high = middle
    else low = middle + 1
  }
  return high
}

const likelyValue = (course: Course): number =>
  outcomesAfter(course, course.months)(AIM)

/** Three significant digits, and never finer than tens of crowns. */
function roundingStep(amount: number): number {
  return 10 ** Math.max(1, Math.floor(Math.log10(amount)) - 2)
}

/** An estimate to the crown would claim a precision that it lacks. */
export function roughly(amount: number): number {
  const step = roundingStep(amount)
  return Math.round(amount / step) * step
}

export function fixesFor(course: Course, target: number, today: Day): Fixes {
  const { step, min, max } = MONTHLY
  const steps = least(
    min / step,
    max / step,
    count => likelyValue({ ...course, monthly: count * step }) >= target
  )
  const months = least(
    course.months + 1,
    MAX_MONTHS,
    count => likelyValue({ ...course, months: count }) >= target
  )
  const likely = likelyValue(course)
  const modest = likely - (likely % roundingStep(likely))
  return {
    monthly: steps && steps * step,
    targetDate: months === null ? null : addMonths(today, months),
    // Less than she starts with is nothing to aim for.
    targetAmount:
      modest >= TARGET_LIMITS.min && modest > course.initial ? modest : null,
  }
}
