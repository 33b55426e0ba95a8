import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  crowns,
  moneyText,
  parseMoney,
  parsePrice,
  parseShare,
  unitsBought,
  unitsText,
  unitsToRaise,
  worth,
} from './amounts.ts'
import { abs, sum } from './decimal.ts'
import { showMoney } from './display.ts'
import { split } from './split.ts'
import { readTypedMoney } from './typed.ts'

test('amounts survive the trip through text, and no digit is dropped', async () => {
  await fc.assert(
    fc.property(fc.bigInt(), amount => parseMoney(moneyText(amount)) === amount)
  )
  expect(moneyText(-5n)).toBe('-0.05')
  expect(() => parseMoney('1.005')).toThrow('more than 2 decimal places')
})

test('a split goes by largest remainder, ties in fund order', () => {
  const weights = [
    '30.125',
    '20.125',
    '15.125',
    '10.125',
    '9.125',
    '7.125',
    '5.125',
    '3.125',
  ].map(parseShare)
  expect(split(crowns(100), weights).map(moneyText)).toEqual([
    '30.13',
    '20.13',
    '15.13',
    '10.13',
    '9.12',
    '7.12',
    '5.12',
    '3.12',
  ])
})

test('the parts of a split sum exactly, each within a haléř of its share', async () => {
  const weights = fc
    .array(fc.bigInt({ min: 0n, max: 10n ** 6n }), { minLength: 1 })
    .filter(all => sum(all) > 0n)
  await fc.assert(
    fc.property(
      fc.bigInt({ min: 0n, max: 10n ** 12n }),
      weights,
      (total, given) => {
        const parts = split(total, given)
        expect(sum(parts)).toBe(total)
        parts.forEach((part, index) =>
          expect(abs(part * sum(given) - total * given[index])).toBeLessThan(
            sum(given)
          )
        )
      }
    )
  )
})

test('bought units round down, and are still worth what was paid', async () => {
  expect(
    unitsText(unitsBought(crowns(200), parsePrice('3') * parsePrice('1')))
  ).toBe('66.666666666666')
  await fc.assert(
    fc.property(
      fc.bigInt({ min: 1n, max: 10n ** 10n }),
      fc.bigInt({ min: 10n ** 10n, max: 10n ** 18n }),
      (amount, price) => {
        expect(worth(unitsBought(amount, price), price)).toBe(amount)
        expect(worth(unitsToRaise(amount, price), price)).toBe(amount)
      }
    )
  )
})

test.each([
  '1500',
  '1 500',
  '1\u00a0500',
  ' 1500 Kč',
  '1500kc',
  'CZK 1500',
  '1 500,00',
  '1500.00',
  '1500,-',
  '1.500,00',
  '1,500.00',
])('the typed amount %j is 1,500 crowns', typed =>
  expect(readTypedMoney(typed)).toBe(crowns(1500))
)

test.each(['', '1.500', '1,500', '15 00', '-100', '1e3', '1,5,0', 'sto'])(
  'the typed amount %j is not guessed at',
  typed => expect(readTypedMoney(typed)).toBeNull()
)

test('crowns are shown with the separators of each language', () => {
  expect(showMoney(123456750n, 'cs')).toBe('1\u00a0234\u00a0567,50\u00a0Kč')
  expect(showMoney(-124000n, 'en')).toBe('−1,240\u00a0Kč')
  expect(showMoney(50n, 'en', { signed: true, places: 'exact' })).toBe(
    '+0.50\u00a0Kč'
  )
})
