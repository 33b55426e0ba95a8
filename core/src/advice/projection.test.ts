import { describe, expect, test } from 'vitest'
import { DEFAULT_ASSUMPTIONS } from './assumptions.ts'
import { chanceOf, fanOf, outlookOf } from './projection.ts'

const PATHS = 100_000
/** `ALL_CROWN_SHARES=1` compares every crown share at every level, with all the paths. */
const IS_THOROUGH = Boolean(process.env.ALL_CROWN_SHARES)
const base = {
  initial: 100_000,
  monthly: 0,
  months: 120,
  shares: 0.5,
  brake: false,
  landing: false,
  crownTenths: 0,
  crownsRate: 0.02,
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

/** The funds' part and the crowns grow apart, and are put back together each month. */
function monthlyFactors(shares, invested) {
  const [a, b] = [shares * 0.16, (1 - shares) * 0.06]
  const sigma = Math.sqrt((a * a + b * b + 0.4 * a * b) / 12)
  const mean = Math.log(1 + shares * 0.065 + (1 - shares) * 0.015) - 0.0099
  return shocks.map(
    z =>
      invested * Math.exp(mean / 12 - sigma ** 2 / 2 + sigma * z) +
      (1 - invested) * (1 + 0.02 / 12)
  )
}

/** Moves every path on a month: one crown paid once, and one paid monthly. */
function step(once, monthly, factors) {
  let bits = Math.floor(uniform() * 2 ** 31) | 1
  for (let path = 0; path < once.length; path++) {
    bits ^= bits << 13
    bits ^= bits >>> 17
    bits ^= bits << 5
    const factor = factors[bits >>> 16]
    once[path] *= factor
    monthly[path] = monthly[path] * factor + 1
  }
}

function expectClose(course, once, monthly) {
  const paths = once.length
  const values = new Float64Array(paths)
  for (let path = 0; path < paths; path++) {
    values[path] = once[path] * course.initial + monthly[path] * course.monthly
  }
  values.sort()
  const { low, middle, high } = outlookOf(courseOf(course))
  const errors = [
    low / values[paths * 0.1],
    middle / values[paths * 0.5],
    high / values[paths * 0.9],
  ].map(ratio => Math.abs(ratio - 1))
  expect(Math.max(...errors), JSON.stringify(course)).toBeLessThan(0.02)
  if (course.crownTenths === 10) return
  expect(chanceOf(courseOf(course), values[paths * 0.25])).toBeCloseTo(
    0.75,
    1.7
  )
}

const fresh = (paths = PATHS) => [
  new Float64Array(paths).fill(1),
  new Float64Array(paths),
]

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

const CROWN_MIXES = IS_THOROUGH
  ? [0.2, 0.35, 0.5, 0.7, 0.9].flatMap(shares =>
      Array.from({ length: 10 }, (_, at) => [shares, at + 1])
    )
  : [
      [0.9, 3],
      [0.2, 5],
      [0.5, 8],
      [0.5, 10],
    ]

test.each(CROWN_MIXES)(
  'within 2 % of a simulation with %f in shares and %i tenths in crowns',
  (shares, crownTenths) => {
    const factors = monthlyFactors(shares, 1 - crownTenths / 10)
    const [once, monthly] = fresh(IS_THOROUGH ? PATHS : 20_000)
    for (let months = 1; months <= (IS_THOROUGH ? 480 : 240); months++) {
      step(once, monthly, factors)
      if (months !== 12 && months % 120 !== 0) continue
      for (const amounts of [
        { initial: 100_000, monthly: 0 },
        { initial: 0, monthly: 2000 },
      ])
        expectClose(
          { ...base, ...amounts, shares, months, crownTenths },
          once,
          monthly
        )
    }
  },
  60_000
)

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
