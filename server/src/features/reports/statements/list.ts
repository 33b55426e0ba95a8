import type { Statement } from '@autoinvest/contract/activity'
import type { Page, PageQuery } from '@autoinvest/contract/common'
import {
  type Day,
  dayInMonth,
  type Month,
  shiftMonth,
} from '@autoinvest/core/calendar/days'
import * as z from 'zod'

import type { Db } from '../../../db/tables.ts'
import { readCursor, toPage } from '../../../http/paging.ts'

const ISSUE_DAY = 5

/** The day on which a month's statements fall due. */
export const statementDay = (month: Month): Day =>
  dayInMonth(shiftMonth(month, 1), ISSUE_DAY)

const monthKey = z.tuple([z.string().regex(/^\d{4}-\d\d$/)])

/** Newest first. */
export async function listStatements(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Statement>> {
  const [before = '9999'] = readCursor(cursor, monthKey) ?? []
  const rows = await db
    .selectFrom('statements')
    .select(['id', 'month', 'createdAt'])
    .where('userId', '=', userId)
    .where('month', '<', before)
    .orderBy('month', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [row.month],
    ({ id, month, createdAt }) => ({
      id,
      userId,
      month,
      fileUrl: `/api/statements/${id}/file`,
      createdAt: createdAt.toISOString(),
    })
  )
}
