import { byId, page, pageQuery } from '@autoinvest/contract/common'
import { latePayment } from '@autoinvest/contract/payments'
import { moneyText } from '@autoinvest/core/money/amounts'

import type { Context } from '../../context.ts'
import type { Routes } from '../../http/api.ts'
import { readIdCursor, toPage } from '../../http/paging.ts'
import { NO_CONTENT, sendNothing } from '../../http/replies.ts'
import { STAFF_READS, staffAction } from '../../http/staff-action.ts'
import { Problem } from '../../problem.ts'
import { audit } from '../people/staff/audit.ts'
import { touching } from '../people/staff/touched.ts'
import type { QueueSize } from './queue-size.ts'
import { OWED_BACK } from '../saving/payments/payment.ts'
import { sendRequest } from '../saving/payments/requests.ts'

export function latePaymentsWaiting(ctx: Context): Promise<QueueSize> {
  return ctx.db
    .selectFrom('payments')
    .select(({ fn, cast }) => [
      cast<number>(fn.countAll(), 'integer').as('count'),
      fn.min('paidLateAt').as('oldest'),
    ])
    .where(OWED_BACK)
    .executeTakeFirstOrThrow()
}

const notOwed = (): Problem =>
  new Problem(409, 'not_owed', {
    cs: 'Tato platba nečeká na vrácení.',
    en: 'This payment is not waiting for a refund.',
  })

/** Staff can ask again, but only the checkout's callback closes an item. */
export const latePaymentRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/late-payments',
    {
      config: STAFF_READS,
      schema: {
        summary: 'Payments that came too late and are still owed back',
        querystring: pageQuery,
        response: { 200: page(latePayment) },
      },
    },
    async ({ query: { cursor, limit } }) => {
      const after = readIdCursor(cursor)
      let owed = ctx.db
        .selectFrom('payments')
        .innerJoin('users', 'users.id', 'payments.userId')
        .selectAll('payments')
        .select('email')
        .where(OWED_BACK)
      if (after) owed = owed.where('payments.id', '>', after)
      return toPage(
        await owed
          .orderBy('payments.id')
          .limit(limit + 1)
          .execute(),
        limit,
        row => [row.id],
        row => ({
          ...row,
          amountCzk: moneyText(row.amount),
          paidLateAt: row.paidLateAt!.toISOString(),
          refundAskedAt: row.refundAskedAt?.toISOString() ?? null,
        })
      )
    }
  )

  api.post(
    '/staff/late-payments/:id/refund',
    {
      config: staffAction(['operator'], 'payment.refund'),
      schema: {
        summary: 'Ask the checkout again to refund a late payment',
        params: byId,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, params }, reply) => {
      const payment = await ctx.db
        .selectFrom('payments')
        .selectAll()
        .where('id', '=', params.id)
        .where(OWED_BACK)
        .executeTakeFirstOrThrow(notOwed)
      await audit(
        ctx,
        staffId,
        'payment.refund',
        payment.id,
        touching.payments([payment.id]),
        {
          amountCzk: moneyText(payment.amount),
        }
      )
      if (await sendRequest(ctx, payment)) return sendNothing(reply)
      throw new Problem(424, 'checkout_unavailable', {
        cs: 'Platební brána žádost nepřijala. Zkuste to později.',
        en: 'The checkout did not accept the request. Try again later.',
      })
    }
  )
}
