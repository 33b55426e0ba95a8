import { expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { cutOff } from './support/checks.ts'
import { button, told } from './support/controls.ts'

const app = useApp('--now', '2027-01-06T09:00:00Z')

const radio = (page, name) => page.getByRole('radio', { name })
const slider = (page, name) => page.getByRole('slider', { name })
const badYear = page => button(page, /^A very bad year/).textContent()

/** A bold saver, but for the fall that she can bear. */
const answerWith = (client, tolerance: number) =>
  client.post('/questionnaire', {
    answers: [5, 4, 4, 4, 4, tolerance, 3, 2].map((answer, at) => ({
      questionId: at + 1,
      answer,
    })),
    confirmMoves: true,
  })

test('a reserve takes six taps, with neither mix preselected, and with no rate nothing promises interest', async () => {
  const client = await app.sandbox.newClient()
  const page = await app.open('/', { client })
  await button(page, 'Create your first goal').tap()
  await radio(page, /^Rainy-day fund/).tap()
  await button(page, 'Continue').tap()
  await button(page, 'Show my plan').tap()
  const advised = radio(page, /^Mostly crowns Our advice 80% in crowns/)
  await advised.waitFor()
  expect(await page.getByRole('radio', { checked: true }).count()).toBe(0)
  expect(await app.violations(page)).toEqual([])
  await advised.tap()
  await page.getByText(/^We advise keeping 80% in crowns, because/).waitFor()
  await page.getByText('at present they earn nothing').waitFor()
  expect(await page.locator('body').innerText()).not.toMatch(
    /Crowns now earn|most careful of/
  )
  await button(page, 'Save goal').tap()
  await page.getByRole('heading', { name: 'Your goal is ready' }).waitFor()
  expect((await client.get('/goals')).items).toMatchObject([
    { riskLevel: 3, crownShare: '0.8' },
  ])
})

test('what she can bear is preselected, follows the slider, and a near date asks her to choose', async () => {
  await app.sandbox.post('/sandbox/interest', { rate: '0.0365' })
  const client = await app.sandbox.newClient()
  await answerWith(client, 7)
  const page = await app.open('/goals/plan', { client, width: 320 })
  await radio(page, /^A home/).click()
  await button(page, 'Continue').click()
  await button(page, 'Show my plan').click()
  await page.getByText(/keeping 50% in crowns, so that .* the 10%/).waitFor()
  await page.getByText(/^Crowns now earn 3.65% a year/).waitFor()
  await page.getByText(/at today’s prices\.$/).waitFor()
  expect(await cutOff(page)).toEqual([])

  const middle = () => page.getByTestId('middle-outcome').textContent()
  await slider(page, 'For how long').fill('1')
  await button(page, 'Choose the part in crowns').click()
  await radio(page, /^More in funds/).click()
  await slider(page, 'For how long').fill('10')
  await slider(page, 'Kept in crowns').fill('0')
  await expect.poll(() => badYear(page)).toContain('19%')
  const inFunds = await middle()
  await button(page, 'Keep 50% in crowns').click()
  await expect.poll(() => badYear(page)).toContain('10%')
  expect(await middle()).not.toBe(inFunds)
})

test('a goal that could fall too far offers the change with its trades, and then earns interest', async () => {
  const client = await app.sandbox.newClient({ riskScore: 1 })
  const goal = await client.newGoal(100_000)
  await app.sandbox.advance(1)
  await answerWith(client, 6)
  const page = await app.open(`/goals/${goal.id}`, { client })
  await page.getByText(/you can bear 5% at most/).waitFor()
  expect((await client.get(`/goals/${goal.id}`)).crownShare).toBe('0')
  await button(page, 'See what would change').click()
  await page
    .getByRole('group', { name: 'Kept in crowns: was 0%, will be 80%' })
    .waitFor()
  await page
    .getByText(/80,000/)
    .first()
    .waitFor()
  await button(page, 'Save changes').click()
  await told(page, 'Your changes are saved.')
  expect(await button(page, 'See what would change').count()).toBe(0)

  await app.sandbox.advance(26)
  const activity = await app.open('/activity', { client })
  await button(activity, /^Interest/).click()
  await activity.getByText('Average amount in crowns').waitFor()
})
