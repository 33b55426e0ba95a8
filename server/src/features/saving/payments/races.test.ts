import { setTimeout } from 'node:timers/promises'

import { afterAll, beforeAll, expect, test } from 'vitest'

import { atOnce } from '../../../../test/at-once.ts'
import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { startPostgres } from '../../../../test/postgres.ts'
import { startSandbox } from '../../../../test/sandbox.ts'
import { paymentsJob } from '../../../jobs/payments.ts'
import { verifyBooks } from '../../books/verify.ts'

// The embedded database takes one statement at a time, which hides races.
let postgres, box
beforeAll(async () => {
  postgres = await startPostgres()
  box = await startSandbox({ databaseUrl: postgres.url })
})
afterAll(async () => {
  await box?.close()
  await postgres?.stop()
})

async function saver() {
  const client = await box.client()
  const goal = await makeGoal(box, client)
  const asked = { goalId: goal.id, method: 'card', amountCzk: 1000 }
  const schedule = { frequency: 'weekly', dayOfPeriod: 2 }
  return {
    ...client,
    goal,
    pay: (headers = {}) => client.post('/payments', asked, headers),
    startPlan: headers =>
      client.post('/recurring-plans', { ...asked, ...schedule }, headers),
    payments: async () => (await client.get('/payments')).body.items,
    deposited: async () => (await client.get('/dashboard')).body.depositedCzk,
  }
}

const answer = (id, outcome) => box.play(`payments/${id}`, { outcome })
const skipDays = days =>
  box.clock.moveTo(new Date(+box.clock.now() + days * 86_400_000))

test('one callback 20 times at once credits once', async () => {
  const eva = await saver()
  const { id } = (await eva.pay()).body
  await atOnce(20, () => answer(id, 'paid'))
  expect(await eva.deposited()).toBe('1000.00')
})

test('paid and failed at once end as invested or as owed back, never both', async () => {
  const eva = await saver()
  const { id } = (await eva.pay()).body
  await atOnce(20, index => answer(id, index % 2 ? 'paid' : 'failed'))
  const [{ status, owedBack }] = await eva.payments()
  expect([
    ['paid', false, '1000.00'],
    ['failed', true, '0.00'],
  ]).toContainEqual([status, owedBack, await eva.deposited()])
})

test('one Idempotency-Key 20 times at once makes one payment', async () => {
  const eva = await saver()
  const replies = await atOnce(20, () => eva.pay({ 'idempotency-key': 'one' }))
  const [payment, ...others] = await eva.payments()
  expect(others).toEqual([])
  for (const { body } of replies) expect(body.id).toBe(payment.id)
})

test('one confirmation 20 times at once makes one plan, which five workers charge once', async () => {
  const eva = await saver()
  const headers = await eva.confirmed()
  const replies = await atOnce(20, () => eva.startPlan(headers))
  const made = replies.filter(({ status }) => status === 201)
  expect(made).toHaveLength(1)
  await answer(made[0].body.id, 'paid')
  await skipDays(1)
  await atOnce(5, () => paymentsJob.run(box.ctx))
  expect(await eva.payments()).toMatchObject([{ status: 'paid' }])
})

test('a goal that is deleted while money comes either keeps it or takes none', async () => {
  const ways = [
    async eva => (await eva.pay()).status === 201,
    async ({ goal: { variableSymbol } }) =>
      (await box.play('transfers', { variableSymbol, amountCzk: 500 }))
        .status === 'credited',
  ]
  await atOnce(12, async index => {
    const eva = await saver()
    const [took, deleted] = await Promise.all([
      ways[index % 2](eva),
      setTimeout(index).then(() => eva.delete(`/goals/${eva.goal.id}`)),
    ])
    expect(deleted.status).toBe(took ? 409 : 200)
  })
})

test('goals made at once stop at the limit of 100', async () => {
  const eva = await saver()
  await atOnce(96, () => makeGoal(box, eva))
  const replies = await atOnce(6, () =>
    eva.post('/goals', { name: 'Auto', type: 'other' })
  )
  expect(replies.map(({ status }) => status).sort()).toEqual([
    201, 201, 201, 409, 409, 409,
  ])
})

test('plans that are charged while their goals close lose no money', async () => {
  const savers = await atOnce(6, async () => {
    const eva = await saver()
    await fund(box, eva.goal, 500)
    await answer((await eva.startPlan(await eva.confirmed())).body.id, 'paid')
    return eva
  })
  await skipDays(7)
  const withdrawAll = async ({ post, goal, confirmed }) =>
    post('/withdrawals', { goalId: goal.id, all: true }, await confirmed())
  await Promise.all([paymentsJob.run(box.ctx), ...savers.map(withdrawAll)])
  for (const eva of savers) {
    const { valueCzk, closing } = (await eva.get(`/goals/${eva.goal.id}`)).body
    const charged = (await eva.payments()).map(({ status }) => status)
    expect([
      [true, [], '500.00'],
      [true, ['paid'], '1500.00'],
    ]).toContainEqual([closing, charged, valueCzk])
  }
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
})
