import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { settled } from './support/browser.ts'
import { countBytes, cutOff, enlargeText } from './support/checks.ts'
import { button, told } from './support/controls.ts'

const app = useApp('--now', '2027-03-01T09:00:00Z')

const balance = (page: Page) => page.getByTestId('balance')
const showsBalance = (page: Page, amount: string | RegExp) =>
  balance(page).filter({ hasText: amount }).waitFor()

async function fundedDashboard(visit = {}, days = 0) {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(5000)
  await app.sandbox.advance(days)
  const page = await app.open('/', { client, ...visit })
  await balance(page).waitFor()
  return { client, goal, page }
}

test('acceptance 12: pulling to refresh updates the value and the "as of" time', async () => {
  const { goal, page } = await fundedDashboard()
  expect(await page.getByTestId('as-of').innerText()).toMatch(/2027 10:0\d/)
  await app.sandbox.post('/sandbox/advance', { minutes: 120 })
  await app.sandbox.payIn(goal, 700)

  const finger = await page.context().newCDPSession(page)
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', y?: number) =>
    finger.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: y ? [{ x: 200, y }] : [],
    })
  await touch('touchStart', 130)
  for (const y of [170, 230, 290, 350]) await touch('touchMove', y)
  await touch('touchEnd')

  await showsBalance(page, '5,700.00')
  expect(await page.getByTestId('as-of').innerText()).toMatch(/2027 12:0\d/)
})

test('a pull that ends before the page has drawn it still refreshes', async () => {
  const { goal, page } = await fundedDashboard()
  await settled(page)
  await app.sandbox.payIn(goal, 700)

  await balance(page).evaluate(target => {
    const finger = { touchstart: 130, touchmove: 350, touchend: 350 }
    for (const [type, clientY] of Object.entries(finger)) {
      const changedTouches = [new Touch({ identifier: 1, target, clientY })]
      const touches = type === 'touchend' ? [] : changedTouches
      target.dispatchEvent(
        new TouchEvent(type, { bubbles: true, touches, changedTouches })
      )
    }
  })

  await showsBalance(page, '5,700.00')
})

test('acceptance 10: offline, the cached dashboard shows with its label and Invest is disabled', async () => {
  const { goal, page } = await fundedDashboard()
  await page.evaluate('navigator.serviceWorker.ready')
  await settled(page)
  const label = page.getByText(/^Offline, as of 1\sMar\s2027 \d\d:\d\d$/)

  await page.context().setOffline(true)
  await label.waitFor()
  await page.reload()

  await label.waitFor()
  await showsBalance(page, '5,000.00')
  expect(await button(page, 'Invest').isDisabled()).toBe(true)

  await app.sandbox.payIn(goal, 100)
  await page.context().setOffline(false)
  await showsBalance(page, '5,100.00')
  expect(await button(page, 'Invest').isEnabled()).toBe(true)
})

test('a server error keeps the dashboard, and its toast tries again', async () => {
  const { goal, page } = await fundedDashboard({ width: 1280 })
  await app.sandbox.payIn(goal, 300)
  // Every read fails, since the deposit's notice causes another.
  await page.route('**/api/dashboard*', route => route.fulfill({ status: 500 }))

  await button(page, 'Refresh').click()
  await page.getByText('Something went wrong on our side').waitFor()
  expect(await balance(page).innerText()).toContain('5,000.00')

  await page.unrouteAll({ behavior: 'wait' })
  await button(page, 'Try again').click()
  await showsBalance(page, '5,300.00')
})

test('a fall gets a calming word, and no -100% once all is withdrawn', async () => {
  const { client, page } = await fundedDashboard()
  async function show(balance) {
    const json = { ...(await client.get('/dashboard')), ...balance }
    await page.route('**/api/dashboard*', route => route.fulfill({ json }))
    await button(page, 'Refresh').click()
  }
  await show({ valueCzk: '4500.00', gainCzk: '-500.00', gainPercent: '-10.00' })
  await page.getByText(/^Falls are part of investing/).waitFor()
  await page.getByText(/10(\.00)?%/).waitFor()

  await show({
    valueCzk: '51.00',
    netDepositsCzk: '180.00',
    gainCzk: '-129.00',
    gainPercent: '-71.67',
    yearlyReturn: '-0.0258',
  })
  await page.getByText(/measured against 180\sKč: deposits less with/).waitFor()
  await button(page, /^Yearly return −2\.6% a year/).click()
  await page.getByText(/^A savings account would need/).waitFor()

  await show({
    valueCzk: '0.00',
    netDepositsCzk: '500.00',
    gainCzk: '-500.00',
    gainPercent: '-100.00',
  })
  await showsBalance(page, /^0\.00/)
  await page.getByText('Total withdrawn').waitFor()
  expect(await page.getByText(/−100(\.00)?%|^Falls are/).count()).toBe(0)
})

test('the dashboard and all its words come with the first script', async () => {
  const client = await app.sandbox.newClient()
  await client.newGoal(0, { targetAmount: 9000, targetDate: '2037-01-06' })
  const page = await app.open('/', { client })
  await page.route(/_expo.*\/(?!index-|__expo-)[^/]+$/, route => route.abort())
  await page.reload()

  await button(page, /By 6\sJan.*0% of 9,000.*Waiting for a first/).waitFor()
  await button(page, /^Notices/).waitFor()
})

test('a new visitor fetches at most 400 kB gzip to see Welcome', async () => {
  const page = await app.open('/api/health')
  const kilobytes = countBytes(page)

  await page.goto('/')
  await settled(page)

  expect(await kilobytes('gzip')).toBeGreaterThan(200)
  expect(await kilobytes('gzip')).toBeLessThanOrEqual(400)
})

test('old prices are flagged with their date', async () => {
  const { client, page } = await fundedDashboard()
  const json = {
    ...(await client.get('/dashboard')),
    stale: true,
    pricesAsOf: '2027-02-19',
  }
  await page.route('**/api/dashboard*', route => route.fulfill({ json }))

  await button(page, 'Refresh').click()

  await page.getByText(/out of date.*19\sFeb\s2027/).waitFor()
})

test('the chart changes its range, and reads the day under the mouse', async () => {
  const { page } = await fundedDashboard({ width: 1280 }, 40)
  const chart = page.getByRole('img', { name: /^Chart of the value/ })
  expect(await chart.getAttribute('aria-label')).toMatch(
    /from 5,000\sKč on 1\sMar/
  )

  await page.getByTestId('value-chart').hover({ position: { x: 1, y: 50 } })
  await page.getByText(/^1\sMarch\s2027$/).waitFor()
  expect(await balance(page).innerText()).toContain('5,000.00')

  await page.getByRole('radio', { name: /^1M/ }).click()
  await page.getByText('Gain in the last month').waitFor()
  expect(await chart.getAttribute('aria-label')).toMatch(/on 10\sMar/)
  expect(await app.violations(page)).toEqual([])
})

test("a phone's first screen shows two goals, and the balance folds into the header", async () => {
  const client = await app.sandbox.newClient()
  const target = { targetAmount: 90_000, targetDate: '2037-01-06' }
  for (const crowns of [5000, 3000, 2000]) await client.newGoal(crowns, target)
  await app.sandbox.advance(3)
  const page = await app.open('/', { client })
  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await settled(page)

  const second = page.getByTestId('goal-card').nth(1).getByText('Střecha')
  const { y, height } = await second.boundingBox()
  expect(y + height).toBeLessThan(
    (await page.getByRole('tablist').boundingBox()).y
  )

  const total = await balance(page).innerText()
  await page.getByText('Euros earning interest').scrollIntoViewIfNeeded()
  await page.getByText(total).nth(1).waitFor()
})

test('screens have addresses, and Back and reload keep to them', async () => {
  const { goal, page } = await fundedDashboard({ width: 1280 })
  const heading = (name: string) =>
    page.getByRole('heading', { name, level: 1 }).waitFor()

  await page.getByText(goal.name).click()
  await page.waitForURL(`**/goals/${goal.id}`)
  await page.reload()
  await heading(goal.name)
  await page.waitForFunction(
    title => document.title === title,
    `${goal.name} · Automatic Investing`
  )

  await page.getByRole('link', { name: 'Settings' }).click()
  await page.waitForURL('**/settings')
  await page.getByRole('link', { name: 'Activity' }).click()
  await page.waitForURL('**/activity')
  await page.goBack()
  await heading('Settings')
  expect(
    await page.evaluate('JSON.stringify(localStorage) + document.cookie')
  ).not.toMatch(/token/i)
})

test('a link opened while signed out is followed after signing in with Enter', async () => {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal()
  const page = await app.open(`/goals/${goal.id}`, { width: 1280 })

  await page
    .locator('[autocomplete=email], [autocomplete=username]')
    .fill(client.email)
  await page.locator('[autocomplete=current-password]').fill(client.password)
  await page.keyboard.press('Enter')

  await page.getByRole('heading', { name: goal.name, level: 1 }).waitFor()
  await button(page, 'Back').click()
  await balance(page).waitFor()
})

test('Welcome, an empty dashboard and a full one pass axe, and fit 320 px also with doubled text', async () => {
  const narrow = { width: 320, height: 568, language: 'cs' } as const
  const pages = [
    await app.open('/', narrow),
    await app.open('/', {
      ...narrow,
      client: await app.sandbox.newClient({ kycStatus: 'pending_review' }),
    }),
    (await fundedDashboard(narrow, 3)).page,
  ]
  for (const page of pages) {
    await settled(page)
    expect(await cutOff(page)).toEqual([])
    expect(await app.violations(page)).toEqual([])
    await enlargeText(page)
    expect(await cutOff(page)).toEqual([])
  }
})

test("the sandbox's panel shows the mailed code", async () => {
  const email = 'newcomer@example.com'
  await app.sandbox.post('/auth/register', {
    email,
    password: 'a long enough password',
    phone: '+420601234567',
  })
  const { items } = await app.sandbox.get(`/sandbox/outbox?to=${email}`)
  const page = await app.open('/')

  await page.getByRole('button', { name: /^Sandbox/ }).click()

  await page.getByText(items[0].code, { exact: true }).waitFor()
  await page.getByText(/^Prices here are simulated/).waitFor()
})

test("the sandbox's panel plays staff, the bank and time", async () => {
  const client = await app.sandbox.newClient({ kycStatus: 'pending_review' })
  const goal = await client.newGoal()
  const page = await app.open('/', { client })
  await page.getByRole('button', { name: /^Sandbox/ }).click()
  const press = async (name: string, outcome: string) => {
    await button(page, name).click()
    await told(page, outcome)
  }

  await press('Approve', 'The check is approved')
  await client.post('/payments', {
    goalId: goal.id,
    method: 'bank_order',
    amountCzk: 900,
  })
  await press('A day', 'It is now')
  await press('Send', 'The transfer has arrived in your goal')
  const { password } = client
  const { confirmation } = await client.post('/auth/confirm', { password })
  await client.post(
    '/withdrawals',
    { goalId: goal.id, amountCzk: 400 },
    { 'X-Confirmation': confirmation }
  )
  const again = await client.post('/auth/confirm', { password })
  await client.post(
    '/recurring-plans',
    {
      goalId: goal.id,
      amountCzk: 300,
      frequency: 'monthly',
      dayOfPeriod: 20,
      method: 'standing_order',
    },
    { 'X-Confirmation': again.confirmation }
  )
  await press('A month', 'It is now')
  await press('Pay out withdrawals', '1 withdrawal was paid')
  expect(await app.violations(page)).toEqual([])

  await page.keyboard.press('Escape')
  await page.getByText('Total withdrawn').waitFor()
  expect(await client.get('/dashboard')).toMatchObject({
    depositedCzk: '1200.00',
  })
})

test('outside a sandbox there is no banner', async () => {
  const page = await app.open('/')
  await page.route('**/api/health', route =>
    route.fulfill({ json: { mode: 'production' } })
  )
  await page.reload()
  await settled(page)
  expect(await page.getByText(/^Sandbox/).count()).toBe(0)
})
