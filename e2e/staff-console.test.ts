import { readFile } from 'node:fs/promises'

import { expect, it } from 'vitest'

import { useApp } from './support/app.ts'
import { settled } from './support/browser.ts'
import { cutOff } from './support/checks.ts'
import { button, seen, told } from './support/controls.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')

async function enter(path: string, width = 1280) {
  const page = await app.open(path, { width })
  await page.getByRole('button', { name: 'Enter without a password' }).click()
  await page.getByText('Staff console').waitFor({ state: 'hidden' })
  await settled(page)
  return page
}

it('refuses a wrong sign-in, and keeps a right one until signing out', async () => {
  const page = await app.open('/admin/audit', { width: 1280 })
  await page.getByLabel('Work e-mail').fill('nobody@example.com')
  await page.getByLabel('Password', { exact: true }).fill('guess')
  await page.getByLabel('Code from').fill('123456')
  await page.keyboard.press('Enter')
  await page.getByText('Each code works only once').waitFor()
  expect(await app.violations(page)).toEqual([])

  await page.getByRole('button', { name: 'Enter without a password' }).click()
  await page.getByText('Signed in').first().waitFor()
  await page.reload()
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByText('Staff console').waitFor()
  await page.reload()
  await page.getByText('Staff console').waitFor()
})

it("downloads the day's tickets, and halts trading for a reason", async () => {
  await (await app.sandbox.newClient()).newGoal(10_000)
  await app.sandbox.advance(1)
  const page = await enter('/admin/tickets')
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download CSV' }).click(),
  ])
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^tradeOn,isin,.*\n2027-01-04,\w+,\w+,buy,\d+,/
  )
  expect(await app.violations(page)).toEqual([])
  await page.getByRole('link', { name: 'House' }).click()
  await page.getByText('Worth at the latest prices').waitFor()

  await page.getByRole('link', { name: 'Today' }).click()
  await page.getByRole('button', { name: 'Halt' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Halt' }).click()
  await page.getByText('Give a reason.').waitFor()
  await page.getByLabel('Reason').fill('A price looks wrong')
  await page.keyboard.press('Enter')
  await page.getByRole('button', { name: 'Resume' }).waitFor()
  await page.getByRole('link', { name: 'Audit trail' }).click()
  await page.getByText('Reason: A price looks wrong').waitFor()
})

it('schedules a fee and saves the threshold on a narrow window', async () => {
  const page = await enter('/admin', 390)
  await page.getByRole('button', { name: 'Menu' }).click()
  await page.getByRole('button', { name: 'Settings' }).click()
  await page.getByLabel('New yearly rate').fill('0,79 %')
  await page.getByLabel('Starts on').fill('2027-03-01')
  const schedule = { name: 'Schedule the change' }
  await page.getByRole('button', schedule).click()
  await page.getByRole('dialog').getByRole('button', schedule).click()
  await page.getByRole('button', { name: 'Call off' }).waitFor()
  await page.getByText('0.79% a year', { exact: true }).waitFor()

  const drift = page.getByLabel('Largest drift allowed')
  await drift.fill('50')
  await page.keyboard.press('Enter')
  await page.getByText('Enter a value from 1 % to 25 %.').waitFor()
  await button(page, 'Menu').click()
  await button(page, 'Funds').click()
  await button(page, 'Stay').click()
  await drift.fill('4,5')
  await page.keyboard.press('Enter')
  await told(page, 'Saved.')
  await page.reload()
  expect(await drift.inputValue()).toBe('4.5')
  expect(await cutOff(page)).toEqual([])
  expect(await app.violations(page)).toEqual([])
})

it('gives an open item an address, guards a draft and marks what is overdue', async () => {
  const { id } = await app.sandbox.newClient({ kycStatus: 'pending_review' })
  await app.sandbox.advance(2)
  const page = await enter('/admin/today')
  await page.getByRole('link', { name: /Verification.*overdue/ }).click()
  await page.getByRole('row', { name: /Overdue/ }).waitFor()
  await button(page, 'Review').click()
  await page.waitForURL(`**/admin/verification/${id}`)
  await page.goBack()
  await button(page, 'Review').waitFor()
  await page.goForward()
  await page.reload()

  await button(page, 'Reject').click()
  await page.getByLabel('Reason for the client').fill('Unreadable')
  for (const leave of [
    () => page.keyboard.press('Escape'),
    () => page.goBack(),
  ]) {
    await leave()
    await button(page, 'Stay').click()
    await button(page, 'Stay').waitFor({ state: 'detached' })
  }
  await page.getByLabel('Reason for the client').press('Enter')
  await page.waitForURL('**/admin/verification')

  await page.goto(`${app.sandbox.url}/admin/clients/${id}`)
  await page.getByRole('radio', { name: 'Audit trail' }).click()
  await seen(page, 'Reason: Unreadable')
  expect(await page.getByText('Signed in').count()).toBe(0)
  expect(await app.violations(page)).toEqual([])
})

// Last, since a second account makes every later action wait.
it('lets an action wait for a colleague, and shows an auditor no controls', async () => {
  await app.sandbox.post('/sandbox/staff', { email: 'colleague@example.com' })
  const page = await enter('/admin/settings')
  async function propose(day: string) {
    await page.getByLabel('New yearly rate').fill('0,5')
    await page.getByLabel('Starts on').fill(day)
    await button(page, 'Schedule the change').click()
    await button(page.getByRole('dialog'), 'Schedule the change').click()
    await seen(page, 'Nothing has happened yet')
    await button(page, 'Open the proposal').click()
    await seen(page, 'This proposal is yours')
  }
  await propose('2027-08-01')
  await button(page, 'Approve as the colleague').click()
  await told(page, 'The proposal has been approved')
  await page.getByRole('link', { name: 'Settings' }).click()
  await propose('2027-09-01')

  await button(page, 'Sign out').click()
  await button(page, 'Enter as a second member').click()
  await page.getByRole('link', { name: /Proposals.*1/ }).click()
  await page
    .getByRole('link', { name: 'Change the yearly fee' })
    .first()
    .click()
  await seen(page, 'The fee will be')
  expect(await app.violations(page)).toEqual([])
  await button(page, 'Decline').click()
  await page.getByRole('dialog').getByLabel('Reason').fill('Too early')
  await page.keyboard.press('Enter')
  await told(page, 'The proposal has been declined')

  await app.sandbox.post('/sandbox/staff', {
    email: 'colleague@example.com',
    role: 'auditor',
  })
  await page.goto(`${app.sandbox.url}/admin/settings`)
  await seen(page, 'Auditor, read only')
  await seen(page, '0.5% a year')
  expect(
    await button(page.getByRole('main'), /Save|Schedule|Call off/).count()
  ).toBe(0)
  expect(await page.getByRole('link', { name: 'Import' }).count()).toBe(0)
})
