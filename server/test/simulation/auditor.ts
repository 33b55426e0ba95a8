// Shares no sums with the product: it reads rows and does its own.
import { sql } from 'kysely'

import { booksAsSeen } from './books-as-seen.ts'
import { makeInterestAuditor } from './interest-auditor.ts'

const PER_HALER = 365_000_000n
const VALUE_SCALE = 10n ** 22n

const total = (values: bigint[]) =>
  values.reduce((sum, value) => sum + value, 0n)
const worth = (units: bigint, price: bigint) =>
  (units * price + VALUE_SCALE / 2n) / VALUE_SCALE

function must(holds: boolean, what: string) {
  if (!holds) throw new Error(`Audit: ${what}`)
}

const newGoal = () => ({
  in: 0n,
  out: 0n,
  fees: 0n,
  interest: 0n,
  realised: 0n,
  cash: 0n,
  accrued: 0n,
  closing: 0n,
  funds: new Map<string, { units: bigint; cost: bigint }>(),
  /** Cash that moved in each month, by kind. */
  months: new Map<string, Record<string, bigint>>(),
})

function book(
  goal: ReturnType<typeof newGoal>,
  { kind, amount, isin, units, date }
) {
  const fund = goal.funds.get(isin) ?? { units: 0n, cost: 0n }
  if (isin) goal.funds.set(isin, fund)
  if (kind === 'buy')
    Object.assign(fund, { units: fund.units + units, cost: fund.cost + amount })
  if (kind === 'sell') {
    must(units <= fund.units, 'more units were sold than held')
    const cost = (fund.cost * units + fund.units / 2n) / fund.units
    goal.realised += amount - cost
    Object.assign(fund, { units: fund.units - units, cost: fund.cost - cost })
  }
  if (kind === 'deposit') goal.in += amount
  if (kind === 'payout' || kind === 'reversal') goal.out += amount
  if (kind === 'fee') goal.fees += amount
  if (kind === 'interest') goal.interest += amount
  const cash =
    {
      deposit: amount,
      interest: amount,
      sell: amount,
      shortfall: 0n,
      repayment: 0n,
    }[kind] ?? -amount
  goal.cash += cash
  const month = goal.months.get(date.slice(0, 7)) ?? {}
  goal.months.set(date.slice(0, 7), {
    ...month,
    [kind]: (month[kind] ?? 0n) + cash,
  })
}

/** Follows the ledger day by day. A new auditor starts from the first day. */
export function makeAuditor() {
  const goals = new Map<string, ReturnType<typeof newGoal>>()
  const goalOf = (id: string) =>
    goals.get(id) ?? goals.set(id, newGoal()).get(id)!
  const monthEnds = new Map<string, Map<string, bigint>>()
  let [lastEntry, lastDay, lastMonth, payouts, deposits] = [
    0n,
    '1900-01-01',
    '',
    0n,
    0n,
  ]

  const followInterest = makeInterestAuditor()

  async function followDays(rows) {
    const entries = await rows(
      sql`select * from ledger where id > ${lastEntry} and goal_id is not null order by id`
    )
    lastEntry = entries.at(-1)?.id ?? lastEntry
    const trades = Map.groupBy(
      entries.filter(entry => entry.isin),
      entry => entry.date
    )
    for (const entry of entries.filter(entry => !entry.isin)) {
      book(goalOf(entry.goalId), entry)
      if (entry.kind === 'deposit') deposits += entry.amount
      if (entry.kind === 'payout') payouts += entry.amount
    }
    for (const { date, market } of await rows(
      sql`select date, market from run_days where date > ${lastDay} order by date`
    )) {
      const quotes = new Map(
        market.quotes.map(([isin, day, close, , rate]) => [
          isin,
          { day, price: BigInt(close) * BigInt(rate) },
        ])
      )
      for (const trade of trades.get(date) ?? []) {
        const { day, price } = quotes.get(trade.isin)
        must(
          day === date && worth(trade.units, price) === trade.amount,
          `a trade on ${date} was not at that day's close`
        )
        book(goalOf(trade.goalId), trade)
      }
      trades.delete(date)
      const values = new Map<string, bigint>()
      for (const [id, goal] of goals) {
        values.set(
          id,
          total(
            [...goal.funds].map(([isin, { units }]) =>
              worth(units, quotes.get(isin).price)
            )
          )
        )
        goal.accrued +=
          values.get(id) * BigInt(Math.round(Number(market.feeRate) * 1e6))
      }
      monthEnds.set(date.slice(0, 7), values)
      lastDay = date
    }
    must(trades.size === 0, 'a trade is dated on a day that has not just run')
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

  function checkInterest(stored, earned: Map<string, bigint>) {
    for (const { goalId, interest } of stored) {
      const own = earned.get(goalId) ?? 0n
      const theirs = goalOf(goalId).interest * PER_HALER + interest.exact
      must(
        own === theirs && interest.carried < PER_HALER,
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
        closing,
      ]
      const theirs = [
        row.opening,
        row.paidIn,
        row.takenOut,
        row.fee,
        row.interest,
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

  /** `outside` is what the checkout and the bank say has happened. */
  return async function audit(
    db,
    outside: { byCard: bigint; byBank: bigint; paidOut: bigint }
  ) {
    const rows = async query => (await query.execute(db)).rows
    await followDays(rows)
    const stored = await booksAsSeen(db)
    checkGoals(stored)
    checkInterest(stored, await followInterest(rows))
    await checkMonths(rows)
    const [{ kept, charged, failing }] = await rows(sql`select
      (select coalesce(sum(amount), 0) from transfers where kind = 'credit' and payment_id is null and status <> 'dismissed' and bank_id not like 'sandbox-%') as kept,
      (select coalesce(sum(amount), 0) from payments where plan_id is not null and method = 'card' and status = 'paid') as charged,
      (select min(message) from run_failures) as failing`)
    must(
      deposits === outside.byCard + charged + outside.byBank - kept,
      'deposits differ from the money that arrived'
    )
    must(payouts === outside.paidOut, 'payouts differ from the money that left')
    must(failing === null, `a goal failed in the run: ${failing}`)
  }
}
