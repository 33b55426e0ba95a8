import type { Day } from '@autoinvest/core/calendar/days'
import {
  type Money,
  moneyText,
  parseMoney,
  parseShare,
} from '@autoinvest/core/money/amounts'
import { abs, max, min, sumBy } from '@autoinvest/core/money/decimal'
import type { Book } from '@autoinvest/core/portfolio/book'
import { ACCRUAL_PER_HALER } from '@autoinvest/core/portfolio/fee'
import type { Movement } from '@autoinvest/core/portfolio/movement'

import type { Rebuilt } from './rebuild.ts'

/** What some days earned, unrounded, and the least and most that the sum of their crowns can be. */
interface Period {
  name: string
  until: Day
  days: number
  earned: bigint
  crownDays: [least: Money, most: Money]
}

/**
 * The ledger knows each day's crowns and not how many were reserved, so it
 * limits the crowns that earned. The frozen rates must then give the interest.
 */
function fits(period: Period, known: Rebuilt['interestDays']): boolean {
  const {
    days,
    earned,
    crownDays: [least, most],
  } = period
  if (days === 0) return earned === 0n && most === 0n
  if (days > known.length) return false
  const rates = known.map(day => day.rate)
  return (
    least <= sumBy(known, day => day.crowns) &&
    earned <= sumBy(known, day => day.crowns * day.rate) &&
    earned >= least * rates.reduce(min) &&
    earned <= most * rates.reduce(max)
  )
}

/** All that was earned is credited or still accrued, and each period agrees with the ledger. */
export function interestDifferences(
  book: Book,
  movements: readonly Pick<Movement, 'reason'>[],
  rebuilt: Rebuilt
): string[] {
  const found: string[] = []
  const periods: Period[] = []
  for (const { reason } of movements) {
    if (reason.type !== 'interest') continue
    const name = `the working of the interest for ${reason.month}`
    const [earned, days] = [BigInt(reason.earned), BigInt(reason.days)]
    // The stored average and rate are rounded.
    const about = parseMoney(reason.averageValue) * days
    const rate = parseShare(reason.rate)
    if (abs(about * rate - earned) > about + days * (rate + 1n))
      found.push(`${name} does not give its amount`)
    periods.push({
      ...reason,
      name,
      earned,
      crownDays: [about - days, about + days],
    })
  }
  periods.sort((a, b) => a.until.localeCompare(b.until))
  const { exact, carried, valueDays, days } = book.interestAccrual
  const left =
    sumBy(periods, period => period.earned) +
    sumBy(movements, ({ reason }) =>
      reason.type === 'move' ? BigInt(reason.interest) : 0n
    ) -
    rebuilt.book.interest * ACCRUAL_PER_HALER
  if (carried !== left)
    found.push(
      `the interest carried over is ${moneyText(carried / ACCRUAL_PER_HALER)} (${carried}), but the ledger gives ${moneyText(left / ACCRUAL_PER_HALER)} (${left})`
    )
  periods.push({
    name: 'the accrued interest',
    until: book.valuedOn,
    days,
    earned: exact - carried,
    crownDays: [valueDays, valueDays],
  })
  periods.forEach((period, at) => {
    const after = periods[at - 1]?.until ?? ''
    const known = rebuilt.interestDays.filter(
      ({ day }) => day > after && day <= period.until
    )
    if (!fits(period, known))
      found.push(
        `${period.name} differs from the ledger's crowns and the days' rates`
      )
  })
  return found
}
