import type { Questionnaire } from '@autoinvest/contract/questionnaire'
import {
  nameAnswers,
  profileOf,
  usualFallAt,
} from '@autoinvest/core/advice/questionnaire'
import type { Saver } from '@autoinvest/core/advice/recommendation'

import type { Db } from '../../../db/tables.ts'
import { Problem } from '../../../problem.ts'

export async function readQuestionnaire(
  db: Db,
  userId: string
): Promise<Questionnaire> {
  const latest = db
    .selectFrom('questionnaireAnswers')
    .select(({ fn }) => fn.max('answeredAt').as('at'))
    .where('userId', '=', userId)
  const rows = await db
    .selectFrom('users')
    .leftJoin('questionnaireAnswers', join =>
      join.onRef('userId', '=', 'users.id').on('answeredAt', '=', latest)
    )
    .select(['riskScore', 'questionId', 'answer', 'answeredAt'])
    .where('users.id', '=', userId)
    .orderBy('questionId')
    .execute()
  return {
    riskScore: rows[0]?.riskScore ?? null,
    answers: rows.flatMap(({ questionId, answer }) =>
      questionId && answer ? [{ questionId, answer }] : []
    ),
    answeredAt: rows[0]?.answeredAt?.toISOString() ?? null,
  }
}

/** Null before the questionnaire. */
export async function readSaver(db: Db, userId: string): Promise<Saver | null> {
  const { riskScore, answers } = await readQuestionnaire(db, userId)
  return riskScore === null ? null : saverOf(riskScore, answers)
}

export function saverOf(
  riskScore: number,
  answers: Questionnaire['answers']
): Saver {
  const named = nameAnswers(answers)
  const {
    wantsSustainable = false,
    sellsAfterFall = false,
    bearableFall = usualFallAt(riskScore),
  } = named ? profileOf(named) : {}
  return { riskScore, wantsSustainable, sellsAfterFall, bearableFall }
}

export async function requireSaver(db: Db, userId: string): Promise<Saver> {
  const saver = await readSaver(db, userId)
  if (saver) return saver
  throw new Problem(409, 'questionnaire_required', {
    cs: 'Nejdřív prosím vyplňte dotazník.',
    en: 'Please answer the questionnaire first.',
  })
}

/** Keeps a retake and a change to a goal from passing each other. */
export async function lockSaver(db: Db, userId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute()
}
