import { subtle, type webcrypto } from 'node:crypto'

import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { jwtVerify, SignJWT } from 'jose'

import { type Context, remembered } from '../../../context.ts'

export type Audience = 'client' | 'staff'

interface Claims {
  sub: string
  /** The sign-in that it came from, and dies with. */
  sid?: string
}

const ACCESS_MINUTES = 15
const ENDED = 'endedSignIns'

const imported = new WeakMap<Uint8Array, Promise<webcrypto.CryptoKey>>()

function signingKey({ config }: Context): Promise<webcrypto.CryptoKey> {
  const bytes = config.keys.token
  if (!imported.has(bytes)) {
    const hmac = { name: 'HMAC', hash: 'SHA-256' }
    imported.set(
      bytes,
      subtle.importKey('raw', Buffer.from(bytes), hmac, false, [
        'sign',
        'verify',
      ])
    )
  }
  return imported.get(bytes)!
}

export async function issueAccessToken(
  ctx: Context,
  audience: Audience,
  subject: string,
  signInId?: string
): Promise<string> {
  return new SignJWT({ sub: subject, aud: audience, sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(minutesAfter(ctx.clock.real(), ACCESS_MINUTES))
    .sign(await signingKey(ctx))
}

/** Only those whose access tokens may still be alive, so the list stays short. */
function endedSignIns(ctx: Context): Promise<Set<string>> {
  return remembered(ctx, ENDED, async ctx => {
    const rows = await ctx.db
      .selectFrom('signIns')
      .select('id')
      .where(
        'endedAt',
        '>',
        minutesAfter(ctx.clock.real(), -ACCESS_MINUTES - 1)
      )
      .execute()
    return new Set(rows.map(row => row.id))
  })
}

/** This process refuses an ended sign-in at once, and the others within a second. */
export function noteEndedSignIns(ctx: Context): void {
  ctx.afterCommit(() => ctx.memory.delete(ENDED))
}

export async function readClaims(
  ctx: Context,
  audience: Audience,
  token: string
): Promise<Claims | null> {
  const verified = await jwtVerify<Claims>(token, await signingKey(ctx), {
    audience,
    algorithms: ['HS256'],
    currentDate: ctx.clock.real(),
  }).catch(() => null)
  if (!verified) return null
  const { sid } = verified.payload
  return sid && (await endedSignIns(ctx)).has(sid) ? null : verified.payload
}

export async function readAccessToken(
  ctx: Context,
  audience: Audience,
  token: string
): Promise<string | null> {
  return (await readClaims(ctx, audience, token))?.sub ?? null
}
