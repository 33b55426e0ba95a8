import { monthOf } from '../calendar/days.ts'
import { type Money, moneyText, shareText } from '../money/amounts.ts'
import { min } from '../money/decimal.ts'
import {
  begin,
  type Book,
  type Desk,
  end,
  freeCash,
  freeLines,
  isClosing,
  post,
} from './book.ts'
import {
  ACCRUAL_PER_HALER,
  carriedOver,
  feeBasis,
  feeDue,
  newAccrual,
} from './fee.ts'
import { creditInterest } from './interest.ts'
import { type Movement, takesAll, takesMoney } from './movement.ts'
import { dropOrder, place } from './orders.ts'
import { type Line, planSale, totalOf } from './planner.ts'
import { holdingValue, type Quotes } from './valuation.ts'

/** Hands all free cash to the withdrawal that is closing the goal. */
export function sweepIntoClosing(book: Book, desk: Desk): void {
  const closing = book.movements.find(takesAll)
  const cash = freeCash(book)
  if (!closing || cash === 0n) return
  closing.reserved += cash
  if (closing.status === 'ready') closing.amount = closing.reserved
  desk.changes.movements.add(closing)
}

/** Tells the funds whose close has not come when others' has. */
function unpricedAt(quotes: Quotes): (isin: string | null) => boolean {
  let newest = ''
  for (const { date } of quotes.values()) if (date > newest) newest = date
  return isin => isin !== null && (quotes.get(isin)?.date ?? newest) < newest
}

/** The lines with nothing in the unpriced funds, if the rest can cover `wanted`. */
function pricedLines(lines: Line[], desk: Desk, wanted: Money): Line[] | null {
  const isUnpriced = unpricedAt(desk.quotes)
  const priced = lines.map(line =>
    isUnpriced(line.isin) ? { ...line, value: 0n } : line
  )
  return totalOf(priced) >= wanted ? priced : null
}

/** Gives up the sales that wait for a price, if the goal's other funds can stand in. */
export function sellAroundUnpriced(
  book: Book,
  desk: Desk,
  movement: Movement
): void {
  if (takesAll(movement) || movement.orders.length === 0) return
  const isUnpriced = unpricedAt(desk.quotes)
  const isStuck = movement.orders.every(
    order => order.tradeOn <= desk.day && isUnpriced(order.isin)
  )
  const lacking = movement.amount - movement.reserved
  if (!isStuck || !pricedLines(freeLines(book, desk), desk, lacking)) return
  for (const order of movement.orders) dropOrder(desk, movement, order)
}

/** Sets cash aside and orders sales for what a movement still lacks. */
export function raise(book: Book, desk: Desk, movement: Movement): void {
  if (takesAll(movement)) {
    sweepIntoClosing(book, desk)
    for (const holding of book.holdings) {
      const amount = holdingValue(holding, desk.quotes)
      place(desk, movement, {
        isin: holding.isin,
        side: 'sell',
        amount,
        whole: true,
      })
    }
    return
  }
  const lines = freeLines(book, desk)
  const wanted = min(movement.amount - movement.reserved, totalOf(lines))
  if (wanted <= 0n) return
  for (const { isin, amount } of planSale(
    wanted,
    pricedLines(lines, desk, wanted) ?? lines
  )) {
    if (isin === null) movement.reserved -= amount
    else place(desk, movement, { isin, side: 'sell', amount: -amount })
  }
  desk.changes.movements.add(movement)
}

/** Turns the accrual into a charge, keeping the fraction of a haléř. */
function beginFee(book: Book, desk: Desk, final: boolean): Movement | null {
  const { accrual } = book
  const amount = feeDue(accrual)
  const { averageValue, rate } = feeBasis(accrual)
  book.accrual = newAccrual(accrual.exact % ACCRUAL_PER_HALER)
  if (amount === 0n) return null
  return begin(book, desk, {
    amount,
    reason: {
      type: 'fee',
      month: monthOf(desk.day),
      days: accrual.days,
      averageValue: moneyText(averageValue),
      rate: shareText(rate),
      final,
      ...carriedOver(accrual),
    },
  })
}

export function chargeMonthlyFee(book: Book, desk: Desk): void {
  if (book.holdings.length === 0 && freeCash(book) === 0n) return
  const fee = beginFee(book, desk, false)
  if (fee) raise(book, desk, fee)
}

/** What cannot be collected goes back into the accrual. */
function collectFee(book: Book, desk: Desk, fee: Movement): Money {
  const amount = min(fee.amount, fee.reserved)
  const unpaid = (fee.amount - amount) * ACCRUAL_PER_HALER
  book.accrual.exact += unpaid
  book.accrual.carried += unpaid
  fee.amount = amount
  if (amount > 0n) post(book, desk, fee, { kind: 'fee', amount })
  end(book, desk, fee, amount > 0n ? 'done' : 'cancelled')
  return amount
}

/** With no units left to sell for it later, the fee is settled now. */
function collectLastFee(book: Book, desk: Desk, withdrawal: Movement): Money {
  const fee = beginFee(book, desk, true)
  if (!fee) return 0n
  raise(book, desk, fee)
  const borne = min(fee.amount - fee.reserved, withdrawal.reserved)
  withdrawal.reserved -= borne
  fee.reserved += borne
  collectFee(book, desk, fee)
  return borne
}

const isInvesting = (book: Book): boolean =>
  book.movements.some(
    movement => !takesMoney(movement) && movement.status === 'trading'
  )

/** Completes a fee, withdrawal or reversal with no open order, or sells more for it. */
export function settle(book: Book, desk: Desk, movement: Movement): void {
  raise(book, desk, movement)
  const lacks = takesAll(movement) || movement.reserved < movement.amount
  if (movement.orders.length > 0 || (lacks && isInvesting(book))) return

  if (movement.reason.type === 'withdrawal') {
    const interest = takesAll(movement) ? creditInterest(book, desk, true) : 0n
    if (interest > 0n) {
      movement.reason.interestAdded = moneyText(interest)
      sweepIntoClosing(book, desk)
    }
    // Of two withdrawals that empty a goal together, the closing one pays the fee.
    const isLast = takesAll(movement) || !isClosing(book)
    if (isLast && book.holdings.length === 0 && !isInvesting(book)) {
      movement.reason.feeTaken = moneyText(collectLastFee(book, desk, movement))
    }
    movement.amount = takesAll(movement)
      ? movement.reserved
      : min(movement.amount, movement.reserved)
    movement.reserved = movement.amount
    movement.status = 'ready'
    desk.changes.movements.add(movement)
  } else if (movement.type === 'fee') {
    collectFee(book, desk, movement)
  } else {
    const owed = movement.amount - min(movement.amount, movement.reserved)
    movement.amount -= owed
    const { reason, amount } = movement
    const payee = reason.type === 'reversal' ? reason.account : undefined
    if (amount > 0n)
      post(book, desk, movement, { kind: 'reversal', amount, payee })
    if (owed > 0n)
      post(book, desk, movement, { kind: 'shortfall', amount: owed, payee })
    end(book, desk, movement, 'done')
  }
}
