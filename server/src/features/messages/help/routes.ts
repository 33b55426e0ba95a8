import { pageQuery } from '@autoinvest/contract/common'
import {
  message,
  messagePage,
  newMessage,
  seenMessages,
} from '@autoinvest/contract/help'

import type { Routes } from '../../../http/api.ts'
import { once } from '../../../http/idempotency.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { readThread, sendMessage } from './thread.ts'

export const helpRoutes: Routes = (api, outer) => {
  api.get(
    '/messages',
    {
      schema: {
        summary: "The client's thread with staff, newest first",
        querystring: pageQuery,
        response: { 200: messagePage },
      },
    },
    ({ userId, query }) => readThread(outer, userId, query)
  )

  api.post(
    '/messages',
    {
      schema: {
        summary: 'Write to staff; a complaint gets a number and a deadline',
        body: newMessage,
        response: { 201: message },
      },
    },
    async (request, reply) => {
      const sent = await once(outer, request, ctx =>
        sendMessage(ctx, request.userId, request.body)
      )
      return reply.status(201).send(sent)
    }
  )

  api.post(
    '/messages/read',
    {
      schema: {
        summary: "Mark staff's replies as read",
        body: seenMessages,
        response: NO_CONTENT,
      },
    },
    async ({ userId, body }, reply) => {
      await outer.db
        .updateTable('messages')
        .set({ doneAt: outer.clock.now() })
        .where('userId', '=', userId)
        .where('staffId', 'is not', null)
        .where('doneAt', 'is', null)
        .where('id', '<=', body.throughId)
        .execute()
      return sendNothing(reply)
    }
  )
}
