import { addDays, type Day } from '../calendar/days.ts'
import { type Price, PRICE_ONE, type Share } from '../money/amounts.ts'
import { RELEASED_BRAKE, stepBrake, watchedMix } from '../portfolio/brake.ts'
import type { Family, Fund, Model } from '../portfolio/fund.ts'
import { type DatedRate, rateOn } from '../portfolio/interest.ts'
import { makeQuote, type Quote, type Quotes } from '../portfolio/valuation.ts'

/** What a market folder holds. */
export interface History {
  funds: Fund[]
  models: {
    family: Family
    riskLevel: number
    weights: { isin: string; weight: Share }[]
  }[]
  prices: { date: Day; isin: string; close: Price }[]
  rates: { date: Day; base: string; quote: string; rate: Price }[]
  /** The rates on crowns, oldest first. */
  interest: DatedRate[]
}

/** A calendar day as its evening's run would have seen it. */
export interface MarketDay {
  day: Day
  quotes: Quotes
  brakeSteps: number
  interestRate: Share
}

export interface Timeline {
  funds: ReadonlyMap<string, Fund>
  versions: Model[]
  /** Every calendar day from the eve of the first close to the last close. */
  days: MarketDay[]
}

const byDay = <Row extends { date: Day }>(rows: Row[]): Map<Day, Row[]> =>
  Map.groupBy(rows, row => row.date)

/** Walks a history forwards, so that no day can see a later price. */
export function timelineOf(history: History): Timeline {
  const funds = new Map(history.funds.map(fund => [fund.isin, fund]))
  const versions = history.models.map(model => ({
    ...model,
    id: `${model.family} ${model.riskLevel}`,
    version: 1,
    weights: model.weights.map(({ isin, weight }) => ({
      isin,
      weight,
      assetClass: funds.get(isin)!.assetClass,
    })),
  }))
  const closes = byDay(history.prices)
  const fixings = byDay(history.rates.filter(rate => rate.quote === 'CZK'))
  const dates = [...closes.keys()].sort()
  const days: MarketDay[] = []
  if (!dates[0]) return { funds, versions, days }

  const mix = watchedMix(versions)
  const latest = new Map<string, History['prices'][number]>()
  const rates = new Map<string, { date: Day; rate: Price }>()
  const eve = addDays(dates[0], -1)
  for (const day of [...fixings.keys()].filter(day => day < eve).sort())
    for (const fixing of fixings.get(day)!) rates.set(fixing.base, fixing)

  let brake = RELEASED_BRAKE
  for (let day = eve; day <= dates.at(-1)!; day = addDays(day, 1)) {
    for (const price of closes.get(day) ?? []) latest.set(price.isin, price)
    for (const fixing of fixings.get(day) ?? []) rates.set(fixing.base, fixing)
    const quotes = new Map<string, Quote>()
    for (const { isin, date, close } of latest.values()) {
      const { currency } = funds.get(isin)!
      const fx =
        currency === 'CZK' ? { date, rate: PRICE_ONE } : rates.get(currency)
      if (fx) quotes.set(isin, makeQuote(date, close, fx.date, fx.rate))
    }
    brake = stepBrake(brake, mix, days.at(-1)?.quotes ?? quotes, quotes)
    days.push({
      day,
      quotes,
      brakeSteps: brake.steps,
      interestRate: rateOn(history.interest, day),
    })
  }
  return { funds, versions, days }
}
