import type { Money } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { FileError } from '../../file-error.ts'
import { moneyOf } from '../../numbers.ts'
import type { Statement } from '../statement.ts'
import type { BankRow, BankTable } from './headings.ts'
import { impliedDirection, type Meaning } from './meaning.ts'
import { type Direction, saysReversal, saysUndoing } from './words.ts'

interface Written {
  row: BankRow
  amount: Money
  direction: Direction | undefined
}

export const moneyOrNone = (cell: string, line: number): Money =>
  /^[-–]?$/.test(cell) ? 0n : moneyOf(cell, line)

function fromTwoColumns(row: BankRow): Written {
  const { line, cells } = row
  const moneyIn = moneyOrNone(cells.moneyIn, line)
  const moneyOut = moneyOrNone(cells.moneyOut, line)
  if (moneyIn === 0n) return { row, amount: moneyOut, direction: 'out' }
  if (moneyOut === 0n) return { row, amount: moneyIn, direction: 'in' }
  throw new FileError(
    {
      cs: 'Řádek uvádí příjem i výdaj zároveň.',
      en: 'The line gives both money in and money out.',
    },
    line
  )
}

/** Against its direction, a sign is believed only on a line that undoes another. */
function signed(
  { row, amount, direction }: Written,
  debitsHaveSigns: boolean,
  { isReversal }: Meaning
): Money {
  if (!direction || amount === 0n) return amount
  if (direction === 'out' && !debitsHaveSigns) return -abs(amount)
  const agrees = amount < 0n === (direction === 'out')
  if (agrees || isReversal(row) || saysUndoing(row.cells.type)) return amount
  throw new FileError(
    {
      cs: 'Znaménko částky odporuje směru platby. Stáhněte výpis jako GPC nebo camt.053.',
      en: "The amount's sign contradicts the payment's direction. Download the statement as GPC or camt.053.",
    },
    row.line
  )
}

export interface Amounts {
  /** One for each row, negative for money out. */
  amounts: Money[]
  /** A sign or a column tells money out from money in. */
  hasDirection: boolean
}

export function readAmounts(table: BankTable, meaning: Meaning): Amounts {
  const twoColumns =
    table.position('moneyIn') >= 0 && table.position('moneyOut') >= 0
  const written = table.rows.map((row): Written =>
    twoColumns
      ? fromTwoColumns(row)
      : {
          row,
          amount: moneyOf(row.cells.amount, row.line),
          direction: meaning.directionOf?.(row),
        }
  )
  // A minus on a reversal alone does not show that other debits would have one.
  const debitsHaveSigns = written.some(
    ({ row, amount, direction }) =>
      amount < 0n && direction !== 'in' && !saysReversal(row.cells.type)
  )
  const isToldApart = twoColumns || debitsHaveSigns || !!meaning.directionOf
  const implied = isToldApart ? null : impliedDirection(table, meaning)
  if (implied) for (const line of written) line.direction = implied(line.row)
  return {
    amounts: written.map(line => signed(line, debitsHaveSigns, meaning)),
    hasDirection: isToldApart || !!implied,
  }
}

/**
 * The opening and closing balance from each line's balance after it. In any
 * order of lines, they are the two that no other line continues.
 */
export function runningBalances(
  lines: { change: Money; after: Money }[]
): Statement['balances'] {
  const ends = new Map<Money, number>()
  for (const { change, after } of lines) {
    ends.set(after, (ends.get(after) ?? 0) + 1)
    ends.set(after - change, (ends.get(after - change) ?? 0) - 1)
  }
  const [first] = lines
  if (!first) return null
  const start = first.after - first.change
  return {
    opening: [...ends].find(([, count]) => count < 0)?.[0] ?? start,
    closing: [...ends].findLast(([, count]) => count > 0)?.[0] ?? start,
  }
}
