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
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { summariseDue } from './due.ts'
import { listFiledPayments, listPaymentFiles } from './file-list.ts'
import {
  createPaymentFile,
  downloadPaymentFile,
  markFilePaid,
  prepareFiling,
} from './files.ts'
import { releaseFile } from './release.ts'
import { showPaymentFile, showRelease } from './shown.ts'

const fileCursor = z.tuple([z.coerce.number().pipe(z.int32())])

export const paymentFileRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/payment-files/due',
    {
      config: STAFF_READS,
      schema: {
        summary: 'What the next payment file would hold',
        response: { 200: duePayments },
      },
    },
    () => summariseDue(outer)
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
        outer,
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
      onlyItem(await listPaymentFiles(outer, { only: params.id }, 1))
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
        outer,
        query.fileId,
        readIdCursor(query.cursor),
        query.limit
      )
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/payment-files',
    roles: ['operator'],
    audits: ['payment_file.created'],
    schema: {
      summary: 'Put approved withdrawals and returns into a new payment file',
      body: newPaymentFile,
      response: { 201: paymentFile },
    },
    first: prepareFiling,
    show: (ctx, { body }) => showPaymentFile(ctx, body.format),
    run: (ctx, { staffId, body }) =>
      createPaymentFile(ctx, staffId, body.format),
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/payment-files/:id/release',
    roles: ['operator'],
    audits: ['payment_file.released'],
    schema: {
      summary:
        'Allow one download of a file that no colleague has just agreed to',
      params: byId,
      response: NO_CONTENT,
    },
    show: (ctx, { params }) => showRelease(ctx, params.id),
    run: (ctx, { staffId, params }) => releaseFile(ctx, staffId, params.id),
  })

  api.get(
    '/staff/payment-files/:id/content',
    {
      config: staffAction(['operator'], 'payment_file.downloaded'),
      schema: { summary: 'Download a payment file', params: byId },
    },
    async ({ params, staffId }, reply) =>
      sendDownload(reply, await downloadPaymentFile(outer, staffId, params.id))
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
      await markFilePaid(outer, staffId, params.id)
      return sendNothing(reply)
    }
  )
}
