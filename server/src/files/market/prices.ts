import type { Day } from '@autoinvest/core/calendar/days'
import type { Price } from '@autoinvest/core/money/amounts'
import { CURRENCIES, type Currency } from '@autoinvest/core/portfolio/fund'
import { dayReader } from '../dates.ts'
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

export function readPrices(bytes: Uint8Array): Lined<PriceRow>[] {
  const table = readTable(utf8(bytes), HEADINGS)
  const day = dayReader(columnOf(table, 'date'))
  const decimal = decimalReader(columnOf(table, 'close'), table.delimiter)
  const rows = table.rows.map(({ line, cells }) => ({
    line,
    date: day(cells.date, line),
    isin: isinOf(cells.isin, line),
    close: priceOf(decimal(cells.close, line), cells.close, line),
    currency: oneOf(CURRENCIES, cells.currency, line),
  }))
  return distinct(rows, row => `${row.isin} ${row.date}`)
}
