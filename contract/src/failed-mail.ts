import * as z from 'zod'

import { instant } from './common.ts'
import { staffReason } from './staff.ts'

export const failedMail = z.object({
  id: z.string(),
  recipient: z.string(),
  subject: z.string(),
  createdAt: instant,
  /** Why its last try failed, in the mail server's words. */
  failure: z.string(),
  /** Null once it is tried no more. */
  nextTryAt: instant.nullable(),
})
export type FailedMail = z.infer<typeof failedMail>

export const byMailId = z.object({ mailId: z.coerce.number().int().min(1) })

export const mailDismissal = z.object({ reason: staffReason })
