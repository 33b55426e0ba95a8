import type { ChartRange } from '@autoinvest/contract/dashboard'
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  firstDayOf,
  lastDayOf,
  monthNumber,
  monthOf,
  shiftMonth,
} from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import { netDeposits } from '@autoinvest/core/ledger/balances'
import type { Money } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { gainOn, netDepositsOn } from '@autoinvest/core/portfolio/history'

import type { Db } from '../../../db/tables.ts'
import { type Mark, ownFlowsOf } from '../../books/month-ends.ts'
import type { GoalSnapshot } from '../../books/snapshot.ts'
import { byDay, byMonthEnd, type Stretch } from './closed-months.ts'

export interface Point {
  date: Day
  value: Money
  net: Money
}

const RANGE_MONTHS = { '1M': 1, '6M': 6, '1Y': 12 }
const MAX_POINTS = 125
/** Longer charts show month ends, which need none of the daily figures. */
const DAILY_UP_TO_DAYS = 750

/** Every so many of `count` steps back from today, and always the first. */
function stepsBack(count: number): number[] {
  const stride = Math.ceil(count / MAX_POINTS)
  const steps = []
  for (let step = stride; step < count; step += stride) steps.push(step)
  return count > 0 ? [count, ...steps.reverse()] : []
}

/** The days of a goal that its closed months do not cover. */
function recent({ book }: GoalSnapshot): Stretch {
  const since = firstDayOf(monthOf(book.valuedOn))
  const net = netDeposits(book)
  return {
    changes: ownFlowsOf(book.flows),
    valueOn: day =>
      day < since
        ? 0n
        : (day >= book.valuedOn
            ? book.gain
            : gainOn(day, book.gains, book.valuedOn)) +
          netDepositsOn(day, net, book.flows),
  }
}

/** The chart's points before today. The first is the end of the day before the range. */
export async function pastPoints(
  db: Db,
  userId: string,
  goals: GoalSnapshot[],
  marks: readonly Mark[],
  range: ChartRange,
  today: Day
): Promise<Point[]> {
  if (!goals[0]) return []
  const created = new Date(
    Math.min(...goals.map(goal => goal.createdAt.getTime()))
  )
  const beginning = addDays(pragueDay(created), -1)
  const wanted =
    range === 'All' ? beginning : addMonths(today, -RANGE_MONTHS[range])
  const start = wanted > beginning ? wanted : beginning
  const days = daysBetween(start, today)
  const daily = days <= DAILY_UP_TO_DAYS
  const dates = daily
    ? stepsBack(days).map(step => addDays(today, -step))
    : stepsBack(monthNumber(today) - monthNumber(start)).map(step =>
        lastDayOf(shiftMonth(monthOf(today), -step))
      )

  const stretches = [
    daily ? await byDay(db, userId, goals, monthOf(start)) : byMonthEnd(marks),
    ...goals.map(recent),
  ]
  const changes = stretches
    .flatMap(stretch => stretch.changes)
    .sort((a, b) => (a.date < b.date ? -1 : 1))
  const first = changes[0]?.date
  if (!daily && first && !dates.includes(first) && first < today) {
    dates.push(first)
    dates.sort()
  }

  // Net deposits are walked back from today's.
  let net = sumBy(goals, goal => netDeposits(goal.book))
  return dates
    .reverse()
    .map(date => {
      while (changes.length > 0 && changes.at(-1)!.date > date)
        net -= changes.pop()!.added
      const value = sumBy(stretches, stretch => stretch.valueOn(date))
      return { date, net, value }
    })
    .reverse()
}
