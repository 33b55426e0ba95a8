import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { pressBack } from './support/controls.ts'
import { cutOff, enlargeText } from './support/checks.ts'

const app = useApp('--now', '2027-03-23T08:00:00Z')

async function open(screen, crowns = 0, days = 1) {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(crowns)
  if (crowns > 0) await app.sandbox.advance(days)
  const path = `/goals/${goal.id}/${screen}`
  const page = await app.open(path, { client, width: 320 })
  return {
    page,
    goal,
    client,
    button: name => page.getByRole('button', { name, exact: true }),
    choose: name => page.getByRole('radio', { name }).click(),
    async confirm() {
      const password = page.getByLabel('Password', { exact: true })
      await password.fill(client.password)
      await password.press('Enter')
    },
    async looksRight() {
      expect(await cutOff(page)).toEqual([])
      expect(await app.violations(page)).toEqual([])
    },
  }
}

test('acceptance 7: 2,500 CZK from a goal of 2,000 is refused, and 1,500 is not', async () => {
  const { page, goal, client, button, ...saver } = await open('withdraw', 2000)
  const amount = page.getByLabel('Amount from Střecha')
  await amount.fill('2500')
  await page.getByText('You can withdraw at most 2,000 Kč.').waitFor()
  expect(await button('Continue').isDisabled()).toBe(true)
  await saver.looksRight()
  const { password } = client
  const { confirmation } = await client.post('/auth/confirm', { password })
  await expect(
    client.post(
      '/withdrawals',
      { goalId: goal.id, amountCzk: 2500 },
      { 'x-confirmation': confirmation }
    )
  ).rejects.toThrow('more_than_available')

  await amount.fill('1 500')
  await amount.press('Enter')
  // Five working days from 24 March, across Easter.
  await page.getByText('2 April 2027').waitFor()
  await saver.looksRight()
  await button('Confirm and withdraw').click()
  await saver.confirm()
  await page.getByText('Your money is on its way').waitFor()
  await saver.looksRight()
  expect((await client.get(`/goals/${goal.id}`)).availableCzk).toBe('500.00')
})

test('acceptance 8: withdrawing all sells, pays and closes the goal', async () => {
  const { page, goal, client, button, ...saver } = await open('withdraw', 2000)
  await saver.choose('All')
  await button('Continue').click()
  await page.getByText('The goal will close').waitFor()
  await button('Confirm and withdraw').click()
  await saver.confirm()
  await page.getByText('Your money is on its way').waitFor()

  await app.sandbox.advance(1)
  await app.sandbox.post('/sandbox/payouts')
  await button('Refresh').click()
  await page.getByText('We have sent your money').waitFor()
  expect(await client.get(`/goals/${goal.id}`)).toMatchObject({
    status: 'closed',
    valueCzk: '0.00',
  })
})

test('a standing order is started with a QR code, paused, resumed and cancelled', async () => {
  const { page, goal, client, button, ...saver } = await open('recurring')
  await page.getByLabel('Regular amount for Střecha').fill('2 000')
  await button('Continue').click()
  await saver.choose('31')
  await page.getByText('each month, starting on 31 March 2027').waitFor()
  await saver.looksRight()
  await button('Set up the payment').click()
  await saver.confirm()
  await page.getByRole('img', { name: 'QR payment code' }).waitFor()
  await page.getByText(goal.variableSymbol).waitFor()
  await page.getByText('Not every bank reads a standing order').waitFor()
  await button('Close').last().click()

  const reminder = page.getByText('Please also stop the standing order')
  await button('Pause').click()
  await saver.confirm()
  await reminder.waitFor()
  await saver.looksRight()
  await button('Resume').click()
  await saver.confirm()
  await page.getByText('31 March 2027').waitFor()
  await button('Cancel the recurring payment').click()
  await button('Yes, cancel it').click()
  await saver.confirm()
  await page.getByText('No recurring payment').waitFor()
  await reminder.waitFor()
  expect((await client.get('/recurring-plans')).items).toEqual([])
})

test('a weekly card plan saves its card at the checkout, is changed, and is charged', async () => {
  const { page, client, button, ...saver } = await open('recurring')
  const amount = page.getByLabel('Regular amount for Střecha')
  await amount.fill('300')
  await button('Continue').click()
  await saver.choose('Weekly')
  await saver.choose('Tuesday')
  await saver.choose('Card')
  await button('Set up the payment').click()
  await saver.confirm()
  await button('Save the card').click()
  await button('Change the card').waitFor()

  await button('Change').click()
  await amount.fill('400')
  await button('Continue').click()
  await button('Save').click()
  await saver.confirm()
  await page.getByText('Every Tuesday').waitFor()
  await app.sandbox.advance(7)
  expect((await client.get('/payments')).items).toMatchObject([
    { status: 'paid', amountCzk: '400.00' },
  ])
})

test('the whole amount is quoted less its fee, shows on Home, and can be cancelled there', async () => {
  const { page, goal, client, button, ...saver } = await open(
    'withdraw',
    100_000,
    6
  )
  const { availableCzk } = await client.get(`/goals/${goal.id}`)
  const asked = { goalId: goal.id, amountCzk: availableCzk }
  const { payoutCzk } = await client.post('/withdrawals/preview', asked)
  const payout = `${Number(payoutCzk).toLocaleString('en', { minimumFractionDigits: 2 })} Kč`
  expect(Number(payoutCzk)).toBeLessThan(Number(availableCzk))
  await page.getByLabel('Amount from Střecha').fill(availableCzk)
  await button('Continue').click()
  await page.getByText(`You will get about${payout}`).waitFor()
  await button('Confirm and withdraw').click()
  await saver.confirm()
  await page.getByText('Your money is on its way').waitFor()

  await page.goto('/')
  await page.getByText(`You are withdrawing about ${payout}`).click()
  await button('Cancel the withdrawal').waitFor()
  await enlargeText(page)
  expect(await cutOff(page)).toEqual([])
  await button('Cancel the withdrawal').click()
  await button('Yes, cancel it').click()
  await page.getByText('You cancelled this withdrawal').waitFor()
  expect((await client.get(`/goals/${goal.id}`)).availableCzk).toBe(
    availableCzk
  )
})

test('a lost reply, a double click and Back make one withdrawal, and leave nothing behind', async () => {
  const { page, goal, client, button, ...saver } = await open('', 2000)
  const review = async () => {
    await button('Withdraw').click()
    await page.getByLabel('Amount from Střecha').fill('500')
    await button('Continue').click()
  }
  let sent = 0
  await page.route('**/api/withdrawals', async route => {
    const response = await route.fetch()
    await (++sent === 2 ? route.fulfill({ response }) : route.abort())
  })

  await review()
  await button('Confirm and withdraw').dblclick()
  await page.getByLabel('Password', { exact: true }).fill(client.password)
  await page
    .getByRole('dialog')
    .getByText('Confirm', { exact: true })
    .evaluate(label => {
      label.click()
      label.click()
    })
  await button('Try again').waitFor()
  await button('Confirm and withdraw').click()
  await saver.confirm()
  await page.getByText('Your money is on its way').waitFor()
  expect(await button('Try again').count()).toBe(0)
  expect(sent).toBe(2)
  expect((await client.get(`/goals/${goal.id}`)).availableCzk).toBe('1500.00')

  await button('Done').click()
  await review()
  await button('Confirm and withdraw').click()
  await page.getByRole('dialog').waitFor()
  await pressBack(page)
  await page.getByRole('dialog').waitFor({ state: 'hidden' })
  await button('Confirm and withdraw').waitFor()
  expect(sent).toBe(2)
})
