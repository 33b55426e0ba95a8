import type { Holding } from '@autoinvest/core/ledger/balances'
import type { Flow } from '@autoinvest/core/portfolio/history'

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
