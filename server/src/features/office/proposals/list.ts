import type { Page } from '@autoinvest/contract/common'
import type {
  Proposal,
  proposalsQuery,
  WholeProposal,
} from '@autoinvest/contract/proposals'
import type * as z from 'zod'

import type { Context } from '../../../context.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { notFound } from '../../../problem.ts'
import type { QueueSize } from '../queue-size.ts'

const selectProposals = ({ db }: Context) =>
  db
    .selectFrom('proposals')
    .innerJoin('staff as author', 'author.id', 'proposedBy')
    .leftJoin('staff as decider', 'decider.id', 'decidedBy')
    .select(['proposals.id', 'status', 'title', 'reason'])
    .select(['author.email as proposedBy', 'proposedAt'])
    .select(['decider.email as decidedBy', 'decidedAt'])

type Row = Omit<Proposal, 'proposedAt' | 'decidedAt'> & {
  proposedAt: Date
  decidedAt: Date | null
}

const present = (row: Row): Proposal => ({
  ...row,
  proposedAt: row.proposedAt.toISOString(),
  decidedAt: row.decidedAt?.toISOString() ?? null,
})

/** Those that wait come oldest first, and the decided ones newest first. */
export async function listProposals(
  ctx: Context,
  { status, cursor, limit }: z.output<typeof proposalsQuery>
): Promise<Page<Proposal>> {
  const waiting = status === 'waiting'
  const last = readIdCursor(cursor)
  const rows = await selectProposals(ctx)
    .where('status', waiting ? '=' : '<>', 'waiting')
    .$if(!!last, query =>
      query.where('proposals.id', waiting ? '>' : '<', last!)
    )
    .orderBy('proposals.id', waiting ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(rows, limit, row => [row.id], present)
}

export async function readProposal(
  ctx: Context,
  id: string
): Promise<WholeProposal> {
  const { shown, ...row } = await selectProposals(ctx)
    .select('shown')
    .where('proposals.id', '=', id)
    .executeTakeFirstOrThrow(notFound)
  return { ...shown, ...present(row) }
}

export function proposalsWaiting({ db }: Context): Promise<QueueSize> {
  return db
    .selectFrom('proposals')
    .select(({ fn, cast }) => [
      cast<number>(fn.countAll(), 'integer').as('count'),
      fn.min('proposedAt').as('oldest'),
    ])
    .where('status', '=', 'waiting')
    .executeTakeFirstOrThrow()
}
