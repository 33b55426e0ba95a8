import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { settled } from './support/browser.ts'
import { cutOff, enlargeText } from './support/checks.ts'
import { button, fillIn, seen, told } from './support/controls.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')

const mailTo = async ({ email }) =>
  (await app.sandbox.get(`/sandbox/outbox?to=${email}`)).items[0]

async function expectUsable(page) {
  await settled(page)
  expect(await app.violations(page)).toEqual([])
  expect(await cutOff(page)).toEqual([])
}

test('a forgotten password is reset by its link, and the lock says when to try again', async () => {
  const client = await app.sandbox.newClient()
  const page = await app.open('/sign-in', { width: 320 })
  await fillIn(page, { 'E-mail': client.email, Password: 'wrong' })
  await seen(page, 'The e-mail or password is not right.')
  await expectUsable(page)
  for (let i = 0; i < 4; i++)
    await page.request.post('/api/auth/login', {
      data: { email: client.email, password: 'wrong' },
    })
  await fillIn(page, { Password: client.password })
  await seen(page, 'Try again in 15 min')

  await button(page, 'I forgot my password').click()
  await seen(page, 'we will send you a link')
  await page.waitForURL('**/forgot-password')
  const email = page.getByRole('textbox', { name: 'E-mail' })
  expect(await email.inputValue()).toBe(client.email)
  await email.press('Enter')
  await seen(page, 'the link is on its way')
  await expectUsable(page)
  const { link } = await mailTo(client)
  await page.goto('/reset-password#token=old')
  await fillIn(page, { 'New password': 'a brand new one' })
  await button(page, 'Get a new link').waitFor()
  await expectUsable(page)
  await page.goto(link)
  await button(page, 'Get a new link').waitFor({ state: 'hidden' })
  await fillIn(page, { 'New password': 'a brand new one' })
  await told(page, 'Your password is set.')
  await fillIn(page, { 'E-mail': client.email, Password: 'a brand new one' })
  await seen(page, 'Create your first goal')
  expect(
    await page.evaluate('document.cookie + JSON.stringify(localStorage)')
  ).not.toMatch(/refresh=|eyJ/)

  await page.goto(link)
  await fillIn(page, { 'New password': 'yet another one' })
  await button(page, 'Get a new link').waitFor()
})

test("the ready-made client's sign-in gives the fixed token", async () => {
  const printed = /Ready-made client: (\S+) \/ (\S+)/
  await expect.poll(app.sandbox.output).toMatch(printed)
  const [, email, password] = printed.exec(app.sandbox.output())
  expect(
    await app.sandbox.post('/auth/login', { email, password })
  ).toMatchObject({ accessToken: 'stand-in' })
})

test('staff reject an identity, the saver sees why and tries again, and staff approve', async () => {
  const client = await app.sandbox.newClient({ kycStatus: 'pending_review' })
  const staff = await app.open('/admin/verification', { width: 1280 })
  await button(staff, 'Enter without a password').click()
  await button(staff, 'Review').click()
  await seen(staff, '900101/0018')
  await expectUsable(staff)
  await button(staff, 'Reject').click()
  await fillIn(staff, { 'Reason for the client': 'The ID has expired.' })
  await seen(staff, 'Nobody is waiting')

  const page = await app.open('/', { client, width: 320 })
  await seen(page, 'The ID has expired.')
  await button(page, /We could not verify your identity/).click()
  await fillIn(page, {
    'Birth number': '900101/0018',
    'ID card or passport number': '207654321',
    'Your bank account': '19-2000145398/0800',
  })
  await seen(page, 'This account number is not valid.')
  await expectUsable(page)
  await fillIn(page, { 'Your bank account': '19-2000145399/0800' })
  await seen(page, 'We are verifying your identity')

  await button(staff, 'Refresh').click()
  await button(staff, 'Review').click()
  await seen(staff, '207654321')
  await button(staff, 'Approve').click()
  await button(staff.getByRole('dialog'), 'Approve').click()
  await seen(staff, 'Nobody is waiting')
  await staff.goto('/admin/clients')
  await fillIn(staff, { 'Find a client': client.email })
  await staff.getByRole('row', { name: /Zkušební Klient.*Verified/ }).waitFor()
  await expectUsable(staff)

  await page.goto('/')
  await button(page, 'Notices, some are new').click()
  await seen(page, 'Your identity is verified')
  await expectUsable(page)
})

test('settings show and change the bank account behind the password, and keep the other choices', async () => {
  const client = await app.sandbox.newClient()
  await client.patch('/me', { locale: 'en' })
  const page = await app.open('/settings', { client, width: 320 })
  await expectUsable(page)
  await button(page, /Account for withdrawals/).click()
  await button(page, 'Show the whole number').click()
  await fillIn(page, { Password: 'wrong' })
  await seen(page, 'The password is not right.')
  expect(await app.violations(page)).toEqual([])
  await fillIn(page, { Password: client.password })
  await seen(page, 'CZ65 0800 0000 1920 0014 5399')
  await button(page, 'Change the account').click()
  await fillIn(page, { 'New bank account': '124/0100' })
  await seen(page, 'This account number is not valid.')
  await fillIn(page, { 'New bank account': '123/0100' })
  await fillIn(page, { Password: client.password })
  await seen(page, 'CZ•• •••• 0123 takes over')
  await expectUsable(page)
  await button(page, 'Cancel the change').click()
  await told(page, 'No change is waiting now.')
  expect((await client.get('/bank-account')).change).toBeNull()

  await page.goto('/settings/notifications')
  await seen(page, 'Only while the phone app is open.')
  await page
    .getByRole('switch', { name: 'A statement or a note on tax is ready' })
    .click()
  await expect
    .poll(() => client.get('/notices/preferences'))
    .toMatchObject({ statements: false })
  await expectUsable(page)

  await page.goto('/fees')
  await seen(page, '0.99% a year')
  await expectUsable(page)

  await page.goto('/settings')
  await button(page, /Language/).click()
  await page.getByRole('radio', { name: 'Čeština' }).click()
  await expect.poll(() => client.get('/me')).toMatchObject({ locale: 'cs' })
  await button(page, 'Změna hesla').click()
  await fillIn(page, {
    'Současné heslo': client.password,
    'Nové heslo': 'short',
  })
  await seen(page, 'Zvolte heslo o nejméně 8 znacích.')
  await expectUsable(page)
  await fillIn(page, { 'Nové heslo': 'a brand new one' })
  await told(page, 'Heslo je změněné.')
})

test("the language is the account's, and the next saver finds nothing of the last one's", async () => {
  const [first, second] = [
    await app.sandbox.newClient(),
    await app.sandbox.newClient(),
  ]
  await first.newGoal(500)
  await second.newGoal(700)
  await second.patch('/me', { locale: 'en' })
  const page = await app.open('/', { client: first })
  const tab = await page.context().newPage()
  await tab.goto('/activity?q=secret')
  await settled(tab)
  await page.goto('/activity?q=secret')
  await settled(page)
  await page.getByText('Settings').click()
  await button(page, /Language/).click()
  await page.getByRole('radio', { name: 'Čeština' }).click()
  await expect
    .poll(() => first.get('/me'))
    .toMatchObject({ locale: 'cs', localeChosen: true })
  await seen(tab, 'Nastavení')

  // Another device's choice is followed, and not overwritten.
  await first.patch('/me', { locale: 'en' })
  await page.reload()
  await button(page, /Language/).click()
  expect((await first.get('/me')).locale).toBe('en')
  await page.getByRole('radio', { name: 'Čeština' }).click()

  await button(page, 'Odhlásit se').click()
  await button(page.getByRole('dialog'), 'Odhlásit se').click()
  await tab.waitForURL(url => url.pathname === '/')
  await button(page, 'Přihlásit se').click()
  await fillIn(page, { 'E-mail': second.email, Heslo: second.password })
  await seen(page, 'Settings')
  expect((await second.get('/me')).locale).toBe('en')
  for (let steps = 0; steps < 2; steps++) {
    await page.goBack()
    await settled(page)
    expect(page.url() + (await page.content())).not.toContain('secret')
  }
})

test('nothing is cut off at 320 px with the text doubled', async () => {
  const client = await app.sandbox.newClient({ kycStatus: 'rejected' })
  const guest = await app.open('/', { width: 320, language: 'cs' })
  const page = await app.open('/', { client, width: 320, language: 'cs' })
  for (const [visitor, paths] of [
    [guest, ['register', 'sign-in', 'fees']],
    [
      page,
      [
        'identity',
        'settings',
        'settings/notifications',
        'settings/bank-account',
      ],
    ],
  ] as const) {
    for (const path of paths) {
      await visitor.goto(`/${path}`)
      await settled(visitor)
      await enlargeText(visitor)
      expect(await cutOff(visitor), path).toEqual([])
    }
  }

  await guest.setViewportSize({ width: 320, height: 568 })
  await guest.goto('/reset-password#token=old')
  await fillIn(guest, { 'Nové heslo': 'a brand new one' })
  await seen(guest, 'Tento odkaz vypršel')
  await enlargeText(guest)
  const { y, height } = await button(guest, 'Uložit heslo').boundingBox()
  expect(y + height).toBeLessThan(568)
})

test('signing out offline empties the device and the other tabs, and ends the cookie on reconnecting', async () => {
  const client = await app.sandbox.newClient()
  await client.newGoal(4321)
  const page = await app.open('/', { client })
  await seen(page, '4,321')
  await page.getByText('Settings').click()
  await settled(page)
  const browser = page.context()
  const other = await browser.newPage()
  await other.goto('/')
  await seen(other, '4,321')

  await page.route('**/api/**', route => route.abort())
  await other.route('**/api/**', route => route.abort())
  await button(page, 'Sign out').click()
  await button(page.getByRole('dialog'), 'Sign out').click()
  await button(page, 'Sign in').waitFor()
  await button(other, 'Sign in').waitFor()
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toMatch(
    /4321|saver-/
  )
  expect(await browser.cookies()).toHaveLength(1)

  await page.unrouteAll()
  await page.reload()
  await expect.poll(() => browser.cookies()).toEqual([])
})
