import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { cutOff } from './support/checks.ts'
import { button, seen, told } from './support/controls.ts'

const app = useApp('--now', '2027-03-08T08:00:00Z')

/** A reserve with 20,000 to spare, a flat that is behind, and a pension. */
async function saver() {
  const client = await app.sandbox.newClient()
  const goals = [
    await client.newGoal(70_000, {
      name: 'Rezerva',
      type: 'reserve',
      targetAmount: 50_000,
      riskLevel: 2,
    }),
    await client.newGoal(10_000, {
      name: 'Byt',
      type: 'house',
      targetAmount: 25_000,
      targetDate: '2028-03-08',
      riskLevel: 4,
    }),
    await client.newGoal(0, { name: 'Penze', type: 'retirement' }),
  ]
  return { client, goals }
}

async function looksRight(page) {
  expect(await cutOff(page)).toEqual([])
  expect(await app.violations(page)).toEqual([])
}

test('she sets shares, starts one standing order, and sees where a payment went', async () => {
  const { client } = await saver()
  const page = await app.open('/', { client })
  const confirm = async () => {
    await page.getByLabel('Password', { exact: true }).fill(client.password)
    await page.keyboard.press('Enter')
  }
  await button(page, 'One payment for all goals').click()
  await button(page, 'Suggest').click()
  await page.getByLabel('How much can you pay a month?').fill('5 000')
  await page.keyboard.press('Enter')
  await seen(page, 'The shares total 100%.')
  await page.getByLabel('Share of Rezerva').fill('50')
  await page.getByLabel('Share of Byt').fill('30')
  await page.getByLabel('Share of Penze').fill('30')
  await seen(page, 'That is 10% too much.')
  expect(await button(page, 'Save the shares').isDisabled()).toBe(true)
  await page.getByLabel('Share of Penze').fill('20')
  await button(page, 'Save the shares').click()
  await confirm()
  await told(page, 'Your shares are saved')
  const { variableSymbol } = await client.get('/split')
  await seen(page, variableSymbol)
  await looksRight(page)

  await button(page, 'Pay regularly').click()
  await page.getByLabel('Regular amount for all goals').fill('5000')
  await button(page, 'Continue').click()
  await button(page, 'Set up the payment').click()
  await confirm()
  await page.getByRole('dialog').getByText(variableSymbol).waitFor()

  await app.sandbox.payIn({ variableSymbol }, 5000)
  await page.goto(new URL('/activity', page.url()).href)
  await page
    .getByTestId('transaction')
    .filter({ hasText: 'Byt, Penze' })
    .click()
  await seen(page, /3,000\sKč to “Byt” and 2,000\sKč to “Penze”/)
  await seen(page, /It has reached its target/)
  await looksRight(page)
})

test('a goal that is behind is first offered a move, which waits for open orders and is made once', async () => {
  const { client, goals } = await saver()
  const page = await app.open(`/goals/${goals[1].id}`, { client })
  await button(page, /^Move \d/).click()
  await button(page, 'Continue').click()
  await seen(page, /You can move money out of it from/)
  expect(await button(page, 'Move the money').isDisabled()).toBe(true)

  await app.sandbox.advance(1)
  await page.reload()
  await page.getByLabel('From Rezerva to Byt').fill('15000')
  await button(page, 'Continue').click()
  await seen(page, 'What follows')
  await looksRight(page)
  await button(page, 'Move the money').dblclick()
  await told(page, 'We moved 15,000')
  await seen(page, 'Moves between goals')
  expect(page.url()).toContain(`/goals/${goals[1].id}`)
  const { items } = await client.get('/goals')
  expect(items.map(goal => goal.valueCzk)).toEqual([
    '55000.00',
    '25000.00',
    '0.00',
  ])
})
