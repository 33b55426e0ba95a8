import { type Day, monthsBetween } from '../calendar/days.ts'
import type { Family } from '../portfolio/fund.ts'
import { CALM_TENTHS } from './crowns.ts'
import { dateHasCome, type GoalType, nearestAllowedLevel } from './goal.ts'
import type { Profile } from './questionnaire.ts'

export const BRAKE_FROM_LEVEL = 3

export const RISK_REASONS = ['profile', 'reserve', 'nearDate'] as const
export const FAMILY_REASONS = ['wished', 'noWish', 'unavailable'] as const
export const WARNINGS = [
  'reserveCanFall',
  'dateVeryNear',
  'riskAboveDate',
  'riskAboveProfile',
] as const
export type Warning = (typeof WARNINGS)[number]

export type Saver = Omit<Profile, 'cappedBy'>

interface Purpose {
  type: GoalType
  targetDate: Day | null
  crownTenths?: number
}

/** With most of it in crowns, a goal has no fall to recover from in time. */
const isCalm = ({ crownTenths = 0 }: Purpose): boolean =>
  crownTenths >= CALM_TENTHS

export interface Recommendation {
  riskLevel: number
  riskReason: (typeof RISK_REASONS)[number]
  family: Family
  familyReason: (typeof FAMILY_REASONS)[number]
  brake: boolean
  landing: boolean
}

/** The years that each level needs to have a fair chance to recover a fall. */
const YEARS_NEEDED = [0, 2, 4, 7, 10]

function highestLevelFor(goal: Purpose, today: Day): number {
  const years =
    goal.targetDate && !isCalm(goal)
      ? Math.max(0, monthsBetween(today, goal.targetDate)) / 12
      : Infinity
  return YEARS_NEEDED.filter(needed => needed <= years).length
}

export function suggestsBrake(saver: Saver, riskLevel: number): boolean {
  return saver.sellsAfterFall && riskLevel >= BRAKE_FROM_LEVEL
}

export function recommend(
  goal: Purpose,
  saver: Saver,
  offered: readonly { family: Family }[],
  today: Day
): Recommendation {
  const isReserve = goal.type === 'reserve' && !isCalm(goal)
  const riskLevel = nearestAllowedLevel(
    Math.min(saver.riskScore, isReserve ? 1 : highestLevelFor(goal, today)),
    saver.riskScore
  )
  const lowered = isReserve ? 'reserve' : 'nearDate'
  const wished = saver.wantsSustainable ? 'sustainable' : 'classic'
  const wish = saver.wantsSustainable ? 'wished' : 'noWish'
  const isOffered = offered.some(model => model.family === wished)
  return {
    riskLevel,
    riskReason: riskLevel < saver.riskScore ? lowered : 'profile',
    family: isOffered ? wished : (offered[0]?.family ?? wished),
    familyReason: isOffered ? wish : 'unavailable',
    brake: suggestsBrake(saver, riskLevel),
    landing: goal.targetDate !== null && goal.type !== 'retirement',
  }
}

export function warningsFor(
  goal: Purpose & { riskLevel: number },
  saver: Saver,
  today: Day
): Warning[] {
  const highest = highestLevelFor(goal, today)
  const isAhead = !dateHasCome(goal, today)
  const applies: Record<Warning, boolean> = {
    reserveCanFall: goal.type === 'reserve' && !isCalm(goal),
    dateVeryNear: isAhead && highest === 1,
    riskAboveDate: isAhead && goal.riskLevel > highest,
    riskAboveProfile: goal.riskLevel > saver.riskScore,
  }
  return WARNINGS.filter(warning => applies[warning])
}
