import type { Day } from '@autoinvest/core/calendar/days'
import type { Family, Model } from '@autoinvest/core/portfolio/fund'
import {
  landingStepsOn,
  shapeTarget,
  type Target,
} from '@autoinvest/core/portfolio/target'

import { Problem } from '../../problem.ts'

/** The choices on a goal that decide its mix. */
export interface Strategy {
  family: Family
  riskLevel: number
  brake: boolean
  landing: boolean
  crownTenths: number
  targetDate: Day | null
}

/** Gives any goal's target on one day. Goals with the same choices share one. */
export function targetsOn(
  day: Day,
  models: Model[],
  brakeSteps: number
): (goal: Strategy) => Target {
  const known = new Map<string, Target>()
  const landings = new Map<Day, number>()
  const landingSteps = (date: Day): number =>
    landings.get(date) ??
    landings.set(date, landingStepsOn(day, date)).get(date)!

  return ({ family, riskLevel, brake, landing, crownTenths, targetDate }) => {
    const braked = brake ? brakeSteps : 'off'
    const landed = landing && targetDate ? landingSteps(targetDate) : 0
    const key = `${family}${riskLevel}${braked}${landed}${crownTenths}`
    const target = known.get(key)
    if (target) return target
    const model = models.find(
      other => other.family === family && other.riskLevel === riskLevel
    )
    if (model)
      return known
        .set(key, shapeTarget(model, braked, landed, crownTenths))
        .get(key)!
    throw new Problem(409, 'no_model', {
      cs: 'Tuto skladbu investic teď nenabízíme. Zvolte prosím jinou.',
      en: 'We do not offer this mix at the moment. Please choose another.',
    })
  }
}
