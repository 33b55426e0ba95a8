import {
  ASSET_CLASSES,
  CURRENCIES,
  MAX_TER,
  type Fund,
} from '@autoinvest/core/portfolio/fund'
import { FileError, shown } from '../file-error.ts'
import { decimalReader, scaled } from '../numbers.ts'
import { readTable } from '../table.ts'
import {
  columnOf,
  distinct,
  isinOf,
  type Lined,
  oneOf,
  utf8,
} from '../cells.ts'

const HEADINGS = {
  isin: ['isin'],
  ticker: ['ticker'],
  name: ['name', 'název'],
  currency: ['currency', 'měna'],
  ter: ['ter'],
  assetClass: ['assetClass'],
  exposure: ['exposure'],
  sustainable: ['sustainable'],
}

const MAX_TEXT_LENGTH = 200
const YES = ['true', 'pravda', 'yes', 'ano', '1']
const NO = ['false', 'nepravda', 'no', 'ne', '0']

function textOf(column: string, cell: string, line: number): string {
  const text = cell.normalize().replace(/\s+/g, ' ')
  if (/[\uFFFD\p{Cc}]/u.test(text)) {
    throw new FileError(
      {
        cs: `„${shown(text)}“ obsahuje nečitelné znaky. Uložte soubor jako CSV UTF-8.`,
        en: `"${shown(text)}" has unreadable characters. Save the file as CSV UTF-8.`,
      },
      line
    )
  }
  if (text !== '' && text.length <= MAX_TEXT_LENGTH) return text
  throw new FileError(
    {
      cs: `Sloupec ${column} musí mít 1 až ${MAX_TEXT_LENGTH} znaků.`,
      en: `The column ${column} must have 1 to ${MAX_TEXT_LENGTH} characters.`,
    },
    line
  )
}

export function readFunds(bytes: Uint8Array): Lined<Fund>[] {
  const table = readTable(utf8(bytes), HEADINGS)
  const decimal = decimalReader(columnOf(table, 'ter'), table.delimiter)
  const funds = table.rows.map(({ line, cells }): Lined<Fund> => {
    const isin = isinOf(cells.isin, line)
    const ter = scaled(decimal(cells.ter, line), 6)
    if (ter < 0n || ter > MAX_TER) {
      throw new FileError(
        {
          cs: `TER „${cells.ter}“ není mezi 0 a 3 %. Zapište 0,2 % jako 0,002, nebo se znakem procenta.`,
          en: `The TER "${cells.ter}" is not between 0 and 3 %. Write 0.2 % as 0.002, or with its percent sign.`,
        },
        line
      )
    }
    return {
      line,
      isin,
      ticker: textOf('ticker', cells.ticker, line),
      name: textOf('name', cells.name, line),
      currency: oneOf(CURRENCIES, cells.currency, line),
      ter,
      assetClass: oneOf(ASSET_CLASSES, cells.assetClass, line),
      exposure: textOf('exposure', cells.exposure, line)
        .toLowerCase()
        .replace(/[ -]/g, '_'),
      sustainable: YES.includes(
        oneOf([...YES, ...NO], cells.sustainable, line)
      ),
      approved: true,
    }
  })
  return distinct(funds, fund => fund.isin)
}
