import type {
  Progress,
  StepName,
  Trade,
  Transaction,
  TransactionStatus,
} from '@autoinvest/contract/activity'
import type { Day } from '@autoinvest/core/calendar/days'
import { tradeDay } from '@autoinvest/core/calendar/working-days'
import {
  type Money,
  moneyText,
  parseMoney,
  priceText,
  unitsText,
} from '@autoinvest/core/money/amounts'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import type {
  MovementType,
  PaidPart,
} from '@autoinvest/core/portfolio/movement'

import { orderStatus } from '../../books/order-status.ts'
import { withdrawalStatus } from '../../saving/withdrawals/list.ts'
import type { MovementRow, OrderRow } from './rows.ts'

/** What turns stored rows into a client's transactions. */
export interface Viewer {
  goals: ReadonlyMap<string, { name: string; isAll?: boolean }>
  funds: ReadonlyMap<string, Fund>
  today: Day
  /** The close that an order made now would get. */
  nextClose: Day
}

export const viewerAt = (
  now: Date,
  today: Day,
  { goals, funds }: Pick<Viewer, 'goals' | 'funds'>
): Viewer => ({ goals, funds, today, nextClose: tradeDay(now) })

const SIGNS: Record<MovementType, bigint> = {
  deposit: 1n,
  withdrawal: -1n,
  move: 1n,
  fee: -1n,
  interest: 1n,
  reversal: -1n,
  rebalance: 0n,
  split: 0n,
  merger: 0n,
  closure: 0n,
  correction: 1n,
}

/** What a booked movement did to its goal's money. */
export function signed({
  type,
  amount,
  reason,
}: Pick<MovementRow, 'type' | 'amount' | 'reason'>): Money {
  if (reason.type === 'correction') return parseMoney(reason.change)
  const isOut = reason.type === 'move' && reason.way === 'out'
  return isOut ? -amount : SIGNS[type] * amount
}

const STEPS: Record<MovementType, StepName[]> = {
  deposit: ['payment', 'purchase'],
  withdrawal: ['request', 'sale', 'payout'],
  fee: ['order', 'sale', 'charge'],
  reversal: ['order', 'sale', 'payout'],
  rebalance: ['order', 'sale', 'purchase'],
  move: [],
  split: [],
  merger: [],
  closure: [],
  correction: [],
  interest: [],
}

/** Something that is late is expected today, never in the past. */
function progress(
  names: StepName[],
  done: number,
  expectedOn: Day,
  { today }: Viewer
): Progress {
  return {
    steps: names.map((name, index) => ({ name, done: index < done })),
    expectedOn: expectedOn < today ? today : expectedOn,
  }
}

function progressOf(row: MovementRow, viewer: Viewer): Progress | null {
  const done = ['checkout', 'trading', 'ready'].indexOf(row.stage)
  if (done < 0) return null
  const onlyBuys =
    row.reason.type === 'rebalance' && row.reason.cause === 'idle_cash'
  return progress(
    onlyBuys ? ['order', 'purchase'] : STEPS[row.type],
    done,
    row.settlesOn ?? row.tradeOn ?? viewer.nextClose,
    viewer
  )
}

function statusOf(row: MovementRow, { nextClose }: Viewer): TransactionStatus {
  const { stage, withdrawalStatus: status, requestedAt } = row
  if (stage === 'checkout') return 'pending'
  if (stage === 'failed')
    return row.paymentStatus === 'refunded' ? 'refunded' : 'failed'
  if (row.type === 'deposit') return 'paid'
  if (status && requestedAt)
    return withdrawalStatus({ status, stage, requestedAt }, nextClose)
  if (stage === 'cancelled') return 'rejected'
  return stage === 'done' ? 'done' : 'pending'
}

/** The parts of a payment for all goals. Any other row has none. */
export const partsOf = ({ reason }: MovementRow): PaidPart[] =>
  (reason.type === 'deposit' && reason.parts) || []

function goalOf(
  row: MovementRow,
  { goals }: Viewer
): Pick<Transaction, 'goalId' | 'goalName'> {
  const { name, isAll } = goals.get(row.goalId)!
  if (!isAll) return { goalId: row.goalId, goalName: name }
  const names = partsOf(row).flatMap(({ id, goalId }) =>
    id ? goals.get(goalId)!.name : []
  )
  return { goalId: null, goalName: names.join(', ') }
}

export function presentMovement(row: MovementRow, viewer: Viewer): Transaction {
  const counts =
    row.postedOn !== null && row.stage !== 'failed' && row.stage !== 'cancelled'
  return {
    id: row.id,
    type: row.type,
    date: row.date,
    amountCzk: moneyText(row.amount),
    signedCzk: moneyText(counts ? signed(row) : 0n),
    status: statusOf(row, viewer),
    ...goalOf(row, viewer),
    ...(row.method === 'employer' && { byEmployer: true }),
    progress: progressOf(row, viewer),
    trade: null,
  }
}

export function presentTrade(
  order: OrderRow,
  { funds, nextClose }: Pick<Viewer, 'funds' | 'nextClose'>
): Trade {
  const { id, side, isin, units, close, rate, filledOn } = order
  const fund = funds.get(isin)
  return {
    id,
    side,
    status: orderStatus(order, nextClose),
    date: filledOn ?? order.tradeOn,
    isin,
    fundName: fund?.name ?? isin,
    exposure: fund?.exposure ?? '',
    amountCzk: moneyText(order.amount),
    units: filledOn && units !== null ? unitsText(units) : null,
    price: close === null ? null : priceText(close),
    currency: fund?.currency ?? 'CZK',
    rate: rate === null ? null : priceText(rate),
  }
}

export function presentOrder(order: OrderRow, viewer: Viewer): Transaction {
  const trade = presentTrade(order, viewer)
  const buys = order.side === 'buy'
  const cash = buys ? -order.amount : order.amount
  const open = order.status === 'open'
  return {
    id: order.id,
    type: order.side,
    date: trade.date,
    amountCzk: trade.amountCzk,
    signedCzk: moneyText(open ? 0n : cash),
    status: trade.status,
    goalId: order.goalId,
    goalName: viewer.goals.get(order.goalId)!.name,
    progress: open
      ? progress(['order', buys ? 'purchase' : 'sale'], 1, trade.date, viewer)
      : null,
    trade,
  }
}
