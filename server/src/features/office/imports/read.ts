import type { ImportKind } from '@autoinvest/contract/import-kinds'
import type { ImportReport } from '@autoinvest/contract/imports'
import type { Text } from '@autoinvest/contract/text'
import { moneyText, priceText, shareText } from '@autoinvest/core/money/amounts'
import { formatScaled } from '@autoinvest/core/money/decimal'
import validator from 'validator'

import type { StatementItem } from '../../../files/bank/statement.ts'
import { readStatements } from '../../../files/bank/statements.ts'
import { readPositions } from '../../../files/broker/custody.ts'
import { readFills } from '../../../files/broker/fills.ts'
import { FileError } from '../../../files/file-error.ts'
import { readFunds } from '../../../files/market/funds.ts'
import { readInterest } from '../../../files/market/interest.ts'
import { readModels } from '../../../files/market/models.ts'
import { type PriceFile, readPriceFile } from '../../../files/market/prices.ts'
import { readRates } from '../../../files/market/rates.ts'

export type ImportFile =
  | { kind: 'bank'; statements: ReturnType<typeof readStatements> }
  | { kind: 'custody'; rows: ReturnType<typeof readPositions> }
  | { kind: 'fills'; rows: ReturnType<typeof readFills> }
  | { kind: 'funds'; rows: ReturnType<typeof readFunds> }
  | { kind: 'interest'; rows: ReturnType<typeof readInterest> }
  | { kind: 'models'; rows: ReturnType<typeof readModels> }
  | ({ kind: 'prices' } & PriceFile)
  | { kind: 'rates'; rows: ReturnType<typeof readRates> }

export type PlainRow = ImportReport['sample'][number]

/** A market folder may hold made-up funds; the dealer's own list may not. */
function readRealFunds(bytes: Uint8Array): ReturnType<typeof readFunds> {
  const funds = readFunds(bytes)
  const mistyped = funds.find(fund => !validator.isISIN(fund.isin))
  if (!mistyped) return funds
  throw new FileError(
    {
      cs: `ISIN ${mistyped.isin} má špatnou kontrolní číslici. Není v něm překlep?`,
      en: `The ISIN ${mistyped.isin} has the wrong check digit. Look for a typo.`,
    },
    mistyped.line
  )
}

/** Needs no database. Given the dealer's IBAN, it refuses other accounts' statements. */
export function readImport(
  kind: ImportKind,
  bytes: Uint8Array,
  ownIban?: string
): ImportFile {
  switch (kind) {
    case 'bank':
      return { kind, statements: readStatements(bytes, ownIban) }
    case 'custody':
      return { kind, rows: readPositions(bytes) }
    case 'fills':
      return { kind, rows: readFills(bytes) }
    case 'funds':
      return { kind, rows: readRealFunds(bytes) }
    case 'interest':
      return { kind, rows: readInterest(bytes) }
    case 'models':
      return { kind, rows: readModels(bytes) }
    case 'prices':
      return { kind, ...readPriceFile(bytes) }
    case 'rates':
      return { kind, rows: readRates(bytes) }
  }
}

const DAYS_NAMED = 10

/** Tells of the days that a price file lists without a close. */
export function missingCloses(file: ImportFile): Text[] {
  if (file.kind !== 'prices' || file.missing.length === 0) return []
  const named = file.missing
    .slice(0, DAYS_NAMED)
    .map(({ isin, date }) => `${isin} ${date}`)
  const more = file.missing.length - named.length
  const list = named.join(', ') + (more > 0 ? ` (+${more})` : '')
  return [
    {
      cs: `Pro tyto dny soubor neuvádí cenu, takže jsme žádnou neuložili: ${list}.`,
      en: `The file gives no close for these days, so none is stored: ${list}.`,
    },
  ]
}

export function plainItem(item: StatementItem): PlainRow {
  return {
    date: item.date,
    amount: moneyText(item.amount),
    currency: item.currency,
    variableSymbol: item.symbolsConflict ? null : item.variableSymbol,
  }
}

/** A file's rows as they were understood; of a statement, its credits. */
export function plainRows(
  file: ImportFile,
  limit: number = Infinity
): PlainRow[] {
  switch (file.kind) {
    case 'bank':
      return file.statements
        .flatMap(({ items }) => items.filter(item => item.kind === 'credit'))
        .slice(0, limit)
        .map(plainItem)
    case 'custody':
      return file.rows.slice(0, limit).map(({ line, ...row }) => ({
        ...row,
        units: formatScaled(row.units, 12, 0),
      }))
    case 'fills':
      return file.rows.slice(0, limit).map(({ line, ...row }) => ({
        ...row,
        units: formatScaled(row.units, 12, 0),
        price: priceText(row.price),
        commission: priceText(row.commission),
        rate: row.rate === null ? null : priceText(row.rate),
      }))
    case 'funds':
      return file.rows.slice(0, limit).map(({ line, approved, ...fund }) => ({
        ...fund,
        ter: shareText(fund.ter),
      }))
    case 'interest':
      return file.rows
        .slice(0, limit)
        .map(({ date, rate }) => ({ date, rate: shareText(rate) }))
    case 'models':
      return file.rows
        .flatMap(({ family, riskLevel, weights }) =>
          weights.map(({ isin, weight }) => ({
            family,
            riskLevel,
            isin,
            weight: shareText(weight),
          }))
        )
        .slice(0, limit)
    case 'prices':
      return file.rows
        .slice(0, limit)
        .map(({ line, ...row }) => ({ ...row, close: priceText(row.close) }))
    case 'rates':
      return file.rows
        .slice(0, limit)
        .map(({ line, ...row }) => ({ ...row, rate: priceText(row.rate) }))
  }
}
