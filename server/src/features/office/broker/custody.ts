import { addDays, type Day } from '@autoinvest/core/calendar/days'
import type { Unsettled } from '@autoinvest/core/dealing/custody'
import { settlesOn } from '@autoinvest/core/dealing/fill'
import { signed } from '@autoinvest/core/dealing/ticket'
import type { Units } from '@autoinvest/core/money/amounts'
import type { FundEvent } from '@autoinvest/core/portfolio/fund-events'
import { unitsAfter } from '@autoinvest/core/portfolio/splits'
import { sql } from 'kysely'

import type { Db } from '../../../db/tables.ts'

/** Longer than any run of holidays and two trading days. */
const SETTLED_WITHIN_DAYS = 10

/** Savers' and the house's units together, at the end of a day. */
export async function bookedUnits(
  db: Db,
  day: Day
): Promise<Map<string, Units>> {
  const { rows } = await sql<{ isin: string; units: Units }>`
    select isin, sum(units) as units from day_postings
    where account in ('goal', 'house') and date <= ${day} and isin is not null
    group by isin`.execute(db)
  return new Map(rows.map(({ isin, units }) => [isin, units]))
}

/** A trade in a fund that has merged settles in its successor, and in one that has closed, in cash. */
const afterFundEvent = (trades: Unsettled[], event: FundEvent): Unsettled[] =>
  trades.flatMap(trade => {
    if (trade.isin !== event.isin) return trade
    if (event.kind === 'closure') return []
    return { ...trade, isin: event.into, units: unitsAfter(trade.units, event) }
  })

/** The fills that are made by a day and settle after it, in that day's units. */
export async function unsettledOn(db: Db, day: Day): Promise<Unsettled[]> {
  const since = addDays(day, -SETTLED_WITHIN_DAYS)
  const fills = await db
    .selectFrom('fills')
    .select(['date', 'isin', 'side', 'units'])
    .where('date', '>', since)
    .where('date', '<=', day)
    .execute()
  const splits = await db
    .selectFrom('splits')
    .selectAll()
    .where('date', '>', since)
    .where('appliedOn', '<=', day)
    .execute()
  const ends = await db
    .selectFrom('fundEvents')
    .select('event')
    .where('date', '<=', day)
    .orderBy('date')
    .execute()
  const trades = fills
    .filter(fill => settlesOn(fill.date) > day)
    .map(({ date, isin, side, units }) => ({
      date,
      isin,
      units: splits
        .filter(split => split.isin === isin && split.date > date)
        .reduce(unitsAfter, signed(side, units)),
    }))
  return ends.map(row => row.event).reduce(afterFundEvent, trades)
}

/** The days of the custodian's latest statements, newest first. */
export async function statementDays(db: Db, limit: number): Promise<Day[]> {
  const rows = await db
    .selectFrom('custodyPositions')
    .select('date')
    .distinct()
    .orderBy('date', 'desc')
    .limit(limit)
    .execute()
  return rows.map(row => row.date)
}
