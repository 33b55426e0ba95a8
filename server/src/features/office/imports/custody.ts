import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { insertMany } from '../../../db/bulk.ts'
import type { PositionRow } from '../../../files/broker/custody.ts'
import type { Lined } from '../../../files/cells.ts'
import { checkAgainstFunds } from '../../../files/market-folder.ts'
import { refuseFutureRows } from '../../market/future-rows.ts'
import { readFunds } from '../../market/store.ts'
import type { Outcome } from './outcome.ts'

const keyOf = ({ date, isin }: PositionRow): string => `${date} ${isin}`

/** A later file corrects a position of the same day. */
export async function importCustody(
  ctx: Context,
  rows: readonly Lined<PositionRow>[],
  preview = false
): Promise<Outcome> {
  const { db } = ctx
  checkAgainstFunds(rows, await readFunds(db))
  refuseFutureRows(ctx, rows)
  const since = rows.map(row => row.date).sort()[0]!
  const earlier = await db
    .selectFrom('custodyPositions')
    .selectAll()
    .where('date', '>=', since)
    .execute()
  const stored = new Map(earlier.map(row => [keyOf(row), row.units]))
  const fresh = rows.filter(row => stored.get(keyOf(row)) !== row.units)
  if (!preview)
    await insertMany(
      db,
      'custody_positions',
      {
        date: ['date', row => row.date],
        isin: ['text', row => row.isin],
        units: ['numeric', row => row.units],
      },
      fresh,
      sql`on conflict (date, isin) do update set units = excluded.units`
    )
  const changed = fresh.filter(row => stored.has(keyOf(row))).length
  return {
    added: fresh.length - changed,
    changed,
    known: rows.length - fresh.length,
  }
}
