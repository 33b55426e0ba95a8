import type { LotEntry } from '@autoinvest/core/tax/lots'
import { sql } from 'kysely'

import type { Db } from '../../db/tables.ts'

/** A client's trades, splits and fees up to the end of a year, in ledger order. */
export async function loadTaxEntries(
  db: Db,
  userId: string,
  year: number
): Promise<LotEntry[]> {
  // As one text, since the driver takes far longer over thousands of rows.
  const { rows } = await sql<{ text: string | null }>`
    select string_agg(line, '|') as text from (
      select concat(kind, '|', date, '|', isin, '|', amount, '|', units) as line from ledger
      where user_id = ${userId} and date <= ${`${year}-12-31`} and kind in ('buy', 'sell', 'split', 'fee')
      order by date, id
    ) entries`.execute(db)
  const cells = rows[0]!.text?.split('|') ?? []
  const entries: LotEntry[] = []
  for (let at = 0; at < cells.length;)
    entries.push({
      kind: cells[at++] as LotEntry['kind'],
      date: cells[at++]!,
      isin: cells[at++] || null,
      amount: BigInt(cells[at++]!),
      units: BigInt(cells[at++]!),
    })
  return entries
}
