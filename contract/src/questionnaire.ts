import {
  CAPS,
  CONTRADICTION_KINDS,
  nameAnswers,
  QUESTIONS,
} from '@autoinvest/core/advice/questionnaire'
import * as z from 'zod'

import { tradePreview } from './algorithm.ts'
import { decimal, instant } from './common.ts'
import { says } from './text.ts'

const numbered = z.array(z.object({ questionId: z.int(), answer: z.int() }))

const INCOMPLETE = says({
  cs: 'Vyberte u každé z osmi otázek jednu z nabízených odpovědí.',
  en: 'Choose one of the offered answers to each of the eight questions.',
})

export const givenAnswers = z.object({
  answers: numbered
    .length(QUESTIONS.length, INCOMPLETE)
    .transform((given, issues) => {
      const answers = nameAnswers(given)
      if (!answers) issues.addIssue(INCOMPLETE)
      return answers ?? z.NEVER
    }),
})

export const submittedAnswers = givenAnswers.extend({
  /** She has looked again at the answers that contradict each other. */
  confirmContradictions: z.boolean().default(false),
  /** She has seen which goals the new score moves. */
  confirmMoves: z.boolean().default(false),
})
export type SubmittedAnswers = z.input<typeof submittedAnswers>

export const assessment = z.object({
  riskScore: z.int(),
  cappedBy: z.enum(CAPS).nullable(),
  wantsSustainable: z.boolean(),
  sellsAfterFall: z.boolean(),
  /** The fraction that she could lose in a very bad year. */
  bearableFall: decimal,
  contradictions: z.array(z.enum(CONTRADICTION_KINDS)),
  /** Goals with more risk than the score allows, and where each goes. */
  moves: z.array(
    z.object({
      goalId: z.string(),
      name: z.string(),
      from: z.int(),
      to: z.int(),
      /** The new level is too low for the market brake that it has on. */
      turnsBrakeOff: z.boolean(),
    })
  ),
  /** What those goals would trade together, and its tax. Null if none moves. */
  preview: tradePreview.nullable(),
})
export type Assessment = z.infer<typeof assessment>

export const questionnaire = z.object({
  riskScore: z.int().nullable(),
  /** The latest; empty before the first time. */
  answers: numbered,
  answeredAt: instant.nullable(),
})
export type Questionnaire = z.infer<typeof questionnaire>
