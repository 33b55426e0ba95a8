import {
  type DatedRate,
  MAX_INTEREST,
} from '@autoinvest/core/portfolio/interest'

import { columnOf, distinct, type Lined, utf8 } from '../cells.ts'
import { dayReader } from '../dates.ts'
import { FileError, shown } from '../file-error.ts'
import { decimalReader, scaled } from '../numbers.ts'
import { readTable } from '../table.ts'

const HEADINGS = { date: ['date', 'datum'], rate: ['rate', 'sazba', 'úrok'] }

/** Reads interest.csv, oldest first. */
export function readInterest(bytes: Uint8Array): Lined<DatedRate>[] {
  const table = readTable(utf8(bytes), HEADINGS)
  const day = dayReader(columnOf(table, 'date'))
  const decimal = decimalReader(columnOf(table, 'rate'), table.delimiter)
  const rows = table.rows.map(({ line, cells }) => {
    const rate = scaled(decimal(cells.rate, line), 6)
    if (rate >= 0n && rate <= MAX_INTEREST)
      return { line, date: day(cells.date, line), rate }
    throw new FileError(
      {
        cs: `Sazba „${shown(cells.rate)}“ není mezi 0 a 20 %. Zapište 3,5 % jako 0,035, nebo se znakem procenta.`,
        en: `The rate "${shown(cells.rate)}" is not between 0 and 20 %. Write 3.5 % as 0.035, or with its percent sign.`,
      },
      line
    )
  })
  return distinct(rows, row => row.date).sort((a, b) =>
    a.date.localeCompare(b.date)
  )
}
