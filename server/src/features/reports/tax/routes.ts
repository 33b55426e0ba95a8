import { byYear, yearlySummary as summaryReply } from '@autoinvest/contract/tax'

import type { Routes } from '../../../http/api.ts'
import { sendPdf } from '../../../http/replies.ts'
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
