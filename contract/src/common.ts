import { isDay } from '@autoinvest/core/calendar/days'
import { CROWN, crowns, type Money } from '@autoinvest/core/money/amounts'
import { readTypedMoney } from '@autoinvest/core/money/typed'
import * as z from 'zod'

import { says } from './text.ts'

/** In replies: crowns with two places, such as `"1500.00"`. */
export const money = z.string().meta({ example: '1500.00' })
/** In replies: units, prices, rates and fractions. */
export const decimal = z.string().meta({ example: '0.25' })
/** In replies: an ISO 8601 time in UTC. */
export const instant = z.string().meta({ format: 'date-time' })

export const day = z
  .string()
  .refine(
    text => isDay(text) && text >= '1900' && text < '2200',
    says({ cs: 'Zadejte platné datum.', en: 'Enter a valid date.' })
  )
  .meta({ format: 'date' })

export const id = z.guid(
  says({ cs: 'Toto není platné ID.', en: 'This is not a valid id.' })
)
export const byId = z.object({ id })

/** A form or a link may send a filter that is not in use as an empty value. */
export const unlessEmpty = <T extends z.ZodType>(
  schema: T
): z.ZodType<z.output<T> | undefined, z.input<T> | undefined> =>
  z.preprocess(
    (value: z.input<T> | undefined) => (value === '' ? undefined : value),
    schema.optional()
  )

const NOT_AN_AMOUNT = says({
  cs: 'Zadejte částku v korunách, například 1 500.',
  en: 'Enter an amount in crowns, such as 1500.',
})
const TOO_LARGE = says({
  cs: 'Tato částka je příliš vysoká.',
  en: 'This amount is too large.',
})
const LARGEST: Money = crowns(1_000_000_000_000)

/** In requests and forms: crowns as a number or as people type them. Gives haléře. */
export const amount = z
  .union([z.string().max(30, NOT_AN_AMOUNT), z.number()], NOT_AN_AMOUNT)
  .transform((input, issues): Money => {
    const read = readTypedMoney(String(input))
    if (read !== null && read <= LARGEST) return read
    issues.addIssue(read === null ? NOT_AN_AMOUNT : TOO_LARGE)
    return z.NEVER
  })

export const positiveAmount = amount.refine(
  value => value > 0n,
  says({
    cs: 'Zadejte částku vyšší než 0 Kč.',
    en: 'Enter an amount above 0 Kč.',
  })
)

export const wholeAmount = amount.refine(
  value => value % CROWN === 0n,
  says({
    cs: 'Zadejte celé koruny, bez haléřů.',
    en: 'Enter whole crowns only.',
  })
)

/** In requests: a decimal fraction, such as `"0.065"`, between two percentages. */
export function fractionBetween(from: number, to: number): z.ZodString {
  const message = says({
    cs: `Zadejte hodnotu od ${from} % do ${to} %.`,
    en: `Enter a value from ${from} % to ${to} %.`,
  })
  const shape = from < 0 ? /^-?\d(\.\d{1,6})?$/ : /^\d(\.\d{1,6})?$/
  return z
    .string(message)
    .refine(
      text =>
        shape.test(text) &&
        Number(text) >= from / 100 &&
        Number(text) <= to / 100,
      message
    )
}

export const MIN_PAYMENT: Money = crowns(100)
export const MAX_PAYMENT: Money = crowns(1_000_000)

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
})

export type PageQuery = z.output<typeof pageQuery>

export interface Page<T> {
  items: T[]
  nextCursor: string | null
}

export function page<T extends z.ZodType>(
  item: T
): z.ZodObject<{
  items: z.ZodArray<T>
  nextCursor: z.ZodNullable<z.ZodString>
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

export const errorReply = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** The request's field that is at fault. */
  field: z.string().optional(),
})

export const health = z.object({
  mode: z.enum(['production', 'sandbox']),
  now: instant,
})
export type Health = z.infer<typeof health>
