import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  bankCsv,
  camt,
  gpc,
  type Transfer,
} from '../../../../test/bank-files.ts'
import { readStatements } from '../../../files/bank/statements.ts'
import { type Arrival, newArrivals } from './recognise.ts'

function importAll(files: string[]): Arrival[] {
  const known: Arrival[] = []
  for (const file of files)
    known.push(...newArrivals(readStatements(Buffer.from(file)), known))
  return known
}

const doubts = (...files: string[]) =>
  importAll(files).map(arrival => arrival.doubtful)
const line = (id: string): Transfer => ({ amount: 50_000, symbol: '5', id })

test('a later statement of the same day adds a transfer with a new id', () => {
  expect(
    doubts(gpc([line('1')]), gpc([line('2')], { opening: 50_000 }))
  ).toEqual([false, false])
})

test('a later statement of the same day leaves doubt where ids say nothing', () => {
  for (const id of ['', '1']) {
    expect(
      doubts(gpc([line(id)]), gpc([line(id)], { opening: 50_000 }))
    ).toEqual([false, true])
  }
})

test('a renumbered line leaves doubt', () => {
  expect(doubts(gpc([line('9')]), gpc([line('1')]))).toEqual([false, true])
})

test('a line without an id from another sender is not swallowed', () => {
  const file = bankCsv([line('')], { opening: null })
  expect(importAll([file, file.replace(';123;', ';19;')])).toHaveLength(2)
})

test('a file that holds one statement twice counts it once', () => {
  expect(doubts(gpc([line('')]).repeat(2))).toEqual([false])
})

const history = fc.array(
  fc.record({
    amount: fc.constantFrom(50_000, 70_000, -50_000),
    symbol: fc.constantFrom('1', '2'),
    day: fc.integer({ min: 1, max: 4 }),
  }),
  { maxLength: 12 }
)
const ids = {
  zero: () => '',
  repeated: () => '42',
  unique: (index: number) => String(1_000_000 + index),
  renumbered: (_index: number, position: number) => String(position + 1),
}
const download = fc.record({
  days: fc.tuple(
    fc.integer({ min: 1, max: 4 }),
    fc.integer({ min: 1, max: 4 })
  ),
  write: fc.constantFrom(gpc, camt, bankCsv),
})

test('however statements overlap, no transfer counts twice and none is lost', async () => {
  await fc.assert(
    fc.property(
      history,
      fc.constantFrom(...Object.keys(ids)),
      fc.array(download, { maxLength: 4 }),
      (lines, numbering, downloads) => {
        const all = lines
          .toSorted((a, b) => a.day - b.day)
          .map((item, index) => ({ ...item, index }))
        const files = [...downloads, { days: [1, 4], write: gpc }].map(
          ({ days, write }) => {
            const [from, to] = days.toSorted()
            const opening = all
              .filter(item => item.day < from)
              .reduce((sum, item) => sum + item.amount, 0)
            const shown = all
              .filter(item => item.day >= from && item.day <= to)
              .map((item, position) => ({
                ...item,
                date: `2027-01-0${item.day}`,
                id: ids[numbering](item.index, position),
              }))
            return write(shown, { opening })
          }
        )
        const arrivals = importAll(files)
        const certain = arrivals.filter(arrival => !arrival.doubtful)
        expect(certain).toHaveLength(all.length)
        if (numbering !== 'renumbered') expect(arrivals).toEqual(certain)
      }
    )
  )
})
