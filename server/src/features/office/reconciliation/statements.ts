import type { Day } from '@autoinvest/core/calendar/days'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { insertMany } from '../../../db/bulk.ts'
import type { Setting } from '../../../db/settings.ts'
import type { Statement } from '../../../files/bank/statement.ts'
import type { Balances } from './gaps.ts'

/**
 * For books that are older than the storing of debits: their last day then.
 * It is `pending` until the first import takes their balance as its start.
 */
export const BANK_START: Setting<{ day: Day; pending: boolean } | null> = {
  key: 'bankStart',
  initial: null,
}

/** A statement says something of the crown account only with balances and a day. */
export function balancesOf(
  ctx: Context,
  { balances, closedOn, items }: Statement
): Balances[] {
  const days = [...new Set(items.map(item => item.date))]
  if (closedOn && closedOn <= today(ctx)) days.push(closedOn)
  days.sort()
  if (!balances || !days[0] || items.some(item => item.currency !== 'CZK'))
    return []
  return [{ ...balances, firstDay: days[0], lastDay: days.at(-1)! }]
}

export async function storeBalances(
  { db }: Context,
  statements: Balances[]
): Promise<void> {
  await insertMany(
    db,
    'bank_statements',
    {
      first_day: ['date', each => each.firstDay],
      last_day: ['date', each => each.lastDay],
      opening: ['numeric', each => each.opening],
      closing: ['numeric', each => each.closing],
    },
    statements,
    sql`on conflict do nothing`
  )
}

export const latestStatement = ({
  db,
}: Context): Promise<Balances | undefined> =>
  db
    .selectFrom('bankStatements')
    .select(['firstDay', 'lastDay', 'opening', 'closing'])
    .orderBy('lastDay', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
