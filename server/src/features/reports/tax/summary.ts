import type { SaleOutcome, YearlySummary } from '@autoinvest/contract/tax'
import {
  type Money,
  moneyText,
  type Share,
  shareOf,
  shareText,
  unitsText,
} from '@autoinvest/core/money/amounts'
import { divideRounded, sum, sumBy } from '@autoinvest/core/money/decimal'
import { costsOfYear } from '@autoinvest/core/tax/costs'
import { lotsFrom, passesTimeTest } from '@autoinvest/core/tax/lots'
import {
  type Outcome,
  outcomeOf,
  PROCEEDS_LIMIT,
  soldIn,
  taxYear,
} from '@autoinvest/core/tax/year'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import type { StoredRunMarket } from '../../../db/tables/books.ts'
import { notFound } from '../../../problem.ts'
import { liveMarket } from '../../market/live.ts'
import { thawQuotes } from '../../market/run-market.ts'
import { loadTaxEntries } from '../../books/lots.ts'

const BASIS_POINT: Share = 100n

const present = ({ proceeds, cost, gain }: Outcome): SaleOutcome => ({
  proceedsCzk: moneyText(proceeds),
  costCzk: moneyText(cost),
  gainCzk: moneyText(gain),
})

async function interestIn(
  { db }: Context,
  userId: string,
  year: number
): Promise<Money> {
  const { total } = await db
    .selectFrom('ledger')
    .select(sql<Money>`coalesce(sum(amount), 0)`.as('total'))
    .where('userId', '=', userId)
    .where('kind', '=', 'interest')
    .where(entry => entry.between('date', `${year}-01-01`, `${year}-12-31`))
    .executeTakeFirstOrThrow()
  return total
}

export async function yearlySummary(
  ctx: Context,
  userId: string,
  year: number
): Promise<YearlySummary> {
  const thisYear = Number(today(ctx).slice(0, 4))
  if (year > thisYear) throw notFound()
  const { funds, costOn } = await liveMarket(ctx)
  const days = ctx.db
    .selectFrom('runDays')
    .select([
      'date',
      sql<StoredRunMarket['quotes']>`market->'quotes'`.as('quotes'),
    ])
    .where('date', '>=', `${year}-01-01`)
    .where('date', '<=', `${year}-12-31`)
    .orderBy('date')
  const [entries, runs] = await Promise.all([
    loadTaxEntries(ctx.db, userId, year),
    days.execute(),
  ])
  const interest = await interestIn(ctx, userId, year)
  const traded = new Set(entries.map(entry => entry.isin))
  const sold = soldIn(lotsFrom(entries).sold, year)
  const tax = taxYear(sold)
  const costs = costsOfYear(
    year,
    entries,
    runs.map(({ date, quotes }) => ({
      date,
      quotes: thawQuotes({
        quotes: quotes.filter(([isin]) => traded.has(isin)),
      }),
    })),
    costOn
  )
  // Rounded as they are shown, so that the two parts add up to the total.
  const rounded = (amount: Money): Share =>
    divideRounded(shareOf(amount, costs.averageValue), BASIS_POINT) *
    BASIS_POINT
  const cost = (...parts: Money[]): YearlySummary['costs']['total'] => ({
    amountCzk: moneyText(sum(parts)),
    share: shareText(sumBy(parts, rounded)),
  })
  return {
    year,
    running: year === thisYear,
    limitCzk: moneyText(PROCEEDS_LIMIT),
    withinLimit: tax.withinLimit,
    all: present(tax.all),
    exempt: present(tax.exempt),
    recent: present(tax.recent),
    taxableGainCzk: moneyText(tax.taxableGain),
    interestCzk: moneyText(interest),
    lots: sold.map(lot => ({
      isin: lot.isin,
      fundName: funds.get(lot.isin)!.name,
      boughtOn: lot.boughtOn,
      soldOn: lot.soldOn,
      units: unitsText(lot.units),
      exempt: passesTimeTest(lot),
      ...present(outcomeOf([lot])),
    })),
    costs: {
      fee: cost(costs.fee),
      funds: cost(costs.funds),
      total: cost(costs.fee, costs.funds),
      averageValueCzk: moneyText(costs.averageValue),
      days: costs.days,
    },
    fileUrl: `/api/yearly-summaries/${year}/file`,
  }
}
