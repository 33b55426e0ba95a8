import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, addMonths } from '../calendar/days.ts'
import { nextInstalment } from '../calendar/schedule.ts'
import { DEFAULT_ASSUMPTIONS } from './assumptions.ts'
import { fixesOf } from './fixes.ts'
import { GOAL_TYPES } from './goal.ts'
import { mixInWords, wholePercents } from './mix.ts'
import { NO_PAYMENTS, paymentsUntil } from './payments.ts'
import { planOf } from './plan.ts'
import { trackOf } from './track.ts'

const today = '2027-01-31'
const terms = {
  today,
  feeRate: 0.0099,
  interestRate: 0,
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
  expected: NO_PAYMENTS,
  monthly: 0,
  brake: false,
  landing: false,
  crownTenths: 0,
}
const anyWish = fc.record({
  type: fc.constantFrom(...GOAL_TYPES),
  targetAmount: fc.integer({ min: 100, max: 20_000_000 }),
  targetDate: fc.option(
    fc.integer({ min: 0, max: 480 }).map(n => addMonths(today, n))
  ),
  initial: fc.nat(500_000),
  expected: fc.constant(NO_PAYMENTS),
  monthly: fc.nat(10_000),
  brake: fc.boolean(),
  landing: fc.boolean(),
  crownTenths: fc.oneof(fc.constant(0), fc.nat(10)),
})
const anyModel = fc.constantFrom(...SHARES).map(modelOf)

test('any fix brings the chance to at least 75 %', async () => {
  const applied = { monthly: 0, targetDate: 0, targetAmount: 0 }
  await fc.assert(
    fc.property(anyWish, anyModel, (wish, model) => {
      const fixes = fixesOf(wish, model, terms)
      for (const [field, value] of Object.entries(fixes ?? {})) {
        if (value === null) continue
        applied[field]++
        const fixed = planOf({ ...wish, [field]: value }, model, terms)
        expect(fixed.chance).toBeGreaterThanOrEqual(0.75)
      }
    }),
    { numRuns: 1000 }
  )
  expect(Math.min(...Object.values(applied))).toBeGreaterThan(20)
})

test('a likely goal is offered no fixes', () => {
  const easy = { ...wish, targetAmount: 90_000 }
  expect(fixesOf(easy, modelOf(50), terms)).toBeNull()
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
    'Of every 100 Kč, we put 50 Kč into thousands of companies around the world, lend 35 Kč to states and firms and keep 15 Kč in euros that earn interest.'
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

test('a later date is offered only for a date, and not decades away', () => {
  const reserve = { ...wish, type: 'reserve', initial: 0, monthly: 500 }
  const dateFor = (targetAmount, targetDate) =>
    fixesOf({ ...reserve, targetAmount, targetDate }, modelOf(20), terms)
      .targetDate
  expect(dateFor(150_000, null)).toBeNull()
  expect(dateFor(150_000, '2030-01-15')).toBeNull()
  expect(dateFor(24_000, '2030-01-15')).toMatch(/^2031-0\d-15$/)
})

test('a goal just short of its target on its date is not called unlikely', () => {
  const late = { ...wish, targetAmount: 101_000, targetDate: today }
  expect(trackOf(late, modelOf(50), terms)).toBe('datePassed')
  expect(planOf(late, modelOf(50), terms).chance).toBeNull()
  expect(fixesOf(late, modelOf(50), terms)).toBeNull()
})

test('percents that would each round up still total 100', () => {
  expect(wholePercents([0.346, 0.457, 0.197])).toEqual([34, 46, 20])
  expect(wholePercents([0, 0])).toEqual([0, 0])
})

test('the outlook counts due dates, so the offered amount still holds a day later', () => {
  const aim = {
    ...wish,
    initial: 0,
    targetAmount: 200_000,
    targetDate: '2029-01-21',
    landing: true,
  }
  const on = today => ({ ...terms, today })
  const amount = fixesOf(aim, modelOf(50), on('2027-01-21')).monthly
  const regular = [
    { amount, frequency: 'monthly', dayOfPeriod: 15, nextOn: '2027-02-15' },
  ]
  const saved = { ...aim, expected: { regular, onTheWay: 0 } }
  const { outlook, chance } = planOf(saved, modelOf(50), on('2027-01-22'))
  expect(paymentsUntil(regular, aim.targetDate)).toEqual({
    count: 24,
    total: 201_840,
  })
  expect(outlook.paidIn).toBeCloseTo(201_840)
  expect(chance).toBeCloseTo(0.76, 1)
})

test('until the last three months, a day at unchanged prices moves the chance by under two points', async () => {
  const anyPlan = fc
    .tuple(fc.boolean(), fc.nat(216), fc.integer({ min: 100, max: 50_000 }))
    .map(([weekly, day, amount]) => ({
      amount,
      frequency: weekly ? 'weekly' : 'monthly',
      dayOfPeriod: (day % (weekly ? 7 : 31)) + 1,
    }))
  const anyGoal = fc.record({
    start: fc.nat(1500).map(days => addDays(today, days)),
    daysLeft: fc.option(fc.oneof(fc.nat(60), fc.nat(800), fc.nat(4000))),
    plans: fc.array(anyPlan, { minLength: 1, maxLength: 3 }),
    initial: fc.oneof(fc.constant(0), fc.nat(500_000)),
    landing: fc.boolean(),
  })
  await fc.assert(
    fc.property(anyGoal, anyModel, (goal, model) => {
      const { start, daysLeft, plans, landing } = goal
      const targetDate =
        daysLeft === null ? null : addDays(start, 125 + daysLeft)
      let { initial } = goal
      const planOn = (today, targetAmount) => {
        const regular = plans.map(plan => ({
          ...plan,
          nextOn: nextInstalment(plan, today),
        }))
        const expected = { regular, onTheWay: 0 }
        const aim = { type: 'reserve', targetAmount, targetDate, landing }
        return planOf({ ...wish, ...aim, initial, expected }, model, {
          ...terms,
          today,
        })
      }
      // The chance moves fastest where it is even.
      const target = planOn(start, null).outlook.middle
      let before = planOn(start, target).chance
      for (let days = 1; days <= 32; days++) {
        const day = addDays(start, days)
        for (const plan of plans) {
          if (nextInstalment(plan, addDays(day, -1)) === day)
            initial += plan.amount
        }
        const { chance } = planOn(day, target)
        expect(Math.abs(chance - before)).toBeLessThan(0.02)
        before = chance
      }
    })
  )
})

test('an amount that is only planned counts as many payments the next day', () => {
  const aim = {
    ...wish,
    initial: 0,
    monthly: 8410,
    targetAmount: 200_000,
    targetDate: '2029-01-21',
    monthlySince: '2027-01-21',
  }
  const [planned, next] = ['2027-01-21', '2027-01-22'].map(today =>
    planOf(aim, modelOf(50), { ...terms, today })
  )
  expect(next.outlook.paidIn).toBeCloseTo(24 * 8410)
  expect(Math.abs(next.chance - planned.chance)).toBeLessThan(0.02)
})

test('crowns earn the long-run rate, at most today’s, and pay no fee', () => {
  const inCrowns = interestRate =>
    planOf({ ...wish, crownTenths: 10 }, modelOf(50), {
      ...terms,
      interestRate,
    })
  const after = rate => 100_000 * (1 + rate / 12) ** 120
  expect(inCrowns(0).outlook.high).toBeCloseTo(100_000)
  expect(inCrowns(0.01).outlook.low).toBeCloseTo(after(0.01))
  expect(inCrowns(0.05).outlook.middle).toBeCloseTo(after(0.02))
  expect(inCrowns(0.05).cost.totalFee).toBe(0)
})

test('beyond five years the outlook is also told at today’s prices', () => {
  const after = months =>
    planOf(
      { ...wish, crownTenths: 10, targetDate: addMonths(today, months) },
      modelOf(50),
      terms
    ).middleToday
  expect(after(60)).toBeNull()
  expect(after(120)).toBeCloseTo(100_000 / 1.02 ** 10)
})
