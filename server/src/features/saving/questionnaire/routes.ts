import {
  assessment,
  givenAnswers,
  questionnaire,
  submittedAnswers,
} from '@autoinvest/contract/questionnaire'

import type { Routes } from '../../../http/api.ts'
import { readQuestionnaire } from './saver.ts'
import { assess, submitAnswers } from './service.ts'

export const questionnaireRoutes: Routes = (api, ctx) => {
  api.get(
    '/questionnaire',
    {
      schema: {
        summary: 'The latest answers and the score',
        response: { 200: questionnaire },
      },
    },
    ({ userId }) => readQuestionnaire(ctx.db, userId)
  )

  api.post(
    '/questionnaire/preview',
    {
      schema: {
        summary: 'What answers would mean, without saving them',
        body: givenAnswers,
        response: { 200: assessment },
      },
    },
    ({ userId, body }) => assess(ctx, userId, body.answers)
  )

  api.post(
    '/questionnaire',
    {
      schema: {
        summary: 'Save answers, and move goals that have too much risk',
        body: submittedAnswers,
        response: { 200: assessment },
      },
    },
    ({ userId, body }) => submitAnswers(ctx, userId, body)
  )
}
