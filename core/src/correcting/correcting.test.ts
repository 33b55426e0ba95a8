import { describe, expect, test } from 'vitest'

import { toyGoal } from '../../test/toy-goal.ts'
import { unitsOf } from '../ledger/balances.ts'
import { moneyText, parseUnits, unitsText } from '../money/amounts.ts'
import { feeDue } from '../portfolio/fee.ts'
import { applyFundEvent } from '../portfolio/fund-events.ts'
import { payOut } from '../portfolio/withdrawing.ts'
import { lotsFrom } from '../tax/lots.ts'
import { type Mend, mendQuotes } from './mend.ts'
import { putRight } from './put-right.ts'
import { restate } from './restate.ts'

/** A goal of one fund whose close on Tuesday was `was`, and should have been 100. */
function mistaken(
  was: string,
  { monday = 0, tuesday, later = null, fee = '0' }
) {
  const toy = toyGoal({ weights: { A: '1' }, fee })
  const mend: Mend = {
    kind: 'close',
    code: 'A',
    isins: ['A'],
    date: '2027-03-02',
    was,
    is: '100',
  }
  const days = []
  function run() {
    const day = toy.today
    const believed = new Map(toy.run().desk.quotes)
    days.push({
      day,
      ...toy.rules,
      believed,
      right: mendQuotes(believed, mend),
    })
  }
  if (monday) toy.pay(monday)
  run()
  toy.closes.A = was
  tuesday(toy)
  run()
  toy.closes.A = '100'
  later?.(toy)
  run()
  const goalId = 'goal'
  const { positions, restatements } = restate(
    mend,
    days,
    toy.changes.entries
      .filter(entry => entry.isin)
      .map((entry, at) => ({ ...entry, goalId, id: BigInt(at) })),
    toy.book.holdings.map(holding => ({ ...holding, goalId }))
  )
  const cause = { mend, postedOn: toy.today }
  const done = putRight(toy.book, toy.desk, cause, positions, restatements)
  const units = Number(unitsText(unitsOf(toy.book, 'A')))
  return {
    toy,
    units,
    change: moneyText(done.change),
    waived: moneyText(done.waived),
  }
}

describe('a wrong close', () => {
  test('10,000 bought 125 units at 80: 25 go back, and the cost stays', () => {
    const { toy, ...done } = mistaken('80', { tuesday: toy => toy.pay(10_000) })
    expect(done).toEqual({ units: 100, change: '-2500.00', waived: '0.00' })
    expect(toy.book).toMatchObject({
      cash: 0n,
      corrections: -250_000n,
      holdings: [{ cost: 1_000_000n }],
    })
  })

  test('100 units were sold to raise 8,000: 20 come back, at their cost', () => {
    const { toy, ...done } = mistaken('80', {
      monday: 20_000,
      tuesday: toy => toy.withdraw(8000),
    })
    expect(done).toEqual({ units: 120, change: '2000.00', waived: '0.00' })
    expect(toy.book.holdings[0].cost).toBe(1_200_000n)
  })

  test.each([
    ['80', '2000.00'],
    ['120', '-2000.00'],
  ])(
    'a sale of everything at %s that is still unpaid changes by %s',
    (was, change) => {
      const done = mistaken(was, {
        monday: 10_000,
        tuesday: toy => toy.withdraw('all'),
      })
      expect(done.change).toBe(change)
      expect(done.toy.book.movements).toMatchObject([
        { status: 'ready', amount: 1_000_000n },
      ])
    }
  )

  test('what was paid out in excess is not taken back', () => {
    const done = mistaken('120', {
      monday: 10_000,
      tuesday: toy => toy.withdraw('all'),
      later: toy => payOut(toy.book, toy.desk, toy.book.movements[0]),
    })
    expect(done).toMatchObject({ change: '0.00', waived: '2000.00' })
  })

  test('the accrued fee follows, with no row for one who only held', () => {
    const { toy } = mistaken('120', {
      monday: 1_000_000,
      tuesday() {},
      fee: '0.0365',
    })
    expect(moneyText(feeDue(toy.book.accrual))).toBe('300.00')
    expect([...toy.changes.movements].map(each => each.type)).toEqual([
      'deposit',
    ])
  })
})

test('too many units are followed into the goal that they were moved to', () => {
  const toy = toyGoal()
  toy.closes.A = '80'
  const believed = toy.run().desk.quotes
  const date = '2027-03-01'
  const mend: Mend = {
    kind: 'close',
    code: 'A',
    isins: ['A'],
    date,
    was: '80',
    is: '100',
  }
  const entry = (goalId, kind, payer, payee, units, amount = 0n) => ({
    ...{
      id: 1n,
      goalId,
      kind,
      payer,
      payee,
      amount,
      isin: 'A',
      units: parseUnits(units),
    },
    date: kind === 'buy' ? date : '2027-03-02',
  })
  const { positions } = restate(
    mend,
    [{ day: date, feeRate: 0n, believed, right: mendQuotes(believed, mend) }],
    [
      entry('old', 'buy', 'goal', 'house', '125', 1_000_000n),
      entry('new', 'move', 'goal', 'transit', '50'),
      entry('old', 'move', 'transit', 'goal', '50'),
    ],
    [
      { goalId: 'old', isin: 'A', units: parseUnits('75') },
      { goalId: 'new', isin: 'A', units: parseUnits('50') },
    ]
  )
  expect(positions.map(each => each.right)).toEqual(
    ['60', '40'].map(parseUnits)
  )
})

describe('a fund that merges or closes', () => {
  const merger = {
    kind: 'merger',
    isin: 'A',
    into: 'B',
    newUnits: 5,
    oldUnits: 2,
    models: {},
  } as const

  test('10 units at 2.5 become 25, with their date and cost, and an open order follows', () => {
    const toy = toyGoal({ weights: { A: '1' } })
    toy.closes.B = '40'
    toy.pay(1000)
    toy.run().pay(400)
    applyFundEvent(toy.book, toy.desk, merger)
    const units = parseUnits('25')
    expect(toy.book.holdings).toEqual([{ isin: 'B', units, cost: 100_000n }])
    expect(toy.value()).toBe('1400.00')
    expect(toy.orders()).toEqual(['buy B 400.00'])
    const { lots, sold } = lotsFrom(toy.changes.entries)
    expect([lots.get('B'), sold]).toEqual([
      [{ boughtOn: '2027-03-01', units, cost: 100_000n }],
      [],
    ])
  })

  test('a withdrawal that waited for a closed fund is paid from its cash', () => {
    const toy = toyGoal()
    toy.pay(10_000)
    const withdrawal = toy.run().withdraw('all')
    applyFundEvent(toy.book, toy.desk, {
      kind: 'closure',
      isin: 'A',
      into: 'B',
      close: '90',
    })
    toy.run()
    expect(withdrawal).toMatchObject({ status: 'ready', amount: 950_000n })
  })

  function withoutPriceOfA(amount: number, daysBefore: number) {
    const toy = toyGoal()
    toy.pay(10_000)
    toy.run().closes.A = null
    const withdrawal = toy.run(daysBefore).withdraw(amount)
    toy.run(2 - daysBefore)
    return { toy, withdrawal }
  }

  test.each([0, 1])(
    'a fund with no price for %i days holds up no withdrawal that others cover',
    days => {
      const { toy, withdrawal } = withoutPriceOfA(4000, days)
      expect(withdrawal).toMatchObject({ status: 'ready', amount: 400_000n })
      expect(toy.values()).toEqual({ A: '5000.00', B: '1000.00' })
    }
  )

  test('one that they cannot cover waits for the price, and is paid in full', () => {
    const { toy, withdrawal } = withoutPriceOfA(6000, 0)
    expect(withdrawal.status).toBe('trading')
    toy.closes.A = '100'
    toy.run()
    expect(withdrawal).toMatchObject({ status: 'ready', amount: 600_000n })
  })
})
