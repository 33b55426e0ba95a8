import { TRACKS } from '@autoinvest/core/advice/track'
import * as z from 'zod'

import { tradePreview } from './algorithm.ts'
import { decimal, id, money, positiveAmount } from './common.ts'
import { says } from './text.ts'

export const newMove = z
  .object({
    fromGoalId: id.toLowerCase(),
    toGoalId: id.toLowerCase(),
    amountCzk: positiveAmount.nullish(),
    all: z.boolean().default(false),
  })
  .refine(({ amountCzk, all }) => all !== (amountCzk != null), {
    path: ['amountCzk'],
    error: says({
      cs: 'Zadejte částku, nebo zvolte přesun všeho.',
      en: 'Enter an amount, or choose to move all.',
    }),
  })
  .refine(({ fromGoalId, toGoalId }) => fromGoalId !== toGoalId, {
    path: ['toGoalId'],
    error: says({
      cs: 'Zvolte dva různé cíle.',
      en: 'Choose two different goals.',
    }),
  })
export type NewMove = z.input<typeof newMove>

const terms = z.object({
  fromGoalId: z.string(),
  toGoalId: z.string(),
  amountCzk: money,
  date: z.string(),
})

/** `id` is that of its transaction in the source. */
export const move = terms.extend({ id: z.string(), status: z.literal('done') })
export type Move = z.infer<typeof move>

const standing = z.object({
  valueCzk: money,
  chance: decimal.nullable(),
  track: z.enum(TRACKS).nullable(),
})

const side = z.object({ before: standing, after: standing })
export type MoveSide = z.infer<typeof side>

export const movePreview = terms.extend({
  from: side,
  to: side,
  /** What the next daily run would trade because of the mixes; null if nothing. */
  trades: tradePreview.nullable(),
})
export type MovePreview = z.infer<typeof movePreview>

export const moveOffer = z.object({
  fromGoalId: z.string(),
  fromGoalName: z.string(),
  toGoalId: z.string(),
  amountCzk: money,
  /** False if the source can spare only a part of what is missing. */
  isEnough: z.boolean(),
})
export type MoveOffer = z.infer<typeof moveOffer>
