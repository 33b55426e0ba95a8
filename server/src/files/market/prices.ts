import type { Day } from '@autoinvest/core/calendar/days'
import type { Price } from '@autoinvest/core/money/amounts'
import { CURRENCIES, type Currency } from '@autoinvest/core/portfolio/fund'
import { dayReader } from '../dates.ts'
import { FileError } from '../file-error.ts'
import { decimalReader } from '../numbers.ts'
import { readTable } from '../table.ts'
import {
  columnOf,
  distinct,
  isinOf,
  type Lined,
  oneOf,
  priceOf,
  utf8,
} from '../cells.ts'

export interface PriceRow {
  date: Day
  isin: string
  close: Price
  currency: Currency
}

const HEADINGS = {
  date: ['date', 'datum'],
  isin: ['isin'],
  close: ['close', 'cena'],
  currency: ['currency', 'měna'],
}

/** How data services and spreadsheets write a day with no close. */
const NO_CLOSE = /^(?:null|none|nan|#?n\/?a|[-–]|)$/i

export interface PriceFile {
  rows: Lined<PriceRow>[]
  /** The days that it lists without a close. */
  missing: Lined<Pick<PriceRow, 'date' | 'isin'>>[]
}

export function readPriceFile(bytes: Uint8Array): PriceFile {
  const table = readTable(utf8(bytes), HEADINGS)
  const day = dayReader(columnOf(table, 'date'))
  const decimal = decimalReader(columnOf(table, 'close'), table.delimiter)
  const rows: PriceFile['rows'] = []
  const missing: PriceFile['missing'] = []
  for (const { line, cells } of table.rows) {
    const date = day(cells.date, line)
    const isin = isinOf(cells.isin, line)
    if (NO_CLOSE.test(cells.close)) {
      missing.push({ line, date, isin })
      continue
    }
    rows.push({
      line,
      date,
      isin,
      close: priceOf(decimal(cells.close, line), cells.close, line),
      currency: oneOf(CURRENCIES, cells.currency, line),
    })
  }
  if (rows.length === 0 && missing.length > 0)
    throw new FileError(
      {
        cs: 'Cena chybí na tomto i na všech dalších řádcích.',
        en: 'The close is missing here and on every other line.',
      },
      missing[0]!.line
    )
  return { rows: distinct(rows, row => `${row.isin} ${row.date}`), missing }
}

export const readPrices = (bytes: Uint8Array): Lined<PriceRow>[] =>
  readPriceFile(bytes).rows
