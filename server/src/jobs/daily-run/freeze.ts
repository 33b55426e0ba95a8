import { addDays, type Day } from '@autoinvest/core/calendar/days'
import {
  isTradingDay,
  isWorkingDay,
} from '@autoinvest/core/calendar/working-days'
import { shareText } from '@autoinvest/core/money/amounts'
import {
  RELEASED_BRAKE,
  stepBrake,
  watchedMix,
} from '@autoinvest/core/portfolio/brake'
import { rateOn } from '@autoinvest/core/portfolio/interest'
import { quotesAfter, type Split } from '@autoinvest/core/portfolio/splits'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'

import { readSetting } from '../../db/settings.ts'
import type { Db } from '../../db/tables.ts'
import type { StoredRunMarket } from '../../db/tables/books.ts'
import { readInterestRates } from '../../features/market/interest-rates.ts'
import { type Catalogue, modelsOn } from '../../features/market/models.ts'
import { quotesOnEach } from '../../features/market/quotes.ts'
import { freezeQuotes, thawQuotes } from '../../features/market/run-market.ts'
import {
  DRIFT_THRESHOLD,
  HALTED,
  readFeeRates,
} from '../../features/market/trading.ts'
import {
  readRestore,
  wasMissed,
} from '../../features/office/reconciliation/restore.ts'

/** What a day's brake needs of the day before. */
export type Eve = Pick<StoredRunMarket, 'brake' | 'quotes'>

const BRAKE_WARM_UP_DAYS = 120

/** The eve of the very first run, from the prices before it. */
export async function warmUp(
  db: Db,
  day: Day,
  catalogue: Catalogue
): Promise<Eve> {
  const mix = watchedMix(modelsOn(catalogue, day))
  const days = Array.from({ length: BRAKE_WARM_UP_DAYS }, (_, at) =>
    addDays(day, at - BRAKE_WARM_UP_DAYS)
  )
  let brake = RELEASED_BRAKE
  let before: Quotes = new Map()
  for (const quotes of await quotesOnEach(db, days.filter(isTradingDay))) {
    brake = stepBrake(brake, mix, before, quotes)
    before = quotes
  }
  return { brake, quotes: freezeQuotes(before) }
}

/** Whether every fund of the models has this day's own close and rate, if it is to get them. */
export function hasItsPrices(
  day: Day,
  catalogue: Catalogue,
  quotes: Quotes
): boolean {
  if (!isTradingDay(day)) return true
  return modelsOn(catalogue, day).every(({ weights }) =>
    weights.every(({ isin }) => {
      const quote = quotes.get(isin)
      return (
        quote?.date === day && (quote.rateDate === day || !isWorkingDay(day))
      )
    })
  )
}

/** Reads the settings, and gives the way to put together all that a day's run uses. */
export async function prepareFreezing(
  db: Db,
  catalogue: Catalogue
): Promise<
  (day: Day, eve: Eve, quotes: Quotes, splits: Split[]) => StoredRunMarket
> {
  const feeRateOn = await readFeeRates(db)
  const interestRates = await readInterestRates(db)
  const driftThreshold = await readSetting(db, DRIFT_THRESHOLD)
  const halted = await readSetting(db, HALTED)
  const restore = await readRestore(db)
  const ends = await db
    .selectFrom('fundEvents')
    .select(['date', 'event'])
    .orderBy('id')
    .execute()
  return (day, eve, quotes, splits) => {
    const models = modelsOn(catalogue, day)
    // A split is no move of the market, so yesterday's prices are scaled to it.
    const before = splits.reduce(quotesAfter, thawQuotes(eve))
    const interest = rateOn(interestRates, day)
    return {
      quotes: freezeQuotes(quotes),
      modelIds: models.map(model => model.id),
      feeRate: shareText(feeRateOn(day)),
      ...(interest > 0n && { interestRate: shareText(interest) }),
      driftThreshold,
      // The halt of a restore is not for the days before it, which did trade.
      halted: wasMissed(restore, day) ? restore!.wasHalted : halted,
      brake: stepBrake(eve.brake, watchedMix(models), before, quotes),
      splits,
      fundEvents: ends.filter(end => end.date === day).map(end => end.event),
    }
  }
}
