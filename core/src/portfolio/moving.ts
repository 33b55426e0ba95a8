import { addDays, type Day } from '../calendar/days.ts'
import { holdsNothing } from '../ledger/balances.ts'
import { type Money, moneyText, unitsBought } from '../money/amounts.ts'
import { sum } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import { begin, type Book, type Desk, end, post } from './book.ts'
import { passDay } from './day.ts'
import type { Accrual } from './fee.ts'
import type { Movement } from './movement.ts'
import { recipeOf } from './target.ts'
import { holdingValues } from './valuation.ts'

/** One of the two goals of a move. */
export interface Side {
  goalId: string
  book: Book
  desk: Desk
}

/** The day from which a goal's trades under way are over. Null if nothing is under way. */
export function calmFrom({ book, desk }: Side): Day | null {
  if (book.movements.length === 0) return null
  const days = book.movements.flatMap(({ orders }) =>
    orders.map(order => order.tradeOn)
  )
  // An order fills in the evening of its day.
  return addDays([desk.day, ...days].sort().at(-1)!, 1)
}

/**
 * Whether the daily run has valued both goals up to the same day, today or
 * yesterday. Otherwise a day's fee and gain would count twice or never.
 */
export function bringInStep(from: Side, to: Side): boolean {
  const { day, quotes } = from.desk
  const isNew = to.book.gains.length === 0 && to.book.holdings.length === 0
  if (isNew && from.book.valuedOn === day && to.book.valuedOn < day)
    passDay(to.book, { day, quotes, feeRate: 0n, interestRate: 0n })
  return (
    from.book.valuedOn === to.book.valuedOn &&
    from.book.valuedOn >= addDays(day, -1) &&
    // A correction made after the evening's run counts from tomorrow.
    [from, to].every(({ book }) => book.flows.every(flow => flow.date <= day))
  )
}

/** Carries a fraction of what has accrued over to the other goal, and gives how much. */
function carry(from: Accrual, to: Accrual, part: Money, whole: Money): bigint {
  const moved = whole === 0n ? from.exact : (from.exact * part) / whole
  from.exact -= moved
  from.carried -= moved
  to.exact += moved
  to.carried += moved
  return moved
}

/**
 * Moves the same fraction of each fund and of the crowns, at the latest prices.
 * The source must have nothing under way and be worth the amount. Gives the
 * movement of each goal.
 */
export function moveInKind(
  from: Side,
  to: Side,
  wanted: Money | 'all'
): [out: Movement, into: Movement] {
  const { quotes } = from.desk
  const worths = [...holdingValues(from.book, quotes), from.book.cash]
  const value = sum(worths)
  const amount = wanted === 'all' ? value : wanted
  const parts = amount === value ? worths : split(amount, worths)
  const funds = from.book.holdings.flatMap(({ isin, units }, at) => {
    const part = parts[at]!
    if (amount === value || (part > 0n && part === worths[at]))
      return { isin, units, amount: part }
    // Units worth whole haléře leave the rounding of both holdings as it was.
    const moved = unitsBought(part, quotes.get(isin)!.price)
    return part > 0n ? { isin, units: moved, amount: part } : []
  })
  const fee = carry(from.book.accrual, to.book.accrual, amount, value)
  const interest = carry(
    from.book.interestAccrual,
    to.book.interestAccrual,
    amount,
    value
  )
  if (holdsNothing(to.book)) to.book.alignedTo = recipeOf(to.desk.target)

  const start = ({ book, desk }: Side, other: Side, sign: bigint): Movement =>
    begin(book, desk, {
      amount,
      reason: {
        type: 'move',
        way: sign > 0n ? 'in' : 'out',
        otherGoalId: other.goalId,
        crowns: moneyText(parts.at(-1)!),
        fee: String(sign * fee),
        interest: String(sign * interest),
        valuedOn: book.valuedOn,
      },
    })
  const [out, into] = [start(from, to, -1n), start(to, from, 1n)]
  for (const fund of funds)
    post(from.book, from.desk, out, { kind: 'units_out', ...fund })
  post(from.book, from.desk, out, { kind: 'move_out', amount })
  post(to.book, to.desk, into, { kind: 'move_in', amount })
  for (const fund of funds)
    post(to.book, to.desk, into, { kind: 'units_in', ...fund })
  end(from.book, from.desk, out, 'done')
  end(to.book, to.desk, into, 'done')
  return [out, into]
}
