import { sql } from 'kysely'

import type { Db } from '../../db/tables.ts'

const LOCK_NOT_AVAILABLE = '55P03'

/**
 * The last entry, at a moment when none is being written: ids are not handed
 * out in the order of commits. It gives up rather than make a writer wait.
 */
async function lastSettledEntry(db: Db): Promise<bigint | null> {
  try {
    return await db.transaction().execute(async trx => {
      await sql`lock table ledger in share mode nowait`.execute(trx)
      const { rows } = await sql<{ id: bigint | null }>`
        select max(id) as id from ledger`.execute(trx)
      return rows[0]!.id
    })
  } catch (error) {
    if ((error as { code?: string }).code === LOCK_NOT_AVAILABLE) return null
    throw error
  }
}

/**
 * Adds new entries to the daily totals. `day_postings` is right without it,
 * only slower. Call it outside any transaction.
 */
export async function totalLedger(db: Db): Promise<void> {
  const last = await lastSettledEntry(db)
  if (last === null) return
  await db.transaction().execute(async trx => {
    const { rows } = await sql<{ entryId: bigint }>`
      select entry_id from totalled for update`.execute(trx)
    const { entryId } = rows[0]!
    if (entryId >= last) return
    await sql`
      with moved as (update totalled set entry_id = ${last})
      insert into ledger_totals
      select account, date, kind, isin, sum(crowns), sum(units) from postings
      where entry_id > ${entryId} and entry_id <= ${last} group by 1, 2, 3, 4
      on conflict (account, date, kind, isin) do update
      set crowns = ledger_totals.crowns + excluded.crowns, units = ledger_totals.units + excluded.units`.execute(
      trx
    )
  })
}
