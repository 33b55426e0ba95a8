import { normalizeIP } from '@fastify/rate-limit'
import type { FastifyRequest } from 'fastify'

import type { Context } from '../context.ts'
import type { Api } from './api.ts'

/** Requests a minute from one address. */
export interface RateLimits {
  all: number
  /** Those that try a password or a code, or send mail. */
  signIn: number
}

const MINUTE_MS = 60_000
/** A process reports an address after each such part of its allowance. */
const BATCHES = 10
const MAX_ADDRESSES = 100_000

/** Adds to the count that all processes share, and gives the total. */
async function report(
  { db }: Context,
  minute: number,
  key: string,
  hits: number
): Promise<number> {
  const total = await db
    .with('expired', past =>
      past.deleteFrom('requestCounts').where('minute', '<', minute - 1)
    )
    .insertInto('requestCounts')
    .values({ minute, key, hits })
    .onConflict(conflict =>
      conflict
        .columns(['minute', 'key'])
        .doUpdateSet(row => ({ hits: row('requestCounts.hits', '+', hits) }))
    )
    .returning('hits')
    .executeTakeFirstOrThrow()
  return total.hits
}

/**
 * Counts in memory and reports in batches, so an ordinary visitor causes no
 * write, and a flood causes none once it is over the limit.
 */
function allowance(
  ctx: Context,
  name: string,
  limit: number,
  batch: number
): (address: string, minute: number) => Promise<boolean> {
  const counts = new Map<string, { total: number; unreported: number }>()
  let counted = 0
  return async (address, minute) => {
    if (minute !== counted || counts.size > MAX_ADDRESSES) counts.clear()
    counted = minute
    const count = counts.get(address) ?? { total: 0, unreported: 0 }
    counts.set(address, count)
    if (++count.total > limit) return false
    if (++count.unreported < batch) return true
    count.unreported = 0
    const total = await report(ctx, minute, `${name} ${address}`, batch)
    count.total = Math.max(count.total, total)
    return total <= limit
  }
}

const isSignIn = ({ method, routeOptions }: FastifyRequest): boolean =>
  method === 'POST' &&
  /^\/api\/(staff\/)?auth\/(?!refresh|logout)/.test(routeOptions.url ?? '')

export function limitRequests(
  server: Api,
  ctx: Context,
  { all, signIn }: RateLimits
): void {
  const anyRequest = allowance(ctx, 'all', all, Math.ceil(all / BATCHES))
  const attempt = allowance(ctx, 'sign-in', signIn, 1)
  let warned = false
  server.addHook('onRequest', async (request, reply) => {
    const { url, config } = request.routeOptions
    if (!url?.startsWith('/api/') || config.probe || config.unlimited) return
    if (!warned && request.headers['x-forwarded-for'] && !request.ips) {
      warned = true
      ctx.log.warn(
        'TRUST_PROXY is not set, so all clients of a proxy share one rate limit'
      )
    }
    const now = ctx.clock.real().getTime()
    const allows = isSignIn(request) ? attempt : anyRequest
    if (await allows(normalizeIP(request.ip), Math.floor(now / MINUTE_MS)))
      return
    reply.header(
      'retry-after',
      Math.ceil((MINUTE_MS - (now % MINUTE_MS)) / 1000)
    )
    throw Object.assign(new Error('Too many requests'), { statusCode: 429 })
  })
}
