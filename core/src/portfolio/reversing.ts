import { type Money, moneyText } from '../money/amounts.ts'
import { min, sum } from '../money/decimal.ts'
import { available, type Book, type Desk, end } from './book.ts'
import { isSent, type Movement, type Order } from './movement.ts'
import { cancelQueued, place } from './orders.ts'
import { reverseDeposit } from './withdrawing.ts'

interface Goal {
  book: Book
  desk: Desk
}

export interface Reversal {
  /** The id of the movement in the goal that got the deposit. */
  id?: string
  /** What the bank took back. */
  deposit: Money
  /** What is to be taken now, if that is not all of it. */
  amount?: Money
  /** For a chargeback. */
  account?: 'acquirer'
  /** For a payment that several goals shared: what each got, in their order. */
  got?: readonly Money[]
  /** Whether a withdrawal is past calling off. */
  stands: (withdrawal: Movement) => boolean
}

/** What one goal gives towards a reversal. */
export interface Part<G> {
  goal: G
  amount: Money
  calledOff: Movement[]
  /** Those withdrawals' sales that the market already has. */
  sent: Order[]
}

/** Calls off withdrawals, the newest first, until the goal can spare `wanted`. */
function makeRoom(part: Part<Goal>, wanted: Money, { stands }: Reversal): void {
  const { book, desk } = part.goal
  for (const movement of book.movements.toReversed()) {
    if (available(book, desk.quotes) >= wanted) break
    if (movement.reason.type !== 'withdrawal' || stands(movement)) continue
    // Its goal has ended, so whatever the reversal left would be stranded there.
    if (movement.reason.ofCorrection) continue
    part.sent.push(
      ...movement.orders.filter(order => isSent(order, desk.tradeOn))
    )
    cancelQueued({ ...desk, tradeOn: '' }, movement)
    movement.reason.calledOff = true
    movement.postedOn = desk.day
    end(book, desk, movement, 'cancelled')
    part.calledOff.push(movement)
  }
}

function take(
  { goal: { book, desk }, amount, sent }: Part<Goal>,
  { deposit, account }: Reversal,
  id?: string
): void {
  const movement = reverseDeposit(book, desk, amount, id, account)
  if (amount !== deposit)
    Object.assign(movement.reason, { deposit: moneyText(deposit) })
  if (sent.length === 0) return
  // Sales past their cut-off must still happen, so they pay the reversal instead.
  cancelQueued(desk, movement)
  for (const order of sent)
    place({ ...desk, tradeOn: order.tradeOn }, movement, order)
}

/**
 * Takes a reversed deposit out of a client's goals, those that got it first.
 * Their withdrawals give way, then the other goals pay, then their
 * withdrawals give way. The first goal is asked for the rest, which is owed.
 */
export function takeBack<G extends Goal>(
  goals: G[],
  reversal: Reversal
): Part<G>[] {
  const { deposit, amount = deposit, id } = reversal
  const parts = goals.map((goal): Part<G> => ({
    goal,
    amount: 0n,
    calledOff: [],
    sent: [],
  }))
  const lacking = (): Money => amount - sum(parts.map(part => part.amount))
  function ask(
    part: Part<G>,
    before: 'makeRoom' | 'nothing',
    more: Money = lacking()
  ): void {
    const wanted = part.amount + more
    if (before === 'makeRoom') makeRoom(part, wanted, reversal)
    part.amount = min(wanted, available(part.goal.book, part.goal.desk.quotes))
  }
  const [first, ...others] = parts as [Part<G>, ...Part<G>[]]
  reversal.got?.forEach((own, at) => ask(parts[at]!, 'makeRoom', own))
  ask(first, reversal.got ? 'nothing' : 'makeRoom')
  for (const part of others) ask(part, 'nothing')
  for (const part of parts) ask(part, 'makeRoom')
  first.amount += lacking()
  const giving = parts.filter(
    part => part.amount > 0n || part.calledOff.length > 0
  )
  for (const part of giving)
    take(part, reversal, part === first ? id : undefined)
  return giving
}
