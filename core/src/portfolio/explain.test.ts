import { expect, test } from 'vitest'

import { crowns } from '../money/amounts.ts'
import { type Decided, explainRebalance, type Glossary } from './explain.ts'

const GLOSSARY: Glossary = {
  funds: new Map([
    ['US', { name: 'America', assetClass: 'equity' }],
    ['EU', { name: 'Europe', assetClass: 'equity' }],
    ['BOND', { name: 'Bonds', assetClass: 'bond' }],
  ]),
  versions: [
    { id: 'three', family: 'classic', riskLevel: 3 },
    { id: 'newer', family: 'classic', riskLevel: 3 },
    { id: 'green', family: 'sustainable', riskLevel: 3 },
    { id: 'four', family: 'classic', riskLevel: 4 },
  ],
}

function recipe(text: string) {
  const [modelId, brake, landing] = text.split('/')
  return { modelId, brakeSteps: Number(brake), landingSteps: Number(landing) }
}

/** `lines` reads as `ISIN value weight, …`. */
function told(cause, [from, to], lines: string, rest: Partial<Decided> = {}) {
  const reason = {
    type: 'rebalance',
    cause,
    from: recipe(from),
    to: recipe(to),
    brakeOn: true,
    threshold: '0.05',
    lines: lines.split(', ').map(line => {
      const [isin, value, weight] = line.split(' ')
      return { isin: isin === 'CASH' ? null : isin, value, weight }
    }),
  }
  const decided = {
    reason,
    status: 'done',
    amount: crowns(500),
    ...rest,
  } as Decided
  const inWords = language =>
    explainRebalance(decided, GLOSSARY, language).text.replaceAll('\u00a0', ' ')
  return { en: inWords('en'), cs: inWords('cs') }
}

const SAME = ['three/0/0', 'three/0/0'] as [string, string]
const DRIFTED = 'US 5700 0.5, BOND 4300 0.5, CASH 0 0'

test('a drift is told with what was really sold', () => {
  const orders = [
    { isin: 'US', side: 'sell', amount: 124_012n },
    { isin: 'BOND', side: 'buy', amount: 124_012n },
  ] as const
  expect(told('drift', SAME, DRIFTED, { orders })).toEqual({
    en: 'Shares had grown to 57% of this goal, so we sold 1,240 Kč of them and bought bonds. Your mix is back at 50%.',
    cs: 'Podíl akcií v tomto cíli vzrostl na 57 %, proto jsme prodali akcie za 1 240 Kč a koupili dluhopisy. Podíl je zpět na 50 %.',
  })
})

test('an open or cancelled rebalance is not told as done', () => {
  expect(told('drift', SAME, DRIFTED, { status: 'trading' }).en).toContain(
    'so we are selling about 700 Kč of them and buying bonds. Your mix will be back'
  )
  expect(told('drift', SAME, DRIFTED, { status: 'cancelled' }).en).toMatch(
    /this goal\. We called the trades off/
  )
})

test('a fall of shares, and a drift between funds of one kind, name what moved', () => {
  expect(told('drift', SAME, 'US 4300 0.5, BOND 5700 0.5').en).toMatch(
    /^Shares had shrunk to 43%.*700 Kč of bonds and bought shares/
  )
  expect(
    told('drift', SAME, 'US 3600 0.3, EU 1400 0.2, BOND 5000 0.5').en
  ).toMatch(
    /^The fund America had grown to 36%.*moved about 600 Kč between funds/
  )
})

test.each([
  [
    'model',
    'four/0/0',
    'US 5000 0.7, BOND 5000 0.3',
    /from risk level 3 to 4, so we sold about 2,000 Kč of bonds and bought shares\. Shares now make up 70%/,
  ],
  [
    'model',
    'green/0/0',
    'EU 0 0.5, BOND 5000 0.5, US 5000 0',
    /^You chose sustainable funds, so we moved about 5,000 Kč between funds/,
  ],
  [
    'model',
    'newer/0/0',
    'EU 0 0.5, BOND 5000 0.5, US 5000 0',
    /^We updated the choice of funds/,
  ],
  [
    'brake',
    'three/1/0',
    'US 5000 0.4, BOND 5000 0.6',
    /^Markets were stormy.*1,000 Kč of shares and bought bonds/,
  ],
  [
    'landing',
    'three/0/1',
    'US 4500 0.333333, BOND 4500 0.333333, CASH 0 0.333334',
    /within two years, so we sold about 3,000 Kč of shares and bonds and kept the money in plain crowns\. 33%/,
  ],
  ['idle_cash', 'three/0/0', 'US 0 1, CASH 500 0', /^500 Kč was lying idle/],
])(
  'a change of %s to %s says why and what it did',
  (cause, to, lines, sentence) => {
    const { en, cs } = told(cause, ['three/0/0', to], lines)
    expect(en).toMatch(sentence)
    expect(cs).toMatch(/^\p{Lu}.*, proto jsme .*\.$/u)
  }
)

test('a landing that is switched off spends the cash', () => {
  expect(
    told(
      'landing',
      ['three/0/1', 'three/0/0'],
      'US 3000 0.5, BOND 3000 0.5, CASH 3000 0'
    ).en
  ).toContain('so we put about 3,000 Kč of its cash into shares and bonds')
})
