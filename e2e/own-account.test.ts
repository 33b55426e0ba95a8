import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'

import { unzipSync } from 'fflate'
import { expect, onTestFinished, test } from 'vitest'

import { useApp } from './support/app.ts'
import { openPage, settled } from './support/browser.ts'
import { cutOff } from './support/checks.ts'
import { button, fillIn, seen, told } from './support/controls.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')

const codeFor = async email =>
  (await app.sandbox.get(`/sandbox/outbox?to=${email}`)).items[0].code

async function expectUsable(page) {
  await settled(page)
  expect(await app.violations(page)).toEqual([])
  expect(await cutOff(page)).toEqual([])
}

async function openConsole(path: string) {
  const page = await app.open(path, { width: 1280 })
  await button(page, 'Enter without a password').click()
  await page.getByText('Staff console').waitFor({ state: 'hidden' })
  return page
}

const confirm = (page, { password }) => fillIn(page, { Password: password })
const inDialog = (page, name) => button(page.getByRole('dialog'), name).click()

test('she accepts the documents, changes her details, and is answered by staff', async () => {
  const client = await app.sandbox.newClient()
  expect((await client.get('/under-way')).items).toEqual([])
  const staff = await openConsole('/admin/documents')
  const [chooser] = await Promise.all([
    staff.waitForEvent('filechooser'),
    button(staff, 'Upload: Terms').click(),
  ])
  await chooser.setFiles({
    name: 'terms.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7\n%%EOF'),
  })
  await inDialog(staff, 'Publish')
  await seen(staff, 'Announced')
  await expectUsable(staff)

  const page = await app.open('/', { client })
  await button(page, /Please read our documents/).click()
  await seen(page, 'Version 2, from 3 Feb 2027')
  await expectUsable(page)
  await button(page, 'I accept').click()
  await told(page, 'Thank you.')

  await page.goto('/settings/details')
  await button(page, /^E-mail/).click()
  await fillIn(page, { 'New e-mail': 'moved@example.com' })
  await confirm(page, client)
  await seen(page, 'We have written to moved@example.com')
  await fillIn(page, {
    'Code from the e-mail': await codeFor('moved@example.com'),
  })
  await told(page, 'You now sign in with your new e-mail.')
  await button(page, /^Full name/).click()
  await page.getByLabel('Expiry date', { exact: true }).fill('2035-05-01')
  await fillIn(page, {
    'Full name': 'Jana Nová',
    'ID card or passport number': '209876543',
  })
  await confirm(page, client)
  await seen(page, 'We are checking the ID in the name of Jana Nová.')
  await expectUsable(page)
  await staff.goto(`/admin/verification/${client.id}`)
  await seen(staff, '209876543')
  await button(staff, 'Approve').click()
  await inDialog(staff, 'Approve')
  await told(staff, 'Approved.')

  await page.goto('/help')
  await button(page, 'How do I complain?').click()
  await seen(page, 'we answer within 30 days')
  await page.keyboard.press('Escape')
  await button(page, 'Write to us').click()
  await page.getByLabel('Your message').fill('<b>Too slow</b>')
  await page.getByRole('switch', { name: 'This is a complaint' }).click()
  await button(page, 'Send').click()
  await seen(page, 'Complaint 1/2027, to be answered by 3 Feb 2027')
  await expectUsable(page)
  await staff.goto('/admin/messages')
  await button(staff, /^Open$/).click()
  await seen(staff, '<b>Too slow</b>')
  await button(staff, 'Reply').click()
  await staff.getByLabel('Answer', { exact: true }).fill('We are sorry.')
  await staff.getByRole('switch', { name: 'This settles' }).click()
  await inDialog(staff, 'Send')
  await seen(staff, 'Nobody is waiting for an answer.')
  await page.goto('/')
  const read = page.waitForResponse('**/messages/read')
  await button(page, /You have a message from us/).click()
  await seen(page, 'We are sorry.')
  await read
  const { items } = await client.get('/under-way')
  expect(items).toEqual([])
})

test('a newcomer sees what she accepts, takes her data, and closes her account', async () => {
  const newcomer = { email: 'new@example.com', password: 'a long walk' }
  const page = await app.open('/register')
  await page.getByLabel('E-mail', { exact: true }).fill(newcomer.email)
  await button(page, 'Price list').click()
  await page.waitForURL('**/documents/*')
  await page.goBack()
  await expectUsable(page)
  await fillIn(page, { Password: newcomer.password, Phone: '601123456' })
  await seen(page, newcomer.email)
  const code = await codeFor(newcomer.email)
  await fillIn(page, { 'Verification code': code })
  await page.waitForURL('**/identity')

  await page.goto('/settings/data')
  await button(page, 'Download the ZIP').click()
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    confirm(page, newcomer),
  ])
  expect(Object.keys(unzipSync(await readFile(await download.path())))).toEqual(
    expect.arrayContaining(['my-data.json', 'documents/price-list-v1.pdf'])
  )

  await page.goto('/settings/closure')
  await expectUsable(page)
  await button(page, 'Close the account').click()
  await confirm(page, newcomer)
  await told(page, 'Your account is closed.')
  const login = await page.request.post('/api/auth/login', { data: newcomer })
  expect(login.status()).toBe(401)
})

test('a passkey signs in and confirms a withdrawal, but not from another origin or once removed', async () => {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(10_000)
  const home = app.sandbox.url.replace('127.0.0.1', 'localhost')
  const browser = (await app.open('/api/health')).context().browser()
  const page = await openPage(browser, `${home}/settings`, { client })
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('WebAuthn.enable')
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  })
  const toggle = page.getByRole('switch', { name: 'Fingerprint or face' })
  async function turnOn() {
    await toggle.click()
    await confirm(page, client)
    await told(page, 'Biometrics are on.')
  }
  async function signOutAndUsePasskey() {
    await page.goto('/settings')
    await button(page, /^Sign out$/).click()
    const signedOut = page.waitForResponse('**/auth/logout')
    await inDialog(page, 'Sign out')
    await signedOut
    await page.goto('/sign-in')
    await button(page, 'Use fingerprint or face').click()
  }
  await turnOn()
  await signOutAndUsePasskey()
  await seen(page, 'Střecha')

  await page.goto(`/goals/${goal.id}/withdraw`)
  await fillIn(page, { 'Amount from Střecha': '1500' })
  await button(page, 'Confirm and withdraw').click()
  await seen(page, 'Your money is on its way')
  expect((await client.get('/withdrawals')).items).toHaveLength(1)

  // Another port of the same host may use the passkey, so only the server can refuse it.
  const other = createServer((_, reply) => reply.end('Elsewhere'))
  onTestFinished(() => void other.close())
  await once(other.listen(0, '127.0.0.1'), 'listening')
  async function proofFrom(origin: string) {
    const options = await app.sandbox.post('/auth/passkeys/challenge')
    await page.goto(`${origin}/api/health`)
    return page.evaluate(async json => {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(json)
      return (await navigator.credentials.get({ publicKey })).toJSON()
    }, options)
  }
  const logIn = proof => app.sandbox.post('/auth/passkeys/login', proof)
  const foreign = await proofFrom(`http://localhost:${other.address().port}`)
  await expect(logIn(foreign)).rejects.toThrow('passkey_refused')
  const own = await proofFrom(home)
  expect((await logIn(own)).email).toBe(client.email)
  await expect(logIn(own)).rejects.toThrow('passkey_refused')

  await page.goto('/settings/sign-ins')
  await expectUsable(page)
  await button(page, /^Sign out: /)
    .first()
    .click()
  await told(page, 'That device is signed out.')
  await button(page, /^Remove: /).click()
  await told(page, 'That passkey no longer works.')
  await expect(logIn(await proofFrom(home))).rejects.toThrow('passkey_refused')

  await page.goto('/settings')
  await turnOn()
  await client.post('/auth/password', {
    currentPassword: client.password,
    newPassword: 'a brand new one',
  })
  await expect(logIn(await proofFrom(home))).rejects.toThrow('passkey_refused')
})
