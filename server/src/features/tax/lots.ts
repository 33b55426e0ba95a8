import type { LotEntry } from '@autoinvest/core/tax/lots'

import type { Db } from '../../db/tables.ts'

/** A client's trades, splits and fees up to the end of a year, in ledger order. */
export function loadTaxEntries(
  db: Db,
  userId: string,
  year: number
): Promise<LotEntry[]> {
  return db
    .selectFrom('ledger')
    .select(['kind', 'date', 'amount', 'isin', 'units'])
    .where('userId', '=', userId)
    .where('date', '<=', `${year}-12-31`)
    .where('kind', 'in', ['buy', 'sell', 'split', 'fee'])
    .orderBy('date')
    .orderBy('id')
    .execute()
}
