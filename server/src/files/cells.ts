import type { Price } from '@autoinvest/core/money/amounts'
import { FileError, shown } from './file-error.ts'
import { type Decimal, scaled } from './numbers.ts'
import { folded, type Table } from './table.ts'

/** A value and the line that it came from, for later refusals. */
export type Lined<T> = T & { line: number }

const PRICE_LIMIT: Price = 10n ** 15n

export const utf8 = (bytes: Uint8Array): string =>
  new TextDecoder().decode(bytes)

export function columnOf<Column extends string>(
  table: Table<Column>,
  column: Column
): string[] {
  return table.rows.map(row => row.cells[column])
}

export function isinOf(cell: string, line: number): string {
  const isin = cell.toUpperCase()
  if (/^[A-Z]{2}[A-Z0-9]{10}$/.test(isin)) return isin
  throw new FileError(
    {
      cs: `„${shown(cell)}“ není ISIN. Ten má 12 znaků, například IE00B4L5Y983.`,
      en: `"${shown(cell)}" is not an ISIN, which has 12 characters, such as IE00B4L5Y983.`,
    },
    line
  )
}

export function oneOf<Choice extends string>(
  choices: readonly Choice[],
  cell: string,
  line: number
): Choice {
  const choice =
    choices.find(name => name === cell) ??
    choices.find(name => folded(name) === folded(cell))
  if (choice) return choice
  throw new FileError(
    {
      cs: `„${shown(cell)}“ není žádná z hodnot ${choices.join(', ')}.`,
      en: `"${shown(cell)}" is not one of ${choices.join(', ')}.`,
    },
    line
  )
}

/** A close or a rate, rounded to six places. */
export function priceOf(value: Decimal, cell: string, line: number): Price {
  const price = scaled(value, 6)
  if (price > 0n && price < PRICE_LIMIT && !cell.endsWith('%')) return price
  throw new FileError(
    {
      cs: `Cena nebo kurz „${shown(cell)}“ musí být kladné číslo menší než miliarda.`,
      en: `The price or rate "${shown(cell)}" must be a number above 0 and under a billion.`,
    },
    line
  )
}

/** Drops exact repeats, and refuses two values for one thing or no rows. */
export function distinct<T extends { line: number }>(
  rows: T[],
  keyOf: (row: T) => string
): T[] {
  if (rows.length === 0) {
    throw new FileError({
      cs: 'Pod záhlavím nejsou žádné řádky.',
      en: 'There are no rows under the header.',
    })
  }
  const seen = new Map<string, T>()
  for (const row of rows) {
    const key = keyOf(row)
    const earlier = seen.get(key)
    if (!earlier) {
      seen.set(key, row)
      continue
    }
    const fields = Object.keys(row) as (keyof T)[]
    if (fields.some(name => name !== 'line' && row[name] !== earlier[name])) {
      throw new FileError(
        {
          cs: `${key} už je na řádku ${earlier.line} s jinou hodnotou.`,
          en: `${key} is already on line ${earlier.line} with another value.`,
        },
        row.line
      )
    }
  }
  return [...seen.values()]
}

export function currencyCodeOf(cell: string, line: number): string {
  if (/^[A-Z]{3}$/i.test(cell)) return cell.toUpperCase()
  throw new FileError(
    {
      cs: `„${shown(cell)}“ není třípísmenný kód měny, například EUR.`,
      en: `"${shown(cell)}" is not a three-letter currency code, such as EUR.`,
    },
    line
  )
}
