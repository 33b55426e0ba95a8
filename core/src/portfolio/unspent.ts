import type { Money } from '../money/amounts.ts'
import { min, sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import { type Book, type Desk, end, freeLines } from './book.ts'
import type { Movement } from './movement.ts'
import { cancelQueued } from './orders.ts'
import { planSale, totalOf } from './planner.ts'

/** Makes a deposit's buys smaller by `amount`, each in proportion. */
function buyLess(
  book: Book,
  desk: Desk,
  deposit: Movement,
  amount: Money
): void {
  if (amount === deposit.reserved) {
    cancelQueued(desk, deposit)
    return end(book, desk, deposit, 'done')
  }
  deposit.reserved -= amount
  const sizes = split(
    deposit.reserved,
    deposit.orders.map(order => order.amount)
  )
  deposit.orders.forEach((order, index) => {
    order.amount = sizes[index]!
    desk.changes.orders.add(order)
  })
  desk.changes.movements.add(deposit)
}

/** What a withdrawal would take from the goal's crowns, had these deposits been invested. */
function partInCrowns(
  book: Book,
  desk: Desk,
  deposits: Movement[],
  amount: Money
): Money {
  const buys = deposits.flatMap(deposit => deposit.orders)
  const lines = freeLines(book, desk).map(line => ({
    ...line,
    value:
      line.value +
      sumBy(buys, buy => (buy.isin === line.isin ? buy.amount : 0n)),
  }))
  const sales = planSale(min(amount, totalOf(lines)), lines)
  return -(sales.find(sale => sale.isin === null)?.amount ?? 0n)
}

/**
 * Pays a withdrawal from deposits whose buys are still queued, newest first,
 * so that nothing is bought only to be sold.
 */
export function reserveUnspent(
  book: Book,
  desk: Desk,
  withdrawal: Movement
): void {
  const deposits = book.movements.filter(
    ({ type, orders }) =>
      type === 'deposit' && orders.every(order => order.tradeOn >= desk.tradeOn)
  )
  if (deposits.length === 0) return
  withdrawal.reserved = partInCrowns(book, desk, deposits, withdrawal.amount)
  for (const deposit of deposits.reverse()) {
    const taken = min(withdrawal.amount - withdrawal.reserved, deposit.reserved)
    if (taken === 0n) continue
    buyLess(book, desk, deposit, taken)
    withdrawal.reserved += taken
  }
}
