import { expect, test } from 'vitest'

import { arrearsOf } from './standing-order.ts'

const order = {
  frequency: 'monthly',
  dayOfPeriod: 15,
  awaitedFrom: '2027-01-22',
}

test.each([
  ['is not due yet', null, '2027-02-14', '2027-02-15', 0],
  ['is on its way', null, '2027-02-15', '2027-02-15', 1],
  ['came late', '2027-02-25', '2027-02-25', '2027-03-15', 0],
  ['came before a weekend', '2027-05-14', '2027-05-14', '2027-06-15', 0],
  ['was paid before it began', '2027-01-22', '2027-02-16', '2027-02-15', 1],
  ['has stopped', '2027-02-15', '2027-04-16', '2027-03-15', 2],
])('a standing order that %s', (_, lastArrivedOn, today, unpaidFrom, unpaid) =>
  expect(arrearsOf({ ...order, lastArrivedOn }, today)).toMatchObject({
    unpaidFrom,
    unpaid,
  })
)

test('it lapses once its second instalment is over five days late', () => {
  const { lapsesOn } = arrearsOf(
    { ...order, lastArrivedOn: null },
    '2027-02-01'
  )
  expect(lapsesOn).toBe('2027-03-21')
})
