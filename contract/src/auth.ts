import * as z from 'zod'

import { id } from './common.ts'
import { says } from './text.ts'

const NOT_AN_EMAIL = says({
  cs: 'Zadejte e-mail ve tvaru jmeno@priklad.cz.',
  en: 'Enter an e-mail address like name@example.com.',
})

export const email = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_EMAIL)
  .regex(z.regexes.html5Email, NOT_AN_EMAIL)
  .regex(/@.+\.[a-z]/, NOT_AN_EMAIL)

export const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 200

export const NO_PASSWORD = says({
  cs: 'Zadejte heslo.',
  en: 'Enter your password.',
})

/** Keyboards encode the same accented letter in different ways. */
const anyPassword = z
  .string(NO_PASSWORD)
  .max(
    MAX_PASSWORD_LENGTH,
    says({
      cs: `Heslo smí mít nejvýše ${MAX_PASSWORD_LENGTH} znaků.`,
      en: `A password may have at most ${MAX_PASSWORD_LENGTH} characters.`,
    })
  )
  .normalize('NFKC')

const password = anyPassword.min(1, NO_PASSWORD)

export const newPassword = anyPassword.min(
  MIN_PASSWORD_LENGTH,
  says({
    cs: `Zvolte heslo o nejméně ${MIN_PASSWORD_LENGTH} znacích.`,
    en: `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
  })
)

const token = z.string().max(200)

export const credentials = z.object({
  email,
  password,
  /** The phone's device, if it has one, so that signing out revokes it. */
  deviceId: id.optional(),
})
export type Credentials = z.infer<typeof credentials>

export const tokens = z.object({
  accessToken: z.string(),
  /** With `X-Client: web` it is left out, and travels in a cookie. */
  refreshToken: z.string().optional(),
})
export type Tokens = z.infer<typeof tokens>

/** Takes a refresh token or a device token. The web sends its cookie instead. */
export const refreshRequest = z.object({ refreshToken: token.nullish() })

export const codeResend = z.object({
  email,
  /** Made up by the app, so that only its own registration's code is taken. */
  attemptId: id.optional(),
})
export type CodeResend = z.infer<typeof codeResend>

const NOT_A_CODE = says({
  cs: 'Zadejte šest číslic z e-mailu.',
  en: 'Enter the six digits from the e-mail.',
})

export const codeCheck = codeResend.extend({
  code: z
    .string(NOT_A_CODE)
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, NOT_A_CODE),
})
export type CodeCheck = z.infer<typeof codeCheck>

export const passwordChange = z.object({
  currentPassword: password,
  newPassword,
})
export type PasswordChange = z.infer<typeof passwordChange>

export const resetRequest = z.object({ email })
export type ResetRequest = z.infer<typeof resetRequest>

export const passwordReset = z.object({ token, newPassword })
export type PasswordReset = z.infer<typeof passwordReset>

export const proof = z
  .object({ password: password.optional(), deviceToken: token.optional() })
  .refine(given => (given.password ?? given.deviceToken) !== undefined, {
    path: ['password'],
    error: NO_PASSWORD,
  })
export type Proof = z.infer<typeof proof>

/** Sent back once as `X-Confirmation`, within five minutes. */
export const confirmation = z.object({ confirmation: z.string() })
export type Confirmation = z.infer<typeof confirmation>

export const device = z.object({ id: z.string(), deviceToken: z.string() })
export type Device = z.infer<typeof device>
