import { byId, page } from '@autoinvest/contract/common'
import { dipDocument } from '@autoinvest/contract/dip'

import type { Routes } from '../../../http/api.ts'
import { wholePage } from '../../../http/paging.ts'
import { sendPdf } from '../../../http/replies.ts'
import { notFound } from '../../../problem.ts'
import { requireApproved } from '../../people/identity/approval.ts'
import { requireRunning } from '../../saving/dip/contract.ts'
import { paperPdf } from '../../saving/dip/papers.ts'

const PAPERS = {
  contract: "Her DIP contract's terms as PDF",
  employer: 'One page for payroll, as PDF',
} as const

export const dipDocumentRoutes: Routes = (api, ctx) => {
  for (const which of ['contract', 'employer'] as const)
    api.get(
      `/dip/${which}/file`,
      { schema: { summary: PAPERS[which] } },
      async ({ userId, locale }, reply) => {
        const contract = await requireRunning(ctx.db, userId)
        await requireApproved(ctx, userId)
        const file = await paperPdf(ctx, contract, which, locale)
        return sendPdf(reply, `dip-${which}`, file)
      }
    )

  api.get(
    '/dip/documents',
    {
      schema: {
        summary: "A DIP's yearly certificates and its ending, newest first",
        response: { 200: page(dipDocument) },
      },
    },
    async ({ userId }) => {
      const rows = await ctx.db
        .selectFrom('dipDocuments')
        .select(['id', 'kind', 'year', 'createdAt'])
        .where('userId', '=', userId)
        .orderBy('id', 'desc')
        .execute()
      return wholePage(
        rows.map(row => ({
          ...row,
          fileUrl: `/api/dip/documents/${row.id}/file`,
          createdAt: row.createdAt.toISOString(),
        }))
      )
    }
  )

  api.get(
    '/dip/documents/:id/file',
    { schema: { summary: 'A DIP document as PDF', params: byId } },
    async ({ userId, params }, reply) => {
      const found = await ctx.db
        .selectFrom('dipDocuments')
        .select(['kind', 'year', 'file'])
        .where('id', '=', params.id)
        .where('userId', '=', userId)
        .executeTakeFirst()
      if (!found) throw notFound()
      return sendPdf(reply, `dip-${found.kind}-${found.year}`, found.file)
    }
  )
}
