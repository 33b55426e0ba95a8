import type { ChartRange } from '@autoinvest/contract/dashboard'
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  lastDayOf,
  type Month,
  monthOf,
  shiftMonth,
} from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import { netDeposits } from '@autoinvest/core/ledger/balances'
import type { Money } from '@autoinvest/core/money/amounts'
import { gainOn, netDepositsOn } from '@autoinvest/core/portfolio/history'

import { isAnyOf } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'
import type { StoredFlow } from '../../db/tables/books.ts'
import type { StandingGoal } from '../books/standing.ts'
import { readFlows } from '../books/stored.ts'

export interface Point {
  date: Day
  value: Money
  net: Money
}

interface MonthRow {
  goalId: string
  month: Month
  closing: Money
  netDeposits: Money
  gains?: number[]
  flows?: StoredFlow[]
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

function monthEnds(start: Day, today: Day): Day[] {
  const index = (day: Day): number =>
    Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7))
  return stepsBack(index(today) - index(start)).map(step =>
    lastDayOf(shiftMonth(monthOf(today), -step))
  )
}

/** Adds one goal's value and net deposits to each point. */
function addGoal(
  points: Point[],
  { book }: StandingGoal,
  months: ReadonlyMap<Month, MonthRow>,
  emptyNet: (month: Month) => Money
): void {
  const openMonth = monthOf(book.valuedOn)
  for (const point of points) {
    const { date } = point
    const month = monthOf(date)
    const row = months.get(month)
    let net: Money, value: Money
    if (month >= openMonth) {
      net = netDepositsOn(date, netDeposits(book), book.flows)
      value =
        net +
        (date >= book.valuedOn
          ? book.gain
          : gainOn(date, book.valuedOn, book.gains))
    } else if (row?.gains && row.flows) {
      net = netDepositsOn(date, row.netDeposits, readFlows(row.flows))
      value = net + gainOn(date, lastDayOf(month), row.gains)
    } else {
      net = row?.netDeposits ?? emptyNet(month)
      value = row?.closing ?? 0n
    }
    point.net += net
    point.value += value
  }
}

/** The chart's points before today. The first is the end of the day before the range. */
export async function pastPoints(
  db: Db,
  userId: string,
  goals: StandingGoal[],
  range: ChartRange,
  today: Day
): Promise<Point[]> {
  if (!goals[0]) return []
  const beginning = addDays(
    pragueDay(
      new Date(Math.min(...goals.map(goal => goal.createdAt.getTime())))
    ),
    -1
  )
  const wanted =
    range === 'All' ? beginning : addMonths(today, -RANGE_MONTHS[range])
  const start = wanted > beginning ? wanted : beginning
  const days = daysBetween(start, today)
  const daily = days <= DAILY_UP_TO_DAYS
  const dates = daily
    ? stepsBack(days).map(step => addDays(today, -step))
    : monthEnds(start, today)

  const rows = await db
    .selectFrom('goalMonths')
    .select(['goalId', 'month', 'closing', 'netDeposits'])
    .$if(daily, query => query.select(['gains', 'flows', 'paidIn', 'takenOut']))
    .where('userId', '=', userId)
    .where('month', '>=', monthOf(start))
    .$if(goals.length === 1, query =>
      query.where(isAnyOf('goalId', [goals[0]!.id]))
    )
    .orderBy('month')
    .execute()
  const byGoal = Map.groupBy(rows, row => row.goalId)

  const points = dates.map(date => ({ date, value: 0n, net: 0n }))
  for (const goal of goals) {
    const own = byGoal.get(goal.id) ?? []
    // A month with no row had no money in it, so net deposits stood still.
    const emptyNet = (month: Month): Money => {
      const [earlier, later] = [own.findLast(row => row.month < month), own[0]]
      if (earlier) return earlier.netDeposits
      if (start === beginning) return 0n
      if (later) return later.netDeposits - later.paidIn! + later.takenOut!
      return netDepositsOn(start, netDeposits(goal.book), goal.book.flows)
    }
    addGoal(points, goal, new Map(own.map(row => [row.month, row])), emptyNet)
  }
  return points
}
