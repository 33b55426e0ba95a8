import { parseMoney } from '@autoinvest/core/money/amounts'
import { sum } from '@autoinvest/core/money/decimal'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { fileOf, pagesOf, withdraw } from '../../../../test/activity.ts'
import { atOnce } from '../../../../test/at-once.ts'
import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { startPostgres } from '../../../../test/postgres.ts'
import { startSandbox } from '../../../../test/sandbox.ts'
import { verifyBooks } from '../../books/verify.ts'

// On PostgreSQL, since the embedded database hides races.
let postgres, box
beforeAll(async () => {
  postgres = await startPostgres()
  box = await startSandbox({
    databaseUrl: postgres.url,
    now: '2027-01-18T08:00:00Z',
  })
  await box.ctx.db
    .insertInto('interestRates')
    .values({ date: '2027-01-01', rate: 36_500n })
    .execute()
})
afterAll(async () => {
  const { differences } = await verifyBooks(box.ctx.db)
  await box?.close()
  await postgres?.stop()
  expect(differences).toEqual([])
})

async function saver(fromTraits = {}, toTraits = {}, paid = 10_000) {
  const client = await box.client()
  const from = await makeGoal(box, client, { name: 'Rezerva', ...fromTraits })
  const to = await makeGoal(box, client, { name: 'Byt', ...toTraits })
  await fund(box, from, paid)
  const body = wanted => ({ fromGoalId: from.id, toGoalId: to.id, ...wanted })
  return {
    ...client,
    from,
    to,
    move: (wanted, headers?) => client.post('/moves', body(wanted), headers),
    preview: async wanted =>
      (await client.post('/moves/preview', body(wanted))).body,
    values: async () =>
      (await client.get('/goals')).body.items.map(goal => goal.valueCzk),
  }
}

test('a move waits for open orders, says until when, and then shows in both goals', async () => {
  const eva = await saver({}, { riskLevel: 4 })
  expect((await eva.move({ amountCzk: 2500 })).body).toMatchObject({
    code: 'goal_busy',
    possibleOn: '2027-01-19',
  })
  await box.advance(1)
  const totals = async () => {
    const { valueCzk, netDepositsCzk, depositedCzk, gainCzk } = (
      await eva.get('/dashboard')
    ).body
    return { valueCzk, netDepositsCzk, depositedCzk, gainCzk }
  }
  const before = await totals()
  const preview = await eva.preview({ amountCzk: 2500 })
  expect(preview).toMatchObject({
    from: { before: { valueCzk: '10000.00' }, after: { valueCzk: '7500.00' } },
    to: { after: { valueCzk: '2500.00' } },
  })
  const key = { 'idempotency-key': 'one move' }
  const { id } = (await eva.move({ amountCzk: 2500 }, key)).body
  expect((await eva.move({ amountCzk: 2500 }, key)).body.id).toBe(id)
  expect(await eva.values()).toEqual(['7500.00', '2500.00'])
  expect(await totals()).toEqual(before)
  expect((await eva.get('/transactions?type=move')).body.items).toMatchObject([
    { goalName: 'Byt', signedCzk: '2500.00' },
    { id, goalName: 'Rezerva', signedCzk: '-2500.00' },
  ])
  const ofFlat = `goalId=${eva.to.id}`
  expect(
    (await eva.get(`/transactions/months?${ofFlat}`)).body.months
  ).toMatchObject([
    { paidInCzk: '0.00', movedCzk: '2500.00', marketCzk: '0.00' },
  ])
  await box.advance(2)
  expect(
    (await eva.get(`/transactions/totals?type=sell&${ofFlat}`)).body.soldCzk
  ).toBe(preview.trades.soldCzk)
})

test('a preview shows the funds that moved crowns will buy', async () => {
  const eva = await saver({ crownTenths: 8 })
  await fund(box, eva.to, 5000)
  await box.advance(1)
  expect((await eva.preview({ amountCzk: 2500 })).trades).toMatchObject({
    soldCzk: '0.00',
    boughtCzk: '2000.00',
  })
})

test('two moves at once cannot take more than there is, either way round', async () => {
  const eva = await saver()
  await box.advance(1)
  const replies = await atOnce(6, () => eva.move({ amountCzk: 6000 }))
  expect(replies.map(reply => reply.status).sort()).toEqual([
    201, 400, 400, 400, 400, 400,
  ])
  const back = { fromGoalId: eva.to.id, toGoalId: eva.from.id }
  const crossed = await atOnce(6, at =>
    eva.move({ amountCzk: 100, ...(at % 2 && back) })
  )
  expect(crossed.map(reply => reply.status)).toEqual(Array(6).fill(201))
  expect(await eva.values()).toEqual(['4000.00', '6000.00'])
})

test("a move to a closing, deleted or stranger's goal is refused", async () => {
  const [eva, stranger] = [await saver(), await saver()]
  const gone = await makeGoal(box, eva)
  await eva.delete(`/goals/${gone.id}`)
  await fund(box, eva.to, 500)
  await box.advance(1)
  await withdraw(eva, eva.to, 'all')
  const refusal = async asked =>
    (await eva.move({ all: true, ...asked })).body.code
  expect(await refusal({})).toBe('goal_closed')
  expect(await refusal({ toGoalId: gone.id })).toBe('goal_closed')
  expect(await refusal({ toGoalId: stranger.to.id })).toBe('not_found')
  expect(await refusal({ fromGoalId: stranger.from.id })).toBe('not_found')
  expect(await refusal({ toGoalId: eva.from.id })).toBe('invalid_request')
})

test('a goal that is short is offered what another can spare', async () => {
  const eva = await saver(
    { targetAmount: 400_000n },
    { targetAmount: 112_500n, targetDate: '2027-01-19' }
  )
  await box.advance(3)
  const offers = async () => (await eva.get('/moves/offers')).body.items
  expect(await offers()).toMatchObject([
    {
      fromGoalName: 'Rezerva',
      toGoalId: eva.to.id,
      amountCzk: '1125.00',
      isEnough: true,
    },
  ])
  await eva.move({ amountCzk: 1125 })
  expect(await offers()).toEqual([])
})

test("fee and interest go along, and a month's end holds, whatever the hour of a move", async () => {
  const traits = { crownTenths: 5 }
  const [eva, still] = [await saver(traits, traits), await saver(traits)]
  const until = time =>
    box.play('advance', {
      minutes: Math.round((Date.parse(time) - box.clock.now()) / 60_000),
    })
  const moved = async (who, wanted) =>
    expect((await who.move(wanted)).status).toBe(201)
  await until('2027-01-29T08:00:00Z')
  // Too small for a fee, whose sale would hold a move up.
  const small = await saver({}, {}, 100)
  await until('2027-01-29T21:00:00Z')
  await moved(eva, { amountCzk: 5000 })
  await until('2027-01-31T21:00:00Z')
  await moved(small, { amountCzk: 10 })
  await until('2027-02-01T08:00:00Z')
  await moved(small, { amountCzk: 40 })
  await until('2027-02-01T21:00:00Z')
  const fresh = await makeGoal(box, small)
  await moved(small, { toGoalId: fresh.id, all: true })
  await box.advance(7)

  const sumOf = async (who, type) =>
    (await who.get(`/transactions/totals?type=${type}`)).body[`${type}Czk`]
  for (const type of ['fee', 'interest']) {
    expect(Number(await sumOf(still, type))).toBeGreaterThan(0.5)
    expect(
      Math.abs((await sumOf(eva, type)) - (await sumOf(still, type)))
    ).toBeLessThan(0.015)
  }
  expect((await small.get(`/goals/${small.from.id}`)).body).toMatchObject({
    status: 'active',
    valueCzk: '0.00',
  })
  const [january] = await box.ctx.db
    .selectFrom('goalMonths')
    .select(['closing', 'costs'])
    .where('goalId', '=', small.to.id)
    .execute()
  expect([january.closing, sum(january.costs)]).toEqual([1000n, 1000n])
  const [statement] = (await eva.get('/statements')).body.items
  const text = (await pagesOf(await fileOf(eva, statement))).join(' ')
  expect(text).toMatch(/„Rezerva“.*\+5 000,00 Kč/)
})

test("an edit's preview and a dry run show what the next run buys with crowns", async () => {
  const eva = await saver({ crownTenths: 8, riskLevel: 1 }, { riskLevel: 1 })
  await fund(box, eva.to, 5000)
  await box.advance(1)
  await eva.move({ amountCzk: 2500 })
  const bought = items => sum(items.map(each => parseMoney(each)))
  const foreseen = async (goal, change) =>
    (await eva.post(`/goals/${goal.id}/change-preview`, change)).body.boughtCzk
  const idle = await foreseen(eva.to, {})
  expect(idle).toBe('2000.00')
  expect((await eva.get(`/goals/${eva.to.id}/checkup`)).body.state).toBe('due')

  const staff = await box.staff()
  const { family, riskLevel, versions } = (await staff.get('/staff/models'))
    .body.items[0]
  const weights = versions[0].weights.map(({ isin, weight }) => ({
    isin,
    percent: (weight * 100).toFixed(4),
  }))
  const { body: tried } = await staff.post('/staff/models/dry-run', {
    family,
    riskLevel,
    weights,
  })
  expect(bought(tried.funds.map(each => each.boughtCzk))).toBe(parseMoney(idle))

  const ordersOf = async goal =>
    (await eva.get(`/goals/${goal.id}/orders`)).body.items
  const earlier = [
    ...(await ordersOf(eva.to)),
    ...(await ordersOf(eva.from)),
  ].map(order => order.id)
  const lowered = await foreseen(eva.from, { crownShare: '0' })
  expect(Number(lowered)).toBeGreaterThan(5000)
  await eva.patch(`/goals/${eva.from.id}`, { crownShare: '0' })
  await box.advance(2)
  for (const [goal, amount] of [
    [eva.to, idle],
    [eva.from, lowered],
  ]) {
    const buys = (await ordersOf(goal)).filter(
      order => !earlier.includes(order.id) && order.side === 'buy'
    )
    expect(bought(buys.map(order => order.amountCzk))).toBe(parseMoney(amount))
  }
})
