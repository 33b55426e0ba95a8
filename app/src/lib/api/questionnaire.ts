import type {
  Assessment,
  Questionnaire,
  SubmittedAnswers,
} from '@autoinvest/contract/questionnaire'

import { api } from './client'

export const getQuestionnaire = (): Promise<Questionnaire> =>
  api.get('/questionnaire')

export const previewAnswers = (
  answers: SubmittedAnswers['answers']
): Promise<Assessment> => api.post('/questionnaire/preview', { answers })

export const submitAnswers = (
  submitted: SubmittedAnswers
): Promise<Assessment> => api.post('/questionnaire', submitted)
