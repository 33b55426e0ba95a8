import type { Day } from '@autoinvest/core/calendar/days'
import { type Price, priceText } from '@autoinvest/core/money/amounts'
import { releaseSound } from '@autoinvest/core/portfolio/ticks'
import { sql } from 'kysely'

import { type Context, forget, inTransaction } from '../../context.ts'
import { given, insertMany } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'
import type { Lined } from '../../files/cells.ts'
import { FileError } from '../../files/file-error.ts'
import { checkAgainstFunds } from '../../files/market-folder.ts'
import type { PriceRow } from '../../files/market/prices.ts'
import { refuseEarlyCloses, refuseFutureRows } from './future-rows.ts'
import { lockRunDays } from './run-market.ts'
import { lockFunds } from './store.ts'

interface Close extends PriceRow {
  quarantined: boolean
  /** What its file said, if staff have since corrected it. */
  correctedFrom: Price | null
}

export interface AcceptedPrices {
  added: number
  /** Already stored, so left alone. */
  known: number
  /** Stored with another close that no run had used yet. */
  replaced: number
  /** Of the added and replaced ones, how many wait for staff. */
  quarantined: number
}

const keyOf = ({ isin, date }: Pick<Close, 'isin' | 'date'>): string =>
  `${isin} ${date}`

/** Each fund's closes from the last sound one before its first day in `rows`. */
async function closesAround(
  db: Db,
  rows: readonly Pick<Close, 'isin' | 'date'>[]
): Promise<Map<string, Close>> {
  const since = new Map<string, Day>()
  for (const { isin, date } of rows)
    if (date <= (since.get(isin) ?? date)) since.set(isin, date)
  const starts = given<[string, Day]>(
    { fund: ['text', ([isin]) => isin], since: ['date', ([, date]) => date] },
    [...since]
  )
  const stored = await sql<Close>`
    select prices.* from ${starts}
    cross join lateral (
      select coalesce(max(date), since) as first from prices where isin = fund and date < since and not quarantined
    ) start
    join prices on isin = fund and date >= first`.execute(db)
  return new Map(stored.rows.map(close => [keyOf(close), close]))
}

/** Screens `fresh` among the stored closes, and writes whatever has changed. */
async function storeScreened(
  ctx: Context,
  stored: Map<string, Close>,
  fresh: Close[]
): Promise<void> {
  for (const close of fresh) stored.set(keyOf(close), close)
  const all = [...stored.values()].sort((a, b) => (a.date < b.date ? -1 : 1))
  const changed = new Set([...fresh, ...all.filter(close => close.quarantined)])
  const expected = await ctx.db
    .selectFrom('expectedSplits')
    .selectAll()
    .execute()
  for (const [isin, closes] of Map.groupBy(all, close => close.isin)) {
    const own = expected.filter(split => split.isin === isin)
    releaseSound(
      closes,
      own.map(split => split.date)
    )
  }
  await insertMany(
    ctx.db,
    'prices',
    {
      isin: ['text', price => price.isin],
      date: ['date', price => price.date],
      close: ['bigint', price => price.close],
      currency: ['text', price => price.currency],
      quarantined: ['boolean', price => price.quarantined],
      corrected_from: ['bigint', price => price.correctedFrom],
    },
    [...changed],
    sql`on conflict (isin, date) do update set close = excluded.close,
      quarantined = excluded.quarantined, corrected_from = excluded.corrected_from`
  )
  forget(ctx)
}

/** Stores staff's word on one close, and looks again at the ones behind it. */
export async function reviseClose(ctx: Context, close: Close): Promise<void> {
  await storeScreened(ctx, await closesAround(ctx.db, [close]), [close])
}

/** Screens one fund's closes from a day on again, as if they had just arrived. */
export async function screenAgain(
  ctx: Context,
  from: Pick<Close, 'isin' | 'date'>
): Promise<void> {
  const stored = await closesAround(ctx.db, [from])
  const since = [...stored.values()].filter(close => close.date >= from.date)
  await storeScreened(
    ctx,
    stored,
    since.map(close => ({ ...close, quarantined: true }))
  )
}

/** Adds the closes that are new. A `confirmed` one is never quarantined. */
export async function addCloses(
  ctx: Context,
  rows: readonly (PriceRow & { confirmed: boolean })[]
): Promise<void> {
  if (rows.length === 0) return
  const stored = await closesAround(ctx.db, rows)
  const fresh = rows
    .filter(row => !stored.has(keyOf(row)))
    .map(row => ({ ...row, quarantined: !row.confirmed, correctedFrom: null }))
  await storeScreened(ctx, stored, fresh)
}

const alreadyUsed = (row: Lined<PriceRow>, { close }: Close): FileError =>
  new FileError(
    {
      cs: `Fond ${row.isin} už má pro ${row.date} cenu ${priceText(close)}, ne ${priceText(row.close)}. Ten den je uzavřen a jeho cenu nelze změnit.`,
      en: `The fund ${row.isin} already closed at ${priceText(close)} on ${row.date}, not at ${priceText(row.close)}. That day has been run, so its close cannot change.`,
    },
    row.line
  )

/**
 * Stores a file's closes, all or none, and is harmless to repeat. A close that
 * moves more than 25 % is quarantined for staff, with the ones that follow it.
 */
export function acceptPrices(
  outer: Context,
  rows: readonly Lined<PriceRow>[]
): Promise<AcceptedPrices> {
  return inTransaction(outer, async ctx => {
    checkAgainstFunds(rows, await lockFunds(ctx.db))
    refuseFutureRows(ctx, rows)
    refuseEarlyCloses(ctx, rows)
    const wasRun = await lockRunDays(ctx.db)
    const stored = await closesAround(ctx.db, rows)
    const fresh: Close[] = []
    let replaced = 0
    for (const row of rows) {
      const known = stored.get(keyOf(row))
      if (known) {
        if ([known.close, known.correctedFrom].includes(row.close)) continue
        if (!known.quarantined && wasRun(row.date))
          throw alreadyUsed(row, known)
        replaced += 1
      }
      fresh.push({ ...row, quarantined: true, correctedFrom: null })
    }
    await storeScreened(ctx, stored, fresh)
    return {
      added: fresh.length - replaced,
      known: rows.length - fresh.length,
      replaced,
      quarantined: fresh.filter(close => close.quarantined).length,
    }
  })
}
