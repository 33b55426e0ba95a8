import {
  checkup,
  decision,
  tradePreview,
  withdrawalPreview,
} from '@autoinvest/contract/algorithm'
import { byId, page, pageQuery } from '@autoinvest/contract/common'
import { goalEdit } from '@autoinvest/contract/goals'
import { newWithdrawal } from '@autoinvest/contract/withdrawals'

import type { Routes } from '../../../http/api.ts'
import { checkUp } from './checkup.ts'
import { listDecisions } from './decisions.ts'
import { previewChange } from './preview.ts'
import { previewWithdrawal } from './withdrawal-preview.ts'

export const algorithmRoutes: Routes = (api, ctx) => {
  api.post(
    '/goals/:id/change-preview',
    {
      schema: {
        summary: 'What an edit would trade, and what that means for tax',
        params: byId,
        body: goalEdit,
        response: { 200: tradePreview },
      },
    },
    ({ userId, params, body }) => previewChange(ctx, userId, params.id, body)
  )

  api.post(
    '/withdrawals/preview',
    {
      schema: {
        summary: 'What a withdrawal would sell, and what that means for tax',
        body: newWithdrawal,
        response: { 200: withdrawalPreview },
      },
    },
    ({ userId, body }) =>
      previewWithdrawal(
        ctx,
        userId,
        body.goalId,
        body.amountCzk ?? 'all',
        body.fromCrowns
      )
  )

  api.get(
    '/goals/:id/checkup',
    {
      schema: {
        summary:
          'When a goal was last checked, and what its switches are doing',
        params: byId,
        response: { 200: checkup },
      },
    },
    ({ userId, params }) => checkUp(ctx, userId, params.id)
  )

  api.get(
    '/goals/:id/decisions',
    {
      schema: {
        summary: "A goal's rebalances with their reasons, newest first",
        params: byId,
        querystring: pageQuery,
        response: { 200: page(decision) },
      },
    },
    request => listDecisions(ctx, request, request.params.id, request.query)
  )
}
