import type {
  ComplianceAlertKind,
  Evidence,
} from '@autoinvest/contract/compliance-alerts'
import type { Money } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { given } from '../../../db/bulk.ts'
import { bulkId } from '../../../db/ids.ts'

/** What a rule found about one client. */
export interface Hit {
  userId: string
  mark: string
  amount: Money | null
  evidence: Evidence
}

/** Opens an alert for each, or brings the open one up to date. What was closed stays closed. */
export async function raise(
  ctx: Context,
  kind: ComplianceAlertKind,
  hits: Hit[]
): Promise<void> {
  if (hits.length === 0) return
  const found = given<Hit>(
    {
      id: ['uuid', bulkId],
      user_id: ['uuid', hit => hit.userId],
      mark: ['text', hit => hit.mark],
      amount: ['bigint', hit => hit.amount],
      evidence: ['json', hit => JSON.stringify(hit.evidence)],
    },
    hits
  )
  await sql`
    insert into compliance_alerts (id, user_id, mark, amount, evidence, kind, raised_at)
    select *, ${kind}, ${ctx.clock.now()} from (
      select id, user_id, mark, amount, evidence from ${found}) hit
    where not exists (select from compliance_alerts
      where user_id = hit.user_id and kind = ${kind} and mark = hit.mark)
    order by user_id
    on conflict (user_id, kind) where closed_at is null
    do update set mark = excluded.mark, amount = excluded.amount, evidence = excluded.evidence`.execute(
    ctx.db
  )
}
