import { expect, test } from 'vitest'

import { toyGoal } from '../../test/toy-goal.ts'
import { moneyText, parsePrice } from '../money/amounts.ts'
import { isSuspect, MOVE_LIMITS } from './ticks.ts'

test.each([
  ['equity', '110', '89.99'],
  ['bond', '96', '104.01'],
  ['money_market', '101', '98.99'],
  ['rate', '97', '103.01'],
])('%s may move from 100 to %s, but not to %s', (kind, ...closes) => {
  const judged = closes.map(close =>
    isSuspect(parsePrice('100'), parsePrice(close), MOVE_LIMITS[kind])
  )
  expect(judged).toEqual([false, true])
})

test.each([
  ['all', '2000.00'],
  [1800, '1800.00'],
])(
  'a buy of an unapproved fund waits, but holds up no withdrawal of %s',
  (wanted, paid) => {
    const toy = toyGoal()
    const { quotes } = toy.desk
    const quote = quotes.set.bind(quotes)
    quotes.set = (isin, own) =>
      quote(isin, { ...own, unapproved: isin === 'B' })
    toy.pay(2000)
    toy.run(2)
    expect([toy.values(), toy.orders()]).toEqual([
      { A: '1000.00' },
      ['buy B 1000.00'],
    ])
    const withdrawal = toy.withdraw(wanted)
    toy.run(2)
    expect([withdrawal.status, moneyText(withdrawal.amount)]).toEqual([
      'ready',
      paid,
    ])
    expect(toy.values().B).toBeUndefined()
  }
)
