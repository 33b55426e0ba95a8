import { expect, test } from 'vitest'
import { FAMILIES } from '../portfolio/fund.ts'
import { recommend, warningsFor } from './recommendation.ts'

const today = '2027-01-06'
const saver = { riskScore: 3, wantsSustainable: false, sellsAfterFall: false }
const advise = (type, targetDate, changes = {}, families = FAMILIES) =>
  recommend(
    { type, targetDate },
    { ...saver, ...changes },
    families.map(family => ({ family })),
    today
  )

test('recommends the score, and one level less for a reserve or a near date', () => {
  expect(advise('house', null)).toMatchObject({
    riskLevel: 3,
    riskReason: 'profile',
  })
  expect(advise('reserve', null)).toMatchObject({
    riskLevel: 2,
    riskReason: 'reserve',
  })
  expect(advise('house', '2028-01-06')).toMatchObject({
    riskLevel: 2,
    riskReason: 'nearDate',
  })
})

test('follows the wish for sustainable funds, or says that it cannot', () => {
  const wish = { wantsSustainable: true }
  expect(advise('other', null, wish).family).toBe('sustainable')
  expect(advise('other', null, wish, ['classic'])).toMatchObject({
    family: 'classic',
    familyReason: 'unavailable',
  })
})

test('suggests the brake from level 3, only to savers who would sell', () => {
  expect(advise('other', null).brake).toBe(false)
  expect(advise('other', null, { sellsAfterFall: true }).brake).toBe(true)
  expect(advise('reserve', null, { sellsAfterFall: true }).brake).toBe(false)
})

test('suggests a landing for dated goals other than retirement', () => {
  expect(advise('house', '2037-01-01').landing).toBe(true)
  expect(advise('house', null).landing).toBe(false)
  expect(advise('retirement', '2057-01-01').landing).toBe(false)
})

test('warns when risk and date clash, and that a reserve can fall', () => {
  const warn = goal => warningsFor({ type: 'house', ...goal }, saver, today)
  expect(warn({ targetDate: '2037-01-06', riskLevel: 3 })).toEqual([])
  expect(warn({ targetDate: '2030-01-06', riskLevel: 4 })).toEqual([
    'riskAboveDate',
    'riskAboveProfile',
  ])
  expect(warn({ type: 'reserve', targetDate: null, riskLevel: 2 })).toEqual([
    'reserveCanFall',
  ])
})
