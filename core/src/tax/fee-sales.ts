import {
  addDays,
  type Day,
  daysBetween,
  lastDayOf,
  monthOf,
} from '../calendar/days.ts'
import { unitsOf } from '../ledger/balances.ts'
import {
  crowns,
  type Money,
  type Share,
  unitsToRaise,
} from '../money/amounts.ts'
import { min } from '../money/decimal.ts'
import { freeCash, freeLines } from '../portfolio/book.ts'
import { ACCRUAL_PER_HALER } from '../portfolio/fee.ts'
import { planSale, totalOf } from '../portfolio/planner.ts'
import type { Rehearsed } from '../portfolio/rehearsal.ts'
import type { LotEntry } from './lots.ts'

/** The last day of the month that the day after this one is in. */
const nextMonthEnd = (day: Day): Day => lastDayOf(monthOf(addDays(day, 1)))

/** Each month's fee leaves a little less to charge the next one on. */
function feesUntil(
  { book }: Rehearsed,
  total: Money,
  rate: Share,
  until: Day
): Money {
  let funds = total - freeCash(book)
  let [fees, accrued] = [0n, book.accrual.exact]
  for (let day = book.valuedOn, end; (end = nextMonthEnd(day)) <= until;) {
    const days = BigInt(daysBetween(day, end))
    const fee = (accrued + funds * rate * days) / ACCRUAL_PER_HALER
    funds -= min(funds, (fee * funds) / total)
    fees += fee
    accrued = 0n
    day = end
  }
  // Rounding, and sales that wait for a trading day, must not take her over the limit.
  return fees === 0n ? 0n : fees + fees / 2000n + crowns(1)
}

/**
 * What a goal would sell, at unchanged prices, for the fees of the months that
 * end by `until`. All is dated as the first is, when the fewest lots are exempt.
 */
export function feeSales(goal: Rehearsed, rate: Share, until: Day): LotEntry[] {
  const { book, desk } = goal
  const lines = freeLines(book, desk)
  const total = totalOf(lines)
  const fees = total && min(total, feesUntil(goal, total, rate, until))
  if (fees === 0n) return []
  const first = addDays(nextMonthEnd(book.valuedOn), 1)
  const date = first > desk.tradeOn ? first : desk.tradeOn
  return planSale(fees, lines).flatMap(({ isin, amount }): LotEntry[] => {
    if (isin === null) return []
    const wanted = unitsToRaise(-amount, desk.quotes.get(isin)!.price)
    const units = min(wanted, unitsOf(book, isin))
    return [
      { kind: 'sell', isin, dipId: desk.dipId, date, units, amount: -amount },
    ]
  })
}
