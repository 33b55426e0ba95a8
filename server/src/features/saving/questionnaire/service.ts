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
import { retarget } from '@autoinvest/core/portfolio/investing'
import type * as z from 'zod'

import { type Context, inTransaction } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { changeGoals } from '../../books/operate.ts'
import { liveMarket } from '../../market/live.ts'
import { previewStrategies } from '../algorithm/preview.ts'
import { findGoals, type StoredGoal } from '../goals/store.ts'
import { lockSaver } from './saver.ts'

/** A higher score moves nothing: more risk is always the saver's own choice. */
async function goalsToMove(
  { db }: Context,
  userId: string,
  answers: Answers
): Promise<{ before: StoredGoal; after: StoredGoal }[]> {
  const riskLevel = profileOf(answers).riskScore + 1
  return (await findGoals(db, userId))
    .filter(goal => goal.status === 'active' && goal.riskLevel > riskLevel)
    .map(before => {
      const brake = before.brake && riskLevel >= BRAKE_FROM_LEVEL
      return { before, after: { ...before, riskLevel, brake } }
    })
}

export async function assess(
  ctx: Context,
  userId: string,
  answers: Answers
): Promise<Assessment> {
  const moving = await goalsToMove(ctx, userId, answers)
  const moved = moving.map(({ after }) => after)
  const profile = profileOf(answers)
  return {
    ...profile,
    bearableFall: String(profile.bearableFall),
    contradictions: contradictionsIn(answers),
    moves: moving.map(({ before, after }) => ({
      goalId: before.id,
      name: before.name,
      from: before.riskLevel,
      to: after.riskLevel,
      turnsBrakeOff: before.brake && !after.brake,
    })),
    preview:
      moved.length > 0 ? await previewStrategies(ctx, userId, moved) : null,
  }
}

async function moveGoals(
  ctx: Context,
  userId: string,
  answers: Answers
): Promise<void> {
  const moved = (await goalsToMove(ctx, userId, answers)).map(
    ({ after }) => after
  )
  const market = await liveMarket(ctx)
  const goalIds = moved.map(goal => goal.id)
  await changeGoals(ctx, goalIds, async (goals, { db }) => {
    for (const goal of moved) {
      const { book, desk } = goals.get(goal.id)!
      retarget(book, desk, market.targetFor(goal))
      await db
        .updateTable('goals')
        .set({ riskLevel: goal.riskLevel, brake: goal.brake })
        .where('id', '=', goal.id)
        .execute()
    }
  })
}

export function submitAnswers(
  outer: Context,
  userId: string,
  submitted: z.output<typeof submittedAnswers>
): Promise<Assessment> {
  return inTransaction(outer, async ctx => {
    await lockSaver(ctx.db, userId)
    const assessment = await assess(ctx, userId, submitted.answers)
    const { contradictions, moves, preview, riskScore } = assessment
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
      throw new Problem(409, 'goals_would_move', text, { moves, preview })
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
    if (moves.length > 0) await moveGoals(ctx, userId, submitted.answers)
    return assessment
  })
}
