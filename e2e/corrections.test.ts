import { expect, it } from 'vitest'

import { useApp } from './support/app.ts'
import { cutOff } from './support/checks.ts'
import { button, told } from './support/controls.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')

it('corrects a close from its dry run, records a merger, and shows the saver both', async () => {
  const client = await app.sandbox.newClient()
  await client.newGoal(100_000)
  await app.sandbox.advance(2)
  const page = await app.open('/admin/corrections', { width: 1280 })
  await button(page, 'Enter without a password').click()
  const dialog = page.getByRole('dialog')
  const choose = (group: string, name: string) =>
    dialog
      .getByRole('radiogroup', { name: group })
      .getByRole('radio', { name })
      .click()

  await button(page, 'Correct a close').click()
  await button(page, 'Try it').click()
  await page.getByText('Choose one.').waitFor()
  await choose('Fund', 'SXR8')
  await dialog.getByLabel('Day').fill('2027-01-04')
  await dialog.getByLabel('Right close').fill('108,5')
  await dialog.getByLabel('Reason').fill('The file was wrong')
  expect(await app.violations(page)).toEqual([])
  await page.keyboard.press('Enter')
  await page.getByText('Lost (goals: 1)').waitFor()
  await page.getByText('Nothing has been corrected yet.').waitFor()
  expect(await app.violations(page)).toEqual([])
  await button(page, 'Make the correction').click()
  await dialog.getByRole('button', { name: 'Make the correction' }).click()
  await page.getByRole('row', { name: /from 100.* to 108\.5.*Done/ }).waitFor()

  await button(page, 'Record a merger or new ISIN').click()
  await choose('Fund', 'SXR8')
  await choose('Successor', 'EUNK')
  await dialog.getByLabel('Day').fill('2027-01-06')
  await dialog.getByLabel('New units').fill('1')
  await dialog.getByLabel('Reason').fill("The manager's notice")
  await page.keyboard.press('Enter')
  await told(page, 'The event is recorded')
  await app.sandbox.advance(1)

  const saver = await app.open('/activity', { client, width: 390 })
  await saver.getByText('Fund exchange').waitFor()
  await saver.getByTestId('sum-2027-01').getByText('Corrections').waitFor()
  await saver
    .getByTestId('transaction')
    .filter({ hasText: 'Correction' })
    .click()
  await saver.getByText(/the right one was 108\.50.*We took back/).waitFor()
  expect(await cutOff(saver)).toEqual([])
})
