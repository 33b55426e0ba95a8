import type { AuditAction } from '@autoinvest/contract/audit-words'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import type { Touched } from './touched.ts'

/**
 * Records a staff action, inside the action's own transaction and after its
 * writes. The command line has no staff id. Gives the entry's id.
 */
export async function audit(
  ctx: Context,
  staffId: string | null,
  action: AuditAction,
  subject: string,
  touched: Touched,
  detail: Record<string, unknown> = {}
): Promise<bigint> {
  const { rows } = await sql<{ id: bigint }>`
    with entry as (
      insert into audit_trail (staff_id, action, subject, detail, at)
      values (${staffId}, ${action}, ${subject}, ${JSON.stringify(detail)}, ${ctx.clock.now()})
      returning id
    ), links as (
      insert into audit_links (entry_id, user_id, goal_id)
      select distinct entry.id, touched.* from entry, (${touched}) touched
    )
    select id from entry`.execute(ctx.db)
  return rows[0]!.id
}
