import { describe, expect, it } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { verifyBooks } from '../../books/verify.ts'

const BAILIFF = 'CZ5508000000001234567899'
const HEIR = 'CZ6907101781240000004159'

const box = useSandbox()

async function fundedSaver(amountCzk = 50_000) {
  const saver = await saverWithGoal(box)
  await box.play('transfers', { variableSymbol: saver.symbol, amountCzk })
  const staff = await backOffice(box)
  const { client } = saver
  return {
    ...saver,
    staff,
    restrict: async (blocks, more = {}) =>
      (
        await staff.post(`/staff/clients/${client.id}/restrictions`, {
          blocks,
          note: 'Case 17',
          ...more,
        })
      ).body,
    lift: ({ id }) =>
      staff.post(`/staff/restrictions/${id}/lift`, { reason: 'Cleared' }),
    tries: async (method, path, body = {}) =>
      (await client[method](path, body, await client.confirmed())).body.code,
    status: async ({ id }) =>
      (await client.get(`/withdrawals/${id}`)).body.status,
  }
}

const filedFor = async (staff, clientId) =>
  (await staff.get('/staff/filed-payments')).body.items.filter(
    item => item.clientId === clientId
  )

describe('a restriction', () => {
  it('stops the ways in or out that it names, and no others', async () => {
    const { client, goal, restrict, lift, tries } = await fundedSaver()
    const other = await makeGoal(box, client)
    await box.advance(1)
    const money = { goalId: goal.id, amountCzk: 500 }
    const move = { fromGoalId: goal.id, toGoalId: other.id, amountCzk: 500 }
    const plan = { frequency: 'monthly', dayOfPeriod: 20 }
    const ways = {
      pay: ['post', '/payments', { ...money, method: 'bank_order' }],
      payAll: [
        'post',
        '/payments',
        { ...money, goalId: null, method: 'bank_order' },
      ],
      plan: [
        'post',
        '/recurring-plans',
        { ...money, ...plan, method: 'standing_order' },
      ],
      move: ['post', '/moves', move],
      account: ['put', '/bank-account', { iban: HEIR }],
      preview: ['post', '/withdrawals/preview', money],
      withdraw: ['post', '/withdrawals', money],
      close: ['post', '/me/closure'],
      rename: ['patch', `/goals/${goal.id}`, { name: 'Kolo' }],
      write: ['post', '/messages', { text: 'Dobrý den' }],
    }
    const stoppedBy = async blocks => {
      const restriction = await restrict(blocks)
      const stopped = []
      for (const [name, way] of Object.entries(ways))
        if ((await tries(...way)) === 'restricted') stopped.push(name)
      await lift(restriction)
      return stopped.join(' ')
    }
    expect(await stoppedBy('all')).toBe(
      'pay payAll plan move account preview withdraw close rename'
    )
    expect(await stoppedBy('withdrawals')).toBe(
      'move account preview withdraw close'
    )
    expect(await stoppedBy('deposits')).toBe('pay payAll plan move close')
  })

  it('queues transfers, skips instalments and refunds an open checkout, until it is lifted', async () => {
    const { client, goal, symbol, staff, restrict, lift } = await fundedSaver()
    const money = { goalId: goal.id, amountCzk: 700, method: 'card' }
    const weekly = { ...money, frequency: 'weekly', dayOfPeriod: 3 }
    const { body: plan } = await client.post(
      '/recurring-plans',
      weekly,
      await client.confirmed()
    )
    await box.play(`payments/${plan.id}`, { outcome: 'paid' })
    const { body: checkout } = await client.post('/payments', money)
    const restriction = await restrict('deposits')
    await box.play(`payments/${checkout.id}`, { outcome: 'paid' })
    expect(
      await box.play('transfers', { variableSymbol: symbol, amountCzk: 900 })
    ).toMatchObject({ status: 'queued', reason: 'restricted' })
    const [queued] = await staff.queued(symbol)
    const assign = () =>
      staff.decide(queued, 'assign', { variableSymbol: symbol })
    expect((await assign()).body.code).toBe('restricted')
    await box.advance(1)
    const payments = async () =>
      (await client.get('/payments')).body.items.map(each => each.status)
    expect(await payments()).toEqual(['refunded', 'paid'])
    expect((await client.get('/under-way')).body.items).toMatchObject([
      { kind: 'restriction' },
      { kind: 'transfer', why: 'not_now' },
    ])

    await lift(restriction)
    expect((await lift(restriction)).status).toBe(409)
    expect((await assign()).status).toBe(204)
    await box.advance(7)
    expect(await payments()).toEqual(['paid', 'paid', 'refunded', 'paid'])
  })

  it('undoes a payment file that nobody has yet, and names one that is at the bank', async () => {
    const [one, two] = [await fundedSaver(), await fundedSaver()]
    const { staff } = one
    const asked = [
      await one.withdraw({ amountCzk: 1000 }),
      await two.withdraw({ amountCzk: 2000 }),
    ]
    await box.advance(1)
    for (const { id } of asked)
      await staff.post(`/staff/withdrawals/${id}/approve`)
    const file = async () => (await staff.post('/staff/payment-files', {})).body
    const download = ({ id }) => staff.get(`/staff/payment-files/${id}/content`)
    const first = await file()
    const frozen = await one.restrict('all')
    expect((await download(first)).status).toBe(404)
    expect(await one.tries('post', `/withdrawals/${asked[0].id}/cancel`)).toBe(
      'restricted'
    )

    const second = await file()
    expect(await filedFor(staff, one.client.id)).toEqual([])
    expect((await download(second)).status).toBe(200)
    const late = await two.restrict('withdrawals')
    expect(late.filesAtBank).toEqual([second.number])
    expect((await download(second)).body.code).toBe('payout_held')

    await box.play('payouts', {})
    expect(await one.status(asked[0])).toBe('approved')
    await one.lift(frozen)
    await box.play('payouts', {})
    expect(await one.status(asked[0])).toBe('paid')
  })

  it('keeps only its amount, which a bailiff is then paid', async () => {
    const saver = await fundedSaver()
    const { client, goal, staff, restrict, withdraw } = saver
    const terms = { cause: 'distraint', amountCzk: '30 000' }
    expect((await restrict('all', terms)).field).toBe('amountCzk')
    const { id } = await restrict('withdrawals', terms)
    expect((await restrict('withdrawals', terms)).id).toBe(id)
    expect((await withdraw({ amountCzk: 20_001 })).message).toMatch(/20,000/)
    expect((await withdraw({ all: true })).code).toBe('restricted')
    const own = await withdraw({ amountCzk: 15_000 })

    const force = amountCzk =>
      staff.post(`/staff/restrictions/${id}/payouts`, {
        ...{ goalId: goal.id, amountCzk, name: 'Exekutorský úřad' },
        ...{ iban: BAILIFF, variableSymbol: '2027 15', note: 'Order 15' },
      })
    expect((await force(30_001)).body.field).toBe('amountCzk')
    const { body: forced } = await force(10_000)
    expect((await force(10_000)).status).toBe(409)
    expect(await saver.tries('post', `/withdrawals/${forced.id}/cancel`)).toBe(
      'not_cancellable'
    )
    await box.advance(1)
    await box.play('payouts', {})
    expect(await saver.status(own)).toBe('paid')
    expect(await filedFor(staff, client.id)).toContainEqual(
      expect.objectContaining({
        ...{ name: 'Exekutorský úřad', iban: BAILIFF, status: 'paid' },
        ...{ variableSymbol: '202715', amount: '10000.00' },
      })
    )
    const told = (await client.get(`/transactions/${forced.id}`)).raw.toString()
    expect(told).toContain("A bailiff's order")
    expect(told).not.toContain('You asked')
    const { items } = (await client.get('/notices')).body
    expect(items.filter(each => each.link.id === forced.id)).toMatchObject([
      { kind: 'payout_forced' },
    ])
    expect(
      (await staff.get(`/staff/clients/${client.id}/restrictions`)).body.items
    ).toMatchObject([{ remainingCzk: '20000.00' }])
  })

  it("pays an heir only with a colleague, and never to the client's account", async () => {
    const saver = await fundedSaver()
    const { client, goal, staff, restrict } = saver
    const payout = { goalId: goal.id, all: true, name: 'Dědic', note: 'Estate' }
    const force = ({ id }) =>
      staff.post(`/staff/restrictions/${id}/payouts`, { ...payout, iban: HEIR })
    expect((await force(await restrict('all'))).body.code).toBe('no_recipient')
    const colleague = await box.staff('operator')
    const agreed = async ({ status, body }) => {
      expect(status).toBe(202)
      const path = `/staff/proposals/${body.proposalId}/approve`
      expect((await staff.post(path)).status).toBe(403)
      expect((await colleague.post(path)).status).toBeLessThan(300)
    }
    await agreed(await force(await restrict('all', { cause: 'death' })))
    await box.advance(1)
    await box.play('payouts', {})
    const [paid] = await filedFor(staff, client.id)
    expect(paid).toMatchObject({ iban: HEIR, status: 'paid' })

    const { date } = (await client.get('/transactions')).body.items[0]
    const amount = Math.round(paid.amount * 100)
    await staff.statement([{ date, amount, symbol: '77', reversal: true }], {
      opening: null,
    })
    const [bounce] = await staff.queued('77')
    await agreed(await staff.decide(bounce, 'book', { originalId: paid.id }))
    await box.play('payouts', {})
    expect(await filedFor(staff, client.id)).toHaveLength(1)
    await agreed(
      await staff.post(`/staff/forced-payouts/${paid.id}/account`, {
        iban: BAILIFF,
      })
    )
    await box.play('payouts', {})
    expect((await filedFor(staff, client.id)).map(each => each.iban)).toEqual(
      expect.arrayContaining([HEIR, BAILIFF])
    )
    expect(await saver.status(paid)).toBe('paid')
    expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
  })
})
