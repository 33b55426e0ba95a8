import type { Custody } from '@autoinvest/contract/operations'
import {
  type Money,
  moneyText,
  type Units,
  unitsText,
  worth,
} from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { accountBalance } from '../../books/ledger.ts'
import { readDebtors } from '../../books/shortfalls.ts'
import { bookQuotes } from '../broker/positions.ts'

/** What the bank and the custodian should hold. The custodian has the house's units too. */
export async function readCustody(ctx: Context): Promise<Custody> {
  const { db } = ctx
  const crowns = await sql<{ cash: Money; fees: Money }>`
    select coalesce(sum(cash), 0) as cash, coalesce(sum(fees), 0) as fees
    from books`.execute(db)
  const unmatched = (await accountBalance(db, 'unmatched')).crowns
  const held = await sql<{ isin: string; ticker: string; units: Units }>`
    select isin, ticker, units
    from (
      select isin, sum(units) as units from (
        select isin, units from holdings
        union all
        select isin, units from day_postings where account = 'house' and isin is not null
      ) owners group by isin having sum(units) <> 0
    ) totals
    join funds using (isin) order by ticker`.execute(db)
  const quotes = await bookQuotes(ctx)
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
