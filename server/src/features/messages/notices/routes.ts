import { byId, pageQuery } from '@autoinvest/contract/common'
import {
  noticePage,
  noticePreferences,
  noticePreferencesChange,
  noticesRead,
} from '@autoinvest/contract/notices'
import { sql } from 'kysely'

import type { Routes } from '../../../http/api.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { sendNothing } from '../../../http/replies.ts'
import { notFound } from '../../../problem.ts'
import { linkOf } from './links.ts'
import { wants, withDefaults } from './preferences.ts'
import { selectNotices } from './stored.ts'
import { wordNotice } from './wording.ts'

export const noticeRoutes: Routes = (api, { db }) => {
  api.get(
    '/notices',
    {
      schema: {
        summary: 'Notices, newest first',
        querystring: pageQuery,
        response: { 200: noticePage },
      },
    },
    async ({ userId, locale, query: { cursor, limit } }) => {
      const before = readIdCursor(cursor)
      const rows = await selectNotices(db)
        .where('userId', '=', userId)
        .$if(before !== undefined, query =>
          query.where('notices.id', '<', before!)
        )
        .orderBy('notices.id', 'desc')
        .limit(limit + 1)
        .execute()
      return toPage(
        rows,
        limit,
        row => [row.id],
        row => ({
          id: row.id,
          kind: row.kind,
          ...wordNotice(row, locale),
          goalId: row.facts.goalId ?? null,
          link: linkOf(row),
          createdAt: row.createdAt.toISOString(),
          read: row.id <= (row.lastReadNotice ?? ''),
          announce: wants(row.noticePreferences, row.kind, 'phone'),
        })
      )
    }
  )

  api.post(
    '/notices/read',
    {
      schema: {
        summary: 'Mark a notice and all older ones as read',
        body: noticesRead,
      },
    },
    async ({ userId, body }, reply) => {
      await db
        .updateTable('users')
        .from('notices')
        .set({ lastReadNotice: sql`greatest(last_read_notice, notices.id)` })
        .where('users.id', '=', userId)
        .where('notices.userId', '=', userId)
        .where('notices.id', '=', body.throughId)
        .returning('users.id')
        .executeTakeFirstOrThrow(notFound)
      return sendNothing(reply)
    }
  )

  api.post(
    '/notices/:id/dismiss',
    {
      schema: {
        summary: 'Take a notice off Home; the list keeps it',
        params: byId,
      },
    },
    async ({ userId, params }, reply) => {
      await db
        .updateTable('notices')
        .set({ onHome: false })
        .where('id', '=', params.id)
        .where('userId', '=', userId)
        .returning('id')
        .executeTakeFirstOrThrow(notFound)
      return sendNothing(reply)
    }
  )

  api.get(
    '/notices/preferences',
    {
      schema: {
        summary: 'Which notices come by e-mail and on the phone',
        response: { 200: noticePreferences },
      },
    },
    async ({ userId }) => {
      const client = await db
        .selectFrom('users')
        .select('noticePreferences')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow()
      return withDefaults(client.noticePreferences)
    }
  )

  api.patch(
    '/notices/preferences',
    {
      schema: {
        summary: 'Switch topics or channels',
        body: noticePreferencesChange,
        response: { 200: noticePreferences },
      },
    },
    async ({ userId, body }) => {
      const client = await db
        .updateTable('users')
        .set({
          noticePreferences: sql`(notice_preferences::jsonb || ${JSON.stringify(body)}::text::jsonb)::json`,
        })
        .where('id', '=', userId)
        .returning('noticePreferences')
        .executeTakeFirstOrThrow()
      return withDefaults(client.noticePreferences)
    }
  )
}
