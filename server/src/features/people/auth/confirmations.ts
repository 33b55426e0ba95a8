import { minutesAfter } from '@autoinvest/core/calendar/prague'
import type { FastifyRequest } from 'fastify'

import type { Context } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { hashOf, newToken } from './secrets.ts'

const LIFETIME_MINUTES = 5

/** Proof that the client has just given her password or biometrics. */
export async function issueConfirmation(
  ctx: Context,
  userId: string
): Promise<string> {
  const token = newToken()
  const expiresAt = minutesAfter(ctx.clock.now(), LIFETIME_MINUTES)
  await ctx.db
    .insertInto('confirmations')
    .values({ tokenHash: hashOf(token), userId, expiresAt })
    .execute()
  return token
}

/** Uses up the request's `X-Confirmation`. Call it in the action's transaction. */
export async function spendConfirmation(
  ctx: Context,
  request: FastifyRequest
): Promise<void> {
  const spent = await ctx.db
    .deleteFrom('confirmations')
    .where('tokenHash', '=', hashOf(String(request.headers['x-confirmation'])))
    .where('userId', '=', request.userId)
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst()
  if (spent.numDeletedRows > 0n) return
  throw new Problem(403, 'confirmation_required', {
    cs: 'Tento krok je potřeba potvrdit heslem nebo biometrií.',
    en: 'This step needs to be confirmed with your password or biometrics.',
  })
}
