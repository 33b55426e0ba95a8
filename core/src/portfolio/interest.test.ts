import * as fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { targetOf, toyGoal } from '../../test/toy-goal.ts'
import { netDeposits } from '../ledger/balances.ts'
import { moneyText, parseShare } from '../money/amounts.ts'
import { explainRebalance } from './explain.ts'
import { deposit } from './investing.ts'
import { isSameRecipe } from './target.ts'

const HALVES = { A: '0.5', B: '0.5' }

function saver(
  tenths,
  { rate = '0.0365', today = '2027-04-01', fee = '0' } = {}
) {
  const toy = toyGoal({ today, fee })
  toy.target = targetOf(HALVES, 0, tenths)
  toy.rules.interestRate = parseShare(rate)
  return toy
}
const credits = toy =>
  toy.changes.entries
    .filter(({ kind }) => kind === 'interest')
    .map(({ date, amount }) => `${date} ${moneyText(amount)}`)

describe('a crown share', () => {
  test('keeps its part of a deposit, and of what a withdrawal leaves', () => {
    const toy = saver(8)
    toy.pay(10_000)
    expect(toy.orders()).toEqual(['buy A 1000.00', 'buy B 1000.00'])
    toy.run().withdraw(5000)
    expect(toy.orders()).toEqual(['sell A 500.00', 'sell B 500.00'])
  })

  test('or the soft landing counts, whichever is larger, so a step that it covers trades nothing', () => {
    const crowns = (landing, tenths) => targetOf(HALVES, landing, tenths).crowns
    expect([crowns(1, 3), crowns(1, 5), crowns(2, 5)]).toEqual([
      333_334n,
      500_000n,
      666_667n,
    ])
    expect(isSameRecipe(targetOf(HALVES, 0, 8), targetOf(HALVES, 2, 8))).toBe(
      true
    )
  })

  test('that changes is traded and explained', () => {
    const toy = saver(0)
    toy.pay(10_000)
    toy.run().target = targetOf(HALVES, 0, 8)
    toy.run(4)
    const movement = [...toy.changes.movements].at(-1)
    const orders = [...toy.changes.orders].filter(
      order => order.movementId === movement.id
    )
    const funds = new Map(
      ['A', 'B'].map(isin => [isin, { assetClass: 'equity' }])
    )
    const glossary = { funds, versions: [{ id: toy.target.modelId }] }
    expect(
      explainRebalance({ ...movement, orders }, glossary, 'en').text.replaceAll(
        '\u00a0',
        ' '
      )
    ).toBe(
      'You chose to keep more of this goal in crowns, so we sold 8,000 Kč of shares and kept the money in plain crowns. Plain crowns then made up 80% of the goal.'
    )
  })

  test('of everything still pays the fee for the days that it had funds', () => {
    const toy = saver(0, { rate: '0', fee: '0.0365' })
    toy.pay(100_000)
    toy.run(4).target = targetOf(HALVES, 0, 10)
    expect(toy.run(28).value()).toBe('99950.00')
  })
})

describe('interest', () => {
  test('is credited at the month’s end, as gain that bears no fee', () => {
    const toy = saver(10, { fee: '0.0099' })
    toy.pay(100_000)
    expect(credits(toy.run(30))).toEqual(['2027-04-30 300.00'])
    expect(toy.book).toMatchObject({ gain: 30_000n, fees: 0n })
    expect(netDeposits(toy.book)).toBe(10_000_000n)
    expect(toy.run().changes.months).toMatchObject([
      { paidIn: 10_000_000n, interest: 30_000n, closing: 10_030_000n },
    ])
  })

  test('is not earned by crowns that an order or a withdrawal holds', () => {
    const toy = saver(5, { today: '2027-04-03' })
    toy.pay(200_000)
    toy.run(2).withdraw(100_000)
    // 100,000 over the weekend, and then 50,000 for 26 days.
    expect(credits(toy.run(26))).toEqual(['2027-04-30 150.00'])
  })

  test('comes with "all", which leaves nothing', () => {
    const toy = saver(10)
    toy.pay(100_000)
    const all = toy.run(10).withdraw('all')
    expect(credits(toy.run(25))).toEqual(['2027-04-11 100.00'])
    expect(all).toMatchObject({ status: 'ready', amount: 10_010_000n })
    expect(toy.book.cash).toBe(all.amount)
  })

  test('is not paid for a day before the money came, when that day is run late', () => {
    const toy = saver(10, { today: '2027-04-29' })
    deposit(toy.book, { ...toy.desk, day: '2027-04-30' }, 10_000_000n)
    expect(credits(toy.run(2))).toEqual(['2027-04-30 10.00'])
  })

  test('loses no fraction of a haléř, through rate changes and a leap year', async () => {
    const anyStep = fc.record({
      paid: fc.nat(5000),
      rate: fc.nat(70_000),
      days: fc.integer({ min: 1, max: 45 }),
    })
    await fc.assert(
      fc.property(fc.array(anyStep, { minLength: 3, maxLength: 8 }), steps => {
        const toy = saver(10, { today: '2028-01-20' })
        let earned = 0n
        for (const { paid, rate, days } of steps) {
          toy.pay(100 + paid)
          toy.rules.interestRate = BigInt(rate)
          for (let day = 0; day < days; day++) {
            earned += toy.book.cash * BigInt(rate)
            toy.run()
          }
        }
        toy.withdraw('all')
        expect(toy.run().book.interest).toBe(earned / 365_000_000n)
      })
    )
  })
})
