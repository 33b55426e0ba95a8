import type {
  Assessment,
  submittedAnswers,
} from '@autoinvest/contract/questionnaire'
import {
  type Answers,
  contradictionsIn,
  numberAnswers,
  profileOf,
} from '@autoinvest/core/advice/questionnaire'
import { BRAKE_FROM_LEVEL } from '@autoinvest/core/advice/recommendation'
import type * as z from 'zod'

import { type Context, inTransaction } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { loadBooks } from '../../books/load.ts'
import { lockSaver } from './saver.ts'

/** A higher score moves nothing: more risk is always the saver's own choice. */
export async function assess(
  { db }: Context,
  userId: string,
  answers: Answers
): Promise<Assessment> {
  const profile = profileOf(answers)
  const to = profile.riskScore + 1
  const tooBold = await db
    .selectFrom('goals')
    .select(['id as goalId', 'name', 'riskLevel as from'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .where('riskLevel', '>', to)
    .orderBy('id')
    .execute()
  return {
    ...profile,
    contradictions: contradictionsIn(answers),
    moves: tooBold.map(goal => ({ ...goal, to })),
  }
}

async function moveGoals(
  { db }: Context,
  { moves }: Assessment
): Promise<void> {
  const riskLevel = moves[0]?.to
  if (!riskLevel) return
  const goalIds = moves.map(move => move.goalId)
  // Locks them in the daily run's order.
  await loadBooks(db, { goalIds, lock: true })
  await db
    .updateTable('goals')
    .set({ riskLevel, ...(riskLevel < BRAKE_FROM_LEVEL && { brake: false }) })
    .where('id', 'in', goalIds)
    .execute()
}

export function submitAnswers(
  outer: Context,
  userId: string,
  submitted: z.output<typeof submittedAnswers>
): Promise<Assessment> {
  return inTransaction(outer, async ctx => {
    await lockSaver(ctx.db, userId)
    const assessment = await assess(ctx, userId, submitted.answers)
    const { contradictions, moves, riskScore } = assessment
    if (contradictions.length > 0 && !submitted.confirmContradictions) {
      const text = {
        cs: 'Některé odpovědi si odporují. Podívejte se na ně prosím ještě jednou.',
        en: 'Some answers contradict each other. Please take a second look.',
      }
      throw new Problem(409, 'answers_contradict', text, { contradictions })
    }
    if (moves.length > 0 && !submitted.confirmMoves) {
      const text = {
        cs: 'Nové odpovědi sníží riziko některých cílů. Potvrďte prosím změnu.',
        en: 'Your new answers lower the risk of some goals. Please confirm the change.',
      }
      throw new Problem(409, 'goals_would_move', text, { moves })
    }

    const answeredAt = ctx.clock.now()
    await ctx.db
      .insertInto('questionnaireAnswers')
      .values(
        numberAnswers(submitted.answers).map(row => ({
          ...row,
          userId,
          answeredAt,
        }))
      )
      .onConflict(conflict =>
        conflict
          .columns(['userId', 'answeredAt', 'questionId'])
          .doUpdateSet(({ ref }) => ({ answer: ref('excluded.answer') }))
      )
      .execute()
    await ctx.db
      .updateTable('users')
      .set({ riskScore })
      .where('id', '=', userId)
      .execute()
    await moveGoals(ctx, assessment)
    return assessment
  })
}
