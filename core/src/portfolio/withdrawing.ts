import { holdsNothing } from '../ledger/balances.ts'
import { type Money, moneyText } from '../money/amounts.ts'
import { min } from '../money/decimal.ts'
import {
  available,
  begin,
  type Book,
  type Desk,
  end,
  freeCash,
  isClosing,
  post,
} from './book.ts'
import { reinvest } from './investing.ts'
import { type Movement, type MovementType, takesAll } from './movement.ts'
import { cancelQueued } from './orders.ts'
import { raise, settle, sweepIntoClosing } from './raising.ts'
import { reserveUnspent } from './unspent.ts'

function stopQueued(book: Book, desk: Desk, types: MovementType[]): void {
  for (const movement of book.movements) {
    if (types.includes(movement.type) && cancelQueued(desk, movement)) {
      // A deposit stays a deposit without its buys.
      end(
        book,
        desk,
        movement,
        movement.type === 'deposit' ? 'done' : 'cancelled'
      )
    }
  }
}

/** Reserves the money and orders the sales. The caller checks `available`. */
export function requestWithdrawal(
  book: Book,
  desk: Desk,
  wanted: Money | 'all',
  id?: string,
  fromCrowns: boolean = false
): Movement {
  const all = wanted === 'all'
  const amount = all ? available(book, desk.quotes) : wanted
  stopQueued(book, desk, all ? ['rebalance', 'deposit'] : ['rebalance'])
  const reason = {
    type: 'withdrawal',
    all,
    asked: moneyText(amount),
    feeTaken: '0.00',
  } as const
  const movement = begin(book, desk, { amount, reason }, id)
  if (!all && fromCrowns) movement.reserved = min(amount, freeCash(book))
  else if (!all) reserveUnspent(book, desk, movement)
  raise(book, desk, movement)
  return movement
}

/** Books the payout of a withdrawal that is `ready`. */
export function payOut(book: Book, desk: Desk, withdrawal: Movement): void {
  if (withdrawal.status !== 'ready')
    throw new RangeError('The withdrawal has not been sold yet')
  if (withdrawal.amount > 0n)
    post(book, desk, withdrawal, { kind: 'payout', amount: withdrawal.amount })
  end(book, desk, withdrawal, 'done')
}

/**
 * Calls a withdrawal off and puts its cash back to work. Answers false, and
 * changes nothing, while one of its sales is with the market.
 */
export function cancelWithdrawal(
  book: Book,
  desk: Desk,
  withdrawal: Movement
): boolean {
  if (!cancelQueued(desk, withdrawal)) return false
  const { reserved } = withdrawal
  withdrawal.postedOn = desk.day
  end(book, desk, withdrawal, 'cancelled')
  if (!takesAll(withdrawal) && isClosing(book)) sweepIntoClosing(book, desk)
  else reinvest(book, desk, reserved)
  return true
}

/** Takes back a deposit that the bank has reversed, selling units if needed. */
export function reverseDeposit(
  book: Book,
  desk: Desk,
  amount: Money,
  id?: string,
  account?: 'acquirer'
): Movement {
  stopQueued(book, desk, ['rebalance', 'deposit'])
  const movement = begin(
    book,
    desk,
    { amount, reason: { type: 'reversal', asked: moneyText(amount), account } },
    id
  )
  // An empty goal may be one that the daily run no longer visits.
  if (holdsNothing(book)) settle(book, desk, movement)
  else raise(book, desk, movement)
  return movement
}
