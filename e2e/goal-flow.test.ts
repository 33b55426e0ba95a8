import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { cutOff, enlargeText } from './support/checks.ts'
import { button, seen, told } from './support/controls.ts'

const app = useApp('--now', '2027-01-06T09:00:00Z')

const radio = (page, name) => page.getByRole('radio', { name })
const heading = (page, name) => page.getByRole('heading', { name })
const goalsOf = async client => (await client.get('/goals')).items

async function openFlow(purpose, visit = {}) {
  const client = await app.sandbox.newClient()
  const page = await app.open('/', { client, ...visit })
  await button(page, 'Create your first goal').click()
  await radio(page, purpose).click()
  return { client, page }
}

async function toPlan(page) {
  await button(page, 'Continue').click()
  await button(page, 'Show my plan').click()
  await page.getByTestId('middle-outcome').waitFor()
}

test('five taps lead from the dashboard to a saved goal, and on to her monthly plan', async () => {
  const client = await app.sandbox.newClient()
  const page = await app.open('/', { client })
  for (const control of [
    button(page, 'Create your first goal'),
    radio(page, /^A home/),
    button(page, 'Continue'),
    button(page, 'Show my plan'),
  ]) {
    await control.tap()
  }
  // On the spot of the last tap and so soon, it would be a double tap, which saves nothing.
  await button(page, 'Save goal').tap({ position: { x: 20, y: 20 } })
  await heading(page, 'Your goal is ready').waitFor()
  expect(await goalsOf(client)).toMatchObject([
    { name: 'My own home', type: 'house', riskLevel: 3 },
  ])
  const elsewhere = await app.open(new URL(page.url()).pathname, { client })
  await button(elsewhere, 'Set up 1,000 Kč a month').tap()
  expect(
    await elsewhere.getByLabel('Regular amount for My own home').inputValue()
  ).toBe('1 000')
})

test('the keyboard alone makes a goal', async () => {
  const client = await app.sandbox.newClient()
  const page = await app.open('/', { client, width: 1280 })
  async function use(control, key = 'Enter') {
    await control.waitFor()
    for (
      let tabs = 0;
      !(await control.evaluate(it => it.matches(':focus')));
      tabs++
    ) {
      expect(tabs).toBeLessThan(60)
      await page.keyboard.press('Tab')
    }
    await page.keyboard.press(key)
  }
  await use(button(page, 'Create your first goal'))
  await use(radio(page, /^Retirement/), 'Space')
  await use(page.getByLabel('Goal name'))
  await use(page.getByLabel('Monthly amount'))
  await use(radio(page, /^No, without it/), 'Space')
  await use(page.getByRole('slider', { name: 'How boldly' }), 'ArrowRight')
  await use(button(page, 'Save goal'))
  await heading(page, 'Your goal is ready').waitFor()
  expect(await goalsOf(client)).toMatchObject([
    { type: 'retirement', riskLevel: 4 },
  ])
})

test('bad input gets its message and is kept, and going back loses nothing', async () => {
  const { client, page } = await openFlow(/^Something else/)
  const [name, amount, date] = ['Goal name', 'Target amount', 'By when'].map(
    label => page.locator(`input[aria-label^="${label}"]`)
  )
  const typedName = 'Chata 🏡 "u lesa" <b>'
  for (const [field, bad, message, good] of [
    [name, '', 'Give your goal a name.', typedName],
    [name, 'x'.repeat(41), 'A name can have at most 40 characters.', typedName],
    [amount, '0', 'The target must be at least 100 Kč.', '250 000'],
    [amount, '99999999999', 'at most a billion crowns', '250 000 Kč'],
    [date, '2020-01-01', 'Choose a date in the future.', '2035-06-30'],
  ] as const) {
    await field.fill(bad)
    await button(page, 'Continue').click()
    await page.getByRole('alert').getByText(message).waitFor()
    expect(await field.inputValue()).toBe(bad)
    await field.fill(good)
  }
  await date.fill('')
  await date.pressSequentially('06')
  await button(page, 'Continue').click()
  await page.getByRole('alert').getByText('Enter a valid date.').waitFor()
  await date.fill('2035-06-30')
  await amount.fill('250,000')
  await toPlan(page)

  await button(page, 'Back').click()
  await heading(page, 'How much could you put in?').waitFor()
  await page.evaluate('history.back()')
  await expect.poll(() => page.url()).toContain('/goals/plan')
  await name.waitFor()
  await page.reload()
  expect(await name.inputValue()).toBe(typedName)
  await toPlan(page)

  const loseReply = route => route.fetch().then(() => route.abort())
  await page.route('**/api/goals', loseReply, { times: 1 })
  await button(page, 'Save goal').click()
  await page.getByText('Everything you entered is still here').waitFor()
  await page.reload()
  await button(page, 'Save goal').dblclick()
  await heading(page, 'Your goal is ready').waitFor()
  await heading(page, typedName).waitFor()
  expect(await goalsOf(client)).toMatchObject([
    {
      name: typedName,
      targetAmount: '250000.00',
      targetDate: '2035-06-30',
      landing: true,
    },
  ])
})

test('the side navigation asks before it drops a half-made goal', async () => {
  const { page } = await openFlow(/^A home/, { width: 1280 })
  const target = page.getByLabel('Target amount')
  await target.pressSequentially('300000')
  await page.getByRole('link', { name: 'Settings' }).click()
  await button(page, 'Stay').click()
  expect(await target.inputValue()).toBe('300 000')

  await button(page, 'Continue').click()
  await radio(page, /^For the target/).click()
  await button(page, 'Show my plan').click()
  await page.getByText(/about 8 times in 10/).waitFor()
  await page.getByRole('link', { name: 'Settings' }).click()
  await button(page, 'Leave').click()
  await heading(page, 'Security').waitFor()
})

test('the plan follows the sliders, mends an unlikely goal and opens each fund', async () => {
  const { page } = await openFlow(/^A home/, { width: 320 })
  await page.getByLabel('Target amount').fill('300000')
  await radio(page, 'In 15 years').click()
  await toPlan(page)
  await page.getByText('you would almost certainly not reach').waitFor()
  expect(await cutOff(page)).toEqual([])
  expect(await app.violations(page)).toEqual([])

  await button(page, /^Wait until/).click()
  await page
    .getByText('You would reach 300,000 Kč about 8 times in 10.')
    .waitFor()
  expect(await heading(page, 'How to improve your chance').count()).toBe(0)

  const before = await page.getByTestId('middle-outcome').textContent()
  await page.getByRole('slider', { name: 'For how long' }).fill('3')
  await page.getByText('a lot of risk for so near a date').first().waitFor()
  expect(await page.getByTestId('middle-outcome').textContent()).not.toBe(
    before
  )
  await button(page, 'Choose “Careful”').click()
  await page.getByText(/we put 35\sKč into thousands of companies/).waitFor()

  await page.getByTestId('donut').click({ position: { x: 40, y: 180 } })
  await page
    .getByTestId('donut')
    .getByText('Bonds of states and firms')
    .waitFor()
  await radio(page, 'Funds').first().click()
  await button(page, /^American companies/).click()
  await page.getByText('IE00B5BMR087').waitFor()
  await enlargeText(page)
  expect(await cutOff(page)).toEqual([])
})

test('a goal that is off track is mended, edited with before and after, and an empty one replaced and deleted', async () => {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(50_000, {
    targetAmount: 200_000,
    targetDate: '2037-01-06',
  })
  await client.newGoal(0, { name: 'Kolo' })
  await app.sandbox.advance(1)
  const page = await app.open('/', { client })

  await button(page, /^Střecha.*Off track/).click()
  await page.getByText('Now 50%, planned 50%').waitFor()
  expect(await app.violations(page)).toEqual([])
  await button(page, /^Aim for/).click()
  await button(page, 'Save changes').click()
  await page.getByText('On track').locator('visible=true').waitFor()

  await button(page, 'Edit').click()
  await radio(page, /^Bold/).click()
  await button(page, 'Review changes').click()
  await page
    .getByRole('group', { name: 'Risk: was Balanced, will be Bold' })
    .waitFor()
  await page.getByText('We will sell').waitFor()
  await button(page, 'Save changes').click()
  await page.getByText('Now 50%, planned 70%').waitFor()
  expect(await client.get(`/goals/${goal.id}`)).toMatchObject({ riskLevel: 4 })

  await button(page, 'Back').click()
  await button(page, /^Kolo/).click()
  await button(page, 'Edit').click()
  await button(page, 'Replace with another goal').click()
  await radio(page, /^Retirement/).click()
  await page.getByLabel('Goal name').fill('Kolo v důchodu')
  for (const step of ['Continue', 'Review changes', 'Save changes'])
    await button(page, step).click()
  await heading(page, 'Kolo v důchodu').waitFor()
  await button(page, 'Delete goal').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete goal' })
    .click()
  await button(page, /^Střecha/).waitFor()
  await button(page, /^Kolo/).waitFor({ state: 'detached' })
})

test('a retake points out a contradiction, and moves goals only once she confirms', async () => {
  const client = await app.sandbox.newClient()
  await client.newGoal(50_000, { riskLevel: 4 })
  const page = await app.open('/questionnaire', { client })
  for (const answer of [
    'In more than ten years',
    'Never, this is my first time',
    '35,000 to 60,000 Kč',
    'Three to six months',
    'I would have to cut back a lot',
    'By 40,000 Kč',
    'I wait for prices to recover',
    'Yes, I want sustainable funds',
  ]) {
    await radio(page, answer).click()
  }
  await heading(page, 'Take a second look').waitFor()
  await page.reload()
  await button(page, /^By 40,000/).click()
  await radio(page, 'By 25,000 Kč').click()
  await heading(page, 'A careful investor').waitFor()
  await page.getByText('From “Bold” to “Balanced”').waitFor()
  await seen(page, 'We will sell')
  await seen(page, /^10,000\sKč of 100,000/)
  expect(await goalsOf(client)).toMatchObject([{ riskLevel: 4 }])
  await button(page, 'Confirm and change the goals').click()
  await told(page, 'Your answers are saved.')
  expect(await goalsOf(client)).toMatchObject([{ riskLevel: 3 }])
})

test('an edit tells what the goal’s page will, undoes nothing made elsewhere, and a replacement starts afresh', async () => {
  const client = await app.sandbox.newClient({ riskScore: 4 })
  const { id } = await client.newGoal(50_000, {
    type: 'retirement',
    plannedMonthlyCzk: 1000,
  })
  const path = `/goals/${id}`
  const page = await app.open(path, { client })
  const row = name => page.getByRole('group', { name })
  const middle = () =>
    page.getByTestId('middle-outcome').locator('visible=true').textContent()
  const before = await middle()

  await button(page, 'Edit').click()
  await seen(page, 'You are only trying this monthly amount out')
  await button(page, 'Change the name, amount or date').click()
  await page.getByLabel('Goal name').fill('Penze')
  await button(page, 'Continue').click()
  await button(page, 'Review changes').click()
  await seen(page, 'Nothing will be')
  await client.patch(path, { riskLevel: 5 })
  await button(page, 'Save changes').click()
  await told(page, 'Your changes are saved.')
  expect(await client.get(path)).toMatchObject({
    name: 'Penze',
    riskLevel: 5,
    plannedMonthlyCzk: '1000.00',
  })
  const bolder = await middle()
  expect(bolder).not.toBe(before)

  await button(page, 'Edit').click()
  await button(page, 'Replace with another goal').click()
  await radio(page, /^Rainy-day fund/).click()
  await button(page, 'Continue').click()
  await radio(page, /^More in funds/).click()
  await button(page, 'Review changes').click()
  await row('Risk: was Very bold, will be Balanced').waitFor()
  await row(/^Planned monthly amount.*Not set/).waitFor()
  const promised = await row(/^You could have/).getAttribute('aria-label')
  await button(page, 'Save changes').click()
  await told(page, 'Your changes are saved.')
  expect(promised).toBe(
    `You could have about: was ${bolder} in 25 years, will be ${await middle()} in 5 years`
  )
  expect((await client.get(path)).plannedMonthlyCzk).toBeNull()
})

test('planned amounts that the first release kept on the device move to the server', async () => {
  const client = await app.sandbox.newClient()
  const { id } = await client.newGoal(0)
  const page = await app.open(`/goals/${id}`, { client })
  await heading(page, 'Your goal is ready').waitFor()
  const amounts = { initial: 5000, monthly: 1500 }
  await page.addInitScript(
    planned => {
      const stored = JSON.parse(localStorage['persist:autoinvest'])
      localStorage['persist:autoinvest'] = JSON.stringify({
        ...stored,
        planned,
        _persist: '{"version":1,"rehydrated":true}',
      })
    },
    JSON.stringify({ 'since-deleted': amounts, [id]: amounts })
  )
  await page.reload()
  await button(page, 'Set up 1,500 Kč a month').waitFor()
  expect(await client.get(`/goals/${id}`)).toMatchObject({
    plannedInitialCzk: '5000.00',
    plannedMonthlyCzk: '1500.00',
  })
})
