import * as z from 'zod'

import { money } from './common.ts'

export const RECORD_YEARS = 10

export const closure = z.object({
  status: z.enum(['open', 'closing', 'closed']),
  /** Why it cannot be closed now, each in whole sentences. */
  blockers: z.array(z.object({ code: z.string(), message: z.string() })),
  /** What her goals are worth at the last prices. */
  valueCzk: money,
  maskedIban: z.string().nullable(),
})
export type Closure = z.infer<typeof closure>
