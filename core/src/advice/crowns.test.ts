import { expect, test } from 'vitest'
import { addDays, addMonths } from '../calendar/days.ts'
import { CATALOGUE } from '../portfolio/catalogue.ts'
import { FAMILIES } from '../portfolio/fund.ts'
import { standardMix } from '../portfolio/picker.ts'
import { DEFAULT_ASSUMPTIONS } from './assumptions.ts'
import { adviseCrowns } from './crowns.ts'
import { allowedLevels, GOAL_TYPES } from './goal.ts'
import { NO_PAYMENTS } from './payments.ts'
import { planOf } from './plan.ts'
import { answersTo, profileOf, QUESTIONS } from './questionnaire.ts'
import { recommend, warningsFor } from './recommendation.ts'

const today = '2027-01-06'
const terms = {
  today,
  feeRate: 0.0099,
  interestRate: 0.03,
  assumptions: DEFAULT_ASSUMPTIONS,
  fundCosts: new Map(),
}
const modelOf = (riskLevel, family = 'classic') => ({
  weights: standardMix(CATALOGUE, family, riskLevel).map(line => ({
    ...line,
    assetClass: CATALOGUE.find(fund => fund.isin === line.isin).assetClass,
  })),
})
const advise = (type, targetDate, bearable, level = 1) =>
  adviseCrowns({ type, targetDate }, modelOf(level), bearable, terms)

test('the least part in crowns that she can bear is preselected', () => {
  expect(
    [0.2, 0.1, 0.05].map(fall => advise('house', null, fall).advised)
  ).toEqual([0, 5, 8])
  expect(advise('house', null, 0.3, 3)).toEqual({
    least: 0,
    advised: 0,
    reason: 'bearable',
  })
})

test('for a reserve or a date under two years away she chooses, unless both mixes are one', () => {
  const twoYears = addMonths(today, 24)
  expect(advise('reserve', null, 0.1)).toEqual({
    least: 5,
    advised: 8,
    reason: 'reserve',
  })
  expect(advise('house', addDays(twoYears, -1), 0.2)).toEqual({
    least: 0,
    advised: 8,
    reason: 'nearDate',
  })
  expect(advise('house', twoYears, 0.2).advised).toBe(0)
  expect(advise('reserve', null, 0.05)).toMatchObject({ least: 8, advised: 8 })
})

test('the advised mix draws no warning, and no advice of another level', () => {
  const saver = { riskScore: 3 }
  const goal = {
    type: 'reserve',
    targetDate: addMonths(today, 12),
    riskLevel: 3,
    crownTenths: 8,
  }
  expect(warningsFor(goal, saver, today)).toEqual([])
  expect(recommend(goal, saver, [], today).riskLevel).toBe(3)
})

test('whatever she answers and saves for, each mix on offer is one that she can bear', () => {
  const everyAnswer = QUESTIONS.reduce(
    (all, question) =>
      all.flatMap(some =>
        answersTo(question).map(answer => ({ ...some, [question]: answer }))
      ),
    [{}]
  )
  expect(everyAnswer).toHaveLength(71_680)
  // Only these two come of her answers into the mix.
  const savers = new Map(
    everyAnswer
      .map(profileOf)
      .map(saver => [`${saver.riskScore} ${saver.bearableFall}`, saver])
  )
  const dates = [
    null,
    ...[1, 11, 13, 23, 24, 25, 61, 480].map(months => addMonths(today, months)),
  ]
  const purposes = GOAL_TYPES.flatMap(type =>
    dates.map(targetDate => ({ type, targetDate }))
  )
  for (const { riskScore, bearableFall } of savers.values()) {
    const models = FAMILIES.flatMap(family =>
      allowedLevels(riskScore).map(level => modelOf(level, family))
    )
    for (const model of models) {
      for (const purpose of purposes) {
        const { least, advised } = adviseCrowns(
          purpose,
          model,
          bearableFall,
          terms
        )
        const wish = {
          ...purpose,
          initial: 1000,
          monthly: 0,
          expected: NO_PAYMENTS,
          landing: false,
        }
        const fall = crownTenths =>
          planOf({ ...wish, crownTenths }, model, terms).badYearShare
        expect(Math.max(fall(least), fall(advised))).toBeLessThanOrEqual(
          bearableFall
        )
        if (least > 0) expect(fall(least - 1)).toBeGreaterThan(bearableFall)
      }
    }
  }
}, 60_000)
