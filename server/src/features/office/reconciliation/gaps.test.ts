import { expect, it } from 'vitest'

import { findGaps } from './gaps.ts'

const day = (date: number) => `2027-01-0${date}`
const statement = (first, last, opening, closing) => ({
  firstDay: day(first),
  lastDay: day(last),
  opening: BigInt(opening),
  closing: BigInt(closing),
})
const gaps = (statements, moves: Record<number, number>) =>
  findGaps(
    statements,
    Object.entries(moves).map(([date, moved]) => ({
      date: day(Number(date)),
      moved: BigInt(moved),
    }))
  ).map(gap => [gap.statement.lastDay, gap.amount, gap.follows])

it('reports a missing statement once, in whatever order the others came', () => {
  const all = [
    statement(7, 7, 50, 60),
    statement(4, 4, 0, 10),
    statement(6, 6, 40, 50),
  ]
  expect(gaps(all, { 4: 10, 6: 10, 7: 10 })).toEqual([[day(6), 30n, false]])
  expect(
    gaps([...all, statement(5, 5, 10, 40)], { 4: 10, 5: 30, 6: 10, 7: 10 })
  ).toEqual([])
})

it('takes parts of a day, and overlapping periods, for no gap', () => {
  const morning = statement(4, 4, 0, 10)
  expect(gaps([statement(4, 4, 10, 25), morning], { 4: 25 })).toEqual([])
  expect(gaps([morning, statement(4, 5, 0, 30)], { 4: 25, 5: 5 })).toEqual([])
})

it('tells a line that the bank never booked from a missing statement', () => {
  expect(
    gaps([statement(4, 4, 0, 10), statement(5, 5, 10, 10)], { 4: 10, 5: 99 })
  ).toEqual([[day(5), -99n, true]])
})
