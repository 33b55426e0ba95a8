import { addDays, type Day } from '../calendar/days.ts'
import { type Balances, emptyBalances } from '../ledger/balances.ts'
import { type Entry, type EntryDraft, makeEntry } from '../ledger/entry.ts'
import type { Money } from '../money/amounts.ts'
import { max, sumBy } from '../money/decimal.ts'
import { type Accrual, newAccrual } from './fee.ts'
import { type ClosedMonth, type OpenMonth, recordEntry } from './history.ts'
import { type Movement, type Order, takesAll, takesMoney } from './movement.ts'
import { type Line, linesOf } from './planner.ts'
import type { Recipe, Target } from './target.ts'
import { goalValue, holdingValues, type Quotes } from './valuation.ts'

/** Everything that the rules need to know of one goal's money. */
export interface Book extends Balances, OpenMonth {
  /** The fee that it owes since the last charge. */
  accrual: Accrual
  /** The interest that it has earned since the last credit. */
  interestAccrual: Accrual
  /** The target that its holdings were last brought to, once it has had any. */
  alignedTo: Recipe | null
  /** What is under way, oldest first. */
  movements: Movement[]
}

/** What operations did to a book, for the caller to store. */
export interface Changes {
  entries: Entry[]
  movements: Set<Movement>
  orders: Set<Order>
  /** Those of `orders` that are new. */
  placed: Set<Order>
  months: ClosedMonth[]
}

/** The world as one operation on one goal sees it. */
export interface Desk {
  /** The date of what is booked. */
  day: Day
  /** The close that a new order gets. Orders for earlier days have been sent. */
  tradeOn: Day
  quotes: Quotes
  target: Target
  changes: Changes
  newId: () => string
  /** Marks its entries, so that a preview sells the right lots. */
  dipId?: string
}

export function newBook(createdOn: Day): Book {
  return {
    ...emptyBalances(),
    valuedOn: addDays(createdOn, -1),
    opening: 0n,
    gain: 0n,
    gains: [],
    flows: [],
    accrual: newAccrual(),
    interestAccrual: newAccrual(),
    alignedTo: null,
    movements: [],
  }
}

export function noChanges(): Changes {
  return {
    entries: [],
    movements: new Set(),
    orders: new Set(),
    placed: new Set(),
    months: [],
  }
}

export const isBlank = ({ movements, orders, months }: Changes): boolean =>
  movements.size + orders.size + months.length === 0

/** Books an entry of a movement. Refuses to overdraw the goal. */
export function post(
  book: Book,
  desk: Desk,
  movement: Movement,
  draft: EntryDraft
): void {
  const entry = makeEntry(draft, desk.day, movement.id)
  if (desk.dipId) entry.dipId = desk.dipId
  recordEntry(book, entry)
  if (book.cash < 0n)
    throw new RangeError(`A ${entry.kind} would leave negative cash`)
  desk.changes.entries.push(entry)
  desk.changes.movements.add(movement)
}

export function begin(
  book: Book,
  desk: Desk,
  part: Pick<Movement, 'amount' | 'reason'>,
  id: string = desk.newId()
): Movement {
  const movement: Movement = {
    id,
    type: part.reason.type,
    status: 'trading',
    createdOn: desk.day,
    postedOn: null,
    amount: part.amount,
    reserved: 0n,
    reason: part.reason,
    orders: [],
  }
  book.movements.push(movement)
  desk.changes.movements.add(movement)
  return movement
}

/** Ends a movement, which frees whatever cash was still reserved for it. */
export function end(
  book: Book,
  desk: Desk,
  movement: Movement,
  status: 'done' | 'cancelled'
): void {
  movement.status = status
  movement.reserved = 0n
  if (status === 'done') movement.postedOn ??= desk.day
  book.movements = book.movements.filter(open => open !== movement)
  desk.changes.movements.add(movement)
}

export function freeCash(book: Book): Money {
  return book.cash - sumBy(book.movements, movement => movement.reserved)
}

export const isClosing = (book: Book): boolean => book.movements.some(takesAll)

/** What can still be withdrawn: the value less all that is on its way out. */
export function available(book: Book, quotes: Quotes): Money {
  if (isClosing(book)) return 0n
  const leaving = sumBy(
    book.movements.filter(takesMoney),
    movement => movement.amount
  )
  return max(0n, goalValue(book, quotes) - leaving)
}

/** The goal's lines, without what open orders will sell or spend. */
export function freeLines(
  book: Book,
  { quotes, target }: Pick<Desk, 'quotes' | 'target'>,
  worths: readonly Money[] = holdingValues(book, quotes)
): Line[] {
  const values = new Map<string, Money>()
  book.holdings.forEach(({ isin }, index) => values.set(isin, worths[index]!))
  for (const { orders } of book.movements) {
    for (const { side, isin, amount, whole } of orders) {
      const value = values.get(isin)
      if (side === 'sell' && value !== undefined)
        values.set(isin, whole ? 0n : max(0n, value - amount))
    }
  }
  return linesOf(target, values, freeCash(book))
}
