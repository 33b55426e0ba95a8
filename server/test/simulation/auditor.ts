// Shares no sums with the product: it reads rows and does its own.
import { sql } from 'kysely'

import {
  book,
  type Goal,
  must,
  newGoal,
  PER_HALER,
  total,
  within,
  worth,
} from './audited-goal.ts'
import { booksAsSeen } from './books-as-seen.ts'
import { ENTRY_CHECKS } from './entry-checks.ts'
import { earnedOn } from './interest-auditor.ts'
import { checkOutside } from './outside-checks.ts'
import type { Outside } from './world.ts'

const isTrade = ({ kind }) => kind === 'buy' || kind === 'sell'

/** Follows the ledger day by day. A new auditor starts from the first day. */
export function makeAuditor(outside: Outside) {
  const goals = new Map<string, Goal>()
  const goalOf = (id: string) =>
    goals.get(id) ?? goals.set(id, newGoal()).get(id)!
  const monthEnds = new Map<string, Map<string, bigint>>()
  let [lastEntry, lastDay, lastMonth] = [0n, '1900-01-01', '']
  let quotes = new Map()

  function follow(entry) {
    const { kind, goalId, date, amount } = entry
    const goal = goalOf(goalId)
    if (kind === 'fee mended') {
      goal.accrued += amount
      return
    }
    ENTRY_CHECKS[kind]?.(entry, { outside, goalOf, quotes })
    book(goal, entry)
    // Units that move after their day's run still belong to that day.
    const way = { units_in: 1n, units_out: -1n }[kind]
    const values = way && date === lastDay && monthEnds.get(date.slice(0, 7))
    if (values) values.set(goalId, (values.get(goalId) ?? 0n) + way * amount)
  }

  function readQuotes(market) {
    const wrong = outside.wrongClose
    quotes = new Map(
      market.quotes.map(([isin, day, close, , rate]) => {
        const percent =
          isin === wrong?.isin && day === wrong.date ? wrong.percent : 100n
        const right = ((BigInt(close) * percent) / 100n) * BigInt(rate)
        return [isin, { day, price: BigInt(close) * BigInt(rate), right }]
      })
    )
  }

  function valueGoals(date: string, feeRate: bigint) {
    const values = new Map<string, bigint>()
    for (const [id, goal] of goals) {
      const value = total(
        [...goal.funds].map(([isin, { units }]) =>
          worth(units, quotes.get(isin).price)
        )
      )
      values.set(id, value)
      goal.accrued += value * feeRate
    }
    monthEnds.set(date.slice(0, 7), values)
    lastDay = date
  }

  let lastMend = 0n
  async function readEntries(rows) {
    const entries = await rows(
      sql`select * from ledger where id > ${lastEntry} and goal_id is not null order by id`
    )
    const mends = await rows(
      sql`select *, 'fee mended' as kind from fee_mends where number > ${lastMend} order by number`
    )
    lastEntry = entries.at(-1)?.id ?? lastEntry
    lastMend = mends.at(-1)?.number ?? lastMend
    return [...entries, ...mends].sort((a, b) => Number(a.id - b.id))
  }

  async function followDays(rows) {
    let waiting = await readEntries(rows)
    for (const evening of await rows(
      sql`select date, market, last_entry, reserved from run_days join evenings using (date) where date > ${lastDay} order by date`
    )) {
      const { date, market } = evening
      readQuotes(market)
      const { now = [], later = [] } = Object.groupBy(waiting, entry =>
        (isTrade(entry) ? entry.date === date : entry.id <= evening.lastEntry)
          ? 'now'
          : 'later'
      )
      now.forEach(follow)
      waiting = later
      valueGoals(date, BigInt(Math.round(Number(market.feeRate) * 1e6)))
      for (const [id, earned] of await earnedOn(rows, evening))
        goalOf(id).earned += earned
    }
    must(
      !waiting.some(isTrade),
      'a trade is dated on a day that has not just run'
    )
    waiting.forEach(follow)
  }

  function checkGoals(stored) {
    for (const { goalId, cash, fees, accrued, holdings, charging } of stored) {
      const goal = goalOf(goalId)
      const cost = total(holdings.map(([, , paid]) => BigInt(paid)))
      must(
        goal.in + goal.interest ===
          goal.out + cost + cash + fees - goal.realised,
        `the money of goal ${goalId} does not add up`
      )
      must(
        cash >= 0n && goal.cash === cash,
        `the cash of goal ${goalId} is wrong`
      )
      for (const [isin, { units }] of goal.funds) {
        must(
          BigInt(holdings.find(held => held[0] === isin)?.[1] ?? 0) === units,
          `the units of goal ${goalId} are wrong`
        )
      }
      must(
        (goal.fees + charging) * PER_HALER + accrued === goal.accrued,
        `the fees of goal ${goalId} differ from its accrual`
      )
    }
  }

  function checkInterest(stored) {
    for (const { goalId, interest } of stored) {
      const own = goalOf(goalId).earned
      const theirs = goalOf(goalId).interest * PER_HALER + interest.exact
      must(
        own === theirs && interest.carried - goalOf(goalId).brought < PER_HALER,
        `the interest of goal ${goalId} is ${theirs}, not ${own}`
      )
    }
  }

  async function checkMonths(rows) {
    for (const row of await rows(
      sql`select * from goal_months where month > ${lastMonth} order by month`
    )) {
      const goal = goalOf(row.goalId)
      const {
        deposit = 0n,
        reversal = 0n,
        payout = 0n,
        fee = 0n,
        interest = 0n,
        move_in = 0n,
        move_out = 0n,
        correction = 0n,
      } = goal.months.get(row.month) ?? {}
      const cash = total(
        [...goal.months]
          .filter(([month]) => month <= row.month)
          .flatMap(([, kinds]) => Object.values(kinds))
      )
      const closing = cash + (monthEnds.get(row.month).get(row.goalId) ?? 0n)
      const own = [
        goal.closing,
        deposit + reversal,
        -payout,
        -fee,
        interest,
        move_in + move_out,
        correction,
        closing,
      ]
      const theirs = [
        row.opening,
        row.paidIn,
        row.takenOut,
        row.fee,
        row.interest,
        row.moved,
        row.corrected,
        row.closing,
      ]
      must(
        own.join() === theirs.join(),
        `the statement of goal ${row.goalId} for ${row.month} is ${theirs}, not ${own}`
      )
      goal.closing = closing
      lastMonth = row.month
    }
  }

  async function checkCorrection(rows) {
    if (!outside.wrongClose?.isCorrected) return
    if ((await rows(sql`select 1 from corrections_due`)).length > 0) return
    for (const [id, { funds }] of goals)
      for (const [isin, { lacking }] of funds)
        must(
          within(worth(lacking, quotes.get(isin).price), 1n),
          `the correction left goal ${id} lacking ${lacking} of ${isin}`
        )
  }

  return async function audit(db) {
    const rows = async query => (await query.execute(db)).rows
    await checkOutside(rows, outside)
    await followDays(rows)
    const stored = await booksAsSeen(db)
    checkGoals(stored)
    checkInterest(stored)
    await checkMonths(rows)
    await checkCorrection(rows)
  }
}
