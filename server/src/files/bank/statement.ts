import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'

export type StatementFormat = 'gpc' | 'camt' | 'csv'

/** A `credit_reversal` takes a credit back, so it is money out. */
export type ItemKind = 'credit' | 'debit' | 'credit_reversal' | 'debit_reversal'

/** One booked line of a bank statement. */
export interface StatementItem {
  line: number
  kind: ItemKind
  /** The booking date. */
  date: Day
  /** Never negative. */
  amount: Money
  currency: string
  /** Without leading zeros. */
  variableSymbol: string | null
  /** The item names a second, different symbol. */
  symbolsConflict: boolean
  /** Empty where the bank gives none. Banks may repeat it. */
  bankId: string
  /** The other party's IBAN, if the statement gives a valid account. */
  otherIban: string | null
  otherName: string
  message: string
}

export interface Statement {
  /** Its file's name, if it came in an archive. */
  entry?: string
  line: number
  format: StatementFormat
  /** Each way in which it names its own account; a plain CSV names none. */
  accounts: string[]
  balances: { opening: Money; closing: Money } | null
  /** The day of its closing balance, if it gives one. */
  closedOn?: Day
  /** No sign, column or balance shows that its lines are all money in. */
  unsigned?: boolean
  /** Debits too. */
  items: StatementItem[]
  /** How many lines were left out because the bank has not booked them. */
  unbooked: number
}

export function signedAmount({
  kind,
  amount,
}: Pick<StatementItem, 'kind' | 'amount'>): Money {
  return kind === 'credit' || kind === 'debit_reversal' ? amount : -amount
}

export function addsUp({ balances, items }: Statement): boolean {
  return (
    !balances ||
    balances.opening + sumBy(items, signedAmount) === balances.closing
  )
}

/** A payer's own words, cut to one printable line. */
export function freeText(...parts: string[]): string {
  return parts
    .join(' ')
    .slice(0, 1000)
    .replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ')
    .trim()
    .slice(0, 200)
    .toWellFormed()
}

export const bankIdOf = (text: string): string =>
  freeText(text).replace(/^0+/, '')
