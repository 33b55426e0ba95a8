import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'

export interface Balances {
  firstDay: Day
  lastDay: Day
  opening: Money
  closing: Money
}

export interface Gap {
  statement: Balances
  /** The one before it, unless it is the first. */
  previous?: Balances
  /** What the bank holds beyond what the stored lines account for. */
  amount: Money
  /** It opens where the one before it closed, so no statement is missing. */
  follows: boolean
}

/** A statement that ends within a longer one may show only a part of its last day. */
function uncovered(statements: readonly Balances[]): Balances[] {
  const byDay = Map.groupBy(statements, each => each.lastDay)
  const kept: Balances[] = []
  let reach = '9999'
  for (const day of [...byDay.keys()].sort().reverse()) {
    const own = byDay.get(day)!
    if (day < reach) kept.push(...own.toReversed())
    for (const { firstDay } of own) if (firstDay < reach) reach = firstDay
  }
  return kept.reverse()
}

/**
 * Where the bank's closing balances part from the sum of the stored lines.
 * Statements come in the order of import, and days in their own. Of several
 * statements of one day, any may be its last, so one that agrees is enough.
 */
export function findGaps(
  statements: readonly Balances[],
  days: readonly { date: Day; moved: Money }[]
): Gap[] {
  const gaps: Gap[] = []
  let previous: Balances | undefined
  let balance = 0n
  let at = 0
  const byDay = Map.groupBy(uncovered(statements), each => each.lastDay)
  for (const [day, own] of byDay) {
    for (; at < days.length && days[at]!.date <= day; at++)
      balance += days[at]!.moved
    const statement = own.find(each => each.closing === balance) ?? own.at(-1)!
    const amount = statement.closing - balance
    const follows = statement.opening === previous?.closing
    if (amount !== 0n) gaps.push({ statement, previous, amount, follows })
    balance = statement.closing
    previous = statement
  }
  return gaps
}
