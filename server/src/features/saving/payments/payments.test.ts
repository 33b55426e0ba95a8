import { SignJWT } from 'jose'
import { pino } from 'pino'
import { describe, expect, test } from 'vitest'

import { makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { verifyBooks } from '../../books/verify.ts'
import { sign } from './messages.ts'

const logged: string[] = []
const box = useSandbox({
  log: pino({ level: 'trace' }, { write: line => void logged.push(line) }),
})

async function saver(traits = {}) {
  const client = await box.client(traits)
  const goal = await makeGoal(box, client)
  const pay = (amountCzk, method = 'card', headers = {}) =>
    client.post('/payments', { goalId: goal.id, method, amountCzk }, headers)
  const get = async path => (await client.get(path)).body
  return {
    ...client,
    goal,
    pay,
    open: async (amount, method?) => (await pay(amount, method)).body,
    payment: ({ id }) => get(`/payments/${id}`),
    detail: () => get(`/goals/${goal.id}`),
    orders: async () => (await get(`/goals/${goal.id}/orders`)).items,
    rows: (table: 'movements' | 'ledger' | 'notices' | 'payments') =>
      box.ctx.db
        .selectFrom(table)
        .selectAll()
        .where('userId', '=', client.id)
        .execute(),
  }
}

const answer = ({ id }, outcome) => box.play(`payments/${id}`, { outcome })
const wait = minutes => box.play('advance', { minutes })
const postCallback = (message, method = 'card') =>
  box.api.post(`/payments/callback/${method}`, { message })
const signed = claims => sign(box.ctx.config.checkouts.card, 'callback', claims)
const pathOf = url => url.slice(url.indexOf('/api') + 4)

describe('acceptance', () => {
  test('1: a payment of 99 is rejected', async () => {
    const eva = await saver()
    const { status, body } = await eva.pay(99)
    expect(status).toBe(400)
    expect(body.message).toContain('minimum 100 CZK')
    expect(await eva.rows('payments')).toEqual([])
  })

  test('2: an unverified client gets no payment and no bank details', async () => {
    const eva = await saver({ kycStatus: 'pending_review' })
    for (const method of ['card', 'pay_later', 'bank_order']) {
      const { status, body } = await eva.pay(1000, method)
      expect([status, body.code]).toEqual([403, 'kyc_not_approved'])
    }
    expect(await eva.rows('payments')).toEqual([])
  })

  test('3: a paid card orders funds by the weights of the model', async () => {
    const eva = await saver()
    const payment = await eva.open(1000)
    expect(await eva.orders()).toEqual([])
    await answer(payment, 'paid')
    expect((await eva.payment(payment)).status).toBe('paid')
    const draft = { name: 'Střecha', type: 'other', riskLevel: 3 }
    const { allocation } = (await eva.post('/goals/preview', draft)).body
    const bought = (await eva.orders()).map(order => [
      order.isin,
      order.side,
      order.amountCzk,
    ])
    expect(bought.toSorted()).toEqual(
      allocation
        .map(({ isin, weight }) => [isin, 'buy', (weight * 1000).toFixed(2)])
        .toSorted()
    )
  })

  test('4: a refused pay-later fails, orders nothing and shows in the timeline', async () => {
    const eva = await saver()
    const payment = await eva.open(1000, 'pay_later')
    await answer(payment, 'failed')
    await answer(payment, 'failed')
    expect(await eva.payment(payment)).toMatchObject({
      status: 'failed',
      failure: 'refused',
    })
    expect(await eva.orders()).toEqual([])
    expect(await eva.rows('ledger')).toEqual([])
    expect(await eva.rows('movements')).toMatchObject([
      { id: payment.id, type: 'deposit', status: 'failed' },
    ])
    expect(await eva.rows('notices')).toMatchObject([
      { kind: 'payment_failed' },
    ])
  })

  test('5: a transfer with the symbol of a bank order pays it', async () => {
    const eva = await saver()
    const order = await eva.open(500, 'bank_order')
    expect(order).toMatchObject({
      accountNumber: '123/0100',
      variableSymbol: eva.goal.variableSymbol,
      qrPayload: `SPD*1.0*ACC:${order.account}*AM:500.00*CC:CZK*X-VS:${order.variableSymbol}*MSG:VKLAD`,
    })
    const { variableSymbol } = order
    await box.play('transfers', { variableSymbol, amountCzk: 500, bankId: '1' })
    expect((await eva.payment(order)).status).toBe('paid')
    expect(await eva.rows('movements')).toMatchObject([{ id: order.id }])
  })
})

describe('amounts', () => {
  test('are read as people type them', async () => {
    const eva = await saver()
    for (const typed of ['1 500', '1500 Kč', '1 500,00', '1500.00', 1500])
      expect((await eva.open(typed)).amountCzk).toBe('1500.00')
  })

  test('are whole crowns from 100 to 1,000,000, and never guessed', async () => {
    const eva = await saver()
    for (const typed of ['150,50', 150.5, '1.500', '1,500', 1_000_001, -500])
      expect((await eva.pay(typed)).body.field).toBe('amountCzk')
    for (const limit of [100, 1_000_000])
      expect((await eva.pay(limit)).status).toBe(201)
  })

  test('the same key makes one payment, and is 409 with another amount', async () => {
    const eva = await saver()
    const key = { 'idempotency-key': 'one' }
    const first = await eva.pay(1000, 'card', key)
    expect((await eva.pay(1000, 'card', key)).body).toEqual(first.body)
    expect((await eva.pay(2000, 'card', key)).status).toBe(409)
    expect(await eva.rows('payments')).toHaveLength(1)
  })
})

describe('callbacks', () => {
  test('paid, paid, failed credits once', async () => {
    const eva = await saver()
    const payment = await eva.open(1000)
    for (const outcome of ['pending', 'paid', 'paid', 'failed', 'pending'])
      await answer(payment, outcome)
    expect((await eva.payment(payment)).status).toBe('paid')
    expect((await eva.detail()).valueCzk).toBe('1000.00')
    expect(await eva.rows('notices')).toHaveLength(1)
  })

  test('only one signed for this amount and method counts', async () => {
    const eva = await saver()
    const payment = await eva.open(1000)
    const claims = { outcome: 'paid', paymentId: payment.id, amountCzk: 1000 }
    const otherKey = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience('callback')
      .sign(Buffer.alloc(32))
    const ownLink = new URL(payment.checkoutUrl).searchParams.get('message')
    for (const message of [otherKey, ownLink, 'paid'])
      expect((await postCallback(message)).status).toBe(401)
    const less = await signed({ ...claims, amountCzk: 100 })
    expect((await postCallback(less)).body.code).toBe('amount_mismatch')
    const right = await signed(claims)
    expect((await postCallback(right, 'pay_later')).status).toBe(404)
    expect((await eva.payment(payment)).status).toBe('pending')
    expect((await postCallback(right)).body).toEqual({ status: 'paid' })
  })

  test('a card number reaches neither the database nor the log', async () => {
    const eva = await saver()
    const { id: paymentId } = await eva.open(1000)
    const number = '4242424242424242'
    const claims = { outcome: 'paid', paymentId, amountCzk: 1000, number }
    const asRef = await signed({ ...claims, providerRef: number })
    expect((await postCallback(asRef)).body.field).toBe('providerRef')
    expect((await postCallback(await signed(claims))).status).toBe(200)
    const [row] = await eva.rows('payments')
    expect([...Object.values(row), ...logged].join()).not.toContain(number)
  })

  test('an invested payment cannot be called refunded', async () => {
    const eva = await saver()
    const payment = await eva.open(1000)
    await answer(payment, 'paid')
    await expect(answer(payment, 'refunded')).rejects.toThrow(
      'already_invested'
    )
  })
})

describe('the 30 minutes', () => {
  test('end a checkout, but never a bank order', async () => {
    const eva = await saver()
    const [card, order] = [
      await eva.open(1000),
      await eva.open(500, 'bank_order'),
    ]
    await wait(29)
    expect((await eva.payment(card)).status).toBe('pending')
    await wait(2)
    expect(await eva.rows('movements')).toMatchObject([{ status: 'failed' }])
    expect(await eva.payment(card)).toMatchObject({ failure: 'expired' })
    expect((await eva.payment(order)).status).toBe('pending')
    expect((await eva.detail()).valueCzk).toBe('0.00')
  })

  test('hold even when the job has not run', async () => {
    const eva = await saver()
    const [paid, polled] = [await eva.open(1000), await eva.open(200)]
    await box.clock.moveTo(new Date(+box.clock.now() + 31 * 60_000))
    expect(await answer(paid, 'paid')).toEqual({ status: 'failed' })
    expect((await eva.payment(polled)).status).toBe('failed')
    await wait(1)
    expect((await eva.payment(paid)).status).toBe('refunded')
    expect(await eva.orders()).toEqual([])
  })

  test('money paid after them waits for staff until the refund is confirmed', async () => {
    const [eva, staff] = [await saver(), await box.staff()]
    const queue = async () => (await staff.get('/staff/late-payments')).body
    await box.play('provider', { refunds: 'pending' })
    const payment = await eva.open(1000)
    await wait(31)
    await answer(payment, 'paid')
    await wait(1)
    expect(await eva.payment(payment)).toMatchObject({ owedBack: true })
    expect((await queue()).items).toMatchObject([
      {
        id: payment.id,
        amountCzk: '1000.00',
        refundAskedAt: expect.any(String),
      },
    ])

    await box.play('provider', {})
    const refund = () => staff.post(`/staff/late-payments/${payment.id}/refund`)
    expect((await refund()).status).toBe(204)
    expect((await refund()).status).toBe(409)
    await answer(payment, 'paid')
    expect((await eva.payment(payment)).status).toBe('refunded')
    expect((await queue()).items).toEqual([])
    expect(await eva.rows('ledger')).toEqual([])
  })
})

describe('goals', () => {
  test("another client's goal and payment are not found", async () => {
    const [eva, jan] = [await saver(), await saver()]
    const asked = { goalId: eva.goal.id, method: 'card', amountCzk: 100 }
    expect((await jan.post('/payments', asked)).status).toBe(404)
    expect((await jan.payment(await eva.open(100))).code).toBe('not_found')
    expect((await jan.get('/payments')).body.items).toEqual([])
  })

  test('a closing goal refuses new payments and credits an open checkout', async () => {
    const eva = await saver()
    await answer(await eva.open(1000), 'paid')
    const open = await eva.open(500)
    const all = { goalId: eva.goal.id, all: true }
    await eva.post('/withdrawals', all, await eva.confirmed())
    expect((await eva.pay(100)).body.code).toBe('goal_closed')
    await answer(open, 'paid')
    await box.advance(1)
    await box.play('payouts', {})
    expect((await eva.get('/withdrawals')).body.items).toMatchObject([
      { status: 'paid', amountCzk: '1500.00' },
    ])
    expect((await eva.pay(100)).body.code).toBe('goal_closed')
  })
})

describe("the sandbox's checkout page", () => {
  const submit = (url, choice) =>
    box.api.post(pathOf(url), `answer=${choice}`, {
      'content-type': 'application/x-www-form-urlencoded',
    })

  test('has no script and no field, pays, and then has ended', async () => {
    const eva = await saver()
    const payment = await eva.open(1500)
    const visit = async () =>
      (await box.api.get(pathOf(payment.checkoutUrl))).body
    expect(await visit()).toContain('Pay 1,500')
    expect(await visit()).not.toMatch(/<script|<input/)
    expect((await eva.payment(payment)).status).toBe('pending')
    const { headers } = await submit(payment.checkoutUrl, 'paid')
    expect(headers.location).toBe(`http://localhost/payments/${payment.id}`)
    expect((await eva.payment(payment)).status).toBe('paid')
    expect(await visit()).toContain('has ended')
  })

  test('returns only to the web app or to the phone app', async () => {
    const eva = await saver()
    const asked = { goalId: eva.goal.id, method: 'card', amountCzk: 100 }
    const open = returnTo => eva.post('/payments', { ...asked, returnTo })
    expect((await open('https://example.com')).status).toBe(400)
    const { id, checkoutUrl } = (await open('app')).body
    const { headers } = await submit(checkoutUrl, 'pending')
    expect(headers.location).toBe(`autoinvest://payments/${id}`)
    expect((await submit(`${checkoutUrl}x`, 'paid')).status).toBe(400)
    expect((await eva.payment({ id })).status).toBe('pending')
  })
})

test('the books verify after all of it', async () => {
  expect((await verifyBooks(box.ctx.db)).differences).toEqual([])
})
