import type { Money } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { type RawBuilder, sql } from 'kysely'

import type { Context } from '../../context.ts'
import { isAnyOf } from '../../db/bulk.ts'
import { postEntries } from './ledger.ts'

/** A transfer whose crowns are at the bank, in no goal and in no payment file. */
const IS_UNMATCHED = sql`currency = 'CZK' and status <> 'credited'
  and kind <> 'credit_reversal' and status in ('queued', 'returned', 'booked')
  and reason is distinct from 'possible_duplicate'
  and not exists (select from filed_payments where id = transfers.id)`

/** What the account of unmatched money lacks of each transfer: these, or all. */
export function unbookedTransfers(
  ids?: readonly string[]
): RawBuilder<{ id: string; lacking: Money }> {
  const among = (column: string) => (ids ? isAnyOf(column, ids) : sql`true`)
  return sql`
    select id, sum(amount) as lacking from (
      select id, amount from transfers where ${among('id')} and ${IS_UNMATCHED}
      union all
      select movement_id, -crowns from postings
      where ${among('movement_id')} and goal_id is null and account = 'unmatched'
    ) sides group by id having sum(amount) <> 0 order by id`
}

/**
 * Puts these transfers on the account of unmatched money, or takes them off it,
 * as their state now demands. Call it after storing, deciding or filing them,
 * with the transfers locked. Repeating it adds nothing.
 */
export async function bookUnmatched(
  ctx: Context,
  transferIds: readonly string[]
): Promise<void> {
  if (transferIds.length === 0) return
  const { rows } = await unbookedTransfers(transferIds).execute(ctx.db)
  await postEntries(
    ctx,
    rows.map(({ id, lacking }) => ({
      kind: lacking > 0n ? 'unmatched' : 'resolved',
      amount: abs(lacking),
      movementId: id,
    }))
  )
}
