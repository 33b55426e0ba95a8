import type { Fill } from '@autoinvest/core/dealing/fill'
import { type Side, SIDES } from '@autoinvest/core/dealing/ticket'
import type { Price } from '@autoinvest/core/money/amounts'
import { CURRENCIES, type Currency } from '@autoinvest/core/portfolio/fund'

import {
  columnOf,
  distinct,
  isinOf,
  type Lined,
  oneOf,
  utf8,
} from '../cells.ts'
import { dayReader } from '../dates.ts'
import { FileError, shown } from '../file-error.ts'
import { folded, readTable } from '../table.ts'
import { quantityReader, refuseDoubtfulUnits } from './quantity.ts'

export interface FillRow extends Omit<Fill, 'rate'> {
  currency: Currency
  /** Null where the broker uses the national bank's. */
  rate: Price | null
  /** The broker's own name for it. */
  id: string | null
}

const HEADINGS = {
  date: ['date', 'trade date', 'datum', 'datum obchodu'],
  isin: ['isin'],
  side: ['side', 'směr'],
  units: ['units', 'quantity', 'kusy', 'počet kusů', 'množství'],
  price: ['price', 'cena'],
  currency: ['currency', 'měna'],
  commission: ['commission', 'provize', 'poplatek'],
  rate: ['rate', 'exchange rate', 'fx rate', 'kurz'],
  id: ['id', 'fill id', 'trade id'],
}
type Column = keyof typeof HEADINGS

const REQUIRED = (Object.keys(HEADINGS) as Column[]).filter(
  column => column !== 'rate' && column !== 'id'
)

const SIDE_WORDS = new Map<string, Side>([
  ['b', 'buy'],
  ['nakup', 'buy'],
  ['s', 'sell'],
  ['prodej', 'sell'],
])

/** A spreadsheet shortens a long number to an exponent, which makes different ids equal. */
const DAMAGED_ID = /^\d[.,]\d+e\+\d+$|\p{C}|^.{101}/iu

function idOf(cell: string, line: number): string | null {
  // A spreadsheet drops the zeros in front of a number, too.
  if (!DAMAGED_ID.test(cell)) return cell.replace(/^0+(?=\d+$)/, '') || null
  throw new FileError(
    {
      cs: `Označení obchodu „${shown(cell)}“ je poškozené nebo delší než 100 znaků. Použijte původní soubor od brokera.`,
      en: `The id "${shown(cell)}" is damaged or longer than 100 characters. Use the broker's original file.`,
    },
    line
  )
}

function refuseZero({ units, price, rate, line }: Lined<FillRow>): void {
  if (rate !== 0n && (price > 0n || units === 0n)) return
  throw new FileError(
    {
      cs: 'Cena i kurz obchodu musí být větší než nula.',
      en: "A fill's price and rate must be above 0.",
    },
    line
  )
}

/** Two equal lines with no id are two fills. */
export function readFills(bytes: Uint8Array): Lined<FillRow>[] {
  const table = readTable(utf8(bytes), HEADINGS, REQUIRED)
  const day = dayReader(columnOf(table, 'date'))
  const quantity = quantityReader(table, ['price', 'commission', 'rate'])
  const rows = table.rows.map(({ line, cells }) => {
    refuseDoubtfulUnits(cells.units, line)
    const row = {
      line,
      date: day(cells.date, line),
      isin: isinOf(cells.isin, line),
      side:
        SIDE_WORDS.get(folded(cells.side)) ?? oneOf(SIDES, cells.side, line),
      units: quantity(cells.units, line, 12),
      price: quantity(cells.price || '0', line, 6),
      currency: oneOf(CURRENCIES, cells.currency, line),
      commission: quantity(cells.commission || '0', line, 6),
      rate: cells.rate ? quantity(cells.rate, line, 6) : null,
      id: idOf(cells.id, line),
    }
    refuseZero(row)
    return row
  })
  return distinct(rows, ({ id, date, line }) =>
    id === null ? `line ${line}` : `id ${id} (${date})`
  )
}
