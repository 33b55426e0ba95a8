import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'

import {
  type ImportKind,
  MAX_IMPORT_BYTES,
} from '@autoinvest/contract/import-kinds'
import type { ImportReport } from '@autoinvest/contract/imports'

import {
  type ImportFile,
  missingCloses,
  plainItem,
  plainRows,
  readImport,
} from '../../features/office/imports/read.ts'
import { tooLarge } from '../../files/lines.ts'
import { typedPath } from '../places.ts'

const ROWS_SHOWN = 20

async function readBytes(path: string): Promise<Uint8Array> {
  const stream = createReadStream(typedPath(path), { end: MAX_IMPORT_BYTES })
  const bytes = await buffer(stream).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new Error(
        `The file ${path} is missing or cannot be read (${code}).`
      )
    }
  )
  if (bytes.length > MAX_IMPORT_BYTES) throw tooLarge(MAX_IMPORT_BYTES)
  return bytes
}

function asJson(file: ImportFile): object {
  if (file.kind === 'prices' && file.missing.length > 0) {
    const missing = file.missing.map(({ date, isin }) => ({ date, isin }))
    return { rows: plainRows(file), missing }
  }
  if (file.kind !== 'bank') return { rows: plainRows(file) }
  const reversals = file.statements
    .flatMap(({ items }) =>
      items.filter(item => item.kind.endsWith('_reversal'))
    )
    .map(item => ({ ...plainItem(item), kind: item.kind }))
  return {
    credits: plainRows(file),
    ...(reversals.length > 0 && { reversals }),
  }
}

function showReading(file: ImportFile): void {
  const rows = plainRows(file)
  if (rows.length > 0) console.table(rows.slice(0, ROWS_SHOWN))
  const what = file.kind === 'bank' ? 'Credits' : 'Rows'
  const more =
    rows.length > ROWS_SHOWN ? `; the first ${ROWS_SHOWN} are shown` : ''
  console.log(`${what} read: ${rows.length}${more}. Nothing was stored.`)
}

function showReport(report: ImportReport): void {
  const counts = [
    [
      report.added,
      report.creditedCzk
        ? `paid into goals (${report.creditedCzk} CZK)`
        : 'added',
    ],
    [report.changed, 'changed'],
    [report.queued, 'waiting for staff'],
    [report.known, 'already known'],
    [report.debits, 'debits'],
    [report.ignored, 'not needed'],
  ]
    .filter(([count], index) => count !== 0 || index === 0)
    .map(part => part.join(' '))
  console.log(`Read ${report.read}: ${counts.join(', ')}.`)
  for (const warning of report.warnings) console.error(`Warning: ${warning}`)
}

export async function importCommand(
  kind: ImportKind,
  path: string,
  {
    dryRun,
    json,
    ownAccount,
  }: Partial<Record<'dryRun' | 'json' | 'ownAccount', boolean>>
): Promise<void> {
  const bytes = await readBytes(path)
  if (dryRun) {
    const file = readImport(kind, bytes)
    for (const { en } of missingCloses(file)) console.error(`Warning: ${en}`)
    return json
      ? console.log(JSON.stringify(asJson(file), null, 2))
      : showReading(file)
  }
  const { withDatabase } = await import('../database.ts')
  const { applyImport } =
    await import('../../features/office/imports/service.ts')
  const report = await withDatabase(
    ctx => applyImport(ctx, { kind, bytes, locale: 'en', ownAccount }, null),
    // A statement's payments have no goals to go to in a new database.
    { setsUp: kind !== 'bank' }
  )
  const { sample, ...summary } = report
  if (json) return console.log(JSON.stringify(summary, null, 2))
  showReport(report)
}
