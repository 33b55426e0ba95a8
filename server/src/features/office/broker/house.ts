import type { House, HouseDay } from '@autoinvest/contract/broker'
import { day, type Page, type PageQuery } from '@autoinvest/contract/common'
import type { Day } from '@autoinvest/core/calendar/days'
import { explainResult, unitsWorth } from '@autoinvest/core/dealing/house'
import {
  type Money,
  moneyText,
  type Units,
  unitsText,
  worth,
} from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'
import * as z from 'zod'

import type { Context } from '../../../context.ts'
import type { Db } from '../../../db/tables.ts'
import { readCursor, toPage } from '../../../http/paging.ts'
import { thawQuotes } from '../../market/run-market.ts'
import { bookQuotes } from './positions.ts'

export async function readHouse(ctx: Context): Promise<House> {
  const { rows } = await sql<{
    isin: string | null
    ticker: string
    crowns: Money
    units: Units
  }>`
    select isin, ticker, sum(crowns) as crowns, sum(units) as units
    from day_postings left join funds using (isin)
    where account = 'house' group by isin, ticker order by ticker`.execute(
    ctx.db
  )
  const quotes = await bookQuotes(ctx)
  const cash = sumBy(rows, row => row.crowns)
  const funds = rows.flatMap(({ isin, ticker, units }) => {
    if (isin === null || units === 0n) return []
    const price = quotes.get(isin)?.price
    return { isin, ticker, units, value: price ? worth(units, price) : null }
  })
  return {
    cashCzk: moneyText(cash),
    worthCzk: moneyText(cash + sumBy(funds, fund => fund.value ?? 0n)),
    funds: funds.map(({ units, value, ...fund }) => ({
      ...fund,
      units: unitsText(units),
      valueCzk: value === null ? null : moneyText(value),
    })),
  }
}

interface Change {
  date: Day
  isin: string | null
  crowns: Money
  units: Units
}

/**
 * What each day's dealing added to the house; the dealer's own payments are no
 * result. All that came before `from` counts as that day's.
 */
async function readChanges(db: Db, from: Day, to: Day): Promise<Change[]> {
  const { rows } = await sql<Change>`
    select greatest(date, ${from}) as date, isin, sum(crowns) as crowns, sum(units) as units
    from day_postings
    where account = 'house' and date <= ${to} and (isin is not null or kind in ('commission', 'correction'))
    group by 1, 2`.execute(db)
  return rows
}

/** The change in the house's worth on each day that has run, newest first, at that run's prices. */
export async function listHouseDays(
  db: Db,
  { cursor, limit }: PageQuery
): Promise<Page<HouseDay>> {
  const before = readCursor(cursor, z.tuple([day]))?.[0]
  // The row after the page is also the eve of its last day.
  const runs = await db
    .selectFrom('runDays')
    .select(['date', 'market'])
    .where('finishedAt', 'is not', null)
    .$if(before !== undefined, all => all.where('date', '<', before!))
    .orderBy('date', 'desc')
    .limit(limit + 1)
    .execute()
  if (runs.length === 0) return { items: [], nextCursor: null }
  const [from, to] = [runs.at(-1)!.date, runs[0]!.date]
  const changes = Map.groupBy(await readChanges(db, from, to), row => row.date)
  const fills = Map.groupBy(
    await db
      .selectFrom('fills')
      .selectAll()
      .where('date', '>=', from)
      .where('date', '<=', to)
      .execute(),
    fill => fill.date
  )

  const units = new Map<string, Units>()
  let [cash, worthBefore] = [0n, 0n]
  const days = runs.toReversed().map(({ date, market }) => {
    for (const { isin, ...change } of changes.get(date) ?? []) {
      cash += change.crowns
      if (isin) units.set(isin, (units.get(isin) ?? 0n) + change.units)
    }
    const quotes = thawQuotes(market)
    const total = cash + unitsWorth(units, quotes) - worthBefore
    worthBefore += total
    return { date, ...explainResult(total, fills.get(date) ?? [], quotes) }
  })
  return toPage(
    days.toReversed(),
    limit,
    row => [row.date],
    row => ({
      date: row.date,
      spreadCzk: moneyText(row.spread),
      exchangeCzk: moneyText(row.exchange),
      commissionCzk: moneyText(row.commission),
      otherCzk: moneyText(row.other),
      resultCzk: moneyText(row.total),
    })
  )
}
