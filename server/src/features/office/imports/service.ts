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
import { importStatements } from './bank.ts'
import { importFunds } from './funds.ts'
import type { Outcome } from './outcome.ts'
import { importRates } from './rates.ts'
import { readAside } from './read-aside.ts'
import { type ImportFile, plainRows, readImport } from './read.ts'

export interface Upload {
  kind: ImportKind
  bytes: Uint8Array
  locale: Locale
  queueLookalikes?: boolean
  /** Read in another thread, so that this one goes on answering requests. */
  aside?: boolean
}

const SAMPLE_ROWS = 20

async function store(
  ctx: Context,
  file: ImportFile,
  { queueLookalikes = false }: Upload
): Promise<Outcome> {
  switch (file.kind) {
    case 'bank':
      return importStatements(ctx, file.statements, queueLookalikes)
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
  locale: Locale
): ImportReport {
  const { added = 0, changed = 0, known = 0, queued = 0, ignored = 0 } = outcome
  return {
    read: added + changed + known + queued + ignored,
    added,
    changed,
    known,
    queued,
    ignored,
    creditedCzk:
      outcome.credited === undefined ? null : moneyText(outcome.credited),
    lookalikes: outcome.lookalikes ?? 0,
    warnings: (outcome.warnings ?? []).map(warning => warning[locale]),
    sample: plainRows(file, SAMPLE_ROWS),
  }
}

/** All or nothing. The command line has no staff id. */
export async function applyImport(
  outer: Context,
  upload: Upload,
  staffId: string | null
): Promise<ImportReport> {
  const file = await read(outer, upload)
  return inTransaction(outer, async ctx => {
    const outcome = await store(ctx, file, upload)
    const result = report(file, outcome, upload.locale)
    const { sample, warnings, lookalikes, ...counts } = result
    await audit(
      ctx,
      staffId,
      'import.applied',
      upload.kind,
      touching.payments(outcome.transferIds ?? []),
      counts
    )
    return result
  })
}

/** The import itself, rolled back, so that the two cannot disagree. */
export async function previewImport(
  ctx: Context,
  upload: Upload
): Promise<ImportReport> {
  const file = await read(ctx, upload)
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
    return report(file, await store(trial, file, upload), upload.locale)
  } finally {
    await db.rollback().execute()
  }
}
