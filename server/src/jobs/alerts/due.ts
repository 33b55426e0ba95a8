import type { NoticeKind } from '@autoinvest/contract/notices'
import { REGULAR_AFTER } from '@autoinvest/core/alerts/regular-money'
import {
  addDays,
  type Day,
  daysBetween,
  yearOf,
} from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { crowns } from '@autoinvest/core/money/amounts'
import { type RawBuilder, sql } from 'kysely'

import type { Context } from '../../context.ts'
import { NEAR_ENOUGH } from '../../features/saving/alerts/goals.ts'
import { WRITTEN_VALUE } from '../../features/saving/alerts/outlooks.ts'
import { isUnplanned } from '../../features/saving/alerts/unplanned.ts'

/** The days since the last look: after `since`, up to `day`. */
export interface Stretch {
  since: Day
  day: Day
  fallBegan: boolean
}

/** Every month has so many days, and each client has one of them for her own. */
const TURNS = 28
/** A goal so large that the sales for its fee alone may come near the tax limit. */
const LARGE = crowns(1_000_000)

function hasTurn({ since, day }: Stretch, column: string): RawBuilder<boolean> {
  const length = Math.min(31, daysBetween(since, day))
  const dates = Array.from({ length }, (_, back) =>
    sql.lit(Number(addDays(day, -back).slice(8)))
  )
  return sql`(uuid_hash(${sql.ref(column)}) & 65535) % ${sql.lit(TURNS)} + 1 in (${sql.join(dates)})`
}

/** Who has sold for more than a fee, and when. */
const sellers = ({ since, day }: Stretch): RawBuilder<unknown> => sql`
  select user_id, filled_on as date from orders
  where status = 'filled' and side = 'sell' and reason <> 'fee' and filled_on > ${since} and filled_on <= ${day}
  union select user_id, date from ledger where kind = 'redemption' and date > ${since}
    and exists (select from run_days where date > ${since} and market->'fundEvents' is not null)`

const isUntold = (
  kind: NoticeKind,
  column: string
): RawBuilder<boolean> => sql`not exists (
  select from notices where user_id = seen.user_id and key = ${`${kind}:`} || seen.id || '/' || ${sql.ref(column)})`

/**
 * Lists the clients who may have to be told something, without reading a book
 * or making an outlook. Most are looked at once a month, each on her own day.
 */
export async function listChecks(
  ctx: Context,
  stretch: Stretch
): Promise<void> {
  const { since, day, fallBegan } = stretch
  const newSince = pragueInstant(since, '00:00')
  const everyone = [
    ...(fallBegan ? ['fall'] : []),
    ...(yearOf(day) > yearOf(since) ? ['year'] : []),
  ]
  await sql`
    with sold as (${sellers(stretch)}),
    noted as (
      insert into tax_years (year, user_id) select distinct extract(year from date), user_id from sold
      on conflict do nothing
    ),
    seen as (
      select id, goals.user_id, target_amount, target_date, created_at, ${WRITTEN_VALUE} as value,
        ${hasTurn(stretch, 'goals.user_id')} as has_turn
      from goals join books on goal_id = id where status = 'active' and deleted_at is null
    )
    insert into alert_checks (subject, user_id)
    select subject, user_id from seen, lateral (values
      ('goals', case
        when target_date <= ${day} then value > 0 and ${isUntold('goal_date', 'target_date')}
        else value + ${NEAR_ENOUGH} >= target_amount and ${isUntold('goal_reached', 'target_amount')} end),
      ('outlooks', target_date > ${day} and target_amount is not null and (has_turn or created_at >= ${newSince})),
      ('sales', has_turn and value > ${LARGE})
    ) checks (subject, is_due)
    where is_due and (has_turn or created_at >= ${newSince} or value + ${NEAR_ENOUGH} >= target_amount
      or target_date > ${since} and target_date <= ${day})
    union select 'goals', user_id from goals_behind join goals on id = goal_id
      where not told and (since + interval '1 month')::date between ${addDays(since, 1)} and ${day}
    union select 'sales', user_id from sold
    union select 'sales', user_id from tax_years where year = ${yearOf(day)} and ${hasTurn(stretch, 'user_id')}
    union select 'payments', user_id from payments fresh
      where ${isUnplanned(ctx)} and created_at >= ${newSince}
        and (select count(*) from payments where user_id = fresh.user_id and ${isUnplanned(ctx)}) >= ${REGULAR_AFTER}
    on conflict do nothing`.execute(ctx.db)
  for (const subject of everyone)
    await sql`
      insert into alert_checks (subject, user_id)
      select distinct ${subject}::text, user_id from books join users on id = user_id
      where deposited > 0 and closed_at is null
      on conflict do nothing`.execute(ctx.db)
}
