import { createHash } from 'node:crypto'

import type { Shown } from '@autoinvest/contract/proposals'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import type { Prepared, Sent } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'

interface Draft {
  /** The route's method and address. */
  action: string
  sent: Sent
  shown: Shown
  staffId: string
}

export const digestOf = (draft: Omit<Draft, 'staffId'>): string =>
  createHash('sha256')
    .update(JSON.stringify([draft.action, draft.sent, draft.shown]))
    .digest('hex')

/** Does the work and undoes it, so that only its refusal is left. Call it in a transaction. */
async function rehearse(
  ctx: Context,
  work: (ctx: Context) => Promise<unknown>
): Promise<void> {
  const never = (): void => {}
  await sql`savepoint rehearsal`.execute(ctx.db)
  await work({ ...ctx, wake: never, afterCommit: never, memory: new Map() })
  await sql`rollback to savepoint rehearsal`.execute(ctx.db)
}

/** Gives the proposal's id. Asking for the same thing again gives the one that waits. */
export async function propose(
  ctx: Context,
  draft: Draft,
  run: Prepared['run']
): Promise<string> {
  const { action, sent, shown, staffId } = draft
  await rehearse(ctx, trial => run(trial, staffId))
  const [fresh, digest] = [uuid(), digestOf(draft)]
  const { id } = await ctx.db
    .insertInto('proposals')
    .values({
      id: fresh,
      action,
      digest,
      input: JSON.stringify(sent),
      title: JSON.stringify(shown.title),
      shown: JSON.stringify(shown),
      status: 'waiting',
      proposedBy: staffId,
      proposedAt: ctx.clock.now(),
    })
    .onConflict(same =>
      same
        .column('digest')
        .where('status', '=', sql.lit('waiting'))
        .doUpdateSet({ digest })
    )
    .returning('id')
    .executeTakeFirstOrThrow()
  if (id === fresh) await audit(ctx, staffId, 'proposal.made', id, NO_CLIENT)
  return id
}
