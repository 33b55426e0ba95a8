import { type Day, monthOf } from '../calendar/days.ts'
import { TERMS } from '../ledger/terms.ts'
import {
  type Money,
  moneyText,
  type Share,
  shareText,
} from '../money/amounts.ts'
import { max } from '../money/decimal.ts'
import { begin, type Book, type Desk, end, post } from './book.ts'
import {
  ACCRUAL_PER_HALER,
  accrue,
  carriedOver,
  feeBasis,
  feeDue,
  newAccrual,
} from './fee.ts'

/** The yearly rate on crowns from a day on, as a fraction. */
export interface DatedRate {
  date: Day
  rate: Share
}

/** The highest rate that is taken for meant, and not for a percentage. */
export const MAX_INTEREST: Share = 200_000n

/** From rates that are oldest first. It is 0 before the first. */
export const rateOn = (rates: readonly DatedRate[], day: Day): Share =>
  rates.findLast(({ date }) => date <= day)?.rate ?? 0n

/**
 * The crowns that nothing had reserved on a day. A run may come late, so what
 * has arrived or been reserved since is left out.
 */
function freeCashOn(book: Book, day: Day): Money {
  let free = book.cash
  for (const { date, term, amount } of book.flows)
    if (date > day && TERMS[term].sign > 0n && amount > 0n) free -= amount
  for (const { createdOn, reserved } of book.movements)
    if (createdOn <= day) free -= reserved
  return max(0n, free)
}

export function accrueInterest(book: Book, day: Day, rate: Share): void {
  if (rate > 0n && book.cash > 0n)
    accrue(book.interestAccrual, freeCashOn(book, day), rate)
}

export const interestDue = (book: Book): Money => feeDue(book.interestAccrual)

/** Pays the accrued interest into the goal, carries the fraction of a haléř, and gives the amount. */
export function creditInterest(book: Book, desk: Desk, final: boolean): Money {
  const amount = interestDue(book)
  if (amount === 0n) return 0n
  const { exact, carried, days } = book.interestAccrual
  const { averageValue, rate } = feeBasis(book.interestAccrual)
  const fromElsewhere = carriedOver(book.interestAccrual)
  book.interestAccrual = newAccrual(exact % ACCRUAL_PER_HALER)
  const movement = begin(book, desk, {
    amount,
    reason: {
      type: 'interest',
      month: monthOf(desk.day),
      days,
      averageValue: moneyText(averageValue),
      rate: shareText(rate),
      final,
      ...fromElsewhere,
      earned: String(exact - carried),
      until: book.valuedOn,
    },
  })
  post(book, desk, movement, { kind: 'interest', amount })
  end(book, desk, movement, 'done')
  return amount
}
