import { addMonths, type Day } from '../calendar/days.ts'
import { crowns, type Money } from '../money/amounts.ts'
import { RISK_LEVELS } from '../portfolio/fund.ts'

export const GOAL_TYPES = ['reserve', 'house', 'retirement', 'other'] as const
export type GoalType = (typeof GOAL_TYPES)[number]

export const MAX_NAME_LENGTH = 40
/** In crowns. */
export const TARGET_LIMITS = { min: 100, max: 1_000_000_000 } as const
export const MAX_MONTHS = 60 * 12

/** How far ahead the outlook of a goal without a date looks. */
const USUAL_YEARS: Record<GoalType, number> = {
  reserve: 5,
  house: 10,
  retirement: 25,
  other: 10,
}

export function outlookEnd(
  goal: { type: GoalType; targetDate: Day | null },
  today: Day
): Day {
  return goal.targetDate ?? addMonths(today, USUAL_YEARS[goal.type] * 12)
}

export const dateHasCome = (
  { targetDate }: { targetDate: Day | null },
  today: Day
): boolean => targetDate !== null && targetDate <= today

/** A goal may stand one level either side of the questionnaire's score. */
export function allowedLevels(riskScore: number): number[] {
  return RISK_LEVELS.filter(level => Math.abs(level - riskScore) <= 1)
}

/** The allowed level that is closest to the given one. */
export function nearestAllowedLevel(level: number, riskScore: number): number {
  return Math.min(riskScore + 1, Math.max(riskScore - 1, level))
}

/** Estimates work in plain crowns. */
export const inCrowns = (amount: Money): number => Number(amount) / 100
export const estimated = (amount: number): Money => crowns(Math.round(amount))
