import type { ActivityFilter } from '@autoinvest/contract/activity'
import type { Day } from '@autoinvest/core/calendar/days'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import { type RawBuilder, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { given } from '../../../db/bulk.ts'
import { notFound } from '../../../problem.ts'
import { liveMarket } from '../../market/live.ts'
import { type SearchedGoal, type Stream, streamsFor } from './search.ts'

/** A filter resolved against one client's goals. */
export interface Scope {
  userId: string
  /** All of hers, whatever the filter. */
  goals: Map<string, SearchedGoal>
  funds: ReadonlyMap<string, Fund>
  streams: Stream[]
  source: Source
  from: Day
  to: Day
}

/** The timeline and the single trades are read alike, from different tables. */
interface Source {
  trades: boolean
  table: RawBuilder<unknown>
  type: RawBuilder<unknown>
  bookedOn: RawBuilder<unknown>
  isBooked: RawBuilder<unknown>
  startedOn: RawBuilder<unknown>
  isWaiting: RawBuilder<unknown>
  tradesFund: RawBuilder<unknown>
  stage: RawBuilder<unknown>
}

const MOVEMENTS: Source = {
  trades: false,
  table: sql`movements`,
  type: sql`r.type`,
  bookedOn: sql`r.posted_on`,
  isBooked: sql`r.posted_on is not null`,
  startedOn: sql`r.created_on`,
  isWaiting: sql`r.status in ('trading', 'ready') and r.posted_on is null`,
  tradesFund: sql`exists (select from orders o where o.movement_id = r.id
    and o.status <> 'rejected' and strpos(given.isins, o.isin) > 0)`,
  stage: sql`case r.status
    when 'failed' then (select status from payments where id = r.id)
    when 'cancelled' then (select status from withdrawals where id = r.id)
    when 'done' then coalesce((select status from withdrawals
      where r.type = 'withdrawal' and id = r.id and status = 'returned'), 'done')
    else r.status end`,
}

const TRADES: Source = {
  trades: true,
  table: sql`orders`,
  type: sql`r.side`,
  bookedOn: sql`r.filled_on`,
  isBooked: sql`r.status = 'filled'`,
  startedOn: sql`r.trade_on`,
  isWaiting: sql`r.status = 'open'`,
  tradesFund: sql`strpos(given.isins, r.isin) > 0`,
  stage: sql`r.status`,
}

export async function scopeOf(
  ctx: Context,
  userId: string,
  filter: ActivityFilter
): Promise<Scope> {
  const { funds } = await liveMarket(ctx)
  const { rows: all } = await sql<SearchedGoal>`
    select id, name, variable_symbol, false as is_all from goals where user_id = ${userId}
    union all select user_id, '', variable_symbol, true from client_symbols where user_id = ${userId}`.execute(
    ctx.db
  )
  const wanted = filter.goalId?.toLowerCase()
  const goals = wanted
    ? all.filter(goal => goal.id === wanted && !goal.isAll)
    : all
  if (wanted && goals.length === 0) throw notFound()
  const streams = streamsFor(filter, goals, [...funds.values()], today(ctx))
  const isTrade = ({ type }: Stream): boolean =>
    type === 'buy' || type === 'sell'
  return {
    userId,
    goals: new Map(all.map(goal => [goal.id, goal])),
    funds,
    streams,
    source: streams.some(isTrade) ? TRADES : MOVEMENTS,
    from: filter.from ?? '1900-01-01',
    to: filter.to ?? '2199-12-31',
  }
}

const ANY_AMOUNT = [0n, 2n ** 63n - 1n] as const

/** The scope's streams as a table named `given`. */
export function streamTable({ streams }: Scope): RawBuilder<unknown> {
  return given<Stream>(
    {
      goal_id: ['uuid', stream => stream.goalId],
      type: ['text', stream => stream.type],
      low: ['bigint', ({ amounts = ANY_AMOUNT }) => amounts[0]],
      high: ['bigint', ({ amounts = ANY_AMOUNT }) => amounts[1]],
      isins: ['text', stream => stream.isins?.join() ?? null],
      stages: ['text', stream => stream.stages?.join() ?? null],
      days: [
        'text',
        ({ dates: { year = '%', month = '%', day = '%' } = {} }) =>
          `${year}-${month}-${day}`,
      ],
      first_day: ['date', ({ dates }) => `${dates?.year ?? 1900}-01-01`],
      last_day: ['date', ({ dates }) => `${dates?.year ?? 2199}-12-31`],
    },
    streams
  )
}

export const isAtStage = (stage: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`(given.stages is null or strpos(given.stages, ${stage}) > 0)`

/** Whether row `r` belongs to stream `given`. */
export function inStream({
  userId,
  source,
  streams,
}: Scope): RawBuilder<unknown> {
  const byAmount = streams.some(stream => stream.amounts)
  // Whole crowns are what the index of amounts holds.
  const byCrowns = byAmount && streams.every(stream => stream.amounts)
  const byFund = streams.some(stream => stream.isins)
  const byStage = streams.some(stream => stream.stages)
  // Where a payment for all goals is listed whole, its parts are not.
  const listsWhole = streams.some(stream => stream.goalId === userId)
  return sql`r.user_id = ${userId} and r.goal_id = given.goal_id and ${source.type} = given.type
    ${listsWhole ? sql`and (r.type <> 'deposit' or r.reason->>'partOf' is null)` : sql``}
    ${byAmount ? sql`and r.amount between given.low and given.high` : sql``}
    ${byCrowns ? sql`and r.amount / 100 = given.low / 100` : sql``}
    ${byFund ? sql`and (given.isins is null or ${source.tradesFund})` : sql``}
    ${byStage ? sql`and ${isAtStage(source.stage)}` : sql``}`
}

/** Whether a day is in the period, and among those that stream `given` was searched for. */
export function isInPeriod(
  { streams, from, to }: Scope,
  day: RawBuilder<unknown>
): RawBuilder<unknown> {
  const inPeriod = sql`${day} between ${from} and ${to}`
  if (!streams.some(stream => stream.dates)) return inPeriod
  // The year is given twice, since only a range can use the index.
  return sql`${inPeriod} and ${day} between given.first_day and given.last_day
    and to_char(${day}, 'YYYY-MM-DD') like given.days`
}

/** Whether row `r` is booked, in stream `given` and in the period. */
export function isBookedIn(scope: Scope): RawBuilder<unknown> {
  const { isBooked, bookedOn } = scope.source
  return sql`${inStream(scope)} and ${isBooked} and ${isInPeriod(scope, bookedOn)}`
}
