import { describe, expect, test } from 'vitest'

import { fund } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { forget } from '../../../context.ts'
import { writeSetting } from '../../../db/settings.ts'
import { ASSUMPTIONS } from './terms.ts'

const box = useSandbox()
const house = { name: 'Byt', type: 'house' }

async function withGoal(draft = {}, traits = {}) {
  const client = await box.client(traits)
  const { body: goal } = await client.post('/goals', { ...house, ...draft })
  const path = `/goals/${goal.id}`
  const pay = amount => fund(box, { id: goal.id, userId: client.id }, amount)
  return { client, goal, path, pay }
}

const sharesOf = (lines, field = 'weight') =>
  lines
    .filter(line => line.assetClass === 'equity')
    .reduce((sum, line) => sum + Number(line[field]), 0)

describe('creating', () => {
  test('a name and a type are enough, and the risk is the score', async () => {
    const { goal } = await withGoal({}, { riskScore: 4 })
    expect(goal).toMatchObject({
      ...house,
      riskLevel: 4,
      family: 'classic',
      brake: false,
      landing: false,
      status: 'active',
      valueCzk: '0.00',
      holdings: [],
      track: 'notStarted',
    })
    expect(goal.variableSymbol).toMatch(/^[1-9]\d{9}$/)
  })

  test.each(['Chata 🏡 "u lesa"', "<b>O'Hara</b>", '🏡'.repeat(40)])(
    '%s is stored as typed',
    async name => {
      const { client, path } = await withGoal({ name })
      expect((await client.get(path)).body.name).toBe(name)
    }
  )

  test('bad input is refused with its field and its cause', async () => {
    const client = await box.client()
    for (const [field, value, cause] of [
      ['name', '', 'Give your goal a name'],
      ['name', ' \u200b ', 'Give your goal a name'],
      ['name', 'x'.repeat(41), 'at most 40 characters'],
      ['targetDate', '2027-01-04', 'in the future'],
      ['targetDate', '2027-02-30', 'valid date'],
      ['targetDate', '2127-01-04', 'at most 60 years'],
      ['targetAmount', 0, 'at least 100'],
      ['targetAmount', 1e10, 'at most a billion'],
      ['riskLevel', 5, 'from 2 to 4'],
      ['riskLevel', 2.5, 'whole number'],
      ['landing', true, 'with a date'],
    ] as const) {
      expect(
        await client.post('/goals', { ...house, [field]: value })
      ).toMatchObject({
        status: 400,
        body: { field, message: expect.stringContaining(cause) },
      })
    }
    expect((await client.get('/goals')).body.items).toEqual([])
  })

  test('a double tap makes one goal', async () => {
    const client = await box.client()
    const tap = () => client.post('/goals', house, { 'idempotency-key': 'tap' })
    const [first, second] = await Promise.all([tap(), tap()])
    expect(second.body.id).toBe(first.body.id)
    expect((await client.get('/goals')).body.items).toHaveLength(1)
  })

  test('a goal may wait for the identity check, and its symbol does', async () => {
    const { goal } = await withGoal({}, { kycStatus: 'pending_review' })
    expect(goal).toMatchObject({ status: 'active', variableSymbol: null })
  })

  test("another client's goal is not found", async () => {
    const { path } = await withGoal()
    const other = await box.client()
    for (const reply of [
      await other.get(path),
      await other.get(`${path}/orders`),
      await other.patch(path, { name: 'Mine' }),
      await other.delete(path),
    ]) {
      expect(reply.status).toBe(404)
    }
  })
})

describe('previewing', () => {
  const draft = {
    ...house,
    targetAmount: 500_000,
    targetDate: '2037-01-04',
    initialCzk: 20_000,
    monthlyCzk: 2000,
  }

  test('tells the mix, the outlook, the bad year and fixes that work', async () => {
    const client = await box.client()
    const { body } = await client.post('/goals/preview', draft)
    expect(sharesOf(body.allocation)).toBeCloseTo(0.5)
    expect(body.summary).toMatch(/^Of every 100\sKč, we put 50\sKč/)
    expect(body.projection.paidInCzk).toBe('260000.00')
    expect(Number(body.projection.chance)).toBeLessThan(0.1)
    expect(body.badYearShare).toBe('0.3')
    for (const [field, value] of Object.entries(body.fixes)) {
      const fixed = await client.post('/goals/preview', {
        ...draft,
        [field]: value,
      })
      expect(Number(fixed.body.projection.chance)).toBeGreaterThanOrEqual(0.75)
      expect(fixed.body.fixes).toBeNull()
    }
  })

  test('follows the assumptions that staff set', async () => {
    const client = await box.client()
    const middleWith = async assumed => {
      await writeSetting(box.ctx.db, ASSUMPTIONS, {
        ...ASSUMPTIONS.initial,
        ...assumed,
      })
      forget(box.ctx)
      return Number(
        (await client.post('/goals/preview', draft)).body.projection.middleCzk
      )
    }
    expect(await middleWith({ sharesReturn: '0.04' })).toBeLessThan(
      await middleWith({})
    )
  })
})

describe('editing', () => {
  test('risk stays within one of the score however many edits are made', async () => {
    const { client, path } = await withGoal()
    const statuses = []
    for (const riskLevel of [4, 5, 2, 1])
      statuses.push((await client.patch(path, { riskLevel })).status)
    expect(statuses).toEqual([200, 400, 200, 400])
    const timid = await withGoal({ riskLevel: 2 }, { riskScore: 1 })
    expect(
      (await timid.client.patch(timid.path, { riskLevel: 3 })).status
    ).toBe(400)
  })

  test('a switch goes off when what it needs is taken away', async () => {
    const { client, path } = await withGoal({
      brake: true,
      landing: true,
      targetDate: '2040-01-01',
    })
    const { body } = await client.patch(path, {
      riskLevel: 2,
      targetDate: null,
    })
    expect(body).toMatchObject({ name: 'Byt', brake: false, landing: false })
    expect((await client.patch(path, { brake: true })).body.field).toBe('brake')
  })

  test('the next run follows a new risk, but not a rename or a change undone', async () => {
    const [bolder, undone] = [
      await withGoal(),
      await withGoal({ targetDate: '2027-01-05' }),
    ]
    await bolder.pay(10_000)
    await undone.pay(10_000)
    await box.advance(1)
    await bolder.client.patch(bolder.path, { riskLevel: 4 })
    for (const edit of [{ name: 'Dům' }, { riskLevel: 4 }, { riskLevel: 3 }]) {
      expect((await undone.client.patch(undone.path, edit)).status).toBe(200)
    }
    await box.advance(3)
    const { holdings } = (await bolder.client.get(bolder.path)).body
    expect(sharesOf(holdings)).toBeCloseTo(0.7)
    expect(sharesOf(holdings, 'targetWeight')).toBeCloseTo(0.7)
    const { items } = (await bolder.client.get(`${bolder.path}/orders`)).body
    const { isin, fundId } = items[0]
    expect(holdings).toContainEqual(
      expect.objectContaining({ isin, fundId, avgCostCzk: '2500.00' })
    )
    const reasons = async ({ client, path }) =>
      new Set(
        (await client.get(`${path}/orders`)).body.items.map(
          order => order.reason
        )
      )
    expect(await reasons(bolder)).toEqual(new Set(['deposit', 'rebalance']))
    expect(await reasons(undone)).toEqual(new Set(['deposit']))
  })
})

test('orders come in pages', async () => {
  const { client, goal, path, pay } = await withGoal()
  await pay(1000)
  const first = (await client.get(`${path}/orders?limit=2`)).body
  const rest = (await client.get(`${path}/orders?cursor=${first.nextCursor}`))
    .body
  expect(
    [...first.items, ...rest.items].map(order => order.isin).sort()
  ).toEqual(goal.target.map(line => line.isin).sort())
  expect(first.items[0]).toMatchObject({ side: 'buy', status: 'queued' })
})

const planOf = (client, goal, amountCzk, frequency) =>
  client.confirmed().then(headers =>
    client.post(
      '/recurring-plans',
      {
        goalId: goal.id,
        amountCzk,
        frequency,
        dayOfPeriod: 1,
        method: 'standing_order',
      },
      headers
    )
  )

test('whether a goal is on track follows its real value and plans', async () => {
  const { client, goal, path, pay } = await withGoal({
    targetAmount: 300_000,
    targetDate: '2037-01-04',
  })
  await pay(1000)
  expect((await client.get(path)).body.track).toBe('offTrack')
  await planOf(client, goal, 600, 'weekly')
  expect((await client.get('/goals')).body.items[0]).toMatchObject({
    monthlyCzk: '2600.00',
    track: 'onTrack',
  })
  await pay(300_000)
  expect((await client.get(path)).body.track).toBe('reached')
})

describe('deleting', () => {
  test('needs value 0 and nothing pending', async () => {
    const funded = await withGoal()
    await funded.pay(100)
    const paying = await withGoal()
    await paying.client.post('/payments', {
      goalId: paying.goal.id,
      method: 'card',
      amountCzk: 100,
    })
    for (const { client, path } of [funded, paying]) {
      expect((await client.delete(path)).body.code).toBe('goal_not_empty')
    }
  })

  test('hides the goal, cancels its plans and keeps its symbol taken', async () => {
    const { client, goal, path } = await withGoal()
    await planOf(client, goal, 500, 'monthly')
    expect((await client.delete(path)).status).toBe(200)
    expect((await client.get(path)).status).toBe(404)
    expect((await client.get('/goals')).body.items).toEqual([])
    const kept = await box.ctx.db
      .selectFrom('goals')
      .innerJoin('recurringPlans', 'goalId', 'goals.id')
      .select(['variableSymbol', 'recurringPlans.status'])
      .where('goalId', '=', goal.id)
      .execute()
    expect(kept).toEqual([
      { variableSymbol: goal.variableSymbol, status: 'cancelled' },
    ])
  })
})

test('a planned amount is kept with the goal, counts nowhere, and ends with a real plan or a new purpose', async () => {
  const planned = { plannedMonthlyCzk: 1000, plannedInitialCzk: 5000 }
  const { client, goal, path } = await withGoal(planned)
  expect((await client.patch(path, { name: 'Dům' })).body).toMatchObject({
    plannedMonthlyCzk: '1000.00',
    plannedInitialCzk: '5000.00',
    projection: { paidInCzk: '0.00' },
  })
  expect((await client.patch(path, { type: 'reserve' })).body).toMatchObject({
    plannedMonthlyCzk: null,
    plannedInitialCzk: null,
  })
  await client.patch(path, planned)
  await planOf(client, goal, 500, 'monthly')
  expect((await client.get(path)).body.plannedMonthlyCzk).toBeNull()
})
