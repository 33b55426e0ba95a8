import type { Day } from '@autoinvest/core/calendar/days'
import { shareText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../context.ts'
import { notify } from '../messages/notices/notify.ts'

/** The announced changes of the fee, soonest first. */
export async function comingFees(
  ctx: Context
): Promise<{ rate: string; validFrom: Day }[]> {
  const rows = await ctx.db
    .selectFrom('feeRates')
    .select(['rate', 'validFrom'])
    .where('validFrom', '>', today(ctx))
    .orderBy('validFrom')
    .execute()
  return rows.map(row => ({ ...row, rate: shareText(row.rate) }))
}

/** Tells a client of the changes that were announced before she joined. */
export async function tellMissedFees(
  ctx: Context,
  userId: string
): Promise<void> {
  for (const { rate, validFrom: day } of await comingFees(ctx)) {
    const told = await ctx.db
      .selectFrom('notices')
      .select('id')
      .where('userId', '=', userId)
      .where('kind', '=', 'fee_change')
      .where(sql<boolean>`facts->>'day' = ${day}`)
      .executeTakeFirst()
    if (!told)
      await notify(ctx, [
        { kind: 'fee_change', userId, key: uuid(), day, rate },
      ])
  }
}
