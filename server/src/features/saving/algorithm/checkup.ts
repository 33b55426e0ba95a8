import type { Checkup } from '@autoinvest/contract/algorithm'
import { sharesIn } from '@autoinvest/core/advice/mix'
import { holdsNothing } from '@autoinvest/core/ledger/balances'
import {
  parseShare,
  type Share,
  shareOf,
  shareText,
} from '@autoinvest/core/money/amounts'
import { abs, descending, max } from '@autoinvest/core/money/decimal'
import { freeLines, isClosing } from '@autoinvest/core/portfolio/book'
import {
  STEP_BACK,
  STEP_DOWN,
  volatility,
} from '@autoinvest/core/portfolio/brake'
import { gapOf, partsByKind } from '@autoinvest/core/portfolio/explain'
import { totalOf } from '@autoinvest/core/portfolio/planner'
import { rebalance } from '@autoinvest/core/portfolio/investing'
import { keptInCrowns, landingDays } from '@autoinvest/core/portfolio/target'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { type OpenGoal, readGoal } from '../../books/operate.ts'
import { type LiveMarket, liveMarket } from '../../market/live.ts'
import { DRIFT_THRESHOLD, HALTED } from '../../market/trading.ts'

function stateOf(
  { book, desk }: OpenGoal,
  threshold: Share,
  halted: boolean
): Checkup['state'] {
  if (isClosing(book)) return 'closing'
  if (holdsNothing(book)) return 'empty'
  if (halted) return 'halted'
  const open = book.movements.filter(({ status }) => status === 'trading')
  if (open.some(({ type }) => type === 'rebalance')) return 'rebalancing'
  if (open.length > 0) return 'waiting'
  return rebalance(book, desk, threshold) ? 'due' : 'on_course'
}

function brakeOf(
  goal: OpenGoal,
  { brake, targetFor }: LiveMarket
): Checkup['brake'] {
  return {
    steps: brake.steps,
    volatility: volatility(brake)?.toFixed(4) ?? null,
    stepsDownAbove: STEP_DOWN[brake.steps]?.toString() ?? null,
    stepsBackBelow: STEP_BACK[brake.steps - 1]?.toString() ?? null,
    shares: sharesIn(goal.desk.target.funds).toFixed(4),
    usualShares: sharesIn(targetFor({ ...goal, brake: false }).funds).toFixed(
      4
    ),
  }
}

/** Leaves out the steps that her own part in crowns already covers. */
function landingOf({
  landing,
  targetDate,
  desk: { target },
}: OpenGoal): Checkup['landing'] {
  if (!landing || !targetDate) return null
  const steps = target.landingSteps
  const nextStep = [1, 2].find(
    landingSteps =>
      keptInCrowns({ landingSteps, crownTenths: 0 }) > keptInCrowns(target)
  )
  if (!nextStep)
    return steps > 0 ? { steps, nextStep: null, nextStepOn: null } : null
  return { steps, nextStep, nextStepOn: landingDays(targetDate)[nextStep - 1]! }
}

/** How a goal stands against its target. It is worked out, so a quiet day stores nothing. */
export async function checkUp(
  ctx: Context,
  userId: string,
  goalId: string
): Promise<Checkup> {
  const goal = await readGoal(ctx, userId, goalId)
  const { book, desk } = goal
  const threshold = await readSetting(ctx.db, DRIFT_THRESHOLD)
  const lines = freeLines(book, desk)
  const total = totalOf(lines)
  const gaps = lines.map(({ value, weight }) =>
    abs(shareOf(value, total) - weight)
  )
  const market = await liveMarket(ctx)
  const { kind, weight, target } = partsByKind(lines, market.funds).sort(
    (a, b) => descending(gapOf(a), gapOf(b))
  )[0]!
  return {
    checkedOn: book.gains.length === 0 ? null : book.valuedOn,
    drift: shareText(total > 0n ? gaps.reduce(max) : 0n),
    threshold,
    furthest:
      total > 0n
        ? { kind, weight: shareText(weight), targetWeight: shareText(target) }
        : null,
    brake: goal.brake ? brakeOf(goal, market) : null,
    landing: landingOf(goal),
    state: stateOf(
      goal,
      parseShare(threshold),
      await readSetting(ctx.db, HALTED)
    ),
  }
}
