import { Readable } from 'node:stream'

import type { Transaction } from '@autoinvest/contract/activity'
import {
  ALL_GOALS,
  nameOfRow,
  STATUS_NAMES,
} from '@autoinvest/contract/activity-words'
import type { Locale, Text } from '@autoinvest/contract/text'
import { stringify } from 'csv-stringify/sync'

import type { Context } from '../../../context.ts'
import { DIALECTS } from '../../../files/dialects.ts'
import { type Cursor, START } from './cursor.ts'
import type { Scope } from './scope.ts'
import { timelinePage } from './timeline.ts'

const ROWS_AT_ONCE = 1000

const HARMLESS = /^[\p{L}\d][^,;\r\n]*$/u
/** The other region's Excel must not find a formula after its own delimiter. */
const KEPT_AS_TEXT = { quoted_match: /[,;\r\n]/, escape_formulas: true }

interface Figure {
  decimal: string
}
export type Cell = string | Figure | undefined

export const figure = (decimal: string | null | undefined): Cell =>
  decimal ? { decimal } : undefined

type Column = [Text, (row: Transaction, language: Locale) => Cell]

const COLUMNS: Column[] = [
  [{ cs: 'Datum', en: 'Date' }, row => row.date],
  [{ cs: 'Typ', en: 'Type' }, (row, to) => nameOfRow(row)[to]],
  [{ cs: 'Cíl', en: 'Goal' }, (row, to) => row.goalName || ALL_GOALS[to]],
  [{ cs: 'Částka (Kč)', en: 'Amount (CZK)' }, row => figure(row.signedCzk)],
  [{ cs: 'Stav', en: 'Status' }, (row, to) => STATUS_NAMES[row.status][to]],
  [{ cs: 'Objem (Kč)', en: 'Size (CZK)' }, row => figure(row.amountCzk)],
  [{ cs: 'Číslo transakce', en: 'Reference' }, row => row.id],
]

const TRADE_COLUMNS: Column[] = [
  [{ cs: 'Fond', en: 'Fund' }, row => row.trade?.fundName],
  [{ cs: 'ISIN', en: 'ISIN' }, row => row.trade?.isin],
  [{ cs: 'Kusy', en: 'Units' }, row => figure(row.trade?.units)],
  [{ cs: 'Cena za kus', en: 'Unit price' }, row => figure(row.trade?.price)],
  [{ cs: 'Měna', en: 'Currency' }, row => row.trade?.currency],
  [{ cs: 'Kurz', en: 'Exchange rate' }, row => figure(row.trade?.rate)],
]

/** The first lines of a file take a `bom`. */
export function csvLines(
  records: Cell[][],
  language: Locale,
  bom = false
): string {
  const { delimiter, point } = DIALECTS[language]
  return stringify(records, {
    bom,
    delimiter,
    record_delimiter: 'windows',
    // Options for one cell are slow, so only the rare text that needs them gets any.
    cast: {
      object: cell => String(cell.decimal).replace('.', point),
      string: value =>
        HARMLESS.test(value) ? value : { value, ...KEPT_AS_TEXT },
    },
  })
}

async function* chunks(
  ctx: Context,
  scope: Scope,
  language: Locale
): AsyncGenerator<string> {
  const columns = scope.source.trades ? [...COLUMNS, ...TRADE_COLUMNS] : COLUMNS
  yield csvLines([columns.map(([name]) => name[language])], language, true)
  for (let cursor: Cursor | null = START; cursor;) {
    const page = await timelinePage(ctx, scope, cursor, ROWS_AT_ONCE)
    yield csvLines(
      page.items.map(row => columns.map(([, cell]) => cell(row, language))),
      language
    )
    cursor = page.next
  }
}

/** The rows of a filter, read from the database as the caller takes them. */
export function csvOf(ctx: Context, scope: Scope, language: Locale): Readable {
  return Readable.from(chunks(ctx, scope, language), { objectMode: false })
}
