import { addMonths, type Day } from '../calendar/days.ts'
import type { Model } from '../portfolio/fund.ts'
import { shapeTarget } from '../portfolio/target.ts'
import { dateHasCome, type GoalType } from './goal.ts'
import { badYearShare } from './mix.ts'
import type { Terms } from './plan.ts'

export const ALL_CROWNS = 10
/** From so many tenths in crowns, a goal is fit for money that may be needed soon. */
export const CALM_TENTHS = 8

export const CROWN_REASONS = ['reserve', 'nearDate', 'bearable'] as const

/** All in tenths of a goal. */
export interface CrownAdvice {
  /** The least that keeps a very bad year within what she can bear. */
  least: number
  /** Where this is more than the least, she chooses between the two. */
  advised: number
  reason: (typeof CROWN_REASONS)[number]
}

/** It does not count on a soft landing, which a later date would undo. */
export function leastCrowns(
  model: Model,
  bearableFall: number,
  { assumptions }: Pick<Terms, 'assumptions'>
): number {
  for (let tenths = 0; tenths < ALL_CROWNS; tenths++) {
    const { funds } = shapeTarget(model, 'off', 0, tenths)
    if (badYearShare(funds, assumptions) <= bearableFall) return tenths
  }
  return ALL_CROWNS
}

export function adviseCrowns(
  goal: { type: GoalType; targetDate: Day | null },
  model: Model,
  bearableFall: number,
  terms: Pick<Terms, 'today' | 'assumptions'>
): CrownAdvice {
  const least = leastCrowns(model, bearableFall, terms)
  const isNear =
    goal.targetDate !== null &&
    !dateHasCome(goal, terms.today) &&
    goal.targetDate < addMonths(terms.today, 24)
  if (least >= CALM_TENTHS || (goal.type !== 'reserve' && !isNear))
    return { least, advised: least, reason: 'bearable' }
  const reason = goal.type === 'reserve' ? 'reserve' : 'nearDate'
  return { least, advised: CALM_TENTHS, reason }
}
