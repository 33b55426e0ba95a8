import type { AuditAction } from '@autoinvest/contract/audit-words'

import type { Context } from '../../../context.ts'

/** Records a staff action in its own transaction. The command line has no staff id. */
export async function audit(
  ctx: Context,
  staffId: string | null,
  action: AuditAction,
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
