import { parseShare, WHOLE } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import * as z from 'zod'

import { decimal, id, money } from './common.ts'
import { bankDetails, paymentAmount } from './payments.ts'
import { says } from './text.ts'

export const MAX_SPLIT_GOALS = 20

const NO_SHARE = says({
  cs: 'Podíl je číslo od 0 do 1 s nejvýše šesti desetinnými místy, například 0.25.',
  en: 'A share is a fraction from 0 to 1 with at most six places, such as 0.25.',
})

const share = z
  .union([z.string(), z.number()], NO_SHARE)
  .transform(String)
  .pipe(z.string().regex(/^(0(\.\d{1,6})?|1(\.0{1,6})?)$/, NO_SHARE))
  .transform(parseShare)

/** A goal that is left out, or whose share is 0, takes nothing. */
export const newSplit = z.object({
  parts: z
    .array(z.object({ goalId: id.toLowerCase(), share }))
    .max(
      MAX_SPLIT_GOALS,
      says({
        cs: `Jednu platbu jde rozdělit nejvýše mezi ${MAX_SPLIT_GOALS} cílů.`,
        en: `One payment can be shared among at most ${MAX_SPLIT_GOALS} goals.`,
      })
    )
    .refine(
      parts => new Set(parts.map(part => part.goalId)).size === parts.length,
      says({
        cs: 'Každý cíl uveďte jen jednou.',
        en: 'Name each goal only once.',
      })
    )
    .refine(parts => sumBy(parts, part => part.share) === WHOLE, {
      when: ({ issues }) => issues.length === 0,
      error: says({
        cs: 'Podíly musí dát dohromady 100 %.',
        en: 'The shares must total 100%.',
      }),
    }),
})
export type NewSplit = z.input<typeof newSplit>

const part = z.object({ goalId: z.string(), share: decimal })

export const split = z.object({
  /** They total 1: the share of a goal that has closed is divided among the others. */
  parts: z.array(part),
  ...bankDetails.shape,
  /** Null, like the QR code, until she has set shares and her identity is approved. */
  variableSymbol: z.string().nullable(),
})
export type Split = z.infer<typeof split>

export const suggestionQuery = z.object({ monthlyCzk: paymentAmount })

export const suggestedSplit = z.object({
  /** In whole per cent, in the order in which they were filled. */
  parts: z.array(
    part.extend({
      /** What it needs a month; null for a goal that shares the rest. */
      needsCzk: money.nullable(),
    })
  ),
})
export type SuggestedSplit = z.infer<typeof suggestedSplit>
