import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { cutOff } from './support/checks.ts'
import { told } from './support/controls.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })
const dialog = (page: Page) => page.getByRole('dialog')

async function openConsole(path: string) {
  const page = await app.open(`/admin/${path}`, { width: 1280 })
  await button(page, 'Enter without a password').click()
  return page
}

test('a saver reads why her goal was rebalanced, and what the switches will do', async () => {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(80_000, {
    brake: true,
    landing: true,
    targetDate: '2032-06-01',
  })
  await app.sandbox.advance(1)
  await app.sandbox.post('/sandbox/market', { assetClass: 'bond', factor: 0.4 })
  await app.sandbox.advance(2)
  const page = await app.open(`/goals/${goal.id}`, { client })

  await page.getByText('Last checked on 6 January 2027').waitFor()
  await page.getByText('Nothing needs doing').waitFor()
  await page
    .getByText('On 1 June 2030 we raise the part in plain crowns to a third')
    .waitFor()
  await button(page, /^Back to your mix/).click()
  await dialog(page)
    .getByText(/^Shares had grown to 63% of this goal, so we sold/)
    .waitFor()
  await dialog(page)
    .getByRole('img', { name: /from 38% to 30%/ })
    .waitFor()
  expect(await app.violations(page)).toEqual([])
  expect(await cutOff(page)).toEqual([])
  await page.keyboard.press('Escape')
  await dialog(page).waitFor({ state: 'detached' })

  await client.patch(`/goals/${goal.id}`, { brake: false })
  await app.sandbox.post('/sandbox/market', {
    assetClass: 'equity',
    factor: 1.3,
  })
  await app.sandbox.advance(1)
  await page.goto(app.sandbox.url)
  await page.getByText(goal.name).first().click()
  await page
    .getByText(
      /make up 57% of the goal, against the planned 50%. But the gap is spread/
    )
    .waitFor()
  await button(page, /^Back to your mix/).click()
  await dialog(page).waitFor()
  await page.evaluate('history.back()')
  await dialog(page).waitFor({ state: 'detached' })
  await page.waitForURL(/goals/)
})

test('staff withdraw a fund, then try and publish the proposal', async () => {
  await (await app.sandbox.newClient()).newGoal(10_000, { riskLevel: 4 })
  const page = await openConsole('funds')
  await page
    .getByRole('row', { name: /SXR8/ })
    .getByRole('button', { name: 'Unapprove' })
    .click()
  await page.getByLabel('Reason').fill('No longer registered')
  await page.keyboard.press('Enter')
  await page.getByText('Not approved').waitFor()
  await button(page, 'Edit: VGEA').click()
  await page.getByLabel('Yearly cost (TER)').fill('0,06')
  await page.keyboard.press('Enter')
  await page.getByRole('row', { name: /VGEA.*0\.06%/ }).waitFor()

  await page.goto(`${app.sandbox.url}/admin/models`)
  await button(page, 'See proposal: Classic, risk 4').click()
  await page.getByLabel('Weight of SGAS').fill('40')
  await page.getByText('Total 98%').waitFor()
  await page.getByRole('link', { name: 'Funds' }).click()
  await button(page, 'Stay').click()
  expect(page.url()).toMatch(/admin\/models\/classic-4-proposal$/)
  expect(await button(page, 'Start the dry run').isDisabled()).toBe(true)
  await button(page, 'Add a fund').click()
  await button(page, /IUSN/).click()
  await page.getByLabel('Weight of IUSN').fill('2')
  await button(page, 'Start the dry run').click()
  await page.getByText('Goals that would trade: 1 of 1.').waitFor()
  await page.getByRole('row', { name: /SGAS.*4,000\.00/ }).waitFor()
  expect(await app.violations(page)).toEqual([])
  await button(page, 'Publish').click()
  await dialog(page).getByRole('button', { name: 'Publish' }).click()
  await page.getByRole('row', { name: /^Risk 4.*v2 from.*In force/ }).waitFor()

  await button(page, 'Edit: Classic, risk 4').click()
  await button(page, 'Start the dry run').click()
  await button(page, 'Publish').click()
  await dialog(page).getByRole('button', { name: 'Publish' }).click()
  await told(page, 'Nothing changed.')
})

// The first test has left shares at 130.00, on 8 January.
test('staff record a held close as a split', async () => {
  await app.sandbox.post('/sandbox/advance', { minutes: 9 * 60 })
  const { accessToken } = await app.sandbox.post('/sandbox/staff')
  await fetch(`${app.sandbox.url}/api/staff/imports/prices`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'text/csv',
    },
    body: 'date,isin,close,currency\n2027-01-08,IE00B4L5Y983,32.60,EUR',
  })
  const page = await openConsole('today')
  await page.getByRole('row', { name: /EUNL.*Held$/ }).waitFor()
  await page.getByRole('link', { name: 'Held prices' }).click()
  await button(page, 'Split').click()
  await page.getByLabel('Units after').fill('2')
  await page.keyboard.press('Enter')
  await dialog(page).getByText('the close would be about 65.00').waitFor()
  await page.getByLabel('Units after').fill('4')
  await page.keyboard.press('Enter')
  await page.getByText('No price is held').waitFor()
})

test('staff announce a small split', async () => {
  const page = await openConsole('funds')
  await button(page, 'Split: IUSN').click()
  await page.getByLabel('First trading day after the split').fill('2027-02-01')
  await button(page, 'Announce').click()
  await page.getByRole('row', { name: /IUSN.*Split expected on/ }).waitFor()
})
