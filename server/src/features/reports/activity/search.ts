import type {
  ActivityFilter,
  TransactionType,
} from '@autoinvest/contract/activity'
import {
  FILTER_TYPES,
  type FilterType,
} from '@autoinvest/contract/activity-filters'
import { FILTER_NAMES, TYPE_NAMES } from '@autoinvest/contract/activity-words'
import { EXPOSURE_NAMES } from '@autoinvest/contract/fund-words'
import type { Text } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import { CROWN, type Money } from '@autoinvest/core/money/amounts'
import { readTypedMoney } from '@autoinvest/core/money/typed'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import { plain } from '@autoinvest/core/text/plain'

import { type Dates, datesIn } from './search-dates.ts'
import { stagesIn } from './search-statuses.ts'

export interface SearchedGoal {
  id: string
  name: string
  variableSymbol: string
  /** It is no goal, and stands for the payments that her goals share. */
  isAll?: boolean
}

interface SearchedFund {
  isin: string
  names: string
}

/**
 * One goal's rows of one type, which the index keeps together in date order.
 * A page merges the heads of these, so a rare type costs no more than a common one.
 */
export interface Stream {
  goalId: string
  type: TransactionType
  /** Only amounts from the first to the second. */
  amounts?: [Money, Money]
  /** Only rows that trade one of these funds. */
  isins?: string[]
  /** Only rows of these days. */
  dates?: Dates
  /** Only rows that are stored under one of these stages. */
  stages?: string[]
}

const TIMELINE: TransactionType[] = [
  'deposit',
  'withdrawal',
  'move',
  'fee',
  'interest',
  'rebalance',
  'reversal',
  'split',
  'merger',
  'closure',
  'correction',
]
const SHORTEST_FUND_SEARCH = 3
const LARGEST_AMOUNT: Money = 10n ** 15n

function typesOf(type: FilterType | undefined): TransactionType[] {
  if (!type) return TIMELINE
  return type === 'deposit' ? ['deposit', 'reversal'] : [type]
}

/** `500` finds 500.00 to 500.99, and `500,20` only itself. */
function amountsIn(text: string): [Money, Money] | null {
  const typed = text.replace(/^[-+−–] ?/, '')
  // Three digits cannot be haléře, so in a search they are thousands.
  const amount = readTypedMoney(
    typed.replace(/^(\d{1,3})[.,](\d{3})\b/, '$1$2')
  )
  if (amount === null || amount > LARGEST_AMOUNT) return null
  return [amount, /[.,]\d\d?\b/.test(typed) ? amount : amount + CROWN - 1n]
}

const isSymbolOf = (goal: SearchedGoal, text: string): boolean =>
  text.replaceAll(' ', '').replace(/^(vs:?)?0*/, '') === goal.variableSymbol

const both = (text?: Text): string => (text ? `${text.cs} ${text.en}` : '')

/** The words of a search that neither the goal's name nor the type's holds. */
function wordsLeft(
  text: string,
  goal: SearchedGoal,
  type: TransactionType
): string[] {
  const group = FILTER_TYPES.find(one => typesOf(one).includes(type))
  const names = plain(
    `${goal.name} ${both(TYPE_NAMES[type])} ${both(group && FILTER_NAMES[group])}`
  )
  const words = amountsIn(text) ? [text] : text.split(' ')
  return words.filter(word => !names.includes(word))
}

/** Reads words as the goal's symbol, an amount or a fund. Null if they are none. */
function narrowing(
  words: readonly string[],
  goal: SearchedGoal,
  funds: readonly SearchedFund[]
): Pick<Stream, 'amounts' | 'isins'> | null {
  const text = words.join(' ')
  if (text === '' || isSymbolOf(goal, text)) return {}
  const amounts = amountsIn(text)
  if (amounts) return { amounts }
  if (text.length < SHORTEST_FUND_SEARCH) return null
  const isins = funds
    .filter(({ names }) => words.every(word => names.includes(word)))
    .map(fund => fund.isin)
  return isins.length > 0 ? { isins } : null
}

/** Every word of `q` must be found: in the names, or as a date, a status or a narrowing. */
export function streamsFor(
  { type, q = '' }: ActivityFilter,
  goals: readonly SearchedGoal[],
  catalogue: readonly Fund[],
  today: Day
): Stream[] {
  const text = plain(q).replace(/\s+/g, ' ').trim()
  const dated = datesIn(text, today)
  const funds = catalogue.map(({ name, ticker, isin, exposure }) => ({
    isin,
    names: plain(`${name} ${ticker} ${isin} ${both(EXPOSURE_NAMES[exposure])}`),
  }))

  function searched(goal: SearchedGoal, type: TransactionType): Stream | [] {
    const stream = { goalId: goal.id, type }
    // A goal may well be called "Car 2027".
    if (!text || wordsLeft(text, goal, type).length === 0) return stream
    const words = wordsLeft(dated?.rest ?? text, goal, type)
    const found = narrowing(words, goal, funds)
    if (found) return { ...stream, ...found, dates: dated?.dates }
    const status = stagesIn(words, type)
    const besides = status && narrowing(status.left, goal, funds)
    return besides
      ? { ...stream, ...besides, dates: dated?.dates, stages: status.stages }
      : []
  }

  const streamsOf = (types: TransactionType[]): Stream[] =>
    goals.flatMap(goal =>
      types
        .flatMap(one => searched(goal, one))
        // A shared payment trades nothing itself, so a fund finds its parts.
        .filter(
          ({ type, isins }) => !goal.isAll || (type === 'deposit' && !isins)
        )
    )
  const streams = streamsOf(typesOf(type))
  // Words that only single trades have, such as "purchases", list those.
  return streams.length > 0 || type ? streams : streamsOf(['buy', 'sell'])
}
