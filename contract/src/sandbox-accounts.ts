import * as z from 'zod'

import { email } from './auth.ts'
import { instant, page, pageQuery } from './common.ts'

export const outboxQuery = pageQuery.extend({ to: email.optional() })

const sandboxMail = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  /** Picked out of the text. */
  code: z.string().nullable(),
  link: z.string().nullable(),
  createdAt: instant,
})
export type SandboxMail = z.infer<typeof sandboxMail>

export const outboxPage = page(sandboxMail)

export const identityVerdict = z.object({
  /** Without it, every check that waits is decided. */
  email: email.optional(),
  outcome: z.enum(['approved', 'rejected']).default('approved'),
  reason: z.string().min(1).max(300).default('Číslo dokladu nesouhlasí.'),
})

export const identitiesDecided = z.object({ decided: z.int() })
