import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { toyGoal } from '../../test/toy-goal.ts'
import { crowns } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import { takeBack } from './reversing.ts'

function funded(amount: number) {
  const toy = toyGoal()
  toy.pay(amount)
  return toy.run()
}
const reverse = (goals, amount: number, filed = false) =>
  takeBack(goals, { deposit: crowns(amount), stands: () => filed })
const total = (goals, kind: string) =>
  sumBy(
    goals
      .flatMap(toy => toy.changes.entries)
      .filter(entry => entry.kind === kind),
    entry => entry.amount
  )

test('a withdrawal stands if the goal can cover both', () => {
  const toy = funded(30_000)
  const withdrawal = toy.withdraw(20_000)
  reverse([toy], 10_000)
  expect([toy.run(2).value(), withdrawal.status]).toEqual(['20000.00', 'ready'])
})

test('sales that the market already has pay the reversal in place of the withdrawal', () => {
  const toy = funded(30_000)
  const withdrawal = toy.withdraw(29_000)
  toy.afterCutOff = true
  reverse([toy], 30_000)
  expect(withdrawal.status).toBe('cancelled')
  expect(toy.book.movements.flatMap(movement => movement.orders)).toMatchObject(
    [
      { amount: crowns(14_500), tradeOn: toy.today },
      { amount: crowns(14_500), tradeOn: toy.today },
    ]
  )
  expect([toy.run(2).value(), total([toy], 'reversal')]).toEqual([
    '0.00',
    crowns(30_000),
  ])
})

test('nothing is owed while any goal holds money that no filed withdrawal needs', async () => {
  const goal = fc.record({
    value: fc.integer({ min: 100, max: 5000 }),
    percentAsked: fc.constantFrom(0, 30, 100),
    stage: fc.constantFrom('queued', 'sent', 'sold'),
  })
  await fc.assert(
    fc.property(
      fc.array(goal, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 100, max: 9000 }),
      fc.boolean(),
      (drafts, amount, filed) => {
        let spare = 0
        const goals = drafts.map(({ value, percentAsked, stage }) => {
          const toy = funded(value)
          const asked = Math.floor((value * percentAsked) / 100)
          if (asked > 0) toy.withdraw(percentAsked === 100 ? 'all' : asked)
          if (filed || stage === 'sold') toy.run()
          toy.afterCutOff = stage === 'sent'
          spare += filed ? value - asked : value
          return toy
        })
        reverse(goals, amount, filed)
        for (const toy of goals) toy.run(3)
        expect([total(goals, 'reversal'), total(goals, 'shortfall')]).toEqual([
          crowns(Math.min(amount, spare)),
          crowns(Math.max(0, amount - spare)),
        ])
      }
    ),
    { seed: 54 }
  )
})
