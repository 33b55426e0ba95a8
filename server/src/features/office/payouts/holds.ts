import type { PayoutHold } from '@autoinvest/contract/payouts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { type RawBuilder, sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { Problem } from '../../../problem.ts'
import { REMAINING } from '../../people/restrictions/in-force.ts'
import { keepsTooLittle } from '../../saving/withdrawals/restricted.ts'

interface Payee {
  userId: string
  /** It goes to an heir or a bailiff, which nothing holds. */
  forced: boolean
}

/** Tells, for each of these payouts, what keeps it from leaving. */
export async function readHolds(
  ctx: Context,
  payouts: readonly Payee[]
): Promise<(payout: Payee) => PayoutHold | null> {
  if (payouts.length === 0) return () => null
  const theirs = isAnyOf(
    'userId',
    payouts.map(payout => payout.userId)
  )
  const alerts = await ctx.db
    .selectFrom('complianceAlerts')
    .select('userId')
    .where(theirs)
    .where('closedAt', 'is', null)
    .execute()
  const restrictions = await ctx.db
    .selectFrom('restrictions')
    .select(['userId', REMAINING.as('remaining')])
    .where(theirs)
    .where('liftedAt', 'is', null)
    .where('blocks', '<>', 'deposits')
    .execute()
  const holds = new Map<string, PayoutHold>(
    alerts.map(({ userId }) => [userId, 'alert'])
  )
  for (const [userId, own] of Map.groupBy(restrictions, row => row.userId)) {
    const kept = sumBy(own, row => row.remaining ?? 0n)
    const isWhole = own.some(row => row.remaining === null)
    if (isWhole || (await keepsTooLittle(ctx, userId, kept)))
      holds.set(userId, 'restriction')
  }
  return ({ userId, forced }) => (forced ? null : (holds.get(userId) ?? null))
}

const WHY = {
  alert: {
    cs: 'Výplata čeká, dokud compliance neuzavře upozornění u tohoto klienta.',
    en: "The payout waits until compliance closes this client's alerts.",
  },
  restriction: {
    cs: 'Výplata čeká, protože účet tohoto klienta je omezený.',
    en: "The payout waits, as this client's account is restricted.",
  },
}

export async function refuseIfHeld(ctx: Context, payout: Payee): Promise<void> {
  const hold = (await readHolds(ctx, [payout]))(payout)
  if (hold) throw new Problem(409, 'payout_held', WHY[hold])
}

/** The files that still have to pay a client whom a restriction holds. */
export async function filesPayingRestricted(
  ctx: Context,
  of: { userId: string } | { fileId: string }
): Promise<{ id: string; number: number; downloadedAt: Date | null }[]> {
  const rows = await ctx.db
    .selectFrom('filedPayments')
    .innerJoin('paymentFiles as file', 'file.id', 'fileId')
    .select(['file.id', 'number', 'downloadedAt', 'userId'])
    .select(isForced('withdrawalId').as('forced'))
    .where(row => row.and({ ...of, status: 'filed' }))
    .where('userId', 'is not', null)
    .$narrowType<{ userId: string }>()
    .orderBy('number')
    .execute()
  const holdOf = await readHolds(ctx, rows)
  const held = rows.filter(row => holdOf(row) === 'restriction')
  return [...new Map(held.map(row => [row.id, row])).values()]
}

export const isForced = (withdrawalId: string): RawBuilder<boolean> =>
  sql`exists (select from forced_payouts where forced_payouts.id = ${sql.ref(withdrawalId)})`
