import {
  newSplit,
  split,
  suggestedSplit,
  suggestionQuery,
} from '@autoinvest/contract/split'

import type { Routes } from '../../../http/api.ts'
import { once } from '../../../http/idempotency.ts'
import { spendConfirmation } from '../../people/auth/confirmations.ts'
import { saveSplit, showSplit } from './service.ts'
import { suggestSplit } from './suggest.ts'

export const splitRoutes: Routes = (api, outer) => {
  api.get(
    '/split',
    {
      schema: {
        summary: 'The shares and the symbol of one payment for all goals',
        response: { 200: split },
      },
    },
    ({ userId }) => showSplit(outer, userId)
  )

  api.put(
    '/split',
    {
      schema: {
        summary: 'Set the shares; needs X-Confirmation',
        body: newSplit,
        response: { 200: split },
      },
    },
    request =>
      once(outer, request, async ctx => {
        await spendConfirmation(ctx, request)
        await saveSplit(ctx, request.userId, request.body)
        return showSplit(ctx, request.userId)
      })
  )

  api.get(
    '/split/suggestion',
    {
      schema: {
        summary: 'Shares that suit a monthly amount',
        querystring: suggestionQuery,
        response: { 200: suggestedSplit },
      },
    },
    ({ userId, query }) => suggestSplit(outer, userId, query.monthlyCzk)
  )
}
