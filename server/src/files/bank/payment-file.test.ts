import { expect, test } from 'vitest'
import {
  fitsAbo,
  type PaymentBatch,
  writeAbo,
  writePain001,
} from './payment-file.ts'
import { readXmlRecords, type XmlRecord } from './xml.ts'

const batch: PaymentBatch = {
  number: 7,
  createdAt: new Date('2027-01-06T09:00:00Z'),
  dueOn: '2027-01-06',
  payer: { name: 'Obchodník a.s.', iban: 'CZ6508000000192000145399' },
  payments: [
    {
      reference: 'A1',
      iban: 'CZ7801000000000000000123',
      name: 'Jiří <Šťastný> & syn',
      amount: 10_047_288n,
      currency: 'CZK',
      variableSymbol: '4815160',
      message: 'Výběr',
    },
    {
      reference: 'B2',
      iban: 'CZ3520100000002200018111',
      name: '',
      amount: 5n,
      currency: 'CZK',
      variableSymbol: null,
      message: 'Vratka\r\n123 999 0 01000000',
    },
  ],
}

test('an ABO order has one line a payment, whatever its message holds', () => {
  expect(writeAbo(batch).split('\r\n')).toEqual([
    'UHL1060127OBCHODNIK A.S.      0000000000001999000000000000',
    '1 1501 007000 0800',
    '2 19-2000145399 10047293 060127',
    '123 10047288 4815160 01000000 0 AV:Vyber',
    '2200018111 5 0 20100000 0 AV:Vratka 123 999 0 01000000',
    '3 +',
    '5 +',
    '',
  ])
})

test('ABO takes neither a foreign account nor another currency', () => {
  expect(fitsAbo({ iban: 'NL91ABNA0417164300', currency: 'CZK' })).toBe(false)
  expect(fitsAbo({ iban: batch.payer.iban, currency: 'EUR' })).toBe(false)
})

test('a pain.001 order is well-formed and its control sum is exact', () => {
  const records: XmlRecord[] = []
  const keep = (record: XmlRecord) => void records.push(record)
  readXmlRecords(
    writePain001(batch),
    new Map([
      ['GrpHdr', keep],
      ['CdtTrfTxInf', keep],
    ])
  )
  const [header, ...payments] = records
  expect([header?.first('NbOfTxs'), header?.first('CtrlSum')]).toEqual([
    '2',
    '100472.93',
  ])
  const paths = [
    'PmtId/EndToEndId',
    'Amt/InstdAmt',
    'Amt/InstdAmt@Ccy',
    'Cdtr/Nm',
    'CdtrAcct/Id/IBAN',
  ]
  expect(
    payments.map(payment => paths.map(path => payment.first(path)))
  ).toEqual([
    [
      '/VS4815160/SS/KS',
      '100472.88',
      'CZK',
      'Jiri Stastny syn',
      'CZ7801000000000000000123',
    ],
    ['B2', '0.05', 'CZK', 'NOTPROVIDED', 'CZ3520100000002200018111'],
  ])
})
