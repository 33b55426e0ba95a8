import type { Money, Share } from '../money/amounts.ts'
import { type Book, type Desk, noChanges } from './book.ts'
import { trade } from './day.ts'
import { rebalance } from './investing.ts'
import type { Movement, Order } from './movement.ts'
import { requestWithdrawal } from './withdrawing.ts'

// These run the real operations on a book that is then thrown away.

/** A withdrawal may wait for a deposit's buys, sell them, and then settle. */
const ROUNDS = 3

/** Completes all that is under way as if prices stood still until `desk.tradeOn`. */
export function fillAtOnce(book: Book, desk: Desk): void {
  if (book.movements.length === 0) return
  const due = book.movements.flatMap(({ orders }) =>
    orders.map(order => order.tradeOn)
  )
  const day = [desk.tradeOn, ...due].sort().at(-1)!
  const quotes = new Map(
    [...desk.quotes].map(([isin, quote]) => [isin, { ...quote, date: day }])
  )
  for (let round = 0; round < ROUNDS; round++)
    trade(book, { ...desk, day, quotes }, 0n)
}

export interface Rehearsed {
  book: Book
  desk: Desk
}

/** A copy of a goal once a withdrawal, if above 0, and all else under way have filled. */
export function rehearseWithdrawal(goal: Rehearsed, amount: Money): Rehearsed {
  const book = structuredClone(goal.book)
  const desk = { ...goal.desk, changes: noChanges() }
  if (amount > 0n) requestWithdrawal(book, desk, amount)
  fillAtOnce(book, desk)
  return { book, desk }
}

/** The rebalance that `desk.target` would bring, once open orders have filled. */
export function rehearseRebalance(
  book: Book,
  desk: Desk,
  threshold: Share
): Movement | null {
  fillAtOnce(book, desk)
  return rebalance(book, desk, threshold)
}

export const ordersOf = (
  { changes }: Desk,
  movement: Movement | null
): Order[] =>
  [...changes.orders].filter(
    order => order.movementId === movement?.id && order.status !== 'rejected'
  )
