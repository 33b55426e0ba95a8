import { buffer } from 'node:stream/consumers'

import { activityFilter } from '@autoinvest/contract/activity'
import { type Zippable, zipSync } from 'fflate'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'
import { readAcceptances } from '../../people/documents/acceptances.ts'
import { documentFile } from '../../people/documents/files.ts'
import { csvOf } from '../activity/csv.ts'
import { scopeOf } from '../activity/scope.ts'
import { summaryPdf } from '../tax/document.ts'
import { yearlySummary } from '../tax/summary.ts'
import { clientJson } from './facts.ts'

const CSV_FILTERS = {
  'transactions.csv': {},
  'purchases.csv': { type: 'buy' },
  'sales.csv': { type: 'sell' },
}

/** A PDF is packed already. */
const asItIs = (file: Uint8Array): Zippable[string] => [file, { level: 0 }]

async function dipFiles({ db }: Context, userId: string): Promise<Zippable> {
  const rows = await db
    .selectFrom('dipDocuments')
    .select(['id', 'year', 'kind', 'file'])
    .where('userId', '=', userId)
    .execute()
  return Object.fromEntries(
    rows.map(({ id, year, kind, file }) => [
      `dip/${year}-${kind}-${id.slice(-4)}.pdf`,
      asItIs(file),
    ])
  )
}

export async function statementFiles(
  { db }: Context,
  userId: string,
  since = new Date(0)
): Promise<Zippable> {
  const rows = await db
    .selectFrom('statements')
    .select(['month', 'file'])
    .where('userId', '=', userId)
    .where('createdAt', '>=', since)
    .execute()
  return Object.fromEntries(
    rows.map(({ month, file }) => [`statements/${month}.pdf`, asItIs(file)])
  )
}

/** Her statements, yearly summaries and transactions. None holds an identity number. */
export async function moneyFiles(
  ctx: Context,
  caller: Caller
): Promise<Zippable> {
  const { userId, locale } = caller
  const files = {
    ...(await statementFiles(ctx, userId)),
    ...(await dipFiles(ctx, userId)),
  }
  for (const [name, filter] of Object.entries(CSV_FILTERS)) {
    const scope = await scopeOf(ctx, userId, activityFilter.parse(filter))
    files[name] = await buffer(csvOf(ctx, scope, locale))
  }
  const years = await ctx.db
    .selectFrom('ledger')
    .select(sql<number>`extract(year from date)::int`.as('year'))
    .distinct()
    .where('userId', '=', userId)
    .execute()
  for (const { year } of years) {
    const summary = await yearlySummary(ctx, userId, year)
    const file = await summaryPdf(ctx, caller, summary)
    files[`yearly-summaries/${year}.pdf`] = asItIs(file)
  }
  return files
}

export const zipOf = (files: Zippable): Buffer => Buffer.from(zipSync(files))

export async function wholeArchive(
  ctx: Context,
  caller: Caller,
  more: Zippable = {}
): Promise<Buffer> {
  const { userId, locale } = caller
  const files = await moneyFiles(ctx, caller)
  files['my-data.json'] = Buffer.from(await clientJson(ctx, userId, locale))
  for (const { id } of (await readAcceptances(ctx, userId)).items) {
    const { name, file } = await documentFile(ctx, id)
    files[`documents/${name}.pdf`] = asItIs(file)
  }
  return zipOf({ ...files, ...more })
}
