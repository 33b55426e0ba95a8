import { readFile } from 'node:fs/promises'

import { beforeAll, expect, test } from 'vitest'

import { useApp } from './support/app.ts'
import { settled } from './support/browser.ts'
import { cutOff } from './support/checks.ts'

const app = useApp('--now', '2027-03-30T08:00:00Z')

let client, roof

const rows = page => page.getByTestId('transaction')
const textOf = async locator => (await locator.innerText()).replace(/\s+/g, ' ')

async function download(page, button) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button.click(),
  ])
  return {
    name: file.suggestedFilename(),
    text: await readFile(await file.path(), 'utf8'),
  }
}

beforeAll(async () => {
  client = await app.sandbox.newClient()
  roof = await client.newGoal(100_000)
  await client.newGoal(1500, {
    name: 'Dovolená u moře pro celou rodinu v r. 29',
  })
  await app.sandbox.advance(7)
  await app.sandbox.payIn(roof, 700)
})

test('a phone shows what is under way, months that add up, and how a fee was worked out', async () => {
  const page = await app.open('/activity', { client, width: 320 })
  await settled(page)
  expect(await textOf(rows(page).filter({ hasText: '+700' }))).toContain(
    'Buying funds Expected today'
  )
  expect(await textOf(page.getByTestId('sum-2027-04'))).toBe(
    'At the start 101,500.00 Kč Paid in +700.00 Kč Taken out 0.00 Kč Fee −5.50 Kč Market change 0.00 Kč Now 102,194.50 Kč'
  )
  await page.getByText('Statement comes 5 May').waitFor()
  expect(await cutOff(page)).toEqual([])
  expect(await app.violations(page)).toEqual([])

  await rows(page).filter({ hasText: '−5.42' }).click()
  expect(await textOf(page.getByTestId('transaction-detail'))).toMatch(
    /100,000.00 Kč Yearly rate × 0.99% Days × 2 ÷ 365 Fee 5.42 Kč.*units at 100.00 EUR, rate 25.00 Kč/
  )
  expect(await app.violations(page)).toEqual([])
})

test('the filter is in the address, has totals, and is exported', async () => {
  const page = await app.open('/activity', {
    client,
    width: 1280,
    language: 'cs',
  })
  await page.getByLabel('Hledat v aktivitě').fill('strecha')
  await page.waitForURL(/q=strecha/)
  await page.getByTestId('filter-type').click()
  await page.getByRole('radio', { name: 'Vklady' }).click()
  await page.waitForURL(/type=deposit/)
  await page.reload()
  expect(await textOf(page.getByTestId('totals'))).toBe(
    'Součet za 2 položky Vloženo 100 700,00 Kč'
  )

  await rows(page)
    .filter({ hasText: /100\s000/ })
    .click()
  await page
    .getByRole('region', { name: 'Podrobnosti' })
    .getByText('Rozdělili jsme je do fondů')
    .waitFor()
  expect(await app.violations(page)).toEqual([])

  await page.getByRole('button', { name: 'Export do CSV' }).click()
  const csv = await download(
    page,
    page.getByRole('button', { name: 'Pro český Excel' })
  )
  expect(
    csv.text
      .trim()
      .split('\r\n')
      .map(line => line.split(';')[3])
  ).toEqual(['Částka (Kč)', '700,00', '100000,00'])

  await page.getByRole('button', { name: 'Zrušit filtry' }).click()
  await page.waitForURL(/\/activity$/)
  expect(await page.getByLabel('Hledat v aktivitě').inputValue()).toBe('')
})

test('the Statements chip leads to a statement and to the yearly summary', async () => {
  const page = await app.open(`/activity?goalId=${roof.id}`, { client })
  await page.getByRole('button', { name: 'Statements', exact: true }).click()
  await page.getByText('Statement for March 2027').click()
  await page.waitForURL(/statements\/2027-03/)
  const pdf = await download(
    page,
    page.getByRole('button', { name: 'Download', exact: true })
  )
  expect([pdf.name, pdf.text.slice(0, 5)]).toEqual([
    'statement-2027-03.pdf',
    '%PDF-',
  ])

  await page.goBack()
  await page.getByText('Yearly summary 2027').click()
  expect(await textOf(page.getByTestId('proceeds'))).toBe('5.50 Kč')
  await page.getByText('at other brokers count').waitFor()
  expect(await app.violations(page)).toEqual([])

  await page.setViewportSize({ width: 1280, height: 844 })
  await page.reload()
  await page.locator('[aria-current=page]', { hasText: 'Activity' }).waitFor()
  await page.getByRole('button', { name: 'Back' }).click()
  await rows(page).filter({ hasText: '+700' }).waitFor()
})

test('Back closes a sheet, and closing one leaves no step behind', async () => {
  const page = await app.open('/', { client })
  const sheet = page.getByRole('dialog')
  const fee = rows(page).filter({ hasText: '−5.42' })
  await page.getByRole('tab', { name: 'Activity' }).click()
  for (const opener of [fee, page.getByTestId('filter-period')]) {
    await opener.click()
    await sheet.waitFor()
    await page.goBack()
    await sheet.waitFor({ state: 'detached' })
    expect(page.url()).toMatch(/\/activity$/)
  }
  await fee.click()
  await sheet.getByRole('button', { name: 'Close' }).click()
  await page.waitForURL(/\/activity$/)
  await page.goBack()
  await page.waitForURL(url => url.pathname === '/')
})

test('a notice and its mail open what they name, and a total says what it leaves out', async () => {
  const page = await app.open('/notices', { client, width: 1280 })
  const detail = page
    .getByTestId('transaction-detail')
    .filter({ visible: true })
  await page.getByText(/added 1,500/).click()
  await detail.getByText('+1,500').waitFor()
  await page.goBack()
  await page.getByText('Your statement is ready').click()
  await page.waitForURL(/statements\/2027-03$/)

  const { items } = await app.sandbox.get(`/sandbox/outbox?to=${client.email}`)
  const mail = items.find(({ text }) => /\b700\sKč/.test(text))
  await page.goto(/http\S+/.exec(mail.text)[0])
  await detail.getByText('+700').waitFor()

  await client.post('/payments', {
    goalId: roof.id,
    method: 'card',
    amountCzk: 333,
  })
  await page.goto(`${app.sandbox.url}/activity?q=deposits`)
  await page.getByText('Total of 3 out of 4 items').waitFor()
})

test('a new saver sees only empty states', async () => {
  const page = await app.open('/activity', {
    client: await app.sandbox.newClient(),
  })
  await page.getByText('Nothing has happened yet').waitFor()
  await page.getByRole('button', { name: 'Statements' }).click()
  await page.getByText('No statements yet').waitFor()
  expect(await rows(page).count()).toBe(0)
})

test('the keyboard walks a long list in order, into its next page, and opens a row', async () => {
  const saver = await app.sandbox.newClient()
  const goal = await saver.newGoal()
  const amounts = Array.from({ length: 60 }, (_, index) => 160 - index)
  for (const amount of amounts.toReversed())
    await app.sandbox.payIn(goal, amount)
  await app.sandbox.advance(1)
  const page = await app.open('/activity', { client: saver, width: 1280 })
  await rows(page).filter({ hasText: '+160' }).focus()
  for (const amount of amounts.slice(1)) {
    await rows(page)
      .filter({ hasText: `+${amount}` })
      .waitFor()
    await page.keyboard.press('Tab')
    expect(await textOf(page.locator(':focus'))).toContain(`+${amount}`)
  }
  await page.keyboard.press('Enter')
  await page.getByTestId('transaction-detail').getByText('+101').waitFor()
  await page.keyboard.press('Tab')
  expect(await page.locator(':focus').getAttribute('aria-label')).toBe(
    'Details'
  )
})
