import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import * as z from 'zod'

import { codeResend, newPassword } from './auth.ts'
import { documentIds } from './documents.ts'
import { says } from './text.ts'

const NOT_A_PHONE = says({
  cs: 'Zadejte telefonní číslo, například 601 123 456.',
  en: 'Enter a phone number, such as +420 601 123 456.',
})

/** Gives the international form. A number without a country code is Czech. */
const phone = z
  .string(NOT_A_PHONE)
  .max(40, NOT_A_PHONE)
  .transform((text, issues): string => {
    const read = parsePhoneNumberFromString(text, 'CZ')
    if (read?.isPossible()) return read.number
    issues.addIssue(NOT_A_PHONE)
    return z.NEVER
  })

export const registration = codeResend.extend({
  password: newPassword,
  phone,
  /** The versions that were shown. Without them she is asked once she is signed in. */
  documentIds: documentIds.optional(),
})
export type Registration = z.infer<typeof registration>
