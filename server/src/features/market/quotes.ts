import type { Day } from '@autoinvest/core/calendar/days'
import { type Price, PRICE_ONE } from '@autoinvest/core/money/amounts'
import { makeQuote, type Quotes } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'

import { given } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'

/** For each of these days, every fund's latest usable close and rate up to it. */
export async function quotesOnEach(db: Db, days: Day[]): Promise<Quotes[]> {
  const { rows } = await sql<{
    day: Day
    isin: string
    approved: boolean
    date: Day
    close: Price
    rateDate: Day | null
    rate: Price | null
  }>`
    select day, funds.isin, approved, price.date, price.close, fx.date as rate_date, fx.rate
    from ${given({ day: ['date', day => day] }, days)} cross join funds
    cross join lateral (
      select date, close, currency from prices
      where isin = funds.isin and date <= day and not quarantined order by date desc limit 1
    ) price
    left join lateral (
      select date, rate from fx_rates
      where base = price.currency and quote = 'CZK' and date <= day and not quarantined
      order by date desc limit 1
    ) fx on true
    where fx.rate is not null or price.currency = 'CZK'`.execute(db)
  const byDay = Map.groupBy(rows, row => row.day)
  return days.map(
    day =>
      new Map(
        (byDay.get(day) ?? []).map(
          ({ isin, approved, date, close, rateDate, rate }) => [
            isin,
            {
              ...makeQuote(date, close, rateDate ?? date, rate ?? PRICE_ONE),
              unapproved: !approved,
            },
          ]
        )
      )
  )
}

export const quotesOn = async (db: Db, day: Day): Promise<Quotes> =>
  (await quotesOnEach(db, [day]))[0]!
