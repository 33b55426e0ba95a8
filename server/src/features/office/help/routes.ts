import { byId, page, pageQuery } from '@autoinvest/contract/common'
import {
  seenMessages,
  staffReply,
  staffThread,
  waitingThread,
} from '@autoinvest/contract/help'
import { STAFF_ROLES } from '@autoinvest/contract/staff-roles'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { readThread } from '../../messages/help/thread.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { listWaitingThreads, markDealtWith, nameOf, replyTo } from './queue.ts'

const HELPERS = ['operator', 'compliance'] as const

export const staffHelpRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/messages',
    {
      config: STAFF_READS,
      schema: {
        summary: 'The clients who wait for an answer, longest first',
        querystring: pageQuery,
        response: { 200: page(waitingThread) },
      },
    },
    ({ query }) => listWaitingThreads(outer, query)
  )

  api.get(
    '/staff/clients/:id/messages',
    {
      config: staffAction(STAFF_ROLES, 'messages.viewed'),
      schema: {
        summary: "A client's thread, newest first; the look is audited",
        params: byId,
        querystring: pageQuery,
        response: { 200: staffThread },
      },
    },
    async ({ staffId, params: { id }, query }) => {
      const name = await nameOf(outer, id)
      await audit(outer, staffId, 'messages.viewed', id, touching.clients([id]))
      return { name, ...(await readThread(outer, id, query)) }
    }
  )

  api.post(
    '/staff/clients/:id/messages',
    {
      config: staffAction(HELPERS, 'messages.answered'),
      schema: {
        summary: 'Answer a client',
        params: byId,
        body: staffReply,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, params: { id }, body }, reply) => {
      await inTransaction(outer, async ctx => {
        await replyTo(ctx, id, staffId, body)
        const client = touching.clients([id])
        await audit(ctx, staffId, 'messages.answered', id, client)
      })
      return sendNothing(reply)
    }
  )

  api.post(
    '/staff/clients/:id/messages/done',
    {
      config: staffAction(HELPERS, 'messages.done'),
      schema: {
        summary: 'Leave messages unanswered; complaints stay in the queue',
        params: byId,
        body: seenMessages,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, params: { id }, body }, reply) => {
      await inTransaction(outer, async ctx => {
        await nameOf(ctx, id)
        await markDealtWith(ctx, id, body)
        await audit(ctx, staffId, 'messages.done', id, touching.clients([id]))
      })
      return sendNothing(reply)
    }
  )
}
