import * as fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { bankCsv, camt, gpc, OWN_IBAN } from '../../test/bank-files.ts'
import { readStatements } from './bank/statements.ts'
import { readPositions } from './broker/custody.ts'
import { readFills } from './broker/fills.ts'
import { FileError } from './file-error.ts'
import { readFunds } from './market/funds.ts'
import { readModels } from './market/models.ts'
import { readPrices } from './market/prices.ts'
import { readRates } from './market/rates.ts'

const numRuns = Number(process.env.FUZZ_RUNS ?? 400)
const TRANSFERS = [
  { amount: 50_000, symbol: '1234567897', id: '1' },
  { amount: -1200, id: '2' },
  { amount: -50_000, reversal: true },
]

const readOwn = (bytes: Uint8Array) => readStatements(bytes, OWN_IBAN)

const SAMPLES: [string, (bytes: Uint8Array) => unknown, string][] = [
  ['GPC', readOwn, gpc(TRANSFERS)],
  ['camt.053', readOwn, camt(TRANSFERS)],
  ['bank CSV', readOwn, bankCsv(TRANSFERS)],
  [
    'funds',
    readFunds,
    'isin,ticker,name,currency,ter,assetClass,exposure,sustainable\nIE00B4L5Y983,EUNL,"World, all",EUR,0.002,equity,world,false\n',
  ],
  [
    'models',
    readModels,
    'family;riskLevel;isin;weight\nclassic;3;IE00B4L5Y983;60 %\nclassic;3;IE00BH04GL39;0,4\n',
  ],
  [
    'prices',
    readPrices,
    'date,isin,close,currency\n2027-01-04T17:30:00+01:00,IE00B4L5Y983,101.5,EUR\n5.1.2027,IE00B4L5Y983,1.02e2,EUR\n',
  ],
  [
    'fills',
    readFills,
    'date,isin,side,units,price,currency,commission,rate,id\n2027-01-04,IE00B4L5Y983,buy,72,100.20,EUR,3,25.01,T1\n',
  ],
  [
    'custody',
    readPositions,
    'date;isin;units\n4.1.2027;IE00B4L5Y983;1 072,5\n',
  ],
  ['rates', readRates, 'date,base,quote,rate\n2027-01-04,EUR,CZK,24.930\n'],
  [
    'daily rates',
    readRates,
    '30.05.2025 #103\nzemě|měna|množství|kód|kurz\nEMU|euro|1|EUR|24,930\n',
  ],
  [
    'yearly rates',
    readRates,
    'Datum|100 RUB|1 USD\n01.03.2022|21,000|22,800\nDatum|1 USD\n02.03.2022|23,300\n',
  ],
]

const piece = fc.oneof(
  fc.uint8Array({ maxLength: 6 }),
  fc
    .tuple(
      fc.constantFrom(
        ...'0 9 - . , ; | " < > & % e99 \0 \n \r <Ntry> </Stmt> __proto__ 😀'.split(
          ' '
        ),
        ' '
      ),
      fc.constantFrom(1, 1, 1, 2, 30, 3000)
    )
    .map(([text, times]) => Buffer.from(text.repeat(times)))
)

/** The sample with a few stretches cut out, overwritten or pushed in. */
function damaged(sample: string): fc.Arbitrary<Buffer> {
  const edit = fc.tuple(
    fc.noBias(fc.nat(sample.length)),
    fc.constantFrom(0, 0, 1, 1, 2, 10, 10_000),
    piece
  )
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map(edits =>
      edits.reduce(
        (bytes, [at, cut, added]) =>
          Buffer.concat([
            bytes.subarray(0, at),
            added,
            bytes.subarray(at + cut),
          ]),
        Buffer.from(sample)
      )
    )
}

describe.each(SAMPLES)('%s', (_name, read, sample) => {
  test('damage gives storable rows or a short refusal, and nothing else', async () => {
    expect(() => read(Buffer.from(sample))).not.toThrow()
    await fc.assert(
      fc.property(damaged(sample), bytes => {
        let rows
        try {
          rows = read(bytes)
        } catch (error) {
          if (!(error instanceof FileError)) throw error
          expect(error.text.cs + error.text.en).toMatch(/^\P{Cc}{20,700}$/u)
          return
        }
        const json = JSON.stringify(rows, (_key, value) =>
          typeof value === 'bigint'
            ? BigInt.asIntN(64, value) === value || 'OVERFLOW'
            : value
        )
        expect(json).not.toMatch(/\\u0000|\\ud[89a-f]|OVERFLOW/)
      }),
      { numRuns }
    )
  })
})

test.each([
  ['too many lines', 'x\n'.repeat(700_000), 'more than 600000 lines'],
  ['an endless line', ';'.repeat(1_000_000), 'longer than 10000'],
  ['too much text', 'x'.repeat(40_000_001), 'larger than 40 MB'],
  ['endless nesting', '<a>'.repeat(100_000), 'more elements, levels'],
  [
    'an endless entry',
    `<Ntry>${'<a>1</a>'.repeat(100_000)}`,
    'more elements, levels',
  ],
  ['an endless value', `<Ntry><a>${'vs1 '.repeat(100_000)}</a>`, 'or text'],
  ['endless attributes', `<a${' b=""'.repeat(100_000)}>`, 'or text'],
  [
    'endless notes',
    gpc(TRANSFERS) + '078x\n'.repeat(200_000),
    'Line 15: "078x"',
  ],
  ['endless statements', gpc([]).repeat(1001), 'more than 1000 statements'],
])('a file with %s is refused', (_name, text, cause) => {
  expect(() => readStatements(Buffer.from(text))).toThrow(cause)
})

test('an endless yearly rate file is refused', () => {
  const text = `Datum|1 EUR\n${'1.1.2020|25\n'.repeat(300_000)}`
  expect(() => readRates(Buffer.from(text))).toThrow('larger than 3 MB')
})
