import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { hasColleague } from '../../people/staff/colleagues.ts'
import { touching } from '../../people/staff/touched.ts'

const OPEN_PAYMENTS = sql<number>`(
  select count(*)::int from filed_payments
  where file_id = payment_files.id and status = 'filed')`

/** Whether two people have agreed to one download, and no payment was settled since. */
export async function isAgreed({ db }: Context, id: string): Promise<boolean> {
  const { agreedOpen, open } = await db
    .selectFrom('paymentFiles')
    .select(['agreedOpen', OPEN_PAYMENTS.as('open')])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound)
  return agreedOpen === open
}

/** Lets a file be downloaded once. Someone who works alone needs no leave. */
export async function releaseFile(
  ctx: Context,
  staffId: string,
  id: string
): Promise<void> {
  if ((await isAgreed(ctx, id)) || !(await hasColleague(ctx, staffId))) return
  await ctx.db
    .updateTable('paymentFiles')
    .set({ agreedOpen: OPEN_PAYMENTS })
    .where('id', '=', id)
    .execute()
  await audit(
    ctx,
    staffId,
    'payment_file.released',
    id,
    touching.paymentFile(id)
  )
}

/** The bank pays whatever file it is given, so each download is a payout. */
export async function refuseUnagreed(
  ctx: Context,
  staffId: string,
  id: string
): Promise<void> {
  if ((await isAgreed(ctx, id)) || !(await hasColleague(ctx, staffId))) return
  throw new Problem(409, 'needs_colleague', {
    cs: 'Stažení tohoto souboru musí nejdřív schválit někdo z kolegů.',
    en: 'A colleague must first agree to this download.',
  })
}
