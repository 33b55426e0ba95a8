import { Readable } from 'node:stream'

import type { Locale } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import {
  type Money,
  moneyText,
  type Units,
  unitsText,
} from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { holdingValue, type Quotes } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'
import { NIL } from 'uuid'

import type { Context } from '../../../context.ts'
import { quotesOn } from '../../market/quotes.ts'
import { type Cell, csvLines, figure } from '../../reports/activity/csv.ts'

const HEADINGS = [
  ...['date', 'clientId', 'clientName', 'goalId', 'variableSymbol'],
  ...['asset', 'units', 'valueCzk'],
]
const CLIENTS_AT_ONCE = 500

/** What a goal's entries about one fund, or about none, add up to. */
interface Sum {
  userId: string
  fullName: string | null
  goalId: string
  variableSymbol: string
  isin: string | null
  units: Units
  crowns: Money
}

function linesOfGoal(sums: Sum[], day: Day, quotes: Quotes): Cell[][] {
  const { userId, fullName, goalId, variableSymbol } = sums[0]!
  const owner = [day, userId, fullName ?? undefined, goalId, variableSymbol]
  const lines = sums.flatMap(({ isin, units }): Cell[][] => {
    if (isin === null || units === 0n) return []
    const value = moneyText(holdingValue({ isin, units }, quotes))
    return [[...owner, isin, figure(unitsText(units)), figure(value)]]
  })
  const cash = sumBy(sums, sum => sum.crowns)
  if (cash !== 0n)
    lines.push([...owner, 'CZK', undefined, figure(moneyText(cash))])
  return lines
}

async function* chunks(
  { db }: Context,
  day: Day,
  language: Locale
): AsyncGenerator<string> {
  const quotes = await quotesOn(db, day)
  yield csvLines([HEADINGS], language, true)
  for (let after: string = NIL; ;) {
    const clients = await db
      .selectFrom('users')
      .select('id')
      .where('id', '>', after)
      .orderBy('id')
      .limit(CLIENTS_AT_ONCE)
      .execute()
    const last = clients.at(-1)?.id
    if (!last) return
    const { rows } = await sql<Sum>`
      select sums.*, full_name, variable_symbol from (
        select user_id, goal_id, isin, sum(units) as units, sum(crowns) as crowns from postings
        where account = 'goal' and user_id > ${after} and user_id <= ${last} and date <= ${day}
        group by 1, 2, 3) sums
      join goals on goals.id = goal_id left join kyc_profiles k on k.user_id = sums.user_id
      order by 1, 2, 3`.execute(db)
    const goals = [...Map.groupBy(rows, row => row.goalId).values()]
    yield csvLines(
      goals.flatMap(sums => linesOfGoal(sums, day, quotes)),
      language
    )
    after = last
  }
}

/** A line for each fund in each goal at the end of a day, and one for its crowns. Streamed from the ledger. */
export const holdingsCsv = (...wanted: Parameters<typeof chunks>): Readable =>
  Readable.from(chunks(...wanted))
