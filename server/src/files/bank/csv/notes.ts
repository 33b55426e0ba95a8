// What a CSV statement says around its table: its account, currency and balances.
import type { Money } from '@autoinvest/core/money/amounts'
import { isDate } from '../../dates.ts'
import { moneyOf } from '../../numbers.ts'
import { folded } from '../../table.ts'
import type { BankRow, BankTable } from './headings.ts'

const LABELS = {
  opening:
    /^(?:(?:pocatecni|pociatocny|predchozi|stary)(?:ucetni)?(?:zustatek|zostatok|stav)|(?:opening|starting|previous)balance)/,
  closing:
    /^(?:(?:konecny|koncovy|novy)(?:ucetni)?(?:zustatek|zostatok|stav)|(?:closing|ending|final)balance)/,
  iban: /^iban$/,
  account: /^(?:cislouctu|ucet|accountid|account|accountnumber)$/,
  currency: /^(?:menauctu|accountcurrency)|^(?:mena|currency)$/,
}
const SUMMARY =
  /celkem|celkov|spolu|soucet|sucet|obrat|pocet|zustatek|zostatok|^stran|total|^sum|count\b|balance|^page/
const ACCOUNT =
  /\b[A-Z]{2}\d\d(?: ?\d{4}){5}\b|(?:\d{1,6}-)?\d{2,16}(?: ?\/ ?\d{4})?/

const isBalanceLabel = (cell: string): boolean =>
  LABELS.opening.test(folded(cell)) || LABELS.closing.test(folded(cell))

/**
 * Tells a total, a balance or a sentence from a payment. A line with an amount
 * and no such label stays a payment, so that a bad date refuses the file.
 */
export function isNote({ cells, record }: BankRow): boolean {
  const { date, madeOn, amount, moneyOut, symbol, otherName } = cells
  if (/^\d/.test(date || madeOn) || isDate(date))
    return !symbol && !otherName && record.some(isBalanceLabel)
  return (
    !/^\W*\d[^a-z]*(?:czk|kč|kc)?$/i.test(amount + moneyOut) ||
    record.some(cell => SUMMARY.test(folded(cell)) || isBalanceLabel(cell))
  )
}

type Stated = [value: string, line: number]

/** The values of a label: after its colon, beside it, or on the line under it. */
function stated({ notes }: BankTable, label: RegExp, value: RegExp): Stated[] {
  return notes.flatMap(({ line, record }, index): Stated[] => {
    const at = record.findIndex(cell => label.test(folded(cell.split(':')[0]!)))
    if (at < 0) return []
    const next = notes[index + 1]
    const found = [
      record[at]!.split(':')[1],
      ...record
        .slice(at + 1)
        .filter(cell => cell.trim() && !isDate(cell.trim()))
        .slice(0, 1),
      next?.line === line + 1 ? next.record[at] : '',
    ].find(cell => value.test(cell?.trim() ?? ''))
    return found ? [[found.trim(), line]] : []
  })
}

export interface Notes {
  accounts: string[]
  currency: string | undefined
  opening: Money | undefined
  closing: Money | undefined
}

export function readNotes(table: BankTable): Notes {
  const balances = (label: RegExp): Money[] =>
    stated(table, label, /^\W*\d/).map(([value, line]) =>
      moneyOf(value.replace(/ ?[A-Z]{3}$/, ''), line)
    )
  return {
    accounts: [LABELS.iban, LABELS.account]
      .flatMap(label => stated(table, label, /\d\d/))
      .map(([value]) => ACCOUNT.exec(value)?.[0] ?? value),
    currency: stated(table, LABELS.currency, /^(?:[a-z]{3}|kč)$/i)[0]?.[0],
    opening: balances(LABELS.opening)[0],
    closing: balances(LABELS.closing).at(-1),
  }
}
