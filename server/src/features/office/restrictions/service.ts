import type {
  newRestriction,
  Restriction,
} from '@autoinvest/contract/restrictions'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'
import type * as z from 'zod'

import { type Context, inTransaction } from '../../../context.ts'
import { alreadyDecided, notFound, type Problem } from '../../../problem.ts'
import { bookUnmatched } from '../../books/unmatched.ts'
import { lockBankAccount } from '../../people/identity/bank-account.ts'
import { REMAINING } from '../../people/restrictions/in-force.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { filesPayingRestricted } from '../payouts/holds.ts'
import { lockTransfers } from '../transfers/receive.ts'

const text = (amount: Money | null): string | null =>
  amount === null ? null : moneyText(amount)

/** Newest first, lifted ones too. */
export async function listRestrictions(
  ctx: Context,
  userId: string
): Promise<Restriction[]> {
  const rows = await ctx.db
    .selectFrom('restrictions')
    .select(['id', 'blocks', 'cause', 'amount', 'note', 'createdAt'])
    .select(['liftedAt', 'liftReason', REMAINING.as('remaining')])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute()
  if (rows.length === 0) return []
  const payouts = await ctx.db
    .selectFrom('forcedPayouts as f')
    .innerJoin('withdrawals as w', 'w.id', 'f.id')
    .innerJoin('movements as m', 'm.id', 'f.id')
    .select(['f.id', 'restrictionId', 'name', 'iban', 'f.note'])
    .select(['w.status', 'amount'])
    .where('w.userId', '=', userId)
    .orderBy('f.id')
    .execute()
  const files = await filesPayingRestricted(ctx, { userId })
  return rows.map(({ amount, remaining, createdAt, liftedAt, ...row }) => ({
    ...row,
    amountCzk: text(amount),
    remainingCzk: text(remaining),
    createdAt: createdAt.toISOString(),
    liftedAt: liftedAt?.toISOString() ?? null,
    filesAtBank:
      liftedAt || row.blocks === 'deposits'
        ? []
        : files.map(file => file.number),
    payouts: payouts
      .filter(payout => payout.restrictionId === row.id)
      .map(({ amount, restrictionId, ...payout }) => ({
        ...payout,
        amountCzk: moneyText(amount),
      })),
  }))
}

/** Undoes the files that would pay her and that nobody has yet. Their other payments are due again. */
async function scrapUnsentFiles(
  ctx: Context,
  userId: string
): Promise<number[]> {
  const scrapped = []
  for (const { id, number } of await filesPayingRestricted(ctx, { userId })) {
    const { rows } = await sql<{ id: string }>`
      delete from filed_payments where file_id = (
        select id from payment_files where id = ${id} and downloaded_at is null and not exists (
          select from filed_payments where file_id = ${id} and (status <> 'filed' or debited))
        for update)
      returning id`.execute(ctx.db)
    if (rows.length === 0) continue
    await ctx.db.deleteFrom('paymentFiles').where('id', '=', id).execute()
    await bookUnmatched(
      ctx,
      rows.map(row => row.id)
    )
    scrapped.push(number)
  }
  return scrapped
}

export function restrict(
  outer: Context,
  staffId: string,
  userId: string,
  { amountCzk, ...asked }: z.output<typeof newRestriction>
): Promise<Restriction> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    await lockBankAccount(ctx, userId)
    await ctx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(notFound)
    const amount = amountCzk ?? null
    // A repeat after a lost reply must not keep the amount twice.
    const same = await ctx.db
      .selectFrom('restrictions')
      .select('id')
      .where(row => row.and({ ...asked, userId, amount, liftedAt: null }))
      .executeTakeFirst()
    const id = same?.id ?? uuid()
    if (!same) {
      await ctx.db
        .insertInto('restrictions')
        .values({ ...asked, id, userId, amount, createdAt: ctx.clock.now() })
        .execute()
      const scrapped = await scrapUnsentFiles(ctx, userId)
      const client = touching.clients([userId])
      await audit(ctx, staffId, 'restriction.added', userId, client, {
        ...asked,
        limitCzk: text(amount),
        scrappedFiles: scrapped.join(', '),
      })
    }
    return (await listRestrictions(ctx, userId)).find(each => each.id === id)!
  })
}

export function liftRestriction(
  outer: Context,
  staffId: string,
  id: string,
  reason: string
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const { userId, liftedAt } = await ctx.db
      .selectFrom('restrictions')
      .select(['userId', 'liftedAt'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound)
    if (liftedAt) throw alreadyLifted()
    await ctx.db
      .updateTable('restrictions')
      .set({ liftedAt: ctx.clock.now(), liftReason: reason })
      .where('id', '=', id)
      .execute()
    const client = touching.clients([userId])
    await audit(ctx, staffId, 'restriction.lifted', userId, client, { reason })
  })
}

export const alreadyLifted = (): Problem =>
  alreadyDecided({
    cs: 'Toto omezení už někdo zrušil.',
    en: 'Someone has already lifted this restriction.',
  })
