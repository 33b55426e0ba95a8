import * as z from 'zod'

import { money } from './common.ts'
import { IMPORT_KINDS } from './import-kinds.ts'

export const importParams = z.object({ kind: z.enum(IMPORT_KINDS) })

export const importQuery = z.object({
  /** `queue` hands a statement's lookalikes to staff, as possible duplicates. */
  lookalikes: z.enum(['known', 'queue']).default('known'),
})

/** What an import did, or in a preview would do. The counts add up to `read`. */
const importCounts = z.object({
  read: z.number(),
  added: z.number(),
  changed: z.number(),
  /** Stored before, so left alone. */
  known: z.number(),
  /** Stored, but waiting for staff: unmatched transfers and held prices. */
  queued: z.number(),
  /** Of no use here: a statement's debits, and rates of other currencies. */
  ignored: z.number(),
})
export type ImportCounts = z.infer<typeof importCounts>

export const importReport = importCounts.extend({
  /** What a statement pays into goals; null for other files. */
  creditedCzk: money.nullable(),
  /** Lines that equal a known transfer, with nothing to prove them the same. */
  lookalikes: z.number(),
  warnings: z.array(z.string()),
  /** The first rows, as they were understood. */
  sample: z.array(
    z.record(
      z.string(),
      z.union([z.string(), z.number(), z.boolean(), z.null()])
    )
  ),
})
export type ImportReport = z.infer<typeof importReport>
