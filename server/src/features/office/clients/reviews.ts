import type { Shown } from '@autoinvest/contract/proposals'

import { type Context, inTransaction } from '../../../context.ts'
import { alreadyDecided, notFound, type Problem } from '../../../problem.ts'
import { notify } from '../../messages/notices/notify.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import {
  lockBankAccount,
  refuseOpenWithdrawal,
} from '../../people/identity/bank-account.ts'
import { maskIban } from '../../people/identity/masked-iban.ts'
import { refuseIfStopped } from '../../people/restrictions/in-force.ts'
import { fact } from '../proposals/facts.ts'

const NO_NEW_ACCOUNT = {
  cs: 'Klient má omezené výběry, a tak mu teď účet pro výplaty změnit nelze.',
  en: "This client's withdrawals are restricted, so her payout account cannot change now.",
}

export interface Review {
  staffId: string | null
  /** A reason makes it a rejection. */
  reason?: string
  submittedAt?: string
}

export const noLongerWaiting = (): Problem =>
  alreadyDecided({
    cs: 'O této žádosti už někdo rozhodl, nebo se mezitím změnila.',
    en: 'Someone has already decided this, or it has changed meanwhile.',
  })

export function signed(
  ctx: Context,
  { staffId, reason }: Review
): { reviewedBy: string | null; reviewedAt: Date; rejection: string | null } {
  return {
    reviewedBy: staffId,
    reviewedAt: ctx.clock.now(),
    rejection: reason ?? null,
  }
}

/** The update takes only a waiting check, so of two people one succeeds. */
export function reviewIdentity(
  outer: Context,
  userId: string,
  review: Review
): Promise<void> {
  const { staffId, reason, submittedAt: seen } = review
  const kycStatus = reason ? 'rejected' : 'approved'
  return inTransaction(outer, async ctx => {
    const { submittedAt } = await ctx.db
      .updateTable('kycProfiles')
      .set(signed(ctx, review))
      .where('userId', '=', userId)
      .where('reviewedAt', 'is', null)
      .$if(seen !== undefined, query =>
        query.where('submittedAt', '=', new Date(seen!))
      )
      .returning('submittedAt')
      .executeTakeFirstOrThrow(noLongerWaiting)
    await ctx.db
      .updateTable('users')
      .set({ kycStatus })
      .where('id', '=', userId)
      .execute()
    await audit(
      ctx,
      staffId,
      `identity.${kycStatus}`,
      userId,
      touching.clients([userId]),
      { reason }
    )
    const occasion = { userId, key: submittedAt.toISOString() }
    await notify(ctx, [
      reason
        ? { kind: 'identity_rejected', reason, ...occasion }
        : { kind: 'identity_approved', ...occasion },
    ])
  })
}

/** What a colleague agrees to. */
export async function showIbanChange(ctx: Context, id: string): Promise<Shown> {
  const { fullName, email, before, after, status } = await ctx.db
    .selectFrom('ibanChanges')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'ibanChanges.userId')
    .innerJoin('users', 'users.id', 'ibanChanges.userId')
    .select(['fullName', 'users.email', 'ibanChanges.status'])
    .select(['kycProfiles.iban as before', 'ibanChanges.iban as after'])
    .where('ibanChanges.id', '=', id)
    .executeTakeFirstOrThrow(notFound)
  if (status !== 'pending_review') throw noLongerWaiting()
  return {
    title: { cs: 'Změnit účet pro výplaty', en: 'Change a payout account' },
    facts: [
      fact('Klient', 'Client', `${fullName}, ${email}`),
      fact('Dosavadní účet', 'Account until now', before),
      fact('Nový účet', 'New account', after),
    ],
  }
}

export function reviewIbanChange(
  outer: Context,
  id: string,
  review: Review
): Promise<void> {
  const { staffId, reason } = review
  const status = reason ? 'rejected' : 'approved'
  return inTransaction(outer, async ctx => {
    const { userId, iban } = await ctx.db
      .selectFrom('ibanChanges')
      .select(['userId', 'iban'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound)
    await lockBankAccount(ctx, userId)
    await ctx.db
      .updateTable('ibanChanges')
      .set({ status, ...signed(ctx, review) })
      .where('id', '=', id)
      .where('status', '=', 'pending_review')
      .returning('id')
      .executeTakeFirstOrThrow(noLongerWaiting)
    if (!reason) {
      await refuseIfStopped(ctx, userId, 'withdrawals', NO_NEW_ACCOUNT)
      await refuseOpenWithdrawal(ctx, userId)
      await ctx.db
        .updateTable('kycProfiles')
        .set({ iban })
        .where('userId', '=', userId)
        .execute()
      // Only a correction's payout can be open here.
      await ctx.db
        .updateTable('withdrawals')
        .set({ iban })
        .where('userId', '=', userId)
        .where('status', '=', 'requested')
        .execute()
    }
    const maskedIban = maskIban(iban)
    await audit(
      ctx,
      staffId,
      `iban.${status}`,
      userId,
      touching.clients([userId]),
      { maskedIban, reason }
    )
    const occasion = { userId, key: id }
    await notify(ctx, [
      reason
        ? { kind: 'iban_rejected', reason, ...occasion }
        : { kind: 'iban_approved', maskedIban, ...occasion },
    ])
  })
}
