import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { crowns } from '../money/amounts.ts'
import { certifiedYear, nextDipDay } from './calendar.ts'
import { isLocked, unlockDay } from './lock.ts'
import { clawbackOn, dipYear, monthlyToFill, yearlyRelief } from './relief.ts'

const LIMITS = {
  year: 2024,
  own: crowns(48_000),
  employer: crowns(50_000),
  taxRate: 150_000n,
}

const historyOf = (paid: number[][], more = {}) => ({
  endedOn: null,
  limits: [LIMITS],
  elsewhere: [],
  paid: new Map(
    paid.map(([year, own, employer = 0]) => [
      year,
      { own: crowns(own), employer: crowns(employer) },
    ])
  ),
  ...more,
})

test('it unlocks after 120 months or in the year she turns 60, whichever is later', () => {
  expect(unlockDay('2027-01-11', 1990)).toBe('2050-01-01')
  expect(unlockDay('2027-01-11', 1970)).toBe('2037-01-11')
  const dip = { id: 'a', unlocksOn: '2037-01-11', endedOn: null }
  expect(isLocked({ dip }, '2037-01-10')).toBe(true)
  expect(isLocked({ dip }, '2037-01-11')).toBe(false)
  expect(isLocked({ dip: { ...dip, unlocksOn: null } }, '2099-01-01')).toBe(
    true
  )
  expect(
    isLocked({ dip: { ...dip, endedOn: '2028-01-01' } }, '2028-01-01')
  ).toBe(false)
  expect(isLocked({ dip: null }, '2027-01-01')).toBe(false)
})

test("only her own money is deducted, up to that year's limit less what she deducts elsewhere", () => {
  const history = historyOf(
    [2027, 2028, 2029, 2030].map(year => [year, 60_000, 12_000]),
    {
      limits: [LIMITS, { ...LIMITS, year: 2030, own: crowns(80_000) }],
      elsewhere: [{ year: 2028, amount: crowns(10_000) }],
    }
  )
  expect(dipYear(history, 2027)).toMatchObject({
    deductible: crowns(48_000),
    worth: crowns(7200),
    room: 0n,
  })
  expect(dipYear(history, 2029).deductible).toBe(crowns(38_000))
  expect(dipYear(history, 2030)).toMatchObject({
    deductible: crowns(60_000),
    room: crowns(10_000),
  })
})

test('a monthly amount earns relief only within what other goals leave', () => {
  const terms = { allowance: crowns(48_000), taxRate: 150_000n }
  expect(yearlyRelief(crowns(2000), 0n, terms)).toBe(crowns(3600))
  expect(yearlyRelief(crowns(9000), 0n, terms)).toBe(crowns(7200))
  expect(yearlyRelief(crowns(2000), crowns(3000), terms)).toBe(crowns(1800))
  expect(monthlyToFill(crowns(48_000), 1500)).toBe(2500)
  expect(monthlyToFill(crowns(48_000), 5000)).toBe(0)
})

test('ending early taxes ten years of deductions, and the employer’s money of this year too', () => {
  const history = historyOf([
    [2027, 48_000, 1000],
    [2028, 60_000, 70_000],
    [2038, 5000, 2000],
  ])
  expect(clawbackOn(history, '2038-06-01')).toEqual({
    years: [
      { year: 2028, deducted: crowns(48_000), employer: crowns(50_000) },
      { year: 2038, deducted: 0n, employer: crowns(2000) },
    ],
    deducted: crowns(48_000),
    employer: crowns(52_000),
    tax: crowns(15_000),
  })
})

test('a deduction never passes her payments or the shared limit, and the room fills it exactly', () => {
  const amount = fc.integer({ min: 0, max: 120_000 })
  fc.assert(
    fc.property(amount, amount, amount, (own, employer, elsewhere) => {
      const more = { elsewhere: [{ year: 2027, amount: crowns(elsewhere) }] }
      const year = dipYear(historyOf([[2027, own, employer]], more), 2027)
      const most = Math.max(0, 48_000 - elsewhere)
      expect(year.deductible).toBe(crowns(Math.min(own, most)))
      expect(year.deductible + year.room).toBe(crowns(most))
    }),
    { seed: 64 }
  )
})

test('certificates fall due on 5 January and reminders on 1 November', () => {
  expect(['2028-01-04', '2028-01-05'].map(certifiedYear)).toEqual([2026, 2027])
  expect(['2028-01-05', '2028-01-06', '2028-11-02'].map(nextDipDay)).toEqual([
    '2028-01-05',
    '2028-11-01',
    '2029-01-05',
  ])
})
