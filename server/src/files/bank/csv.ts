import type { Money } from '@autoinvest/core/money/amounts'
import { abs } from '@autoinvest/core/money/decimal'
import { readTypedMoney } from '@autoinvest/core/money/typed'
import { dayReader } from '../dates.ts'
import { FileError, shown } from '../file-error.ts'
import { columnOf, currencyCodeOf } from '../cells.ts'
import { ambiguousNumber, notANumber } from '../numbers.ts'
import { folded, readTable, type Row } from '../table.ts'
import { ibanOf } from './account.ts'
import {
  bankIdOf,
  freeText,
  type ItemKind,
  MAX_AMOUNT,
  type Statement,
  type StatementItem,
} from './statement.ts'
import { findSymbol } from './symbol.ts'

const names = (list: string): string[] => list.split(', ')

const HEADINGS = {
  date: names(
    'Datum zaúčtování, Datum, Datum splatnosti, Datum provedení, Datum transakce, Booking date, Date'
  ),
  amount: names(
    'Objem, Zaúčtovaná částka, Částka v měně účtu, Částka, Částka CZK, Amount, Volume'
  ),
  currency: names('Měna účtu, Měna, Currency'),
  symbol: names('VS, Variabilní symbol, Var. symbol, Variable symbol'),
  id: names(
    'ID pohybu, ID operace, ID transakce, Identifikace transakce, Referenční číslo, Transaction ID, Bank ID, ID'
  ),
  instruction: names('ID pokynu'),
  account: names('Zdrojový účet, Číslo účtu'),
  otherAccount: names(
    'Protiúčet, Číslo protiúčtu, Číslo účtu protistrany, Protiúčet a kód banky, Counterparty account'
  ),
  otherBank: names(
    'Kód banky, Kód banky protiúčtu, Bankovní kód protiúčtu, Bank code'
  ),
  otherName: names(
    'Název protiúčtu, Název protistrany, Jméno protistrany, Counterparty name'
  ),
  message: names('Zpráva pro příjemce, Zpráva, Message'),
  type: names('Typ, Typ transakce, Typ úhrady, Type'),
}

type Cells = Row<keyof typeof HEADINGS>['cells']

const MINUS = /^[-−–]\s?(.+)$|^\((.+)\)$|^(.*\d)-$/
/** What a spreadsheet leaves of a long number. */
const ROUNDED = /^\d[.,]\d+e\+?\d+$/i
const REVERSAL = /storn|reversal/i

function amountOf(cell: string, line: number): Money {
  if (cell.length > 40) throw notANumber(cell, line)
  const negative = MINUS.exec(cell)?.slice(1).find(Boolean)
  const digits = (negative ?? cell.replace(/^\+/, '')).replace(/['’]/g, ' ')
  const amount = readTypedMoney(digits)
  if (amount !== null && amount < MAX_AMOUNT) return negative ? -amount : amount
  throw /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)
    ? ambiguousNumber(cell, line)
    : notANumber(cell, line)
}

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
function kindReader(): (cells: Cells, amount: Money) => ItemKind {
  const seen = new Set<string>()
  return ({ instruction, type }, amount) => {
    const undoes =
      /[1-9]/.test(instruction) && seen.has(`${instruction} ${-amount}`)
    seen.add(`${instruction} ${amount}`)
    if (undoes || REVERSAL.test(type)) {
      return amount < 0n ? 'credit_reversal' : 'debit_reversal'
    }
    return amount < 0n ? 'debit' : 'credit'
  }
}

/** Reads a bank's CSV export by its column names, with Fio's preamble if any. */
export function readBankCsv(text: string): Statement {
  const table = readTable(text, HEADINGS, ['date', 'amount'])
  function stated(keys: string): [value: string, line: number] | undefined {
    const wanted = names(keys).map(folded)
    const index = table.preamble.findIndex(
      ([key = '', value]) => value && wanted.includes(folded(key))
    )
    const value = table.preamble[index]?.[1]
    return value === undefined ? undefined : [value, index + 1]
  }

  const day = dayReader(columnOf(table, 'date'))
  const kindOf = kindReader()
  const currency = stated('currency, Měna, Měna účtu')?.[0] ?? 'CZK'
  const items = table.rows.map(({ line, cells }): StatementItem => {
    const date = day(cells.date, line)
    const amount = amountOf(cells.amount, line)
    return {
      line,
      kind: kindOf(cells, amount),
      date,
      amount: abs(amount),
      currency: currencyCodeOf(
        (cells.currency || currency).replace(/^kč$/i, 'CZK'),
        line
      ),
      ...findSymbol(symbolOf(cells.symbol, line), [cells.message]),
      bankId: idOf(cells.id),
      otherIban: ibanOf(cells.otherAccount, cells.otherBank),
      otherName: freeText(cells.otherName),
      message: freeText(cells.message),
    }
  })

  const opening = stated('openingBalance, Počáteční zůstatek, Počáteční stav')
  const closing = stated('closingBalance, Konečný zůstatek, Koncový stav')
  const accounts = [
    stated('iban')?.[0] ?? stated('accountId, Číslo účtu')?.[0] ?? '',
    // Without a column for the other party, "account" may well mean theirs.
    ...(table.has('otherAccount') ? columnOf(table, 'account') : []),
  ]
  return {
    line: 1,
    format: 'csv',
    accounts: [...new Set(accounts)].filter(Boolean),
    balances:
      opening && closing
        ? { opening: amountOf(...opening), closing: amountOf(...closing) }
        : null,
    items,
  }
}
