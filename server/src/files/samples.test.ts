import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { moneyText, priceText } from '@autoinvest/core/money/amounts'
import { describe, expect, test } from 'vitest'
import { publicData } from '../../test/public-data.ts'
import { readStatements } from './bank/statements.ts'
import { readMarketFolder } from './market-folder.ts'
import { readRates } from './market/rates.ts'

const DATA = publicData()
const sample = (path: string) => readFileSync(join(DATA, path))

describe.skipIf(!existsSync(DATA))('files from real banks', () => {
  test('each statement gives its known credits, or is refused for not adding up', () => {
    const { files } = JSON.parse(sample('bank/expected.json').toString())
    for (const name of Object.keys(files)) {
      const credits = () =>
        readStatements(sample(`bank/${name}`))
          .flatMap(({ items }) => items)
          .filter(item => item.kind === 'credit')
          .map(({ date, amount, currency, variableSymbol }) => ({
            date,
            amount: moneyText(amount),
            currency,
            variableSymbol,
          }))
      if (files[name].check.reconciles === false)
        expect(credits, name).toThrow('does not add up')
      else expect(credits(), name).toEqual(files[name].credits)
    }
  })

  test.each([
    'air-bank.csv',
    'mbank.csv',
    'kb-plus.csv',
    'direction-column.csv',
    'two-amount-columns.csv',
    'not-booked.csv',
    'padded-amounts.xml',
    'two-days.zip',
  ])('%s gives its two incoming payments', name => {
    const credits = readStatements(sample(`statement-forms/${name}`))
      .flatMap(({ items }) => items)
      .filter(item => item.kind === 'credit')
    expect(credits).toMatchObject([
      { date: '2027-01-04', amount: 150_000n, variableSymbol: '4815162342' },
      { amount: 50_000n, variableSymbol: '1234567890' },
    ])
  })

  test.each([
    ['daily-2024-01-02.txt', '2024-01-02', '24.685', '22.526'],
    ['daily-2025-05-30.txt', '2025-05-30', '24.93', '21.967'],
    ['year-2022-rebuilt.txt', '2022-01-03', '24.82', '21.86'],
    ['year-2022-rebuilt.txt', '2022-03-02', '25.865', '23.297'],
  ])('%s gives the euro and the dollar of %s', (name, date, euro, dollar) => {
    const rates = readRates(sample(`cnb/${name}`))
      .filter(row => row.date === date && ['EUR', 'USD'].includes(row.base))
      .map(row => priceText(row.rate))
    expect(rates).toEqual([euro, dollar])
  })

  test('a market folder of 22 years is read whole', async () => {
    const market = await readMarketFolder(join(DATA, 'history-us-2004-2025'))
    expect(
      [market.funds, market.models, market.prices].map(rows => rows.length)
    ).toEqual([5, 5, 28_255])
  })
})
