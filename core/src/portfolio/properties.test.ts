import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { targetOf, toyGoal } from '../../test/toy-goal.ts'
import { applyEntry, emptyBalances } from '../ledger/balances.ts'
import { postingTo } from '../ledger/entry.ts'
import { moneyText, shareText, WHOLE, worth } from '../money/amounts.ts'
import { abs, sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import { available, freeCash, freeLines, isClosing } from './book.ts'
import { runDay } from './day.ts'
import { takesAll } from './movement.ts'
import { planSale, totalOf } from './planner.ts'
import { quickValuer } from './quick-worth.ts'
import { passQuietDays, valueIfQuiet } from './quiet.ts'
import { goalValue } from './valuation.ts'
import { cancelWithdrawal, payOut, reverseDeposit } from './withdrawing.ts'

const FUNDS = [...'ABCDEF']
const target = fc
  .tuple(
    fc.subarray(FUNDS, { minLength: 1 }),
    fc.array(fc.bigInt({ min: 1n, max: 100n }), { minLength: 6, maxLength: 6 }),
    fc.nat(2)
  )
  .map(([funds, parts, landing]) => {
    const weights = split(WHOLE, parts.slice(0, funds.length))
    return targetOf(
      Object.fromEntries(
        funds.map((isin, index) => [isin, shareText(weights[index])])
      ),
      landing
    )
  })
const close = fc.bigInt({ min: 500n, max: 90_000n }).map(moneyText)
const closes = (each: fc.Arbitrary<string | null>) =>
  fc.record(Object.fromEntries(FUNDS.map(isin => [isin, each])))
const amount = fc.integer({ min: 100, max: 1_000_000 })

test('at unchanged prices a rebalance ends on its target, and a second run trades nothing', async () => {
  await fc.assert(
    fc.property(
      target,
      target,
      amount,
      closes(close),
      (before, after, paid, prices) => {
        const toy = toyGoal()
        toy.target = before
        toy.pay(paid)
        toy.run().closes = prices
        toy.target = after
        toy.book.alignedTo = null
        const traded = toy
          .run()
          .orders()
          .map(order => order.split(' ')[1])
        expect(new Set(traded).size).toBe(traded.length)

        const lines = freeLines(toy.run().book, toy.desk)
        const wanted = split(
          totalOf(lines),
          lines.map(line => line.weight)
        )
        lines.forEach((line, index) =>
          expect(abs(line.value - wanted[index])).toBeLessThanOrEqual(1n)
        )
        expect([toy.orders(), toy.run().orders()]).toEqual([[], []])
      }
    )
  )
})

test('a sale raises exactly its amount and takes no more of a fund than is held', async () => {
  const line = fc.record({
    value: fc.bigInt({ min: 0n, max: 10n ** 9n }),
    weight: fc.bigInt({ min: 1n, max: WHOLE }),
  })
  await fc.assert(
    fc.property(
      fc.array(line, { minLength: 1, maxLength: 8 }),
      fc.bigInt({ min: 0n, max: 1000n }),
      (given, permille) => {
        const lines = given.map((part, index) => ({
          ...part,
          isin: String(index),
        }))
        const wanted = (totalOf(lines) * permille) / 1000n
        const sales = planSale(wanted, lines)
        expect(sumBy(sales, sale => sale.amount)).toBe(-wanted)
        for (const sale of sales)
          expect(
            sale.amount < 0n && -sale.amount <= lines[Number(sale.isin)].value
          ).toBe(true)
      }
    )
  )
})

const withdrawals = toy =>
  toy.book.movements.filter(movement => movement.type === 'withdrawal')
const STEPS = {
  pay: amount.map(paid => toy => toy.pay(paid)),
  run: fc.integer({ min: 1, max: 20 }).map(days => toy => toy.run(days)),
  prices: closes(fc.option(close)).map(prices => toy => (toy.closes = prices)),
  edit: target.map(next => toy => (toy.target = next)),
  afternoon: fc.constant(toy => (toy.afterCutOff = true)),
  withdraw: fc.bigInt({ min: 1n, max: 100n }).map(percent => toy => {
    const wanted = (available(toy.book, toy.desk.quotes) * percent) / 100n
    if (wanted > 0n) toy.withdraw(moneyText(wanted))
  }),
  withdrawAll: fc.constant(toy => isClosing(toy.book) || toy.withdraw('all')),
  reject: fc.constant(toy =>
    withdrawals(toy)
      .slice(0, 1)
      .map(open => cancelWithdrawal(toy.book, toy.desk, open))
  ),
  payOut: fc.constant(toy =>
    withdrawals(toy)
      .filter(open => open.status === 'ready' && !takesAll(open))
      .map(open => payOut(toy.book, toy.desk, open))
  ),
  reverse: amount.map(
    paid => toy => reverseDeposit(toy.book, toy.desk, BigInt(paid))
  ),
}

test('whatever happens, the ledger balances, nothing is negative, and all can be withdrawn', async () => {
  await fc.assert(
    fc.property(
      fc.array(fc.oneof(STEPS.pay, STEPS.run, ...Object.values(STEPS)), {
        maxLength: 40,
        size: 'max',
      }),
      steps => {
        const toy = toyGoal({ fee: '0.0099' }).run()
        const { book, changes } = toy
        for (const step of steps) {
          step(toy)
          expect(
            freeCash(book) >= 0n &&
              book.movements.every(({ reserved }) => reserved >= 0n)
          ).toBe(true)
        }
        toy.closes = {}
        if (!isClosing(book)) toy.withdraw('all')
        for (const open of withdrawals(toy.run(10)))
          payOut(book, toy.desk, open)
        expect([book.cash, book.holdings, book.movements]).toEqual([0n, [], []])

        const rebuilt = emptyBalances()
        for (const entry of changes.entries) applyEntry(rebuilt, entry)
        expect(book).toMatchObject(rebuilt)
        const house = sumBy(
          changes.entries,
          entry => postingTo('house', entry)?.crowns ?? 0n
        )
        expect(book.deposited).toBe(book.withdrawn + book.fees + house)
        changes.months
          .slice(1)
          .forEach((month, index) =>
            expect(month.opening).toBe(changes.months[index].closing)
          )
      }
    )
  )
})

test('a day that is called quiet does nothing that could not be done later', () => {
  let quietDays = 0
  function checkedDay(book, desk, rules) {
    const glance = { ...book, isBusy: book.movements.length > 0 }
    const value = valueIfQuiet(glance, desk, rules)
    const passed = value === null ? null : structuredClone(book)
    runDay(book, desk, rules)
    if (!passed) return
    passQuietDays(passed, [{ ...rules, ...desk, quotes: new Map(desk.quotes) }])
    expect([passed, value]).toEqual([book, goalValue(book, desk.quotes)])
    quietDays++
  }
  const halt = fc.boolean().map(on => toy => (toy.rules.halted = on))
  fc.assert(
    fc.property(
      fc.array(fc.oneof(STEPS.run, halt, ...Object.values(STEPS)), {
        maxLength: 25,
        size: 'max',
      }),
      steps => {
        const toy = toyGoal({ fee: '0.0099' }).run()
        toy.runDay = checkedDay
        toy.pay(10_000)
        for (const step of steps) step(toy)
      }
    ),
    { numRuns: 60 }
  )
  expect(quietDays).toBeGreaterThan(100)
})

test('the quick valuation is exact, at half a haléř and for any size', () => {
  const price = fc.bigInt({ min: 10n ** 9n, max: 10n ** 18n })
  const halers = fc
    .nat(18)
    .chain(digits => fc.bigInt(0n, 10n ** BigInt(digits)))
  fc.assert(
    fc.property(price, halers, fc.bigInt(-2n, 2n), (price, halers, nudge) => {
      const units = abs(
        ((2n * halers + 1n) * 10n ** 22n) / (2n * price) + nudge
      )
      const holdings = [
        { isin: 'A', units },
        { isin: 'A', units: units / 3n },
      ]
      expect(quickValuer(holdings)(new Map([['A', { price }]]))).toBe(
        worth(units, price) + worth(units / 3n, price)
      )
    }),
    { numRuns: 2000 }
  )
})
