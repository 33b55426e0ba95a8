import * as fc from 'fast-check'
import { expect, it } from 'vitest'

import { crowns } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import { sharePayment } from './sharing.ts'

const goal = (percent: number, lacks: number | null, ownShareOnly = false) => ({
  share: BigInt(percent) * 10_000n,
  lacks: lacks === null ? null : BigInt(Math.round(lacks * 100)),
  ownShareOnly,
})
const shared = (amount: number, ...goals) =>
  sharePayment(crowns(amount), goals)
    .map(part => `${part.amount / 100n} ${part.why}`)
    .join(', ')

it('gives a goal no more than it lacks, and the rest to the others in proportion', () => {
  expect(shared(10_000, goal(50, 1200.99), goal(30, null), goal(20, 1e6))).toBe(
    '1200 filled, 5280 overflow, 3520 overflow'
  )
  expect(shared(10_000, goal(50, -5), goal(30, 4000), goal(20, null))).toBe(
    '0 full, 4000 overflow, 6000 overflow'
  )
  expect(shared(100, goal(99, null), goal(1, null))).toBe('99 share, 1 share')
})

it('lets what remains follow the shares once all are full', () => {
  expect(shared(1000, goal(75, 200), goal(25, 0))).toBe(
    '800 all_full, 200 all_full'
  )
})

it('holds a goal to its own share, unless it is the only one', () => {
  expect(shared(1000, goal(50, 0), goal(30, null, true), goal(20, null))).toBe(
    '0 full, 300 share, 700 overflow'
  )
  expect(shared(1000, goal(50, 0), goal(50, null, true))).toBe(
    '500 all_full, 500 share'
  )
  expect(shared(1000, goal(30, null, true))).toBe('1000 share')
})

it('sums exactly, and overfills no goal while another is short', () => {
  const goals = fc.array(
    fc.record({
      share: fc.bigInt(1n, 1_000_000n),
      lacks: fc.option(fc.bigInt(-100_000n, 2_000_000n)),
    }),
    { minLength: 1, maxLength: 6 }
  )
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 50_000 }), goals, (paid, goals) => {
      const parts = sharePayment(crowns(paid), goals)
      expect(sumBy(parts, part => part.amount)).toBe(crowns(paid))
      expect(parts.filter(p => p.amount < 0n || p.amount % 100n)).toEqual([])
      const left = goals.map(({ lacks }, at) =>
        lacks === null ? null : lacks - parts[at].amount
      )
      const overfills = left.some(
        (lacks, at) => lacks !== null && lacks < 0n && parts[at].amount > 0n
      )
      const isShort = left.some(lacks => lacks === null || lacks >= 100n)
      expect(overfills && isShort).toBe(false)
    }),
    { numRuns: 2000 }
  )
})
