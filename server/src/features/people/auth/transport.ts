import type { Tokens } from '@autoinvest/contract/auth'
import type { CookieSerializeOptions } from '@fastify/cookie'
import type { FastifyReply, FastifyRequest } from 'fastify'

import type { Context } from '../../../context.ts'
import type { Api } from '../../../http/api.ts'
import { Problem } from '../../../problem.ts'
import { readClaims } from './access-tokens.ts'
import { deviceLabel } from './device-label.ts'
import { IDLE_MINUTES, readRefreshToken } from './sign-ins.ts'

const COOKIE = 'refresh'

/** Another site cannot send this header, so it also guards the cookie. */
const isWeb = (request: FastifyRequest): boolean =>
  request.headers['x-client'] === 'web'

export const cookieOptions = (ctx: Context): CookieSerializeOptions => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: ctx.config.publicUrl.startsWith('https:'),
  path: '/api/auth',
})

/** Notes which device gets them. The web's refresh token goes where its scripts cannot read it. */
export async function handOver(
  ctx: Context,
  reply: FastifyReply,
  tokens: Required<Tokens>
): Promise<Tokens> {
  const label = deviceLabel(reply.request)
  if (label)
    await ctx.db
      .updateTable('signIns')
      .set({ label })
      .where('id', '=', readRefreshToken(ctx, tokens.refreshToken)!.id)
      .where('label', 'is', null)
      .where('endedAt', 'is', null)
      .execute()
  if (!isWeb(reply.request)) return tokens
  reply.setCookie(COOKIE, tokens.refreshToken, {
    ...cookieOptions(ctx),
    maxAge: IDLE_MINUTES * 60,
  })
  return { accessToken: tokens.accessToken }
}

export function dropCookie(ctx: Context, reply: FastifyReply): void {
  if (isWeb(reply.request)) reply.clearCookie(COOKIE, cookieOptions(ctx))
}

export function cookieToken(request: FastifyRequest): string | undefined {
  return isWeb(request) ? request.cookies[COOKIE] : undefined
}

/** The sign-in that the request's access token came from. */
export async function signInOf(
  ctx: Context,
  request: FastifyRequest
): Promise<string | null> {
  const token = request.headers.authorization?.slice('Bearer '.length) ?? ''
  return (await readClaims(ctx, 'client', token))?.sid ?? null
}

/** Says a refusal's `retryAt` in the `Retry-After` header too. */
export function sendRetryAfter(api: Api, ctx: Context): void {
  api.addHook('onError', async (_request, reply, error) => {
    const retryAt = error instanceof Problem && error.extra.retryAt
    if (typeof retryAt !== 'string') return
    const waitMs = Date.parse(retryAt) - ctx.clock.now().getTime()
    reply.header('retry-after', Math.max(1, Math.ceil(waitMs / 1000)))
  })
}
