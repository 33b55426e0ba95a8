import type { ImportKind } from '@autoinvest/contract/import-kinds'
import type { ImportReport } from '@autoinvest/contract/imports'
import type { Locale } from '@autoinvest/contract/text'
import { moneyText } from '@autoinvest/core/money/amounts'

import { type Context, inTransaction } from '../../../context.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { importStatements, previewStatements } from './bank.ts'
import { isKept, keepFile, noteUploader, sha256Of } from './kept-files.ts'
import { importMarket } from './market.ts'
import type { Outcome } from './outcome.ts'
import { readAside } from './read-aside.ts'
import {
  type ImportFile,
  missingCloses,
  plainRows,
  readImport,
} from './read.ts'

export interface Upload {
  kind: ImportKind
  bytes: Uint8Array
  locale: Locale
  /** Staff's word that a statement which names no account is the dealer's. */
  ownAccount?: boolean
  /** Read in another thread, so that this one goes on answering requests. */
  aside?: boolean
}

const SAMPLE_ROWS = 20

async function read(
  ctx: Context,
  { kind, bytes, aside }: Upload
): Promise<ImportFile> {
  return (aside ? readAside : readImport)(
    kind,
    bytes,
    kind === 'bank' ? ctx.config.dealer.iban : undefined
  )
}

function report(
  file: ImportFile,
  outcome: Outcome,
  sha256: string,
  locale: Locale
): ImportReport {
  const { added = 0, changed = 0, known = 0, queued = 0, debits = 0 } = outcome
  const ignored =
    (outcome.ignored ?? 0) + (file.kind === 'prices' ? file.missing.length : 0)
  return {
    read: added + changed + known + queued + debits + ignored,
    added,
    changed,
    known,
    queued,
    debits,
    ignored,
    creditedCzk:
      outcome.credited === undefined ? null : moneyText(outcome.credited),
    namesNoAccount: outcome.namesNoAccount ?? false,
    hasBalances: outcome.hasBalances ?? false,
    sha256,
    warnings: [...missingCloses(file), ...(outcome.warnings ?? [])].map(
      warning => warning[locale]
    ),
    sample: plainRows(file, SAMPLE_ROWS),
  }
}

/** All or nothing. The command line has no staff id. */
export async function applyImport(
  outer: Context,
  upload: Upload,
  staffId: string | null
): Promise<ImportReport> {
  const { kind, bytes, locale, ownAccount = false } = upload
  const file = await read(outer, upload)
  const sha256 = sha256Of(bytes)
  return inTransaction(outer, async ctx => {
    const repeated = !(await keepFile(ctx, { kind, sha256 }, bytes))
    const outcome =
      file.kind === 'bank'
        ? await importStatements(ctx, file.statements, { repeated, ownAccount })
        : await importMarket(ctx, file, { staffId, preview: false, repeated })
    if (staffId) await noteUploader(ctx, staffId, outcome.transferIds ?? [])
    const result = report(file, outcome, sha256, locale)
    const { sample, warnings, namesNoAccount, hasBalances, ...detail } = result
    await audit(
      ctx,
      staffId,
      'import.applied',
      kind,
      touching.payments(outcome.transferIds ?? []),
      namesNoAccount ? { ...detail, ownAccount } : detail
    )
    return result
  })
}

export async function previewImport(
  ctx: Context,
  upload: Upload,
  staffId: string | null = null
): Promise<ImportReport> {
  const { kind, bytes, locale, ownAccount = false } = upload
  const file = await read(ctx, upload)
  const sha256 = sha256Of(bytes)
  const options = { repeated: await isKept(ctx, { kind, sha256 }), ownAccount }
  const outcome =
    file.kind === 'bank'
      ? await previewStatements(ctx, file.statements, options)
      : await importMarket(ctx, file, {
          staffId,
          preview: true,
          repeated: options.repeated,
        })
  return report(file, outcome, sha256, locale)
}
