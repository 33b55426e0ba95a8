import type { PasswordChange, PasswordReset } from '@autoinvest/contract/auth'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { hash, verify } from '@node-rs/argon2'

import { type Context, inTransaction } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { queueMail } from '../../messages/mail/outbox.ts'
import { dropWaitingChange } from '../identity/bank-account.ts'
import { passwordChangedLetter, resetLetter } from './letters.ts'
import { requirePassword } from './passwords.ts'
import { hashOf, newToken } from './secrets.ts'
import { endSignIns } from './sign-ins.ts'
import { countMail, liftLock } from './tallies.ts'

const LINK_MINUTES = 60
/** For this long, a sign-in may repeat its change of password, whose reply may be lost. */
const REPEAT_MINUTES = 60

const JUST_CHANGED = {
  cs: 'Heslo jste si před chvílí změnili. Zadejte to nové.',
  en: 'You changed your password a moment ago. Enter the new one.',
}

const EARNED = [
  'devices',
  'passkeyChallenges',
  'passkeys',
  'confirmations',
  'passwordResets',
  'emailChanges',
] as const

/** Takes away all that the old password had earned. */
async function replacePassword(
  ctx: Context,
  userId: string,
  passwordHash: string,
  keptSignInId: string | null
): Promise<void> {
  const { email, locale } = await ctx.db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returning(['email', 'locale'])
    .executeTakeFirstOrThrow()
  for (const table of EARNED)
    await ctx.db.deleteFrom(table).where('userId', '=', userId).execute()
  await endSignIns(ctx, signIn =>
    signIn('userId', '=', userId).and('id', 'is distinct from', keptSignInId)
  )
  await liftLock(ctx, email)
  const voided = await dropWaitingChange(ctx, userId, 'cancelled')
  const letters = passwordChangedLetter(ctx.config.publicUrl, voided)
  await queueMail(ctx, [{ to: email, ...letters[locale] }])
}

/** The hash of the password, if this sign-in has only just chosen it. */
async function justChosen(
  ctx: Context,
  signInId: string | null
): Promise<string | undefined> {
  const since = minutesAfter(ctx.clock.real(), -REPEAT_MINUTES)
  const client = await ctx.db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select('passwordHash')
    .where('signIns.id', '=', signInId)
    .where('changedPasswordAt', '>', since)
    .executeTakeFirst()
  return client?.passwordHash
}

export async function changePassword(
  outer: Context,
  userId: string,
  { currentPassword, newPassword }: PasswordChange,
  signInId: string | null
): Promise<void> {
  const chosen = await justChosen(outer, signInId)
  const isRepeat = chosen !== undefined && (await verify(chosen, newPassword))
  // A repeat goes through the lock too, so that it is no way to guess.
  const proof = isRepeat ? newPassword : currentPassword
  const refusal = chosen ? JUST_CHANGED : undefined
  await requirePassword(outer, userId, proof, 'currentPassword', refusal)
  if (isRepeat) return
  const passwordHash = await hash(newPassword)
  await inTransaction(outer, async ctx => {
    await replacePassword(ctx, userId, passwordHash, signInId)
    await ctx.db
      .updateTable('signIns')
      .set({ changedPasswordAt: ctx.clock.real() })
      .where('id', '=', signInId)
      .execute()
  })
}

export function sendResetLink(outer: Context, email: string): Promise<void> {
  return inTransaction(outer, async ctx => {
    await countMail(ctx, email)
    const client = await ctx.db
      .selectFrom('users')
      .select(['id', 'locale'])
      .where('email', '=', email)
      .executeTakeFirst()
    if (!client) return
    const token = newToken()
    await ctx.db
      .insertInto('passwordResets')
      .values({
        tokenHash: hashOf(token),
        userId: client.id,
        expiresAt: minutesAfter(ctx.clock.now(), LINK_MINUTES),
      })
      .execute()
    // After the #, the token reaches no access log and no Referer header.
    const link = `${ctx.config.publicUrl}/reset-password#token=${token}`
    await queueMail(ctx, [{ to: email, ...resetLetter(link)[client.locale] }])
  })
}

export async function resetPassword(
  outer: Context,
  { token, newPassword }: PasswordReset
): Promise<void> {
  const passwordHash = await hash(newPassword)
  await inTransaction(outer, async ctx => {
    const link = await ctx.db
      .deleteFrom('passwordResets')
      .where('tokenHash', '=', hashOf(token))
      .where('expiresAt', '>', ctx.clock.now())
      .returning('userId')
      .executeTakeFirst()
    if (link) return replacePassword(ctx, link.userId, passwordHash, null)
    throw new Problem(400, 'invalid_link', {
      cs: 'Tento odkaz vypršel, nebo už byl použitý. Pokud jste s ním právě uložili heslo, můžete se přihlásit. Jinak si nechte poslat nový.',
      en: 'This link has expired or has been used. If you have just saved a password with it, you can sign in. Otherwise, ask for a new link.',
    })
  })
}
