import { byId, page, pageQuery } from '@autoinvest/contract/common'
import {
  openWithdrawal,
  payoutResending,
  withdrawalRejection,
} from '@autoinvest/contract/payouts'

import { inTransaction } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { readIdCursor } from '../../../http/paging.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { onlyItem } from '../only-item.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { screenPayees } from '../screening/screen.ts'
import { approvePayout, markWithdrawalPaid, resendPayout } from './pay.ts'
import { listOpenWithdrawals, rejectUnlessFiled } from './queue.ts'
import { showRejection } from './shown.ts'

const STEPS = [
  [
    'approve',
    'Approve a withdrawal whose sales have filled',
    'withdrawal.approved',
    approvePayout,
  ],
  [
    'paid',
    'Book a filed withdrawal that the bank has paid',
    'withdrawal.paid',
    markWithdrawalPaid,
  ],
] as const

export const withdrawalQueueRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/withdrawals',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Withdrawals that are not yet paid, oldest first',
        querystring: pageQuery,
        response: { 200: page(openWithdrawal) },
      },
    },
    ({ query }) =>
      listOpenWithdrawals(
        outer,
        { after: readIdCursor(query.cursor) },
        query.limit
      )
  )

  api.get(
    '/staff/withdrawals/:id',
    {
      config: STAFF_READS,
      schema: {
        summary: 'One withdrawal, until it is paid',
        params: byId,
        response: { 200: openWithdrawal },
      },
    },
    async ({ params }) =>
      onlyItem(await listOpenWithdrawals(outer, { only: params.id }, 1))
  )

  api.post(
    '/staff/bounced-payouts/:id/resend',
    {
      config: staffAction(['operator'], 'payout.resent'),
      schema: {
        summary: 'Let a payout that came back go to the same account again',
        params: byId,
        body: payoutResending,
        response: NO_CONTENT,
      },
    },
    async ({ params, staffId, body }, reply) => {
      await inTransaction(outer, async ctx => {
        await resendPayout(ctx, params.id)
        await audit(
          ctx,
          staffId,
          'payout.resent',
          params.id,
          touching.payments([params.id]),
          body
        )
      })
      return sendNothing(reply)
    }
  )

  for (const [path, summary, action, take] of STEPS) {
    api.post(
      `/staff/withdrawals/:id/${path}`,
      {
        config: staffAction(['operator'], action),
        schema: { summary, params: byId, response: NO_CONTENT },
      },
      async ({ params, staffId }, reply) => {
        if (path === 'approve') await screenPayees(outer, params.id)
        await inTransaction(outer, async ctx => {
          await take(ctx, params.id)
          await audit(
            ctx,
            staffId,
            action,
            params.id,
            touching.payments([params.id])
          )
        })
        return sendNothing(reply)
      }
    )
  }

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/withdrawals/:id/reject',
    roles: ['operator', 'compliance'],
    audits: ['withdrawal.rejected'],
    schema: {
      summary: 'Reject a withdrawal and invest its cash again',
      params: byId,
      body: withdrawalRejection,
      response: NO_CONTENT,
    },
    show: async (ctx, { params, body }) =>
      body.refusedByBank ? showRejection(ctx, params.id, body.reason) : null,
    async run(ctx, { staffId, params: { id }, body }) {
      await rejectUnlessFiled(ctx, id, body)
      const touched = touching.payments([id])
      await audit(ctx, staffId, 'withdrawal.rejected', id, touched, body)
    },
  })
}
