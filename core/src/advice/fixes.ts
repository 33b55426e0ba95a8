import { addMonths, type Day, monthsBetween } from '../calendar/days.ts'
import type { Model } from '../portfolio/fund.ts'
import { dateHasCome, MAX_MONTHS, TARGET_LIMITS } from './goal.ts'
import { courseOf, type Terms, type Wish } from './plan.ts'
import { chanceOf, outcomesOf } from './projection.ts'

/** Below this chance the saver is offered fixes. */
const GOOD_CHANCE = 0.75
/** Fixes aim at 76 %, so that the approximation's error cannot undo them. */
const AIM = -0.7063

const MONTHLY = { step: 10, min: 100, max: 1_000_000 }
/** A later date may double the wait, or add this many months if that is more. */
const USUAL_DELAY = 60

/** Each is enough alone; null where none exists. More risk is never one. */
export interface Fixes {
  /** On top of the payments that the goal already expects. */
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

/** Three significant digits, and never finer than tens of crowns. */
function roundingStep(amount: number): number {
  return 10 ** Math.max(1, Math.floor(Math.log10(amount)) - 2)
}

/** An estimate to the crown would claim a precision that it lacks. */
export function roughly(amount: number): number {
  const step = roundingStep(amount)
  return Math.round(amount / step) * step
}

/** Only a goal with a date can be put off, and not until it has lost its point. */
function laterDate(
  date: Day,
  today: Day,
  isEnough: (date: Day) => boolean
): Day | null {
  const left = monthsBetween(today, date)
  const longest = Math.min(Math.max(left, USUAL_DELAY), MAX_MONTHS - left - 1)
  const delay = least(1, longest, months => isEnough(addMonths(date, months)))
  return delay === null ? null : addMonths(date, delay)
}

/** Null when the chance is already good, or there is no target still to miss. */
export function fixesOf(wish: Wish, model: Model, terms: Terms): Fixes | null {
  const target = wish.targetAmount
  if (!target || dateHasCome(wish, terms.today)) return null
  if (chanceOf(courseOf(wish, model, terms), target) >= GOOD_CHANCE) return null

  const likelyWith = (changes: Partial<Wish>): number =>
    outcomesOf(courseOf({ ...wish, ...changes }, model, terms))(AIM)
  const { step, min, max } = MONTHLY
  const steps = least(
    min / step,
    max / step,
    count => likelyWith({ monthly: count * step }) >= target
  )
  const likely = likelyWith({})
  const modest = likely - (likely % roundingStep(likely))
  return {
    monthly: steps && steps * step,
    targetDate:
      wish.targetDate &&
      laterDate(
        wish.targetDate,
        terms.today,
        targetDate => likelyWith({ targetDate }) >= target
      ),
    // Less than she starts with is nothing to aim for.
    targetAmount:
      modest >= TARGET_LIMITS.min && modest > wish.initial ? modest : null,
  }
}
