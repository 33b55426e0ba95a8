import type {
  MixShift,
  TaxOutlook,
  TradePreview,
  WithdrawalPreview,
} from '@autoinvest/contract/algorithm'
import { KINDS } from '@autoinvest/core/advice/mix'
import { addDays } from '@autoinvest/core/calendar/days'
import { nextTradingDay } from '@autoinvest/core/calendar/working-days'
import {
  type Money,
  moneyText,
  parseShare,
  shareOf,
  shareText,
} from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { freeLines } from '@autoinvest/core/portfolio/book'
import { kindOf } from '@autoinvest/core/portfolio/explain'
import type { Movement, Order } from '@autoinvest/core/portfolio/movement'
import { type Line, totalOf } from '@autoinvest/core/portfolio/planner'
import {
  fillAtOnce,
  ordersOf,
  rehearseRebalance,
} from '@autoinvest/core/portfolio/rehearsal'
import { goalValue } from '@autoinvest/core/portfolio/valuation'
import { requestWithdrawal } from '@autoinvest/core/portfolio/withdrawing'
import { lotsFrom, wouldSell } from '@autoinvest/core/tax/lots'
import { PROCEEDS_LIMIT, soldIn, taxYear } from '@autoinvest/core/tax/year'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { type OpenGoal, readBusyGoals, readGoal } from '../../books/operate.ts'
import { type Asked, choose } from '../goals/choose.ts'
import { findGoal } from '../goals/store.ts'
import { liveMarket } from '../../market/live.ts'
import type { Catalogue } from '../../market/models.ts'
import { requireSaver } from '../questionnaire/saver.ts'
import { DRIFT_THRESHOLD } from '../../market/trading.ts'
import { loadTaxEntries } from '../../books/lots.ts'
import { checkWithdrawal } from '../withdrawals/service.ts'
import { presentTrades } from './present.ts'

/** The client's other open orders, in any goal, count as filled: they come first. */
async function taxOutlook(
  ctx: Context,
  { userId, goalId, desk }: OpenGoal,
  movement: Movement | null
): Promise<TaxOutlook> {
  const year = Number(desk.tradeOn.slice(0, 4))
  const { entries } = desk.changes
  const others = (await readBusyGoals(ctx, userId)).filter(
    other => other.goalId !== goalId
  )
  for (const other of others) fillAtOnce(other.book, other.desk)
  const { lots, sold } = lotsFrom([
    ...(await loadTaxEntries(ctx.db, userId, year)),
    ...others.flatMap(other => other.desk.changes.entries),
    ...entries.filter(entry => entry.movementId !== movement?.id),
  ])
  const sales = entries.flatMap(({ movementId, kind, isin, ...sale }) =>
    movementId === movement?.id && kind === 'sell' && isin
      ? { ...sale, isin }
      : []
  )
  const [before, own] = [soldIn(sold, year), wouldSell(lots, sales)]
  const after = taxYear([...before, ...own])
  return {
    year,
    heldLongCzk: moneyText(taxYear(own).exempt.proceeds),
    soldBeforeCzk: moneyText(taxYear(before).all.proceeds),
    soldAfterCzk: moneyText(after.all.proceeds),
    limitCzk: moneyText(PROCEEDS_LIMIT),
    withinLimit: after.withinLimit,
    taxableGainCzk: moneyText(after.taxableGain),
  }
}

function mixShifts(
  before: Line[],
  after: Line[],
  { funds }: Catalogue
): MixShift[] {
  return KINDS.map(kind => {
    const weightIn = (lines: Line[]): string =>
      shareText(
        shareOf(
          totalOf(lines.filter(line => kindOf(line.isin, funds) === kind)),
          totalOf(lines)
        )
      )
    return { kind, before: weightIn(before), after: weightIn(after) }
  }).filter(shift => shift.before !== '0' || shift.after !== '0')
}

/** Fills a movement that has just been planned, and tells what that did. */
async function outcomeOf(
  ctx: Context,
  goal: OpenGoal,
  movement: Movement | null,
  before: Line[]
): Promise<TradePreview> {
  const { book, desk } = goal
  const valueCzk = moneyText(goalValue(book, desk.quotes))
  fillAtOnce(book, desk)
  const market = await liveMarket(ctx)
  const orders = ordersOf(desk, movement)
  const total = (side: Order['side']): string =>
    moneyText(sumBy(orders, order => (order.side === side ? order.amount : 0n)))
  return {
    tradeOn: desk.tradeOn,
    valueCzk,
    soldCzk: total('sell'),
    boughtCzk: total('buy'),
    trades: presentTrades(orders, market),
    mix: mixShifts(before, freeLines(book, desk), market),
    braked: desk.target.brakeSteps > 0,
    tax: await taxOutlook(ctx, goal, movement),
  }
}

/** What the next daily run would trade if this edit were saved. */
export async function previewChange(
  ctx: Context,
  userId: string,
  goalId: string,
  asked: Asked
): Promise<TradePreview> {
  const stored = await findGoal(ctx.db, userId, goalId)
  const market = await liveMarket(ctx)
  const chosen = choose(
    stored,
    asked,
    await requireSaver(ctx.db, userId),
    market
  )
  const goal = await readGoal(ctx, userId, goalId)
  const { book, desk } = goal
  const nextRun = book.valuedOn < desk.day ? desk.day : addDays(desk.day, 1)
  fillAtOnce(book, desk)
  desk.tradeOn = nextTradingDay(nextRun)
  desk.target = market.targetFor(chosen)
  const before = freeLines(book, desk)
  const threshold = parseShare(await readSetting(ctx.db, DRIFT_THRESHOLD))
  return outcomeOf(ctx, goal, rehearseRebalance(book, desk, threshold), before)
}

export async function previewWithdrawal(
  ctx: Context,
  userId: string,
  goalId: string,
  wanted: Money | 'all'
): Promise<WithdrawalPreview> {
  const goal = await readGoal(ctx, userId, goalId)
  checkWithdrawal(goal, wanted)
  const before = freeLines(goal.book, goal.desk)
  const movement = requestWithdrawal(goal.book, goal.desk, wanted)
  const outcome = await outcomeOf(ctx, goal, movement, before)
  const { amount, reason } = movement
  return {
    ...outcome,
    payoutCzk: moneyText(amount),
    feeCzk: reason.type === 'withdrawal' ? reason.feeTaken : moneyText(0n),
  }
}
