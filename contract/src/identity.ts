import { rodnecislo } from 'rodnecislo'
import * as z from 'zod'

import { ibanOf } from './account-number.ts'
import { instant } from './common.ts'
import { says } from './text.ts'

/** One line, with single spaces, however it was pasted. */
const line = (message: string): z.ZodString =>
  z
    .string(message)
    .normalize()
    .overwrite(text =>
      text
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .replace(/\p{Cf}/gu, '')
        .trim()
    )

const NOT_A_NAME = says({
  cs: 'Zadejte jméno a příjmení tak, jak jsou v dokladu.',
  en: 'Enter your first name and surname as they are in your ID.',
})
const NOT_A_BIRTH_NUMBER = says({
  cs: 'Toto rodné číslo není platné. Zkontrolujte ho podle dokladu.',
  en: 'This birth number is not valid. Check it against your ID.',
})
const NOT_AN_ADDRESS = says({
  cs: 'Zadejte celou adresu: ulici s číslem, obec a PSČ.',
  en: 'Enter the whole address: street and number, town and postcode.',
})
const NOT_A_DOCUMENT = says({
  cs: 'Zadejte číslo občanského průkazu nebo pasu, 6 až 15 číslic a písmen.',
  en: 'Enter the number of your ID card or passport: 6 to 15 digits and letters.',
})

const NOT_AN_ACCOUNT = says({
  cs: 'Toto číslo účtu není platné. Zadejte IBAN, nebo číslo s kódem banky za lomítkem.',
  en: 'This account number is not valid. Enter an IBAN, or a Czech number with its bank code after a slash.',
})

/** As it was typed; the server stores its IBAN. */
const account = line(NOT_AN_ACCOUNT)
  .max(50, { error: NOT_AN_ACCOUNT, abort: true })
  .refine(text => ibanOf(text) !== null, NOT_AN_ACCOUNT)

export const identityForm = z.object({
  fullName: line(NOT_A_NAME)
    .max(100, NOT_A_NAME)
    .regex(/^\p{L}[\p{L}\p{M}.,'’-]*( [\p{L}\p{M}.,'’-]+)+$/u, NOT_A_NAME),
  birthNumber: z
    .string(NOT_A_BIRTH_NUMBER)
    .overwrite(text => text.replace(/[\s/-]/g, ''))
    .refine(text => rodnecislo(text).isPossible(), NOT_A_BIRTH_NUMBER),
  address: line(NOT_AN_ADDRESS)
    .min(8, NOT_AN_ADDRESS)
    .max(200, NOT_AN_ADDRESS)
    .regex(/\d/, NOT_AN_ADDRESS),
  idDocNumber: z
    .string(NOT_A_DOCUMENT)
    .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
    .regex(/^(?=.*\d)[A-Z\d]{6,15}$/, NOT_A_DOCUMENT),
  iban: account,
})
export type IdentityForm = z.infer<typeof identityForm>

export const accountForm = z.object({ iban: account })
export type AccountForm = z.infer<typeof accountForm>

export const bankAccount = z.object({
  /** Masked, unless the request carried a confirmation. */
  iban: z.string(),
  /** The latest change, while it waits or if it was rejected. */
  change: z
    .object({
      iban: z.string(),
      status: z.enum(['pending_review', 'rejected']),
      requestedAt: instant,
      rejection: z.string().nullable(),
    })
    .nullable(),
})
export type BankAccount = z.infer<typeof bankAccount>
