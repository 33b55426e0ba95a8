import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { crowns, parseUnits, PRICE_ONE, unitsBought } from '../money/amounts.ts'
import { custodySurplus } from './custody.ts'
import { shortSince } from './house.ts'
import { ONE_UNIT, sizeTicket, unitsComing } from './ticket.ts'

const PRICE = 100n * PRICE_ONE * 25n * PRICE_ONE
const NOTHING = { buying: 0n, raising: 0n, selling: 0n, house: 0n }
const ticket = (position, halted = false) =>
  Number(sizeTicket({ ...NOTHING, ...position }, PRICE, halted) / ONE_UNIT)

test('a ticket is in whole units, and the house keeps the remainder', () => {
  expect(ticket({ buying: crowns(179_200), house: parseUnits('0.4') })).toBe(72)
  expect(ticket({ raising: crowns(25_750), house: parseUnits('0.72') })).toBe(
    -11
  )
  expect(ticket({ buying: crowns(5000), selling: 2n * ONE_UNIT })).toBe(0)
  expect(ticket({ house: -1n })).toBe(1)
})

test("a halt tickets nothing but a shortage that savers' sales will not cover", () => {
  expect(ticket({ buying: crowns(1_000_000) }, true)).toBe(0)
  expect(ticket({ selling: 9n * ONE_UNIT, house: -8n * ONE_UNIT }, true)).toBe(
    0
  )
  expect(ticket({ buying: crowns(9000), house: -ONE_UNIT }, true)).toBe(1)
})

test('a filled ticket leaves under one unit, and the same orders need no second', () => {
  const upTo = (max: bigint) => fc.bigInt({ min: 0n, max })
  const positions = fc.record({
    buying: upTo(10n ** 11n),
    raising: upTo(10n ** 11n),
    selling: upTo(10n ** 17n),
    house: fc.bigInt({ min: -(10n ** 16n), max: 10n ** 16n }),
  })
  const prices = fc.bigInt({ min: 10n ** 12n, max: 10n ** 17n })
  fc.assert(
    fc.property(positions, prices, (position, price) => {
      const units = sizeTicket(position, price, false)
      const house = position.house + units
      const left =
        house +
        unitsComing(position, price) -
        unitsBought(position.buying, price)
      expect(units % ONE_UNIT).toBe(0n)
      expect(left >= 0n && left < ONE_UNIT).toBe(true)
      expect(sizeTicket({ ...position, house }, price, false)).toBe(0n)
    })
  )
})

test('a shortage is as old as the oldest units that are still not covered', () => {
  const out = [
    { date: '2027-01-06', unitsOut: 5n },
    { date: '2027-01-04', unitsOut: 5n },
  ]
  expect([5n, 6n].map(units => shortSince(units, out))).toEqual([
    '2027-01-06',
    '2027-01-04',
  ])
})

test("a custodian may count a day's trades early, but not only the one that hides a loss", () => {
  const funds = (a, b) =>
    new Map([
      ['A', parseUnits(a)],
      ['B', parseUnits(b)],
    ])
  const unsettled = [
    { date: '2027-01-04', isin: 'A', units: -ONE_UNIT },
    { date: '2027-01-04', isin: 'B', units: 5n * ONE_UNIT },
  ]
  const surplus = (a, b) => [
    ...custodySurplus(funds('98.999999999997', '55'), unsettled, funds(a, b)),
  ]
  expect(surplus('100', '50')).toEqual([])
  expect(surplus('99', '55')).toEqual([])
  expect(surplus('99', '50')).toEqual([['A', parseUnits('-0.999999999997')]])
})
