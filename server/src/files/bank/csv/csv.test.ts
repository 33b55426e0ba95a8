import { describe, expect, test } from 'vitest'
import { signedAmount } from '../statement.ts'
import { readStatements } from '../statements.ts'

const read = (...lines: string[]) =>
  readStatements(Buffer.from(lines.join('\r\n')))[0]!
const crowns = (...lines: string[]) =>
  read(...lines).items.map(item => Number(signedAmount(item)) / 100)
const withColumn = (heading: string, first: string, second: string) =>
  crowns(
    `${heading};Datum;Částka`,
    `${first};4.1.2027;1500`,
    `${second};4.1.2027;200`
  )

describe('amounts without a sign', () => {
  test.each([
    ['Směr', 'Příchozí', 'Odchozí'],
    ['Smer platby', 'Prichádzajúca', 'Odchádzajúca'],
    ['Credit/Debit', 'CRDT', 'DBIT'],
    ['D/C', 'C', 'D'],
    ['Znaménko', '+', '-'],
    ['Typ', 'Kredit', 'Debet'],
    ['Typ transakce', 'Příchozí úhrada', 'Odchozí úhrada'],
    ['Pohyb', 'Příjem', 'Výdaj'],
    ['Flow', 'IN', 'OUT'],
  ])('take their direction from %s: %s or %s', (...column) => {
    expect(withColumn(...column)).toEqual([1500, -200])
  })

  test.each([
    ['Směr', 'Příchozí', 'Interní'],
    ['Směr', 'Příchozí', ''],
    ['MD/D', 'D', 'D'],
    ['Typ', '2', '1'],
    ['Typ', 'Kredit', 'Zatížení'],
    ['Typ', 'Trvalý příkaz', 'Odchozí úhrada'],
    ['Richtung', 'Eingang', 'Ausgang'],
    ['Stav', 'Zaúčtováno', 'Stornováno'],
    ['Stav', '1', '0'],
    ['Potvrzeno', 'Ano', 'Ne'],
    ['Devisa', 'EUR', 'EUR'],
  ])('are refused beside %s: %s or %s', (...column) => {
    expect(() => withColumn(...column)).toThrow(
      /^Line \d: .* is not understood/
    )
  })

  test('are credits beside columns that only describe them', () => {
    expect(withColumn('Poznámka', 'výběr', 'Ne')).toEqual([1500, 200])
    expect(
      withColumn('Typ', 'Bezhotovostní příjem', 'Platba převodem')
    ).toEqual([1500, 200])
  })
})

test('a sign that contradicts the direction is refused, unless the line is a reversal', () => {
  const lines = ['Datum;Směr;Částka;Typ', '4.1.2027;Příchozí;-500;']
  expect(() => read(...lines)).toThrow("Line 2: The amount's sign contradicts")
  expect(read(lines[0]!, `${lines[1]}Storno`).items[0]!.kind).toBe(
    'credit_reversal'
  )
})

test.each([
  ['Příjem;Výdaj', '1500;', ';200'],
  ['Kredit (CZK);Debet (CZK)', '1500;0,00', '0,00;-200'],
  ['Money out;Money in', ';1500', '200;'],
])('%s are a column each', (heading, first, second) => {
  const header = `Datum;${heading}`
  expect(crowns(header, `4.1.2027;${first}`, `4.1.2027;${second}`)).toEqual([
    1500, -200,
  ])
  expect(() => read(header, '4.1.2027;1;2')).toThrow(
    'both money in and money out'
  )
})

test.each([
  ['Zaúčtováno', 'Ano', 'Ne'],
  ['Zaúčtované', 'Áno', 'Nie'],
  ['Zaúčtováno', '4.1.2027', ''],
  ['Stav transakce', 'Provedeno', 'Čeká na zaúčtování'],
  ['Stav', 'Zaúčtováno', 'Nezaúčtováno'],
  ['Status', 'BOOK', 'PDNG'],
  ['Fáze', 'Completed', 'Pending'],
  ['Blokace', '', 'Ano'],
  ['Typ', 'Platba', 'Blokace'],
])('only booked lines count, by %s: %s or %s', (...column) => {
  expect(withColumn(...column)).toEqual([1500])
})

test('a line without its booking date is not booked', () => {
  expect(
    read('Datum provedení;Datum zaúčtování;Částka', '4.1.2027;;9000')
  ).toMatchObject({ items: [], unbooked: 1 })
})

test('padded dates under Czech headings have the day first', () => {
  const dateOf = (heading: string, ...dates: string[]) =>
    read(`${heading};Amount`, ...dates.map(date => `${date};1`)).items[0]!.date
  expect(dateOf('Datum', '04/01/2027')).toBe('2027-01-04')
  expect(dateOf('Datum', '01/04/2027', '01/13/2027')).toBe('2027-01-04')
  expect(() => dateOf('Datum', '1/4/2027')).toThrow('ambiguous')
  expect(() => dateOf('Date', '04/01/2027')).toThrow('ambiguous')
})

test('the account and balances are found around the table, and sentences and totals are passed over', () => {
  const lines = [
    '#Číslo účtu:;',
    '670100-2200000001/6210;',
    ';;#Počáteční zůstatek:;1 000,00 CZK',
    '#Datum zaúčtování transakce;#Protistrana;#VS;#Částka transakce',
    "04-01-2027;'000019-2000145399/0800';7;1 500,00",
    '04-01-2027;;;-200,00',
    'Celkem;;;1 300,00',
    ';;;;Konečný zůstatek: 2 300,00 CZK',
    'Děkujeme, že jste s námi.',
  ]
  expect(read(...lines)).toMatchObject({
    accounts: ['670100-2200000001/6210'],
    balances: { opening: 100_000n, closing: 230_000n },
    items: [{ otherIban: 'CZ6508000000192000145399' }, { kind: 'debit' }],
  })
  expect(() => read(...lines.toSpliced(5, 1))).toThrow('does not add up')
  expect(() => read(...lines, 'včera;;7;500')).toThrow('is not a date')
})

test('running balances check a statement in any order, and a fee is a debit', () => {
  const header = 'Datum;Částka;Poplatek;Zůstatek'
  const lines = [
    '6.1.2027;500;;2795',
    '5.1.2027;-200;-5;2295',
    '4.1.2027;1500;;2500',
  ]
  expect(read(header, ...lines).balances).toEqual({
    opening: 100_000n,
    closing: 279_500n,
  })
  expect(crowns(header, ...lines)).toEqual([500, -200, -5, 1500])
  expect(() => read(header, ...lines.toSpliced(1, 1))).toThrow(
    'does not add up'
  )
})
