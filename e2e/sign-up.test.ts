import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { cutOff } from './support/checks.ts'
import { button, fillIn, seen, told } from './support/controls.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')

const ANSWERS = [
  'In more than ten years',
  'Never, this is my first time',
  '35,000 to 60,000 Kč',
  'Three to six months',
  'I would have to cut back a lot',
  'By 25,000 Kč',
  'I wait for prices to recover',
  'No, I have no preference',
]

test('a newcomer goes from Welcome to a funded goal with holdings, and can stop on the way', async () => {
  const page = await app.open('/', { width: 320 })
  const radio = name => page.getByRole('radio', { name })

  /** Plays the outside world through the sandbox's own panel. */
  async function inPanel<Result>(act: (panel) => Promise<Result>) {
    await button(page, 'Controls').click()
    const result = await act(page.getByRole('dialog'))
    await button(page.getByRole('dialog'), 'Close').click()
    return result
  }

  await button(page, 'Create an account').click()
  await fillIn(page, {
    'E-mail': ' Jana@Example.com',
    Password: 'tři kočky spí',
    Phone: '601',
  })
  await seen(page, 'Enter a phone number')
  expect(await app.violations(page)).toEqual([])
  expect(await cutOff(page)).toEqual([])
  await fillIn(page, { Phone: '601 123 456' })
  await seen(page, 'code to jana@example.com')

  await page.reload()
  await fillIn(page, { 'Verification code': '000000' })
  await seen(page, 'The code is wrong')
  expect(await app.violations(page)).toEqual([])
  expect(await cutOff(page)).toEqual([])
  const code = await inPanel<string>(panel =>
    panel.getByText(/^\d{6}$/).textContent()
  )
  await fillIn(page, { 'Verification code': code })
  await seen(page, 'Verify your identity')

  await page.goto('/')
  await fillIn(page, {
    'Full name': 'Jana Nováková',
    'Birth number': '905101/0012',
    'Home address': 'Krátká 5, 602 00 Brno',
    'ID card or passport number': '207654321',
    'Your bank account': 'CZ65 0800 0000 1920 0014 5399',
  })
  await radio(ANSWERS[0]).waitFor()

  await page.goto('/')
  for (const answer of ANSWERS) await radio(answer).click()
  await button(page, 'Save and create a goal').click()
  await radio(/^A home/).click()
  for (const step of ['Continue', 'Show my plan', 'Save goal'])
    await button(page, step).click()
  await seen(page, 'Your goal is ready')

  await page.goto('/')
  await seen(page, 'We are verifying your identity')
  await inPanel(async panel => {
    await button(panel, 'Approve').click()
    await told(page, 'The check is approved.')
  })
  await button(page, /^Invest$/).click()
  await fillIn(page, { 'Amount for My own home': '2 000' })
  await button(page, 'Pay 2,000 Kč').click()
  await seen(page, 'We have received 2,000 Kč')
  await inPanel(async panel => {
    await button(panel, 'A day').click()
    await told(page, 'It is now 5')
  })

  await page.goto('/')
  const balance = await page.getByTestId('balance').textContent()
  expect(Number(balance.replace(/[^\d.]/g, ''))).toBeCloseTo(2000, -1)
  const [reply] = await Promise.all([
    page.waitForResponse(/\/api\/goals\/[\w-]{36}$/),
    page.getByTestId('goal-card').click(),
  ])
  const { holdings } = await reply.json()
  expect(holdings.length).toBeGreaterThan(1)
  for (const { units, weight, targetWeight } of holdings) {
    expect(Number(units)).toBeGreaterThan(0)
    expect(Number(weight)).toBeCloseTo(Number(targetWeight))
  }
})
