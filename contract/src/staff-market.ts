import { parseScaled } from '@autoinvest/core/money/decimal'
import { CURRENCIES, FAMILIES, MAX_TER } from '@autoinvest/core/portfolio/fund'
import * as z from 'zod'

import { day, decimal, id, instant, money } from './common.ts'
import { describedFund } from './goal-advice.ts'
import { staffReason } from './staff.ts'
import { says } from './text.ts'

/** A number as staff type it, with a point or a comma. Gives it scaled by `places`. */
const typedNumber = (
  places: number,
  message: string
): z.ZodType<bigint, string> =>
  z
    .string(message)
    .overwrite(typed => typed.replace(/\s/g, '').replace(',', '.'))
    .regex(new RegExp(`^\\d{1,9}(\\.\\d{1,${places}})?$`), message)
    .transform(text => parseScaled(text, places))

const NO_PERCENT = says({
  cs: 'Zadejte procenta, například 12,5.',
  en: 'Enter a percentage, such as 12.5.',
})
/** Gives millionths. */
export const typedPercent = z
  .string(NO_PERCENT)
  .overwrite(typed => typed.replace(/%\s*$/, ''))
  .pipe(typedNumber(4, NO_PERCENT))

const isin = z.string().regex(/^[A-Z0-9]{12}$/)
export const byIsin = z.object({ isin })

const NO_TEXT = says({
  cs: 'Napište 1 až 200 znaků na jeden řádek.',
  en: 'Write 1 to 200 characters on one line.',
})
const line = z
  .string(NO_TEXT)
  .trim()
  .regex(/^\P{Cc}{1,200}$/u, NO_TEXT)

export const staffFund = describedFund.extend({
  id: z.string(),
  ticker: z.string(),
  approved: z.boolean(),
  /** How many of the newest model versions hold it. */
  models: z.int(),
  lastCloseOn: z.string().nullable(),
  /** The nearest split that staff have announced and whose close is not in use yet. */
  splitExpectedOn: z.string().nullable(),
})
export type StaffFund = z.infer<typeof staffFund>

/** Currency and class are fixed, because closes and published models rest on them. */
export const fundDetails = z.object({
  ticker: line,
  name: line,
  terPercent: typedPercent.refine(
    ter => ter <= MAX_TER,
    says({
      cs: 'Náklady fondu mohou být nejvýše 3 %.',
      en: "A fund's costs can be at most 3 %.",
    })
  ),
  exposure: line.overwrite(text => text.toLowerCase().replace(/[ -]/g, '_')),
  sustainable: z.boolean(),
})
export const fundEdit = fundDetails.partial()
export type FundEdit = z.input<typeof fundEdit>

export const fundApproval = z.object({
  approved: z.boolean(),
  reason: staffReason,
})
export type FundApproval = z.input<typeof fundApproval>

const weights = z.array(z.object({ isin: z.string(), weight: decimal }))
export type StatedWeights = z.infer<typeof weights>

export const modelSlot = z.object({
  family: z.enum(FAMILIES),
  riskLevel: z.int(),
  /** Newest first. */
  versions: z.array(
    z.object({
      id: z.string(),
      version: z.int(),
      validFrom: z.string(),
      inForce: z.boolean(),
      /** A newer version took its place before it had held a whole day. */
      calledOff: z.boolean(),
      weights,
    })
  ),
  /** The funds, in force or in the newest version, that are no longer approved for it. */
  unfit: z.array(z.string()),
  /** What a file brought. It is not in force until staff publish it. */
  imported: z.object({ weights, at: instant }).nullable(),
  /** What the picker would publish, where that differs. */
  proposal: weights.nullable(),
})
export type ModelSlot = z.infer<typeof modelSlot>

export const modelDraft = z.object({
  family: z.enum(FAMILIES),
  riskLevel: z.int().min(1).max(5),
  weights: z.array(z.object({ isin, percent: typedPercent })).max(50),
})
export type ModelDraft = z.input<typeof modelDraft>

export const bySlot = z.object({
  family: z.enum(FAMILIES),
  riskLevel: z.coerce.number().int().min(1).max(5),
})

export const dryRunRequest = modelDraft.extend({ cursor: id.nullish() })

/** The sums of one range of goals. Ask again with `nextCursor`, and add them up. */
export const dryRun = z.object({
  goals: z.int(),
  affected: z.int(),
  funds: z.array(
    z.object({ isin: z.string(), soldCzk: money, boughtCzk: money })
  ),
  nextCursor: z.string().nullable(),
})
export type DryRun = z.infer<typeof dryRun>

export const newModel = modelDraft.extend({
  /** Today by default. */
  validFrom: day.optional(),
  /** The newest version that its author saw, or 0. A newer one refuses it. */
  replaces: z.int().min(0).optional(),
  /** Needed to start on or before the day of a version that is scheduled. */
  callsOffScheduled: z.boolean().optional(),
})
export type NewModel = z.input<typeof newModel>

export const publishedModel = z.object({
  id: z.string(),
  version: z.int(),
  added: z.boolean(),
})
export type PublishedModel = z.infer<typeof publishedModel>

export const quarantinedPrice = z.object({
  /** The fund's ISIN, or the currency whose rate it is. */
  code: z.string(),
  /** Null for a rate. */
  isin: z.string().nullable(),
  name: z.string(),
  currency: z.enum(CURRENCIES),
  date: z.string(),
  close: decimal,
  previousDate: z.string(),
  previousClose: decimal,
  /** How many later closes wait behind it, and the first of them. */
  following: z.int(),
  nextClose: decimal.nullable(),
})
export type QuarantinedPrice = z.infer<typeof quarantinedPrice>

export const byTick = z.object({
  code: z.union([isin, z.enum(CURRENCIES)]),
  date: day,
})

const NO_CLOSE = says({
  cs: 'Zadejte cenu vyšší než 0, například 101,25.',
  en: 'Enter a close above 0, such as 101.25.',
})
const typedClose = typedNumber(6, NO_CLOSE).refine(
  close => close > 0n,
  NO_CLOSE
)
export const correction = z.object({ close: typedClose })

const NO_COUNT = says({
  cs: 'Zadejte celé číslo od 1 do 10 000.',
  en: 'Enter a whole number from 1 to 10,000.',
})
const unitCount = z.coerce
  .number<string | number>(NO_COUNT)
  .int(NO_COUNT)
  .min(1, NO_COUNT)
  .max(10_000, NO_COUNT)
/** Each `oldUnits` became `newUnits`. */
export const splitRatio = z.object({ oldUnits: unitCount, newUnits: unitCount })

/** `date` is the first day that trades at the new scale. */
export const expectedSplit = z.object({ date: day })

/** `seen` is the close that its author looked at. Another one refuses it. */
const seen = { seen: typedClose.optional() }
export const priceVerdict = z.discriminatedUnion('action', [
  z.object({ action: z.literal('confirm'), ...seen }),
  correction.extend({ action: z.literal('correct'), ...seen }),
  splitRatio.extend({ action: z.literal('split'), ...seen }),
])
