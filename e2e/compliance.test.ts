import { expect, it } from 'vitest'

import { useApp } from './support/app.ts'
import { cutOff } from './support/checks.ts'
import { button, told } from './support/controls.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')

it('restricts a client from her alert, pays a bailiff, and tells her only neutral words', async () => {
  const client = await app.sandbox.newClient({ declared: false })
  await client.newGoal(300_000)
  await app.sandbox.advance(1)
  const page = await app.open('/admin/alerts', { width: 1280 })
  await button(page, 'Enter without a password').click()
  const dialog = page.getByRole('dialog')
  await page.getByText('Large deposits and no declaration').waitFor()
  await page.getByRole('link', { name: 'Zkušební Klient' }).click()

  await button(page, 'Restrict the account').click()
  await dialog.getByRole('radio', { name: 'Distraint' }).click()
  await dialog.getByLabel('Only this amount').fill('40 000')
  await dialog.getByText('The client never sees this text.').waitFor()
  expect(await app.violations(page)).toEqual([])
  await dialog.getByLabel('Note').fill('Case 15 EX 77/27')
  await page.keyboard.press('Enter')
  await told(page, 'The account is restricted')
  await button(page, 'Pay the bailiff').click()
  await dialog.getByLabel('Amount').fill('15000')
  await dialog.getByLabel('Payee', { exact: true }).fill('Exekutorský úřad')
  await dialog.getByLabel("Payee's account").fill('123/0100')
  await dialog.getByLabel('The order or decision').fill('Order of 4 January')
  await page.keyboard.press('Enter')
  await page.getByText(/25,000.* must stay in her goals/).waitFor()
  await page.getByRole('radio', { name: 'Movements' }).click()
  await page.getByRole('row', { name: /Withdrawal.*15,000/ }).waitFor()
  expect(await app.violations(page)).toEqual([])

  const saver = await app.open('/', { client, width: 1280 })
  await saver.getByText('Some features are not available now').waitFor()
  await saver.getByText('Please answer four questions').click()
  await saver.setViewportSize({ width: 390, height: 844 })
  await button(saver, 'Save').click()
  await saver.getByText('Choose an answer.').first().waitFor()
  for (const name of ['Another', 'In Czechia only', 'No', 'Earlier savings'])
    await saver.getByRole('radio', { name, exact: true }).click()
  await saver.getByLabel('Countries of which').fill('Slovensko')
  expect([await app.violations(saver), await cutOff(saver)]).toEqual([[], []])
  await button(saver, 'Save').click()
  await told(saver, 'Thank you')
  await page.reload()
  await page.getByText('The client made the declaration.').waitFor()
  await page.getByText('Slovensko').waitFor()
})
