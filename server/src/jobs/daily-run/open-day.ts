import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import type { Split } from '@autoinvest/core/portfolio/splits'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'
import { type Selectable, sql } from 'kysely'

import { type Context, forget } from '../../context.ts'
import type { Db, Tables } from '../../db/tables.ts'
import type { StoredRunMarket } from '../../db/tables/books.ts'
import type { Catalogue } from '../../features/market/models.ts'
import { quotesOn } from '../../features/market/quotes.ts'
import { splitHouseUnits } from '../../features/office/broker/splits.ts'
import {
  readRestore,
  wasMissed,
} from '../../features/office/reconciliation/restore.ts'
import { hasItsPrices, prepareFreezing, warmUp } from './freeze.ts'

export interface Run {
  day: Day
  market: StoredRunMarket
  /** Read no earlier than the day was frozen, so it has that day's models. */
  catalogue: Catalogue
}

/** How long into the next day a run waits for its closes and rates. */
const WAITS_UNTIL = '15:00'
export const RANGE_SIZE = 1000

export const lastRun = (
  db: Db
): Promise<Selectable<Tables['runDays']> | undefined> =>
  db
    .selectFrom('runDays')
    .selectAll()
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst()

export const waitingSplits = (db: Db): Promise<(Split & { date: Day })[]> =>
  db
    .selectFrom('splits')
    .selectAll()
    .where('appliedOn', 'is', null)
    .orderBy('date')
    .execute()

/** Marks the splits whose first close is now in use as this day's. */
async function takeSplits(
  db: Db,
  day: Day,
  quotes: Quotes
): Promise<StoredRunMarket['splits']> {
  const waiting = await waitingSplits(db)
  const due = waiting.filter(
    ({ isin, date }) => date <= (quotes.get(isin)?.date ?? '')
  )
  for (const { isin, date } of due) {
    await db
      .updateTable('splits')
      .set({ appliedOn: day })
      .where('isin', '=', isin)
      .where('date', '=', date)
      .execute()
  }
  return due.map(({ isin, newUnits, oldUnits }) => ({
    isin,
    newUnits,
    oldUnits,
  }))
}

async function listRanges(db: Db, day: Day): Promise<number> {
  const { numAffectedRows } = await sql`
    with recursive starts(first_user) as (
      (select user_id from books order by user_id limit 1)
      union all
      select (select user_id from books where user_id > first_user order by user_id offset ${sql.lit(RANGE_SIZE - 1)} limit 1)
      from starts where first_user is not null
    )
    insert into run_ranges
    select ${day}, first_user, coalesce(
      (select user_id from books where user_id < next_user order by user_id desc limit 1),
      'ffffffff-ffff-ffff-ffff-ffffffffffff')
    from (select first_user, lead(first_user) over (order by first_user) as next_user from starts) bounds
    where first_user is not null`.execute(db)
  return Number(numAffectedRows)
}

/**
 * Freezes the day's market and lists its ranges of clients. Gives null while
 * it is still worth waiting for the day's prices.
 */
export async function openDay(
  ctx: Context,
  { day, catalogue }: Omit<Run, 'market'>,
  previous: StoredRunMarket | undefined,
  patient: boolean
): Promise<{ market: StoredRunMarket; ranges: number } | null> {
  const { db } = ctx
  const quotes = await quotesOn(db, day)
  const mayWait =
    patient &&
    (ctx.clock.now() < pragueInstant(addDays(day, 1), WAITS_UNTIL) ||
      wasMissed(await readRestore(db), day))
  if (mayWait && !hasItsPrices(day, catalogue, quotes)) return null

  const freeze = await prepareFreezing(db, catalogue)
  const eve = previous ?? (await warmUp(db, day, catalogue))
  const market = freeze(day, eve, quotes, await takeSplits(db, day, quotes))
  await db
    .insertInto('runDays')
    .values({
      date: day,
      market: JSON.stringify(market),
      startedAt: ctx.clock.now(),
    })
    .execute()
  if (market.splits.length > 0) await splitHouseUnits(ctx)
  forget(ctx)
  return { market, ranges: await listRanges(db, day) }
}
