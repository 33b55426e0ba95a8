import type { Fund } from '@autoinvest/core/portfolio/fund'

import type { Context } from '../../../context.ts'
import type { Lined } from '../../../files/cells.ts'
import { FileError } from '../../../files/file-error.ts'
import { lockFunds, readFunds, storeFunds } from '../../market/store.ts'
import type { Outcome } from './outcome.ts'

/** Closes and published models rest on these. */
const FIXED = ['currency', 'assetClass'] as const

/** Adds and updates funds. Whether a known fund is approved stays staff's choice. */
export async function importFunds(
  ctx: Context,
  rows: Lined<Fund>[],
  preview = false
): Promise<Outcome> {
  const stored = new Map(
    (await (preview ? readFunds : lockFunds)(ctx.db)).map(fund => [
      fund.isin,
      fund,
    ])
  )
  const added: Fund[] = []
  const changed: Fund[] = []
  for (const { line, ...row } of rows) {
    const known = stored.get(row.isin)
    if (!known) {
      added.push(row)
      continue
    }
    const fixed = FIXED.find(field => row[field] !== known[field])
    if (fixed) {
      throw new FileError(
        {
          cs: `Fond ${row.isin} už má ve sloupci ${fixed} hodnotu ${known[fixed]} a import ji změnit nemůže.`,
          en: `The fund ${row.isin} already has the ${fixed} ${known[fixed]}, which an import cannot change.`,
        },
        line
      )
    }
    const fund = { ...row, approved: known.approved }
    const fields = Object.keys(fund) as (keyof Fund)[]
    if (fields.some(field => fund[field] !== known[field])) changed.push(fund)
  }
  if (!preview) await storeFunds(ctx, [...added, ...changed])
  return {
    added: added.length,
    changed: changed.length,
    known: rows.length - added.length - changed.length,
  }
}
