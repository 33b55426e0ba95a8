import type { ProposalStatus } from '@autoinvest/contract/proposals'
import type { Text } from '@autoinvest/contract/text'

import { type Context, inTransaction } from '../../../context.ts'
import {
  mayDo,
  type Sent,
  type StaffAction,
} from '../../../http/staff-action.ts'
import { alreadyDecided, notFound, Problem } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { roleOf } from '../../people/staff/colleagues.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { digestOf } from './propose.ts'

/** Who decides, and on which proposal. */
interface Decision {
  staffId: string
  id: string
}

interface Waiting {
  action: string
  input: Sent
  digest: string
  proposedBy: string
}

const OUTDATED: Text = {
  cs: 'Od podání návrhu se údaje změnily, proto jsme nic neprovedli. Pokud je to stále potřeba, podejte návrh znovu.',
  en: 'The facts have changed since this was proposed, so nothing was done. If it is still needed, propose it again.',
}

/** Of two people who decide at once, the second waits here and is refused. */
async function lockWaiting({ db }: Context, id: string): Promise<Waiting> {
  const { status, ...proposal } = await db
    .selectFrom('proposals')
    .select(['status', 'action', 'input', 'digest', 'proposedBy'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound)
  if (status === 'waiting') return proposal
  throw alreadyDecided({
    cs: 'Tento návrh už je vyřízený.',
    en: 'This proposal has already been dealt with.',
  })
}

async function close(
  ctx: Context,
  { staffId, id }: Decision,
  status: Exclude<ProposalStatus, 'waiting'>,
  reason?: string
): Promise<void> {
  await ctx.db
    .updateTable('proposals')
    .set({ status, reason, decidedBy: staffId, decidedAt: ctx.clock.now() })
    .where('id', '=', id)
    .execute()
  await audit(ctx, staffId, `proposal.${status}`, id, NO_CLIENT, { reason })
}

/** Whether its author still may do it, and the colleague would still be shown the same. */
async function stillHolds(
  ctx: Context,
  { action, input: sent, digest, proposedBy }: Waiting,
  declared: StaffAction | undefined
): Promise<boolean> {
  const role = await roleOf(ctx, proposedBy)
  if (!declared?.colleague || !role || !mayDo(role, declared)) return false
  try {
    const shown = await declared.colleague(sent).show(ctx)
    return !!shown && digestOf({ action, sent, shown }) === digest
  } catch (error) {
    if (error instanceof Problem) return false
    throw error
  }
}

/** Does what was proposed, in its author's name. If the action refuses, the proposal goes on waiting. */
export async function approveProposal(
  outer: Context,
  actions: ReadonlyMap<string, StaffAction>,
  decision: Decision
): Promise<void> {
  const held = await inTransaction(outer, async ctx => {
    const proposal = await lockWaiting(ctx, decision.id)
    if (proposal.proposedBy === decision.staffId)
      throw new Problem(403, 'own_proposal', {
        cs: 'Vlastní návrh schválit nemůžete. Musí ho schválit někdo z kolegů.',
        en: 'You cannot approve your own proposal. A colleague must.',
      })
    const declared = actions.get(proposal.action)
    const holds = await stillHolds(ctx, proposal, declared)
    await close(ctx, decision, holds ? 'approved' : 'outdated')
    if (holds)
      await declared!.colleague!(proposal.input).run(ctx, proposal.proposedBy)
    return holds
  })
  if (!held) throw new Problem(409, 'facts_changed', OUTDATED)
}

export function declineProposal(
  outer: Context,
  decision: Decision,
  reason: string
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockWaiting(ctx, decision.id)
    await close(ctx, decision, 'declined', reason)
  })
}

export function withdrawProposal(
  outer: Context,
  decision: Decision
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const { proposedBy } = await lockWaiting(ctx, decision.id)
    if (proposedBy !== decision.staffId)
      throw new Problem(403, 'not_own_proposal', {
        cs: 'Návrh může vzít zpět jen ten, kdo ho podal. Vy ho můžete zamítnout.',
        en: 'Only its author can withdraw a proposal. You can decline it.',
      })
    await close(ctx, decision, 'withdrawn')
  })
}
