import * as z from 'zod'

import { codeCheck, email } from './auth.ts'
import { day, instant } from './common.ts'
import { identityForm } from './identity.ts'
import { registration } from './registration.ts'

export const MAILBOX_WAIT_DAYS = 7

export const emailForm = z.object({ email })
export const codeForm = codeCheck.pick({ code: true })
export const phoneForm = registration.pick({ phone: true })
export const addressForm = identityForm.pick({ address: true })

export const documentForm = identityForm
  .pick({ fullName: true, idDocNumber: true })
  .extend({ expiresOn: day })
export type DocumentForm = z.infer<typeof documentForm>

export const details = z.object({
  email: z.string(),
  phone: z.string(),
  /** An address that waits for its code or, if staff entered it, for `effectiveAt`. */
  newEmail: z
    .object({ email: z.string(), effectiveAt: instant.nullable() })
    .nullable(),
  /** Null until her identity is approved. */
  identity: z
    .object({
      fullName: z.string(),
      address: z.string(),
      maskedDocument: z.string(),
      expiresOn: z.string().nullable(),
    })
    .nullable(),
  /** The latest new name or document, while it waits or if it was rejected. */
  change: z
    .object({ fullName: z.string(), rejection: z.string().nullable() })
    .nullable(),
})
export type Details = z.infer<typeof details>
