import { byId } from '@autoinvest/contract/common'
import {
  type ChartRange,
  type Dashboard,
  dashboard,
  performance,
  rangeQuery,
  type Balance,
} from '@autoinvest/contract/dashboard'
import type { Day } from '@autoinvest/core/calendar/days'
import { isStale } from '@autoinvest/core/calendar/working-days'
import { netDeposits } from '@autoinvest/core/ledger/balances'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { formatScaled, sumBy } from '@autoinvest/core/money/decimal'
import {
  gainPercent,
  goalValue,
  pricedOn,
} from '@autoinvest/core/portfolio/valuation'
import {
  type OwnFlow,
  yearlyReturn,
} from '@autoinvest/core/portfolio/yearly-return'

import type { Context } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { notFound } from '../../../problem.ts'
import { ownFlowsOf, readMonthEnds } from '../../books/month-ends.ts'
import { type GoalSnapshot, goalSnapshots } from '../../books/snapshot.ts'
import { liveMarket } from '../../market/live.ts'
import { mixOf } from './mix.ts'
import { pastPoints } from './series.ts'

interface Figures {
  value: Money
  deposited: Money
  moved: Money
  net: Money
  flows: OwnFlow[]
}

function present(
  { value, deposited, moved, net, flows }: Figures,
  today: Day
): Balance {
  const yearly = yearlyReturn(flows, value, today)
  const percent = gainPercent(value - net, net)
  return {
    valueCzk: moneyText(value),
    depositedCzk: moneyText(deposited),
    movedCzk: moneyText(moved),
    netDepositsCzk: moneyText(net),
    gainCzk: moneyText(value - net),
    gainPercent: percent === null ? null : formatScaled(percent, 2),
    yearlyReturn:
      yearly === null
        ? null
        : formatScaled(BigInt(Math.round(yearly * 10_000)), 4),
  }
}

async function overview(
  ctx: Context,
  userId: string,
  goals: GoalSnapshot[],
  range: ChartRange = 'All'
): Promise<Dashboard> {
  const market = await liveMarket(ctx)
  const closed = await readMonthEnds(ctx.db, goals)
  const marks = closed.flatMap(goal => goal.marks)
  const past = await pastPoints(ctx.db, userId, goals, marks, range, market.day)
  const valued = goals.map((goal, at) => {
    const { book } = goal
    return {
      goal,
      value: goalValue(book, market.quotesFor(book)),
      deposited: book.deposited,
      moved: book.moved,
      net: netDeposits(book),
      flows: closed[at]!.ownFlows.concat(ownFlowsOf(book.flows)),
    }
  })
  const total = {
    value: sumBy(valued, part => part.value),
    deposited: sumBy(valued, part => part.deposited),
    moved: sumBy(valued, part => part.moved),
    net: sumBy(valued, part => part.net),
    flows: valued.flatMap(part => part.flows),
  }
  const points = [...past, { date: market.day, ...total }]
  const first = points.findIndex(
    point => point.value !== 0n || point.net !== 0n
  )
  const gainBefore =
    range === 'All' || points.length === 1
      ? 0n
      : points[0]!.value - points[0]!.net
  const held = new Set(
    goals.flatMap(({ book }) => book.holdings.map(holding => holding.isin))
  )
  const pricesAsOf = goals[0]
    ? pricedOn(held, market.quotesFor(goals[0].book))
    : null

  return {
    ...present(total, market.day),
    mix: mixOf(
      goals.map(goal => goal.book),
      market
    ),
    range,
    rangeGainCzk: moneyText(total.value - total.net - gainBefore),
    pricesAsOf,
    stale: pricesAsOf !== null && isStale(pricesAsOf, market.day),
    refreshedAt: ctx.clock.now().toISOString(),
    series: (first < 0 ? [] : points.slice(first)).map(
      ({ date, value, net }) => ({
        date,
        valueCzk: moneyText(value),
        netDepositsCzk: moneyText(net),
      })
    ),
    goals: valued
      .filter(({ goal }) => goal.deletedAt === null)
      .map(
        ({
          goal: { id, name, type, status, riskLevel, targetAmount, targetDate },
          ...figures
        }) => ({
          id,
          name,
          type,
          status,
          riskLevel,
          targetDate,
          targetAmount: targetAmount === null ? null : moneyText(targetAmount),
          ...present(figures, market.day),
        })
      ),
  }
}

export const dashboardRoutes: Routes = (api, ctx) => {
  api.get(
    '/dashboard',
    {
      schema: {
        summary: 'Totals, chart and goals',
        querystring: rangeQuery,
        response: { 200: dashboard },
      },
    },
    async ({ userId, query }) =>
      overview(ctx, userId, await goalSnapshots(ctx, userId), query.range)
  )

  api.get(
    '/goals/:id/performance',
    {
      schema: {
        summary: "One goal's totals and chart",
        params: byId,
        querystring: rangeQuery,
        response: { 200: performance },
      },
    },
    async ({ userId, params, query }) => {
      const goals = await goalSnapshots(ctx, userId, params.id)
      if (goals[0]?.deletedAt !== null) throw notFound()
      return overview(ctx, userId, goals, query.range)
    }
  )
}
