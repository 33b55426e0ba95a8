import { timingSafeEqual } from 'node:crypto'

import type { Tokens } from '@autoinvest/contract/auth'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { issueAccessToken, noteEndedSignIns } from './access-tokens.ts'
import { signatureOf } from './secrets.ts'

/** A sign-in that is not used for this long ends. */
export const IDLE_MINUTES = 30 * 24 * 60

interface Step {
  id: string
  generation: number
}

const REFRESH_TOKEN = /^([\da-f-]{36})\.(0|[1-9]\d{0,8})\.[\w-]{43}$/

/** Derived rather than stored, so that a retry can be given the same one. */
function refreshTokenOf(ctx: Context, { id, generation }: Step): string {
  const step = `${id}.${generation}`
  return `${step}.${signatureOf(ctx, `refresh:${step}`)}`
}

/** Where a refresh token stands in its sign-in, if we issued it. */
export function readRefreshToken(ctx: Context, token: string): Step | null {
  const parts = REFRESH_TOKEN.exec(token)
  if (!parts) return null
  const step = { id: parts[1]!, generation: Number(parts[2]) }
  const expected = Buffer.from(refreshTokenOf(ctx, step))
  return timingSafeEqual(expected, Buffer.from(token)) ? step : null
}

async function tokensOf(
  ctx: Context,
  signIn: Step & { userId: string }
): Promise<Required<Tokens>> {
  return {
    accessToken: await issueAccessToken(
      ctx,
      'client',
      signIn.userId,
      signIn.id
    ),
    refreshToken: refreshTokenOf(ctx, signIn),
  }
}

export async function startSignIn(
  ctx: Context,
  userId: string,
  deviceId: string | null = null
): Promise<Required<Tokens>> {
  const signIn = { id: uuid(), userId, generation: 0 }
  const expiresAt = minutesAfter(ctx.clock.real(), IDLE_MINUTES)
  await ctx.db
    .insertInto('signIns')
    .values({ ...signIn, deviceId, expiresAt })
    .execute()
  return tokensOf(ctx, signIn)
}

/** Stops their refresh and access tokens, and gives the devices they ran on. */
export async function endSignIns(
  ctx: Context,
  which: (signIn: ExpressionBuilder<Tables, 'signIns'>) => Expression<SqlBool>
): Promise<{ userId: string; deviceId: string | null }[]> {
  const now = ctx.clock.real()
  const ended = await ctx.db
    .updateTable('signIns')
    .set({ endedAt: now, expiresAt: now })
    .where('endedAt', 'is', null)
    .where(which)
    .returning(['userId', 'deviceId'])
    .execute()
  if (ended.length > 0) noteEndedSignIns(ctx)
  return ended
}

/**
 * The newest token earns the next. The one before it earns the newest again,
 * as after a lost reply or in a second tab. Any older one has been copied,
 * since its successor was used, and ends the sign-in.
 */
export async function rotate(
  ctx: Context,
  { id, generation }: Step
): Promise<Required<Tokens> | null> {
  const now = ctx.clock.real()
  const signIn = await ctx.db
    .updateTable('signIns')
    .set({
      generation: generation + 1,
      expiresAt: minutesAfter(now, IDLE_MINUTES),
    })
    .where('id', '=', id)
    .where('generation', '<=', generation + 1)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', now)
    .returning(['id', 'userId', 'generation'])
    .executeTakeFirst()
  if (signIn) return tokensOf(ctx, signIn)
  await endSignIns(ctx, signIn => signIn('id', '=', id))
  return null
}
