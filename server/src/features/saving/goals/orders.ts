import { type Page, type PageQuery } from '@autoinvest/contract/common'
import type { GoalOrder } from '@autoinvest/contract/goals'
import { tradeDay } from '@autoinvest/core/calendar/working-days'
import { moneyText, unitsText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { orderStatus } from '../../books/order-status.ts'
import { findGoal } from './store.ts'

/** Newest first. */
export async function listOrders(
  { db, clock }: Context,
  userId: string,
  goalId: string,
  { cursor, limit }: PageQuery
): Promise<Page<GoalOrder>> {
  await findGoal(db, userId, goalId)
  const after = readIdCursor(cursor)
  // Orders are indexed by movement, and movements by these two conditions.
  const movements = db
    .selectFrom('movements')
    .select('id')
    .where('userId', '=', userId)
    .where('goalId', '=', goalId)
    .where(
      sql<boolean>`(posted_on is not null or status in ('trading', 'ready'))`
    )
  const rows = await db
    .selectFrom('orders')
    .innerJoin('funds', 'funds.isin', 'orders.isin')
    .selectAll('orders')
    .select('funds.id as fundId')
    .where('movementId', 'in', movements)
    .$if(after !== undefined, query => query.where('orders.id', '<', after!))
    .orderBy('orders.id', 'desc')
    .limit(limit + 1)
    .execute()
  const tradeOn = tradeDay(clock.now())
  return toPage(
    rows,
    limit,
    order => [order.id],
    order => ({
      ...order,
      amountCzk: moneyText(order.amount),
      units: order.units === null ? null : unitsText(order.units),
      status: orderStatus(order, tradeOn),
    })
  )
}
