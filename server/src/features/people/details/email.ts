import { MAILBOX_WAIT_DAYS } from '@autoinvest/contract/details'
import { minutesAfter, pragueDay } from '@autoinvest/core/calendar/prague'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { invalidField, notFound, type Problem } from '../../../problem.ts'
import { queueMail } from '../../messages/mail/outbox.ts'
import { notify } from '../../messages/notices/notify.ts'
import { CODE_TRIES, newCode, signCode, wrongCode } from '../auth/codes.ts'
import { countMail } from '../auth/tallies.ts'
import {
  addressInUseLetter,
  addressLeftLetter,
  addressTakenLetter,
  newAddressLetter,
} from './letters.ts'

const lockClient = ({ db }: Context, userId: string) =>
  db
    .selectFrom('users')
    .select(['email', 'locale'])
    .where('id', '=', userId)
    .where('closedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound)

const isTaken = async ({ db }: Context, email: string): Promise<boolean> =>
  !!(await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst())

const addressTaken = (): Problem =>
  invalidField('email', {
    cs: 'Tento e-mail už nějaký účet používá.',
    en: 'An account already uses this e-mail.',
  })

async function keepWaiting(
  { db }: Context,
  change: Tables['emailChanges']
): Promise<void> {
  await db
    .insertInto('emailChanges')
    .values(change)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(change))
    .execute()
}

export async function dropEmailChange(
  { db }: Context,
  userId: string
): Promise<void> {
  await db.deleteFrom('emailChanges').where('userId', '=', userId).execute()
}

/** In a transaction. Another client's address gets no code, and the reply does not show it. */
export async function askForNewEmail(
  ctx: Context,
  userId: string,
  email: string
): Promise<void> {
  const client = await lockClient(ctx, userId)
  if (email === client.email)
    throw invalidField('email', {
      cs: 'Tento e-mail používáte už teď.',
      en: 'This is already your e-mail.',
    })
  await countMail(ctx, email)
  const { code, ...check } = newCode(ctx, userId)
  await keepWaiting(ctx, { userId, email, ...check, effectiveAt: null })
  const letters = (await isTaken(ctx, email))
    ? addressTakenLetter
    : newAddressLetter(code)
  await queueMail(ctx, [{ to: email, ...letters[client.locale] }])
}

/** Tells both addresses, and voids the links that were sent to the old one. */
async function moveAccount(
  ctx: Context,
  userId: string,
  email: string
): Promise<void> {
  const { email: old, locale } = await lockClient(ctx, userId)
  await ctx.db
    .updateTable('users')
    .set({ email })
    .where('id', '=', userId)
    .execute()
  await ctx.db
    .deleteFrom('passwordResets')
    .where('userId', '=', userId)
    .execute()
  await queueMail(ctx, [
    { to: old, ...addressLeftLetter(email)[locale] },
    { to: email, ...addressInUseLetter(ctx.config.publicUrl)[locale] },
  ])
}

export async function verifyNewEmail(
  outer: Context,
  userId: string,
  code: string
): Promise<void> {
  // The try is spent first, so that guesses sent at once cannot exceed five.
  await outer.db
    .updateTable('emailChanges')
    .set(row => ({ tries: row('tries', '+', 1) }))
    .where('userId', '=', userId)
    .where('tries', '<', CODE_TRIES)
    .where('expiresAt', '>', outer.clock.now())
    .returning('userId')
    .executeTakeFirstOrThrow(wrongCode)
  await inTransaction(outer, async ctx => {
    await lockClient(ctx, userId)
    const { email } = await ctx.db
      .deleteFrom('emailChanges')
      .where('userId', '=', userId)
      .where('codeSignature', '=', signCode(ctx, userId, code))
      .returning('email')
      .executeTakeFirstOrThrow(wrongCode)
    if (await isTaken(ctx, email)) throw wrongCode()
    await moveAccount(ctx, userId, email)
  })
}

/** For a client who has lost her mailbox. The old address is told, and has time to object. */
export async function planNewEmail(
  ctx: Context,
  userId: string,
  email: string
): Promise<void> {
  await lockClient(ctx, userId)
  if (await isTaken(ctx, email)) throw addressTaken()
  const effectiveAt = minutesAfter(ctx.clock.now(), MAILBOX_WAIT_DAYS * 24 * 60)
  const noCode = { codeSignature: null, tries: 0, expiresAt: null }
  await keepWaiting(ctx, { userId, email, ...noCode, effectiveAt })
  const day = pragueDay(effectiveAt)
  await notify(ctx, [
    { kind: 'email_change_planned', userId, key: uuid(), day },
  ])
}

/** An address that has been registered in the meantime is left to its owner. */
export async function applyPlannedEmails(outer: Context): Promise<void> {
  const now = outer.clock.now()
  const due = await outer.db
    .selectFrom('emailChanges')
    .select('userId')
    .where('effectiveAt', '<=', now)
    .execute()
  for (const { userId } of due)
    await inTransaction(outer, async ctx => {
      await lockClient(ctx, userId)
      const change = await ctx.db
        .deleteFrom('emailChanges')
        .where('userId', '=', userId)
        .where('effectiveAt', '<=', now)
        .returning('email')
        .executeTakeFirst()
      if (change && !(await isTaken(ctx, change.email)))
        await moveAccount(ctx, userId, change.email)
    })
}
