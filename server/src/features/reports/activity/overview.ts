import type { ActivityOverview } from '@autoinvest/contract/activity'
import { monthOf } from '@autoinvest/core/calendar/days'
import { moneyText } from '@autoinvest/core/money/amounts'

import { type Context, today } from '../../../context.ts'
import { notFound } from '../../../problem.ts'
import { monthSums } from '../../books/months.ts'
import { listStatements, statementDay } from '../statements/list.ts'

const CENTURY = { cursor: undefined, limit: 1200 }

/** The month headings with their statements, and what there is to filter by. */
export async function activityOverview(
  ctx: Context,
  userId: string,
  goalId: string | undefined
): Promise<ActivityOverview> {
  const goals = await ctx.db
    .selectFrom('goals')
    .select(['id', 'name', 'status', 'deletedAt'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute()
  if (goalId && !goals.some(goal => goal.id === goalId)) throw notFound()
  const day = today(ctx)
  const sums = await monthSums(ctx, {
    userId,
    goalId,
    from: '1900-01',
    to: monthOf(day),
  })
  const { items } = await listStatements(ctx.db, userId, CENTURY)
  const statements = new Map(items.map(item => [item.month, item]))
  const months = sums.map(sum => {
    const running = sum.month === monthOf(day)
    const statement = statements.get(sum.month) ?? null
    const active = sum.paidIn !== 0n || sum.takenOut + sum.fee > 0n
    return {
      month: sum.month,
      openingCzk: moneyText(sum.opening),
      paidInCzk: moneyText(sum.paidIn),
      takenOutCzk: moneyText(sum.takenOut),
      feeCzk: moneyText(sum.fee),
      marketCzk: moneyText(sum.market),
      closingCzk: moneyText(sum.closing),
      running,
      statement,
      statementOn:
        !statement && (running || active) ? statementDay(sum.month) : null,
    }
  })
  return {
    months,
    goals: goals.map(({ id, name, status, deletedAt }) => ({
      id,
      name,
      ended: status === 'closed' || deletedAt !== null,
    })),
    years: [...new Set(months.map(({ month }) => Number(month.slice(0, 4))))],
    today: day,
  }
}
