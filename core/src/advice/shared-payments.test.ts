import { expect, test } from 'vitest'

import { crowns } from '../money/amounts.ts'
import { monthlyTotal, NO_PAYMENTS, paymentsUntil } from './payments.ts'
import { sharedExpectations } from './shared-payments.ts'

const plan = {
  amount: 10_000,
  frequency: 'monthly',
  dayOfPeriod: 31,
  nextOn: '2027-01-31',
} as const
const goals = [11_200, 200_000, null].map((lacks, at) => ({
  share: [500_000n, 300_000n, 200_000n][at],
  lacks: lacks === null ? null : crowns(lacks),
  own: NO_PAYMENTS,
}))
const paidBy = (day, regular = [plan]) =>
  sharedExpectations({ regular, onTheWay: 0 }, goals).map(
    each => paymentsUntil(each.regular, day).total
  )

test('each goal expects its share until it is full, and then the others its overflow', () => {
  expect(paidBy('2027-02-28')).toEqual([10_000, 6000, 4000])
  expect(paidBy('2027-04-30')).toEqual([11_200, 17_280, 11_520])
  expect(paidBy('2036-12-31')).toEqual([11_200, 200_000, 988_800])
  const halves = [plan, plan].map(each => ({ ...each, amount: 5000 }))
  expect(paidBy('2036-12-31', halves)).toEqual([11_200, 200_000, 988_800])
})

test('a full goal is paid nothing now, but keeps its share in case it falls short', () => {
  const [full, other] = sharedExpectations({ regular: [plan], onTheWay: 0 }, [
    { ...goals[0], lacks: -1n },
    { ...goals[2], share: 500_000n },
  ])
  expect([full, other].map(each => monthlyTotal(each.regular))).toEqual([
    0, 10_000,
  ])
  expect(full.regular).toMatchObject([{ amount: 5000, when: 'ifShort' }])
})
