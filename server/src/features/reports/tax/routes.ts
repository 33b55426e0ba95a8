import {
  byYear,
  salesElsewhere,
  yearlySummary as summaryReply,
} from '@autoinvest/contract/tax'
import { yearOf } from '@autoinvest/core/calendar/days'

import { today } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { sendNothing, sendPdf } from '../../../http/replies.ts'
import { notFound } from '../../../problem.ts'
import { summaryPdf } from './document.ts'
import { yearlySummary } from './summary.ts'

export const taxRoutes: Routes = (api, ctx) => {
  api.get(
    '/yearly-summaries/:year',
    {
      schema: {
        summary: "A year's sales, gains and costs, for the tax return",
        params: byYear,
        response: { 200: summaryReply },
      },
    },
    ({ userId, params }) => yearlySummary(ctx, userId, params.year)
  )

  api.put(
    '/yearly-summaries/:year/sales-elsewhere',
    {
      schema: {
        summary: "Say what a year's sales at other brokers brought in all",
        params: byYear,
        body: salesElsewhere,
      },
    },
    async ({ userId, params: { year }, body }, reply) => {
      // A withdrawal at the year's end already sells in the next one.
      if (year > yearOf(today(ctx)) + 1) throw notFound()
      const soldElsewhere = body.amountCzk
      await ctx.db
        .insertInto('taxYears')
        .values({ userId, year, soldElsewhere })
        .onConflict(known =>
          known.columns(['year', 'userId']).doUpdateSet({ soldElsewhere })
        )
        .execute()
      // What we told her of that year went by the old figure.
      await ctx.db
        .updateTable('notices')
        .set({ onHome: false })
        .where('userId', '=', userId)
        .where('key', 'in', [`tax_year:${year}`, `sales_over_limit:${year}`])
        .execute()
      return sendNothing(reply)
    }
  )

  api.get(
    '/yearly-summaries/:year/file',
    { schema: { summary: 'The yearly summary as PDF', params: byYear } },
    async (request, reply) => {
      const { year } = request.params
      const summary = await yearlySummary(ctx, request.userId, year)
      return sendPdf(
        reply,
        `summary-${year}`,
        await summaryPdf(ctx, request, summary)
      )
    }
  )
}
