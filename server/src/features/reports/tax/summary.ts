import type { SaleOutcome, YearlySummary } from '@autoinvest/contract/tax'
import { type Day, yearOf } from '@autoinvest/core/calendar/days'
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
import { readSalesElsewhere } from '../../saving/withdrawals/tax-position.ts'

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

/** Reads a year's prices once, and gives the way to sum it up for any client. */
export async function summariesOf(
  ctx: Context,
  year: number
): Promise<(userId: string) => Promise<YearlySummary>> {
  const runs = await ctx.db
    .selectFrom('runDays')
    .select([
      'date',
      sql<StoredRunMarket['quotes']>`market->'quotes'`.as('quotes'),
    ])
    .where('date', '>=', `${year}-01-01`)
    .where('date', '<=', `${year}-12-31`)
    .orderBy('date')
    .execute()
  return userId => summarise(ctx, userId, year, runs)
}

export async function yearlySummary(
  ctx: Context,
  userId: string,
  year: number
): Promise<YearlySummary> {
  if (year > yearOf(today(ctx))) throw notFound()
  return (await summariesOf(ctx, year))(userId)
}

async function summarise(
  ctx: Context,
  userId: string,
  year: number,
  runs: { date: Day; quotes: StoredRunMarket['quotes'] }[]
): Promise<YearlySummary> {
  const { funds, costOn } = await liveMarket(ctx)
  const [entries, elsewhere, interest] = await Promise.all([
    loadTaxEntries(ctx.db, userId, year),
    readSalesElsewhere(ctx.db, userId, year),
    interestIn(ctx, userId, year),
  ])
  const traded = new Set(entries.map(entry => entry.isin))
  const sold = soldIn(lotsFrom(entries).sold, year)
  const tax = taxYear(sold, elsewhere)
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
    running: year === yearOf(today(ctx)),
    limitCzk: moneyText(PROCEEDS_LIMIT),
    elsewhereCzk: moneyText(elsewhere),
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
