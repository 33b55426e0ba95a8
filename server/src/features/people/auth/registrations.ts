import type { CodeCheck, CodeResend, Tokens } from '@autoinvest/contract/auth'
import type { Registration } from '@autoinvest/contract/registration'
import type { Locale } from '@autoinvest/contract/text'
import { hash } from '@node-rs/argon2'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import { queueMail } from '../../messages/mail/outbox.ts'
import { acceptDocuments } from '../documents/acceptances.ts'
import { CODE_TRIES, newCode, signCode, wrongCode } from './codes.ts'
import { alreadyRegisteredLetter, codeLetter } from './letters.ts'
import { startSignIn } from './sign-ins.ts'
import { countMail, liftLock } from './tallies.ts'

interface Attempt {
  id: string
  email: string
  attemptId: string | null
  phone: string
  passwordHash: string
  locale: Locale
  documentIds: string[]
}

/** Counts the mail; a verified address is told so, and never gets a code. */
async function mayGetCode(ctx: Context, email: string): Promise<boolean> {
  await countMail(ctx, email)
  const client = await ctx.db
    .selectFrom('users')
    .select('locale')
    .where('email', '=', email)
    .executeTakeFirst()
  if (!client) return true
  const letter = alreadyRegisteredLetter(ctx.config.publicUrl)[client.locale]
  await queueMail(ctx, [{ to: email, ...letter }])
  return false
}

async function sendCode(ctx: Context, attempt: Attempt): Promise<void> {
  const { code, ...fresh } = newCode(ctx, attempt.id)
  await ctx.db
    .insertInto('registrations')
    .values({ ...attempt, ...fresh })
    .onConflict(conflict => conflict.column('id').doUpdateSet(fresh))
    .execute()
  const letter = codeLetter(code)[attempt.locale]
  await queueMail(ctx, [{ to: attempt.email, ...letter }])
}

/** Each attempt keeps its own password, so a later one cannot take over an earlier code. */
export async function register(
  outer: Context,
  { email, password, phone, attemptId, documentIds = [] }: Registration,
  locale: Locale
): Promise<void> {
  const passwordHash = await hash(password)
  await inTransaction(outer, async ctx => {
    if (!(await mayGetCode(ctx, email))) return
    await sendCode(ctx, {
      id: uuid(),
      email,
      attemptId: attemptId ?? null,
      phone,
      passwordHash,
      locale,
      documentIds,
    })
  })
}

export function resendCode(
  outer: Context,
  { email, attemptId }: CodeResend
): Promise<void> {
  return inTransaction(outer, async ctx => {
    if (!(await mayGetCode(ctx, email))) return
    const attempt = await ctx.db
      .selectFrom('registrations')
      .selectAll()
      .where('email', '=', email)
      .where('attemptId', 'is not distinct from', attemptId ?? null)
      .orderBy('id', 'desc')
      .executeTakeFirst()
    if (attempt) await sendCode(ctx, attempt)
  })
}

export async function verifyCode(
  outer: Context,
  { email, code, attemptId }: CodeCheck
): Promise<Required<Tokens>> {
  // The try is spent first, so that guesses sent at once cannot exceed five.
  const attempts = await outer.db
    .updateTable('registrations')
    .set(row => ({ tries: row('tries', '+', 1) }))
    .where(row => row.and({ email, attemptId }))
    .where('tries', '<', CODE_TRIES)
    .where('expiresAt', '>', outer.clock.now())
    .returningAll()
    .execute()
  const attempt = attempts.find(
    ({ id, codeSignature }) => codeSignature === signCode(outer, id, code)
  )
  if (!attempt) throw wrongCode()
  const { phone, passwordHash, locale } = attempt
  return inTransaction(outer, async ctx => {
    const { id } = await ctx.db
      .insertInto('users')
      .values({
        id: uuid(),
        email,
        phone,
        passwordHash,
        locale,
        createdAt: ctx.clock.now(),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(wrongCode)
    await ctx.db
      .deleteFrom('registrations')
      .where('email', '=', email)
      .execute()
    await acceptDocuments(ctx, id, attempt.documentIds)
    await liftLock(ctx, email)
    return startSignIn(ctx, id)
  })
}
