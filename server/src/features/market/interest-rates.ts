import { addDays, type Day } from '@autoinvest/core/calendar/days'
import type { DatedRate } from '@autoinvest/core/portfolio/interest'
import { sql } from 'kysely'

import { insertMany } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'
import { lastRunDay } from './run-market.ts'

/** Oldest first. */
export const readInterestRates = (db: Db): Promise<DatedRate[]> =>
  db.selectFrom('interestRates').selectAll().orderBy('date').execute()

/** The first day whose rate can still change; null before the very first run. */
export async function firstOpenDay(db: Db): Promise<Day | null> {
  const last = await lastRunDay(db)
  return last && addDays(last, 1)
}

/** Each replaces the rate of its own day. A day whose market is frozen keeps the rate that it had. */
export async function storeInterestRates(
  db: Db,
  rates: readonly DatedRate[]
): Promise<void> {
  await insertMany(
    db,
    'interest_rates',
    {
      date: ['date', ({ date }) => date],
      rate: ['bigint', ({ rate }) => rate],
    },
    rates,
    sql`on conflict (date) do update set rate = excluded.rate`
  )
}
