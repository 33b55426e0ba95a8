import * as z from 'zod'

import { money } from './common.ts'
import { notice } from './notices.ts'

/** `id` is that of the payment, transfer, withdrawal, plan or notice, or else the kind. */
const about = {
  id: z.string(),
  goal: z.object({ id: z.string(), name: z.string() }).nullable(),
  /** Nothing moves until the saver acts. */
  needsAction: z.boolean(),
}

const item = <const Kind extends string[], Facts extends z.ZodRawShape>(
  kinds: Kind,
  facts: Facts
) => z.object({ kind: z.enum(kinds), ...about, ...facts })

/** Something that is under way for a saver, or waits for her. */
export const underWayItem = z.discriminatedUnion('kind', [
  item(['identity'], {
    status: z.enum(['none', 'pending_review', 'rejected']),
    reason: z.string().nullable(),
  }),
  item(['account_change'], {}),
  item(
    [
      'documents',
      'document_expiry',
      'detail_change',
      'email_change',
      'reply',
      'closure',
      'restriction',
      'declaration',
    ],
    { day: z.string().nullable() }
  ),
  /** A notice that still holds, worded as of now. She may dismiss it. */
  item(['alert'], {
    about: notice.shape.kind,
    ...notice.pick({ title: true, text: true, link: true }).shape,
  }),
  item(['checkout', 'bank_order', 'refund'], { amountCzk: money }),
  item(['payout_returned'], { amountCzk: money }),
  item(['plan_without_card', 'plan_paused'], { amountCzk: money }),
  item(['withdrawal'], {
    amountCzk: money,
    estimate: z.boolean(),
    /** Null once the promised day has passed. */
    expectedOn: z.string().nullable(),
  }),
  item(['transfer'], {
    amount: money,
    currency: z.string(),
    date: z.string(),
    /** Why it waits with staff, or that it is on its way back. */
    why: z.enum([
      'amount',
      'symbol',
      'goal_closed',
      'identity',
      'not_now',
      'returning',
    ]),
  }),
])
export type UnderWayItem = z.infer<typeof underWayItem>

export const underWay = z.object({
  /** What needs the saver comes first. */
  items: z.array(underWayItem),
})
export type UnderWay = z.infer<typeof underWay>
