import { unitsAfter } from '@autoinvest/core/portfolio/splits'
import type { Units } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { NIL, v5 as namedId } from 'uuid'

import type { Context } from '../../../context.ts'
import { postEntries } from '../../books/ledger.ts'

/**
 * Gives the house its part of each split that a run has applied, for the units
 * that it had on the eve. Call it with the runs locked, after a split and after
 * any fill, which may be of a day before one. Repeating it adds nothing.
 */
export async function splitHouseUnits(ctx: Context): Promise<void> {
  const { db } = ctx
  const splits = await db
    .selectFrom('splits')
    .selectAll()
    .where('appliedOn', 'is not', null)
    .orderBy('date')
    .execute()
  for (const split of splits) {
    const { isin, date } = split
    const movementId = namedId(`${isin}/${date}`, NIL)
    const { rows } = await sql<{ before: Units; given: Units }>`
      select
        (select coalesce(sum(units), 0) from day_postings
         where account = 'house' and isin = ${isin} and date < ${date}) as before,
        (select coalesce(sum(units), 0) from ledger
         where goal_id is null and movement_id = ${movementId}) as given`.execute(
      db
    )
    const { before, given } = rows[0]!
    const units = unitsAfter(before, split) - before - given
    if (units === 0n) continue
    await postEntries(ctx, [
      {
        kind: 'split',
        payer: 'house',
        amount: 0n,
        isin,
        units,
        movementId,
        date: split.appliedOn!,
      },
    ])
  }
}
