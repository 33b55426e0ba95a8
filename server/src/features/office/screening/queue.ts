import type { Page } from '@autoinvest/contract/common'
import type {
  alertClosing,
  ComplianceAlert,
  complianceAlertsQuery,
} from '@autoinvest/contract/compliance-alerts'
import { moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import type * as z from 'zod'

import { type Context, inTransaction } from '../../../context.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { alreadyDecided, notFound } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import type { QueueSize } from '../queue-size.ts'

/** Oldest first. */
export async function listAlerts(
  { db }: Context,
  { cursor, limit, clientId }: z.output<typeof complianceAlertsQuery>
): Promise<Page<ComplianceAlert>> {
  const after = readIdCursor(cursor)
  const rows = await db
    .selectFrom('complianceAlerts as a')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'a.userId')
    .selectAll('a')
    .select('fullName as clientName')
    .where(row =>
      clientId ? row('a.userId', '=', clientId) : row('closedAt', 'is', null)
    )
    .$if(after !== undefined, query => query.where('id', '>', after!))
    .orderBy('id')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [row.id],
    ({ userId, amount, evidence, raisedAt, closedAt, ...row }) => ({
      ...row,
      ...evidence,
      clientId: userId,
      amountCzk: amount === null ? null : moneyText(amount),
      raisedAt: raisedAt.toISOString(),
      closedAt: closedAt?.toISOString() ?? null,
    })
  )
}

export const alertsWaiting = ({ db }: Context): Promise<QueueSize> =>
  db
    .selectFrom('complianceAlerts')
    .select(sql<number>`count(*)::int`.as('count'))
    .select(({ fn }) => fn.min('raisedAt').as('oldest'))
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow()

export function closeAlert(
  outer: Context,
  staffId: string | null,
  id: string,
  { reason, mark }: z.output<typeof alertClosing>
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const alert = await ctx.db
      .selectFrom('complianceAlerts')
      .select(['userId', 'mark', 'closedAt'])
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound)
    if (alert.closedAt || (mark ?? alert.mark) !== alert.mark)
      throw alreadyDecided({
        cs: 'Toto upozornění už někdo uzavřel, nebo k němu přibyly nové skutečnosti.',
        en: 'Someone has closed this alert already, or new facts have joined it.',
      })
    await ctx.db
      .updateTable('complianceAlerts')
      .set({ closedAt: ctx.clock.now(), closeReason: reason })
      .where('id', '=', id)
      .execute()
    const client = touching.clients([alert.userId])
    await audit(ctx, staffId, 'alert.closed', alert.userId, client, { reason })
  })
}
