import type { Day } from '@autoinvest/core/calendar/days'
import { ONE_UNIT, type Position } from '@autoinvest/core/dealing/ticket'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import type { Db } from '../../../db/tables.ts'
import { accountBalance } from '../../books/ledger.ts'
import { liveMarket } from '../../market/live.ts'
import { lastRunDay } from '../../market/run-market.ts'

/** The latest quotes, for units as the books count them: up to the last run's splits. */
export async function bookQuotes(ctx: Context): Promise<Quotes> {
  const market = await liveMarket(ctx)
  const valuedOn = (await lastRunDay(ctx.db)) ?? market.day
  return market.quotesFor({ valuedOn })
}

/** Whether the house holds only remainders, and so needs no ticket of its own. */
export async function isHouseEven(db: Db): Promise<boolean> {
  const { units } = await accountBalance(db, 'house')
  return [...units.values()].every(own => own >= 0n && own < ONE_UNIT)
}

/**
 * Savers' open orders up to a day, beside the house's units. It is one
 * statement, so that an order which a run fills meanwhile counts once. Buys of
 * an unapproved fund wait, and a sale of everything takes in a goal's other sales.
 */
export async function readPositions(
  db: Db,
  tradeOn: Day
): Promise<(Position & { isin: string })[]> {
  const { rows } = await sql<Position & { isin: string }>`
    select isin, sum(case when approved then buying else 0 end) as buying,
      sum(raising) as raising, sum(selling) as selling, sum(house) as house
    from (
      select isin,
        sum(case when side = 'buy' then amount else 0 end) as buying,
        case when bool_or(whole) then 0
          else sum(case when side = 'sell' and units is null then amount else 0 end) end as raising,
        coalesce(case when bool_or(whole)
          then (select books.units[array_position(isins, orders.isin)] from books where goal_id = orders.goal_id)
          else sum(units) end, 0) as selling,
        0 as house
      from orders where status = 'open' and trade_on <= ${tradeOn} group by goal_id, isin
      union all
      select isin, 0, 0, 0, units from day_postings where account = 'house' and isin is not null
      union all
      select isin, 0, 0, 0, div(case side when 'buy' then units else -units end * coalesce(new_units, 1), coalesce(old_units, 1))
      from awaited_tickets ticket left join lateral (
        select new_units, old_units from splits
        where isin = ticket.isin and date > trade_on and applied_on is not null order by date limit 1
      ) split on true
    ) parts join funds using (isin) group by isin order by isin`.execute(db)
  return rows
}
