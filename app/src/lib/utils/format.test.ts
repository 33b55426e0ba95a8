import type { SeriesPoint } from '@autoinvest/contract/dashboard'

import { formats } from './format'
import { type AmountKey, groupAsTyped, pressKey } from './keypad'
import { plot } from './plot'

const plain = (text: string) => text.replaceAll('\u00a0', ' ')

test('an instant is shown on the day and at the time of Prague', () => {
  expect(plain(formats.cs.dateTime('2026-03-31T22:30:00Z'))).toBe(
    '1. 4. 2026 00:30'
  )
  expect(plain(formats.en.longDay('2026-03-31T22:30:00Z'))).toBe('1 April 2026')
})

test('Czech months are declined in dates, and not on their own', () => {
  expect(plain(formats.cs.longDay('2027-01-06'))).toBe('6. ledna 2027')
  expect(formats.cs.month('2027-01')).toBe('leden 2027')
})

test('a percentage that rounds to nothing has no sign', () => {
  expect(plain(formats.cs.percent('0.0099'))).toBe('0,99 %')
  expect(formats.en.percent(-0.0154, { signed: true })).toBe('−1.54%')
  expect(formats.en.percent(-0.00001, { signed: true })).toBe('0%')
})

test('a fee is never rounded', () => {
  expect(plain(formats.cs.rate('0.00875'))).toBe('0,875 %')
  expect(formats.en.rate('0.0099')).toBe('0.99%')
})

test.each([
  ['', '1 5 0 0', '1 500'],
  ['', '0 0 7', '7'],
  ['', 'point 5 0 9', '0,50'],
  ['1 500', 'delete', '150'],
  ['1,5', 'point', '1,5'],
  ['7', 'delete delete', ''],
  ['1500 Kč', '0', '1500 Kč'],
  ['1.500', 'delete', '1.50'],
])(
  'the keypad turns "%s" with the keys %s into "%s"',
  (typed, keys, result) => {
    const pressed = keys.split(' ') as AmountKey[]
    expect(pressed.reduce((text, key) => pressKey(text, key, ','), typed)).toBe(
      result
    )
  }
)

test('a loss of a few haléře stays flat in the chart', () => {
  const series = ['1000.00', '999.92'].map(valueCzk => ({
    valueCzk,
    netDepositsCzk: '1000.00',
  })) as SeriesPoint[]
  const [before, after] = plot(series, 200).value
  expect(before - after).toBeGreaterThan(0)
  expect(before - after).toBeLessThan(1)
})

test('a dip of 2 % takes a small part of the chart', () => {
  const series = ['45000.00', '44100.00'].map(valueCzk => ({
    valueCzk,
    netDepositsCzk: '45000.00',
  })) as SeriesPoint[]
  const [before, after] = plot(series, 200).value
  expect(before - after).toBeLessThan(40)
})

test.each([
  ['2 000', '2 0000', '20 000'],
  ['1 000', '1 00', '100'],
  ['1 500', '1 500,5', '1 500,5'],
  ['1', '1.500', '1.500'],
  ['15 000', '125 000', '125 000'],
  ['150 000', '1250 000', '1250 000'],
])('typing over "%s" turns "%s" into "%s"', (before, typed, shown) => {
  expect(groupAsTyped(before, typed)).toBe(shown)
})
