import { page, pageQuery } from '@autoinvest/contract/common'
import {
  byMailId,
  failedMail,
  mailDismissal,
} from '@autoinvest/contract/failed-mail'

import { type Context, inTransaction } from '../../context.ts'
import type { Routes } from '../../http/api.ts'
import { readSerialCursor, toPage } from '../../http/paging.ts'
import { NO_CONTENT, sendNothing } from '../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../http/staff-action.ts'
import { notFound } from '../../problem.ts'
import { hurryMail } from '../messages/mail/outbox.ts'
import { audit } from '../people/staff/audit.ts'
import { touching } from '../people/staff/touched.ts'
import type { QueueSize } from './queue-size.ts'

export function failedMailWaiting(ctx: Context): Promise<QueueSize> {
  return ctx.db
    .selectFrom('outbox')
    .select(({ fn, cast }) => [
      cast<number>(fn.countAll(), 'integer').as('count'),
      fn.min('createdAt').as('oldest'),
    ])
    .where('failure', 'is not', null)
    .executeTakeFirstOrThrow()
}

async function retryAll(ctx: Context, staffId: string): Promise<void> {
  const mails = await ctx.db
    .updateTable('outbox')
    .set({ dueAt: ctx.clock.now() })
    .where('failure', 'is not', null)
    .returning('recipient')
    .execute()
  const touched = touching.emails(mails.map(mail => mail.recipient))
  await audit(ctx, staffId, 'mail.retry', 'outbox', touched, {
    count: mails.length,
  })
  hurryMail(ctx)
}

async function dismiss(
  ctx: Context,
  staffId: string,
  mailId: number,
  reason: string
): Promise<void> {
  const { recipient, subject, failure } = await ctx.db
    .deleteFrom('outbox')
    .where('id', '=', BigInt(mailId))
    .where('failure', 'is not', null)
    .returning(['recipient', 'subject', 'failure'])
    .executeTakeFirstOrThrow(notFound)
  await audit(
    ctx,
    staffId,
    'mail.dismiss',
    recipient,
    touching.emails([recipient]),
    { mail: subject, failure, reason }
  )
}

/** Staff never see a mail's text, which may hold a code or a reset link. */
export const failedMailRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/failed-mail',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Mail whose last try failed, oldest first',
        querystring: pageQuery,
        response: { 200: page(failedMail) },
      },
    },
    async ({ query: { cursor, limit } }) =>
      toPage(
        await outer.db
          .selectFrom('outbox')
          .select([
            'id',
            'recipient',
            'subject',
            'failure',
            'createdAt',
            'dueAt',
          ])
          .where('failure', 'is not', null)
          .where('id', '>', readSerialCursor(cursor) ?? 0n)
          .orderBy('id')
          .limit(limit + 1)
          .execute(),
        limit,
        row => [String(row.id)],
        row => ({
          ...row,
          id: String(row.id),
          failure: row.failure!,
          createdAt: row.createdAt.toISOString(),
          nextTryAt: row.dueAt?.toISOString() ?? null,
        })
      )
  )

  api.post(
    '/staff/failed-mail/retry',
    {
      config: staffAction(['operator', 'compliance'], 'mail.retry'),
      schema: {
        summary: 'Try all failed mail again now',
        response: NO_CONTENT,
      },
    },
    async ({ staffId }, reply) => {
      await inTransaction(outer, ctx => retryAll(ctx, staffId))
      return sendNothing(reply)
    }
  )

  api.post(
    '/staff/failed-mail/:mailId/dismiss',
    {
      config: staffAction(['operator', 'compliance'], 'mail.dismiss'),
      schema: {
        summary: 'Give a failed mail up, saying why',
        params: byMailId,
        body: mailDismissal,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, params, body }, reply) => {
      await inTransaction(outer, ctx =>
        dismiss(ctx, staffId, params.mailId, body.reason)
      )
      return sendNothing(reply)
    }
  )
}
