import { dayReader } from '../dates.ts'
import { decimalReader } from '../numbers.ts'
import { readTable } from '../table.ts'
import {
  columnOf,
  currencyCodeOf,
  distinct,
  type Lined,
  oneOf,
  priceOf,
  utf8,
} from '../cells.ts'
import { readCnbRates } from './cnb.ts'
import type { RateRow } from './rate-row.ts'

const HEADINGS = {
  date: ['date', 'datum'],
  base: ['base'],
  quote: ['quote'],
  rate: ['rate', 'kurz'],
}

function readRateTable(text: string): Lined<RateRow>[] {
  const table = readTable(text, HEADINGS)
  const day = dayReader(columnOf(table, 'date'))
  const decimal = decimalReader(columnOf(table, 'rate'), table.delimiter)
  return table.rows.map(({ line, cells }) => ({
    line,
    date: day(cells.date, line),
    base: currencyCodeOf(cells.base, line),
    quote: oneOf(['CZK'], cells.quote, line),
    rate: priceOf(decimal(cells.rate, line), cells.rate, line),
  }))
}

/** Reads rates.csv, or a daily or yearly file of the Czech National Bank. */
export function readRates(bytes: Uint8Array): Lined<RateRow>[] {
  const text = utf8(bytes)
  return distinct(
    readCnbRates(text) ?? readRateTable(text),
    row => `${row.base} ${row.date}`
  )
}
