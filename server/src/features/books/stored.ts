import type { Holding } from '@autoinvest/core/ledger/balances'
import { TERM_NAMES, TOTAL_NAMES, totals } from '@autoinvest/core/ledger/terms'
import type { Money } from '@autoinvest/core/money/amounts'
import type { Book } from '@autoinvest/core/portfolio/book'
import type { ClosedMonth, Flow } from '@autoinvest/core/portfolio/history'
import type { Selectable } from 'kysely'

import type { Columns } from '../../db/bulk.ts'
import type { Tables } from '../../db/tables.ts'
import type { StoredFlows, StoredHoldings } from '../../db/tables/books.ts'

type BookRow = Selectable<Tables['books']>

export const HOLDING_FIELDS = ['isins', 'units', 'costs'] as const
export const FLOW_FIELDS = ['flowDates', 'flowTerms', 'flowAmounts'] as const

export const readHoldings = (row: StoredHoldings): Holding[] =>
  row.isins.map((isin, at) => ({
    isin,
    units: row.units[at]!,
    cost: row.costs[at]!,
  }))

export const readFlows = (row: StoredFlows): Flow[] =>
  row.flowDates.map((date, at) => ({
    date,
    term: row.flowTerms[at]!,
    amount: row.flowAmounts[at]!,
  }))

export const readAlignedTo = (
  row: Pick<
    BookRow,
    'alignedModel' | 'alignedBrake' | 'alignedLanding' | 'alignedCrowns'
  >
): Book['alignedTo'] =>
  row.alignedModel === null
    ? null
    : {
        modelId: row.alignedModel,
        brakeSteps: row.alignedBrake,
        landingSteps: row.alignedLanding,
        crownTenths: row.alignedCrowns,
      }

/** The book without its open movements. */
export function readBook(row: BookRow): Book {
  return {
    cash: row.cash,
    holdings: readHoldings(row),
    valuedOn: row.valuedOn,
    opening: row.opening,
    gain: row.gain,
    gains: row.gains,
    flows: readFlows(row),
    accrual: {
      exact: row.accrued,
      carried: row.carried,
      valueDays: row.valueDays,
      days: row.feeDays,
    },
    interestAccrual: {
      exact: row.interestAccrued,
      carried: row.interestCarried,
      valueDays: row.crownDays,
      days: row.interestDays,
    },
    alignedTo: readAlignedTo(row),
    movements: [],
    ...(row.heldAtEnd && {
      heldAtEnd: row.heldAtEnd.map(([isin, units, cost]) => ({
        isin,
        units: BigInt(units),
        cost: BigInt(cost),
      })),
    }),
    ...totals(total => row[total]),
  }
}

/** A `bigint` column for each of these fields, under its name in SQL. */
const amounts = <Name extends string>(
  names: readonly Name[]
): Columns<Record<Name, Money>> =>
  Object.fromEntries(
    names.map(name => [
      name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`),
      ['bigint', row => row[name]],
    ])
  )

const ARRAYS: Columns<Pick<Book, 'holdings' | 'flows' | 'gains'>> = {
  isins: ['text[]', ({ holdings }) => holdings.map(({ isin }) => isin)],
  units: ['numeric[]', ({ holdings }) => holdings.map(({ units }) => units)],
  costs: ['bigint[]', ({ holdings }) => holdings.map(({ cost }) => cost)],
  flow_dates: ['date[]', ({ flows }) => flows.map(({ date }) => date)],
  flow_terms: ['text[]', ({ flows }) => flows.map(({ term }) => term)],
  flow_amounts: ['bigint[]', ({ flows }) => flows.map(({ amount }) => amount)],
  gains: ['bigint[]', ({ gains }) => gains],
}

const STATE: Columns<Book> = {
  gains: ['bigint[]', book => book.gains],
  valued_on: ['date', book => book.valuedOn],
  accrued: ['bigint', ({ accrual }) => accrual.exact],
  carried: ['bigint', ({ accrual }) => accrual.carried],
  value_days: ['bigint', ({ accrual }) => accrual.valueDays],
  fee_days: ['int', ({ accrual }) => accrual.days],
  interest_accrued: ['bigint', book => book.interestAccrual.exact],
  interest_carried: ['bigint', book => book.interestAccrual.carried],
  crown_days: ['bigint', book => book.interestAccrual.valueDays],
  interest_days: ['int', book => book.interestAccrual.days],
  aligned_model: ['uuid', ({ alignedTo }) => alignedTo?.modelId ?? null],
  aligned_brake: ['int', ({ alignedTo }) => alignedTo?.brakeSteps ?? 0],
  aligned_landing: ['int', ({ alignedTo }) => alignedTo?.landingSteps ?? 0],
  aligned_crowns: ['int', ({ alignedTo }) => alignedTo?.crownTenths ?? 0],
}

/** All that can change in a book with no new entry and no closed month. */
export const DAILY_COLUMNS: Columns<Book> = { ...amounts(['gain']), ...STATE }

export const BOOK_COLUMNS: Columns<Book> = {
  ...amounts(['cash', 'opening', ...TOTAL_NAMES]),
  ...ARRAYS,
  ...DAILY_COLUMNS,
  held_at_end: [
    'json',
    ({ heldAtEnd }: Book): string | null =>
      heldAtEnd
        ? JSON.stringify(
            heldAtEnd.map(held => [held.isin, `${held.units}`, `${held.cost}`])
          )
        : null,
  ],
}

export const MONTH_COLUMNS: Columns<ClosedMonth> = {
  ...amounts(['opening', 'closing', 'netDeposits', ...TERM_NAMES]),
  ...ARRAYS,
  month: ['text', ({ month }: ClosedMonth): string => month],
}
