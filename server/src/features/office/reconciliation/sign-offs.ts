import type { Page } from '@autoinvest/contract/common'
import type { SignOff } from '@autoinvest/contract/reconciliation'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import { toPage } from '../../../http/paging.ts'
import { invalidField, Problem } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { readReconciliation } from './report.ts'

/** Keeps the page as it stands, under the signer's name. It closes no difference. */
export async function signOffDay(
  outer: Context,
  staffId: string,
  { seen, note = '' }: { seen: string[]; note?: string }
): Promise<void> {
  const report = await readReconciliation(outer)
  const open = report.differences
  const known = new Set(seen)
  if (open.some(({ id }) => !known.has(id)))
    throw new Problem(409, 'unseen_difference', {
      cs: 'Objevil se nový rozdíl. Projděte si ho a potvrďte den znovu.',
      en: 'There is a difference that you have not seen. Look at it, and sign again.',
    })
  if (open.length > 0 && !note)
    throw invalidField('note', {
      cs: 'Napište, proč rozdíly zůstávají otevřené.',
      en: 'Say why the differences stay open.',
    })
  await inTransaction(outer, async ctx => {
    await ctx.db
      .insertInto('signOffs')
      .values({
        ...{ id: uuid(), date: report.today, staffId, note },
        at: ctx.clock.now(),
        report: JSON.stringify(report),
      })
      .execute()
    await audit(ctx, staffId, 'day.signed', report.today, NO_CLIENT, {
      differences: open.length,
    })
  })
}

/** Newest first. */
export async function listSignOffs(
  { db }: Context,
  before: string | undefined,
  limit: number
): Promise<Page<SignOff>> {
  const rows = await db
    .selectFrom('signOffs')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['signOffs.id', 'date', 'at', 'note', 'report'])
    .select('email as signedBy')
    .$if(before !== undefined, query =>
      query.where('signOffs.id', '<', before!)
    )
    .orderBy('signOffs.id', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [row.id],
    row => ({ ...row, at: row.at.toISOString() })
  )
}
