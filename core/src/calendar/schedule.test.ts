import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { addDays, daysBetween, weekday } from './days.ts'
import { nextInstalment, resumesOn } from './schedule.ts'

const anyDay = fc.nat(20_000).map(days => addDays('2000-01-01', days))

test('the 31st runs on the last day of a short month, and then on the 31st again', () => {
  const after = day =>
    nextInstalment({ frequency: 'monthly', dayOfPeriod: 31 }, day)
  expect(after('2027-01-04')).toBe('2027-01-31')
  expect(after('2027-01-31')).toBe('2027-02-28')
  expect(after('2027-02-28')).toBe('2027-03-31')
  expect(after('2028-01-31')).toBe('2028-02-29')
})

test('a monthly plan runs once in each month', async () => {
  const days = fc.integer({ min: 1, max: 31 })
  await fc.assert(
    fc.property(anyDay, days, (from, dayOfPeriod) => {
      const months = new Set()
      for (let day = from, count = 0; count < 12; count++) {
        day = nextInstalment({ frequency: 'monthly', dayOfPeriod }, day)
        months.add(day.slice(5, 7))
      }
      expect(months.size).toBe(12)
    })
  )
})

test('a weekly plan runs on its weekday within seven days, and never today', async () => {
  const days = fc.integer({ min: 1, max: 7 })
  await fc.assert(
    fc.property(anyDay, days, (from, dayOfPeriod) => {
      const next = nextInstalment({ frequency: 'weekly', dayOfPeriod }, from)
      expect(weekday(next)).toBe(dayOfPeriod)
      expect(daysBetween(from, next)).toBeGreaterThan(0)
      expect(daysBetween(from, next)).toBeLessThan(8)
    })
  )
})

test.each([
  ['monthly', 15, '2027-01-10', '2027-02-15'],
  ['monthly', 15, '2026-12-10', '2027-01-15'],
  ['monthly', 15, null, '2027-01-15'],
  ['weekly', 5, '2027-01-11', '2027-01-22'],
  ['weekly', 5, '2027-01-10', '2027-01-15'],
] as const)(
  'moved on Monday 11 January to %s, day %i, a plan that ran on %s goes on from %s',
  (frequency, dayOfPeriod, lastRunOn, next) => {
    expect(resumesOn({ frequency, dayOfPeriod }, '2027-01-11', lastRunOn)).toBe(
      next
    )
  }
)
