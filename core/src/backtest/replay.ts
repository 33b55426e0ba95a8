import { fractionOf } from '../advice/mix.ts'
import { addDays, addMonths, type Day } from '../calendar/days.ts'
import { type Money, type Share, WHOLE } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import {
  type Book,
  type Desk,
  freeCash,
  newBook,
  noChanges,
} from '../portfolio/book.ts'
import { runDay } from '../portfolio/day.ts'
import type { Decided } from '../portfolio/explain.ts'
import type { Family, Model } from '../portfolio/fund.ts'
import { deposit } from '../portfolio/investing.ts'
import type { Movement, Order } from '../portfolio/movement.ts'
import { type Line, linesOf, totalOf } from '../portfolio/planner.ts'
import {
  isSameRecipe,
  landingDays,
  shapeTarget,
  type Target,
} from '../portfolio/target.ts'
import { holdingValue } from '../portfolio/valuation.ts'
import type { MarketDay, Timeline } from './timeline.ts'

export const STRATEGIES = ['band', 'hold', 'quarterly'] as const
export type Strategy = (typeof STRATEGIES)[number]

export interface Trial {
  family: Family
  riskLevel: number
  strategy: Strategy
  /** The first buy is at the first close after this day. */
  from?: Day
  to?: Day
  brake: boolean
  /** Takes the last day as the goal's date. */
  landing: boolean
  crownTenths: number
  initial: Money
  monthly: Money
  feeRate: Share
  tradeCost: Share
  driftThreshold: Share
}

/** The goal on the evening of a day with a close. */
export interface Point {
  day: Day
  value: Money
  paidIn: Money
  /** What 1 invested at the start is worth, leaving later deposits out. */
  growth: number
  shares: number
  /** The largest gap between a line and its target weight. */
  drift: number
  /** What rebalancing sold that day, as a fraction of the goal. */
  sold: number
}

export interface Replay {
  trial: Trial
  /** The first is the opening deposit, before anything is bought. */
  points: Point[]
  rebalances: (Decided & { day: Day })[]
  fees: Money
  interest: Money
}

function modelOf({ versions }: Timeline, { family, riskLevel }: Trial): Model {
  const model = versions.find(
    other => other.family === family && other.riskLevel === riskLevel
  )
  if (model) return model
  throw new RangeError(
    `models.csv has no ${family} model of risk level ${riskLevel}.`
  )
}

const hasClose = ({ day, quotes }: MarketDay, model: Model): boolean =>
  model.weights.some(({ isin }) => quotes.get(isin)?.date === day)

/** From the day of the first deposit to the last close of the trial. */
function daysOf(
  timeline: Timeline,
  model: Model,
  { from = '', to = '9999' }: Trial
): MarketDay[] {
  const { days } = timeline
  for (const { isin } of model.weights) {
    if (days.at(-1)?.quotes.has(isin)) continue
    const { currency } = timeline.funds.get(isin)!
    throw new RangeError(
      `The fund ${isin} has no close in prices.csv, or ${currency} has no rate in rates.csv.`
    )
  }
  const priced = days.filter(
    day =>
      hasClose(day, model) &&
      model.weights.every(({ isin }) => day.quotes.has(isin))
  )
  const inside = priced.filter(({ day }) => day > from && day <= to)
  if (inside.length < 2) {
    throw new RangeError(
      `A backtest needs at least two closes between its first and last day. This model has closes from ${priced[0]?.day} to ${priced.at(-1)?.day}.`
    )
  }
  return days.slice(
    days.indexOf(inside[0]!) - 1,
    days.indexOf(inside.at(-1)!) + 1
  )
}

function heldLines(book: Book, { quotes, target }: Desk): Line[] {
  const values = book.holdings.map(
    held => [held.isin, holdingValue(held, quotes)] as const
  )
  return linesOf(target, new Map(values), freeCash(book))
}

/** A target of just what is held, so that a fee is sold from every fund alike. */
function asHeld(book: Book, desk: Desk): Target {
  const lines = heldLines(book, desk)
  if (totalOf(lines) === 0n) return desk.target
  const weights = split(
    WHOLE,
    lines.map(line => line.value)
  )
  return {
    ...desk.target,
    funds: desk.target.funds.map((fund, index) => ({
      ...fund,
      weight: weights[index]!,
    })),
    crowns: weights.at(-1)!,
  }
}

function pointOf(book: Book, desk: Desk, before: Point, sold: Money): Point {
  const lines = heldLines(book, desk)
  const value = totalOf(lines) - freeCash(book) + book.cash
  // Cash that waits for its orders is neither drift nor part of the mix.
  const total = Number(totalOf(lines))
  const part = (amount: Money): number => (total ? Number(amount) / total : 0)
  const gaps = lines.map(line =>
    Math.abs(part(line.value) - fractionOf(line.weight))
  )
  const shares = lines.filter(
    (_, index) => desk.target.funds[index]?.assetClass === 'equity'
  )
  const paidIn = book.deposited - before.paidIn
  return {
    day: desk.day,
    value,
    paidIn: book.deposited,
    growth: (before.growth * Number(value - paidIn)) / Number(before.value),
    shares: part(totalOf(shares)),
    drift: total ? Math.max(...gaps) : 0,
    sold: Number(sold) / Number(value),
  }
}

const opensQuarter = (day: Day): boolean => /-(01|04|07|10)-01$/.test(day)

/** Takes one goal through a history, with the operations of the daily run. */
export function replay(timeline: Timeline, trial: Trial): Replay {
  const model = modelOf(timeline, trial)
  const days = daysOf(timeline, model, trial)
  const first = days[0]!.day
  const landings = trial.landing ? landingDays(days.at(-1)!.day) : []
  const targets = [0, 1, 2].map(brake =>
    [0, 1, 2].map(landed =>
      shapeTarget(model, brake, landed, trial.crownTenths)
    )
  )
  const isBand = trial.strategy === 'band'
  const book = newBook(first)
  const { initial } = trial
  const points: Point[] = [
    {
      day: first,
      value: initial,
      paidIn: initial,
      growth: 1,
      shares: 0,
      drift: 0,
      sold: 0,
    },
  ]
  const movements = new Set<Movement>()
  const fills: Order[] = []
  let [ids, deposits, depositOn] = [0, 0, first]

  for (const [index, market] of days.entries()) {
    const { day, quotes, brakeSteps, interestRate } = market
    const tomorrow = days[index + 1]?.day ?? addDays(day, 1)
    const landed = landings.filter(step => step <= day).length
    const desk: Desk = {
      day,
      tradeOn: tomorrow,
      quotes,
      target: targets[trial.brake ? brakeSteps : 0]![landed]!,
      changes: noChanges(),
      newId: () => String(++ids),
    }
    const endsMonth = tomorrow.endsWith('-01')
    if (trial.strategy === 'quarterly' && opensQuarter(day) && index > 0)
      book.alignedTo = null
    // The plain strategies do not use the fee to lean back towards the mix.
    const sellsEvenly =
      endsMonth && !isBand && isSameRecipe(book.alignedTo, desk.target)
    runDay(book, sellsEvenly ? { ...desk, target: asHeld(book, desk) } : desk, {
      ...trial,
      driftThreshold: isBand ? trial.driftThreshold : WHOLE,
      interestRate,
      halted: false,
      endsMonth,
      splits: [],
    })
    if (day === depositOn) {
      const amount = deposits === 0 ? initial : trial.monthly
      if (amount > 0n) deposit(book, desk, amount)
      depositOn = addMonths(first, ++deposits)
    }

    for (const movement of desk.changes.movements)
      if (movement.type === 'rebalance') movements.add(movement)
    const filled = [...desk.changes.orders].filter(
      order => order.reason === 'rebalance' && order.fill
    )
    fills.push(...filled)
    const sold = sumBy(filled, order =>
      order.side === 'sell' ? order.amount : 0n
    )
    if (hasClose(market, model) && index > 0)
      points.push(pointOf(book, desk, points.at(-1)!, sold))
  }

  const rebalances = [...movements].flatMap(
    ({ id, createdOn, reason, status, amount }) => {
      const orders = fills.filter(order => order.movementId === id)
      return reason.type === 'rebalance' && orders.length > 0
        ? { day: createdOn, reason, status, amount, orders }
        : []
    }
  )
  return { trial, points, rebalances, fees: book.fees, interest: book.interest }
}
