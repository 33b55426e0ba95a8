import type {
  FeeWorking,
  TransactionDetail,
} from '@autoinvest/contract/activity'
import type { Working } from '@autoinvest/core/portfolio/movement'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'
import { notFound } from '../../../problem.ts'
import { owedBy } from '../../books/shortfalls.ts'
import { liveMarket } from '../../market/live.ts'
import { AT_CHECKOUT } from '../../saving/payments/payment.ts'
import { TOP } from './cursor.ts'
import { explain } from './explain.ts'
import { whyPart } from './explain-shared.ts'
import {
  partsOf,
  presentMovement,
  presentOrder,
  presentTrade,
  viewerAt,
} from './present.ts'
import { movementRows } from './rows.ts'
import { scopeOf } from './scope.ts'

const presentWorking = ({
  month,
  averageValue,
  rate,
  days,
  carried,
}: Working): FeeWorking => ({
  month,
  averageValueCzk: averageValue,
  rate,
  days,
  carriedCzk: carried ?? null,
})

/** A movement with its trades, or a single trade with its movement's reason. */
export async function transactionDetail(
  ctx: Context,
  { userId, locale }: Caller,
  id: string
): Promise<TransactionDetail> {
  const single = await ctx.db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst()
  const movementId = single?.movementId ?? id
  const [row] = await movementRows(
    ctx.db,
    sql`select id, ${TOP}::date as place from movements
        where id = ${movementId} and user_id = ${userId}
      union select id, ${TOP}::date from payments
        where id = ${movementId} and user_id = ${userId}
          and ${AT_CHECKOUT}`
  )
  if (!row) throw notFound()
  const parts = partsOf(row)
  const orders = await ctx.db
    .selectFrom('orders')
    .selectAll()
    .where('movementId', 'in', [
      movementId,
      ...parts.flatMap(part => part.id ?? []),
    ])
    .where('status', '<>', 'rejected')
    .orderBy('side', 'desc')
    .orderBy('amount', 'desc')
    .orderBy('id')
    .execute()
  const scope = await scopeOf(ctx, userId, {})
  const viewer = viewerAt(ctx.clock.now(), today(ctx), scope)
  const { reason } = row
  const nameOf = (goalId: string): string => scope.goals.get(goalId)!.name
  const debt = row.type === 'reversal' ? await owedBy(ctx.db, userId) : 0n
  return {
    ...(single ? presentOrder(single, viewer) : presentMovement(row, viewer)),
    explanation: explain(
      row,
      orders,
      await liveMarket(ctx),
      locale,
      debt,
      nameOf
    ),
    variableSymbol: scope.goals.get(row.goalId)!.variableSymbol,
    fee: reason.type === 'fee' && !single ? presentWorking(reason) : null,
    interest: reason.type === 'interest' ? presentWorking(reason) : null,
    parts: parts.map(part => ({
      goalId: part.goalId,
      goalName: nameOf(part.goalId),
      share: part.share,
      amountCzk: part.amount,
      why: whyPart(part, locale),
    })),
    trades: (single ? [single] : orders).map(order =>
      presentTrade(order, viewer)
    ),
  }
}
