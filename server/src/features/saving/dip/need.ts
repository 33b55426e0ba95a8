import { monthlyTotal } from '@autoinvest/core/advice/payments'
import { isFull } from '@autoinvest/core/advice/suggested-shares'
import { yearOf } from '@autoinvest/core/calendar/days'
import { isInDip } from '@autoinvest/core/dip/lock'
import { dipYear, monthlyToFill } from '@autoinvest/core/dip/relief'

import { type Context, today } from '../../../context.ts'
import type { GoalProspect } from '../goals/prospects.ts'
import { readHistory } from './history.ts'

/** Her oldest DIP goal that has room asks for what would fill the yearly deduction. */
export async function withDipNeed(
  ctx: Context,
  goals: GoalProspect[]
): Promise<GoalProspect[]> {
  const inDip = goals.filter(goal => isInDip(goal.held))
  const first = inDip.find(goal => !isFull(goal.wish))
  if (!first) return goals
  const history = await readHistory(ctx.db, first.held.userId)
  const fillsDip = monthlyToFill(
    dipYear(history, yearOf(today(ctx))).allowance,
    monthlyTotal(inDip.flatMap(goal => goal.wish.expected.regular))
  )
  return goals.map(goal => (goal === first ? { ...goal, fillsDip } : goal))
}
