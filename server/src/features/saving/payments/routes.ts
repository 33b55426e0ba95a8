import { callbackReply, envelope } from '@autoinvest/contract/checkout'
import { byId, MIN_PAYMENT, page } from '@autoinvest/contract/common'
import {
  CHECKOUT_METHODS,
  newPayment,
  type Payment,
  payment,
  PAYMENT_METHODS,
  paymentOptions,
  paymentsQuery,
  returnQuery,
} from '@autoinvest/contract/payments'
import { moneyText, shareText } from '@autoinvest/core/money/amounts'
import { v7 as uuid } from 'uuid'
import * as z from 'zod'

import { today } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { once } from '../../../http/idempotency.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { notFound } from '../../../problem.ts'
import { feeRateOn } from '../../market/trading.ts'
import { cancelBankOrder, openToOrders } from './bank-orders.ts'
import { receiveCallback } from './callback.ts'
import { expirePayments } from './failing.ts'
import { lockFundable } from './fundable.ts'
import { checkoutFor, type Viewer } from './messages.ts'
import { type PaymentRow, presentPayment } from './payment.ts'
import { symbolOf } from './symbols.ts'

export const paymentRoutes: Routes = (api, outer) => {
  const paymentsOf = (userId: string) =>
    outer.db
      .selectFrom('payments')
      .selectAll('payments')
      .select(symbolOf('payments').as('variableSymbol'))
      .where('payments.userId', '=', userId)

  async function present(
    rows: (PaymentRow & { variableSymbol: string })[],
    viewer: Viewer
  ): Promise<Payment[]> {
    const isOpen = await openToOrders(outer, rows)
    return Promise.all(
      rows.map(row => {
        const variableSymbol = isOpen(row) ? row.variableSymbol : null
        return presentPayment(outer, { ...row, variableSymbol }, viewer)
      })
    )
  }

  async function show(
    userId: string,
    id: string,
    viewer: Viewer
  ): Promise<Payment> {
    const row = await paymentsOf(userId)
      .where('payments.id', '=', id)
      .executeTakeFirstOrThrow(notFound)
    return (await present([row], viewer))[0]!
  }

  api.get(
    '/payment-options',
    {
      schema: {
        summary: 'The ways of paying that are offered, and the fee',
        response: { 200: paymentOptions },
      },
    },
    async () => ({
      methods: PAYMENT_METHODS.filter(
        method => method === 'bank_order' || outer.config.checkouts[method]
      ),
      annualFeeRate: shareText(await feeRateOn(outer.db, today(outer))),
      minInvestmentCzk: moneyText(MIN_PAYMENT),
      today: today(outer),
    })
  )

  api.post(
    '/payments',
    {
      schema: {
        summary: 'Open a checkout, or announce a bank order',
        body: newPayment,
        response: { 201: payment },
      },
    },
    async (request, reply) => {
      const { userId, locale } = request
      const { goalId, method, amountCzk: amount, returnTo } = request.body
      const made = await once(outer, request, async ctx => {
        const goal = await lockFundable(ctx, { userId, goalId })
        if (method !== 'bank_order') checkoutFor(ctx, method)
        const row = await ctx.db
          .insertInto('payments')
          .values({
            id: uuid(),
            userId,
            goalId,
            method,
            amount,
            status: 'pending',
            createdAt: ctx.clock.now(),
          })
          .returningAll()
          .executeTakeFirstOrThrow()
        return presentPayment(ctx, { ...row, ...goal }, { locale, returnTo })
      })
      return reply.status(201).send(made)
    }
  )

  api.get(
    '/payments',
    {
      schema: {
        summary: 'Payments, newest first',
        querystring: paymentsQuery,
        response: { 200: page(payment) },
      },
    },
    async ({ userId, locale, query }) => {
      const { goalId, status, limit, returnTo } = query
      const before = readIdCursor(query.cursor)
      await expirePayments(outer, userId)
      let found = paymentsOf(userId)
      if (goalId) found = found.where('goalId', '=', goalId)
      if (status) found = found.where('payments.status', '=', status)
      if (before) found = found.where('payments.id', '<', before)
      const rows = await found
        .orderBy('payments.id', 'desc')
        .limit(limit + 1)
        .execute()
      const { items, nextCursor } = toPage(
        rows,
        limit,
        row => [row.id],
        row => row
      )
      return { items: await present(items, { locale, returnTo }), nextCursor }
    }
  )

  api.get(
    '/payments/:id',
    {
      schema: {
        summary: 'One payment, for polling',
        params: byId,
        querystring: returnQuery,
        response: { 200: payment },
      },
    },
    async ({ userId, locale, params, query }) => {
      await expirePayments(outer, userId)
      return show(userId, params.id, { locale, ...query })
    }
  )

  api.post(
    '/payments/:id/cancel',
    {
      schema: {
        summary: 'Take back a bank order whose money has not arrived',
        params: byId,
        response: { 200: payment },
      },
    },
    async ({ userId, locale, params }) => {
      await cancelBankOrder(outer, userId, params.id)
      return show(userId, params.id, { locale, returnTo: 'web' })
    }
  )

  api.post(
    '/payments/callback/:method',
    {
      // A checkout reports a plan day's charges all at once, from one address.
      config: { public: true, unlimited: true },
      schema: {
        summary: "A checkout's signed result",
        params: z.object({ method: z.enum(CHECKOUT_METHODS) }),
        body: envelope,
        response: { 200: callbackReply },
      },
    },
    ({ params, body }) => receiveCallback(outer, params.method, body.message)
  )
}
