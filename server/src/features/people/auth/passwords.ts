import type {
  Credentials,
  PasswordChange,
  PasswordReset,
  Tokens,
} from '@autoinvest/contract/auth'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { hash, verify } from '@node-rs/argon2'

import { type Context, inTransaction } from '../../../context.ts'
import { Problem, unauthorized } from '../../../problem.ts'
import { queueMail } from '../../messages/mail/outbox.ts'
import { passwordChangedLetter, resetLetter } from './letters.ts'
import { hashOf, newToken } from './secrets.ts'
import { endSignIns, startSignIn } from './sign-ins.ts'
import {
  countMail,
  countRightPassword,
  countWrongPassword,
  liftLock,
  refuseIfLocked,
} from './tallies.ts'

const LINK_MINUTES = 60

const wrongCredentials = (): Problem =>
  new Problem(401, 'wrong_credentials', {
    cs: 'E-mail nebo heslo nesouhlasí.',
    en: 'The e-mail or password is not right.',
  })

/** Never inside a transaction, whose rollback would undo the count. */
async function isRightPassword(
  ctx: Context,
  { email, password }: Credentials,
  passwordHash: string | undefined
): Promise<boolean> {
  await refuseIfLocked(ctx, email)
  // An unknown address costs the same time as a known one.
  const right = passwordHash
    ? await verify(passwordHash, password)
    : await hash(password).then(() => false)
  await (right ? countRightPassword : countWrongPassword)(ctx, email)
  return right
}

export async function signIn(
  outer: Context,
  credentials: Credentials
): Promise<Required<Tokens>> {
  const client = await outer.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', credentials.email)
    .executeTakeFirst()
  const right = await isRightPassword(outer, credentials, client?.passwordHash)
  if (!client || !right) throw wrongCredentials()
  return inTransaction(outer, async ctx => {
    // A reset that has happened meanwhile would not have ended this sign-in.
    await ctx.db
      .selectFrom('users')
      .select('id')
      .where(user => user.and(client))
      .forShare()
      .executeTakeFirstOrThrow(wrongCredentials)
    return startSignIn(ctx, client.id, credentials.deviceId)
  })
}

/** For a signed-in client. 403, as a 401 would make the app refresh and retry. */
export async function requirePassword(
  ctx: Context,
  userId: string,
  password: string,
  field: string
): Promise<void> {
  const { email, passwordHash } = await ctx.db
    .selectFrom('users')
    .select(['email', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(unauthorized)
  if (await isRightPassword(ctx, { email, password }, passwordHash)) return
  const text = { cs: 'Heslo nesouhlasí.', en: 'The password is not right.' }
  throw new Problem(403, 'wrong_password', text, { field })
}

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
  for (const table of ['devices', 'confirmations', 'passwordResets'] as const)
    await ctx.db.deleteFrom(table).where('userId', '=', userId).execute()
  await endSignIns(ctx, signIn =>
    signIn('userId', '=', userId).and('id', 'is distinct from', keptSignInId)
  )
  await liftLock(ctx, email)
  const letter = passwordChangedLetter(ctx.config.publicUrl)[locale]
  await queueMail(ctx, [{ to: email, ...letter }])
}

export async function changePassword(
  outer: Context,
  userId: string,
  { currentPassword, newPassword }: PasswordChange,
  signInId: string | null
): Promise<void> {
  await requirePassword(outer, userId, currentPassword, 'currentPassword')
  const passwordHash = await hash(newPassword)
  await inTransaction(outer, ctx =>
    replacePassword(ctx, userId, passwordHash, signInId)
  )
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
      cs: 'Tento odkaz už neplatí. Nechte si poslat nový.',
      en: 'This link is no longer valid. Ask for a new one.',
    })
  })
}
