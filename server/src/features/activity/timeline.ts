import type { ActivityTotals, Transaction } from '@autoinvest/contract/activity'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { type RawBuilder, sql } from 'kysely'

import { type Context, today } from '../../context.ts'
import { type Cursor, cursorAfter, TAIL, TOP } from './cursor.ts'
import { presentMovement, presentOrder, viewerAt } from './present.ts'
import { movementRows, orderRows } from './rows.ts'
import { inStream, isBookedIn, type Scope, streamTable } from './scope.ts'

function openCheckouts(
  { from, to }: Scope,
  cursor: Cursor
): RawBuilder<unknown> {
  return sql`select r.id, ${TOP}::date from streams given, payments r
    where given.type = 'deposit' and given.isins is null and r.goal_id = given.goal_id
      and r.status in ('created', 'pending') and r.method in ('card', 'pay_later')
      and r.amount between given.low and given.high and r.id < ${cursor.id}
      and r.created_at >= ${pragueInstant(from, '00:00')}
      and r.created_at < ${pragueInstant(addDays(to, 1), '00:00')}`
}

/** One statement, so that a row which is being booked is seen exactly once. */
function pick(
  scope: Scope,
  cursor: Cursor,
  count: number
): RawBuilder<unknown> {
  const { source, from, to } = scope
  const unseen =
    cursor.seen.length > 0
      ? sql`and strpos(${cursor.seen.join()}, right(r.id::text, ${sql.lit(TAIL)})) = 0`
      : sql``
  const booked = sql`select head.* from streams given, lateral (
      select r.id, ${source.bookedOn} as place from ${source.table} r
      where ${isBookedIn(scope)} ${unseen}
        and (${source.bookedOn}, r.id) < (${cursor.place}::date, ${cursor.id}::uuid)
      order by ${source.bookedOn} desc, r.id desc limit ${count}
    ) head`
  const waiting = sql`select r.id, ${TOP}::date from streams given, (
      select * from ${source.table} r where r.user_id = ${scope.userId} and ${source.isWaiting} offset 0
    ) r
    where ${inStream(scope)} and ${source.startedOn} between ${from} and ${to} and r.id < ${cursor.id}`
  const onTop = source.trades
    ? [waiting]
    : [waiting, openCheckouts(scope, cursor)]
  const parts = cursor.place === TOP ? [booked, ...onTop] : [booked]
  return sql`with streams as (select * from ${streamTable(scope)})
    ${sql.join(parts, sql` union all `)} order by place desc, id desc limit ${count}`
}

export interface TimelinePage {
  items: Transaction[]
  next: Cursor | null
}

/** What waits to be booked, then all that is booked, newest first. */
export async function timelinePage(
  ctx: Context,
  scope: Scope,
  cursor: Cursor,
  limit: number
): Promise<TimelinePage> {
  if (scope.streams.length === 0) return { items: [], next: null }
  const viewer = viewerAt(ctx.clock.now(), today(ctx), scope)
  const picked = pick(scope, cursor, limit + 1)
  function cut<Row extends { id: string; place: Day; date: Day }>(
    rows: Row[],
    present: (row: Row, to: typeof viewer) => Transaction
  ): TimelinePage {
    const shown = rows.slice(0, limit)
    return {
      items: shown.map(row => present(row, viewer)),
      next: rows.length > limit ? cursorAfter(cursor, shown) : null,
    }
  }
  return scope.source.trades
    ? cut(await orderRows(ctx.db, picked), presentOrder)
    : cut(await movementRows(ctx.db, picked), presentMovement)
}

export async function totalsOf(
  { db }: Context,
  scope: Scope
): Promise<ActivityTotals> {
  const { rows } = await sql<{ type: string; count: bigint; amount: Money }>`
    select given.type, total.* from ${streamTable(scope)}, lateral (
      select count(*), coalesce(sum(r.amount), 0) as amount from ${scope.source.table} r
      where ${isBookedIn(scope)} and r.status not in ('failed', 'cancelled')
    ) total`.execute(db)
  const of = (type: string): Money =>
    sumBy(rows, row => (row.type === type ? row.amount : 0n))
  return {
    count: Number(sumBy(rows, row => row.count)),
    paidInCzk: moneyText(of('deposit') - of('reversal')),
    takenOutCzk: moneyText(of('withdrawal')),
    feeCzk: moneyText(of('fee')),
    rebalancedCzk: moneyText(of('rebalance')),
    boughtCzk: moneyText(of('buy')),
    soldCzk: moneyText(of('sell')),
  }
}
