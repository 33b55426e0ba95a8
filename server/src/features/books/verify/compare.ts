import { isDeepStrictEqual } from 'node:util'

import type { Holding } from '@autoinvest/core/ledger/balances'
import { TERM_NAMES, TOTAL_NAMES } from '@autoinvest/core/ledger/terms'
import {
  type Money,
  moneyText,
  shareText,
  unitsText,
} from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import type { Book } from '@autoinvest/core/portfolio/book'
import { ACCRUAL_PER_HALER, feeBasis } from '@autoinvest/core/portfolio/fee'
import type { ClosedMonth } from '@autoinvest/core/portfolio/history'
import type { Movement } from '@autoinvest/core/portfolio/movement'

import { type MonthEnds, monthEndsOf } from '../month-ends.ts'
import { interestDifferences } from './interest.ts'
import type { Rebuilt } from './rebuild.ts'

/** All that is stored of one goal's money. */
export interface StoredGoal {
  book: Book
  months: ClosedMonth[]
  monthEnds: MonthEnds
  /** Its fees, its credits of interest and its moves, which carry both. */
  fees: Pick<Movement, 'id' | 'status' | 'createdOn' | 'amount' | 'reason'>[]
  /** What corrections have added to its accrued fee. */
  feeCorrected: bigint
}

/** Figures as texts, by name. */
type Figures = [name: string, text: string][]

const amounts = <Name extends string>(
  source: Record<Name, Money>,
  names: readonly Name[]
): Figures => names.map(name => [name, moneyText(source[name])])

const holdingFigures = (holdings: Holding[]): Figures =>
  holdings.map(({ isin, units, cost }) => [
    isin,
    `${unitsText(units)} units for ${moneyText(cost)}`,
  ])

function monthFigures({
  holdings,
  flows,
  gains,
}: Pick<Book, 'holdings' | 'flows' | 'gains'>): Figures {
  // The days before a goal's first gain or loss may be stored or not.
  const first = gains.findIndex(gain => gain !== 0n)
  return [
    ...holdingFigures(holdings),
    ...flows
      .filter(flow => flow.amount !== 0n)
      .map(({ date, term, amount }): Figures[number] => [
        `${term} on ${date}`,
        moneyText(amount),
      ]),
    ['the gain by day', first < 0 ? 'none' : gains.slice(first).join(' ')],
  ]
}

const BOOK_AMOUNTS = ['cash', 'opening', 'gain', ...TOTAL_NAMES] as const
const MONTH_AMOUNTS = [
  'opening',
  'closing',
  'netDeposits',
  ...TERM_NAMES,
] as const

function figuresOf({
  book,
  months,
}: Pick<Rebuilt, 'book' | 'months'>): Figures {
  return [
    ...amounts(book, BOOK_AMOUNTS),
    ...monthFigures(book),
    ...months.flatMap(month =>
      [...amounts(month, MONTH_AMOUNTS), ...monthFigures(month)].map(
        ([name, text]): Figures[number] => [`${name} of ${month.month}`, text]
      )
    ),
  ]
}

function differences(stored: Figures, wanted: Figures): string[] {
  const [has, should] = [new Map(stored), new Map(wanted)]
  return [...new Set([...has.keys(), ...should.keys()])]
    .filter(name => has.get(name) !== should.get(name))
    .map(
      name =>
        `${name} is ${has.get(name) ?? 'missing'}, but the ledger gives ${should.get(name) ?? 'none'}`
    )
}

/** The accrual of the last so many of these days. */
function accrualOf(
  feeDays: Rebuilt['feeDays'],
  count: number
): Book['accrual'] {
  const days = feeDays.slice(Math.max(0, feeDays.length - count))
  return {
    exact: sumBy(days, day => day.accrued),
    carried: 0n,
    valueDays: sumBy(days, day => day.value),
    days: days.length,
  }
}

/** Every fee that has accrued is paid, being charged, or still in the accrual. */
function feeDifferences(
  { book, fees, feeCorrected }: StoredGoal,
  rebuilt: Rebuilt
): string[] {
  const { exact, carried, valueDays, days } = book.accrual
  const charging = sumBy(fees, fee =>
    fee.status === 'trading' ? fee.amount : 0n
  )
  const movedIn = sumBy(fees, ({ reason }) =>
    reason.type === 'move' ? BigInt(reason.fee) : 0n
  )
  const due =
    rebuilt.book.accrual.exact +
    movedIn +
    feeCorrected -
    (rebuilt.book.fees + charging) * ACCRUAL_PER_HALER
  const running = accrualOf(rebuilt.feeDays, days)
  const found: string[] = []
  if (exact !== due)
    found.push(
      `the accrued fee is ${moneyText(exact / ACCRUAL_PER_HALER)} (${exact}), but the ledger gives ${moneyText(due / ACCRUAL_PER_HALER)} (${due})`
    )
  else if (
    running.exact !== exact - carried ||
    running.valueDays !== valueDays ||
    running.days !== days
  )
    found.push("the accrued fee's days and values differ from the ledger")
  for (const { createdOn, reason } of fees) {
    if (reason.type !== 'fee') continue
    const end = rebuilt.feeDays.findLastIndex(({ day }) => day <= createdOn) + 1
    const charged = rebuilt.feeDays.slice(Math.max(0, end - reason.days), end)
    const { averageValue, rate } = feeBasis(accrualOf(charged, reason.days))
    if (
      moneyText(averageValue) !== reason.averageValue ||
      shareText(rate) !== reason.rate
    )
      found.push(
        `the working of the fee for ${reason.month} differs from the ledger`
      )
  }
  return found
}

export function compareGoal(stored: StoredGoal, rebuilt: Rebuilt): string[] {
  const isCharted = isDeepStrictEqual(
    stored.monthEnds,
    monthEndsOf(stored.months)
  )
  return [
    ...differences(figuresOf(stored), figuresOf(rebuilt)),
    ...feeDifferences(stored, rebuilt),
    ...interestDifferences(stored.book, stored.fees, rebuilt),
    ...(isCharted ? [] : ['its chart differs from its months']),
  ]
}
