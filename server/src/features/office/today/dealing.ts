import type { Custody, NettedOrder } from '@autoinvest/contract/operations'
import type { Day } from '@autoinvest/core/calendar/days'
import { tradeDay } from '@autoinvest/core/calendar/working-days'
import {
  type Money,
  moneyText,
  type Units,
  unitsBought,
  unitsText,
  worth,
} from '@autoinvest/core/money/amounts'
import { isSent } from '@autoinvest/core/portfolio/movement'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { accountBalance } from '../../books/ledger.ts'
import { readDebtors } from '../../books/shortfalls.ts'
import { liveMarket } from '../../market/live.ts'
import { quotesOn } from '../../market/quotes.ts'
import { lastRunDay } from '../../market/run-market.ts'

interface Totals {
  tradeOn: Day
  isin: string
  ticker: string
  orders: number
  bought: Money
  sold: Money
}

/** The open orders of all goals, as one trade for each fund and day. Buys of an unapproved fund wait. */
export async function netOrders(
  ctx: Context,
  tradeOn?: Day
): Promise<NettedOrder[]> {
  const { rows } = await sql<Totals>`
    select trade_on, isin, ticker, count(*)::int as orders,
      coalesce(sum(amount) filter (where side = 'buy'), 0) as bought,
      coalesce(sum(amount) filter (where side = 'sell'), 0) as sold
    from orders join funds using (isin)
    where status = 'open' and (approved or side = 'sell')
      ${tradeOn ? sql`and trade_on = ${tradeOn}` : sql``}
    group by trade_on, isin, ticker order by trade_on, ticker`.execute(ctx.db)
  const quotes = await quotesOn(ctx.db, today(ctx))
  const stillOpen = tradeDay(ctx.clock.now())
  return rows.map(({ bought, sold, ...row }) => {
    const price = quotes.get(row.isin)?.price
    return {
      ...row,
      status: isSent(row, stillOpen) ? 'sent' : 'queued',
      buyCzk: moneyText(bought),
      sellCzk: moneyText(sold),
      netCzk: moneyText(bought - sold),
      netUnits: price ? unitsText(unitsBought(bought - sold, price)) : null,
    }
  })
}

/** What the bank and the custodian should hold for clients. */
export async function readCustody(ctx: Context): Promise<Custody> {
  const { db } = ctx
  const crowns = await sql<{ cash: Money; fees: Money }>`
    select coalesce(sum(cash), 0) as cash, coalesce(sum(fees), 0) as fees
    from books`.execute(db)
  const unmatched = (await accountBalance(db, 'unmatched')).crowns
  const held = await sql<{ isin: string; ticker: string; units: Units }>`
    select isin, ticker, units
    from (select isin, sum(units) as units from holdings group by isin) totals
    join funds using (isin) order by ticker`.execute(db)
  const market = await liveMarket(ctx)
  // The split that the last run applied is the last that the books know of.
  const quotes = market.quotesFor({
    valuedOn: (await lastRunDay(db)) ?? market.day,
  })
  const { cash, fees } = crowns.rows[0]!
  return {
    goalCashCzk: moneyText(cash),
    unmatchedCzk: moneyText(unmatched),
    bankCzk: moneyText(cash + unmatched),
    feesCzk: moneyText(fees),
    debtors: await readDebtors(db),
    funds: held.rows.map(({ units, ...fund }) => {
      const price = quotes.get(fund.isin)?.price
      return {
        ...fund,
        units: unitsText(units),
        valueCzk: price ? moneyText(worth(units, price)) : null,
      }
    }),
  }
}
