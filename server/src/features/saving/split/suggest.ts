import {
  MAX_SPLIT_GOALS,
  type SuggestedSplit,
} from '@autoinvest/contract/split'
import { inCrowns } from '@autoinvest/core/advice/goal'
import { suggestShares } from '@autoinvest/core/advice/suggested-shares'
import type { Money } from '@autoinvest/core/money/amounts'

import type { Context } from '../../../context.ts'
import { withDipNeed } from '../dip/need.ts'
import { readOwnExpectations } from '../goals/expected.ts'
import { czk } from '../goals/present.ts'
import { readProspects } from '../goals/prospects.ts'

export async function suggestSplit(
  ctx: Context,
  userId: string,
  monthly: Money
): Promise<SuggestedSplit> {
  // The shares that she has now are what this would replace, so they do not count.
  const { goals, terms } = await readProspects(ctx, userId, readOwnExpectations)
  const suggested = suggestShares(
    inCrowns(monthly),
    await withDipNeed(ctx, goals),
    terms,
    MAX_SPLIT_GOALS
  )
  return {
    parts: suggested.map(({ goal, percent, needs }) => ({
      goalId: goal.stored.id,
      share: String(percent / 100),
      needsCzk: needs === null ? null : czk(needs),
    })),
  }
}
