import { activityFilter, transaction } from '@autoinvest/contract/activity'
import { byId, page, pageQuery } from '@autoinvest/contract/common'
import { clientNotice, holdingsQuery } from '@autoinvest/contract/staff-clients'
import { STAFF_ROLES } from '@autoinvest/contract/staff-roles'

import { today } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { CSV, sendDownload } from '../../../http/replies.ts'
import { staffAction } from '../../../http/staff-action.ts'
import { invalidField, notFound } from '../../../problem.ts'
import { selectNotices } from '../../messages/notices/stored.ts'
import { wordNotice } from '../../messages/notices/wording.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT, touching } from '../../people/staff/touched.ts'
import { cursorFrom, cursorText } from '../../reports/activity/cursor.ts'
import { scopeOf } from '../../reports/activity/scope.ts'
import { timelinePage } from '../../reports/activity/timeline.ts'
import { dossierOf } from './dossier.ts'
import { holdingsCsv } from './holdings-csv.ts'

export const clientRecordRoutes: Routes = (api, ctx) => {
  async function look(
    { staffId, params: { id } }: { staffId: string; params: { id: string } },
    action: 'history.viewed' | 'client.exported'
  ): Promise<void> {
    await ctx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound)
    await audit(ctx, staffId, action, id, touching.clients([id]))
  }

  api.get(
    '/staff/clients/:id/transactions',
    {
      config: staffAction(STAFF_ROLES, 'history.viewed'),
      schema: {
        summary: "A client's timeline, newest first; the look is audited",
        params: byId,
        querystring: pageQuery,
        response: { 200: page(transaction) },
      },
    },
    async request => {
      const { params, query } = request
      const cursor = cursorFrom(query.cursor)
      await look(request, 'history.viewed')
      const scope = await scopeOf(ctx, params.id, activityFilter.parse({}))
      const found = await timelinePage(ctx, scope, cursor, query.limit)
      const nextCursor = found.next && cursorText(found.next)
      return { items: found.items, nextCursor }
    }
  )

  api.get(
    '/staff/clients/:id/notices',
    {
      config: staffAction(STAFF_ROLES, 'history.viewed'),
      schema: {
        summary: 'What a client was told, newest first; the look is audited',
        params: byId,
        querystring: pageQuery,
        response: { 200: page(clientNotice) },
      },
    },
    async request => {
      const { params, query, locale } = request
      const before = readIdCursor(query.cursor)
      await look(request, 'history.viewed')
      const rows = await selectNotices(ctx.db)
        .where('notices.userId', '=', params.id)
        .$if(!!before, found => found.where('notices.id', '<', before!))
        .orderBy('notices.id', 'desc')
        .limit(query.limit + 1)
        .execute()
      return toPage(
        rows,
        query.limit,
        row => [row.id],
        row => ({
          id: row.id,
          createdAt: row.createdAt.toISOString(),
          ...wordNotice(row, locale),
        })
      )
    }
  )

  api.get(
    '/staff/clients/:id/export',
    {
      config: staffAction(STAFF_ROLES, 'client.exported'),
      schema: {
        summary: "All about a client as a ZIP, staff's own notes included",
        params: byId,
      },
    },
    async (request, reply) => {
      const { params, locale } = request
      await look(request, 'client.exported')
      return sendDownload(reply, {
        name: `staff-only-${params.id}.zip`,
        type: 'application/zip',
        content: await dossierOf(ctx, { userId: params.id, locale }),
      })
    }
  )

  api.get(
    '/staff/holdings.csv',
    {
      config: staffAction(STAFF_ROLES, 'holdings.exported'),
      schema: {
        summary: "All clients' holdings at the end of a day",
        querystring: holdingsQuery,
      },
    },
    async ({ staffId, locale, query: { date } }, reply) => {
      if (date > today(ctx))
        throw invalidField('date', {
          cs: 'Tento den ještě nenastal.',
          en: 'This day has not come yet.',
        })
      await audit(ctx, staffId, 'holdings.exported', date, NO_CLIENT)
      return sendDownload(reply, {
        name: `holdings-${date}.csv`,
        type: CSV,
        content: holdingsCsv(ctx, date, locale),
      })
    }
  )
}
