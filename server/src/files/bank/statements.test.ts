import { zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import {
  bankCsv,
  camt,
  gpc,
  OWN_IBAN,
  SENDER_IBAN,
} from '../../../test/bank-files.ts'
import { readStatements } from './statements.ts'

const itemsOf = (text: string | Buffer, iban?: string) =>
  readStatements(Buffer.from(text), iban).flatMap(({ items }) => items)

/** Enough of Windows-1250 for these files; the rest agrees with Latin-1. */
const windows1250 = (text: string) =>
  Buffer.from(
    text
      .replaceAll('ě', '\xec')
      .replaceAll('č', '\xe8')
      .replaceAll('ř', '\xf8'),
    'latin1'
  )

describe.each([
  ['GPC', gpc],
  ['camt.053', camt],
  ['CSV', bankCsv],
])('%s', (_name, write) => {
  test('gives the date, amount, symbol, id and sender of a credit', () => {
    const file = write([{ amount: 150_050, symbol: '1234', id: '0077' }])
    expect(itemsOf(file, OWN_IBAN)).toMatchObject([
      {
        kind: 'credit',
        date: '2027-01-04',
        amount: 150_050n,
        currency: 'CZK',
        variableSymbol: '1234',
        bankId: '77',
        otherIban: SENDER_IBAN,
      },
    ])
  })

  test('symbols lose their leading zeros and keep their trailing ones', () => {
    const symbols = ['0004815160', '0000000000', '']
    const file = write(symbols.map(symbol => ({ amount: 100, symbol })))
    expect(itemsOf(file).map(item => item.variableSymbol)).toEqual([
      '4815160',
      null,
      null,
    ])
  })

  test('a reversal is never a credit or a plain debit', () => {
    const file = write([
      { amount: -300 },
      { amount: -500, reversal: true },
      { amount: 300, reversal: true },
    ])
    expect(itemsOf(file).map(item => item.kind)).toEqual([
      'debit',
      'credit_reversal',
      'debit_reversal',
    ])
  })

  test('a statement for another account is refused', () => {
    const file = write([{ amount: 100 }], { iban: SENDER_IBAN })
    expect(() => itemsOf(file, OWN_IBAN)).toThrow(/another account \(.*123\)/)
  })

  test('a statement that lost a line is refused with its sums', () => {
    const file = write([{ amount: 100 }, { amount: 200, id: '987' }], {
      opening: -1000,
    })
    expect(() => itemsOf(file.replace(/.*987.*\r?\n/, ''))).toThrow(
      'opening balance -10.00 + credits 1.00 − debits 0.00 = -9.00, but the closing balance is -7.00'
    )
  })

  test('a statement without balances is read', () => {
    expect(itemsOf(write([{ amount: 100 }], { opening: null }))).toHaveLength(1)
  })

  test('line ends and a byte-order mark change nothing', () => {
    const file = write([{ amount: 100, symbol: '5' }])
    expect(itemsOf(`\uFEFF${file.replace(/\r?\n/g, '\r')}`)).toEqual(
      itemsOf(file)
    )
  })
})

describe('GPC', () => {
  const withCode = (file: string, code: string) =>
    file.replace(/^(075.{57})./m, `$1${code}`)

  test('posting code 4 goes the way that the balances say', () => {
    const kindOf = (amount: number) =>
      itemsOf(withCode(gpc([{ amount }]), '4'))[0]?.kind
    expect(kindOf(500)).toBe('debit_reversal')
    expect(kindOf(-500)).toBe('credit_reversal')
  })

  test('an unknown posting code, an impossible date and a cut line name their line', () => {
    const file = gpc([{ amount: 500 }])
    expect(() => itemsOf(withCode(file, '7'))).toThrow(
      'Line 2: The posting code 7'
    )
    expect(() => itemsOf(gpc([{ amount: 500, date: '2027-02-30' }]))).toThrow(
      'Line 2: "300227" is not a date'
    )
    expect(() => itemsOf(file.slice(0, 190))).toThrow(
      /^Line 2: .* is not a whole GPC record/
    )
  })

  test('names are Windows-1250, and notes belong to the item above', () => {
    const file = `${gpc([{ amount: 500 }]).replace('Novakova', 'Dvořáček')}078Spoření, VS 42\r\n\x1a`
    expect(itemsOf(windows1250(file))).toMatchObject([
      {
        otherName: 'Jana Dvořáček',
        message: 'Spoření, VS 42',
        variableSymbol: '42',
      },
    ])
  })

  test('accounts with shuffled digits are put back in order', () => {
    const file = gpc([{ amount: 500 }])
      .replaceAll('0000192000145399', '9394200015000019')
      .replace('0000000000000123', '3120000000000000')
    expect(itemsOf(file, OWN_IBAN)[0]?.otherIban).toBe(SENDER_IBAN)
  })
})

describe('camt.053', () => {
  const file = camt([{ amount: 50_000 }])
  const withDetails = (xml: string) => file.replace(/<TxDtls>.*<\/TxDtls>/, xml)
  const message = (text: string) => `<RmtInf><Ustrd>${text}</Ustrd></RmtInf>`
  const reference = (text: string) =>
    `<RmtInf><Strd><CdtrRefInf><Ref>${text}</Ref></CdtrRefInf></Strd></RmtInf>`
  const endToEnd = (text: string) =>
    `<Refs><EndToEndId>${text}</EndToEndId></Refs>`

  test.each([
    [endToEnd('/VS123/SS456/KS0308'), '123'],
    [endToEnd('/VS/0123/SS/456/KS/0308'), '123'],
    [endToEnd('VS:123SS:456KS:0308'), '123'],
    [endToEnd('/VS/SS456/KS'), null],
    [reference('VS:123'), '123'],
    [reference('123'), null],
    [message('/vs/123'), '123'],
    [message('Vklad, v.s. 123'), '123'],
    [message('variabilní symbol: 123'), '123'],
    [message('AVS 123'), null],
    [message('VS 12345678901'), null],
  ])('the symbol in %s is %s', (xml, variableSymbol) => {
    expect(itemsOf(withDetails(`<TxDtls>${xml}</TxDtls>`))).toMatchObject([
      { variableSymbol, symbolsConflict: false },
    ])
  })

  test('two different symbols are a conflict', () => {
    const xml = `<TxDtls>${endToEnd('VS1')}${message('VS 2')}</TxDtls>`
    expect(itemsOf(withDetails(xml))[0]?.symbolsConflict).toBe(true)
  })

  test('a batch is split only when its parts make up its amount', () => {
    const part = (amount: string, symbol: string) =>
      `<TxDtls>${endToEnd(`VS${symbol}`)}<AmtDtls><TxAmt><Amt Ccy="CZK">${amount}</Amt></TxAmt></AmtDtls></TxDtls>`
    expect(
      itemsOf(withDetails(part('200', '1') + part('300.00', '2')))
    ).toMatchObject([
      { amount: 20_000n, variableSymbol: '1' },
      { amount: 30_000n, variableSymbol: '2' },
    ])
    expect(
      itemsOf(withDetails(part('200', '1') + part('299', '2')))
    ).toMatchObject([{ amount: 50_000n, variableSymbol: null }])
  })

  test('an amount may be padded with zeros', () => {
    expect(
      itemsOf(file.replaceAll('>500.00<', '>000000000000500.000<'))
    ).toEqual(itemsOf(file))
  })

  test('a pending entry is not money yet', () => {
    const pending = camt([{ amount: 100 }], { opening: null })
    expect(itemsOf(pending.replace('BOOK', 'PDNG'))).toEqual([])
  })

  test('a booking time counts on its Prague day', () => {
    const late = file.replace(
      '<Dt>2027-01-04</Dt>',
      '<DtTm>2026-03-31T22:30:00Z</DtTm>'
    )
    expect(itemsOf(late)[0]?.date).toBe('2026-04-01')
  })

  test('a namespace prefix changes nothing', () => {
    expect(itemsOf(file.replace(/<(\/?)(?=[A-Z])/g, '<$1n:'))).toEqual(
      itemsOf(file)
    )
  })

  test('a cut file, another document and a declared entity are refused', () => {
    expect(() => itemsOf(file.slice(0, -12))).toThrow(
      /^Line 5: The XML is damaged/
    )
    expect(() => itemsOf('<html></html>')).toThrow('not a camt.053')
    expect(() => itemsOf('<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>')).toThrow(
      'undefined entity'
    )
  })
})

describe('CSV', () => {
  const withAmount = (amount: string) =>
    `Datum;Částka;VS\n31.1.2027;${amount};7`

  test('a Windows-1250 file reads as its UTF-8 twin', () => {
    const file = bankCsv([{ amount: 100, symbol: '5' }])
    expect(itemsOf(windows1250(file))).toEqual(itemsOf(file))
  })

  test.each([
    '1500',
    '1 500,00',
    '1\u00a0500,00 Kč',
    '+1.500,00',
    '1,500.00',
    '1500,-',
  ])('%s is 1,500 crowns in', amount => {
    expect(itemsOf(withAmount(amount))).toMatchObject([
      { kind: 'credit', amount: 150_000n },
    ])
  })

  test.each(['-49,00', '−49', '(49.00)', '49,00-'])(
    '%s is 49 crowns out',
    amount => {
      expect(itemsOf(withAmount(amount))).toMatchObject([
        { kind: 'debit', amount: 4900n },
      ])
    }
  )

  test('an amount that could be a thousand times off is refused', () => {
    expect(() => itemsOf(withAmount('1.500'))).toThrow(
      'Line 2: "1.500" is ambiguous'
    )
  })

  test('a symbol that a spreadsheet has rounded is refused', () => {
    expect(() => itemsOf('Datum;Objem;VS\n31.1.2027;500;4,81516E+09')).toThrow(
      'Line 2: The variable symbol'
    )
  })

  test('an instruction repeated with the other sign is a reversal', () => {
    const file =
      'Datum;Objem;ID pokynu\n4.1.2027;500;31\n5.1.2027;-500;31\n5.1.2027;-500;32'
    expect(itemsOf(file).map(item => item.kind)).toEqual([
      'credit',
      'credit_reversal',
      'debit',
    ])
  })
})

describe('ZIP', () => {
  const zip = (files: Record<string, string | Uint8Array>) =>
    Buffer.from(
      zipSync(
        Object.fromEntries(
          Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])
        ),
        { level: 0 }
      )
    )
  const day = gpc([{ amount: 100 }])

  test('gives the statements of any format and folder, and passes over the rest', () => {
    const archive = zip({
      'leden/10.csv': bankCsv([{ amount: 300 }]),
      'leden/9.xml': camt([{ amount: 200 }]),
      'leden/8.txt': day,
      'leden/8.pdf': '%PDF 1;2',
      '__MACOSX/leden/._8.txt': '1;2',
      'čti.txt': 'Výpisy za leden 2027.',
    })
    expect(itemsOf(archive).map(item => item.amount)).toEqual([
      100n,
      200n,
      300n,
    ])
  })

  test('is refused whole, with the cause', () => {
    const whole = zip({ 'a.gpc': day })
    const changed = Buffer.from(
      whole.toString('latin1').replace('Jana', 'Dana'),
      'latin1'
    )
    const huge = Buffer.from(whole)
    huge.writeUInt32LE(2e8, huge.indexOf('PK\x01\x02') + 24)
    const many = Object.fromEntries(
      Array.from({ length: 1001 }, (_, at) => [at, ''])
    )
    for (const [archive, cause] of [
      [zip({ 'a.gpc': day, 'b.gpc': day.slice(0, 190) }), 'b.gpc: Line 2:'],
      [zip({ 'a.pdf': '' }), 'holds no statement'],
      [zip({ 'a.zip': whole }), 'an archive in an archive'],
      [whole.subarray(0, 200), 'is damaged'],
      [changed, 'is damaged'],
      [huge, 'larger than 100 MB'],
      [zip(many), 'more than 1000 files'],
    ] as const)
      expect(() => itemsOf(archive)).toThrow(cause)
  })
})
