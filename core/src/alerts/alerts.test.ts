import { expect, test } from 'vitest'

import { addDays } from '../calendar/days.ts'
import { crowns, parsePrice, parseUnits, PRICE_ONE } from '../money/amounts.ts'
import { makeQuote } from '../portfolio/valuation.ts'
import { behindAfter } from './behind.ts'
import { isInFall, levelAfter, madeFinal } from './market-fall.ts'
import { regularAmount } from './regular-money.ts'

test('a fall starts a tenth below the peak, and only a new peak ends it', () => {
  let [level, last] = [null, 100]
  const seen = [100, 110, 100, 99, 106, 90, 110, 100].map((price, at) => {
    const date = addDays('2027-03-01', at)
    level = levelAfter(level, [{ date, change: Math.log(price / last) }])
    last = price
    return `${level.peakOn.slice(-1)} ${level.hasFallen} ${isInFall(level)}`
  })
  expect(seen.slice(2)).toEqual([
    '2 false false',
    '2 true true',
    '2 true false',
    '2 true true',
    '7 false false',
    '7 false false',
  ])
})

test('a sale makes final only the part of a fall that she lived through', () => {
  const peakOn = '2027-03-01'
  const quote = makeQuote(peakOn, parsePrice('100'), peakOn, PRICE_ONE)
  const lot = (boughtOn, cost) => ({
    ...{ isin: 'A', units: parseUnits('10'), soldOn: '2027-04-01', boughtOn },
    ...{ cost: crowns(cost), proceeds: crowns(800) },
  })
  const sold = [lot('2026-01-05', 500), lot('2027-03-20', 850)]
  const quotes = new Map([['A', quote]])
  expect(madeFinal(sold, { peakOn, quotes })).toBe(crowns(200 + 50))
})

test('a goal is behind after a month off track, and a wobble starts no new spell', () => {
  const after = (...looks) =>
    looks.reduce(
      (spell, [track, day]) => behindAfter(spell, track, `2027-${day}`),
      null
    )
  const first = ['offTrack', '01-10']
  const told = [first, ['offTrack', '02-10']]
  expect(after(first, ['offTrack', '02-09']).told).toBe(false)
  expect(after(first, ['uncertain', '02-10'])).toBeNull()
  expect(after(...told, ['uncertain', '03-10'], ['offTrack', '04-10'])).toEqual(
    { since: '2027-01-10', told: true }
  )
  expect(after(...told, ['onTrack', '03-10'])).toBeNull()
})

test.each([
  [
    'monthly, among others',
    [
      [0, 2000],
      [31, 2100],
      [59, 2000],
      [60, 9000],
    ],
    2000,
  ],
  [
    'weekly',
    [
      [44, 500],
      [51, 500],
      [59, 500],
    ],
    500,
  ],
  [
    'only twice',
    [
      [31, 2000],
      [59, 2000],
    ],
    null,
  ],
  [
    'in different amounts',
    [
      [0, 1000],
      [31, 5000],
      [59, 2000],
    ],
    null,
  ],
  [
    'with no rhythm',
    [
      [0, 2000],
      [50, 2000],
      [59, 2000],
    ],
    null,
  ],
  [
    'no longer',
    [
      [0, 500],
      [7, 500],
      [14, 500],
    ],
    null,
  ],
])('money that comes %s', (_, paid, regular) => {
  const payments = paid.map(([day, amount]) => ({
    date: addDays('2027-01-01', day),
    amount: crowns(amount),
  }))
  expect(regularAmount(payments, '2027-03-02')).toBe(regular && crowns(regular))
})
