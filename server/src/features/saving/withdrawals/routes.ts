import { byId, page } from '@autoinvest/contract/common'
import {
  newWithdrawal,
  withdrawal,
  withdrawalsQuery,
} from '@autoinvest/contract/withdrawals'

import type { Routes } from '../../../http/api.ts'
import { once } from '../../../http/idempotency.ts'
import { spendConfirmation } from '../../people/auth/confirmations.ts'
import { withdrawOwn } from '../dip/ending.ts'
import { findWithdrawal, listWithdrawals } from './list.ts'
import { takeBackWithdrawal } from './take-back.ts'

export const withdrawalRoutes: Routes = (api, outer) => {
  api.post(
    '/withdrawals',
    {
      schema: {
        summary: 'Withdraw an amount or all; needs X-Confirmation',
        body: newWithdrawal,
        response: { 201: withdrawal },
      },
    },
    async (request, reply) => {
      const { goalId, amountCzk } = request.body
      const made = await once(outer, request, async ctx => {
        await spendConfirmation(ctx, request)
        const id = await withdrawOwn(
          ctx,
          { userId: request.userId, goalId },
          amountCzk ?? 'all',
          request.body
        )
        return findWithdrawal(ctx, request, id)
      })
      return reply.status(201).send(made)
    }
  )

  api.get(
    '/withdrawals',
    {
      schema: {
        summary: 'List withdrawals, newest first',
        querystring: withdrawalsQuery,
        response: { 200: page(withdrawal) },
      },
    },
    request => listWithdrawals(outer, request, request.query)
  )

  api.get(
    '/withdrawals/:id',
    {
      schema: {
        summary: "A withdrawal's progress",
        params: byId,
        response: { 200: withdrawal },
      },
    },
    request => findWithdrawal(outer, request, request.params.id)
  )

  api.post(
    '/withdrawals/:id/cancel',
    {
      schema: {
        summary: 'Cancel a withdrawal whose sales are still queued',
        params: byId,
        response: { 200: withdrawal },
      },
    },
    async request => {
      await takeBackWithdrawal(outer, request, request.params.id)
      return findWithdrawal(outer, request, request.params.id)
    }
  )
}
