import * as z from 'zod'

import { NO_PASSWORD } from './auth.ts'
import { instant, page, pageQuery } from './common.ts'
import { STAFF_ROLES } from './staff-roles.ts'
import { says } from './text.ts'

const NO_EMAIL = says({
  cs: 'Zadejte svůj pracovní e-mail.',
  en: 'Enter your work e-mail address.',
})

const NO_CODE = says({
  cs: 'Zadejte šest číslic z ověřovací aplikace.',
  en: 'Enter the six digits from your authenticator app.',
})
const NO_REASON = says({ cs: 'Napište důvod.', en: 'Give a reason.' })
const LONG_REASON = says({
  cs: 'Důvod smí mít nejvýše 500 znaků.',
  en: 'A reason may have at most 500 characters.',
})

export const staffEmail = z
  .string(NO_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, NO_EMAIL)
  .pipe(z.email(NO_EMAIL))

/** Why staff did something, for the audit trail. */
export const staffReason = z
  .string(NO_REASON)
  .trim()
  .min(1, NO_REASON)
  .max(500, LONG_REASON)

export const staffSignIn = z.object({
  email: staffEmail,
  password: z.string(NO_PASSWORD).min(1, NO_PASSWORD).max(200),
  code: z
    .string(NO_CODE)
    .overwrite(typed => typed.replace(/\s/g, ''))
    .regex(/^\d{6}$/, NO_CODE),
})
export type StaffSignIn = z.infer<typeof staffSignIn>

export const staffSession = z.object({
  accessToken: z.string(),
  email: z.string(),
  role: z.enum(STAFF_ROLES),
})
export type StaffSession = z.infer<typeof staffSession>

export const permissions = z.object({
  role: z.enum(STAFF_ROLES),
  /** By the names that the audit trail gives them. */
  may: z.array(z.string()),
})

export const queueSizes = z.record(
  z.string(),
  z.object({ count: z.number(), oldestAt: instant.nullable() })
)
export type QueueSizes = z.infer<typeof queueSizes>

export const auditQuery = pageQuery.extend({
  /** Part of a staff address, an action's code or name, a subject, or whom it is about. */
  q: z.string().trim().max(254).optional(),
  /** Only the entries that touched this client. */
  clientId: z.uuid().optional(),
})

const auditEntry = z.object({
  id: z.string(),
  at: instant,
  /** Null for the command line. */
  staffEmail: z.string().nullable(),
  action: z.string(),
  subject: z.string(),
  /** The client, sender, fund or file that the subject stands for. */
  about: z
    .object({
      name: z.string(),
      amount: z.string().nullable(),
      currency: z.string().nullable(),
    })
    .nullable(),
  /** The first few clients that it touched; those searched for come first. */
  clients: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      goals: z.array(z.object({ id: z.string(), name: z.string() })),
    })
  ),
  clientCount: z.number(),
  detail: z.record(z.string(), z.unknown()),
})
export type AuditEntry = z.infer<typeof auditEntry>
export const auditPage = page(auditEntry)
