import { unitsOf } from '../ledger/balances.ts'
import {
  type Share,
  unitsBought,
  unitsToRaise,
  WHOLE,
  worth,
} from '../money/amounts.ts'
import { min, sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import { type Book, type Desk, post } from './book.ts'
import {
  isSent,
  type Movement,
  type Order,
  type OrderReason,
  takesMoney,
} from './movement.ts'
import type { Quote } from './valuation.ts'

function reasonFor({ reason }: Movement): OrderReason {
  if (reason.type === 'rebalance')
    return reason.cause === 'idle_cash' ? 'deposit' : 'rebalance'
  return reason.type === 'deposit' || reason.type === 'fee'
    ? reason.type
    : 'withdrawal'
}

export function place(
  desk: Desk,
  movement: Movement,
  {
    isin,
    side,
    amount,
    units = null,
    whole = false,
  }: Pick<Order, 'isin' | 'side' | 'amount'> &
    Partial<Pick<Order, 'units' | 'whole'>>
): void {
  const order: Order = {
    id: desk.newId(),
    movementId: movement.id,
    isin,
    side,
    reason: reasonFor(movement),
    amount,
    units,
    whole,
    tradeOn: desk.tradeOn,
    status: 'open',
    fill: null,
  }
  movement.orders.push(order)
  desk.changes.placed.add(order)
  desk.changes.orders.add(order)
}

function close(
  desk: Desk,
  movement: Movement,
  order: Order,
  fill: Quote | null
): void {
  order.status = fill ? 'filled' : 'rejected'
  order.fill = fill
  movement.orders = movement.orders.filter(open => open !== order)
  desk.changes.orders.add(order)
  desk.changes.movements.add(movement)
}

/** Gives up an order that cannot fill, even after its cut-off. */
export const dropOrder = (desk: Desk, movement: Movement, order: Order): void =>
  close(desk, movement, order, null)

/** Withdraws a movement's orders if none has passed its cut-off. */
export function cancelQueued(desk: Desk, movement: Movement): boolean {
  if (movement.orders.some(order => isSent(order, desk.tradeOn))) return false
  for (const order of movement.orders) close(desk, movement, order, null)
  return true
}

function sell(
  book: Book,
  desk: Desk,
  movement: Movement,
  order: Order,
  quote: Quote,
  cost: Share
): void {
  const price = (quote.price * (WHOLE - cost)) / WHOLE
  const owned = unitsOf(book, order.isin)
  const takesAll =
    order.whole || (order.units === null && order.amount >= worth(owned, price))
  const units = takesAll
    ? owned
    : min(owned, order.units ?? unitsToRaise(order.amount, price))
  if (units === 0n) return close(desk, movement, order, null)
  order.units = units
  order.amount = worth(units, price)
  post(book, desk, movement, {
    kind: 'sell',
    amount: order.amount,
    isin: order.isin,
    units,
  })
  movement.reserved += order.amount
  close(desk, movement, order, quote)
}

function buy(
  book: Book,
  desk: Desk,
  movement: Movement,
  order: Order,
  quote: Quote,
  cost: Share
): void {
  if (order.amount === 0n) return close(desk, movement, order, null)
  order.units = unitsBought(
    order.amount,
    (quote.price * (WHOLE + cost)) / WHOLE
  )
  post(book, desk, movement, {
    kind: 'buy',
    amount: order.amount,
    isin: order.isin,
    units: order.units,
  })
  movement.reserved -= order.amount
  close(desk, movement, order, quote)
}

/** Sizes a rebalance's buys to what its sales really brought. */
function resizeBuys(desk: Desk, movement: Movement): void {
  const planned = movement.orders.map(order => order.amount)
  const bought = sumBy(movement.orders, order => order.amount)
  if (bought === 0n) return
  // Where it moves money into cash, the buys get only their part.
  const budget = (movement.reserved * bought) / movement.amount
  const sizes = split(budget, planned)
  movement.orders.forEach((order, index) => {
    order.amount = sizes[index]!
    desk.changes.orders.add(order)
  })
  movement.reserved = budget
}

/**
 * A buy of an unapproved fund waits. It gives its cash back once the target
 * has done without the fund, or when money must leave the goal.
 */
function dropIfNeeded(
  book: Book,
  desk: Desk,
  movement: Movement,
  order: Order
): void {
  const isWanted = desk.target.funds.some(({ isin }) => isin === order.isin)
  const isNeeded = book.movements.some(
    other =>
      takesMoney(other) && other.type !== 'fee' && other.status === 'trading'
  )
  if (isWanted && !isNeeded) return
  movement.reserved -= order.amount
  close(desk, movement, order, null)
}

/**
 * Fills the orders whose fund has a close and a rate of this very day; the rest roll on.
 * `cost` is what each trade loses to the spread, which only a backtest sets.
 */
export function fillOrders(
  book: Book,
  desk: Desk,
  movement: Movement,
  cost: Share
): void {
  const fill = (side: Order['side'], trade: typeof buy): void => {
    for (const order of movement.orders) {
      const quote = desk.quotes.get(order.isin)
      if (order.side !== side || order.tradeOn > desk.day) continue
      if (side === 'buy' && quote?.unapproved)
        dropIfNeeded(book, desk, movement, order)
      else if (quote?.date === desk.day && !quote.awaitsRate)
        trade(book, desk, movement, order, quote, cost)
    }
  }
  const isSelling = (): boolean =>
    movement.orders.some(order => order.side === 'sell')
  if (isSelling()) {
    fill('sell', sell)
    if (isSelling()) return
    const raised = movement.reserved
    resizeBuys(desk, movement)
    if (movement.type === 'rebalance') movement.amount = raised
  }
  fill('buy', buy)
}
