import type { Context } from '../../../context.ts'
import { Problem } from '../../../problem.ts'

/**
 * Refuses a client whose identity is not approved, and gives her verified IBAN.
 * In a transaction it also keeps that IBAN from changing until the commit.
 */
export async function requireApproved(
  ctx: Context,
  userId: string
): Promise<{ iban: string }> {
  const client = await ctx.db
    .selectFrom('users')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select('iban')
    .where('id', '=', userId)
    .where('kycStatus', '=', 'approved')
    .forShare('kycProfiles')
    .executeTakeFirst()
  if (client) return client
  throw new Problem(403, 'kyc_not_approved', {
    cs: 'Nejdřív musíme ověřit vaši totožnost. Dáme vám vědět, jakmile bude hotovo.',
    en: 'We need to verify your identity first. We will let you know when it is done.',
  })
}
