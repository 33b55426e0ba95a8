import type { Details } from '@autoinvest/contract/details'

import type { Context } from '../../../context.ts'
import { unauthorized } from '../../../problem.ts'
import { unsealNumbers } from '../identity/sealed-numbers.ts'

export async function waitingEmail(
  { db, clock }: Context,
  userId: string
): Promise<Details['newEmail']> {
  const change = await db
    .selectFrom('emailChanges')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst()
  if (!change || (change.expiresAt && change.expiresAt <= clock.now()))
    return null
  const effectiveAt = change.effectiveAt?.toISOString() ?? null
  return { email: change.email, effectiveAt }
}

export async function readDetails(
  ctx: Context,
  userId: string
): Promise<Details> {
  const { email, phone, kycStatus } = await ctx.db
    .selectFrom('users')
    .select(['email', 'phone', 'kycStatus'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(unauthorized)
  const contact = { email, phone, newEmail: await waitingEmail(ctx, userId) }
  if (kycStatus !== 'approved')
    return { ...contact, identity: null, change: null }
  const stored = await ctx.db
    .selectFrom('kycProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow()
  const latest = await ctx.db
    .selectFrom('detailChanges')
    .select(['fullName', 'rejection', 'status'])
    .where('userId', '=', userId)
    .where('status', '<>', 'former')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
  const { fullName, address, expiresOn } = stored
  const { idDocNumber } = unsealNumbers(ctx.config.keys, userId, stored)
  const maskedDocument = `••• ${idDocNumber.slice(-3)}`
  return {
    ...contact,
    identity: { fullName, address, maskedDocument, expiresOn },
    change: latest && latest.status !== 'approved' ? latest : null,
  }
}
