import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { allowedLevels } from './goal.ts'
import {
  answersTo,
  contradictionsIn,
  nameAnswers,
  numberAnswers,
  profileOf,
  QUESTIONS,
} from './questionnaire.ts'

const bold = Object.fromEntries(QUESTIONS.map(q => [q, answersTo(q).at(-1)]))
const anyAnswers = fc.record(
  Object.fromEntries(QUESTIONS.map(q => [q, fc.constantFrom(...answersTo(q))]))
)

test('eight questions give a score from 1 to 5', () => {
  expect(QUESTIONS).toHaveLength(8)
  const levels = [1, 2, 3, 4, 5]
  expect(
    levels.map(tolerance => profileOf({ ...bold, tolerance }).riskScore)
  ).toEqual(levels)
})

test('the horizon and the ability to bear a loss cap the score', () => {
  expect(profileOf(bold)).toMatchObject({ riskScore: 5, cappedBy: null })
  for (const cappedBy of ['horizon', 'capacity']) {
    expect(profileOf({ ...bold, [cappedBy]: 1 })).toMatchObject({
      riskScore: 1,
      cappedBy,
    })
  }
})

test('a bolder answer never lowers the score', async () => {
  await fc.assert(
    fc.property(anyAnswers, fc.constantFrom(...QUESTIONS), (answers, q) => {
      const bolder = { ...answers, [q]: bold[q] }
      return profileOf(bolder).riskScore >= profileOf(answers).riskScore
    })
  )
})

test('contradictory answers get a second look', () => {
  expect(contradictionsIn(bold)).toEqual([])
  expect(contradictionsIn({ ...bold, afterFall: 1, experience: 1 })).toEqual([
    'boldButSells',
    'boldButNew',
  ])
})

test('answers are whole only with one valid answer to each question', () => {
  const numbered = numberAnswers(bold)
  expect(nameAnswers(numbered)).toEqual(bold)
  expect(nameAnswers(numbered.slice(1))).toBeNull()
  expect(nameAnswers(numberAnswers({ ...bold, sustainable: 3 }))).toBeNull()
})

test('a goal stands within one level of the score', () => {
  expect([1, 3, 5].map(allowedLevels)).toEqual([
    [1, 2],
    [2, 3, 4],
    [4, 5],
  ])
})

test('the smallest falls are offered first, and the older answers keep their numbers', () => {
  const fall = changes => profileOf({ ...bold, ...changes }).bearableFall
  expect(
    answersTo('tolerance').map(tolerance => [tolerance, fall({ tolerance })])
  ).toEqual([
    [6, 0.05],
    [7, 0.1],
    [1, 0.2],
    [2, 0.25],
    [3, 0.3],
    [4, 0.4],
    [5, 0.5],
  ])
  expect(fall({ capacity: 1 })).toBe(0.05)
  expect(profileOf({ ...bold, tolerance: 7 }).riskScore).toBe(1)
  expect(contradictionsIn({ ...bold, tolerance: 6 })).toEqual(['timidButBuys'])
})
