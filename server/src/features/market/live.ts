import type { Day } from '@autoinvest/core/calendar/days'
import type { Share } from '@autoinvest/core/money/amounts'
import { type Brake, RELEASED_BRAKE } from '@autoinvest/core/portfolio/brake'
import type { Model } from '@autoinvest/core/portfolio/fund'
import { quotesAfter, undoing } from '@autoinvest/core/portfolio/splits'
import type { DatedRate } from '@autoinvest/core/portfolio/interest'
import type { Target } from '@autoinvest/core/portfolio/target'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'

import { type Context, remembered, today } from '../../context.ts'
import { type FundCosts, readFundCosts } from './fund-costs.ts'
import { readInterestRates } from './interest-rates.ts'
import { feeRateOn } from './trading.ts'
import { type Catalogue, modelsOn, readCatalogue } from './models.ts'
import { quotesOn } from './quotes.ts'
import { type Strategy, targetsOn } from './targets.ts'

/** The market as requests see it now. */
export interface LiveMarket extends Catalogue {
  day: Day
  /** The version in force of each family and risk level. */
  models: Model[]
  feeRate: Share
  /** Oldest first, announced ones included. */
  interestRates: DatedRate[]
  costOn: FundCosts
  brake: Brake
  targetFor: (goal: Strategy) => Target
  /** The latest quotes, scaled for any split that this book has yet to get. */
  quotesFor: (book: { valuedOn: Day }) => Quotes
}

async function readMarket({ db }: Context, day: Day): Promise<LiveMarket> {
  const catalogue = await readCatalogue(db)
  const quotes = await quotesOn(db, day)
  const splits = await db.selectFrom('splits').selectAll().execute()
  const lastRun = await db
    .selectFrom('runDays')
    .select(['date', 'market'])
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst()
  const brake = lastRun?.market.brake ?? RELEASED_BRAKE
  const models = modelsOn(catalogue, day)

  function quotesFor({ valuedOn }: { valuedOn: Day }): Quotes {
    return splits.reduce((scaled, split) => {
      const { isin, date, appliedOn } = split
      const quote = scaled.get(isin)
      // A run that began after this market was read has applied it too.
      const applied = appliedOn
        ? appliedOn <= valuedOn
        : date <= valuedOn && valuedOn > (lastRun?.date ?? valuedOn)
      if (!quote || quote.date < date || applied) return scaled
      return quotesAfter(scaled, undoing(split))
    }, quotes)
  }

  const feeRate = await feeRateOn(db, day)
  return {
    ...catalogue,
    day,
    models,
    feeRate,
    interestRates: await readInterestRates(db),
    costOn: await readFundCosts(db),
    brake,
    targetFor: targetsOn(day, models, brake.steps),
    quotesFor,
  }
}

export async function liveMarket(ctx: Context): Promise<LiveMarket> {
  const day = today(ctx)
  const market = await remembered(ctx, 'market', ctx =>
    readMarket(ctx, today(ctx))
  )
  return market.day === day ? market : readMarket(ctx, day)
}
