import type { Day } from '@autoinvest/core/calendar/days'
import type { Price } from '@autoinvest/core/money/amounts'
import type { Currency } from '@autoinvest/core/portfolio/fund'
import { MOVE_LIMITS, releaseSound } from '@autoinvest/core/portfolio/ticks'
import { type RawBuilder, sql } from 'kysely'

import { type Context, forget } from '../../context.ts'
import { given, insertMany } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'
import type { PriceRow } from '../../files/market/prices.ts'
import type { RateRow } from '../../files/market/rate-row.ts'

/** A fund's close or a currency's rate on one day. Both are screened alike. */
export interface Tick {
  /** The fund's ISIN, or the currency. */
  code: string
  date: Day
  close: Price
  currency: Currency
  quarantined: boolean
  /** What its file said, if staff have since corrected it. */
  correctedFrom: Price | null
}

type Place = Pick<Tick, 'code' | 'date'>

export const ALL_TICKS = sql`(
  select isin as code, date, close, currency, quarantined, corrected_from from prices
  union all
  select base, date, rate, quote, quarantined, corrected_from from fx_rates where quote = 'CZK')`

export const isRate = (code: string): boolean => code.length === 3

export const keyOf = ({ code, date }: Place): string => `${code} ${date}`

/** A row of a file, as a tick that has yet to be screened. */
export function tickOf(row: PriceRow | RateRow): Tick {
  const [code, close, currency] =
    'isin' in row
      ? [row.isin, row.close, row.currency]
      : [row.base, row.rate, row.quote as Currency]
  const { date } = row
  return { code, date, close, currency, quarantined: true, correctedFrom: null }
}

/** Each series' ticks from the last sound one before its first day in `places`. */
export async function ticksAround(
  db: Db,
  places: readonly Place[]
): Promise<Map<string, Tick>> {
  const since = new Map<string, Day>()
  for (const { code, date } of places)
    if (date <= (since.get(code) ?? date)) since.set(code, date)
  const starts = given<[string, Day]>(
    { series: ['text', ([code]) => code], since: ['date', ([, date]) => date] },
    [...since]
  )
  const stored = await sql<Tick>`
    select own.* from ${starts}
    cross join lateral (
      select * from ${ALL_TICKS} ticks where code = series and date >= (
        select coalesce(max(date), since) from ${ALL_TICKS} earlier
        where code = series and date < since and not quarantined)
    ) own`.execute(db)
  return new Map(stored.rows.map(tick => [keyOf(tick), tick]))
}

/** Screens `fresh` among the stored ticks, and gives all that must be written. */
export async function screen(
  db: Db,
  stored: Map<string, Tick>,
  fresh: Tick[]
): Promise<Tick[]> {
  for (const tick of fresh) stored.set(keyOf(tick), tick)
  const all = [...stored.values()].sort((a, b) => (a.date < b.date ? -1 : 1))
  const changed = new Set([...fresh, ...all.filter(tick => tick.quarantined)])
  const funds = await db.selectFrom('funds').selectAll().execute()
  const splits = await db.selectFrom('expectedSplits').selectAll().execute()
  for (const [code, ticks] of Map.groupBy(all, tick => tick.code)) {
    releaseSound(
      ticks,
      MOVE_LIMITS[funds.find(fund => fund.isin === code)?.assetClass ?? 'rate'],
      splits.filter(split => split.isin === code).map(split => split.date)
    )
  }
  return [...changed]
}

const TABLES = [
  {
    table: 'prices',
    code: 'isin',
    close: 'close',
    currency: 'currency',
    key: sql`isin, date`,
  },
  {
    table: 'fx_rates',
    code: 'base',
    close: 'rate',
    currency: 'quote',
    key: sql`base, quote, date`,
  },
] as const

/** Writes ticks as they are. `known` says what becomes of a day already stored. */
export async function writeTicks(
  ctx: Context,
  ticks: readonly Tick[],
  known: 'keep' | 'replace'
): Promise<void> {
  for (const { table, code, close, currency, key } of TABLES) {
    const onConflict: RawBuilder<unknown> =
      known === 'keep'
        ? sql`on conflict do nothing`
        : sql`on conflict (${key}) do update set ${sql.id(close)} = excluded.${sql.id(close)},
            quarantined = excluded.quarantined, corrected_from = excluded.corrected_from`
    await insertMany<Tick>(
      ctx.db,
      table,
      {
        [code]: ['text', tick => tick.code],
        [close]: ['bigint', tick => tick.close],
        [currency]: ['text', tick => tick.currency],
        date: ['date', tick => tick.date],
        quarantined: ['boolean', tick => tick.quarantined],
        corrected_from: ['bigint', tick => tick.correctedFrom],
      },
      ticks.filter(tick => isRate(tick.code) === (table === 'fx_rates')),
      onConflict
    )
  }
  forget(ctx)
}

/** Stores staff's word on one tick, and looks again at the ones behind it. */
export async function reviseTick(ctx: Context, tick: Tick): Promise<void> {
  const stored = await ticksAround(ctx.db, [tick])
  await writeTicks(ctx, await screen(ctx.db, stored, [tick]), 'replace')
}

/** Screens one series from a day on again, as if its ticks had just arrived. */
export async function screenAgain(ctx: Context, from: Place): Promise<void> {
  const stored = await ticksAround(ctx.db, [from])
  const again = [...stored.values()]
    .filter(tick => tick.date >= from.date)
    .map(tick => ({ ...tick, quarantined: true }))
  await writeTicks(ctx, await screen(ctx.db, stored, again), 'replace')
}
