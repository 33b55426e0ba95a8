import { formatScaled } from '@autoinvest/core/money/decimal'
import {
  fillEntries,
  owedToBroker,
  settlesOn,
} from '@autoinvest/core/dealing/fill'

import type { Context } from '../../../context.ts'
import { insertMany } from '../../../db/bulk.ts'
import type { StoredFill } from '../../../db/tables/broker.ts'
import { postEntries } from '../../books/ledger.ts'
import { lockRuns } from '../../market/run-market.ts'
import { expectMovements } from '../reconciliation/expected.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { splitHouseUnits } from './splits.ts'

/** Until this transaction ends, nobody else books a fill, makes tickets or applies a split. */
export async function lockHouse(ctx: Context): Promise<void> {
  await lockTransfers(ctx)
  await lockRuns(ctx.db)
}

/** Books fills against the house, and expects their money at the bank. The caller has `lockHouse`. */
export async function bookFills(
  ctx: Context,
  fills: readonly StoredFill[]
): Promise<void> {
  if (fills.length === 0) return
  await insertMany(
    ctx.db,
    'fills',
    {
      id: ['uuid', fill => fill.id],
      date: ['date', fill => fill.date],
      isin: ['text', fill => fill.isin],
      side: ['text', fill => fill.side],
      units: ['numeric', fill => fill.units],
      price: ['bigint', fill => fill.price],
      commission: ['bigint', fill => fill.commission],
      rate: ['bigint', fill => fill.rate],
      broker_id: ['text', fill => fill.brokerId],
      ticket_on: ['date', fill => fill.ticketOn],
    },
    fills
  )
  await postEntries(
    ctx,
    fills.flatMap(fill =>
      fillEntries(fill).map(entry => ({
        ...entry,
        movementId: fill.id,
        date: fill.date,
      }))
    )
  )
  await splitHouseUnits(ctx)
  await expectMovements(
    ctx,
    fills.map(fill => ({
      id: fill.id,
      account: 'broker',
      amount: -owedToBroker(fill),
      aroseOn: fill.date,
      dueOn: settlesOn(fill.date),
      subject: `${fill.isin} × ${formatScaled(fill.units, 12, 0)}`,
    }))
  )
}
