import { expect, test } from 'vitest'

import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'

const box = useSandbox({ now: '2027-03-01T08:00:00Z' })

async function saver(traits = {}) {
  const client = await box.client(traits)
  const goal = await makeGoal(box, client)
  return {
    ...client,
    goal,
    make: async (path, body) =>
      (
        await client.post(
          path,
          { goalId: goal.id, ...body },
          await client.confirmed()
        )
      ).body,
    list: async () => (await client.get('/under-way')).body.items,
    send: amountCzk =>
      box.play('transfers', { variableSymbol: goal.variableSymbol, amountCzk }),
  }
}

test('it lists what is open, what needs her first, and each thing until it ends', async () => {
  const eva = await saver()
  await fund(box, eva.goal, 2000)
  expect(await eva.list()).toEqual([])
  await eva.make('/payments', { method: 'bank_order', amountCzk: 700 })
  await eva.make('/payments', { method: 'card', amountCzk: 300 })
  await eva.make('/withdrawals', { amountCzk: 500 })
  const schedule = { frequency: 'monthly', dayOfPeriod: 28 }
  const plan = await eva.make('/recurring-plans', {
    method: 'card',
    amountCzk: 200,
    ...schedule,
  })
  await eva.send(99)
  expect(await eva.list()).toMatchObject([
    { kind: 'plan_without_card', needsAction: true },
    { kind: 'checkout', amountCzk: '300.00', needsAction: true },
    { kind: 'withdrawal', amountCzk: '500.00', expectedOn: '2027-03-08' },
    { kind: 'transfer', amount: '99.00', why: 'amount' },
    { kind: 'bank_order', goal: { id: eva.goal.id, name: 'Střecha' } },
  ])
  expect(await (await saver()).list()).toEqual([])

  await eva.send(700)
  await box.play(`payments/${plan.id}`, { outcome: 'paid' })
  await box.advance(8)
  expect(await eva.list()).toMatchObject([
    { kind: 'withdrawal', expectedOn: null },
    { kind: 'transfer' },
  ])
})

test('money sent before approval waits beside the identity check', async () => {
  const eva = await saver({ kycStatus: 'rejected' })
  await eva.send(500)
  expect(await eva.list()).toMatchObject([
    { kind: 'identity', status: 'rejected', needsAction: true },
    { kind: 'transfer', why: 'identity' },
  ])
})

test('a bank order that she takes back goes, and its money is still invested', async () => {
  const eva = await saver()
  const { id } = await eva.make('/payments', {
    method: 'bank_order',
    amountCzk: 700,
  })
  const cancel = () => eva.post(`/payments/${id}/cancel`, {})
  await cancel()
  expect((await cancel()).body).toMatchObject({
    status: 'failed',
    failure: 'cancelled',
  })
  expect(await eva.list()).toEqual([])
  expect((await eva.send(700)).status).toBe('credited')
  const [paid] = (await eva.get('/payments')).body.items
  expect((await eva.post(`/payments/${paid.id}/cancel`, {})).status).toBe(409)
})

test('a goal that takes no money shows no way to pay, and she sees what still comes', async () => {
  const eva = await saver()
  const { id } = await eva.make('/payments', {
    method: 'bank_order',
    amountCzk: 700,
  })
  await eva.delete(`/goals/${eva.goal.id}`)
  expect((await eva.get(`/payments/${id}`)).body).not.toHaveProperty(
    'qrPayload'
  )
  await eva.send(700)
  expect(await eva.list()).toMatchObject([
    { kind: 'transfer', why: 'goal_closed', goal: null },
  ])
})
