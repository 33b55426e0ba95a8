import type { Price } from '@autoinvest/core/money/amounts'
import { dayReader } from '../dates.ts'
import { FileError, shown } from '../file-error.ts'
import { splitLines, tooLarge } from '../lines.ts'
import { type Decimal, decimalReader } from '../numbers.ts'
import { readTable } from '../table.ts'
import { columnOf, currencyCodeOf, type Lined, priceOf } from '../cells.ts'
import type { RateRow } from './rate-row.ts'

const DAILY_TITLE = /^\W{0,5}(\d[\w. /-]{5,20}?) ?#\d/m
const YEARLY_HEADER =
  /^\W{0,5}(?:datum|date)[" ]{0,3}([|;,\t])[" ]{0,3}\d+ [a-z]{3}/im
const RECOGNISED_WITHIN = 2000
/** A year of the bank's file has about 60,000 characters. */
const MAX_YEARLY_LENGTH = 3_000_000

const DAILY_HEADINGS = {
  amount: ['množství', 'amount'],
  code: ['kód', 'code'],
  rate: ['kurz', 'rate'],
}

/** The bank quotes some currencies per 100 or 1000 units. */
function perUnit(
  { digits, places }: Decimal,
  amount: string,
  cell: string,
  line: number
): Price {
  if (!/^10{0,6}$/.test(amount)) {
    throw new FileError(
      {
        cs: `Množství „${shown(amount)}“ není 1, 100 ani 1000.`,
        en: `The amount "${shown(amount)}" is not 1, 100 or 1000.`,
      },
      line
    )
  }
  return priceOf({ digits, places: places + amount.length - 1 }, cell, line)
}

function readDaily(text: string, title: RegExpExecArray): Lined<RateRow>[] {
  const titleLine = splitLines(text.slice(0, title.index + title[0].length))
  const date = dayReader()(title[1] ?? '', titleLine.length)
  const table = readTable(text, DAILY_HEADINGS)
  const decimal = decimalReader(columnOf(table, 'rate'), table.delimiter)
  return table.rows.map(({ line, cells }) => ({
    line,
    date,
    base: currencyCodeOf(cells.code, line),
    quote: 'CZK',
    rate: perUnit(decimal(cells.rate, line), cells.amount, cells.rate, line),
  }))
}

/** A heading such as `100 HUF`, and not a column that someone has added. */
const isCurrency = (heading: string): boolean => /^\d/.test(heading)

function readYearly(text: string, delimiter: string): Lined<RateRow>[] {
  if (text.length > MAX_YEARLY_LENGTH) throw tooLarge(MAX_YEARLY_LENGTH)
  const lines = splitLines(text).map(line =>
    line.split(delimiter).map(cell => cell.trim().replace(/^"(.*)"$/, '$1'))
  )
  const day = dayReader(lines.map(([date = '']) => date))
  const rates: Lined<RateRow>[] = []
  // The header comes again whenever the list of currencies changes.
  let header: string[] | undefined
  lines.forEach((cells, index) => {
    const line = index + 1
    const [first = '', ...values] = cells.slice(
      0,
      cells.findLastIndex(Boolean) + 1
    )
    if (/^(datum|date)$/i.test(first)) {
      header = values
      return
    }
    if (!header || (first === '' && values.length === 0)) return
    const date = day(first, line)
    const currencies = header.findLastIndex(isCurrency) + 1
    if (values.length < currencies || values.length > header.length) {
      throw new FileError(
        {
          cs: `Počet kurzů (${values.length}) neodpovídá počtu měn v záhlaví (${currencies}).`,
          en: `There are ${values.length} rates for the header's ${currencies} currencies.`,
        },
        line
      )
    }
    const decimal = decimalReader(values, delimiter)
    header.forEach((heading, column) => {
      const [amount = '', code = ''] = heading.split(/\s+/)
      const cell = values[column] ?? ''
      if (cell === '' || !isCurrency(heading)) return
      const base = currencyCodeOf(code, line)
      const rate = perUnit(decimal(cell, line), amount, cell, line)
      rates.push({ line, date, base, quote: 'CZK', rate })
    })
  })
  return rates
}

/** The rates in a Czech National Bank file; null for any other file. */
export function readCnbRates(text: string): Lined<RateRow>[] | null {
  const start = text.slice(0, RECOGNISED_WITHIN)
  const delimiter = YEARLY_HEADER.exec(start)?.[1]
  if (delimiter) return readYearly(text, delimiter)
  const title = DAILY_TITLE.exec(start)
  return title && readDaily(text, title)
}
