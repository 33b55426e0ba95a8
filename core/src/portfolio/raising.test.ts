import { expect, test } from 'vitest'

import { driftedGoal, targetOf, toyGoal } from '../../test/toy-goal.ts'
import { crowns, moneyText, parseShare } from '../money/amounts.ts'
import { available } from './book.ts'
import { parseMoney } from '../money/amounts.ts'
import { fallSteps } from './fall.ts'
import { accrue, feeDue, newAccrual } from './fee.ts'
import { cancelWithdrawal, payOut, reverseDeposit } from './withdrawing.ts'

function fundedGoal(amount: number, days = 1, options = {}) {
  const toy = toyGoal(options)
  toy.pay(amount)
  return toy.run(days)
}

test('the fee accrues unrounded and is charged monthly, with the fraction carried', () => {
  const toy = fundedGoal(100, 30, { fee: '0.0099', today: '2027-04-01' })
  expect(toy.orders()).toEqual(['sell A 0.04', 'sell B 0.04'])
  expect(toy.book.accrual.exact).toBe(30n * 10_000n * 9900n - 8n * 365_000_000n)
  expect([toy.run(3).value(), toy.book.fees, toy.book.withdrawn]).toEqual([
    '99.92',
    8n,
    0n,
  ])
})

test('a change of rate applies from its own day', () => {
  const accrual = newAccrual()
  for (let day = 0; day < 30; day++)
    accrue(accrual, crowns(100_000), parseShare(day < 15 ? '0.0099' : '0.0079'))
  expect(moneyText(feeDue(accrual))).toBe('73.15')
})

test('the most overweight funds are sold first', () => {
  const toy = driftedGoal(5400, 4600).run()
  toy.withdraw(1000)
  expect(toy.orders()).toEqual(['sell A 900.00', 'sell B 100.00'])
  const small = driftedGoal(5400, 4600).run()
  small.withdraw(10)
  expect(small.orders()).toEqual(['sell A 10.00'])
})

test('a withdrawal reserves its amount', () => {
  const toy = fundedGoal(2000)
  toy.withdraw(1500)
  expect(available(toy.book, toy.desk.quotes)).toBe(crowns(500))
  expect(available(toy.run().book, toy.desk.quotes)).toBe(crowns(500))
})

test('a withdrawal takes a deposit that is not yet invested, and sells only the rest', () => {
  const toy = fundedGoal(10_000)
  toy.pay(1000)
  toy.withdraw(600)
  expect(toy.orders()).toEqual(['buy A 200.00', 'buy B 200.00'])
  toy.withdraw(600)
  expect(toy.orders()).toEqual(['sell A 100.00', 'sell B 100.00'])
  expect(toy.run().book.movements).toMatchObject([
    { status: 'ready', amount: crowns(600) },
    { status: 'ready', amount: crowns(600) },
  ])

  const sent = fundedGoal(10_000)
  sent.pay(1000)
  sent.afterCutOff = true
  sent.withdraw(600)
  expect(sent.orders('open', 'deposit')).toEqual([
    'buy A 500.00',
    'buy B 500.00',
  ])
})

test('taking back half of a queued deposit keeps the share of crowns', () => {
  const toy = toyGoal()
  toy.target = targetOf({ A: '0.5', B: '0.5' }, 1)
  toy.pay(6000)
  toy.withdraw(3000)
  expect(toy.orders()).toEqual(['buy A 1000.00', 'buy B 1000.00'])
  expect(toy.run(2).orders()).toEqual([])
})

test('a withdrawal cancels a queued rebalance, but not a sent one', () => {
  const queued = driftedGoal(6000, 4000).run()
  queued.withdraw(100)
  expect(queued.orders('rejected')).toEqual(['sell A 1000.00', 'buy B 1000.00'])
  const sent = driftedGoal(6000, 4000).run()
  sent.afterCutOff = true
  sent.withdraw(100)
  expect(sent.orders('rejected')).toEqual([])
})

test('if prices fall, all units are sold and the fee due comes out of the payout', () => {
  const toy = fundedGoal(2000, 10, { fee: '0.0099' })
  const withdrawal = toy.withdraw(1900)
  toy.closes = { A: '90', B: '90' }
  toy.run()
  expect([
    withdrawal.status,
    moneyText(withdrawal.amount),
    toy.book.fees,
  ]).toEqual(['ready', '1799.46', 54n])
})

test('if one fund falls, more of the others is sold', () => {
  const toy = fundedGoal(2000)
  const withdrawal = toy.withdraw(1800)
  toy.closes = { A: '85' }
  expect(toy.run().orders()).toEqual(['sell B 50.00'])
  expect([toy.run().values(), withdrawal.status, withdrawal.amount]).toEqual([
    { B: '50.00' },
    'ready',
    crowns(1800),
  ])
})

test('withdrawing all cancels queued buys, charges the fee and leaves exactly nothing', () => {
  const toy = fundedGoal(100_000, 10, { fee: '0.0099' })
  toy.pay(500)
  const withdrawal = toy.withdraw('all')
  expect(toy.orders('rejected')).toEqual(['buy A 250.00', 'buy B 250.00'])
  payOut(toy.run().book, toy.desk, withdrawal)
  expect([
    moneyText(toy.book.withdrawn),
    toy.book.cash,
    toy.book.holdings,
  ]).toEqual(['100472.88', 0n, []])
})

test('withdrawing all waits for sent buys, and takes a late deposit too', () => {
  const toy = toyGoal()
  toy.pay(1000)
  toy.afterCutOff = true
  const withdrawal = toy.withdraw('all')
  expect([toy.run().values(), withdrawal.status]).toEqual([
    { A: '500.00', B: '500.00' },
    'trading',
  ])
  toy.run().pay(200)
  expect([withdrawal.status, withdrawal.amount, toy.orders()]).toEqual([
    'ready',
    crowns(1200),
    [],
  ])
})

test('the cash of a withdrawal rejected after selling is invested again', () => {
  const toy = fundedGoal(2000)
  const withdrawal = toy.withdraw(1000)
  expect(cancelWithdrawal(toy.run().book, toy.desk, withdrawal)).toBe(true)
  expect([toy.run().values(), toy.book.cash]).toEqual([
    { A: '1000.00', B: '1000.00' },
    0n,
  ])
})

test('a reversal sells units, and what it cannot recover is owed', () => {
  const toy = fundedGoal(1000)
  toy.closes = { A: '90', B: '90' }
  reverseDeposit(toy.book, toy.desk, crowns(1000))
  const entries = toy.run().changes.entries.slice(-2)
  expect(
    entries.map(({ kind, amount }) => `${kind} ${moneyText(amount)}`)
  ).toEqual(['reversal 900.00', 'shortfall 100.00'])
  expect(toy.value()).toBe('0.00')
})

test('a fall is counted in tenths of the month, and a withdrawal is none', () => {
  const toy = fundedGoal(1000)
  const withdrawal = toy.withdraw(500)
  payOut(toy.run().book, toy.desk, withdrawal)
  expect(
    fallSteps([{ month: toy.run().book, value: parseMoney(toy.value()) }])
  ).toBe(0)
  toy.closes = { A: '60', B: '60' }
  expect(
    fallSteps([{ month: toy.run().book, value: parseMoney(toy.value()) }])
  ).toBe(2)
})

test('a withdrawal that is followed by one of all is paid in full', () => {
  const toy = fundedGoal(100_000, 10, { fee: '0.0099' })
  const [part, rest] = [toy.withdraw('60000'), toy.withdraw('all')]
  toy.run()
  expect([part.amount, rest.amount]).toEqual([6_000_000n, 3_997_288n])
})
