import { afterEach, expect, test } from 'vitest'

import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { verifyBooks } from '../../books/verify.ts'
import {
  approveWithdrawal,
  payWithdrawal,
  rejectWithdrawal,
} from './service.ts'

const box = useSandbox({ now: '2027-03-23T08:00:00Z' })
afterEach(async () =>
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
)

async function saverWith(amount: number) {
  const client = await box.client()
  const goal = await makeGoal(box, client)
  await fund(box, goal, amount)
  await box.advance(1)
  return {
    client,
    goal,
    withdraw: async (body, headers = {}) =>
      client.post(
        '/withdrawals',
        { goalId: goal.id, ...body },
        { ...(await client.confirmed()), ...headers }
      ),
    show: async () => (await client.get(`/goals/${goal.id}`)).body,
    progress: async ({ body }) =>
      (await client.get(`/withdrawals/${body.id}`)).body,
  }
}

test('a withdrawal is reserved, sold, approved and paid', async () => {
  const saver = await saverWith(2000)
  const made = await saver.withdraw({ amountCzk: '1 500' })
  expect(made).toMatchObject({
    status: 201,
    body: {
      status: 'requested',
      amountCzk: '1500.00',
      settlesOn: '2027-04-02',
    },
  })
  expect(await saver.show()).toMatchObject({
    valueCzk: '2000.00',
    availableCzk: '500.00',
  })
  await expect(approveWithdrawal(box.ctx, made.body.id)).rejects.toMatchObject({
    code: 'not_sold',
  })

  await box.advance(1)
  expect(await saver.progress(made)).toMatchObject({
    status: 'selling',
    sold: true,
  })
  await expect(payWithdrawal(box.ctx, made.body.id)).rejects.toMatchObject({
    code: 'already_decided',
  })
  expect(await box.play('payouts', {})).toEqual({ paid: 1 })
  expect(await saver.progress(made)).toMatchObject({
    status: 'paid',
    note: null,
  })
  expect((await saver.client.get('/dashboard')).body).toMatchObject({
    valueCzk: '500.00',
    netDepositsCzk: '500.00',
    gainCzk: '0.00',
  })
})

test('acceptance 7: more than the value is refused, and so is nonsense', async () => {
  const saver = await saverWith(2000)
  expect(await saver.withdraw({ amountCzk: 2500 })).toMatchObject({
    status: 400,
    body: {
      code: 'more_than_available',
      message: 'You can withdraw at most 2,000\u00a0Kč.',
    },
  })
  for (const body of [
    {},
    { amountCzk: 0 },
    { amountCzk: -5 },
    { amountCzk: 100, all: true },
  ]) {
    expect((await saver.withdraw(body)).body).toMatchObject({
      code: 'invalid_request',
      field: 'amountCzk',
    })
  }
  expect((await saver.client.get('/withdrawals')).body.items).toEqual([])
})

test('it needs a fresh confirmation and its own goal, and a retry makes no second one', async () => {
  const saver = await saverWith(2000)
  const body = { goalId: saver.goal.id, amountCzk: 100 }
  expect((await saver.client.post('/withdrawals', body)).status).toBe(403)
  const confirmed = await saver.client.confirmed()
  const headers = { ...confirmed, 'idempotency-key': 'one' }
  const first = await saver.client.post('/withdrawals', body, headers)
  expect((await saver.client.post('/withdrawals', body, headers)).body.id).toBe(
    first.body.id
  )
  expect(
    (
      await saver.client.post(
        '/withdrawals',
        { ...body, amountCzk: 200 },
        headers
      )
    ).status
  ).toBe(409)
  expect(
    (await saver.client.post('/withdrawals', body, confirmed)).status
  ).toBe(403)

  const stranger = await box.client()
  expect(
    (await stranger.post('/withdrawals', body, await stranger.confirmed()))
      .status
  ).toBe(404)
  expect((await stranger.get(`/withdrawals/${first.body.id}`)).status).toBe(404)
})

test('acceptance 8: withdrawing all empties the goal and closes it once paid', async () => {
  await box.advance(9)
  const saver = await saverWith(100_000)
  await box.advance(9)
  await fund(box, saver.goal, 500)
  const made = await saver.withdraw({ all: true })
  expect((await saver.withdraw({ amountCzk: 100 })).status).toBe(409)
  await box.advance(1)
  expect((await saver.show()).status).toBe('active')
  await box.play('payouts', {})
  expect(await saver.progress(made)).toMatchObject({
    status: 'paid',
    amountCzk: '100472.88',
    feeCzk: '27.12',
  })
  expect(await saver.show()).toMatchObject({
    status: 'closed',
    valueCzk: '0.00',
  })
  expect((await saver.client.get('/dashboard')).body).toMatchObject({
    gainCzk: '-27.12',
    depositedCzk: '100500.00',
  })
})

test('a rejected withdrawal says why, and its cash is invested again', async () => {
  await box.advance(4)
  const saver = await saverWith(2000)
  const made = await saver.withdraw({ amountCzk: 1000 })
  await box.advance(1)
  await rejectWithdrawal(box.ctx, made.body.id, 'The account is closed.')
  await box.advance(1)
  expect(await saver.progress(made)).toMatchObject({
    status: 'rejected',
    note: 'The account is closed.',
  })
  const { holdings, availableCzk } = await saver.show()
  expect([
    holdings.reduce((total, held) => total + Number(held.valueCzk), 0),
    availableCzk,
  ]).toEqual([2000, '2000.00'])
})

test('she can cancel until the cut-off, and the whole amount shows less its fee', async () => {
  await box.advance(3)
  const saver = await saverWith(100_000)
  const cancel = ({ body }) =>
    saver.client.post(`/withdrawals/${body.id}/cancel`, {})
  const first = await saver.withdraw({ amountCzk: 100_000 })
  expect(first.body).toMatchObject({ canCancel: true, payoutCzk: '99997.29' })
  await cancel(first)
  expect((await cancel(first)).body).toMatchObject({
    status: 'cancelled',
    canCancel: false,
  })
  expect((await saver.show()).availableCzk).toBe('100000.00')
  expect(
    (await saver.client.get(`/transactions/${first.body.id}`)).body
  ).toMatchObject({
    status: 'cancelled',
    signedCzk: '0.00',
  })

  const second = await saver.withdraw({ amountCzk: 100_000 })
  await box.play('advance', { minutes: 8 * 60 })
  expect((await cancel(second)).body.code).toBe('not_cancellable')
  await box.play('advance', { minutes: 16 * 60 })
  expect((await saver.progress(second)).amountCzk).toBe('99997.29')
  await box.advance(2)
})

test('when prices fall, it pays what is left and says why', async () => {
  await box.advance(3)
  const saver = await saverWith(2000)
  const made = await saver.withdraw({ amountCzk: 1900 })
  for (const assetClass of ['equity', 'bond', 'money_market'])
    await box.play('market', { assetClass, factor: 0.9 })
  await box.advance(1)
  expect(await saver.progress(made)).toMatchObject({
    amountCzk: '1799.95',
    note: expect.stringContaining('Prices fell'),
  })
})
