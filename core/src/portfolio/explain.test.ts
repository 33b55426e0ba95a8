import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { toyGoal } from '../../test/toy-goal.ts'
import { moneyText, parseMoney, parseShare } from '../money/amounts.ts'
import { abs, sumBy } from '../money/decimal.ts'
import { explainRebalance, type Glossary } from './explain.ts'
import { reinvest } from './investing.ts'
import { shapeTarget } from './target.ts'

const FUNDS = {
  A: { name: 'America', assetClass: 'equity' },
  B: { name: 'Bonds', assetClass: 'bond' },
  C: { name: 'Europe', assetClass: 'equity' },
  D: { name: 'Deposits', assetClass: 'money_market' },
  E: { name: 'Green', assetClass: 'equity' },
} as const
const model = (id, family, riskLevel, weights: Record<string, string>) => ({
  ...{ id, family, riskLevel, version: 1 },
  weights: Object.entries(weights).map(([isin, weight]) => ({
    isin,
    assetClass: FUNDS[isin].assetClass,
    weight: parseShare(weight),
  })),
})
const MODELS = [
  model('three', 'classic', 3, { A: '0.3', C: '0.2', B: '0.5' }),
  model('newer', 'classic', 3, { E: '0.3', C: '0.2', B: '0.5' }),
  model('green', 'sustainable', 3, { E: '0.5', B: '0.5' }),
  model('four', 'classic', 4, { A: '0.42', C: '0.28', B: '0.3' }),
  model('greenFour', 'sustainable', 4, { E: '0.7', B: '0.2', D: '0.1' }),
]
const GLOSSARY: Glossary = {
  funds: new Map(Object.entries(FUNDS)),
  versions: MODELS,
}

const aim = (id = 'three', brake: number | 'off' = 0, landing = 0) =>
  shapeTarget(
    MODELS.find(each => each.id === id),
    brake,
    landing
  )

/** A goal on the evening when its target or its prices have changed. */
function changed(from, to, closes = {}, paid = 10_000) {
  const toy = toyGoal()
  toy.target = from
  toy.pay(paid)
  toy.run().closes = closes
  toy.target = to
  return toy.run()
}

function told({ changes }) {
  const movement = [...changes.movements].find(
    ({ type }) => type === 'rebalance'
  )
  if (!movement) return null
  const orders = [...changes.orders].filter(
    order => order.movementId === movement.id && order.status !== 'rejected'
  )
  const [en, cs] = (['en', 'cs'] as const).map(language =>
    explainRebalance({ ...movement, orders }, GLOSSARY, language)
  )
  const plain = text => text.replaceAll('\u00a0', ' ')
  return { title: en.title, en: plain(en.text), cs: plain(cs.text), orders }
}

test('a drift is told as planned, and then with what was really sold', () => {
  const toy = changed(aim(), aim(), { A: '114', C: '114', B: '86' })
  expect(told(toy).en).toContain(
    'so we are selling about 700 Kč of them and buying bonds. Your mix will be back'
  )
  toy.closes = { A: '115', C: '115', B: '86' }
  expect(told(toy.run())).toMatchObject({
    en: 'Shares had grown to 57% of this goal, so we sold 706.14 Kč of them and bought bonds. Your mix is back at 50%.',
    cs: 'Podíl akcií v tomto cíli vzrostl na 57 %, proto jsme prodali akcie za 706,14 Kč a koupili dluhopisy. Podíl je zpět na 50 %.',
  })
})

test('a rebalance that was called off is not told as done', () => {
  const toy = changed(aim(), aim('four'))
  toy.withdraw(100)
  expect(told(toy).en).toMatch(/to 4\. We called the trades off/)
})

test.each([
  [
    aim(),
    aim(),
    { A: '86', C: '86', B: '114' },
    /^Shares had shrunk to 43%.*700 Kč of bonds and bought shares/,
  ],
  [
    aim(),
    aim(),
    { A: '120', C: '70' },
    /^The fund America had grown to 36%.*moved 600 Kč between funds/,
  ],
  [
    aim(),
    aim('four'),
    {},
    /from risk level 3 to 4, so we sold 2,000 Kč of bonds and bought shares\. That brought shares to 70%/,
  ],
  [
    aim(),
    aim('green'),
    {},
    /^You chose sustainable funds, so we moved 5,000 Kč/,
  ],
  [aim(), aim('newer'), {}, /^We updated the choice of funds/],
  [
    aim(),
    aim('three', 1),
    {},
    /^The market brake reacted to stormy markets.*of shares and bought bonds/,
  ],
  [aim('three', 1), aim(), {}, /^The market brake eased off as markets calmed/],
  [
    aim('three', 1),
    aim('three', 'off'),
    {},
    /^The market brake was switched off, so/,
  ],
  [
    aim(),
    aim('three', 0, 1),
    {},
    /two years away, so we sold 3,333.34 Kč of .* and kept the money in plain crowns\. Plain crowns then made up 33%/,
  ],
  [
    aim('three', 0, 1),
    aim(),
    {},
    /so we put 3,333.34 Kč of its plain crowns into/,
  ],
  [
    aim(),
    aim('three', 0, 1),
    { B: '40' },
    /sold 2,666.67 Kč of shares, bought 333.33 Kč of bonds, and kept 2,333.34 Kč in plain crowns/,
  ],
])('a change says why and what it did: %#', (from, to, closes, sentence) => {
  const { en, cs } = told(changed(from, to, closes).run())
  expect(en).toMatch(sentence)
  expect(cs).toMatch(/^\p{Lu}.*, proto jsme .*\.$/u)
})

test('several changes at once are all named', () => {
  const toy = changed(aim('three', 1), aim('greenFour', 'off')).run()
  expect(told(toy)).toMatchObject({
    title:
      'New risk level, switch to sustainable funds and market brake switched off',
    cs: expect.stringMatching(
      /^Stupeň rizika se změnil ze 3 na 4, cíl přešel na udržitelné fondy a brzda v bouřce byla vypnuta, proto/
    ),
  })
})

test('idle cash is told with the part of it that stays in crowns', () => {
  const toy = changed(aim('three', 0, 1), aim('three', 0, 1))
  reinvest(toy.book, toy.desk, parseMoney('300'))
  expect(told(toy.run()).en).toBe(
    '300 Kč was lying idle in this goal, so we invested 200 Kč by your mix and kept 100 Kč in plain crowns.'
  )
})

const KIND_WORDS = { equity: 'shares', bond: 'bonds', money_market: 'euros' }
const amountsIn = (text: string, group: string) =>
  [...text.matchAll(/\d[\d ,.]*(?= Kč)/g)].map(([amount]) =>
    parseMoney(amount.replaceAll(group, '').replace(',', '.'))
  )

test('whatever a goal holds, the sentence accounts for every trade and every crown', () => {
  const target = fc
    .tuple(
      fc.constantFrom(...MODELS),
      fc.constantFrom('off' as const, 0, 1, 2),
      fc.nat(2)
    )
    .map(recipe => shapeTarget(...recipe))
  const close = fc.bigInt({ min: 4000n, max: 20_000n }).map(moneyText)
  const closes = fc.record({ A: close, B: close, C: close, D: close, E: close })
  const paid = fc.integer({ min: 100, max: 1_000_000 })

  function check(from, to, planned, filled, amount) {
    const toy = changed(from, to ?? from, planned, amount)
    fc.pre(told(toy) !== null)
    const cashBefore = toy.book.cash
    toy.closes = filled
    const { en, cs, orders } = told(toy.run())
    const on = side => orders.filter(order => order.side === side)
    const [sold, bought] = ['sell', 'buy'].map(side =>
      sumBy(on(side), (order: { amount: bigint }) => order.amount)
    )
    const kept = toy.book.cash - cashBefore
    const said = pattern => amountsIn(pattern.exec(en)?.[0] ?? '', ',')[0] ?? 0n

    expect(said(/(sold|moved) \S+ Kč/)).toBe(sold)
    expect(
      /kept the money/.test(en)
        ? sold
        : said(/kept \S+ Kč/) - said(/(added|put) \S+ Kč/)
    ).toBe(kept)
    for (const each of amountsIn(en, ','))
      expect([sold, bought, abs(kept)]).toContain(each)
    expect(amountsIn(cs, ' ')).toEqual(amountsIn(en, ','))

    if (en.includes('between funds')) return expect(bought).toBe(sold)
    const [why, action] = en.split(/, so we |\. /)
    const [sales, buys = ''] = action
      .replace('of them', why.split(' had ')[0].toLowerCase())
      .split(/bought|put/)
    for (const [side, text] of [
      ['sell', sales],
      ['buy', buys],
    ])
      for (const [kind, word] of Object.entries(KIND_WORDS))
        expect(text.includes(word)).toBe(
          on(side).some(({ isin }) => FUNDS[isin].assetClass === kind)
        )
  }

  fc.assert(
    fc.property(target, fc.option(target), closes, closes, paid, check),
    { numRuns: 400 }
  )
})
