import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { addDays } from '../calendar/days.ts'
import {
  crowns,
  parsePrice,
  parseShare,
  parseUnits,
  PRICE_ONE,
} from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import { makeQuote } from '../portfolio/valuation.ts'
import { costsOfYear } from './costs.ts'
import { lotsFrom, passesTimeTest, wouldSell } from './lots.ts'
import { outcomeOf, soldIn, taxYear } from './year.ts'

const entry = (kind, date, units, price = 0, isin = 'A') => ({
  kind,
  date,
  isin,
  units: parseUnits(String(units)),
  amount: crowns(units * price),
})

describe('lots', () => {
  const bought = [
    entry('buy', '2026-01-05', 10, 100),
    entry('buy', '2026-02-05', 10, 140),
  ]

  it('sells the oldest first: 10 at 100 and 10 at 140, 12 sold at 150, gain 520', () => {
    const { lots, sold } = lotsFrom([
      ...bought,
      entry('buy', '2025-01-06', 50, 1, 'B'),
      entry('sell', '2026-03-05', 12, 150),
    ])
    expect(outcomeOf(sold).gain).toBe(crowns(520))
    expect(lots.get('A')).toEqual([
      { boughtOn: '2026-02-05', units: parseUnits('8'), cost: crowns(1120) },
    ])
  })

  it('keeps dates and gain through a split that was booked after a sale of the same day', () => {
    const { sold } = lotsFrom([
      ...bought,
      entry('split', '2026-03-05', 45),
      entry('sell', '2026-03-05', 48, 37.5),
      entry('split', '2026-03-05', 15),
    ])
    expect(outcomeOf(sold).gain).toBe(crowns(520))
    expect(sold.map(lot => lot.boughtOn)).toEqual(['2026-01-05', '2026-02-05'])
  })

  it('takes units away in a reverse split', () => {
    const { lots } = lotsFrom([...bought, entry('split', '2026-03-05', -15)])
    expect(lots.get('A')!.map(lot => lot.units)).toEqual([
      parseUnits('2.5'),
      parseUnits('2.5'),
    ])
  })

  it('previews a sale without changing the lots', () => {
    const { lots } = lotsFrom(bought)
    const sale = entry('sell', '2026-03-05', 12, 150)
    expect(outcomeOf(wouldSell(lots, [sale])).gain).toBe(crowns(520))
    expect(lots).toEqual(lotsFrom(bought).lots)
  })

  it('loses no unit and no haléř, whatever is traded', async () => {
    const step = fc.record({
      kind: fc.constantFrom('buy', 'sell', 'split'),
      size: fc.bigInt(1n, 10n ** 14n),
      amount: fc.bigInt(0n, 10n ** 8n),
    })
    await fc.assert(
      fc.property(fc.array(step, { maxLength: 40 }), steps => {
        let held = 0n
        const entries = steps.map(({ kind, size, amount }, index) => {
          const units =
            kind === 'buy'
              ? size
              : (size % (held + 1n)) - (kind === 'split' ? held / 2n : 0n)
          held += kind === 'sell' ? -units : units
          const date = addDays('2026-01-01', index)
          return { kind, date, isin: 'A', units, amount: units ? amount : 0n }
        })
        const { lots, sold } = lotsFrom(entries)
        const left = lots.get('A') ?? []
        const paid = kind =>
          sumBy(entries, one => (one.kind === kind ? one.amount : 0n))
        expect(sumBy(left, lot => lot.units)).toBe(held)
        expect(sumBy([...left, ...sold], lot => lot.cost)).toBe(paid('buy'))
        expect(outcomeOf(sold).proceeds).toBe(paid('sell'))
      })
    )
  })
})

describe('a tax year', () => {
  const year = (...entries) => taxYear(soldIn(lotsFrom(entries).sold, 2027))

  it.each([
    ['2024-03-05', '2027-03-05', false],
    ['2024-03-05', '2027-03-06', true],
    ['2024-02-29', '2027-02-28', false],
    ['2024-02-29', '2027-03-01', true],
  ])('bought %s and sold %s is exempt: %s', (boughtOn, soldOn, exempt) => {
    expect(passesTimeTest({ boughtOn, soldOn })).toBe(exempt)
  })

  it('exempts proceeds of exactly 100,000, and nothing of one crown more', () => {
    const buy = entry('buy', '2026-01-05', 1, 60_000)
    const selling = price => year(buy, entry('sell', '2027-05-05', 1, price))
    expect(selling(100_000).taxableGain).toBe(0n)
    expect(selling(100_001).taxableGain).toBe(crowns(40_001))
  })

  it('counts sales exempt by time towards the limit, but not as gain', () => {
    expect(
      year(
        entry('buy', '2020-01-06', 9, 1000),
        entry('buy', '2026-01-05', 2, 10_000),
        entry('sell', '2027-05-05', 10, 11_000),
        entry('sell', '2028-01-05', 1, 11_000)
      )
    ).toMatchObject({
      withinLimit: false,
      exempt: { proceeds: crowns(99_000) },
      taxableGain: crowns(1000),
    })
  })

  it('never taxes a loss', () => {
    const { recent, taxableGain } = year(
      entry('buy', '2026-01-05', 1, 300_000),
      entry('sell', '2027-05-05', 1, 200_000)
    )
    expect([recent.gain, taxableGain]).toEqual([crowns(-100_000), 0n])
  })

  it("reports the funds' own costs beside the fee, for the days that they were held", () => {
    const days = Array.from({ length: 365 }, (_, index) => {
      const date = addDays('2027-01-01', index)
      const quote = makeQuote(date, parsePrice('1000'), date, PRICE_ONE)
      return { date, quotes: new Map([['A', quote]]) }
    })
    const fee = (date, amount) => ({
      ...entry('fee', date, 0),
      isin: null,
      amount,
    })
    const entries = [
      entry('buy', '2026-06-01', 100, 1000),
      fee('2026-12-01', 8100n),
      fee('2027-02-01', 8400n),
      entry('sell', '2027-03-15', 100, 1000),
    ]
    expect(costsOfYear(2027, entries, days, () => parseShare('0.002'))).toEqual(
      {
        fee: 8400n,
        funds: crowns(40),
        averageValue: crowns(100_000),
        days: 73,
      }
    )
  })
})
