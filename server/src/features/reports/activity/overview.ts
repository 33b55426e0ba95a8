import type {
  ActivityOverview,
  MonthsQuery,
} from '@autoinvest/contract/activity'
import { type Month, monthOf, shiftMonth } from '@autoinvest/core/calendar/days'
import { moneyText } from '@autoinvest/core/money/amounts'

import { type Context, today } from '../../../context.ts'
import { readMonthCursor, toPage } from '../../../http/paging.ts'
import { notFound } from '../../../problem.ts'
import { type MonthSum, monthSums } from '../../books/months.ts'
import { statementDay, statementsFor } from '../statements/list.ts'

/** The newest months with money in them up to `to`: more than `limit`, if there are. */
async function newestSums(
  ctx: Context,
  owner: { userId: string; goalId?: string },
  to: Month,
  limit: number
): Promise<MonthSum[]> {
  const from = shiftMonth(to, -limit)
  const sums = await monthSums(ctx, { ...owner, from, to })
  if (sums.length > limit) return sums
  // Her goals stood empty for a time, or this is where they begin.
  const earlier = await ctx.db
    .selectFrom('goalMonths')
    .select('month')
    .where('userId', '=', owner.userId)
    .where('month', '<', from)
    .$if(owner.goalId !== undefined, query =>
      query.where('goalId', '=', owner.goalId!)
    )
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst()
  if (!earlier) return sums
  return [
    ...sums,
    ...(await newestSums(ctx, owner, earlier.month, limit - sums.length)),
  ]
}

/** A page of month headings with their statements, and what there is to filter by. */
export async function activityOverview(
  ctx: Context,
  userId: string,
  { goalId, to, cursor, limit }: MonthsQuery
): Promise<ActivityOverview> {
  const goals = await ctx.db
    .selectFrom('goals')
    .select(['id', 'name', 'status', 'deletedAt'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute()
  if (goalId && !goals.some(goal => goal.id === goalId)) throw notFound()
  const day = today(ctx)
  const before = readMonthCursor(cursor)
  const newest = before
    ? shiftMonth(before, -1)
    : monthOf(to && to < day ? to : day)
  const { items: sums, nextCursor } = toPage(
    await newestSums(ctx, { userId, goalId }, newest, limit),
    limit,
    sum => [sum.month],
    sum => sum
  )
  const items = await statementsFor(
    ctx.db,
    userId,
    sums.map(sum => sum.month)
  )
  const statements = new Map(items.map(item => [item.month, item]))
  const months = sums.map(sum => {
    const running = sum.month === monthOf(day)
    const statement = statements.get(sum.month) ?? null
    const active =
      sum.moved !== 0n ||
      sum.paidIn !== 0n ||
      sum.corrected !== 0n ||
      sum.takenOut + sum.fee + sum.interest > 0n
    return {
      month: sum.month,
      openingCzk: moneyText(sum.opening),
      paidInCzk: moneyText(sum.paidIn),
      takenOutCzk: moneyText(sum.takenOut),
      movedCzk: moneyText(sum.moved),
      feeCzk: moneyText(sum.fee),
      interestCzk: moneyText(sum.interest),
      correctedCzk: moneyText(sum.corrected),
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
    nextCursor,
    goals: goals.map(({ id, name, status, deletedAt }) => ({
      id,
      name,
      ended: status === 'closed' || deletedAt !== null,
    })),
    years: [...new Set(months.map(({ month }) => Number(month.slice(0, 4))))],
    today: day,
  }
}
