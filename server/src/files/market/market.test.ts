import { describe, expect, test } from 'vitest'
import { readFunds } from './funds.ts'
import { readModels } from './models.ts'
import { readPrices } from './prices.ts'
import { readRates } from './rates.ts'

const WORLD = 'IE00B4L5Y983'
const BONDS = 'IE00BH04GL39'
const FUNDS = `isin,ticker,name,currency,ter,assetClass,exposure,sustainable\n${WORLD},EUNL,Světové akcie,EUR,0.002,money_market,world,false\n`
const MODELS = `family,riskLevel,isin,weight\nclassic,3,${WORLD},0.625\nclassic,3,${BONDS},0.375\n`
const PRICES = `date,isin,close,currency\n2027-01-29,${WORLD},1234.5,EUR\n2027-02-01,${WORLD},19.235,EUR\n`
const RATES =
  'date,base,quote,rate\n2027-01-29,EUR,CZK,24.930\n2027-02-01,EUR,CZK,25.005\n'

const plain = (value: unknown) =>
  JSON.stringify(value, (key, field) => {
    if (key === 'line') return undefined
    return typeof field === 'bigint' ? String(field) : field
  })

const czechExcel = (text: string) =>
  `\uFEFF${text}`
    .replaceAll(',', ';')
    .replace(/(\d)\.(\d)/g, '$1,$2')
    .replace(/(\d{4})-0?(\d+)-0?(\d+)/g, '$3.$2.$1')
    .replace('false', 'NEPRAVDA')
    .replaceAll('\n', '\r\n')

const SAVED_AS: Record<string, (text: string) => string> = {
  'by Czech Excel': czechExcel,
  'under a title row': text => `Přehled "leden, únor\n\n${text}`,
  'with empty rows': text => text.replaceAll('\n', '\n\n,,,\n'),
  'with headers in capitals': text =>
    text.replace(/.*/, line => line.toUpperCase()),
  'with tabs': text => text.replaceAll(',', '\t'),
  'with every cell quoted': text => text.replace(/[^,\n]+/g, ' "$&" '),
  'with a column of notes': text => text.replace(/^(?=.)/gm, 'note,'),
  'twice over': text => text + text,
}

describe.each([
  ['funds', readFunds, FUNDS],
  ['models', readModels, MODELS],
  ['prices', readPrices, PRICES],
  ['rates', readRates, RATES],
])('%s', (_name, read, text) => {
  test.each(Object.entries(SAVED_AS))(
    'saved %s read the same',
    (_how, save) => {
      expect(plain(read(Buffer.from(save(text))))).toBe(
        plain(read(Buffer.from(text)))
      )
    }
  )
})

describe('prices', () => {
  const read = (...rows: [date: string, close: string][]) =>
    readPrices(
      Buffer.from(
        [
          'date;isin;close;currency',
          ...rows.map(([date, close]) => `${date};${WORLD};${close};EUR`),
        ].join('\n')
      )
    )

  test.each([
    '2027-01-31',
    '31. 1. 2027',
    '31.01.27',
    '31/1/2027',
    '1/31/2027',
    '2027/01/31 0:00',
    '20270131',
    '31-Jan-2027',
    'January 31, 2027',
    '31. ledna 2027',
  ])('%s is the last day of January', date =>
    expect(read([date, '1'])[0]?.date).toBe('2027-01-31')
  )

  test('a date with slashes needs another that shows which part is the month', () => {
    expect(() => read(['1/2/2027', '1'])).toThrow(
      'Line 2: "1/2/2027" is ambiguous'
    )
    expect(read(['1/2/2027', '1'], ['1/13/2027', '1'])[0]?.date).toBe(
      '2027-01-02'
    )
    expect(read(['1/2/2027', '1'], ['13/1/2027', '1'])[0]?.date).toBe(
      '2027-02-01'
    )
  })

  test.each([
    '1234.5',
    '1 234,50',
    '1.234,5',
    '1,234.50',
    '1,2345E+03',
    '1234.49999999',
  ])('%s is 1234.5', close =>
    expect(read(['1.1.2027', close])[0]?.close).toBe(1_234_500_000n)
  )

  test('three digits after a mark that is not the decimal one are refused', () => {
    expect(() => read(['1.1.2027', '998,5'], ['2.1.2027', '1.002'])).toThrow(
      'Line 3: "1.002" is ambiguous'
    )
  })

  test.each([
    ['30.2.2027', '1', 'is not a date'],
    ['46418', '1', 'is not a date'],
    ['1.1.2027', 'high', 'is not a number'],
    ['1.1.2027', '0', 'above 0'],
    ['1.1.2027', '-5', 'above 0'],
    ['1.1.2027', '"5', 'quote is not closed'],
  ])('%s with %j is refused on its line', (date, close, cause) => {
    expect(() => read(['31.12.2026', '1'], [date, close])).toThrow(
      new RegExp(`^Line 3: .*${cause}`)
    )
  })

  test.each(['', 'null', '#N/A'])('%j is a day with no close', close =>
    expect(read(['1.1.2027', '1'], ['2.1.2027', close])).toHaveLength(1)
  )

  test('two closes for one day name both lines', () => {
    expect(() => read(['1.1.2027', '1'], ['1.1.2027', '2'])).toThrow(
      /^Line 3: .* already on line 2/
    )
  })

  test('an unquoted decimal comma between commas is refused, not cut off', () => {
    const file = `date,isin,currency,close\n2027-01-04,${WORLD},EUR,12,5`
    expect(() => readPrices(Buffer.from(file))).toThrow(
      'Line 2: The value "5" has no column'
    )
  })

  test('a missing column is named', () => {
    expect(() => readPrices(Buffer.from('date,isin,currency\n'))).toThrow(
      'Line 1: No header names these columns: close'
    )
  })
})

test('a TER is a fraction or has its percent sign', () => {
  const withTer = (ter: string) =>
    readFunds(Buffer.from(FUNDS.replace('0.002', ter)))
  expect(withTer('0.2 %')[0]?.ter).toBe(2000n)
  expect(() => withTer('0.2')).toThrow('Line 2: The TER')
})

test('a fund name in another encoding is refused, not garbled', () => {
  expect(() => readFunds(Buffer.from(FUNDS, 'latin1'))).toThrow(
    'Save the file as CSV UTF-8'
  )
})

test('a model must total exactly 100 %', () => {
  expect(() =>
    readModels(Buffer.from(MODELS.replace('0.375', '0.3749')))
  ).toThrow('classic 3 total 99.99 %')
})

describe('the national bank', () => {
  const rates = (text: string) =>
    readRates(Buffer.from(text)).map(row => [row.date, row.base, row.rate])

  test.each([
    '30.05.2025 #103\nzemě|měna|množství|kód|kurz\nEMU|euro|1|EUR|24,930\nMaďarsko|forint|100|HUF|6,175\n',
    '30 May 2025 #103\nCountry|Currency|Amount|Code|Rate\nEMU|euro|1|EUR|24.930\nHungary|forint|100|HUF|6.175\n',
  ])('a daily file gives its own date and the price of one unit', text => {
    expect(rates(text)).toEqual([
      ['2025-05-30', 'EUR', 24_930_000n],
      ['2025-05-30', 'HUF', 61_750n],
    ])
  })

  test('a yearly file is read by its latest header', () => {
    const text =
      'Datum|100 RUB|1 USD\n01.03.2022|21,000|22,800\nDatum|1 USD\n02.03.2022|23,300\n'
    expect(rates(text)).toEqual([
      ['2022-03-01', 'RUB', 210_000n],
      ['2022-03-01', 'USD', 22_800_000n],
      ['2022-03-02', 'USD', 23_300_000n],
    ])
    expect(() => rates(text.replace('Datum|1 USD\n', ''))).toThrow(
      'Line 3: There are 1 rates'
    )
  })

  test('a column of notes in a yearly file is passed over', () => {
    const text = 'Datum;1 USD;Poznámka\n1.3.2022;22,8;ok\n2.3.2022;23,3;'
    expect(rates(text).map(([, , rate]) => rate)).toEqual([
      22_800_000n,
      23_300_000n,
    ])
  })
})
