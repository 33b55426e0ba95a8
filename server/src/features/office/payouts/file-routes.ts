import { byId, page, pageQuery } from '@autoinvest/contract/common'
import {
  duePayments,
  filedPayment,
  filedPaymentsQuery,
  newPaymentFile,
  paymentFile,
} from '@autoinvest/contract/payouts'
import * as z from 'zod'

import type { Routes } from '../../../http/api.ts'
import { readCursor, readIdCursor } from '../../../http/paging.ts'
import { NO_CONTENT, sendDownload, sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { onlyItem } from '../only-item.ts'
import { summariseDue } from './due.ts'
import { listFiledPayments, listPaymentFiles } from './file-list.ts'
import {
  createPaymentFile,
  downloadPaymentFile,
  markFilePaid,
} from './files.ts'

const fileCursor = z.tuple([z.coerce.number().pipe(z.int32())])

export const paymentFileRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/payment-files/due',
    {
      config: STAFF_READS,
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
      config: STAFF_READS,
      schema: {
        summary: 'Payment files, newest first',
        querystring: pageQuery,
        response: { 200: page(paymentFile) },
      },
    },
    ({ query }) =>
      listPaymentFiles(
        ctx,
        { before: readCursor(query.cursor, fileCursor)?.[0] },
        query.limit
      )
  )

  api.get(
    '/staff/payment-files/:id',
    {
      config: STAFF_READS,
      schema: {
        summary: 'One payment file',
        params: byId,
        response: { 200: paymentFile },
      },
    },
    async ({ params }) =>
      onlyItem(await listPaymentFiles(ctx, { only: params.id }, 1))
  )

  api.get(
    '/staff/filed-payments',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Whom payment files pay, and what became of each payment',
        querystring: filedPaymentsQuery,
        response: { 200: page(filedPayment) },
      },
    },
    ({ query }) =>
      listFiledPayments(
        ctx,
        query.fileId,
        readIdCursor(query.cursor),
        query.limit
      )
  )

  api.post(
    '/staff/payment-files',
    {
      config: staffAction(['operator'], 'payment_file.created'),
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
    {
      config: staffAction(['operator'], 'payment_file.downloaded'),
      schema: { summary: 'Download a payment file', params: byId },
    },
    async ({ params, staffId }, reply) =>
      sendDownload(reply, await downloadPaymentFile(ctx, staffId, params.id))
  )

  api.post(
    '/staff/payment-files/:id/paid',
    {
      config: staffAction(['operator'], 'payment_file.paid'),
      schema: {
        summary: "Mark all of a file's payments paid",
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
