import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { targetOf } from '../../test/toy-goal.ts'
import { PRICE_ONE } from '../money/amounts.ts'
import { newBook } from './book.ts'
import { fallSteps } from './fall.ts'
import { leewayOf, spreadBetween } from './leeway.ts'
import { valueIfQuiet } from './quiet.ts'
import { goalValue, makeQuote } from './valuation.ts'

const [DAY, THRESHOLD] = ['2027-03-10', 50_000n]
const WEIGHTS = { A: '0.6', B: '0.37', C: '0.03' }

const quotesAt = (growths: number[]) =>
  new Map(
    Object.keys(WEIGHTS).map((isin, at) => [
      isin,
      makeQuote(DAY, BigInt(Math.round(1e8 * growths[at])), DAY, PRICE_ONE),
    ])
  )
const quotes = quotesAt([1, 1, 1])

function goalOf(haler: number, tilts: number[], crownTenths = 0, lost = 0) {
  const target = targetOf(WEIGHTS, 0, crownTenths)
  const book = newBook(DAY)
  book.alignedTo = target
  book.cash = BigInt(Math.round((haler * crownTenths) / 10))
  book.holdings = target.funds.map(({ isin, weight }, at) => ({
    isin,
    cost: 0n,
    units: BigInt(Math.round(haler * Number(weight) * 100 * tilts[at])),
  }))
  book.opening = BigInt(
    Math.round(Number(goalValue(book, quotes)) * (1 + lost))
  )
  return { book, target }
}

test('within its leeway a goal neither drifts nor falls, whatever each fund does', () => {
  const three = each => fc.array(each, { minLength: 3, maxLength: 3 })
  const near = (reach: number) =>
    fc.integer({ min: -reach, max: reach }).map(step => 1 + step / 1000)
  let skipped = 0
  fc.assert(
    fc.property(
      fc.oneof(fc.nat(3000), fc.nat(1e9)),
      three(near(120)),
      fc.constantFrom(0, 0, 3, 8, 10),
      near(90),
      three(near(110)),
      (haler, tilts, crownTenths, lost, growths) => {
        const { book, target } = goalOf(haler, tilts, crownTenths, lost - 1)
        const leeway = leewayOf(book, { quotes, target }, THRESHOLD)
        const later = quotesAt(growths)
        if (leeway === null || spreadBetween(quotes, later) >= leeway) return
        skipped++
        const value = valueIfQuiet(
          { ...book, isBusy: false },
          { day: DAY, quotes: later, target },
          { driftThreshold: THRESHOLD, splits: [], fundEvents: [] }
        )
        expect(value).not.toBeNull()
        expect(fallSteps([{ month: book, value }])).toBe(0)
      }
    ),
    { numRuns: 5000 }
  )
  expect(skipped).toBeGreaterThan(1000)
})

test('a goal on its target is left alone until it could have fallen by a tenth', () => {
  const { book, target } = goalOf(10_000_000, [1, 1, 1])
  expect(leewayOf(book, { quotes, target }, THRESHOLD)).toBeCloseTo(1 / 0.9)
  const other = { quotes, target: targetOf(WEIGHTS, 1) }
  expect(leewayOf(book, other, THRESHOLD)).toBeNull()
})

test('a fund that has lost its price ends every leeway', () => {
  expect(spreadBetween(quotes, new Map([...quotes].slice(1)))).toBe(Infinity)
})
