import { expect, test } from 'vitest'

import { driftedGoal, targetOf, toyGoal } from '../../test/toy-goal.ts'
import { crowns, parsePrice, parseUnits } from '../money/amounts.ts'
import { retarget } from './investing.ts'
import { gainPercent, holdingValue, makeQuote, pricedOn } from './valuation.ts'

test('cash counts in the value before any order fills', () => {
  const toy = toyGoal()
  toy.pay(1000)
  expect([toy.value(), toy.orders()]).toEqual([
    '1000.00',
    ['buy A 500.00', 'buy B 500.00'],
  ])
  expect([toy.run().value(), toy.book.cash, toy.book.gain]).toEqual([
    '1000.00',
    0n,
    0n,
  ])
})

test('an order after the cut-off, or without a close, waits for the next close', () => {
  const toy = toyGoal()
  toy.afterCutOff = true
  toy.pay(1000)
  expect(toy.run().orders()).toHaveLength(2)
  toy.closes = { A: '125', B: null }
  expect(toy.run().orders()).toEqual(['buy B 500.00'])
  expect(toy.book.holdings[0].units).toBe(parseUnits('4'))
  toy.closes = { A: '125' }
  expect(toy.run().values()).toEqual({ A: '500.00', B: '500.00' })
})

test.each([
  ['120', '1000.00'],
  ['117.6', '980.00'],
])(
  'at a close of %s the buys of a rebalance are sized to the %s that its sale brings',
  (close, proceeds) => {
    const toy = driftedGoal(6000, 4000).run()
    expect(toy.orders()).toEqual(['sell A 1000.00', 'buy B 1000.00'])
    toy.closes.A = close
    expect(toy.run().orders('filled', 'rebalance')).toEqual([
      `sell A ${proceeds}`,
      `buy B ${proceeds}`,
    ])
    expect(toy.book.cash).toBe(0n)
  }
)

test('the buys wait for a sale that has no close', () => {
  const toy = driftedGoal(6000, 4000).run()
  toy.closes.A = null
  expect(toy.run().orders()).toEqual(['sell A 1000.00', 'buy B 1000.00'])
})

test('drift must be strictly above the threshold', () => {
  expect(driftedGoal(5500, 4500).run().orders()).toEqual([])
  expect(driftedGoal(5501, 4499).run().orders()).toEqual([
    'sell A 501.00',
    'buy B 501.00',
  ])
})

test('a deposit follows the target even when the goal has drifted, and its cash is not drift', () => {
  const toy = driftedGoal(6000, 4000)
  toy.afterCutOff = true
  toy.pay(10_000)
  expect(toy.run().orders()).toEqual(['buy A 5000.00', 'buy B 5000.00'])
  expect(toy.run().orders()).toEqual([])
})

test('a change of target trades at the next run, unless it is changed back', () => {
  const toy = driftedGoal(5100, 4900)
  const first = toy.target
  toy.target = targetOf({ A: '0.52', B: '0.48' })
  toy.target = first
  expect(toy.run().orders()).toEqual([])
  toy.target = targetOf({ A: '0.52', B: '0.48' })
  expect(toy.run().orders()).toEqual(['sell B 100.00', 'buy A 100.00'])
})

test('an edit that changes the target calls off a rebalance until its cut-off', () => {
  function switchedThen(edit: 'undo' | 'rename', afterCutOff: boolean) {
    const toy = driftedGoal(5000, 5000)
    const first = toy.target
    toy.target = targetOf({ C: '1' })
    toy.run().afterCutOff = afterCutOff
    const next = edit === 'undo' ? first : toy.target
    retarget(toy.book, toy.desk, next)
    toy.target = next
    return toy.run(3).orders('filled', 'rebalance').length
  }
  expect(switchedThen('undo', false)).toBe(0)
  expect(switchedThen('rename', false)).toBe(3)
  expect(switchedThen('undo', true)).toBe(6)
})

test('a fund that leaves the model is sold whole', () => {
  const toy = toyGoal({ weights: { A: '0.5', B: '0.47', C: '0.03' } })
  toy.pay(1000)
  toy.run().target = targetOf({ A: '0.5', B: '0.5' })
  toy.run().closes = { C: '103.33' }
  expect(toy.run().values()).toEqual({ A: '500.00', B: '501.00' })
})

test('the cash of a soft landing is a line of the target', () => {
  const toy = driftedGoal(5000, 5000)
  toy.target = targetOf({ A: '0.5', B: '0.5' }, 1)
  expect(toy.run().orders()).toEqual(['sell A 1666.67', 'sell B 1666.67'])
  expect([toy.run(2).book.cash, toy.orders()]).toEqual([333334n, []])
  toy.pay(3000)
  expect(toy.orders()).toEqual(['buy A 1000.00', 'buy B 1000.00'])
  toy.run().target = targetOf({ A: '0.5', B: '0.5' })
  expect([toy.run(5).values(), toy.book.cash]).toEqual([
    { A: '6500.00', B: '6500.00' },
    0n,
  ])
})

test('a split multiplies the units and changes nothing else', () => {
  const toy = driftedGoal(5000, 5000)
  toy.closes.A = '25'
  toy.run(1, [{ isin: 'A', newUnits: 4, oldUnits: 1 }])
  expect(toy.book.holdings[0]).toEqual({
    isin: 'A',
    units: parseUnits('200'),
    cost: crowns(5000),
  })
  expect([toy.book.gain, toy.orders()]).toEqual([0n, []])
})

test('a halt stops trading but not valuing', () => {
  const toy = driftedGoal(6000, 4100)
  toy.pay(100)
  toy.rules.halted = true
  expect([toy.run(2).orders(), toy.book.gain]).toEqual([
    ['buy A 50.00', 'buy B 50.00'],
    crowns(100),
  ])
})

test('a missing price is an error, and an old rate shows its date', () => {
  const quotes = new Map([
    [
      'A',
      makeQuote('2026-04-06', parsePrice('1'), '2026-04-02', parsePrice('25')),
    ],
  ])
  expect(holdingValue({ isin: 'A', units: parseUnits('1000') }, quotes)).toBe(
    crowns(25_000)
  )
  expect(pricedOn(['A'], quotes)).toBe('2026-04-02')
  expect(() => holdingValue({ isin: 'B', units: 1n }, quotes)).toThrow(
    'B has no price'
  )
})

test('gain has no percentage without positive net deposits', () => {
  expect(gainPercent(crowns(3000), crowns(-2000))).toBeNull()
  expect(gainPercent(crowns(100), crowns(15_000))).toBe(67n)
})
