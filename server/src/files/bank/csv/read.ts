import { ibanOf } from '@autoinvest/contract/account-number'
import type { Money } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { columnOf, currencyCodeOf } from '../../cells.ts'
import { type DayReader, dayReader } from '../../dates.ts'
import { FileError, shown } from '../../file-error.ts'
import { moneyOf } from '../../numbers.ts'
import { folded, readTable } from '../../table.ts'
import {
  addsUp,
  bankIdOf,
  freeText,
  type ItemKind,
  signedAmount,
  type Statement,
  type StatementItem,
} from '../statement.ts'
import { findSymbol } from '../symbol.ts'
import { moneyOrNone, readAmounts, runningBalances } from './amounts.ts'
import {
  type BankRow,
  type BankTable,
  HEADINGS,
  OTHER_PARTY,
} from './headings.ts'
import {
  type Meaning,
  otherColumns,
  readMeaning,
  refuseUnexplained,
} from './meaning.ts'
import { isNote, type Notes, readNotes } from './notes.ts'
import { saysReversal } from './words.ts'

/** What a spreadsheet leaves of a long number. */
const ROUNDED = /^\d[.,]\d+e\+?\d+$/i

function symbolOf(cell: string, line: number): string {
  const digits = /^(?:'|=")?0*(\d{0,10})(?:"|[.,]0{1,2})?$/.exec(
    cell.slice(0, 40).replace(/\s|^-$/g, '')
  )?.[1]
  if (digits !== undefined) return digits
  throw new FileError(
    {
      cs: `Variabilní symbol „${shown(cell)}“ není číslo o nejvýše 10 číslicích. Použijte soubor tak, jak ho vydala banka.`,
      en: `The variable symbol "${shown(cell)}" is not a number of up to 10 digits. Use the file as the bank issued it.`,
    },
    line
  )
}

/** The id without a spreadsheet's number format, or none if it lost digits. */
function idOf(cell: string): string {
  if (ROUNDED.test(cell)) return ''
  const formatted = /^\d{1,3}([\s.,]\d{3})+([.,]00?)?$|^\d+[.,]00?$/.test(cell)
  return bankIdOf(formatted ? cell.replace(/[.,]00?$|\D/g, '') : cell)
}

/** Fio marks a reversal only by repeating the instruction with the other sign. */
function kindReader({
  isReversal,
}: Meaning): (row: BankRow, amount: Money) => ItemKind {
  const seen = new Set<string>()
  return (row, amount) => {
    const { instruction, type } = row.cells
    const undoes =
      /[1-9]/.test(instruction) && seen.has(`${instruction} ${-amount}`)
    seen.add(`${instruction} ${amount}`)
    if (undoes || saysReversal(type) || isReversal(row)) {
      return amount < 0n ? 'credit_reversal' : 'debit_reversal'
    }
    return amount < 0n ? 'debit' : 'credit'
  }
}

/**
 * Czech and Slovak banks write `04/01/2027` day first. An American spreadsheet
 * would have dropped the zeros, so `1/4/2027` stays ambiguous.
 */
function dateReader(table: BankTable): DayReader {
  const dates = [...columnOf(table, 'date'), ...columnOf(table, 'madeOn')]
  const isLocal = /datum|dne/.test(
    folded(table.headings[table.position('date')]!)
  )
  const isPadded = dates.every(date => !/^\d[/-]|^\d\d[/-]\d[/-]/.test(date))
  return dayReader(dates, isLocal && isPadded)
}

/** Where the other party's account may be: banks name that column in many ways. */
const otherPartyColumns = ({ headings }: BankTable): number[] =>
  headings.flatMap((heading, at) => {
    const name = folded(heading)
    return OTHER_PARTY.test(name) && !/naz[eo]v|jmeno|name|refer/.test(name)
      ? at
      : []
  })

function readItems(
  table: BankTable,
  meaning: Meaning,
  amounts: Money[],
  notes: Notes
): StatementItem[] {
  const day = dateReader(table)
  const kindOf = kindReader(meaning)
  const parties = otherPartyColumns(table)
  return table.rows.map((row, index) => {
    const { line, cells, record } = row
    const amount = amounts[index]!
    const currency = cells.currency || (notes.currency ?? 'CZK')
    const ibans = parties.map(at =>
      ibanOf((record[at] ?? '').replace(/['"=]/g, '').trim(), cells.otherBank)
    )
    return {
      line,
      kind: kindOf(row, amount),
      date: day(cells.date, line),
      amount: abs(amount),
      currency: currencyCodeOf(currency.replace(/^kč$/i, 'CZK'), line),
      ...findSymbol(symbolOf(cells.symbol, line), [cells.message]),
      bankId: idOf(cells.id),
      otherIban: ibans.find(Boolean) ?? null,
      otherName: freeText(cells.otherName),
      message: freeText(cells.message),
    }
  })
}

/** The statement, with each line's fee as a debit of its own or not at all. */
function statementOf(
  table: BankTable,
  payments: StatementItem[],
  notes: Notes,
  withFees: boolean
): Statement {
  const lines = table.rows.map(({ line, cells }, index) => ({
    item: payments[index]!,
    fee: withFees ? abs(moneyOrNone(cells.fee, line)) : 0n,
    after: cells.balance ? moneyOf(cells.balance, line) : null,
  }))
  const { opening, closing } = notes
  const running = lines.flatMap(({ item, fee, after }) =>
    after === null ? [] : { change: signedAmount(item) - fee, after }
  )
  // Without a column for the other party, "account" may well mean theirs.
  const owners =
    otherPartyColumns(table).length > 0 ? columnOf(table, 'account') : []
  return {
    line: 1,
    format: 'csv',
    accounts: [...new Set([...notes.accounts, ...owners])].filter(Boolean),
    balances:
      opening !== undefined && closing !== undefined
        ? { opening, closing }
        : runningBalances(running.length === lines.length ? running : []),
    items: lines.flatMap(({ item, fee }): StatementItem[] =>
      fee === 0n
        ? [item]
        : [
            item,
            {
              ...item,
              kind: 'debit',
              amount: fee,
              variableSymbol: null,
              otherIban: null,
            },
          ]
    ),
    unbooked: 0,
  }
}

/** Reads a bank's CSV export by its headings. Lines that are not booked are left out. */
export function readBankCsv(text: string): Statement {
  const whole = readTable(text, HEADINGS, ['date', 'amount'], isNote)
  const notes = readNotes(whole)
  const meaning = readMeaning(otherColumns(whole))
  // A line that was made but has no booking date is still on its way.
  const rows = whole.rows.filter(
    row => meaning.isBooked(row) && (row.cells.date || !row.cells.madeOn)
  )
  const table = { ...whole, rows }
  const { amounts, hasDirection } = readAmounts(table, meaning)
  const items = readItems(table, meaning, amounts, notes)
  // Some banks charge a line's fee apart and some inside its amount.
  const apart = statementOf(table, items, notes, true)
  const statement = addsUp(apart)
    ? apart
    : statementOf(table, items, notes, false)
  if (!statement.balances) refuseUnexplained(whole, meaning, hasDirection)
  const hasPlus = rows.some(row => row.cells.amount.startsWith('+'))
  return {
    ...statement,
    unsigned: !statement.balances && !hasDirection && !hasPlus,
    unbooked: whole.rows.length - rows.length,
  }
}
