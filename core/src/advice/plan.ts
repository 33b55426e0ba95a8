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
import { type Course, depositsUntil } from './course.ts'
import { dateHasCome, type GoalType, outlookEnd } from './goal.ts'
import {
  badYearShare,
  fractionOf,
  type Kind,
  partsOfHundred,
  sharesIn,
} from './mix.ts'
import { type ExpectedPayments, monthlyFrom, periodGoneBy } from './payments.ts'
import { chanceOf, type Outlook, outlookOf } from './projection.ts'

/** What a saver has in mind, in crowns. */
export interface Wish {
  type: GoalType
  targetAmount: number | null
  targetDate: Day | null
  /** What the goal starts with: its value, or her first deposit. */
  initial: number
  /** What her plans will really pay in. */
  expected: ExpectedPayments
  /** A monthly amount on top of that, which she is only trying out. */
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
  endsOn: Day
  /** Today's mix in calm markets. */
  target: Target
  parts: Record<Kind, number>
  outlook: Outlook
  /** Null without a target amount, and once the date has come. */
  chance: number | null
  badYearShare: number
  /** The funds' own yearly cost, as a fraction. */
  fundsRate: number
  cost: Cost
}

export function courseOf(wish: Wish, model: Model, terms: Terms): Course {
  const { today } = terms
  const end = outlookEnd(wish, today)
  const regular = [...wish.expected.regular, monthlyFrom(today, wish.monthly)]
  const expected = { regular, onTheWay: wish.expected.onTheWay }
  const { months, deposits } = depositsUntil(today, end, wish.initial, expected)
  return {
    months,
    deposits,
    partInstalment: wish.targetDate
      ? 0
      : regular.reduce(
          (sum, payment) => sum + payment.amount * periodGoneBy(payment, end),
          0
        ),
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
    endsOn: outlookEnd(wish, terms.today),
    target,
    parts: partsOfHundred(target.funds),
    outlook: outlookOf(course),
    chance: dateHasCome(wish, terms.today)
      ? null
      : wish.targetAmount && chanceOf(course, wish.targetAmount),
    badYearShare: badYearShare(target.funds, terms.assumptions),
    fundsRate,
    cost: costOf(course, fundsRate),
  }
}
