import { statement } from '@autoinvest/contract/activity'
import { byId, page, pageQuery } from '@autoinvest/contract/common'

import type { Routes } from '../../../http/api.ts'
import { sendPdf } from '../../../http/replies.ts'
import { notFound } from '../../../problem.ts'
import { listStatements } from './list.ts'

export const statementRoutes: Routes = (api, { db }) => {
  api.get(
    '/statements',
    {
      schema: {
        summary: 'Monthly statements, newest first',
        querystring: pageQuery,
        response: { 200: page(statement) },
      },
    },
    ({ userId, query }) => listStatements(db, userId, query)
  )

  api.get(
    '/statements/:id/file',
    { schema: { summary: 'A statement as PDF', params: byId } },
    async ({ userId, params }, reply) => {
      const found = await db
        .selectFrom('statements')
        .select(['month', 'file'])
        .where('id', '=', params.id)
        .where('userId', '=', userId)
        .executeTakeFirst()
      if (!found) throw notFound()
      return sendPdf(reply, `statement-${found.month}`, found.file)
    }
  )
}
