import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { toyGoal } from '../../test/toy-goal.ts'
import { netDeposits, unitsOf } from '../ledger/balances.ts'
import { abs, sumBy } from '../money/decimal.ts'
import { lotsFrom } from '../tax/lots.ts'
import { moveInKind } from './moving.ts'
import { goalValue } from './valuation.ts'

const side = (toy, goalId) => ({ goalId, book: toy.book, desk: toy.desk })
const valueOf = toy => goalValue(toy.book, toy.desk.quotes)

function twoGoals(paid: number[], closes = {}) {
  const weights = [
    { A: '0.5', B: '0.5' },
    { A: '0.2', C: '0.8' },
  ]
  return weights.map((own, at) => {
    const toy = toyGoal({ weights: own, fee: '0.0099' })
    toy.rules.driftThreshold = 1_000_000n
    if (paid[at]) toy.pay(paid[at])
    toy.run()
    toy.closes = closes
    return toy.run(3)
  })
}

test('2,500 of 10,000 is a quarter of each fund and of the accrued fee', () => {
  const [from, to] = twoGoals([10_000, 0])
  const accrued = from.book.accrual.exact
  moveInKind(side(from, 'a'), side(to, 'b'), 250_000n)
  expect(from.values()).toEqual({ A: '3750.00', B: '3750.00' })
  expect(to.values()).toEqual({ A: '1250.00', B: '1250.00' })
  expect(to.book.accrual.exact).toBe(accrued / 4n)
  expect([from.orders(), to.orders()]).toEqual([[], []])
})

test("a move changes no total, lot or tax figure, and neither goal's gain", () => {
  const close = fc
    .integer({ min: 1000, max: 90_000_000 })
    .map(n => `${n / 1e4}`)
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 1_000_000 }),
      fc.nat(1_000_000),
      fc.record({ A: close, B: close, C: close }),
      fc.option(fc.bigInt(1n, 999_999n), { freq: 4 }),
      (first, second, closes, millionths) => {
        const [from, to] = twoGoals([first, second], closes)
        const goals = [from, to]
        const total = pick => sumBy(goals, pick)
        const figures = () => ({
          units: [...'ABC'].map(isin => total(g => unitsOf(g.book, isin))),
          cash: total(g => g.book.cash),
          net: total(g => netDeposits(g.book)),
          deposited: total(g => g.book.deposited),
          fee: total(g => g.book.accrual.exact),
          lots: lotsFrom(goals.flatMap(g => g.changes.entries)),
        })
        const gains = () => goals.map(g => valueOf(g) - netDeposits(g.book))
        const [before, gained, value] = [figures(), gains(), valueOf(from)]
        const wanted = millionths
          ? (value * millionths) / 1_000_000n + 1n
          : 'all'
        moveInKind(side(from, 'a'), side(to, 'b'), wanted)

        expect(figures()).toEqual(before)
        expect(valueOf(from)).toBe(wanted === 'all' ? 0n : value - wanted)
        expect(gains()[0]).toBe(gained[0])
        // Two holdings of one fund that become one are rounded once, not twice.
        const joined = unitsOf(from.book, 'A') === 0n ? 1n : 0n
        expect(abs(gains()[1] - gained[1])).toBeLessThanOrEqual(joined)
      }
    ),
    { numRuns: 300 }
  )
})
