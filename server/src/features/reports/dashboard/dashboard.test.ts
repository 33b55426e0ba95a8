import { parseMoney } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { expect, test } from 'vitest'

import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { forget } from '../../../context.ts'
import { monthSums } from '../../books/months.ts'

const box = useSandbox({ now: '2026-03-02T08:00:00Z' })
const dashboardOf = async (client, range = 'All') =>
  (await client.get(`/dashboard?range=${range}`)).body

test('a new client sees nothing made up', async () => {
  expect(await dashboardOf(await box.client(), '')).toMatchObject({
    range: 'All',
    valueCzk: '0.00',
    gainPercent: null,
    yearlyReturn: null,
    mix: [],
    pricesAsOf: null,
    series: [],
    goals: [],
  })
})

test('deposits are not gain, and one after the evening run still belongs to its Prague day', async () => {
  await box.ctx.db.updateTable('feeRates').set({ rate: 0n }).execute()
  const client = await box.client()
  const goal = await makeGoal(box, client)
  await fund(box, goal, 10_000)
  expect(await dashboardOf(client)).toMatchObject({
    valueCzk: '10000.00',
    gainCzk: '0.00',
    gainPercent: '0.00',
  })

  await box.advance(28)
  await box.play('market', { assetClass: 'equity', factor: 1.02 })
  await box.play('advance', { days: 1, minutes: 14 * 60 + 30 })
  await fund(box, goal, 3000)
  expect(box.clock.now().toISOString()).toContain('2026-03-31T21:30')
  await box.play('advance', { minutes: 60 })
  await fund(box, goal, 2000)

  const sums = () =>
    monthSums(box.ctx, { userId: client.id, from: '2026-01', to: '2026-12' })
  const expected = [
    {
      month: '2026-04',
      opening: 1_310_000n,
      paidIn: 200_000n,
      market: 0n,
      closing: 1_510_000n,
    },
    {
      month: '2026-03',
      opening: 0n,
      paidIn: 1_300_000n,
      market: 10_000n,
      closing: 1_310_000n,
    },
  ]
  expect(await sums()).toMatchObject(expected)
  await box.advance(5)
  expect(await sums()).toMatchObject(expected)

  const month = await dashboardOf(client, '1M')
  expect(month).toMatchObject({
    valueCzk: '15100.00',
    rangeGainCzk: '100.00',
    gainPercent: '0.67',
  })
  expect(
    month.series.filter(
      point => point.date > '2026-03-28' && point.date < '2026-04-02'
    )
  ).toEqual([
    { date: '2026-03-29', valueCzk: '10000.00', netDepositsCzk: '10000.00' },
    { date: '2026-03-30', valueCzk: '10100.00', netDepositsCzk: '10000.00' },
    { date: '2026-03-31', valueCzk: '13100.00', netDepositsCzk: '13000.00' },
    { date: '2026-04-01', valueCzk: '15100.00', netDepositsCzk: '15000.00' },
  ])
  // Easter Monday: the last close and rate are Thursday's.
  expect(month).toMatchObject({ pricesAsOf: '2026-04-02', stale: false })
  expect(
    (await client.get(`/goals/${goal.id}/performance`)).body.valueCzk
  ).toBe('15100.00')
  expect(
    (await (await box.client()).get(`/goals/${goal.id}/performance`)).status
  ).toBe(404)
})

test('a goal closed long ago still counts in the totals and the chart', async () => {
  await box.advance(1)
  const client = await box.client()
  const goal = await makeGoal(box, client)
  await fund(box, goal, 10_000)
  await box.advance(1)
  await box.play('market', { assetClass: 'equity', factor: 1.4 })
  await client.post(
    '/withdrawals',
    { goalId: goal.id, all: true },
    await client.confirmed()
  )
  await box.advance(2)
  await box.play('payouts', {})
  await fund(box, await makeGoal(box, client), 1000)
  await box.advance(95)

  const month = await dashboardOf(client, '1M')
  expect(month).toMatchObject({
    valueCzk: '1000.00',
    gainCzk: '2000.00',
    gainPercent: null,
    rangeGainCzk: '0.00',
  })
  expect(
    new Set(
      month.series.map(point => `${point.valueCzk} ${point.netDepositsCzk}`)
    )
  ).toEqual(new Set(['1000.00 -1000.00']))
  const { retired } = await box.ctx.db
    .selectFrom('books')
    .select('retired')
    .where('goalId', '=', goal.id)
    .executeTakeFirstOrThrow()
  expect(retired).toBe(true)

  await box.ctx.db
    .deleteFrom('prices')
    .where('date', '>', '2026-07-07')
    .execute()
  forget(box.ctx)
  expect(await dashboardOf(client)).toMatchObject({
    pricesAsOf: '2026-07-07',
    stale: true,
  })
})

test('the yearly return counts each deposit from its day, and the mix adds up to the total', async () => {
  await box.advance(7)
  const client = await box.client()
  const [first, second] = [
    await makeGoal(box, client),
    await makeGoal(box, client),
  ]
  await fund(box, first, 10_000)
  await box.advance(200)
  await box.play('market', { assetClass: 'equity', factor: 1.2 })
  await box.advance(4)
  await fund(box, second, 30_000)
  await box.advance(160)
  expect((await dashboardOf(client)).yearlyReturn).toBeNull()
  await box.advance(1)
  await fund(box, first, 500)

  const home = await dashboardOf(client, '1M')
  const growth = 1 + Number(home.yearlyReturn)
  expect(home.valueCzk).toBe('41500.00')
  expect(10_000 * growth + 30_000 * growth ** (161 / 365) + 500).toBeCloseTo(
    41_500,
    -0.5
  )
  expect(home.goals.map(goal => goal.yearlyReturn)).toEqual(['0.1000', null])
  expect(
    (await client.get(`/goals/${first.id}/performance`)).body.yearlyReturn
  ).toBe('0.1000')
  expect(home.mix.map(({ kind, percent }) => [kind, percent])).toEqual([
    ['equity', 51],
    ['bond', 34],
    ['money_market', 14],
    ['cash', 1],
  ])
  expect(sumBy(home.mix, part => parseMoney(part.valueCzk))).toBe(4_150_000n)
})
