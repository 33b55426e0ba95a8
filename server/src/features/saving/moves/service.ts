import type { Move } from '@autoinvest/contract/moves'
import { moneyText } from '@autoinvest/core/money/amounts'
import { moveInKind } from '@autoinvest/core/portfolio/moving'

import type { Context } from '../../../context.ts'
import { notFound } from '../../../problem.ts'
import { changeGoals, type OpenGoal } from '../../books/operate.ts'
import { type AskedMove, checkMove } from './rules.ts'

/** The source and the destination, which must both be this client's. */
export function bothOf(
  goals: ReadonlyMap<string, OpenGoal>,
  userId: string,
  { fromGoalId, toGoalId }: AskedMove
): [from: OpenGoal, to: OpenGoal] {
  const [from, to] = [goals.get(fromGoalId), goals.get(toGoalId)]
  if (from?.userId !== userId || to?.userId !== userId) throw notFound()
  return [from, to]
}

/** Makes a move in two books, and stores nothing. */
export async function applyMove(
  ctx: Context,
  [from, to]: [OpenGoal, OpenGoal],
  asked: AskedMove
): Promise<Move> {
  await checkMove(ctx, from, to, asked)
  const [out] = moveInKind(from, to, asked.amountCzk ?? 'all')
  return {
    id: out.id,
    fromGoalId: from.goalId,
    toGoalId: to.goalId,
    amountCzk: moneyText(out.amount),
    date: from.desk.day,
    status: 'done',
  }
}

export function makeMove(
  outer: Context,
  userId: string,
  asked: AskedMove
): Promise<Move> {
  return changeGoals(outer, [asked.fromGoalId, asked.toGoalId], (goals, ctx) =>
    applyMove(ctx, bothOf(goals, userId, asked), asked)
  )
}
