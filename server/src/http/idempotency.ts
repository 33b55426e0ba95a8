import { hash } from 'node:crypto'

import type { FastifyRequest } from 'fastify'

import { type Context, inTransaction } from '../context.ts'
import { Problem } from '../problem.ts'

const MAX_KEY_LENGTH = 200

/**
 * Runs `work` in a transaction. A repeat of a request with the same
 * `Idempotency-Key` gets the first reply and does nothing.
 */
export function once<Reply>(
  outer: Context,
  request: FastifyRequest,
  work: (ctx: Context) => Promise<Reply>
): Promise<Reply> {
  const key = request.headers['idempotency-key']
  if (typeof key !== 'string' || key === '') return inTransaction(outer, work)
  if (key.length > MAX_KEY_LENGTH) {
    throw new Problem(400, 'invalid_request', {
      cs: `Idempotency-Key smí mít nejvýše ${MAX_KEY_LENGTH} znaků.`,
      en: `Idempotency-Key may have at most ${MAX_KEY_LENGTH} characters.`,
    })
  }
  const { userId, method, url, body } = request
  const asked = JSON.stringify([method, url, body], (_, value) =>
    typeof value === 'bigint' ? String(value) : value
  )
  const fingerprint = hash('sha256', asked)

  return inTransaction(outer, async ctx => {
    // A twin that is still running makes this insert wait for its commit.
    const first = await ctx.db
      .insertInto('idempotencyKeys')
      .values({ userId, key, fingerprint, createdAt: ctx.clock.now() })
      .onConflict(conflict =>
        conflict.columns(['userId', 'key']).doUpdateSet({ key })
      )
      .returning(['fingerprint', 'reply'])
      .executeTakeFirstOrThrow()
    if (first.fingerprint !== fingerprint) {
      throw new Problem(409, 'idempotency_conflict', {
        cs: 'Tento požadavek už jsme přijali s jinými údaji.',
        en: 'We have already received this request with other details.',
      })
    }
    if (first.reply !== null) return first.reply as Reply
    const reply = await work(ctx)
    await ctx.db
      .updateTable('idempotencyKeys')
      .set({ reply: JSON.stringify(reply) })
      .where('userId', '=', userId)
      .where('key', '=', key)
      .execute()
    return reply
  })
}
