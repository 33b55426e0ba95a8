import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'

import { seedCrowd } from '../scale/crowd.ts'
import { type Child, getter, startChild } from '../scale/processes.ts'
import { today } from '../../src/context.ts'
import { changeGoals } from '../../src/features/books/operate.ts'
import { verifyBooks } from '../../src/features/books/verify.ts'
import { flatMarket } from '../../src/sandbox/market-source.ts'
import { revealPrices } from '../../src/sandbox/market.ts'
import { atOnce } from '../at-once.ts'
import { gpc } from '../bank-files.ts'
import { fund, makeGoal } from '../funded-goal.ts'
import { type Postgres, startPostgres } from '../postgres.ts'
import { startSandbox, type TestSandbox } from '../sandbox.ts'
import { post } from './http.ts'

let postgres: Postgres
let box: TestSandbox
let apis: Child[], workers: Child[], addresses: string[]

beforeAll(async () => {
  postgres = await startPostgres()
  box = await startSandbox({ databaseUrl: postgres.url })
  await seedCrowd(box, 3000, 1)
  const children = await Promise.all(
    [1, 2, 3, 4].map(() => startChild(postgres.url))
  )
  ;[apis, workers] = [children.slice(0, 2), children.slice(2)]
  addresses = (
    await Promise.all(apis.map(api => api.ask('serve', box.clock.now())))
  ).map(answer => answer.address)
})
afterEach(async () =>
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
)
afterAll(async () => {
  for (const child of [...apis, ...workers]) child[Symbol.dispose]()
  await box.close()
  await postgres.stop()
})

const tellTime = () =>
  Promise.all(apis.map(api => api.ask('set-clock', box.clock.now())))
/** The same request so many times at once, taking turns between the two API processes. */
const onBothServers = (times: number, send) =>
  atOnce(times, index => send(addresses[index % 2], index))
const show = async (client, goal) =>
  (await client.get(`/goals/${goal.id}`)).body

async function saverWith(amount: number) {
  const client = await box.client()
  const goal = await makeGoal(box, client)
  if (amount > 0) await fund(box, goal, amount)
  return { client, goal }
}

test('of 50 withdrawals at once, only those that the goal can pay succeed', async () => {
  const { client, goal } = await saverWith(10_000)
  await box.advance(1)
  await tellTime()
  const confirmations = await onBothServers(50, client.confirmed)
  const replies = await onBothServers(50, (address, index) =>
    post(
      address,
      '/withdrawals',
      { goalId: goal.id, amountCzk: 1500 },
      client.token,
      confirmations[index]
    )
  )
  expect(Object.groupBy(replies, reply => reply.status)).toMatchObject({
    201: { length: 6 },
    400: { length: 44 },
  })
  expect((await show(client, goal)).availableCzk).toBe('1000.00')
})

test('savers who wait for a long job hold nobody else up', async () => {
  const waiting = await atOnce(12, () => saverWith(1000))
  const other = await saverWith(1000)
  await tellTime()
  const withdraw = async ({ client, goal }) => {
    const confirmation = await client.confirmed()
    const body = { goalId: goal.id, amountCzk: 500 }
    return () =>
      post(addresses[0], '/withdrawals', body, client.token, confirmation)
  }
  const [ofOther, ...ofWaiting] = await Promise.all(
    [other, ...waiting].map(withdraw)
  )

  let answered = 0
  const goalIds = waiting.map(({ goal }) => goal.id)
  const { replies } = await changeGoals(box.ctx, goalIds, async () => {
    const replies = ofWaiting.map(send => send().finally(() => answered++))
    await getter(addresses[0], other.client.token)('/dashboard')
    expect((await ofOther()).status).toBe(201)
    expect(answered).toBe(0)
    return { replies }
  })
  for (const reply of await Promise.all(replies)) expect(reply.status).toBe(201)
})

test('one callback and one statement, each delivered 20 times at once, count once', async () => {
  const { client, goal } = await saverWith(0)
  const payment = (
    await client.post('/payments', {
      goalId: goal.id,
      method: 'card',
      amountCzk: 1000,
    })
  ).body
  const file = gpc(
    [
      {
        amount: 50_000,
        symbol: goal.variableSymbol,
        date: today(box.ctx),
        id: '7',
      },
    ],
    { iban: box.ctx.config.dealer.iban }
  )
  const { token } = await box.staff()
  const replies = await Promise.all([
    onBothServers(20, address =>
      post(address, `/sandbox/payments/${payment.id}`, { outcome: 'paid' })
    ),
    onBothServers(20, address =>
      post(address, '/staff/imports/bank', file, token)
    ),
  ])
  expect(new Set(replies.flat().map(reply => reply.status))).toEqual(
    new Set([200])
  )
  expect((await show(client, goal)).valueCzk).toBe('1500.00')
})

test('withdrawals, deposits and edits during a run on two workers lose nothing', async () => {
  await box.ctx.db.updateTable('feeRates').set({ rate: 0n }).execute()
  const savers = await onBothServers(10, () => saverWith(100_000))
  const day = today(box.ctx)
  await box.clock.moveTo(pragueInstant(day, '20:00'))
  await revealPrices(flatMarket()).run(box.ctx)
  await tellTime()

  let running = true
  const run = Promise.all(
    workers.map(worker => worker.ask('run', box.clock.now()))
  ).finally(() => (running = false))
  const rounds = await onBothServers(savers.length, async (address, index) => {
    const { client, goal } = savers[index]
    let round = 0
    do {
      const replies = await Promise.all([
        post(
          address,
          '/withdrawals',
          { goalId: goal.id, amountCzk: 300 },
          client.token,
          await client.confirmed()
        ),
        post(
          address,
          '/payments',
          { goalId: goal.id, method: 'card', amountCzk: 100 },
          client.token
        ).then(({ body }) =>
          post(address, `/sandbox/payments/${body.id}`, { outcome: 'paid' })
        ),
        client.patch(`/goals/${goal.id}`, { riskLevel: 2 + (round % 3) }),
      ])
      expect(replies.map(reply => reply.status)).toEqual([201, 200, 200])
    } while (++round < 50 && running)
    return round
  })
  await run

  await box.clock.moveTo(pragueInstant(addDays(day, 1), '09:00'))
  await box.advance(2)
  await box.play('payouts', {})
  for (const [index, { client, goal }] of savers.entries()) {
    expect((await show(client, goal)).valueCzk).toBe(
      `${100_000 - 200 * rounds[index]}.00`
    )
  }
})
