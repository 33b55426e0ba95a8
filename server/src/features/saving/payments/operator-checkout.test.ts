import { createHmac } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'

import { afterAll, beforeAll, expect, test } from 'vitest'

import { makeGoal } from '../../../../test/funded-goal.ts'
import { useSandbox } from '../../../../test/sandbox.ts'

// A checkout on loopback that shares no code with ours, as the docs describe it.
const SECRET = 'a secret that the operator and we share'
const box = useSandbox()
const received = []
let answerWith = 202

const encode = value => Buffer.from(JSON.stringify(value)).toString('base64url')
const mac = text =>
  createHmac('sha256', SECRET).update(text).digest('base64url')

function read(message) {
  const [header, claims, signature] = message.split('.')
  expect(signature).toBe(mac(`${header}.${claims}`))
  return JSON.parse(Buffer.from(claims, 'base64url').toString())
}

function callBack({ callbackUrl, paymentId, amountCzk }, outcome) {
  const claims = { aud: 'callback', outcome, paymentId, amountCzk }
  const text = `${encode({ alg: 'HS256' })}.${encode({ ...claims, providerRef: 'op-1' })}`
  const path = new URL(callbackUrl).pathname.replace('/api', '')
  return box.api.post(path, { message: `${text}.${mac(text)}` })
}

const checkout = createServer(async (request, response) => {
  received.push(read(((await json(request)) as { message }).message))
  response.writeHead(answerWith).end()
})

const offer = checkouts =>
  Object.defineProperties(box.ctx.config, {
    checkouts: { value: checkouts },
    standInCheckout: { value: undefined },
  })

beforeAll(async () => {
  await once(checkout.listen(0, '127.0.0.1'), 'listening')
  const { port } = checkout.address() as AddressInfo
  offer({
    card: { url: `http://127.0.0.1:${port}/pay?shop=1`, secret: SECRET },
  })
})
afterAll(() => void checkout.close())

async function saver() {
  const client = await box.client()
  const { id: goalId } = await makeGoal(box, client)
  return {
    ...client,
    goalId,
    pay: method => client.post('/payments', { goalId, method, amountCzk: 700 }),
    latest: async () => (await client.get('/payments')).body.items[0],
  }
}

const wait = minutes => box.play('advance', { minutes })

test('a late payment is asked back until the checkout accepts, and refunded once it confirms', async () => {
  const eva = await saver()
  const link = new URL((await eva.pay('card')).body.checkoutUrl)
  const visit = read(link.searchParams.get('message'))
  expect(link.searchParams.get('shop')).toBe('1')
  expect(visit).toMatchObject({ aud: 'checkout', action: 'pay' })

  await wait(31)
  expect((await callBack(visit, 'paid')).body).toEqual({ status: 'failed' })
  answerWith = 503
  await wait(1)
  await wait(1)
  expect(received).toHaveLength(1)
  answerWith = 202
  await wait(5)
  await wait(10)
  const refund = { action: 'refund', providerRef: 'op-1', amountCzk: '700.00' }
  expect(received).toMatchObject([refund, refund])
  expect(await eva.latest()).toMatchObject({ status: 'failed', owedBack: true })
  await callBack(received.splice(0)[0], 'refunded')
  expect((await eva.latest()).status).toBe('refunded')
})

test("a plan's charge is pending until its callback, and keeps its id after a restore", async () => {
  const eva = await saver()
  const terms = { frequency: 'weekly', dayOfPeriod: 2, method: 'card' }
  const { body: plan } = await eva.post(
    '/recurring-plans',
    { goalId: eva.goalId, amountCzk: 300, ...terms },
    await eva.confirmed()
  )
  await box.clock.moveTo(new Date('2027-01-05T08:00:00Z'))
  await wait(0)
  expect(received).toMatchObject([{ action: 'charge', planId: plan.id }])
  expect((await eva.latest()).status).toBe('pending')

  // As after restoring a backup that was made before the charge.
  const { db } = box.ctx
  await db.deleteFrom('payments').where('planId', '=', plan.id).execute()
  const { nextRunAt } = plan
  await db.updateTable('recurringPlans').set({ nextRunAt }).execute()
  await box.advance(0)
  expect(received[1].paymentId).toBe(received[0].paymentId)
  await callBack(received[0], 'paid')
  expect((await eva.latest()).status).toBe('paid')
})

test('a method is offered only once its checkout is configured', async () => {
  const eva = await saver()
  const methods = async () => (await eva.get('/payment-options')).body.methods
  expect((await eva.get('/payment-options')).body).toMatchObject({
    methods: ['card', 'bank_order'],
    minInvestmentCzk: '100.00',
  })
  expect((await eva.pay('pay_later')).body.code).toBe('method_not_offered')
  offer({})
  expect(await methods()).toEqual(['bank_order'])
  expect((await eva.pay('card')).body.code).toBe('method_not_offered')
  expect((await eva.pay('bank_order')).status).toBe(201)
})
