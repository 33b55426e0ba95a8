import * as z from 'zod'

import { instant, pageQuery } from './common.ts'
import { staffReason } from './staff.ts'

const text = z.object({ cs: z.string(), en: z.string() })

/** A name or number as it is, words in both languages, a sum of money, a day, or a share of one. */
const fact = z.union([
  z.string(),
  text,
  z.object({ amount: z.string(), currency: z.string() }),
  z.object({ day: z.string() }),
  z.object({ share: z.string() }),
])
export type Fact = z.infer<typeof fact>

const labelled = z.array(z.object({ label: text, value: fact }))

/** All that a colleague is shown before she agrees. */
const shown = z.object({
  /** What will happen, in a few words. */
  title: text,
  facts: labelled,
  /** One for each payee, fund or client that the action reaches. */
  items: z.array(z.object({ title: fact, facts: labelled })).optional(),
})
export type Shown = z.infer<typeof shown>

export const proposed = z.object({ proposalId: z.string() })

const status = z.enum([
  'waiting',
  'approved',
  'declined',
  'withdrawn',
  /** Its facts changed before a colleague agreed. */
  'outdated',
])
export type ProposalStatus = z.infer<typeof status>

export const proposal = z.object({
  id: z.string(),
  status,
  title: text,
  proposedBy: z.string(),
  proposedAt: instant,
  decidedBy: z.string().nullable(),
  decidedAt: instant.nullable(),
  /** Why it was declined. For staff alone. */
  reason: z.string().nullable(),
})
export type Proposal = z.infer<typeof proposal>

export const wholeProposal = proposal.extend(shown.shape)
export type WholeProposal = z.infer<typeof wholeProposal>

export const proposalsQuery = pageQuery.extend({
  status: z.enum(['waiting', 'decided']).default('waiting'),
})

export const proposalRefusal = z.object({ reason: staffReason })
