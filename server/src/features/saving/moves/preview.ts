import type { MovePreview, MoveSide } from '@autoinvest/contract/moves'
import { planOf } from '@autoinvest/core/advice/plan'
import { trackOf } from '@autoinvest/core/advice/track'
import {
  type Money,
  moneyText,
  parseShare,
} from '@autoinvest/core/money/amounts'
import { ordersOf } from '@autoinvest/core/portfolio/rehearsal'
import { goalValue } from '@autoinvest/core/portfolio/valuation'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { type OpenGoal, readGoals } from '../../books/operate.ts'
import { DRIFT_THRESHOLD } from '../../market/trading.ts'
import { outcomeOf } from '../algorithm/outcome.ts'
import { rehearseNextRun } from '../algorithm/preview.ts'
import { modelFor, wishOf } from '../goals/choose.ts'
import { type Expectation, readExpectations } from '../goals/expected.ts'
import { findGoals } from '../goals/store.ts'
import { currentTerms } from '../goals/terms.ts'
import type { AskedMove } from './rules.ts'
import { applyMove, bothOf } from './service.ts'

const valueOf = ({ book, desk }: OpenGoal): Money =>
  goalValue(book, desk.quotes)

export async function previewMove(
  ctx: Context,
  userId: string,
  asked: AskedMove
): Promise<MovePreview> {
  const goalIds = [asked.fromGoalId, asked.toGoalId]
  const goals = await readGoals(ctx, goalIds)
  const both = bothOf(goals, userId, asked)
  const valuesBefore = both.map(valueOf)
  const { id, status, ...made } = await applyMove(ctx, both, asked)

  const stored = await findGoals(ctx.db, userId)
  const { market, terms } = await currentTerms(ctx)
  // A move changes what the goals lack, and so their parts of a payment for all.
  const expectedBefore = await readExpectations(ctx, goalIds)
  const expectedAfter = await readExpectations(ctx, goalIds, goals)
  function standing(
    { goalId }: OpenGoal,
    value: Money,
    expected: (goalId: string) => Expectation
  ): MoveSide['after'] {
    const goal = stored.find(each => each.id === goalId)!
    const wish = wishOf(goal, value, expected(goalId).payments)
    const model = modelFor(goal, market)
    return {
      valueCzk: moneyText(value),
      chance: planOf(wish, model, terms).chance?.toString() ?? null,
      track: trackOf(wish, model, terms),
    }
  }
  const [from, to] = both.map((goal, at) => ({
    before: standing(goal, valuesBefore[at]!, expectedBefore),
    after: standing(goal, valueOf(goal), expectedAfter),
  })) as [MoveSide, MoveSide]

  const threshold = parseShare(await readSetting(ctx.db, DRIFT_THRESHOLD))
  const trading = both
    .map(goal => rehearseNextRun(goal, threshold))
    .filter(({ desk, movement }) => ordersOf(desk, movement).length > 0)
  const trades = trading.length > 0 ? await outcomeOf(ctx, trading) : null
  return { ...made, from, to, trades }
}
