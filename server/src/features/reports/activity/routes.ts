import {
  activityFilter,
  activityOverview as overviewReply,
  monthsQuery,
  transactionDetail as detailReply,
  activityTotals,
  exportQuery,
  transaction,
  transactionsQuery,
} from '@autoinvest/contract/activity'
import { byId, page } from '@autoinvest/contract/common'

import { today } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { CSV, sendDownload } from '../../../http/replies.ts'
import { csvOf } from './csv.ts'
import { cursorFrom, cursorText } from './cursor.ts'
import { transactionDetail } from './detail.ts'
import { activityOverview } from './overview.ts'
import { scopeOf } from './scope.ts'
import { timelinePage, totalsOf } from './timeline.ts'

export const activityRoutes: Routes = (api, ctx) => {
  api.get(
    '/transactions',
    {
      schema: {
        summary: 'The timeline, newest first; buy and sell list single trades',
        querystring: transactionsQuery,
        response: { 200: page(transaction) },
      },
    },
    async ({ userId, query }) => {
      const cursor = cursorFrom(query.cursor)
      const scope = await scopeOf(ctx, userId, query)
      const { items, next } = await timelinePage(
        ctx,
        scope,
        cursor,
        query.limit
      )
      return { items, nextCursor: next && cursorText(next) }
    }
  )

  api.get(
    '/transactions/totals',
    {
      schema: {
        summary: 'What the rows of a filter add up to',
        querystring: activityFilter,
        response: { 200: activityTotals },
      },
    },
    async ({ userId, query }) =>
      totalsOf(ctx, await scopeOf(ctx, userId, query))
  )

  api.get(
    '/transactions/export.csv',
    {
      schema: {
        summary: 'The rows of a filter as CSV',
        querystring: exportQuery,
      },
    },
    async ({ userId, query, locale }, reply) => {
      const scope = await scopeOf(ctx, userId, query)
      return sendDownload(reply, {
        name: `transactions-${today(ctx)}.csv`,
        type: CSV,
        content: csvOf(ctx, scope, query.language ?? locale),
      })
    }
  )

  api.get(
    '/transactions/months',
    {
      schema: {
        summary: "Each month's sum and statement, newest first",
        querystring: monthsQuery,
        response: { 200: overviewReply },
      },
    },
    ({ userId, query }) => activityOverview(ctx, userId, query)
  )

  api.get(
    '/transactions/:id',
    {
      schema: {
        summary: 'A row with its reason and its trades',
        params: byId,
        response: { 200: detailReply },
      },
    },
    request => transactionDetail(ctx, request, request.params.id)
  )
}
