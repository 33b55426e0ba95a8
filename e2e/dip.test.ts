import { readFile } from 'node:fs/promises'

import axios from 'axios'
import { expect, test } from 'vitest'

import { pagesOf } from '../server/test/activity.ts'
import { useApp } from './support/app.ts'
import { cutOff } from './support/checks.ts'
import { button, fillIn, seen } from './support/controls.ts'

const app = useApp('--now', '2027-12-28T09:00:00Z')

const radio = (page, name) => page.getByRole('radio', { name })

async function reverse(variableSymbol: string, amountCzk: number) {
  const { post, url } = app.sandbox
  await post('/sandbox/transfers', {
    variableSymbol,
    amountCzk,
    reversal: true,
  })
  const { accessToken } = await post('/sandbox/staff')
  const transfers = axios.create({
    baseURL: `${url}/api/staff/transfers`,
    headers: { authorization: `Bearer ${accessToken}` },
    proxy: false,
  })
  const [{ id }] = (await transfers.get('')).data.items
  const [original] = (await transfers.get(`/${id}/related`)).data.originals
  await transfers.post(`/${id}/book`, { originalId: original.id })
}

async function documentText(page) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download', exact: true }).click(),
  ])
  return (await pagesOf(await readFile(await file.path()))).join(' ')
}

test('from the flow to a year’s certificate, and out again early', async () => {
  const { payIn, advance } = app.sandbox
  const client = await app.sandbox.newClient({ birthDate: '1990-05-14' })
  const page = await app.open('/goals/plan', { client })
  const looksRight = async () =>
    expect([await cutOff(page), await app.violations(page)]).toEqual([[], []])

  await radio(page, /^Retirement/).click()
  await button(page, 'Continue').click()
  await radio(page, /^2,000/).click()
  await button(page, 'Show my plan').click()
  await seen(page, /^You get about 3,600\sKč back each year/)
  await seen(page, /stay until 1\sJanuary\s2050/)
  expect(await page.getByRole('radio', { checked: true }).count()).toBe(0)
  await looksRight()
  await radio(page, /^Yes, with relief/).click()
  await button(page, 'Save goal and accept DIP').click()
  await seen(page, /^0\sKč of 48,000/)

  const [goal] = (await client.get('/goals')).items
  const employer = { variableSymbol: (await client.get('/dip')).employerSymbol }
  await payIn(goal, 60_000)
  await payIn(goal, 7000)
  await payIn(employer, 12_000)
  await advance(6)
  await payIn(goal, 5000)
  await payIn(employer, 1000)
  await reverse(goal.variableSymbol, 7000)
  await advance(3)

  const later = await app.open(`/goals/${goal.id}`, { client })
  await seen(later, /^5,000\sKč of 48,000/)
  await button(later, 'Employer, certificates and contract').click()
  await seen(later, /^1,000\sKč of 50,000/)
  await seen(later, employer.variableSymbol)
  await button(later, /^I deduct elsewhere/).click()
  await fillIn(later, { 'A year, elsewhere': '12 000' })
  await seen(later, /deduct another 31,000/)
  expect(await app.violations(later)).toEqual([])

  await later.goto(`${app.sandbox.url}/activity`)
  await button(later, /^Employer’s contribution.*12,000/).waitFor()
  await later.getByRole('button', { name: 'Statements', exact: true }).click()
  await button(later, /^DIP certificate for 2027/).click()
  expect(await documentText(later)).toMatch(
    /2027.*60.000.00 Kč.*12.000.00 Kč.*48.000.00 Kč/
  )

  await later.goto(`${app.sandbox.url}/goals/${goal.id}/withdraw`)
  await seen(later, /^9,150\sKč/)
  expect(await app.violations(later)).toEqual([])
  await button(later, 'End DIP and withdraw all').click()
  await button(later, 'Yes, end it').click()
  await fillIn(later, { Password: client.password })
  await later.waitForURL(/withdrawals/)
  await later.goto(`${app.sandbox.url}/dip`)
  await button(later, /^Ending of the DIP in 2028/).click()
  expect(await documentText(later)).toMatch(
    /48.000.00 Kč.*13.000.00 Kč.*9.150.00 Kč/
  )
})

test('staff enter next limits and stop the offer, and the flow no longer asks', async () => {
  const desk = await app.open('/admin/settings', { width: 1280 })
  await button(desk, 'Enter without a password').click()
  await button(desk, 'Enter new limits').click()
  await fillIn(desk, {
    'From the year': '2030',
    'Largest deduction': '60 000',
    'Tax-free from an employer': '50 000',
    'Basic tax rate': '15',
  })
  await seen(desk, /^Deduction 60,000/)
  await button(desk, 'Stop offering the DIP').click()
  await button(desk.getByRole('dialog'), 'Stop offering the DIP').click()
  await seen(desk, 'No new contracts are offered.')

  const page = await app.open('/goals/plan', {
    client: await app.sandbox.newClient(),
  })
  await radio(page, /^Retirement/).click()
  await button(page, 'Continue').click()
  await button(page, 'Show my plan').click()
  await page.getByRole('button', { name: 'Save goal', exact: true }).waitFor()
})
