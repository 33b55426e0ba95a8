import { afterAll, expect, test } from 'vitest'

import { totalOf, withdraw } from '../../../../test/activity.ts'
import { backOffice } from '../../../../test/back-office.ts'
import { fund, makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { verifyBooks } from '../../books/verify.ts'

const box = useSandbox()
afterAll(async () =>
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
)

/** Three goals at 50/30/20, of which the first lacks 1,200. */
async function saver() {
  const client = await box.client()
  const goals = [
    await makeGoal(box, client, {
      name: 'Rezerva',
      type: 'reserve',
      targetAmount: 500_000n,
    }),
    await makeGoal(box, client, {
      name: 'Byt',
      targetAmount: 20_000_000n,
      targetDate: '2031-01-01',
    }),
    await makeGoal(box, client, { name: 'Penze' }),
  ]
  await fund(box, goals[0], 3800)
  const share = async (...shares) =>
    client.put(
      '/split',
      { parts: shares.map((share, at) => ({ goalId: goals[at].id, share })) },
      await client.confirmed()
    )
  const { variableSymbol } = (await share(0.5, '0.3', 0.2)).body
  const listed = async path => (await client.get(path)).body.items
  return {
    ...client,
    goals,
    share,
    variableSymbol,
    listed,
    pay: amountCzk => box.play('transfers', { variableSymbol, amountCzk }),
    each: async field =>
      (await listed('/goals')).map(goal => Number(goal[field])),
    startPlan: async method =>
      (
        await client.post(
          '/recurring-plans',
          {
            goalId: null,
            method,
            amountCzk: 10_000,
            frequency: 'weekly',
            dayOfPeriod: 4,
          },
          await client.confirmed()
        )
      ).body,
  }
}

test('shares need a confirmation, her own open goals and a total of 100 %', async () => {
  const eva = await saver()
  const parts = [{ goalId: eva.goals[0].id, share: 1 }]
  const stranger = await box.client()
  expect((await eva.put('/split', { parts })).status).toBe(403)
  expect(
    (await stranger.put('/split', { parts }, await stranger.confirmed())).status
  ).toBe(404)
  expect((await eva.share(0.5, 0.4)).body.message).toContain('total 100%')
  expect((await eva.share(50, 50)).body.message).toContain('from 0 to 1')
  const { body } = await eva.share(1, 0)
  expect(body).toMatchObject({
    parts: [{ share: '1' }],
    variableSymbol: eva.variableSymbol,
  })
  expect(body.qrPayload).toContain(`CC:CZK*X-VS:${eva.variableSymbol}`)
  const card = { goalId: null, method: 'card', amountCzk: 100 }
  expect((await stranger.post('/payments', card)).body.code).toBe('no_shares')
})

test('a transfer is one row that says where it went, and a reversal takes each part back', async () => {
  const eva = await saver()
  const { paymentId } = await eva.pay(10_000)
  expect(await eva.each('valueCzk')).toEqual([5000, 5280, 3520])
  const rows = await eva.listed('/transactions')
  expect(rows).toMatchObject([
    {
      id: paymentId,
      goalId: null,
      goalName: 'Rezerva, Byt, Penze',
      signedCzk: '10000.00',
    },
    { signedCzk: '3800.00' },
  ])
  expect((await eva.get('/transactions/totals')).body.paidInCzk).toBe(
    '13800.00'
  )
  const { parts, explanation } = (await eva.get(`/transactions/${paymentId}`))
    .body
  expect(totalOf(parts, 'amountCzk')).toBe(1_000_000n)
  expect(parts[0].why).toContain('all it still lacked')
  expect(explanation).toMatch(/5,280\sKč to “Byt”/)
  for (const [filter, amountCzk] of [
    [`goalId=${eva.goals[1].id}`, '5280.00'],
    ['q=penze', '3520.00'],
    ['q=10000', '10000.00'],
    [`q=${eva.variableSymbol}`, '10000.00'],
  ])
    expect(await eva.listed(`/transactions?${filter}`)).toMatchObject([
      { amountCzk },
    ])

  await box.advance(1)
  const staff = await backOffice(box)
  await staff.statement([
    { amount: -1_000_000, symbol: eva.variableSymbol, reversal: true },
  ])
  const [reversal] = await staff.queued(eva.variableSymbol)
  const { originals } = (
    await staff.get(`/staff/transfers/${reversal.id}/related`)
  ).body
  await staff.decide(reversal, 'book', { originalId: originals[0].id })
  await box.advance(1)
  expect(await eva.each('valueCzk')).toEqual([3800, 0, 0])
  expect((await eva.listed('/notices')).map(notice => notice.kind)).toEqual([
    'deposit_reversed',
    'goal_reached',
    'deposit_received',
  ])
})

test('a card pays all goals once or as a plan, and outlooks count shares and overflow', async () => {
  const eva = await saver()
  const asked = { goalId: null, method: 'card', amountCzk: 100 }
  for (const outcome of ['failed', 'paid']) {
    const { id } = (await eva.post('/payments', asked)).body
    expect((await eva.listed('/transactions'))[0]).toMatchObject({
      id,
      status: 'pending',
    })
    await box.play(`payments/${id}`, { outcome })
    expect((await eva.listed('/transactions'))[0]).toMatchObject({
      id,
      status: outcome,
    })
  }
  expect(await eva.each('valueCzk')).toEqual([3850, 30, 20])
  const plan = await eva.startPlan('card')
  await box.play(`payments/${plan.id}`, { outcome: 'paid' })
  const outlook = async at =>
    (await eva.get(`/goals/${eva.goals[at].id}`)).body.projection
  expect(await outlook(0)).toMatchObject({ paidInCzk: '5000.00' })
  expect(await outlook(1)).toMatchObject({ paidInCzk: '200000.00' })
  expect(Number((await outlook(1)).chance)).toBeGreaterThan(0.98)
  await box.advance(2)
  expect(await eva.each('valueCzk')).toEqual([5000, 5340, 3560])
  expect(await eva.each('monthlyCzk')).toEqual([0, 26_000, 17_333])
})

test('the others take the share of a goal that ends, and she is told', async () => {
  const eva = await saver()
  const plan = await eva.startPlan('standing_order')
  expect(plan.variableSymbol).toBe(eva.variableSymbol)
  await withdraw(eva, eva.goals[0], 'all')
  const shares = async () =>
    (await eva.get('/split')).body.parts.map(part => part.share)
  expect(await shares()).toEqual(['0.6', '0.4'])
  const { paymentId } = await eva.pay(10_000)
  expect((await eva.get(`/payments/${paymentId}`)).body.method).toBe(
    'standing_order'
  )
  expect((await eva.each('valueCzk')).slice(1)).toEqual([6000, 4000])
  expect(await eva.listed('/notices')).toContainEqual(
    expect.objectContaining({ kind: 'share_passed_on', link: { to: 'split' } })
  )
  expect((await eva.share(1)).body.code).toBe('goal_closed')

  const adam = await saver()
  await adam.share(0, 1)
  await adam.delete(`/goals/${adam.goals[1].id}`)
  expect((await adam.listed('/notices'))[0].kind).toBe('split_ended')
  expect(await adam.pay(500)).toMatchObject({
    status: 'queued',
    reason: 'goal_closed',
  })
  expect(await adam.listed('/under-way')).toMatchObject([{ kind: 'transfer' }])
})

test('a suggestion fills the reserve, then the dated goal, and leaves the rest to the others', async () => {
  const eva = await saver()
  const suggested = async monthly =>
    (await eva.get(`/split/suggestion?monthlyCzk=${monthly}`)).body.parts
  const [reserve, flat, pension] = await suggested(10_000)
  expect(reserve).toMatchObject({ share: '0.01', needsCzk: '100.00' })
  expect(Number(flat.share)).toBe(Math.ceil(flat.needsCzk / 100) / 100)
  expect(Number(pension.share)).toBeCloseTo(0.99 - flat.share)
  expect((await suggested(200)).map(part => part.share)).toEqual([
    '0.5',
    '0.49',
    '0.01',
  ])
})

test('a chargeback takes each part of a payment for all goals back', async () => {
  const eva = await saver()
  const asked = { goalId: null, method: 'card', amountCzk: 10_000 }
  const { id } = (await eva.post('/payments', asked)).body
  await box.play(`payments/${id}`, { outcome: 'paid' })
  await box.advance(1)
  expect(await eva.each('valueCzk')).toEqual([5000, 5280, 3520])
  await box.play(`payments/${id}`, { outcome: 'charged_back' })
  const staff = await backOffice(box)
  const queued = (await staff.get('/staff/transfers')).body.items.filter(
    ({ kind }) => kind === 'credit_reversal'
  )
  expect(queued).toMatchObject([{ amount: '10000.00' }])
  expect(
    (await staff.decide(queued[0], 'book', { originalId: id })).status
  ).toBe(204)
  await box.advance(3)
  expect(await eva.each('valueCzk')).toEqual([3800, 0, 0])
  expect(
    (await eva.listed('/notices')).filter(
      ({ kind }) => kind === 'deposit_reversed'
    )
  ).toHaveLength(1)
})
