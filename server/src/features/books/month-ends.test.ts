import { expect, test } from 'vitest'

import { marksOf } from './month-ends.ts'

const paid = (date, amount) => ({ date, term: 'paidIn', amount })
const february = { month: '2028-02', opening: 0n, closing: 690n }

test('a long chart marks the first deposit and every month end', () => {
  const first = {
    ...february,
    flows: [paid('2028-02-03', 500n), paid('2028-02-20', 200n)],
  }
  const second = {
    month: '2028-03',
    opening: 690n,
    closing: 401n,
    flows: [
      paid('2028-03-01', 100n),
      { date: '2028-03-01', term: 'fee', amount: 1n },
      { date: '2028-03-09', term: 'takenOut', amount: 400n },
    ],
  }

  expect([first, second].flatMap(marksOf)).toEqual([
    { date: '2028-02-03', value: 500n, added: 500n },
    { date: '2028-02-29', value: 690n, added: 200n },
    { date: '2028-03-31', value: 401n, added: -300n },
  ])
})

test("a first deposit on a month's last day is not counted twice", () => {
  expect(marksOf({ ...february, flows: [paid('2028-02-29', 700n)] })).toEqual([
    { date: '2028-02-29', value: 690n, added: 700n },
  ])
})
