import type { Statement } from '@autoinvest/contract/activity'
import type { Page, PageQuery } from '@autoinvest/contract/common'
import {
  type Day,
  dayInMonth,
  type Month,
  shiftMonth,
} from '@autoinvest/core/calendar/days'

import type { Db } from '../../../db/tables.ts'
import { readMonthCursor, toPage } from '../../../http/paging.ts'

const ISSUE_DAY = 5

/** The day on which a month's statements fall due. */
export const statementDay = (month: Month): Day =>
  dayInMonth(shiftMonth(month, 1), ISSUE_DAY)

const present =
  (userId: string) =>
  ({
    id,
    month,
    createdAt,
  }: {
    id: string
    month: Month
    createdAt: Date
  }): Statement => ({
    id,
    userId,
    month,
    fileUrl: `/api/statements/${id}/file`,
    createdAt: createdAt.toISOString(),
  })

/** Newest first. */
export async function listStatements(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Statement>> {
  const rows = await db
    .selectFrom('statements')
    .select(['id', 'month', 'createdAt'])
    .where('userId', '=', userId)
    .where('month', '<', readMonthCursor(cursor) ?? '9999')
    .orderBy('month', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(rows, limit, row => [row.month], present(userId))
}

export async function statementsFor(
  db: Db,
  userId: string,
  months: Month[]
): Promise<Statement[]> {
  if (months.length === 0) return []
  const rows = await db
    .selectFrom('statements')
    .select(['id', 'month', 'createdAt'])
    .where('userId', '=', userId)
    .where('month', 'in', months)
    .execute()
  return rows.map(present(userId))
}
