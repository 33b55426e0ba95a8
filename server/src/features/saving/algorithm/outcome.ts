import type {
  MixShift,
  TaxOutlook,
  TradePreview,
} from '@autoinvest/contract/algorithm'
import { KINDS } from '@autoinvest/core/advice/mix'
import { moneyText, shareOf, shareText } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { freeLines } from '@autoinvest/core/portfolio/book'
import { kindOf } from '@autoinvest/core/portfolio/explain'
import type { Movement, Order } from '@autoinvest/core/portfolio/movement'
import { type Line, totalOf } from '@autoinvest/core/portfolio/planner'
import { fillAtOnce, ordersOf } from '@autoinvest/core/portfolio/rehearsal'
import { goalValue } from '@autoinvest/core/portfolio/valuation'
import { lotsFrom, wouldSell } from '@autoinvest/core/tax/lots'
import type { TaxPosition } from '@autoinvest/core/tax/position'
import { PROCEEDS_LIMIT, soldIn, taxYear } from '@autoinvest/core/tax/year'

import type { Context } from '../../../context.ts'
import type { OpenGoal } from '../../books/operate.ts'
import { liveMarket } from '../../market/live.ts'
import type { Catalogue } from '../../market/models.ts'
import { readTaxPosition } from '../withdrawals/tax-position.ts'
import { presentTrades } from './present.ts'

/** A goal in which a movement has just been planned, and what it held before. */
export interface Rehearsal extends OpenGoal {
  movement: Movement | null
  before: Line[]
}

/** What else is open in these goals counts as filled: it comes first. */
function taxOutlook(position: TaxPosition, goals: Rehearsal[]): TaxOutlook {
  const { year, elsewhere } = position
  const rehearsed = new Set<unknown>(goals.map(goal => goal.movement?.id))
  const entries = goals.flatMap(goal => goal.desk.changes.entries)
  const { lots, sold } = lotsFrom([
    ...position.held,
    ...entries.filter(entry => !rehearsed.has(entry.movementId)),
  ])
  const sales = entries.flatMap(({ movementId, kind, isin, ...sale }) =>
    rehearsed.has(movementId) && kind === 'sell' && isin
      ? { ...sale, isin }
      : []
  )
  const before = [...position.sold, ...soldIn(sold, year)]
  const own = wouldSell(lots, sales)
  const after = taxYear([...before, ...own], elsewhere)
  return {
    year,
    heldLongCzk: moneyText(taxYear(own).exempt.proceeds),
    soldBeforeCzk: moneyText(taxYear(before).all.proceeds + elsewhere),
    soldAfterCzk: moneyText(after.all.proceeds + elsewhere),
    elsewhereCzk: moneyText(elsewhere),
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

/** One line for each fund and side, however many goals trade it. */
function totalled(orders: Order[]): Order[] {
  const groups = Map.groupBy(orders, ({ side, isin }) => `${side} ${isin}`)
  return [...groups.values()].map(group => ({
    ...group[0]!,
    amount: sumBy(group, order => order.amount),
  }))
}

/** Fills the movements of one client's goals, and tells what they did together. */
export async function outcomeOf(
  ctx: Context,
  goals: Rehearsal[],
  known?: TaxPosition
): Promise<TradePreview> {
  const position = known ?? (await readTaxPosition(ctx, goals)).position
  const value = sumBy(goals, ({ book, desk }) => goalValue(book, desk.quotes))
  for (const { book, desk } of goals) fillAtOnce(book, desk)
  const market = await liveMarket(ctx)
  const orders = goals.flatMap(({ desk, movement }) => ordersOf(desk, movement))
  const total = (side: Order['side']): string =>
    moneyText(sumBy(orders, order => (order.side === side ? order.amount : 0n)))
  return {
    tradeOn: goals[0]!.desk.tradeOn,
    valueCzk: moneyText(value),
    soldCzk: total('sell'),
    boughtCzk: total('buy'),
    trades: presentTrades(totalled(orders), market),
    mix: mixShifts(
      goals.flatMap(goal => goal.before),
      goals.flatMap(({ book, desk }) => freeLines(book, desk)),
      market
    ),
    braked: goals.some(({ desk }) => desk.target.brakeSteps > 0),
    tax: taxOutlook(position, goals),
  }
}
