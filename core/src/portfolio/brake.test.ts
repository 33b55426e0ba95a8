import { expect, test } from 'vitest'

import { addDays } from '../calendar/days.ts'
import { WHOLE } from '../money/amounts.ts'
import { RELEASED_BRAKE, stepBrake, volatility } from './brake.ts'
import { CATALOGUE } from './catalogue.ts'
import { standardMix } from './picker.ts'
import { landingStepsOn, shapeTarget } from './target.ts'
import { makeQuote } from './valuation.ts'

const MIX = [{ isin: 'A', assetClass: 'equity' as const, weight: WHOLE }]

/** The brake after each day, when shares zigzag at these yearly volatilities. */
function brakesThrough(...spells: [days: number, volatility: number][]) {
  let [day, close, brake] = ['2020-01-01', 100e6, RELEASED_BRAKE]
  const quotes = () =>
    new Map([['A', makeQuote(day, BigInt(Math.round(close)), day, 1n)]])
  return spells
    .flatMap(([days, level]) => new Array(days).fill(level))
    .map((level, index) => {
      const before = quotes()
      day = addDays(day, 1)
      close *= Math.exp(((index % 2 ? 1 : -1) * level) / Math.sqrt(252))
      return (brake = stepBrake(brake, MIX, before, quotes()))
    })
}

test('the brake needs 60 closes, and rests 20 between its steps', () => {
  const brakes = brakesThrough([100, 0.5])
  expect(volatility(brakes[58])).toBeNull()
  expect(volatility(brakes[59])).toBeCloseTo(0.5, 1)
  expect(
    [1, 2].map(steps => brakes.findIndex(brake => brake.steps === steps))
  ).toEqual([59, 79])
})

test('the brake steps down above 20 and 30 %, and back under 24 and 16 %', () => {
  const levels = [0.19, 0.21, 0.29, 0.31, 0.25, 0.23, 0.17, 0.15]
  const brakes = brakesThrough(
    ...levels.map(level => [80, level] as [number, number])
  )
  expect(levels.map((_, spell) => brakes[spell * 80 + 79].steps)).toEqual([
    0, 1, 1, 2, 2, 1, 1, 0,
  ])
})

test.each([
  [5, 0, 0, 900_000n, 0n],
  [5, 1, 0, 800_000n, 0n],
  [5, 2, 0, 700_000n, 0n],
  [3, 2, 0, 333_334n, 0n],
  [5, 0, 1, 600_000n, 333_334n],
  [5, 0, 2, 300_000n, 666_667n],
])(
  'risk %i with %i brake and %i landing steps aims at %i millionths in shares',
  (riskLevel, brake, landing, shares, cash) => {
    const weights = standardMix(CATALOGUE, 'classic', riskLevel)
    const target = shapeTarget(
      { id: 'm', family: 'classic', riskLevel, version: 1, weights },
      brake,
      landing
    )
    const sum = funds => funds.reduce((total, fund) => total + fund.weight, 0n)
    expect(
      Number(sum(target.funds.filter(fund => fund.assetClass === 'equity')))
    ).toBeCloseTo(Number(shares), -1)
    expect(target.crowns).toBe(cash)
    expect(sum(target.funds) + target.crowns).toBe(WHOLE)
  }
)

test('the landing steps 24 and 12 months before the date, a leap day too', () => {
  const days = [
    '2030-02-27',
    '2030-02-28',
    '2031-02-27',
    '2031-02-28',
    '2040-01-01',
  ]
  expect(days.map(day => landingStepsOn(day, '2032-02-29'))).toEqual([
    0, 1, 1, 2, 2,
  ])
})
