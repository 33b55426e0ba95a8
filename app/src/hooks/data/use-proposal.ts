import { readExpected } from '@autoinvest/contract/goal-advice'
import type { Goal } from '@autoinvest/contract/goals'
import { adviseCrowns, type CrownAdvice } from '@autoinvest/core/advice/crowns'
import { type Fixes, fixesOf } from '@autoinvest/core/advice/fixes'
import { allowedLevels } from '@autoinvest/core/advice/goal'
import { monthlyTotal, NO_PAYMENTS } from '@autoinvest/core/advice/payments'
import { type Plan, planOf, type Wish } from '@autoinvest/core/advice/plan'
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

/** Its `monthly` is all that she would pay a month, her present plans included. */
export type Choice = Wish & { family: Family; riskLevel: number }

/** A draft, worked out, beside the other things that she may choose. */
export interface Proposal {
  choice: Choice
  plan: Plan
  /** Its monthly amount is a whole one too. */
  fixes: Fixes | null
  recommendation: Recommendation
  warnings: Warning[]
  /** For the level that she has chosen. */
  crowns: CrownAdvice
  /** For the level that is preselected, so that bolder funds are not offset behind her back. */
  offered: CrownAdvice
  /** She has yet to choose between two parts in crowns. */
  mustChoose: boolean
  bearableFall: number
  levels: number[]
  families: Family[]
  /** The plan that she would get by changing something. */
  planIf: (changes: Partial<Choice>) => Plan
  /** The crowns that a bad year is told in: about what the goal holds in a year. */
  stake: number
}

const EXAMPLE_STAKE = 10_000

/** Her plans keep their real dates, unless she is trying out paying less than they do. */
function asWish(choice: Choice, goal?: Goal): Wish {
  const wish = { ...choice, monthlySince: goal?.plannedOn }
  const extra = choice.monthly - monthlyTotal(choice.expected.regular)
  return extra >= 0
    ? { ...wish, monthly: extra }
    : { ...wish, expected: { ...choice.expected, regular: [] } }
}

export function useProposal(draft: Draft, saver: Saver, goal?: Goal): Proposal {
  const { terms, models, modelFor } = useAdvice()
  const read = readDraft(draft)
  const riskLevel =
    draft.riskLevel ?? recommend(read, saver, models, terms.today).riskLevel
  const crownsAt = (level: number): CrownAdvice =>
    adviseCrowns(
      read,
      modelFor({ family: draft.family, riskLevel: level }) ??
        modelFor({ family: draft.family, riskLevel }),
      saver.bearableFall,
      terms
    )
  const offered = crownsAt(Math.min(riskLevel, saver.riskScore))
  const crownTenths = draft.crownTenths ?? offered.advised
  const recommendation = recommend(
    { ...read, crownTenths },
    saver,
    models,
    terms.today
  )
  const choice: Choice = {
    ...read,
    initial: goal ? Number(goal.valueCzk) : read.initial,
    expected: goal ? readExpected(goal) : NO_PAYMENTS,
    family: draft.family,
    riskLevel,
    crownTenths,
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
    return planOf(asWish(changed, goal), modelFor(changed), terms)
  }
  const plan = planIf({})
  const wish = asWish(settled(choice), goal)
  const fixes = fixesOf(wish, modelFor(choice), terms)
  const paidAlready = choice.monthly - wish.monthly
  const firstYear =
    choice.initial +
    choice.monthly * Math.min(12, Math.floor(plan.course.months))
  const isOffered = (changes: Partial<Choice>): boolean =>
    !!modelFor({ ...choice, ...changes })

  return {
    choice: settled(choice),
    plan,
    fixes: fixes && {
      ...fixes,
      monthly: fixes.monthly && fixes.monthly + paidAlready,
    },
    recommendation,
    warnings: warningsFor(choice, saver, terms.today),
    crowns: crownsAt(riskLevel),
    offered,
    mustChoose: draft.crownTenths === null && offered.advised > offered.least,
    bearableFall: saver.bearableFall,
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
