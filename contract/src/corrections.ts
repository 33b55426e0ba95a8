import { CURRENCIES } from '@autoinvest/core/portfolio/fund'
import * as z from 'zod'

import { day, decimal, instant, money } from './common.ts'
import { staffReason } from './staff.ts'
import { correction as typed, splitRatio } from './staff-market.ts'
import { says } from './text.ts'

const NO_ISIN = says({
  cs: 'Zadejte ISIN fondu: 12 písmen a číslic.',
  en: "Enter the fund's ISIN: 12 letters and digits.",
})
const isin = z
  .string(NO_ISIN)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{12}$/, NO_ISIN)

/** A close, a rate or a ratio, as a number or as staff type it. */
const figure = z.preprocess(
  (sent: string | number) => (typeof sent === 'number' ? String(sent) : sent),
  typed.shape.close
)

const isSet = (field: unknown): boolean => field !== undefined
/** Whether the fields that were sent are exactly one of these groups. */
const isOneOf = (sent: object, ...groups: string[][]): boolean =>
  groups.some(group =>
    groups
      .flat()
      .every(name => isSet(Reflect.get(sent, name)) === group.includes(name))
  )

export const newCorrection = z
  .object({
    date: day,
    isin: isin.optional(),
    close: figure.optional(),
    currency: z.enum(CURRENCIES).exclude(['CZK']).optional(),
    rate: figure.optional(),
    /** A split whose first close at the new scale was that of `date`. */
    ...splitRatio.partial().shape,
    reason: staffReason,
  })
  .refine(
    sent =>
      isOneOf(
        sent,
        ['isin', 'close'],
        ['currency', 'rate'],
        ['isin', 'oldUnits', 'newUnits']
      ),
    says({
      cs: 'Opravte jednu věc: cenu (isin, close), kurz (currency, rate), nebo štěpení (isin, oldUnits, newUnits).',
      en: 'Correct one thing: a close (isin, close), a rate (currency, rate) or a split (isin, oldUnits, newUnits).',
    })
  )
export type NewCorrection = z.output<typeof newCorrection>

const outcome = z.object({
  /** The goals whose value rises or falls, and by how much in all. */
  gaining: z.int(),
  gainedCzk: money,
  losing: z.int(),
  lostCzk: money,
  /** Excess that is no longer there to take back. The house bears it. */
  waivedCzk: money,
  /** The change of all accrued fees. */
  feeCzk: money,
})
export type CorrectionOutcome = z.infer<typeof outcome>

const mended = z.object({
  kind: z.enum(['close', 'rate', 'split']),
  /** The ISIN, or the currency. */
  code: z.string(),
  name: z.string(),
  date: z.string(),
  /** Null for a split, whose `is` reads like `4:1`. */
  was: decimal.nullable(),
  is: z.string(),
})
export type Mended = z.infer<typeof mended>

export const correction = z.object({
  id: z.string(),
  ...mended.shape,
  reason: z.string(),
  createdAt: instant,
  /** The clients whom it has yet to reach. */
  waiting: z.int(),
  ...outcome.shape,
})
export type Correction = z.infer<typeof correction>

export const correctionDryRun = z.object({
  ...mended.shape,
  ...outcome.shape,
  /** The largest gains and losses, the best off first. */
  goals: z.array(
    z.object({
      clientId: z.string(),
      clientName: z.string(),
      goalId: z.string(),
      changeCzk: money,
      waivedCzk: money,
    })
  ),
})
export type CorrectionDryRun = z.infer<typeof correctionDryRun>

export const newFundEvent = z
  .object({
    isin,
    /** The fund that takes its place in the models. */
    into: isin,
    date: day,
    /** For a merger or a new ISIN: the new units for each old one. */
    ratio: figure.optional(),
    /** For a closure: what it pays for a unit, in its own currency. */
    close: figure.optional(),
    reason: staffReason,
  })
  .refine(
    sent => isOneOf(sent, ['ratio'], ['close']),
    says({
      cs: 'Zadejte buď výměnný poměr (ratio), nebo výplatu za kus (close).',
      en: 'Give either the ratio of a merger (ratio), or what a closure pays for a unit (close).',
    })
  )
export type NewFundEvent = z.output<typeof newFundEvent>

export const fundEvent = z.object({
  id: z.string(),
  kind: z.enum(['merger', 'closure']),
  isin: z.string(),
  name: z.string(),
  into: z.string(),
  intoName: z.string(),
  date: z.string(),
  ratio: decimal.nullable(),
  close: decimal.nullable(),
  reason: z.string(),
  /** Its day's run has begun. */
  applied: z.boolean(),
})
export type RecordedFundEvent = z.infer<typeof fundEvent>
