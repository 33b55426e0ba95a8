import {
  type Money,
  parsePrice,
  type Units,
  unitsText,
  worth,
} from '../money/amounts.ts'
import type { Holding } from '../ledger/balances.ts'
import { begin, type Book, type Desk, end, post } from './book.ts'
import { takesAll } from './movement.ts'
import { cancelQueued, dropOrder, place } from './orders.ts'
import { type Split, unitsAfter } from './splits.ts'
import type { Recipe } from './target.ts'
import type { Quotes } from './valuation.ts'

/** The fund's units become those of another, which may be the same one under a new ISIN. */
export interface Merger extends Split {
  kind: 'merger'
  into: string
  /** Each model's id, and that of its version with the other fund. */
  models: Record<string, string>
}

/** The fund pays `close` for each unit, in its own currency. `into` takes its place in the models. */
export interface Closure {
  kind: 'closure'
  isin: string
  into: string
  close: string
}

/** The end of a fund. */
export type FundEvent = Merger | Closure

export const paidFor = (
  units: Units,
  { isin, close }: Closure,
  quotes: Quotes
): Money => worth(units, parsePrice(close) * quotes.get(isin)!.rate)

function exchange(book: Book, desk: Desk, held: Holding, merger: Merger): void {
  const { isin, units, cost: amount } = held
  const { into } = merger
  const after = unitsAfter(units, merger)
  const movement = begin(book, desk, {
    amount: 0n,
    reason: {
      type: 'merger',
      isin,
      into,
      unitsBefore: unitsText(units),
      unitsAfter: unitsText(after),
    },
  })
  // Out and in at what the units cost, which carries that over and leaves the crowns alone.
  post(book, desk, movement, { kind: 'merged_out', amount, isin, units })
  post(book, desk, movement, {
    kind: 'merged_in',
    amount,
    isin: into,
    units: after,
  })
  end(book, desk, movement, 'done')
}

function redeem(book: Book, desk: Desk, held: Holding, closure: Closure): void {
  const { isin, units } = held
  const amount = paidFor(units, closure, desk.quotes)
  const reason = { type: 'closure', isin, units: unitsText(units) } as const
  const movement = begin(book, desk, { amount, reason })
  post(book, desk, movement, { kind: 'redemption', amount, isin, units })
  end(book, desk, movement, 'done')
}

/** Open orders follow a merger. After a closure, their crowns are planned for afresh. */
function redirectOrders(book: Book, desk: Desk, event: FundEvent): void {
  for (const movement of book.movements) {
    const orders = movement.orders.filter(order => order.isin === event.isin)
    if (orders.length === 0) continue
    const sells = movement.orders.some(order => order.side === 'sell')
    // Its buys are sized by its sales, so it cannot lose a part.
    if (movement.type === 'rebalance' && sells) {
      const hasSold = movement.reserved > 0n
      cancelQueued({ ...desk, tradeOn: '' }, movement)
      end(book, desk, movement, hasSold ? 'done' : 'cancelled')
      continue
    }
    for (const order of orders) {
      dropOrder(desk, movement, order)
      if (event.kind === 'closure') {
        if (order.side === 'buy') movement.reserved -= order.amount
      } else {
        place({ ...desk, tradeOn: order.tradeOn }, movement, {
          ...order,
          isin: event.into,
          whole: takesAll(movement),
        })
      }
    }
  }
}

/** A goal that was in line with the old model is in line with the new, so nothing is traded. */
function followModels(book: Book, desk: Desk, { models }: Merger): void {
  const follow = (recipe: Recipe | null): Recipe | null =>
    recipe && { ...recipe, modelId: models[recipe.modelId] ?? recipe.modelId }
  book.alignedTo = follow(book.alignedTo)
  for (const movement of book.movements) {
    if (movement.reason.type !== 'rebalance') continue
    movement.reason.to = follow(movement.reason.to)
    desk.changes.movements.add(movement)
  }
}

/** Takes a fund that has ended out of a goal, before the day's trades. */
export function applyFundEvent(book: Book, desk: Desk, event: FundEvent): void {
  const held = book.holdings.find(own => own.isin === event.isin)
  if (event.kind === 'merger') {
    if (held) exchange(book, desk, held, event)
    followModels(book, desk, event)
  } else if (held) {
    redeem(book, desk, held, event)
  }
  redirectOrders(book, desk, event)
}
