import type { Decision } from '@autoinvest/contract/algorithm'
import { day, id, type Page, type PageQuery } from '@autoinvest/contract/common'
import type { Day } from '@autoinvest/core/calendar/days'
import { moneyText, shareOf, shareText } from '@autoinvest/core/money/amounts'
import { type Brake, volatility } from '@autoinvest/core/portfolio/brake'
import {
  explainRebalance,
  linesBehind,
  marketsMovedBrake,
  type RebalanceReason,
} from '@autoinvest/core/portfolio/explain'
import { totalOf } from '@autoinvest/core/portfolio/planner'
import { sql } from 'kysely'
import * as z from 'zod'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import type { Caller } from '../../../http/api.ts'
import { readCursor, toPage } from '../../../http/paging.ts'
import { findGoal } from '../goals/store.ts'
import { liveMarket } from '../../market/live.ts'
import { named, presentTrades } from './present.ts'

const CURSOR = z.tuple([day, id])
/** Sorts the one rebalance that may be under way above the finished ones. */
const UNDER_WAY: Day = '2199-12-31'

/** A goal's rebalances with their reasons and inputs, newest first. */
export async function listDecisions(
  ctx: Context,
  { userId, locale }: Caller,
  goalId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Decision>> {
  const { db } = ctx
  await findGoal(db, userId, goalId)
  const after = readCursor(cursor, CURSOR)
  const rebalances = db
    .selectFrom('movements')
    .select(['id', 'createdOn', 'postedOn', 'status', 'amount'])
    .select([
      sql<RebalanceReason>`reason`.as('reason'),
      sql<Brake | null>`(select market->'brake' from run_days
        where date = created_on and reason->>'cause' <> 'drift')`.as('brake'),
    ])
    .where('userId', '=', userId)
    .where('goalId', '=', goalId)
    .where('type', '=', 'rebalance')
  const open = after
    ? []
    : await rebalances.where(sql<boolean>`status = 'trading'`).execute()
  const done = await rebalances
    .where('postedOn', 'is not', null)
    .$if(after !== null, query =>
      query.where(sql<boolean>`(posted_on, id) < (${after![0]}, ${after![1]})`)
    )
    .orderBy('postedOn', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute()
  const rows = [...open, ...done]
  const allOrders = await db
    .selectFrom('orders')
    .select(['movementId', 'isin', 'side', 'amount'])
    .where(
      isAnyOf(
        'movementId',
        rows.map(row => row.id)
      )
    )
    .where('status', '!=', 'rejected')
    .execute()
  const market = await liveMarket(ctx)

  return toPage(
    rows,
    limit,
    row => [row.postedOn ?? UNDER_WAY, row.id],
    row => {
      const orders = allOrders.filter(order => order.movementId === row.id)
      const lines = linesBehind(row.reason).filter(
        line => line.value > 0n || line.weight > 0n
      )
      return {
        id: row.id,
        decidedOn: row.createdOn,
        doneOn: row.postedOn,
        cause: row.reason.cause,
        ...explainRebalance({ ...row, orders }, market, locale),
        lines: lines.map(({ isin, value, weight }) => ({
          ...named(isin, market),
          valueCzk: moneyText(value),
          weight: shareText(shareOf(value, totalOf(lines))),
          targetWeight: shareText(weight),
        })),
        trades: presentTrades(orders, market),
        volatility:
          row.brake && marketsMovedBrake(row.reason)
            ? (volatility(row.brake)?.toFixed(4) ?? null)
            : null,
      }
    }
  )
}
