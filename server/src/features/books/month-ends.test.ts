import { expect, test } from 'vitest'

import { readTrail, trailText } from './month-ends.ts'

const paid = (date, paidIn) => ({ date, paidIn, takenOut: 0n, fee: 0n })
const february = {
  month: '2028-02',
  opening: 0n,
  paidIn: 700n,
  takenOut: 0n,
  closing: 690n,
}

test('a trail marks the first deposit and every month end, and grows by appending', () => {
  const first = {
    ...february,
    flows: [paid('2028-02-03', 500n), paid('2028-02-20', 200n)],
  }
  const second = {
    month: '2028-03',
    opening: 690n,
    paidIn: 100n,
    takenOut: 400n,
    closing: 401n,
    flows: [paid('2028-03-01', 100n)],
  }

  expect(readTrail(trailText([first]) + trailText([second]))).toEqual([
    { date: '2028-02-03', value: 500n, added: 500n },
    { date: '2028-02-29', value: 690n, added: 200n },
    { date: '2028-03-31', value: 401n, added: -300n },
  ])
})

test("a first deposit on a month's last day is not counted twice", () => {
  const month = { ...february, flows: [paid('2028-02-29', 700n)] }

  expect(readTrail(trailText([month]))).toEqual([
    { date: '2028-02-29', value: 690n, added: 700n },
  ])
})
