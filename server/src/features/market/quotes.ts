import type { Day } from '@autoinvest/core/calendar/days'
import { type Price, PRICE_ONE } from '@autoinvest/core/money/amounts'
import { makeQuote, type Quotes } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'

import type { Db } from '../../db/tables.ts'

/** Each fund's latest usable close and rate up to a day. */
export async function quotesOn(db: Db, day: Day): Promise<Quotes> {
  const { rows } = await sql<{
    isin: string
    approved: boolean
    date: Day
    close: Price
    rateDate: Day | null
    rate: Price | null
  }>`
    select funds.isin, approved, price.date, price.close, fx.date as rate_date, fx.rate
    from funds
    cross join lateral (
      select date, close, currency from prices
      where isin = funds.isin and date <= ${day} and not quarantined order by date desc limit 1
    ) price
    left join lateral (
      select date, rate from fx_rates
      where base = price.currency and quote = 'CZK' and date <= ${day} and not quarantined
      order by date desc limit 1
    ) fx on true
    where fx.rate is not null or price.currency = 'CZK'`.execute(db)
  return new Map(
    rows.map(({ isin, approved, date, close, rateDate, rate }) => [
      isin,
      {
        ...makeQuote(date, close, rateDate ?? date, rate ?? PRICE_ONE),
        unapproved: !approved,
      },
    ])
  )
}
