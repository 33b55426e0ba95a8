import type {
  ActivityFilter,
  TransactionType,
} from '@autoinvest/contract/activity'
import type { FilterType } from '@autoinvest/contract/activity-filters'
import { TYPE_NAMES } from '@autoinvest/contract/activity-words'
import { CROWN, type Money } from '@autoinvest/core/money/amounts'
import { readTypedMoney } from '@autoinvest/core/money/typed'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import { plain } from '@autoinvest/core/text/plain'

export interface SearchedGoal {
  id: string
  name: string
  variableSymbol: string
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
}

const TIMELINE: TransactionType[] = [
  'deposit',
  'withdrawal',
  'fee',
  'rebalance',
  'reversal',
  'split',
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

/** Every word must be found: in the names, and what is left as a symbol, an amount or a fund. */
function narrowed(
  stream: Stream,
  goal: SearchedGoal,
  text: string,
  funds: readonly Fund[]
): Stream[] {
  const { cs, en } = TYPE_NAMES[stream.type]
  const names = plain(`${goal.name} ${cs} ${en}`)
  const words = amountsIn(text) ? [text] : text.split(' ')
  const left = words.filter(word => !names.includes(word))
  const rest = left.join(' ')
  if (rest === '' || isSymbolOf(goal, rest)) return [stream]
  const amounts = amountsIn(rest)
  if (amounts) return [{ ...stream, amounts }]
  if (rest.length < SHORTEST_FUND_SEARCH) return []
  const isins = funds
    .filter(({ name, ticker, isin }) => {
      const known = plain(`${name} ${ticker} ${isin}`)
      return left.every(word => known.includes(word))
    })
    .map(fund => fund.isin)
  return isins.length > 0 ? [{ ...stream, isins }] : []
}

export function streamsFor(
  { type, q = '' }: ActivityFilter,
  goals: readonly SearchedGoal[],
  funds: readonly Fund[]
): Stream[] {
  const text = plain(q).replace(/\s+/g, ' ').trim()
  return goals.flatMap(goal =>
    typesOf(type).flatMap(one => {
      const stream = { goalId: goal.id, type: one }
      return text ? narrowed(stream, goal, text, funds) : stream
    })
  )
}
