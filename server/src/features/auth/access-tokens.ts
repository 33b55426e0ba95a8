import { jwtVerify, SignJWT } from 'jose'

import type { Context } from '../../context.ts'

export type Audience = 'client' | 'staff'

const LIFETIME_SECONDS = 15 * 60

export function issueAccessToken(
  ctx: Context,
  audience: Audience,
  subject: string
): Promise<string> {
  const now = Math.floor(ctx.clock.real().getTime() / 1000)
  return new SignJWT({
    sub: subject,
    aud: audience,
    exp: now + LIFETIME_SECONDS,
  })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(ctx.config.keys.token)
}

export async function readAccessToken(
  ctx: Context,
  audience: Audience,
  token: string
): Promise<string | null> {
  const options = {
    audience,
    algorithms: ['HS256'],
    currentDate: ctx.clock.real(),
  }
  const verified = await jwtVerify(token, ctx.config.keys.token, options).catch(
    () => null
  )
  return verified?.payload.sub ?? null
}
