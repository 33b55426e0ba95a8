import * as z from 'zod'

import { instant } from './common.ts'
import { says } from './text.ts'

export const MONEY_SOURCES = [
  'wages',
  'business',
  'savings',
  'property',
  'gift',
  'other',
] as const

export const CZECHIA = 'CZ'

const NO_COUNTRY = says({
  cs: 'Napište název státu.',
  en: 'Enter the name of the country.',
})
const NO_ANSWER = says({ cs: 'Vyberte odpověď.', en: 'Choose an answer.' })

/** `CZ`, or one or more countries in her own words. */
const country = z
  .string(NO_ANSWER)
  .trim()
  .min(2, NO_COUNTRY)
  .max(100, NO_COUNTRY)

export const declarationForm = z.object({
  citizenship: country,
  taxResidence: country,
  /** She, or someone close to her, holds a prominent public function. */
  publicFunction: z.boolean(NO_ANSWER),
  moneySource: z.enum(MONEY_SOURCES, NO_ANSWER),
})
export type DeclarationForm = z.infer<typeof declarationForm>

/** Null until she has answered. */
export const declaration = declarationForm
  .extend({ declaredAt: instant })
  .nullable()
export type Declaration = z.infer<typeof declaration>

export const declarationReply = z.object({ declaration })
