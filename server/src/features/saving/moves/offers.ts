import type { MoveOffer } from '@autoinvest/contract/moves'
import { moveToOffer } from '@autoinvest/core/advice/move-offer'

import type { Context } from '../../../context.ts'
import { isStopped } from '../../people/restrictions/in-force.ts'
import { czk } from '../goals/present.ts'
import { readProspects } from '../goals/prospects.ts'
import { mayMoveBetween } from './rules.ts'

/** For each goal that is short, a move from one that has more than it needs. */
export async function offerMoves(
  ctx: Context,
  userId: string
): Promise<MoveOffer[]> {
  if (await isStopped(ctx, userId, 'moves')) return []
  const { goals, terms } = await readProspects(ctx, userId)
  return goals.flatMap(goal => {
    const others = goals.filter(
      other => other !== goal && mayMoveBetween(other.held, goal.held)
    )
    const offer = moveToOffer(goal, others, terms)
    if (!offer) return []
    return {
      fromGoalId: offer.from.stored.id,
      fromGoalName: offer.from.stored.name,
      toGoalId: goal.stored.id,
      amountCzk: czk(offer.amount),
      isEnough: offer.isEnough,
    }
  })
}
