import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { targetOf, toyGoal } from '../../test/toy-goal.ts'
import { daysBetween, yearOf } from '../calendar/days.ts'
import { crowns, moneyText } from '../money/amounts.ts'
import { available } from '../portfolio/book.ts'
import { lotsFrom } from './lots.ts'
import { positionFrom } from './position.ts'
import { taxFreeOf } from './tax-free.ts'
import { soldIn, taxYear } from './year.ts'

const runTo = (toy, day) => toy.run(daysBetween(toy.today, day))

function ask(toy, elsewhere = 0) {
  const position = positionFrom(toy.changes.entries, {
    today: toy.today,
    year: yearOf(toy.desk.tradeOn),
    elsewhere: crowns(elsewhere),
  })
  const goal = { book: toy.book, desk: toy.desk }
  return taxFreeOf({ position, goal, others: [], feeRate: toy.rules.feeRate })
}

/** The taxable gain once the year has really been lived to its end. */
function taxedAfter(toy, amount: bigint, elsewhere = 0) {
  const year = yearOf(toy.desk.tradeOn)
  if (amount > 0n) toy.withdraw(moneyText(amount))
  runTo(toy, `${year + 1}-01-01`)
  const sold = soldIn(lotsFrom(toy.changes.entries).sold, year)
  return taxYear(sold, crowns(elsewhere)).taxableGain
}

function grown(paid: number, { fee = '0', today = '2027-03-01' } = {}) {
  const toy = toyGoal({ fee, today })
  toy.pay(paid)
  toy.run().closes = { A: '120', B: '120' }
  return toy.run()
}

test('taking exactly the tax-free amount leaves no taxable gain, and 20 crowns more does', async () => {
  const saver = fc.record({
    old: fc.constantFrom(0, 30_000, 150_000),
    paid: fc.integer({ min: 1000, max: 900_000 }),
    closes: fc.tuple(fc.integer({ min: 90, max: 150 }), fc.nat(6)),
    days: fc.integer({ min: 3, max: 290 }),
    fee: fc.constantFrom('0', '0.01'),
    crownTenths: fc.constantFrom(0, 0, 3),
    elsewhere: fc.constantFrom(0, 40_000, 99_000),
    earlier: fc.constantFrom(0, 0.2),
  })
  const live = ({ old, paid, closes: [a, more], days, fee, ...it }) => {
    const toy = toyGoal({ today: old ? '2023-12-18' : '2027-03-01' })
    toy.target = targetOf({ A: '0.6', B: '0.4' }, 0, it.crownTenths)
    if (old) toy.pay(old)
    runTo(toy, '2027-03-01').pay(paid)
    toy.rules.feeRate = toyGoal({ fee }).rules.feeRate
    toy.run().closes = { A: `${a}.5`, B: `${a + more}.5` }
    toy.run(days)
    if (it.earlier) toy.withdraw(Math.round(paid * it.earlier))
    return toy
  }
  let limited = 0
  await fc.assert(
    fc.property(saver, it => {
      const toy = live(it)
      const all = available(toy.book, toy.desk.quotes)
      const { amount, allFrom } = ask(toy, it.elsewhere)
      expect(allFrom === null).toBe(amount === all)
      if (amount > 0n) expect(taxedAfter(toy, amount, it.elsewhere)).toBe(0n)
      if (amount + crowns(20) > all) return
      const more = taxedAfter(live(it), amount + crowns(20), it.elsewhere)
      expect(more).toBeGreaterThan(0n)
      limited++
    }),
    { numRuns: 60 }
  )
  expect(limited).toBeGreaterThan(20)
})

test('sales elsewhere use up the limit, and nothing is free once a gain is taxable', () => {
  const toy = grown(200_000)
  expect(ask(toy).amount).toBe(crowns(100_000))
  expect(ask(toy, 30_000).amount).toBe(crowns(70_000))
  toy.withdraw(100_001)
  expect(ask(toy).amount).toBe(0n)
})

test('a goal at a loss is free as a whole, however large', () => {
  const toy = grown(500_000)
  toy.closes = { A: '90', B: '90' }
  expect(ask(toy.run())).toEqual({ amount: crowns(450_000), allFrom: null })
})

test.each([
  ['fits the next year’s limit', 50_000, '0', 60_000, '2028-01-01'],
  ['has been held three years', 200_000, '0', 0, '2030-03-02'],
  ['sold no younger lot for a fee that year', 200_000, '0.01', 0, '2031-01-01'],
])('all is free from the day when it %s', (_, paid, fee, elsewhere, day) => {
  const toy = grown(paid, { fee })
  expect(ask(toy, elsewhere).allFrom).toBe(day)
  expect(ask(runTo(toy, day)).allFrom).toBeNull()
})
