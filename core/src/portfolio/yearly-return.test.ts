import * as fc from 'fast-check'
import { expect, it } from 'vitest'

import { addDays, daysBetween } from '../calendar/days.ts'
import { crowns } from '../money/amounts.ts'
import { yearlyReturn } from './yearly-return.ts'

const flows = (byDay: Record<string, number>) =>
  Object.entries(byDay).map(([date, amount]) => ({
    date,
    added: crowns(amount),
  }))

it('is 10.0 % for 10,000 paid twice, a year apart, and worth 23,100 after two years', () => {
  const paid = flows({ '2027-01-01': 10_000, '2028-01-01': 10_000 })
  expect(yearlyReturn(paid, crowns(23_100), '2029-01-01')).toBeCloseTo(0.1, 3)
})

it('starts on the first anniversary of the first deposit', () => {
  const paid = flows({ '2027-01-06': 10_000 })
  expect(yearlyReturn([], 0n, '2028-01-06')).toBeNull()
  expect(yearlyReturn(paid, crowns(10_500), '2028-01-05')).toBeNull()
  expect(yearlyReturn(paid, crowns(10_500), '2028-01-06')).toBeCloseTo(0.05, 5)
  expect(yearlyReturn(paid, crowns(10_000), '2028-01-06')).toBe(0)
})

it('is not inflated by a withdrawal of nearly everything', () => {
  const paid = flows({ '2027-01-06': 100_000, '2028-01-06': -95_000 })
  expect(yearlyReturn(paid, crowns(1400), '2028-01-06')).toBeCloseTo(-0.036, 5)
})

it('stops on the day when everything was withdrawn', () => {
  const year = flows({ '2027-01-06': 1000, '2028-01-06': -1040 })
  const week = flows({ '2027-01-06': 1000, '2027-01-13': -980 })
  expect(yearlyReturn(year, 0n, '2031-05-05')).toBeCloseTo(0.04, 5)
  expect(yearlyReturn(week, 0n, '2031-05-05')).toBeNull()
})

it("finds a savings account's rate, whatever was paid in and taken out", () => {
  const move = fc.record({
    after: fc.integer({ min: 1, max: 400 }),
    deposit: fc.integer({ min: 100, max: 1_000_000 }),
    withdrawn: fc.option(fc.integer({ min: 1, max: 90 })),
  })
  fc.assert(
    fc.property(
      fc.integer({ min: -30, max: 40 }),
      fc.array(move, { maxLength: 40 }),
      (percent, moves) => {
        const growth = (days: number) => (1 + percent / 100) ** (days / 365)
        const paid = flows({ '2027-01-06': 50_000 })
        let balance = 5_000_000
        for (const { after, deposit, withdrawn } of moves) {
          balance *= growth(after)
          const added = withdrawn
            ? -Math.floor((balance * withdrawn) / 100)
            : deposit * 100
          balance += added
          paid.push({
            date: addDays(paid.at(-1)!.date, after),
            added: BigInt(added),
          })
        }
        const today = addDays(paid.at(-1)!.date, 366)
        const value = balance * growth(daysBetween(paid.at(-1)!.date, today))
        fc.pre(value > 10_000)

        expect(
          yearlyReturn(paid, BigInt(Math.round(value)), today)
        ).toBeCloseTo(percent / 100, 3)
      }
    ),
    { seed: 60 }
  )
})
