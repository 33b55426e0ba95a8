import { expect, test } from 'vitest'

import { partsOfHundred } from '../advice/mix.ts'
import { CATALOGUE } from './catalogue.ts'
import { FAMILIES, RISK_LEVELS } from './fund.ts'
import { canPickAll, pickFund, repick, standardMix } from './picker.ts'

const edited = (ticker, change) =>
  CATALOGUE.map(fund =>
    fund.ticker === ticker ? { ...fund, ...change } : fund
  )
const tickers = weights =>
  weights.map(({ isin }) => CATALOGUE.find(fund => fund.isin === isin)!.ticker)
const modelOf = family => ({
  family,
  weights: standardMix(CATALOGUE, family, 3),
})

test.each(FAMILIES)(
  'the %s models hold 20, 35, 50, 70 and 90 % shares',
  family => {
    const shares = RISK_LEVELS.map(
      level => partsOfHundred(standardMix(CATALOGUE, family, level)).equity
    )
    expect(shares).toEqual([20, 35, 50, 70, 90])
  }
)

test('the picker takes the cheapest approved fund that fits the family', () => {
  const pick = (funds, family) =>
    pickFund(funds, family, 'corporate_bonds')?.ticker
  expect(pick(CATALOGUE, 'classic')).toBe('VECA')
  expect(pick(CATALOGUE, 'sustainable')).toBe('SUA0')
  expect(pick(edited('SUA0', { ter: 100n }), 'classic')).toBe('SUA0')
  expect(pick(edited('VECA', { approved: false }), 'classic')).toBe('SUA0')
  expect(
    pick(edited('SUA0', { approved: false }), 'sustainable')
  ).toBeUndefined()
  expect(canPickAll(edited('SUA0', { approved: false }), 'sustainable')).toBe(
    false
  )
})

test('the sustainable family uses the ordinary money-market fund', () => {
  expect(tickers(modelOf('sustainable').weights)).toEqual([
    'SGAS',
    'SLMC',
    'AYEM',
    'SECA',
    'SUA0',
    'XEON',
  ])
})

test('a fund that loses approval gets a successor at its weight, if there is one', () => {
  const classic = modelOf('classic')
  expect(repick(CATALOGUE, classic)).toEqual(classic.weights)
  const proposed = repick(edited('SXR8', { approved: false }), classic)
  expect(tickers(proposed)).toEqual([
    'SGAS',
    ...tickers(classic.weights).slice(1),
  ])
  expect(proposed.map(fund => fund.weight)).toEqual(
    classic.weights.map(fund => fund.weight)
  )
  const sustainable = modelOf('sustainable')
  expect(repick(edited('SGAS', { approved: false }), sustainable)).toEqual(
    sustainable.weights
  )
})
