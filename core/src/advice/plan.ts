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
import {
  type ExpectedPayments,
  isFirm,
  monthlyFrom,
  periodGoneBy,
} from './payments.ts'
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
  /** The day on which she planned that amount, if it was not today. */
  monthlySince?: Day | null
  brake: boolean
  landing: boolean
  crownTenths: number
}

/** What holds for every saver today. */
export interface Terms {
  today: Day
  feeRate: number
  /** What crowns earn today. */
  interestRate: number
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
  /** What the middle outcome would buy today. Null up to five years ahead. */
  middleToday: number | null
  /** Null without a target amount, and once the date has come. */
  chance: number | null
  badYearShare: number
  /** The funds' own yearly cost, as a fraction. */
  fundsRate: number
  cost: Cost
}

/** Beyond so many months, rising prices are worth a figure of their own. */
const LONG_WAIT = 60

/** The long-run rate that the outlook counts on, which is never above today's. */
export const crownsRateOf = ({ interestRate, assumptions }: Terms): number =>
  Math.min(interestRate, assumptions.crownsReturn)

export function courseOf(wish: Wish, model: Model, terms: Terms): Course {
  const { today } = terms
  const end = outlookEnd(wish, today)
  const regular = [
    ...wish.expected.regular,
    monthlyFrom(today, wish.monthly, wish.monthlySince ?? today),
  ]
  const expected = { regular, onTheWay: wish.expected.onTheWay }
  const { months, deposits } = depositsUntil(today, end, wish.initial, expected)
  return {
    months,
    deposits,
    partInstalment: wish.targetDate
      ? 0
      : regular
          .filter(
            ({ nextOn, lastOn = '9999' }) => nextOn <= end && end < lastOn
          )
          .reduce(
            (sum, payment) => sum + payment.amount * periodGoneBy(payment, end),
            0
          ),
    shares: sharesIn(model.weights),
    brake: wish.brake,
    landing: wish.landing && wish.targetDate !== null,
    crownTenths: wish.crownTenths,
    crownsRate: crownsRateOf(terms),
    feeRate: terms.feeRate,
    assumptions: terms.assumptions,
  }
}

/** All that the saver is told about a wish in one model. */
export function planOf(wish: Wish, model: Model, terms: Terms): Plan {
  const regular = wish.expected.regular.filter(isFirm)
  const course = courseOf(
    { ...wish, expected: { ...wish.expected, regular } },
    model,
    terms
  )
  const ifShort =
    regular.length < wish.expected.regular.length
      ? courseOf(wish, model, terms)
      : course
  const target = shapeTarget(
    model,
    0,
    course.landing ? landingStepsOn(terms.today, wish.targetDate!) : 0,
    wish.crownTenths
  )
  const fundsRate = model.weights.reduce(
    (rate, { isin, weight }) =>
      rate + fractionOf(weight) * fractionOf(terms.fundCosts.get(isin) ?? 0n),
    0
  )
  const outlook = outlookOf(course)
  const prices = (1 + terms.assumptions.inflation) ** (course.months / 12)
  return {
    course,
    endsOn: outlookEnd(wish, terms.today),
    target,
    parts: partsOfHundred(target.funds),
    outlook,
    middleToday: course.months > LONG_WAIT ? outlook.middle / prices : null,
    chance: dateHasCome(wish, terms.today)
      ? null
      : wish.targetAmount && chanceOf(ifShort, wish.targetAmount),
    badYearShare: badYearShare(target.funds, terms.assumptions),
    fundsRate,
    cost: costOf(course, fundsRate),
  }
}
