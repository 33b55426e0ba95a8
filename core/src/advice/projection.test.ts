import { describe, expect, test } from 'vitest'
import { DEFAULT_ASSUMPTIONS } from './assumptions.ts'
import { chanceOf, fanOf, outlookOf } from './projection.ts'

const PATHS = 100_000
const base = {
  initial: 100_000,
  monthly: 0,
  months: 120,
  shares: 0.5,
  brake: false,
  landing: false,
  feeRate: 0.0099,
  assumptions: DEFAULT_ASSUMPTIONS,
}

const courseOf = ({ initial, monthly, ...rest }) => ({
  ...rest,
  deposits: Float64Array.of(initial, ...Array(rest.months).fill(monthly)),
  partInstalment: 0,
})

let state = 20_270_106
function uniform() {
  state ^= state << 13
  state ^= state >>> 17
  state ^= state << 5
  return (state >>> 0) / 2 ** 32
}

// Drawing from a pool of mirrored shocks keeps 48 million steps a level cheap.
const POOL = 2 ** 16
const shocks = new Float64Array(POOL)
for (let at = 0; at < POOL; at += 2) {
  const radius = Math.sqrt(-2 * Math.log((at + 1) / POOL))
  shocks[at] = radius * Math.cos(at * 1.2)
  shocks[at + 1] = -shocks[at]
}

function monthlyFactors(shares, invested) {
  const [a, b] = [shares * 0.16, (1 - shares) * 0.06]
  const sigma = invested * Math.sqrt((a * a + b * b + 0.4 * a * b) / 12)
  const mean = Math.log(1 + shares * 0.065 + (1 - shares) * 0.015) - 0.0099
  return shocks.map(z =>
    Math.exp((invested * mean) / 12 - sigma ** 2 / 2 + sigma * z)
  )
}

/** Moves every path on a month: one crown paid once, and one paid monthly. */
function step(once, monthly, factors) {
  let bits = Math.floor(uniform() * 2 ** 31) | 1
  for (let path = 0; path < PATHS; path++) {
    bits ^= bits << 13
    bits ^= bits >>> 17
    bits ^= bits << 5
    const factor = factors[bits >>> 16]
    once[path] *= factor
    monthly[path] = monthly[path] * factor + 1
  }
}

function expectClose(course, once, monthly) {
  const values = new Float64Array(PATHS)
  for (let path = 0; path < PATHS; path++) {
    values[path] = once[path] * course.initial + monthly[path] * course.monthly
  }
  values.sort()
  const { low, middle, high } = outlookOf(courseOf(course))
  const errors = [
    low / values[PATHS * 0.1],
    middle / values[PATHS * 0.5],
    high / values[PATHS * 0.9],
  ].map(ratio => Math.abs(ratio - 1))
  expect(Math.max(...errors), JSON.stringify(course)).toBeLessThan(0.02)
  expect(chanceOf(courseOf(course), values[PATHS * 0.25])).toBeCloseTo(
    0.75,
    1.7
  )
}

const fresh = () => [new Float64Array(PATHS).fill(1), new Float64Array(PATHS)]

describe('within 2 % of a simulation of 100,000 paths', () => {
  test.each([0.2, 0.35, 0.5, 0.7, 0.9])(
    '%f in shares',
    shares => {
      const factors = monthlyFactors(shares, 1)
      const [once, monthly] = fresh()
      for (let months = 1; months <= 480; months++) {
        step(once, monthly, factors)
        if (months % 12 !== 0) continue
        for (const amounts of [
          { initial: 100_000, monthly: 0 },
          { initial: 0, monthly: 2000 },
          { initial: 100_000, monthly: 2000 },
        ]) {
          expectClose({ ...base, ...amounts, shares, months }, once, monthly)
        }
      }
    },
    60_000
  )

  test('with a soft landing', () => {
    const [once, monthly] = fresh()
    for (const [months, invested] of [
      [36, 1],
      [12, 2 / 3],
      [12, 1 / 3],
    ]) {
      const factors = monthlyFactors(0.7, invested)
      for (let month = 0; month < months; month++) step(once, monthly, factors)
    }
    const course = { ...base, shares: 0.7, monthly: 3000, months: 60 }
    expectClose({ ...course, landing: true }, once, monthly)
  })
})

test('the brake costs growth, and a landing narrows the range', () => {
  const plain = outlookOf(courseOf(base))
  const braked = outlookOf(courseOf({ ...base, brake: true }))
  const landed = outlookOf(courseOf({ ...base, landing: true }))
  expect(braked.middle / plain.middle).toBeCloseTo((1.035 / 1.04) ** 10, 6)
  expect(landed.high - landed.low).toBeLessThan(plain.high - plain.low)
})

test('no money or no time gives plain numbers', () => {
  expect(outlookOf(courseOf({ ...base, initial: 0 })).high).toBe(0)
  expect(chanceOf(courseOf({ ...base, initial: 0 }), 1000)).toBe(0)
  expect(chanceOf(courseOf({ ...base, months: 0 }), 100_000)).toBe(1)
  expect(fanOf(courseOf({ ...base, months: 0 }))).toEqual([
    { month: 0, paidIn: 1e5, low: 1e5, middle: 1e5, high: 1e5 },
  ])
})
