import { monthsBetween } from '../calendar/days.ts'
import { split } from '../money/split.ts'
import type { Model } from '../portfolio/fund.ts'
import { fixesOf } from './fixes.ts'
import { dateHasCome } from './goal.ts'
import { monthlyTotal } from './payments.ts'
import type { Terms, Wish } from './plan.ts'

/** A goal as advice sees it. */
export interface Prospect {
  wish: Wish
  model: Model
  /** On one goal of a DIP: the crowns a month that would use its deduction up. */
  fillsDip?: number
}

/** A reserve is filled within a year, or by its date if that is sooner. */
const RESERVE_MONTHS = 12

/** In the order in which they are filled. A goal of none of these shares the rest. */
const FIRST_COME: ((goal: Prospect) => boolean)[] = [
  ({ wish }) => wish.type === 'reserve' && wish.targetAmount !== null,
  ({ fillsDip }) => !!fillsDip,
  ({ wish: { targetDate, targetAmount } }) =>
    targetDate !== null && targetAmount !== null,
]

function rankOf(goal: Prospect): number {
  const rank = FIRST_COME.findIndex(applies => applies(goal))
  return rank < 0 ? FIRST_COME.length : rank
}

export const isFull = ({ targetAmount, initial }: Wish): boolean =>
  targetAmount !== null && initial >= targetAmount

/** Crowns a month, beyond the goal's own plans. Null if it only shares the rest. */
function monthlyNeed(goal: Prospect, terms: Terms): number | null {
  const { wish, model } = goal
  if (isFull(wish)) return 0
  if (goal.fillsDip) return goal.fillsDip
  if (rankOf(goal) === FIRST_COME.length) return null
  const lacks = (wish.targetAmount ?? 0) - wish.initial
  if (wish.type !== 'reserve' && !dateHasCome(wish, terms.today)) {
    const fixes = fixesOf(wish, model, terms)
    return fixes ? (fixes.monthly ?? lacks) : 0
  }
  const left = wish.targetDate
    ? monthsBetween(terms.today, wish.targetDate)
    : RESERVE_MONTHS
  const months = Math.max(1, Math.min(RESERVE_MONTHS, left))
  return Math.max(
    0,
    Math.ceil(lacks / months) - monthlyTotal(wish.expected.regular)
  )
}

/**
 * Shares of a monthly amount in whole per cent: the reserve first, then a DIP's
 * deduction, then what each dated goal needs, the nearest first, and the rest to the
 * others. Every goal keeps 1 % at least, since only a goal with a share takes overflow.
 */
export function suggestShares<Goal extends Prospect>(
  monthly: number,
  goals: readonly Goal[],
  terms: Terms,
  most: number
): { goal: Goal; percent: number; needs: number | null }[] {
  const dateOf = ({ wish }: Goal): string => wish.targetDate ?? '9999'
  const parts = goals
    .toSorted(
      (a, b) => rankOf(a) - rankOf(b) || dateOf(a).localeCompare(dateOf(b))
    )
    .slice(0, most)
    .map(goal => ({ goal, percent: 1, needs: monthlyNeed(goal, terms) }))
  let left = 100 - parts.length
  for (const part of parts) {
    const wanted = Math.ceil((100 * (part.needs ?? 0)) / monthly)
    const more = Math.min(left, Math.max(0, wanted - 1))
    part.percent += more
    left -= more
  }
  const takers = [
    parts.filter(part => part.needs === null),
    parts.filter(part => !isFull(part.goal.wish)),
    parts,
  ].find(group => group.length > 0)
  if (!takers) return []
  split(
    BigInt(left),
    takers.map(part => BigInt(part.percent))
  ).forEach((more, at) => (takers[at]!.percent += Number(more)))
  return parts
}
