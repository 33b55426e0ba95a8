import { expect, test } from 'vitest'

import { useSandbox } from '../../../../test/sandbox.ts'

const box = useSandbox({ now: '2027-01-21T08:00:00Z' })

async function saver(terms) {
  const client = await box.client()
  const { body: goal } = await client.post('/goals', {
    name: 'Auto',
    type: 'other',
    targetAmount: 200_000,
    targetDate: '2029-01-21',
    landing: true,
  })
  const { body: plan } = await client.post(
    '/recurring-plans',
    { goalId: goal.id, method: 'standing_order', ...terms },
    await client.confirmed()
  )
  let transfers = 0
  return {
    plan,
    read: async () => (await client.get(`/goals/${goal.id}`)).body,
    send: () =>
      box.play('transfers', {
        variableSymbol: goal.variableSymbol,
        amountCzk: terms.amountCzk,
        bankId: `${goal.variableSymbol}${transfers++}`,
      }),
    warnings: async () =>
      (await client.get('/notices')).body.items.filter(
        notice => notice.kind === 'standing_order_missed'
      ),
  }
}

test('the chance holds from day to day while instalments fall due, travel and arrive, and a stopped standing order is told', async () => {
  const monthly = { amountCzk: 8410, frequency: 'monthly' }
  const late = await saver({ ...monthly, dayOfPeriod: 25 })
  const card = await saver({ ...monthly, dayOfPeriod: 25, method: 'card' })
  await box.play(`payments/${card.plan.id}`, { outcome: 'paid' })
  const mid = await saver({ ...monthly, dayOfPeriod: 15 })
  const stopped = await saver({
    amountCzk: 1920,
    frequency: 'weekly',
    dayOfPeriod: 5,
  })
  const savers = [late, card, mid, stopped]
  const chances = () =>
    Promise.all(
      savers.map(async ({ read }) => Number((await read()).projection.chance))
    )

  // The weekly order is due on 22 and 29 January, and lapses on 4 February.
  let before = await chances()
  expect(Math.min(...before)).toBeGreaterThan(0.6)
  for (let day = 22; day <= 34; day++) {
    await box.advance(1)
    if (day === 26)
      expect((await late.read()).expected.onTheWayCzk).toBe('8410.00')
    if (day === 28) await late.send()
    const after = await chances()
    after.forEach((chance, at) =>
      expect(Math.abs(chance - before[at])).toBeLessThan(0.02)
    )
    before = after
  }
  // January's fee took under a crown.
  for (const { read } of [late, card, mid])
    expect(Number((await read()).projection.paidInCzk)).toBeCloseTo(201_840, -1)
  expect(await stopped.warnings()).toEqual([])

  await box.advance(1)
  expect(await stopped.read()).toMatchObject({
    monthlyCzk: '0.00',
    projection: { paidInCzk: '0.00' },
    missedStandingOrders: [{ amountCzk: '1920.00', since: '2027-01-22' }],
  })
  await box.advance(1)
  expect(await stopped.warnings()).toHaveLength(1)
  await stopped.send()
  expect(await stopped.read()).toMatchObject({
    monthlyCzk: '8320.00',
    missedStandingOrders: [],
  })
})
