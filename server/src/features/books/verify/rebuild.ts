import { addDays, type Day } from '@autoinvest/core/calendar/days'
import type { Entry } from '@autoinvest/core/ledger/entry'
import type { Money, Share } from '@autoinvest/core/money/amounts'
import { max } from '@autoinvest/core/money/decimal'
import { type Book, newBook } from '@autoinvest/core/portfolio/book'
import { passDay, type PastDay } from '@autoinvest/core/portfolio/day'
import {
  type ClosedMonth,
  closeMonth,
  recordEntry,
} from '@autoinvest/core/portfolio/history'
import type { Movement } from '@autoinvest/core/portfolio/movement'

/** A goal as its entries and the frozen markets give it. No fee is ever taken from its accrual. */
export interface Rebuilt {
  book: Book
  months: ClosedMonth[]
  /** Each day on which it had funds: their value, and the fee that accrued. */
  feeDays: { day: Day; value: Money; accrued: bigint }[]
  /** Each day with a rate on crowns: the most that it had of them that day. */
  interestDays: { day: Day; crowns: Money; rate: Share }[]
}

/** Lives a goal's days again up to `valuedOn`, from its entries in order of date. */
export async function rebuild(
  entries: AsyncIterable<Entry>,
  valuedOn: Day,
  markets: ReadonlyMap<Day, PastDay>,
  movements: readonly Pick<Movement, 'id' | 'reason'>[]
): Promise<Rebuilt> {
  const rebuilt: Rebuilt = {
    book: newBook(valuedOn),
    months: [],
    feeDays: [],
    interestDays: [],
  }
  const { book, months, feeDays } = rebuilt
  let day: Day | undefined
  let crowns = 0n

  let isMonthOver = false
  // A move may come after its own day's run, and says so.
  const valuedBefore = new Map(
    movements.flatMap(({ id, reason }) =>
      reason.type === 'move' ? [[id, reason.valuedOn]] : []
    )
  )

  function closeIfOver(): void {
    const month = isMonthOver && closeMonth(book)
    if (month) months.push(month)
    isMonthOver = false
  }

  function valueDaysBefore(end: Day): void {
    while (day !== undefined && day < end && day <= valuedOn) {
      closeIfOver()
      const market = markets.get(day)
      if (!market) throw new RangeError(`${day} has no frozen market`)
      const { exact, valueDays } = book.accrual
      passDay(book, market)
      const value = book.accrual.valueDays - valueDays
      if (value > 0n)
        feeDays.push({ day, value, accrued: book.accrual.exact - exact })
      if (crowns > 0n && market.interestRate > 0n)
        rebuilt.interestDays.push({ day, crowns, rate: market.interestRate })
      crowns = book.cash
      day = addDays(day, 1)
      isMonthOver = day.endsWith('-01') && day <= valuedOn
    }
  }

  for await (const entry of entries) {
    day ??= entry.date
    const isLate = valuedBefore.get(entry.movementId) === entry.date
    valueDaysBefore(isLate ? addDays(entry.date, 1) : entry.date)
    if (entry.date === day) closeIfOver()
    recordEntry(book, entry)
    crowns = max(crowns, book.cash)
  }
  valueDaysBefore(addDays(valuedOn, 1))
  return rebuilt
}
