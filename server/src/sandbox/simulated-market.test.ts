import { timelineOf } from '@autoinvest/core/backtest/timeline'
import { addDays } from '@autoinvest/core/calendar/days'
import { isSuspect } from '@autoinvest/core/portfolio/ticks'
import { expect, test } from 'vitest'

import { simulatedMarket } from './simulated-market.ts'

test('a date has the same prices wherever the clock starts, however far off', () => {
  const walked = simulatedMarket()
  for (const day of ['1950-03-01', '2027-01-04', '2199-06-03', '9000-06-02']) {
    const { prices, rates } = walked.on(day)
    expect({ prices, rates }).toEqual(simulatedMarket().on(day))
    expect(
      prices.filter(({ close }) => close > 0n && close < 2n ** 62n)
    ).toHaveLength(17)
  }
})

test('over twenty years shares move together and grow, with storms but no bad tick', () => {
  const market = simulatedMarket()
  const days = Array.from({ length: 20 * 365 }, (_, index) =>
    market.on(addDays('2020-01-01', index))
  )
  const prices = days.flatMap(day => day.prices)
  const closesOf = exposure => {
    const { isin } = market.funds.find(fund => fund.exposure === exposure)!
    return prices.filter(price => price.isin === isin).map(price => price.close)
  }
  const returnsOf = exposure =>
    closesOf(exposure).map((close, index, all) =>
      Math.log(Number(close) / Number(all[index - 1] ?? close))
    )
  const dot = (a, b) =>
    a.reduce((sum, value, index) => sum + value * b[index], 0)
  const [us, europe, bonds] = ['us', 'europe', 'government_bonds'].map(
    returnsOf
  )
  const correlation = (a, b) => dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b))

  expect(Math.sqrt(dot(us, us) / 20)).toBeCloseTo(0.16, 1)
  expect(us.reduce((sum, value) => sum + value) / 20).toBeGreaterThan(0.02)
  expect(correlation(us, europe)).toBeGreaterThan(0.7)
  expect(Math.abs(correlation(us, bonds))).toBeLessThan(0.3)
  expect(
    closesOf('emerging').some((close, index, all) =>
      isSuspect(all[index - 1] ?? close, close, 250_000n)
    )
  ).toBe(false)
  const timeline = timelineOf({
    ...market,
    prices,
    rates: days.flatMap(day => day.rates),
  })
  expect(new Set(timeline.days.map(day => day.brakeSteps))).toEqual(
    new Set([0, 1, 2])
  )
})
