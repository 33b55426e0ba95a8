import type { ChartRange } from '@autoinvest/contract/dashboard'
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  lastDayOf,
  type Month,
  monthNumber,
  monthOf,
  shiftMonth,
} from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import { netDeposits } from '@autoinvest/core/ledger/balances'
import type { Money } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import type { Book } from '@autoinvest/core/portfolio/book'
import {
  type Flow,
  gainsByDay,
  netDepositsOn,
} from '@autoinvest/core/portfolio/history'
import { type SelectQueryBuilder, sql } from 'kysely'

import type { Db, Tables } from '../../db/tables.ts'
import type { StoredFlow } from '../../db/tables/books.ts'
import type { StandingGoal } from '../books/standing.ts'
import { readFlows } from '../books/stored.ts'

export interface Point {
  date: Day
  value: Money
  net: Money
}

/** A closed month of one goal, or of several added up. */
interface Stretch {
  month: Month
  flows: Omit<Flow, 'fee'>[]
  valueOn: (day: Day) => Money
}

type ClosedMonths = SelectQueryBuilder<Tables, 'goalMonths', object>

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

async function byDay(months: ClosedMonths): Promise<Stretch[]> {
  const rows = await months
    .select(['month', 'netDeposits', 'gains', 'flows'])
    .execute()
  return rows.map(({ month, netDeposits: net, gains, flows: stored }) => {
    const flows = readFlows(stored)
    const gainOn = gainsByDay(gains, lastDayOf(month))
    return {
      month,
      flows,
      valueOn: day => netDepositsOn(day, net, flows) + gainOn(day),
    }
  })
}

async function byMonthEnd(months: ClosedMonths): Promise<Stretch[]> {
  const rows = await months
    .select(({ fn }) => [
      'month',
      fn.sum<Money>('closing').as('closing'),
      fn.sum<Money>('paidIn').as('paid'),
      fn.sum<Money>('takenOut').as('taken'),
      sql<
        StoredFlow[] | null
      >`json_agg(flows->0) filter (where opening = 0)`.as('firsts'),
    ])
    .groupBy('month')
    .execute()
  return rows.map(({ month, closing, paid, taken, firsts }) => {
    // Each goal's first deposit keeps its day, so that the chart can begin with it.
    const starts = readFlows(firsts ?? []).map(flow => ({
      ...flow,
      takenOut: 0n,
    }))
    const paidBy = (day: Day): Money =>
      sumBy(starts, flow => (flow.date <= day ? flow.paidIn : 0n))
    const lastDay = lastDayOf(month)
    return {
      month,
      flows: [
        ...starts,
        { date: lastDay, paidIn: paid - paidBy(lastDay), takenOut: taken },
      ],
      valueOn: day => (day === lastDay ? closing : paidBy(day)),
    }
  })
}

/** A goal's value on a day that its closed months do not cover. */
function recentValue(book: Book, day: Day): Money {
  if (monthOf(day) < monthOf(book.valuedOn)) return 0n
  const gain =
    day >= book.valuedOn
      ? book.gain
      : gainsByDay(book.gains, book.valuedOn)(day)
  return gain + netDepositsOn(day, netDeposits(book), book.flows)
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

  // A month that the run has closed since the books were read is still in them.
  const closed = await (daily ? byDay : byMonthEnd)(
    db
      .selectFrom('goalMonths')
      .where('userId', '=', userId)
      .where('month', '>=', monthOf(start))
      .where(row =>
        row.or(
          goals.map(({ id, book }) =>
            row('goalId', '=', id).and('month', '<', monthOf(book.valuedOn))
          )
        )
      )
  )
  const books = goals.map(goal => goal.book)
  const ofMonth = Map.groupBy(closed, stretch => stretch.month)
  const flows = [...closed, ...books]
    .flatMap(part => part.flows)
    .sort((a, b) => (a.date < b.date ? -1 : 1))
  const first = flows[0]?.date
  if (!daily && first && !dates.includes(first) && first < today) {
    dates.push(first)
    dates.sort()
  }

  // Net deposits are walked back from today's.
  let net = sumBy(books, netDeposits)
  return dates
    .reverse()
    .map(date => {
      while (flows.length > 0 && flows.at(-1)!.date > date) {
        const { paidIn, takenOut } = flows.pop()!
        net -= paidIn - takenOut
      }
      const past = sumBy(ofMonth.get(monthOf(date)) ?? [], stretch =>
        stretch.valueOn(date)
      )
      return {
        date,
        net,
        value: past + sumBy(books, book => recentValue(book, date)),
      }
    })
    .reverse()
}
