import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import {
  isTradingDay,
  isWorkingDay,
} from '@autoinvest/core/calendar/working-days'
import { shareText } from '@autoinvest/core/money/amounts'
import {
  type Brake,
  RELEASED_BRAKE,
  stepBrake,
  watchedMix,
} from '@autoinvest/core/portfolio/brake'
import type { Model, Weight } from '@autoinvest/core/portfolio/fund'
import { quotesAfter } from '@autoinvest/core/portfolio/splits'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'

import { type Context, forget } from '../../context.ts'
import { readSetting } from '../../db/settings.ts'
import type { Db } from '../../db/tables.ts'
import type { StoredRunMarket } from '../../db/tables/books.ts'
import { type Catalogue, modelsOn } from '../../features/market/models.ts'
import { quotesOn } from '../../features/market/quotes.ts'
import { freezeQuotes, thawQuotes } from '../../features/market/run-market.ts'
import {
  DRIFT_THRESHOLD,
  feeRateOn,
  HALTED,
} from '../../features/market/trading.ts'

export interface Run {
  day: Day
  market: StoredRunMarket
  /** Read no earlier than the day was frozen, so it has that day's models. */
  catalogue: Catalogue
}

/** How long into the next day a run waits for its closes and rates. */
const WAITS_UNTIL = '15:00'
const RANGE_SIZE = 1000
const BRAKE_WARM_UP_DAYS = 120

/** The brake on the eve of the very first run, from the prices before it. */
async function warmUp(
  db: Db,
  day: Day,
  mix: Weight[]
): Promise<[Brake, Quotes]> {
  let state: [Brake, Quotes] = [RELEASED_BRAKE, new Map()]
  for (
    let past = addDays(day, -BRAKE_WARM_UP_DAYS);
    past < day;
    past = addDays(past, 1)
  ) {
    if (!isTradingDay(past)) continue
    const quotes = await quotesOn(db, past)
    state = [stepBrake(state[0], mix, state[1], quotes), quotes]
  }
  return state
}

function hasItsPrices(day: Day, models: Model[], quotes: Quotes): boolean {
  if (!isTradingDay(day)) return true
  return models.every(({ weights }) =>
    weights.every(({ isin }) => {
      const quote = quotes.get(isin)
      return (
        quote?.date === day && (quote.rateDate === day || !isWorkingDay(day))
      )
    })
  )
}

/** Marks the splits whose first close is now in use as this day's. */
async function takeSplits(
  db: Db,
  day: Day,
  quotes: Quotes
): Promise<StoredRunMarket['splits']> {
  const waiting = await db
    .selectFrom('splits')
    .selectAll()
    .where('appliedOn', 'is', null)
    .orderBy('date')
    .execute()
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
  const models = modelsOn(catalogue, day)
  const quotes = await quotesOn(db, day)
  const mayWait =
    patient && ctx.clock.now() < pragueInstant(addDays(day, 1), WAITS_UNTIL)
  if (mayWait && !hasItsPrices(day, models, quotes)) return null

  const mix = watchedMix(models)
  const splits = await takeSplits(db, day, quotes)
  const [brake, before] = previous
    ? [previous.brake, thawQuotes(previous)]
    : await warmUp(db, day, mix)
  const market: StoredRunMarket = {
    quotes: freezeQuotes(quotes),
    modelIds: models.map(model => model.id),
    feeRate: shareText(await feeRateOn(db, day)),
    driftThreshold: await readSetting(db, DRIFT_THRESHOLD),
    halted: await readSetting(db, HALTED),
    // A split is no move of the market, so yesterday's prices are scaled to it.
    brake: stepBrake(brake, mix, splits.reduce(quotesAfter, before), quotes),
    splits,
  }
  await db
    .insertInto('runDays')
    .values({
      date: day,
      market: JSON.stringify(market),
      startedAt: ctx.clock.now(),
    })
    .execute()
  forget(ctx)
  return { market, ranges: await listRanges(db, day) }
}
