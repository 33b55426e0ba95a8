import { byId, page, pageQuery } from '@autoinvest/contract/common'
import {
  debtClosing,
  debtRepayment,
  queuedTransfer,
  relatedTransfers,
  reversalBooking,
  symbolOwner,
  transferAssignment,
  transferDismissal,
  transferReturn,
} from '@autoinvest/contract/transfers'

import type { Routes } from '../../../http/api.ts'
import { readIdCursor } from '../../../http/paging.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { onlyItem } from '../only-item.ts'
import { readDebtors } from '../../books/shortfalls.ts'
import {
  assignTransfer,
  bookReversal,
  closeDebt,
  dismissTransfer,
  repayDebt,
  returnTransfer,
} from './decisions.ts'
import { findOriginals } from './originals.ts'
import {
  findOwner,
  findSenderGoals,
  findTwins,
  listQueued,
  mayRepay,
  readTransfer,
} from './queue.ts'

export const transferRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/transfers',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Transfers and reversals that wait for staff, oldest first',
        querystring: pageQuery,
        response: { 200: page(queuedTransfer) },
      },
    },
    ({ query }) =>
      listQueued(ctx, { after: readIdCursor(query.cursor) }, query.limit)
  )

  api.get(
    '/staff/transfers/:id',
    {
      config: STAFF_READS,
      schema: {
        summary: 'One transfer, while it waits for staff',
        params: byId,
        response: { 200: queuedTransfer },
      },
    },
    async ({ params }) =>
      onlyItem(await listQueued(ctx, { only: params.id }, 1))
  )

  api.get(
    '/staff/transfers/:id/related',
    {
      config: STAFF_READS,
      schema: {
        summary:
          "The transfers that it may repeat or reverse, and its sender's goals",
        params: byId,
        response: {
          200: relatedTransfers,
        },
      },
    },
    async ({ params }) => {
      const transfer = await readTransfer(ctx, params.id)
      return {
        twins: await findTwins(ctx, transfer),
        debtors: mayRepay(transfer)
          ? await readDebtors(ctx.db, transfer.amount)
          : [],
        senderGoals: await findSenderGoals(ctx, transfer),
        originals: await findOriginals(ctx, transfer),
      }
    }
  )

  api.get(
    '/staff/transfers/:id/owner',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Whose goal a variable symbol is, before assigning to it',
        params: byId,
        querystring: transferAssignment,
        response: { 200: symbolOwner },
      },
    },
    async ({ params, query }) =>
      findOwner(ctx, await readTransfer(ctx, params.id), query.variableSymbol)
  )

  api.post(
    '/staff/transfers/:id/assign',
    {
      config: staffAction(['operator'], 'transfer.credited'),
      schema: {
        summary: 'Pay a transfer into a goal',
        params: byId,
        body: transferAssignment,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId, body }, reply) => {
      await assignTransfer(ctx, { staffId, ...params }, body.variableSymbol)
      return sendNothing(reply)
    }
  )

  api.post(
    '/staff/transfers/:id/return',
    {
      config: staffAction(['operator'], 'transfer.returned'),
      schema: {
        summary: 'Send a transfer back in the next payment file',
        params: byId,
        body: transferReturn,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId, body }, reply) => {
      await returnTransfer(ctx, { staffId, ...params }, body?.iban)
      return sendNothing(reply)
    }
  )

  api.post(
    '/staff/transfers/:id/book',
    {
      config: staffAction(['operator'], 'transfer.booked', 'transfer.bounced'),
      schema: {
        summary:
          'Book a reversal, or a payment that came back, against its original',
        params: byId,
        body: reversalBooking,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId, body }, reply) => {
      await bookReversal(ctx, { staffId, ...params }, body.originalId)
      return sendNothing(reply)
    }
  )

  api.post(
    '/staff/transfers/:id/repay',
    {
      config: staffAction(['operator'], 'transfer.repaid'),
      schema: {
        summary: "Count a transfer towards a client's debt",
        params: byId,
        body: debtRepayment,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId, body }, reply) => {
      await repayDebt(ctx, { staffId, ...params }, body.clientId)
      return sendNothing(reply)
    }
  )

  api.post(
    '/staff/clients/:id/close-debt',
    {
      config: staffAction(['operator'], 'debt.closed'),
      schema: {
        summary: 'Close a debt that the dealer has made good',
        params: byId,
        body: debtClosing,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId, body }, reply) => {
      await closeDebt(ctx, { staffId, ...params }, body.reason)
      return sendNothing(reply)
    }
  )

  api.post(
    '/staff/transfers/:id/dismiss',
    {
      config: staffAction(['operator'], 'transfer.dismissed'),
      schema: {
        summary: "Set aside what is no client's money",
        params: byId,
        body: transferDismissal,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId, body }, reply) => {
      await dismissTransfer(ctx, { staffId, ...params }, body.reason)
      return sendNothing(reply)
    }
  )
}
