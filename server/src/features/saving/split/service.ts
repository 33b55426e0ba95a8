import type { newSplit, Split } from '@autoinvest/contract/split'
import { shareText } from '@autoinvest/core/money/amounts'
import type * as z from 'zod'

import type { Context } from '../../../context.ts'
import { notFound } from '../../../problem.ts'
import { staysOpen } from '../../books/load.ts'
import { bankDetailsFor } from '../payments/bank-details.ts'
import { goalClosed } from '../payments/fundable.ts'
import { freshSymbol } from '../payments/symbols.ts'
import { changePayee, readPayees } from './payees.ts'

export async function showSplit(ctx: Context, userId: string): Promise<Split> {
  const own = await ctx.db
    .selectFrom('clientSymbols')
    .innerJoin('users', 'users.id', 'clientSymbols.userId')
    .select(['variableSymbol', 'kycStatus'])
    .where('userId', '=', userId)
    .executeTakeFirst()
  const sharing = own
    ? (await readPayees(ctx, [{ userId, goalId: null }])).sharing(userId)
    : []
  const isPayable = own?.kycStatus === 'approved' && sharing.length > 0
  return {
    parts: sharing.map(({ goalId, share }) => ({
      goalId,
      share: shareText(share),
    })),
    ...bankDetailsFor(ctx.config.dealer, {
      variableSymbol: own?.variableSymbol ?? '',
    }),
    ...(!isPayable && { variableSymbol: null, qrPayload: null }),
  }
}

/** Replaces her shares. Her symbol is made with the first, and never changes. */
export function saveSplit(
  outer: Context,
  userId: string,
  asked: z.output<typeof newSplit>
): Promise<void> {
  return changePayee(outer, { userId, goalId: null }, async (locked, ctx) => {
    for (const { goalId, share } of asked.parts) {
      const goal = locked.goals.get(goalId)
      if (!goal) throw notFound()
      if (share > 0n && !staysOpen(goal)) throw goalClosed()
    }
    const { db } = ctx
    await db
      .insertInto('clientSymbols')
      .values({ userId, variableSymbol: await freshSymbol(db) })
      .onConflict(conflict => conflict.column('userId').doNothing())
      .execute()
    await db.deleteFrom('splitShares').where('userId', '=', userId).execute()
    const parts = asked.parts.filter(part => part.share > 0n)
    await db
      .insertInto('splitShares')
      .values(parts.map(part => ({ ...part, userId })))
      .execute()
  })
}
