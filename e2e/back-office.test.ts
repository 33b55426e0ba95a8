import { readFile } from 'node:fs/promises'

import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { gpc } from '../server/test/bank-files.ts'
import { useApp } from './support/app.ts'

const app = useApp('--now', '2027-01-04T08:00:00Z')
const SANDBOX_ACCOUNT = { iban: 'CZ7801000000000000000123' }

async function openConsole(path: string) {
  const page = await app.open(`/admin/${path}`, { width: 1280 })
  await press(page, 'Enter without a password')
  return page
}

const press = (scope: Pick<Page, 'getByRole'>, name: string) =>
  scope.getByRole('button', { name, exact: true }).click()

/** Presses a row's button and confirms its dialog. */
async function act(
  page: Page,
  row: string,
  name: string,
  fill?: () => Promise<unknown>
) {
  await press(page.getByRole('row').filter({ hasText: row }), name)
  await fill?.()
  await press(page.getByRole('dialog'), name)
  await page.getByRole('dialog').waitFor({ state: 'hidden' })
}

async function upload(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser')
  await press(page, 'Choose a file')
  await (
    await chooser
  ).setFiles({
    name: 'day.gpc',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  })
}

test('staff preview and import a statement, and clear its queue', async () => {
  const client = await app.sandbox.newClient()
  const { id, variableSymbol: symbol } = await client.newGoal()
  const value = async () => (await client.get(`/goals/${id}`)).valueCzk
  const lines = [
    { amount: 50_000, symbol },
    { amount: 70_000, symbol: '12' },
    { amount: -50_000, symbol, reversal: true },
  ]
  const page = await openConsole('imports')

  await upload(page, gpc(lines))
  await page.getByText('The statement is for another account').waitFor()
  await upload(page, gpc(lines, SANDBOX_ACCOUNT))
  await page.getByText('Nothing has been stored yet.').waitFor()
  expect(await value()).toBe('0.00')
  expect(await app.violations(page)).toEqual([])
  await page.route(
    '**/imports/bank?*',
    async route => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 }
  )
  await press(page, 'Import')
  await page.getByText('cannot tell whether the file was stored').waitFor()
  expect(await page.getByText('Nothing has been stored').count()).toBe(0)
  await press(page, 'Import')
  await page.getByText('day.gpc has been imported.').waitFor()
  expect(await value()).toBe('500.00')

  await page.goto('/admin/transfers')
  await act(page, 'Unknown symbol', 'Assign', async () => {
    await page.getByLabel("The goal's variable symbol").fill(symbol)
    await page.getByText('Střecha').waitFor()
  })
  expect(await app.violations(page)).toEqual([])
  await act(page, 'Reversal', 'Book', () =>
    page.getByRole('radio').first().click()
  )
  await page.getByText('No transfer is waiting').waitFor()
  await app.sandbox.advance(1)
  expect(await value()).toBe('700.00')
})

test('staff approve a withdrawal, download its payment file and mark it paid', async () => {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(2000)
  const { confirmation } = await client.post('/auth/confirm', {
    password: client.password,
  })
  await client.post(
    '/withdrawals',
    { goalId: goal.id, amountCzk: 1500 },
    { 'X-Confirmation': confirmation }
  )
  await app.sandbox.advance(3)

  const page = await openConsole('withdrawals')
  await page.getByRole('row').getByRole('link').click()
  await page.waitForURL(/withdrawals\/[\w-]+$/)
  await act(page, 'To approve', 'Approve')
  expect(await app.violations(page)).toEqual([])
  await page.goto('/admin/payment-files')
  await press(page, 'Make a file')
  await press(page.getByRole('dialog'), 'Make a file')
  const download = page.waitForEvent('download')
  await press(page, 'Download')
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '<InstdAmt Ccy="CZK">1500.00<'
  )
  await page.getByRole('link', { name: 'payments-00001.xml' }).click()
  await page.getByText('Waits for the bank').waitFor()
  await page.reload()
  await act(page, 'payments-00001.xml', 'Mark paid')
  await page.getByText('Waits for the bank').waitFor({ state: 'hidden' })
  expect(await app.violations(page)).toEqual([])
  expect((await client.get('/withdrawals')).items).toMatchObject([
    { status: 'paid' },
  ])
})

test("staff count a client's two equal transfers towards her debt, and close the rest", async () => {
  const client = await app.sandbox.newClient()
  const { variableSymbol } = await client.newGoal()
  const transfer = { variableSymbol, amountCzk: 900 }
  await app.sandbox.post('/sandbox/transfers', transfer)
  await app.sandbox.advance(5)
  for (const assetClass of ['equity', 'bond'])
    await app.sandbox.post('/sandbox/market', { assetClass, factor: 0.5 })
  await app.sandbox.post('/sandbox/transfers', { ...transfer, reversal: true })
  const page = await openConsole('transfers')
  const pick = () => page.getByRole('radio').first().click()
  await act(page, 'Reversal', 'Book', pick)
  await app.sandbox.advance(5)

  await page.goto('/admin/imports')
  for (const footer of ['', '\nKonec výpisu']) {
    await upload(page, `Datum;Objem;VS\n11.1.2027;60;77${footer}`)
    await page.getByRole('switch', { name: /money account/ }).click()
    await press(page, 'Import')
    await page.getByText('day.gpc has been imported.').waitFor()
  }
  await page.goto('/admin/transfers')
  await act(page, 'Possible duplicate', 'Repayment', pick)
  await page.goto('/admin')
  await act(page, client.email, 'Close the debt', () =>
    page.getByLabel('Reason').fill('Borne by the dealer')
  )
  await page.getByText(client.email).waitFor({ state: 'hidden' })
})

test('an unknown debit turns Today red until it is booked, and the day is signed off', async () => {
  await app.sandbox.post('/sandbox/debits', { amountCzk: 300_000 })
  const page = await openConsole('today')
  await page.getByRole('alert').filter({ hasText: 'Unknown debit' }).waitFor()
  await press(page, 'Open Reconciliation')
  await page.getByRole('row').filter({ hasText: 'Unexplained' }).waitFor()
  expect(await app.violations(page)).toEqual([])

  await press(page, 'Sign off today')
  await page.getByLabel('Why they stay open').fill('Asked the bank')
  await press(page.getByRole('dialog'), 'Sign off today')
  await page.getByText('The day is signed off.').waitFor()
  await act(page, '300,000.00', 'Book to the house', () =>
    page.getByLabel('Reason').fill('Our own transfer')
  )
  await page.getByText('Our own transfer').waitFor()
  await page.getByText('Asked the bank').waitFor()

  const download = page.waitForEvent('download')
  await press(page, 'Download CSV')
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'adjustment,house,bank,300000.00'
  )
})
