import * as z from 'zod'

import { money } from './common.ts'
import { IMPORT_KINDS } from './import-kinds.ts'

export const importParams = z.object({ kind: z.enum(IMPORT_KINDS) })

export const importedFileParams = importParams.extend({
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
})

export const importQuery = z.object({
  /** Staff's word that a statement which names no account is the dealer's. */
  ownAccount: z.stringbool().default(false),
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
  /** A statement's new debits. */
  debits: z.number(),
  /** Of no use here: unbooked lines, missing closes and other currencies' rates. */
  ignored: z.number(),
})
export type ImportCounts = z.infer<typeof importCounts>

export const importReport = importCounts.extend({
  /** What a statement pays into goals; null for other files. */
  creditedCzk: money.nullable(),
  /** The statement names no account, so importing it needs `ownAccount`. */
  namesNoAccount: z.boolean(),
  /** A statement whose balances are worth importing even with no new line. */
  hasBalances: z.boolean(),
  /** Names the file in the audit trail. */
  sha256: z.string(),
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
