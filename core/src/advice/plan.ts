import type { Day } from '../calendar/days.ts'
import type { Share } from '../money/amounts.ts'
import type { Model } from '../portfolio/fund.ts'
import {
  landingStepsOn,
  shapeTarget,
  type Target,
} from '../portfolio/target.ts'
import type { Assumptions } from './assumptions.ts'
import { type Cost, costOf } from './cost.ts'
import { type Fixes, fixesFor, GOOD_CHANCE } from './fixes.ts'
import { type GoalType, monthsAhead } from './goal.ts'
import {
  badYearShare,
  fractionOf,
  type Kind,
  partsOfHundred,
  sharesIn,
} from './mix.ts'
import {
  chanceOf,
  type Course,
  type Outlook,
  outlookAfter,
} from './projection.ts'

/** What a saver has in mind, in crowns. */
export interface Wish {
  type: GoalType
  targetAmount: number | null
  targetDate: Day | null
  /** What the goal starts with: its value, or her first deposit. */
  initial: number
  monthly: number
  brake: boolean
  landing: boolean
}

/** What holds for every saver today. */
export interface Terms {
  today: Day
  feeRate: number
  assumptions: Assumptions
  /** Each fund's own yearly cost, by ISIN. */
  fundCosts: ReadonlyMap<string, Share>
}

export interface Plan {
  course: Course
  /** Today's mix in calm markets. */
  target: Target
  parts: Record<Kind, number>
  outlook: Outlook
  /** Null without a target amount. */
  chance: number | null
  badYearShare: number
  /** The funds' own yearly cost, as a fraction. */
  fundsRate: number
  cost: Cost
}

export function courseOf(wish: Wish, model: Model, terms: Terms): Course {
  return {
    initial: wish.initial,
    monthly: wish.monthly,
    months: monthsAhead(wish, terms.today),
    shares: sharesIn(model.weights),
    brake: wish.brake,
    landing: wish.landing && wish.targetDate !== null,
    feeRate: terms.feeRate,
    assumptions: terms.assumptions,
  }
}

/** All that the saver is told about a wish in one model. */
export function planOf(wish: Wish, model: Model, terms: Terms): Plan {
  const course = courseOf(wish, model, terms)
  const target = shapeTarget(
    model,
    0,
    course.landing ? landingStepsOn(terms.today, wish.targetDate!) : 0
  )
  const fundsRate = model.weights.reduce(
    (rate, { isin, weight }) =>
      rate + fractionOf(weight) * fractionOf(terms.fundCosts.get(isin) ?? 0n),
    0
  )
  return {
    course,
    target,
    parts: partsOfHundred(target.funds),
    outlook: outlookAfter(course, course.months),
    chance: wish.targetAmount && chanceOf(course, wish.targetAmount),
    badYearShare: badYearShare(target.funds, terms.assumptions),
    fundsRate,
    cost: costOf(course, fundsRate),
  }
}

/** Null when the chance is already good, or there is no target to miss. */
export function fixesOf(wish: Wish, plan: Plan, today: Day): Fixes | null {
  return wish.targetAmount && (plan.chance ?? 1) < GOOD_CHANCE
    ? fixesFor(plan.course, wish.targetAmount, today)
    : null
}
