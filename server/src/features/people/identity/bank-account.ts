import { ibanOf } from '@autoinvest/contract/account-number'
import type { BankAccount } from '@autoinvest/contract/identity'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import { notify } from '../../messages/notices/notify.ts'
import { refuseIfStopped } from '../restrictions/in-force.ts'
import { requireApproved } from './approval.ts'
import { maskIban } from './masked-iban.ts'

export async function readBankAccount(
  { db }: Context,
  userId: string,
  shown: 'masked' | 'whole'
): Promise<BankAccount> {
  const show = shown === 'whole' ? String : maskIban
  const { iban } = await db
    .selectFrom('kycProfiles')
    .select('iban')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound)
  const latest = await db
    .selectFrom('ibanChanges')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
  return {
    iban: show(iban),
    change:
      latest?.status === 'pending_review' || latest?.status === 'rejected'
        ? {
            iban: show(latest.iban),
            status: latest.status,
            requestedAt: latest.requestedAt.toISOString(),
            rejection: latest.rejection,
          }
        : null,
  }
}

/** Holds off new withdrawals and other changes until the commit. */
export async function lockBankAccount(
  ctx: Context,
  userId: string
): Promise<void> {
  await ctx.db
    .selectFrom('kycProfiles')
    .select('userId')
    .where('userId', '=', userId)
    .forUpdate()
    .execute()
}

/** She never asked for a correction's payout, so until it is approved it follows her account. */
export async function refuseOpenWithdrawal(
  ctx: Context,
  userId: string
): Promise<void> {
  const open = await ctx.db
    .selectFrom('withdrawals')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'in', ['requested', 'approved'])
    .where(
      sql<boolean>`(status = 'approved' or not exists (
        select from movements where id = withdrawals.id and reason ->> 'ofCorrection' = 'true'))`
    )
    .limit(1)
    .executeTakeFirst()
  if (!open) return
  throw new Problem(409, 'withdrawal_open', {
    cs: 'Účet nejde změnit, dokud probíhá výběr. Zkuste to po jeho vyplacení.',
    en: 'The account cannot be changed while a withdrawal is under way. Try again once it is paid.',
  })
}

/** Ends a change that staff have not yet decided, and says whether there was one. */
export async function dropWaitingChange(
  ctx: Context,
  userId: string,
  status: 'replaced' | 'cancelled'
): Promise<boolean> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('ibanChanges')
    .set({ status })
    .where('userId', '=', userId)
    .where('status', '=', 'pending_review')
    .executeTakeFirst()
  return numUpdatedRows > 0n
}

/** In a transaction. The old account stays in force until staff approve the new. */
export async function requestIbanChange(
  ctx: Context,
  userId: string,
  typed: string
): Promise<void> {
  const iban = ibanOf(typed)!
  await lockBankAccount(ctx, userId)
  const current = await requireApproved(ctx, userId)
  await refuseIfStopped(ctx, userId, 'withdrawals')
  await refuseOpenWithdrawal(ctx, userId)
  const replaced = await dropWaitingChange(ctx, userId, 'replaced')
  if (iban === current.iban) {
    // Asking for the present account again takes a waiting change back.
    if (replaced) return
    const text = {
      cs: 'Na tento účet vám peníze posíláme už teď.',
      en: 'This is already the account that we pay you to.',
    }
    throw new Problem(400, 'same_account', text, { field: 'iban' })
  }
  const id = uuid()
  await ctx.db
    .insertInto('ibanChanges')
    .values({ id, userId, iban, requestedAt: ctx.clock.now() })
    .execute()
  await notify(ctx, [
    { kind: 'iban_requested', userId, key: id, maskedIban: maskIban(iban) },
  ])
}
