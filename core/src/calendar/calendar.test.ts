import { expect, test } from 'vitest'

import { addDays, addMonths, isDay, monthsBetween, weekday } from './days.ts'
import { pragueDay, pragueInstant } from './prague.ts'
import {
  isStale,
  isTradingDay,
  isWorkingDay,
  settlementDay,
  tradeDay,
} from './working-days.ts'

test('an instant belongs to its Prague day, in summer and in winter', () => {
  expect(pragueDay(new Date('2026-03-31T22:30Z'))).toBe('2026-04-01')
  expect(pragueDay(new Date('2026-12-31T22:30Z'))).toBe('2026-12-31')
  expect(pragueInstant('2027-03-27', '16:00').toISOString()).toBe(
    '2027-03-27T15:00:00.000Z'
  )
  expect(pragueInstant('2027-03-28', '16:00').toISOString()).toBe(
    '2027-03-28T14:00:00.000Z'
  )
})

test('months keep their day where they have it', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28')
  expect(monthsBetween('2027-01-15', '2028-01-14')).toBe(11)
  expect(['2028-02-29', '2027-02-29', '2027-1-1'].map(isDay)).toEqual([
    true,
    false,
    false,
  ])
})

test.each([
  '2008-03-23',
  '2026-04-05',
  '2027-03-28',
  '2028-04-16',
  '2038-04-25',
  '2049-04-18',
  '2076-04-19',
])('Xetra is shut around Easter Sunday %s', easter =>
  expect(
    [-3, -2, 1, 2].map(days => isTradingDay(addDays(easter, days)))
  ).toEqual([true, false, false, true])
)

test('the two calendars differ on Czech holidays and on 31 December', () => {
  const year = Array.from({ length: 365 }, (_, index) =>
    addDays('2026-01-01', index)
  ).filter(day => weekday(day) < 6)
  expect(year.filter(day => isTradingDay(day) !== isWorkingDay(day))).toEqual([
    '2026-05-08',
    '2026-07-06',
    '2026-09-28',
    '2026-10-28',
    '2026-11-17',
    '2026-12-31',
  ])
  expect([isWorkingDay('2015-04-03'), isWorkingDay('2016-03-25')]).toEqual([
    true,
    false,
  ])
})

test('an order from 16:00 on gets the next trading day', () => {
  expect(tradeDay(pragueInstant('2027-03-25', '15:59'))).toBe('2027-03-25')
  expect(tradeDay(pragueInstant('2027-03-25', '16:00'))).toBe('2027-03-30')
})

test.each([
  ['2026-12-30', '12:29', '2026-12-30'],
  ['2026-12-30', '12:30', '2027-01-04'],
  ['2026-12-29', '15:59', '2026-12-29'],
  ['2028-12-29', '12:30', '2029-01-02'],
])(
  "the year's last trading day has its cut-off at 12:30: %s at %s trades on %s",
  (day, time, tradesOn) => {
    expect(tradeDay(pragueInstant(day, time))).toBe(tradesOn)
  }
)

test.each([
  ['2027-03-24', '2027-04-02'],
  ['2026-12-23', '2027-01-04'],
  ['2026-12-22', '2026-12-31'],
])('T+5 from %s is %s', (asked, paid) =>
  expect(settlementDay(asked)).toBe(paid)
)

test('a close turns stale after three working days', () => {
  expect([
    isStale('2027-03-25', '2027-04-01'),
    isStale('2027-03-25', '2027-04-02'),
  ]).toEqual([false, true])
})
