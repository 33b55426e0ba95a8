import type { ImportKind } from '@autoinvest/contract/import-kinds'
import type { ImportReport } from '@autoinvest/contract/imports'
import type { Locale } from '@autoinvest/contract/text'
import { moneyText } from '@autoinvest/core/money/amounts'

import { type Context, inTransaction } from '../../../context.ts'
import { checkAgainstFunds } from '../../../files/market-folder.ts'
import { acceptPrices } from '../../market/accept-prices.ts'
import { publishModels } from '../../market/publish.ts'
import { lockFunds } from '../../market/store.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import {
  type BankOptions,
  importStatements,
  previewStatements,
} from './bank.ts'
import { importFunds } from './funds.ts'
import { isKept, keepFile, sha256Of } from './kept-files.ts'
import type { Outcome } from './outcome.ts'
import { importRates } from './rates.ts'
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

async function store(
  ctx: Context,
  file: ImportFile,
  options: BankOptions
): Promise<Outcome> {
  switch (file.kind) {
    case 'bank':
      return importStatements(ctx, file.statements, options)
    case 'funds':
      return importFunds(ctx, file.rows)
    case 'rates':
      return importRates(ctx, file.rows)
    case 'models': {
      const weights = file.rows.flatMap(model => model.weights)
      checkAgainstFunds(weights, await lockFunds(ctx.db))
      const models = await publishModels(ctx, file.rows)
      const added = models.filter(model => model.added).length
      return { added, known: models.length - added }
    }
    case 'prices': {
      const { added, replaced, quarantined, known } = await acceptPrices(
        ctx,
        file.rows
      )
      const changed = Math.min(replaced, added + replaced - quarantined)
      return {
        added: added + replaced - quarantined - changed,
        changed,
        queued: quarantined,
        known,
      }
    }
  }
}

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
  const { added = 0, changed = 0, known = 0, queued = 0 } = outcome
  const ignored =
    (outcome.ignored ?? 0) + (file.kind === 'prices' ? file.missing.length : 0)
  return {
    read: added + changed + known + queued + ignored,
    added,
    changed,
    known,
    queued,
    ignored,
    creditedCzk:
      outcome.credited === undefined ? null : moneyText(outcome.credited),
    namesNoAccount: outcome.namesNoAccount ?? false,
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
    const outcome = await store(ctx, file, { repeated, ownAccount })
    const result = report(file, outcome, sha256, locale)
    const { sample, warnings, namesNoAccount, ...detail } = result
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

/** The import itself, rolled back, so that the two cannot disagree. */
async function tryOut(
  ctx: Context,
  file: ImportFile,
  options: BankOptions
): Promise<Outcome> {
  const db = await ctx.db.startTransaction().execute()
  const nothing = (): void => {}
  try {
    const trial = {
      ...ctx,
      db,
      memory: new Map(),
      wake: nothing,
      afterCommit: nothing,
    }
    return await store(trial, file, options)
  } finally {
    await db.rollback().execute()
  }
}

export async function previewImport(
  ctx: Context,
  upload: Upload
): Promise<ImportReport> {
  const { kind, bytes, locale, ownAccount = false } = upload
  const file = await read(ctx, upload)
  const sha256 = sha256Of(bytes)
  const options = { repeated: await isKept(ctx, { kind, sha256 }), ownAccount }
  const outcome =
    file.kind === 'bank'
      ? await previewStatements(ctx, file.statements, options)
      : await tryOut(ctx, file, options)
  return report(file, outcome, sha256, locale)
}
