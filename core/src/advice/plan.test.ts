import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { addMonths } from '../calendar/days.ts'
import { DEFAULT_ASSUMPTIONS } from './assumptions.ts'
import { GOAL_TYPES } from './goal.ts'
import { mixInWords } from './mix.ts'
import { fixesOf, planOf } from './plan.ts'

const today = '2027-01-31'
const terms = {
  today,
  feeRate: 0.0099,
  assumptions: DEFAULT_ASSUMPTIONS,
  fundCosts: new Map([
    ['S', 2000n],
    ['B', 1000n],
    ['M', 1000n],
  ]),
}
const SHARES = [20, 35, 50, 70, 90]
const modelOf = percent => ({
  id: 'model',
  weights: [
    { isin: 'S', assetClass: 'equity', weight: BigInt(percent * 10_000) },
    { isin: 'B', assetClass: 'bond', weight: BigInt((100 - percent) * 7000) },
    {
      isin: 'M',
      assetClass: 'money_market',
      weight: BigInt((100 - percent) * 3000),
    },
  ],
})
const wish = {
  type: 'other',
  targetAmount: null,
  targetDate: null,
  initial: 100_000,
  monthly: 0,
  brake: false,
  landing: false,
}
const anyWish = fc.record({
  type: fc.constantFrom(...GOAL_TYPES),
  targetAmount: fc.integer({ min: 100, max: 20_000_000 }),
  targetDate: fc.option(
    fc.integer({ min: 0, max: 480 }).map(n => addMonths(today, n))
  ),
  initial: fc.nat(500_000),
  monthly: fc.nat(10_000),
  brake: fc.boolean(),
  landing: fc.boolean(),
})
const anyModel = fc.constantFrom(...SHARES).map(modelOf)

test('any fix brings the chance to at least 75 %', async () => {
  const applied = { monthly: 0, targetDate: 0, targetAmount: 0 }
  await fc.assert(
    fc.property(anyWish, anyModel, (wish, model) => {
      const fixes = fixesOf(wish, planOf(wish, model, terms), today)
      for (const [field, value] of Object.entries(fixes ?? {})) {
        if (value === null) continue
        applied[field]++
        const fixed = planOf({ ...wish, [field]: value }, model, terms)
        expect(fixed.chance).toBeGreaterThanOrEqual(0.75)
      }
    })
  )
  expect(Math.min(...Object.values(applied))).toBeGreaterThan(20)
})

test('a likely goal is offered no fixes', () => {
  const easy = { ...wish, targetAmount: 90_000 }
  expect(fixesOf(easy, planOf(easy, modelOf(50), terms), today)).toBeNull()
})

test('the parts of 100 sum to exactly 100', async () => {
  await fc.assert(
    fc.property(anyWish, anyModel, (wish, model) => {
      const { parts } = planOf(wish, model, terms)
      return parts.equity + parts.bond + parts.money_market + parts.cash === 100
    })
  )
})

test('the mix is told in one sentence', () => {
  const { parts } = planOf(wish, modelOf(50), terms)
  expect(mixInWords(parts, 'en').replaceAll('\u00a0', ' ')).toBe(
    'Of every 100 Kč, we put 50 Kč into thousands of companies around the world, lend 35 Kč to states and firms and keep 15 Kč close to cash.'
  )
})

test('a very bad year is as deep as 2008 was in crowns', () => {
  expect(
    SHARES.map(shares => planOf(wish, modelOf(shares), terms).badYearShare)
  ).toEqual([0.192, 0.246, 0.3, 0.372, 0.444])
})

test('a landing that has begun shows in the mix and the bad year', () => {
  const near = { ...wish, landing: true, targetDate: addMonths(today, 18) }
  const plan = planOf(near, modelOf(50), terms)
  expect(plan.parts).toEqual({
    equity: 33,
    bond: 23,
    money_market: 10,
    cash: 34,
  })
  expect(plan.badYearShare).toBe(0.2)
})

test('the cost counts the fee and the funds on her own amounts', () => {
  const { cost } = planOf(wish, modelOf(50), terms)
  expect(cost.firstYearFee).toBeCloseTo(1001, -1)
  expect(cost.firstYearFunds).toBeCloseTo(152, -1)
  expect(cost.lostGrowth).toBeGreaterThan(cost.totalFee + cost.totalFunds)
})
