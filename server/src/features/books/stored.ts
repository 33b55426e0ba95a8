import type { Holding } from '@autoinvest/core/ledger/balances'
import type { Book } from '@autoinvest/core/portfolio/book'
import type { Flow } from '@autoinvest/core/portfolio/history'
import { type AliasedRawBuilder, sql } from 'kysely'

import type { StoredFlow, StoredHolding } from '../../db/tables/books.ts'

export const readHoldings = (stored: StoredHolding[]): Holding[] =>
  stored.map(([isin, units, cost]) => ({
    isin,
    units: BigInt(units),
    cost: BigInt(cost),
  }))

export const holdingsJson = (holdings: Holding[]): string =>
  JSON.stringify(
    holdings.map(({ isin, units, cost }) => [isin, String(units), String(cost)])
  )

export const readFlows = (stored: StoredFlow[]): Flow[] =>
  stored.map(([date, paidIn, takenOut, fee]) => ({
    date,
    paidIn: BigInt(paidIn),
    takenOut: BigInt(takenOut),
    fee: BigInt(fee),
  }))

export const flowsJson = (flows: Flow[]): string =>
  JSON.stringify(
    flows.map(({ date, paidIn, takenOut, fee }) => [
      date,
      String(paidIn),
      String(takenOut),
      String(fee),
    ])
  )

/** A row of `books` for `readBook`. The driver takes far longer over fifteen columns. */
export const BOOK_LINE: AliasedRawBuilder<string, 'line'> =
  sql<string>`concat_ws('|',
  cash, deposited, withdrawn, fees, opening, gain, accrued, carried, value_days,
  fee_days, valued_on, coalesce(aligned_model::text, ''), aligned_brake,
  aligned_landing, holdings, flows, gains)`.as('line')

const readRecipe = (
  modelId: string,
  brake: string,
  landing: string
): Book['alignedTo'] =>
  modelId === ''
    ? null
    : { modelId, brakeSteps: Number(brake), landingSteps: Number(landing) }

/** The book without its open movements. */
export function readBook(line: string): Book {
  const cells = line.split('|')
  let column = 0
  const next = (): string => cells[column++]!
  return {
    cash: BigInt(next()),
    deposited: BigInt(next()),
    withdrawn: BigInt(next()),
    fees: BigInt(next()),
    opening: BigInt(next()),
    gain: BigInt(next()),
    accrual: {
      exact: BigInt(next()),
      carried: BigInt(next()),
      valueDays: BigInt(next()),
      days: Number(next()),
    },
    valuedOn: next(),
    alignedTo: readRecipe(next(), next(), next()),
    holdings: readHoldings(JSON.parse(next())),
    flows: readFlows(JSON.parse(next())),
    gains: next(),
    movements: [],
  }
}
