import type { Page } from '@autoinvest/contract/common'
import type { AuditEntry, auditQuery } from '@autoinvest/contract/staff'
import { sql } from 'kysely'
import type * as z from 'zod'

import type { Context } from '../../context.ts'
import { readSerialCursor, toPage } from '../../http/paging.ts'

/** Records a staff action in its own transaction. The command line has no staff id. */
export async function audit(
  ctx: Context,
  staffId: string | null,
  action: string,
  subject: string,
  detail: Record<string, unknown> = {}
): Promise<void> {
  await ctx.db
    .insertInto('auditTrail')
    .values({
      staffId,
      action,
      subject,
      detail: JSON.stringify(detail),
      at: ctx.clock.now(),
    })
    .execute()
}

export async function listAudit(
  { db }: Context,
  { cursor, limit, q }: z.infer<typeof auditQuery>
): Promise<Page<AuditEntry>> {
  const before = readSerialCursor(cursor)
  const rows = await db
    .selectFrom('auditTrail')
    .leftJoin('staff', 'staff.id', 'staffId')
    .select(['auditTrail.id', 'at', 'action', 'subject', 'detail'])
    .select('email as staffEmail')
    .$if(before !== undefined, query =>
      query.where('auditTrail.id', '<', before!)
    )
    .$if(!!q, query =>
      query.where(
        sql<boolean>`strpos(lower(concat_ws(' ', email, action, subject)), lower(${q})) > 0`
      )
    )
    .orderBy('auditTrail.id', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [String(row.id)],
    row => ({ ...row, id: String(row.id), at: row.at.toISOString() })
  )
}
