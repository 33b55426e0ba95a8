import { byId, page, pageQuery } from '@autoinvest/contract/common'
import { cardPayout } from '@autoinvest/contract/reconciliation'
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
import { NO_CONTENT } from '../../../http/replies.ts'
import { STAFF_READS } from '../../../http/staff-action.ts'
import { onlyItem } from '../only-item.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { readDebtors } from '../../books/shortfalls.ts'
import {
  assignTransfer,
  bookCardPayout,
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
import {
  showAssignment,
  showBooking,
  showCardPayout,
  showDebtClosing,
  showDismissal,
  showRepayment,
  showReturn,
} from './shown.ts'

export const transferRoutes: Routes = (api, outer) => {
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
      listQueued(outer, { after: readIdCursor(query.cursor) }, query.limit)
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
      onlyItem(await listQueued(outer, { only: params.id }, 1))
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
      const transfer = await readTransfer(outer, params.id)
      return {
        twins: await findTwins(outer, transfer),
        debtors: mayRepay(transfer)
          ? await readDebtors(outer.db, transfer.amount)
          : [],
        senderGoals: await findSenderGoals(outer, transfer),
        originals: await findOriginals(outer, transfer),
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
      findOwner(
        outer,
        await readTransfer(outer, params.id),
        query.variableSymbol
      )
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/transfers/:id/assign',
    roles: ['operator'],
    audits: ['transfer.credited'],
    schema: {
      summary: 'Pay a transfer into a goal',
      params: byId,
      body: transferAssignment,
      response: NO_CONTENT,
    },
    show: (ctx, { params, body }) =>
      showAssignment(ctx, params.id, body.variableSymbol),
    run: (ctx, { staffId, params, body }) =>
      assignTransfer(ctx, { staffId, ...params }, body.variableSymbol),
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/transfers/:id/return',
    roles: ['operator'],
    audits: ['transfer.returned'],
    schema: {
      summary: 'Send a transfer back in the next payment file',
      params: byId,
      body: transferReturn,
      response: NO_CONTENT,
    },
    show: (ctx, { params, body }) => showReturn(ctx, params.id, body?.iban),
    run: (ctx, { staffId, params, body }) =>
      returnTransfer(ctx, { staffId, ...params }, body?.iban),
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/transfers/:id/book',
    roles: ['operator'],
    audits: ['transfer.booked', 'transfer.bounced'],
    schema: {
      summary:
        'Book a reversal, or a payment that came back, against its original',
      params: byId,
      body: reversalBooking,
      response: NO_CONTENT,
    },
    show: (ctx, { params, body }) =>
      showBooking(ctx, params.id, body.originalId),
    run: (ctx, { staffId, params, body }) =>
      bookReversal(ctx, { staffId, ...params }, body.originalId),
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/transfers/:id/repay',
    roles: ['operator'],
    audits: ['transfer.repaid'],
    schema: {
      summary: "Count a transfer towards a client's debt",
      params: byId,
      body: debtRepayment,
      response: NO_CONTENT,
    },
    show: (ctx, { params, body }) =>
      showRepayment(ctx, params.id, body.clientId),
    run: (ctx, { staffId, params, body }) =>
      repayDebt(ctx, { staffId, ...params }, body.clientId),
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/transfers/:id/card-payout',
    roles: ['operator'],
    audits: ['transfer.settled'],
    schema: {
      summary: "Book a credit as the card acquirer's payout, net of its charge",
      params: byId,
      body: cardPayout,
      response: NO_CONTENT,
    },
    show: (ctx, { params, body }) =>
      showCardPayout(ctx, params.id, body.chargeCzk),
    run: (ctx, { staffId, params, body }) =>
      bookCardPayout(ctx, { staffId, ...params }, body.chargeCzk),
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/clients/:id/close-debt',
    roles: ['operator'],
    audits: ['debt.closed'],
    schema: {
      summary: 'Close a debt that the dealer has made good',
      params: byId,
      body: debtClosing,
      response: NO_CONTENT,
    },
    show: (ctx, { params, body }) =>
      showDebtClosing(ctx, params.id, body.reason),
    run: (ctx, { staffId, params, body }) =>
      closeDebt(ctx, { staffId, ...params }, body.reason),
  })

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/transfers/:id/dismiss',
    roles: ['operator'],
    audits: ['transfer.dismissed'],
    schema: {
      summary: "Set aside what is no client's money",
      params: byId,
      body: transferDismissal,
      response: NO_CONTENT,
    },
    show: (ctx, { params, body }) => showDismissal(ctx, params.id, body.reason),
    run: (ctx, { staffId, params, body }) =>
      dismissTransfer(ctx, { staffId, ...params }, body.reason),
  })
}
