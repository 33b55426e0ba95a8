import { byId, page, pageQuery } from '@autoinvest/contract/common'
import {
  duePayments,
  newPaymentFile,
  openWithdrawal,
  paymentFile,
  withdrawalRejection,
} from '@autoinvest/contract/payouts'
import * as z from 'zod'

import { inTransaction } from '../../context.ts'
import type { Routes } from '../../http/api.ts'
import { readCursor, readIdCursor } from '../../http/paging.ts'
import { NO_CONTENT, sendDownload, sendNothing } from '../../http/replies.ts'
import { audit } from '../staff/audit.ts'
import { approveWithdrawal, payWithdrawal } from '../withdrawals/service.ts'
import { summariseDue } from './due.ts'
import {
  createPaymentFile,
  downloadPaymentFile,
  listPaymentFiles,
  markFilePaid,
} from './files.ts'
import { listOpenWithdrawals, rejectUnlessFiled } from './queue.ts'

const STEPS = [
  [
    'approve',
    'Approve a withdrawal whose sales have filled',
    'withdrawal.approved',
    approveWithdrawal,
  ],
  [
    'paid',
    'Book a withdrawal that the bank has paid',
    'withdrawal.paid',
    payWithdrawal,
  ],
] as const

export const withdrawalQueueRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/withdrawals',
    {
      schema: {
        summary: 'Withdrawals that are not yet paid, oldest first',
        querystring: pageQuery,
        response: { 200: page(openWithdrawal) },
      },
    },
    ({ query }) =>
      listOpenWithdrawals(outer, readIdCursor(query.cursor), query.limit)
  )

  for (const [path, summary, action, take] of STEPS) {
    api.post(
      `/staff/withdrawals/:id/${path}`,
      { schema: { summary, params: byId, response: NO_CONTENT } },
      async ({ params, staffId }, reply) => {
        await inTransaction(outer, async ctx => {
          await take(ctx, params.id)
          await audit(ctx, staffId, action, params.id)
        })
        return sendNothing(reply)
      }
    )
  }

  api.post(
    '/staff/withdrawals/:id/reject',
    {
      schema: {
        summary: 'Reject a withdrawal and invest its cash again',
        params: byId,
        body: withdrawalRejection,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId, body }, reply) => {
      await inTransaction(outer, async ctx => {
        await rejectUnlessFiled(ctx, params.id, body)
        await audit(ctx, staffId, 'withdrawal.rejected', params.id, body)
      })
      return sendNothing(reply)
    }
  )
}

const fileCursor = z.tuple([z.coerce.number().pipe(z.int32())])

export const paymentFileRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/payment-files/due',
    {
      schema: {
        summary: 'What the next payment file would hold',
        response: { 200: duePayments },
      },
    },
    () => summariseDue(ctx)
  )

  api.get(
    '/staff/payment-files',
    {
      schema: {
        summary: 'Payment files, newest first',
        querystring: pageQuery,
        response: { 200: page(paymentFile) },
      },
    },
    ({ query }) =>
      listPaymentFiles(
        ctx,
        readCursor(query.cursor, fileCursor)?.[0],
        query.limit
      )
  )

  api.post(
    '/staff/payment-files',
    {
      schema: {
        summary: 'Put approved withdrawals and returns into a new payment file',
        body: newPaymentFile,
        response: { 201: paymentFile },
      },
    },
    async ({ staffId, body }, reply) =>
      reply.status(201).send(await createPaymentFile(ctx, staffId, body.format))
  )

  api.get(
    '/staff/payment-files/:id/content',
    { schema: { summary: 'Download a payment file', params: byId } },
    async ({ params, staffId }, reply) =>
      sendDownload(reply, await downloadPaymentFile(ctx, staffId, params.id))
  )

  api.post(
    '/staff/payment-files/:id/paid',
    {
      schema: {
        summary: "Mark all of a file's withdrawals paid",
        params: byId,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId }, reply) => {
      await markFilePaid(ctx, staffId, params.id)
      return sendNothing(reply)
    }
  )
}
