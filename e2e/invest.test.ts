import jsQR from 'jsqr'
import { PNG } from 'pngjs'
import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { cutOff } from './support/checks.ts'
import { told } from './support/controls.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')

async function openInvest(traits = {}, visit = {}) {
  const client = await app.sandbox.newClient(traits)
  const goal = await client.newGoal()
  const page = await app.open(`/invest?goalId=${goal.id}`, { client, ...visit })
  const list = async path => (await client.get(path)).items
  return {
    page,
    goal,
    client,
    amount: page.getByLabel('Amount for Střecha'),
    button: name => page.getByRole('button', { name, exact: true }),
    choose: name => page.getByRole('radio', { name }).click(),
    payments: () => list('/payments'),
    orders: () => list(`/goals/${goal.id}/orders`),
  }
}

test('acceptance 1: with 99 CZK, Pay is disabled and the minimum is shown', async () => {
  const { page, amount, button, payments } = await openInvest()
  await button('9').click()
  await button('9').click()
  expect(await amount.inputValue()).toBe('99')
  await page.getByText('minimum 100 CZK').waitFor()
  expect(await button('Pay by card').isDisabled()).toBe(true)
  await amount.press('Enter')

  await amount.fill('150,50')
  await page.getByText('Enter whole crowns only.').waitFor()
  await amount.fill('1 500 Kč')
  await expect.poll(() => button('Pay by card').isEnabled()).toBe(true)
  expect(await app.violations(page)).toEqual([])

  await page.context().setOffline(true)
  await page.getByText('You are offline.').waitFor()
  expect(await button('Pay by card').isDisabled()).toBe(true)
  expect(await payments()).toEqual([])
})

test('acceptance 2: a client who is not verified sees a waiting banner and makes no payment', async () => {
  const { page, amount, button, payments } = await openInvest({
    kycStatus: 'pending_review',
  })
  await amount.fill('1000')
  await amount.press('Enter')
  await page
    .getByRole('status')
    .getByText(/identity/)
    .first()
    .waitFor()
  expect(await button('Pay by card').isDisabled()).toBe(true)
  expect(await payments()).toEqual([])
})

test('acceptance 3: 1,000 CZK by card is paid and buys the model', async () => {
  const { page, goal, client, amount, button, ...server } = await openInvest()
  await amount.fill('1000')
  await amount.press('Enter')
  await button('Pay 1,000 Kč').click()
  await page.getByText('We have received 1,000 Kč').waitFor()
  expect(await app.violations(page)).toEqual([])

  expect(await server.payments()).toMatchObject([{ status: 'paid' }])
  const { target } = await client.get(`/goals/${goal.id}`)
  const bought = (await server.orders()).map(
    ({ side, isin, amountCzk }) => `${side} ${isin} ${amountCzk}`
  )
  expect(bought.toSorted()).toEqual(
    target
      .map(({ isin, weight }) => `buy ${isin} ${(weight * 1000).toFixed(2)}`)
      .toSorted()
  )
})

test('acceptance 4: a refused pay-later fails, orders nothing and shows an error', async () => {
  const { page, amount, button, choose, payments, orders } = await openInvest()
  await amount.fill('1000')
  await choose('Pay later')
  await page.getByText('Paying later is borrowing').waitFor()
  const [key, bar] = await Promise.all([
    button('0').boundingBox(),
    button('Pay later').boundingBox(),
  ])
  expect(key.y + key.height).toBeLessThan(bar.y - 12)
  await button('Pay later').click()
  await button('Refuse the payment').click()
  await page
    .getByRole('alert')
    .getByText('Paying later was not approved')
    .waitFor()
  expect(await payments()).toMatchObject([{ status: 'failed' }])
  expect(await orders()).toEqual([])
  await button('Try again').click()
  expect(await amount.inputValue()).toBe('1 000')
})

test('acceptance 5: a transfer of 500 CZK by the QR code is paid and appears in Activity', async () => {
  const { page, goal, amount, button, choose, payments } = await openInvest(
    {},
    { theme: 'dark', width: 320 }
  )
  await amount.fill('500')
  await choose('Bank order')
  expect(await cutOff(page)).toEqual([])
  await button('Pay by bank order').click()
  await page.getByText(goal.variableSymbol).waitFor()

  const { data, width, height } = PNG.sync.read(await page.screenshot())
  const code = jsQR(new Uint8ClampedArray(data), width, height).data
  const read = Object.fromEntries(code.split('*').map(pair => pair.split(':')))
  expect(read).toMatchObject({
    ACC: 'CZ7801000000000000000123',
    AM: '500.00',
    CC: 'CZK',
    'X-VS': goal.variableSymbol,
  })
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await button('Copy: Account number').click()
  await told(page, 'Copied')
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('123/0100')
  expect(await cutOff(page)).toEqual([])
  expect(await app.violations(page)).toEqual([])

  await app.sandbox.payIn({ variableSymbol: read['X-VS'] }, Number(read.AM))
  await page.reload()
  await page.getByText('We have received 500 Kč').waitFor()
  expect(await payments()).toMatchObject([{ status: 'paid' }])
  await page.goto('/activity')
  await page.getByRole('button', { name: /Deposit.*500/s }).waitFor()
})

test('a bank order is found again, warns before its goal is deleted, and then has no QR code', async () => {
  const { page, goal, amount, button, choose } = await openInvest()
  await amount.fill('500')
  await choose('Bank order')
  await button('Pay by bank order').click()
  await button('Done').click()
  await page
    .getByText('We expect your transfer of 500 Kč')
    .locator('visible=true')
    .click()
  await page.getByRole('img', { name: 'QR payment code' }).waitFor()
  const order = page.url()
  await button('Done').click()

  await page.getByRole('button', { name: /^Delete/ }).click()
  const dialog = page.getByRole('dialog')
  await dialog.getByText('still expects your bank transfer (500 Kč)').waitFor()
  await dialog.getByRole('button', { name: /^Delete/ }).click()
  await told(page, 'The goal')
  await app.sandbox.payIn(goal, 500)
  await page.goto(order)
  await page.getByText('Please do not send this money').waitFor()
  await button('Go to my goals').click()
  await page.getByText('Your transfer of 500 Kč waits with us').click()
  await dialog.getByText('It is safe.').waitFor()
  expect(await app.violations(page)).toEqual([])
})

test('a payment with no answer is polled after the app is closed, and fails after 30 minutes', async () => {
  const { page, amount, button } = await openInvest()
  await amount.fill('700')
  await button('Pay by card').click()
  await button('Leave without an answer').click()
  await page.getByText('Waiting for your payment').waitFor()

  const context = page.context()
  await page.close()
  const reopened = await context.newPage()
  const polled = reopened.waitForResponse(/api\/payments\//)
  await reopened.goto('/')
  await polled
  await app.sandbox.post('/sandbox/advance', { minutes: 31 })
  await told(reopened, 'Your payment of 700\u00a0Kč did not go through')
})

test('staff ask again for a late payment, which leaves their list once it is refunded', async () => {
  const { post } = app.sandbox
  const client = await app.sandbox.newClient()
  const { id: goalId } = await client.newGoal()
  const asked = { goalId, method: 'card', amountCzk: 800 }
  const { id } = await client.post('/payments', asked)
  await post('/sandbox/provider', { refunds: 'pending' })
  await post('/sandbox/advance', { minutes: 31 })
  await post(`/sandbox/payments/${id}`, { outcome: 'paid' })
  await post('/sandbox/advance', { minutes: 1 })
  await post('/sandbox/provider')

  const page = await app.open('/admin/late-payments', { width: 1280 })
  await page.getByRole('button', { name: 'Enter without a password' }).click()
  await page.getByText(client.email).waitFor()
  expect(await app.violations(page)).toEqual([])
  const ask = { name: 'Ask again' }
  await page.getByRole('button', ask).click()
  await page.getByRole('dialog').getByRole('button', ask).click()
  await page.getByText('No payment waits for a refund').waitFor()
  expect((await client.get(`/payments/${id}`)).status).toBe('refunded')
})
