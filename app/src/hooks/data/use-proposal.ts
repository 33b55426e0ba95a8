import type { Goal } from '@autoinvest/contract/goals'
import type { Fixes } from '@autoinvest/core/advice/fixes'
import { allowedLevels } from '@autoinvest/core/advice/goal'
import {
  fixesOf,
  type Plan,
  planOf,
  type Wish,
} from '@autoinvest/core/advice/plan'
import {
  BRAKE_FROM_LEVEL,
  recommend,
  type Recommendation,
  type Saver,
  suggestsBrake,
  type Warning,
  warningsFor,
} from '@autoinvest/core/advice/recommendation'
import { FAMILIES, type Family } from '@autoinvest/core/portfolio/fund'

import { type Draft, readDraft } from '@/lib/utils/goal-draft'

import { useAdvice } from './use-advice'

export type Choice = Wish & { family: Family; riskLevel: number }

/** A draft, worked out, beside the other things that she may choose. */
export interface Proposal {
  choice: Choice
  plan: Plan
  fixes: Fixes | null
  recommendation: Recommendation
  warnings: Warning[]
  levels: number[]
  families: Family[]
  /** The plan that she would get by changing something. */
  planIf: (changes: Partial<Choice>) => Plan
  /** The crowns that a bad year is told in: about what the goal holds in a year. */
  stake: number
}

const EXAMPLE_STAKE = 10_000

export function useProposal(draft: Draft, saver: Saver, goal?: Goal): Proposal {
  const { terms, models, modelFor } = useAdvice()
  const { family, riskLevel } = draft
  const read = readDraft(draft)
  const recommendation = recommend(read, saver, models, terms.today)
  const choice: Choice = {
    ...read,
    ...(goal && { initial: Number(goal.valueCzk) }),
    family,
    riskLevel,
    brake: draft.brake ?? suggestsBrake(saver, riskLevel),
    landing:
      read.targetDate !== null && (draft.landing ?? recommendation.landing),
  }
  const settled = (wanted: Choice): Choice => ({
    ...wanted,
    brake: wanted.brake && wanted.riskLevel >= BRAKE_FROM_LEVEL,
  })
  const planIf = (changes: Partial<Choice>): Plan => {
    const changed = settled({ ...choice, ...changes })
    return planOf(changed, modelFor(changed), terms)
  }
  const plan = planIf({})
  const firstYear =
    choice.initial + choice.monthly * Math.min(12, plan.course.months)
  const isOffered = (changes: Partial<Choice>): boolean =>
    !!modelFor({ ...choice, ...changes })

  return {
    choice: settled(choice),
    plan,
    fixes: fixesOf(choice, plan, terms.today),
    recommendation,
    warnings: warningsFor(choice, saver, terms.today),
    // A goal may have stayed behind when a retake raised the score.
    levels: [
      ...new Set([
        goal?.riskLevel ?? riskLevel,
        ...allowedLevels(saver.riskScore),
      ]),
    ]
      .filter(level => isOffered({ riskLevel: level }))
      .sort(),
    families: FAMILIES.filter(other => isOffered({ family: other })),
    planIf,
    stake: Math.round((goal && choice.initial) || firstYear) || EXAMPLE_STAKE,
  }
}
