import type { NoticeKind } from '@autoinvest/contract/notices'
import type { Locale } from '@autoinvest/contract/text'
import { type SelectQueryBuilder, sql } from 'kysely'

import type { Db, Tables } from '../../../db/tables.ts'
import type { StoredNotice } from './wording.ts'

interface AddressedNotice extends StoredNotice {
  id: string
  createdAt: Date
  email: string
  closedAt: Date | null
  locale: Locale
  noticePreferences: Record<string, boolean>
  lastReadNotice: string | null
}

/** Notices, each with its client and its goal's name. */
export function selectNotices(
  db: Db
): SelectQueryBuilder<Tables, 'notices' | 'users', AddressedNotice> {
  return db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .select(['notices.id', 'notices.createdAt', 'kind', 'facts'])
    .select(sql<string>`substr(key, length(kind) + 2)`.as('occasion'))
    .select([
      'email',
      'closedAt',
      'locale',
      'noticePreferences',
      'lastReadNotice',
    ])
    .select(
      sql<
        string | null
      >`(select name from goals where id = (facts->>'goalId')::uuid)`.as(
        'goalName'
      )
    )
    .$narrowType<{ kind: NoticeKind }>()
}
