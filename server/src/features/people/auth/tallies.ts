import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { signatureOf } from './secrets.ts'

const WRONG_PASSWORDS = 5
const LOCK_MINUTES = 15
const FORGET_MINUTES = 24 * 60
const MAILS_AN_HOUR = 10

/** Signed, so that the table does not list the addresses that were tried. */
const keyOf = (ctx: Context, counted: string, email: string): string =>
  signatureOf(ctx, `${counted}:${email}`)

/** Counts one more, or starts again once the tally has run out. */
function countUp(
  ctx: Context,
  key: string,
  minutes: number,
  limit: { count: number; minutes: number }
): Promise<{ count: number; expiresAt: Date }> {
  const now = ctx.clock.now()
  const expiresAt = minutesAfter(now, minutes)
  const over = sql`tallies.expires_at <= ${now}`
  return ctx.db
    .insertInto('tallies')
    .values({ key, count: 1, expiresAt })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${over} then 1 else tallies.count + 1 end`,
        expiresAt: sql`case when ${over} then ${expiresAt}
          when tallies.count + 1 = ${limit.count} then ${minutesAfter(now, limit.minutes)}
          else tallies.expires_at end`,
      })
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow()
}

function locked(ctx: Context, until: Date): Problem {
  const waitMs = until.getTime() - ctx.clock.now().getTime()
  const minutes = Math.ceil(waitMs / 60_000)
  return new Problem(
    423,
    'locked',
    {
      cs: `Po pěti chybných heslech je přihlášení zamčené. Zkuste to znovu za ${minutes} min, nebo si nastavte nové heslo.`,
      en: `Sign-in is locked after five wrong passwords. Try again in ${minutes} min, or reset your password.`,
    },
    { retryAt: until.toISOString() }
  )
}

export async function refuseIfLocked(
  ctx: Context,
  email: string
): Promise<void> {
  const lock = await ctx.db
    .selectFrom('tallies')
    .select('expiresAt')
    .where('key', '=', keyOf(ctx, 'password', email))
    .where('count', '>=', WRONG_PASSWORDS)
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst()
  if (lock) throw locked(ctx, lock.expiresAt)
}

/** However many guesses arrive at once, only five learn that they were wrong. */
export async function countWrongPassword(
  ctx: Context,
  email: string
): Promise<void> {
  const { count, expiresAt } = await countUp(
    ctx,
    keyOf(ctx, 'password', email),
    FORGET_MINUTES,
    { count: WRONG_PASSWORDS, minutes: LOCK_MINUTES }
  )
  if (count > WRONG_PASSWORDS) throw locked(ctx, expiresAt)
}

/** Starts the count again, unless other guesses have locked it meanwhile. */
export async function countRightPassword(
  ctx: Context,
  email: string
): Promise<void> {
  await ctx.db
    .deleteFrom('tallies')
    .where('key', '=', keyOf(ctx, 'password', email))
    .where('count', '<', WRONG_PASSWORDS)
    .execute()
  await refuseIfLocked(ctx, email)
}

export async function liftLock(ctx: Context, email: string): Promise<void> {
  await ctx.db
    .deleteFrom('tallies')
    .where('key', '=', keyOf(ctx, 'password', email))
    .execute()
}

/** Keeps strangers from flooding a mailbox, or asking for codes until one fits. */
export async function countMail(ctx: Context, email: string): Promise<void> {
  const { count, expiresAt } = await countUp(
    ctx,
    keyOf(ctx, 'mail', email),
    60,
    {
      count: MAILS_AN_HOUR,
      minutes: 60,
    }
  )
  if (count <= MAILS_AN_HOUR) return
  throw new Problem(
    429,
    'too_many_requests',
    {
      cs: 'O e-mail na tuto adresu už bylo požádáno mnohokrát. Zkuste to znovu za hodinu.',
      en: 'Too many e-mails have been asked for at this address. Try again in an hour.',
    },
    { retryAt: expiresAt.toISOString() }
  )
}
