import type { ActivityTotals, Transaction } from '@autoinvest/contract/activity'
import type { Day } from '@autoinvest/core/calendar/days'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { type RawBuilder, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { AT_CHECKOUT } from '../../saving/payments/payment.ts'
import { type Cursor, cursorAfter, START, TAIL, TOP } from './cursor.ts'
import { presentMovement, presentOrder, viewerAt } from './present.ts'
import { movementRows, orderRows } from './rows.ts'
import {
  inStream,
  isAtStage,
  isBookedIn,
  isInPeriod,
  type Scope,
  streamTable,
} from './scope.ts'

const CHECKOUT_DAY = sql`(payments.created_at at time zone 'Europe/Prague')::date`

function openCheckouts(scope: Scope, cursor: Cursor): RawBuilder<unknown> {
  return sql`select payments.id, ${TOP}::date from ${streamTable(scope)}, payments
    where given.type = 'deposit' and given.isins is null and payments.user_id = ${scope.userId}
      and coalesce(payments.goal_id, payments.user_id) = given.goal_id
      and ${AT_CHECKOUT} and ${isAtStage(sql`'checkout'`)} and ${isInPeriod(scope, CHECKOUT_DAY)}
      and payments.amount between given.low and given.high and payments.id < ${cursor.id}`
}

/** The newest booked rows of each stream, below the cursor. */
function heads(
  scope: Scope,
  cursor: Cursor,
  count: number
): RawBuilder<unknown> {
  const { source, to } = scope
  // The index is entered at this key, so it must not lie far above the period.
  const below = cursor.place > to ? { place: to, id: START.id } : cursor
  const unseen =
    cursor.seen.length > 0
      ? sql`and strpos(${cursor.seen.join()}, right(r.id::text, ${sql.lit(TAIL)})) = 0`
      : sql``
  return sql`select head.* from ${streamTable(scope)}, lateral (
      select r.id, ${source.bookedOn} as place from ${source.table} r
      where ${isBookedIn(scope)} ${unseen}
        and (${source.bookedOn}, r.id) < (${below.place}::date, ${below.id}::uuid)
      order by ${source.bookedOn} desc, r.id desc limit ${count}
    ) head`
}

/** The rows that wait to be booked, open checkouts among them. */
function waiting(scope: Scope, cursor: Cursor): RawBuilder<unknown> {
  const { source, userId } = scope
  const stored = sql`select r.id, ${TOP}::date from ${streamTable(scope)}, (
      select * from ${source.table} r where r.user_id = ${userId} and ${source.isWaiting} offset 0
    ) r
    where ${inStream(scope)} and ${isInPeriod(scope, source.startedOn)} and r.id < ${cursor.id}`
  return source.trades
    ? stored
    : sql`${stored} union all ${openCheckouts(scope, cursor)}`
}

/** One statement, so that a row which is being booked is seen exactly once. */
function pick(
  scope: Scope,
  cursor: Cursor,
  count: number
): RawBuilder<unknown> {
  // Streams with an amount and those without are read through different indexes.
  const kinds = Map.groupBy(
    scope.streams,
    stream => stream.amounts !== undefined
  )
  const parts = [...kinds.values()].map(streams =>
    heads({ ...scope, streams }, cursor, count)
  )
  if (cursor.place === TOP) parts.push(waiting(scope, cursor))
  return sql`${sql.join(parts, sql` union all `)} order by place desc, id desc limit ${count}`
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
  const counts = sql`r.status not in ('failed', 'cancelled')`
  const amount = scope.source.trades
    ? sql`r.amount`
    : sql`case when r.type = 'correction' then (r.reason->>'change')::numeric * 100
        when r.type = 'move' and r.reason->>'way' = 'out' then -r.amount else r.amount end::bigint`
  const { rows } = await sql<{
    type: string | null
    listed: bigint
    count: bigint
    amount: Money
  }>`
    select given.type, total.* from ${streamTable(scope)}, lateral (
      select count(*) as listed, count(*) filter (where ${counts}),
        coalesce(sum(${amount}) filter (where ${counts}), 0) as amount
      from ${scope.source.table} r where ${isBookedIn(scope)}
    ) total
    union all select null, count(*), 0, 0 from (${waiting(scope, START)}) waiting`.execute(
    db
  )
  const of = (type: string): Money =>
    sumBy(rows, row => (row.type === type ? row.amount : 0n))
  return {
    listed: Number(sumBy(rows, row => row.listed)),
    count: Number(sumBy(rows, row => row.count)),
    paidInCzk: moneyText(of('deposit') - of('reversal')),
    takenOutCzk: moneyText(of('withdrawal')),
    movedCzk: moneyText(of('move')),
    feeCzk: moneyText(of('fee')),
    interestCzk: moneyText(of('interest')),
    correctedCzk: moneyText(of('correction')),
    rebalancedCzk: moneyText(of('rebalance')),
    boughtCzk: moneyText(of('buy')),
    soldCzk: moneyText(of('sell')),
  }
}
