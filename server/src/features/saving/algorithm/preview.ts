import type { TradePreview } from '@autoinvest/contract/algorithm'
import { addDays } from '@autoinvest/core/calendar/days'
import { nextTradingDay } from '@autoinvest/core/calendar/working-days'
import { parseShare, type Share } from '@autoinvest/core/money/amounts'
import { freeLines } from '@autoinvest/core/portfolio/book'
import { retarget } from '@autoinvest/core/portfolio/investing'
import {
  fillAtOnce,
  rehearseRebalance,
} from '@autoinvest/core/portfolio/rehearsal'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { type OpenGoal, readGoal } from '../../books/operate.ts'
import { liveMarket } from '../../market/live.ts'
import type { Strategy } from '../../market/targets.ts'
import { DRIFT_THRESHOLD } from '../../market/trading.ts'
import { type Asked, choose } from '../goals/choose.ts'
import { findGoal } from '../goals/store.ts'
import { requireSaver } from '../questionnaire/saver.ts'
import { outcomeOf, type Rehearsal } from './outcome.ts'

/** Plans in memory what the next daily run would do to a goal. */
export function rehearseNextRun(goal: OpenGoal, threshold: Share): Rehearsal {
  const { book, desk } = goal
  const nextRun = book.valuedOn < desk.day ? desk.day : addDays(desk.day, 1)
  fillAtOnce(book, desk)
  desk.tradeOn = nextTradingDay(nextRun)
  const before = freeLines(book, desk)
  return { ...goal, before, movement: rehearseRebalance(book, desk, threshold) }
}

/** What the next daily run would trade if these goals, one at least, were saved so. */
export async function previewStrategies(
  ctx: Context,
  userId: string,
  goals: (Strategy & { id: string })[]
): Promise<TradePreview> {
  const market = await liveMarket(ctx)
  const threshold = parseShare(await readSetting(ctx.db, DRIFT_THRESHOLD))
  const rehearsals: Rehearsal[] = []
  for (const chosen of goals) {
    const goal = await readGoal(ctx, userId, chosen.id)
    retarget(goal.book, goal.desk, market.targetFor(chosen))
    rehearsals.push(rehearseNextRun(goal, threshold))
  }
  return outcomeOf(ctx, rehearsals)
}

export async function previewChange(
  ctx: Context,
  userId: string,
  goalId: string,
  asked: Asked
): Promise<TradePreview> {
  const chosen = choose(
    await findGoal(ctx.db, userId, goalId),
    asked,
    await requireSaver(ctx.db, userId),
    await liveMarket(ctx)
  )
  return previewStrategies(ctx, userId, [{ ...chosen, id: goalId }])
}
