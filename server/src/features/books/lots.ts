import type { Day } from '@autoinvest/core/calendar/days'
import type { UnitEntry } from '@autoinvest/core/correcting/restate'
import type { LotEntry } from '@autoinvest/core/tax/lots'
import { type RawBuilder, sql } from 'kysely'

import { isAnyOf } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'

/**
 * Some clients' entries as they should have been: each correction is folded
 * into the trades that it put right, and its own entries are left out.
 */
const restated = (ofClients: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
  select id, user_id, goal_id, date, kind, payer, payee, isin,
    amount + coalesce(more_amount, 0) as amount, units + coalesce(more_units, 0) as units
  from ledger left join (
    select entry_id as id, sum(amount) as more_amount, sum(units) as more_units
    from restatements where ${ofClients} group by entry_id
  ) more using (id)
  where ${ofClients} and kind not in ('restatement', 'retrade')
  union all
  select null, user_id, goal_id, date, 'split', 'goal', 'issuer', isin, 0, units
  from restatements where ${ofClients} and entry_id is null) restated`

/** A client's trades, fund events and fees up to the end of a year, in ledger order. */
export async function loadTaxEntries(
  db: Db,
  userId: string,
  year: number
): Promise<LotEntry[]> {
  // As one text, since the driver takes far longer over thousands of rows.
  // `concat` writes a NULL as an empty cell, so every line has all six.
  const { rows } = await sql<{ text: string | null }>`
    select string_agg(line, '|') as text from (
      select concat(kind, '|', date, '|', isin, '|', amount, '|', units, '|', dip_id) as line
      from ${restated(sql`user_id = ${userId}`)}
      left join (select id as goal_id, dip_id from goals where user_id = ${userId}) tied using (goal_id)
      where date <= ${`${year}-12-31`}
        and kind in ('buy', 'sell', 'split', 'fee', 'merged_out', 'merged_in', 'redemption')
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
      dipId: cells[at++] || undefined,
    })
  return entries
}

/** What has moved these clients' units since a day, by client and in order. */
export async function loadUnitEntries(
  db: Db,
  userIds: readonly string[],
  since: Day
): Promise<Map<string, UnitEntry[]>> {
  const { rows } = await sql<UnitEntry & { userId: string }>`
    select * from ${restated(isAnyOf('userId', userIds))}
    where date >= ${since} and isin is not null and 'goal' in (payer, payee)
    order by date, kind <> 'split', id`.execute(db)
  return Map.groupBy(rows, row => row.userId)
}
