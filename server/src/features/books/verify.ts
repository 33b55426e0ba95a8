import { monthOf } from '@autoinvest/core/calendar/days'
import {
  applyEntry,
  type Balances,
  emptyBalances,
} from '@autoinvest/core/ledger/balances'
import type { Entry } from '@autoinvest/core/ledger/entry'
import { moneyText, unitsText } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { type Book, freeCash } from '@autoinvest/core/portfolio/book'
import { sql } from 'kysely'

import { NIL } from 'uuid'
import { isAnyOf } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'
import { loadBooks } from './load.ts'
import { readFlows } from './stored.ts'
import { trailText } from './month-ends.ts'

export interface Verdict {
  goals: number
  entries: number
  differences: string[]
}

const CLIENTS_AT_ONCE = 200

function describe({
  cash,
  deposited,
  withdrawn,
  fees,
  holdings,
}: Balances): Map<string, string> {
  return new Map([
    ...Object.entries({ cash, deposited, withdrawn, fees }).map(
      ([name, amount]) => [name, moneyText(amount)] as const
    ),
    ...holdings.map(
      ({ isin, units, cost }) =>
        [isin, `${unitsText(units)} units for ${moneyText(cost)}`] as const
    ),
  ])
}

function compare(book: Book, entries: Entry[]): string[] {
  const rebuilt = emptyBalances()
  try {
    for (const entry of entries) applyEntry(rebuilt, entry)
  } catch (error) {
    return [(error as Error).message]
  }
  const [stored, wanted] = [describe(book), describe(rebuilt)]
  const differences = [...new Set([...stored.keys(), ...wanted.keys()])]
    .filter(name => stored.get(name) !== wanted.get(name))
    .map(
      name =>
        `${name} is ${stored.get(name) ?? 'missing'}, but the ledger gives ${wanted.get(name) ?? 'none'}`
    )
  return freeCash(book) < 0n
    ? [...differences, 'more cash is set aside than it has']
    : differences
}

interface MonthRow {
  month: string
  paidIn: bigint
  takenOut: bigint
  fee: bigint
}

function compareMonths(months: MonthRow[], entries: Entry[]): string[] {
  const byMonth = Map.groupBy(entries, entry => monthOf(entry.date))
  return months.flatMap(({ month, paidIn, takenOut, fee }) => {
    const total = (kind: Entry['kind']): bigint =>
      sumBy(byMonth.get(month) ?? [], entry =>
        entry.kind === kind ? entry.amount : 0n
      )
    const agrees =
      paidIn === total('deposit') - total('reversal') &&
      takenOut === total('payout') &&
      fee === total('fee')
    return agrees ? [] : `the sum of ${month} differs from the ledger`
  })
}

/** Movements whose entries are not what they, or their filled orders, say. */
async function misbooked(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from (
      select movement_id as id, kind, amount, units from ledger where kind not in ('shortfall', 'repayment', 'split')
      union all
      select movement_id, side, -amount, -units from orders where status = 'filled'
      union all
      select id, replace(type, 'withdrawal', 'payout'), -amount, 0 from movements
      where type in ('withdrawal', 'fee', 'reversal') and status = 'done' or type = 'deposit' and status in ('trading', 'done')
    ) sides group by id, kind having sum(amount) <> 0 or sum(units) <> 0 limit 100`.execute(
    db
  )
  return rows.map(
    ({ id }) =>
      `Movement ${id}: its entries differ from its amount or its orders`
  )
}

/** Rebuilds every balance from the ledger, as of one moment, while the system runs. */
export function verifyBooks(outer: Db): Promise<Verdict> {
  return outer
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async db => {
      const verdict: Verdict = {
        goals: 0,
        entries: 0,
        differences: await misbooked(db),
      }
      for (let after: string = NIL; ;) {
        const clients = await db
          .selectFrom('users')
          .select('id')
          .where('id', '>', after)
          .orderBy('id')
          .limit(CLIENTS_AT_ONCE)
          .execute()
        const ofClients = isAnyOf(
          'userId',
          clients.map(client => client.id)
        )
        if (clients.length === 0) return verdict
        after = clients.at(-1)!.id
        const owned = await db
          .selectFrom('books')
          .leftJoin('goalTrails', 'goalTrails.goalId', 'books.goalId')
          .select(['books.goalId', 'trail'])
          .where(ofClients)
          .execute()
        const trails = new Map(owned.map(row => [row.goalId, row.trail ?? '']))
        const goals = await loadBooks(db, {
          goalIds: [...trails.keys()],
        })
        const entries = await db
          .selectFrom('ledger')
          .selectAll()
          .where(ofClients)
          .orderBy('id')
          .execute()
        const months = await db
          .selectFrom('goalMonths')
          .select(['goalId', 'month', 'opening', 'closing', 'flows'])
          .select(['paidIn', 'takenOut', 'fee'])
          .where(ofClients)
          .orderBy('month')
          .execute()
        const [entriesOf, monthsOf] = [
          Map.groupBy(entries, row => row.goalId),
          Map.groupBy(months, row => row.goalId),
        ]
        for (const { goalId, book } of goals) {
          const own = entriesOf.get(goalId) ?? []
          const closed = (monthsOf.get(goalId) ?? []).map(row => ({
            ...row,
            flows: readFlows(row.flows),
          }))
          const found = [...compare(book, own), ...compareMonths(closed, own)]
          if (trails.get(goalId) !== trailText(closed))
            found.push('its chart differs from its months')
          verdict.differences.push(
            ...found.map(difference => `Goal ${goalId}: ${difference}`)
          )
        }
        verdict.goals += goals.length
        verdict.entries += entries.length
      }
    })
}
