import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'

const app = useApp('--now', '2027-03-08T08:00:00Z')

test('a full goal offers its surplus on Home, and an alert can be dismissed', async () => {
  const client = await app.sandbox.newClient()
  await client.newGoal(50_000, { name: 'Rezerva', targetAmount: 20_000 })
  await client.newGoal(10_000, {
    name: 'Byt',
    targetAmount: 30_000,
    targetDate: '2028-03-01',
  })
  // A whole week, so that the next test's prices move on trading days too.
  await app.sandbox.advance(7)
  const page = await app.open('/', { client })
  const alert = page.getByText('“Rezerva” has reached its target').first()
  await alert.click()
  await page.getByText('to “Byt”, which is short').waitFor()
  expect(await app.violations(page)).toEqual([])
  await page.getByRole('dialog').getByRole('button', { name: /^Move/ }).click()
  await page.waitForURL(/\/move\?to=.*amount=\d+/)
  await page.goBack()
  await alert.click()
  await page.getByRole('button', { name: 'Dismiss' }).click()
  await alert.waitFor({ state: 'hidden' })
  expect((await client.get('/under-way')).items).toEqual([])
})

test('a withdrawal tells its tax, takes sales elsewhere, and offers another goal in a fall', async () => {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(300_000)
  await client.newGoal(90_000, { name: 'Rezerva', crownShare: 1 })
  await app.sandbox.advance(1)
  for (const factor of [1.5, 0.85]) {
    await app.sandbox.post('/sandbox/market', { assetClass: 'equity', factor })
    await app.sandbox.advance(2)
  }
  const page = await app.open(`/goals/${goal.id}/withdraw`, { client })
  const button = name => page.getByRole('button', { name })
  await page.getByText(/Free of tax today: \d+,\d{3}/).waitFor()
  await page.getByLabel('Amount from Střecha').fill('60000')
  await button('Continue').click()
  await page.getByText(/makes about [\d,]+\sKč of the fall final/).waitFor()
  expect(await button('Confirm and withdraw').isEnabled()).toBe(true)

  await button('Enter sales elsewhere').click()
  await page.getByLabel('What you sold for in all').fill('150,000')
  await button('Save').click()
  await button(/Sales elsewhere: 150,000/).waitFor()
  await page.getByText(/would belong in your tax return/).waitFor()
  expect(await app.violations(page)).toEqual([])

  await button('Take it from “Rezerva” instead').click()
  await expect
    .poll(() => page.getByLabel('Amount from Rezerva').inputValue())
    .toMatch(/^60.?000$/)
})
