import * as z from 'zod'

import { id, instant, money, pageQuery, positiveAmount } from './common.ts'
import { says } from './text.ts'

export const newWithdrawal = z
  .object({
    goalId: id,
    amountCzk: positiveAmount.nullish(),
    all: z.boolean().default(false),
    /** With `all`, ends a locked DIP contract and pays out every goal in it. */
    endDip: z.boolean().default(false),
    /** Takes the goal's crowns before it sells any fund. */
    fromCrowns: z.boolean().default(false),
  })
  .refine(({ amountCzk, all }) => all !== (amountCzk != null), {
    path: ['amountCzk'],
    error: says({
      cs: 'Zadejte částku, nebo zvolte výběr všeho.',
      en: 'Enter an amount, or choose to withdraw all.',
    }),
  })
export type NewWithdrawal = z.input<typeof newWithdrawal>

export const withdrawal = z.object({
  id: z.string(),
  goalId: z.string(),
  /** What is reserved for it and, once `sold`, what is paid. */
  amountCzk: money,
  /** What it would pay at today's prices, after any last fee. Final once `sold`. */
  payoutCzk: money,
  /** It empties the goal, so `payoutCzk` follows the prices until it is `sold`. */
  estimate: z.boolean(),
  askedCzk: money,
  /** The accrued fee that came out of it, when it emptied the goal. */
  feeCzk: money,
  all: z.boolean(),
  status: z.enum([
    'requested',
    'selling',
    'approved',
    'paid',
    // The bank sent its payout back, and it waits to be sent again.
    'returned',
    'rejected',
    'cancelled',
  ]),
  /** It was rejected because the bank took a deposit back. */
  reversed: z.boolean(),
  /** It goes to an heir or a bailiff. */
  forced: z.boolean(),
  /** The saver may still take it back. */
  canCancel: z.boolean(),
  /** Its sales have filled. */
  sold: z.boolean(),
  requestedAt: instant,
  settlesOn: z.string(),
  /** It is unpaid, and `settlesOn` has passed. */
  late: z.boolean(),
  /** Why it was rejected, or why it pays less than was asked. */
  note: z.string().nullable(),
})
export type Withdrawal = z.infer<typeof withdrawal>

export const withdrawalsQuery = pageQuery.extend({ goalId: id.optional() })
