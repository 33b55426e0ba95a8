import type { Entry } from '@autoinvest/core/ledger/entry'
import { isBlank, type Changes } from '@autoinvest/core/portfolio/book'
import type { ClosedMonth } from '@autoinvest/core/portfolio/history'
import type { Movement, Order } from '@autoinvest/core/portfolio/movement'
import { sql } from 'kysely'

import { type Columns, insertMany, updateMany } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'
import type { GoalBook } from './load.ts'
import { flowsJson, holdingsJson } from './stored.ts'
import { trailText } from './month-ends.ts'

type Owned = Pick<GoalBook, 'goalId' | 'userId' | 'book'>

/** A book after some operations, and what they did. */
export interface Changed {
  goal: Owned
  changes: Changes
}

type Row<T> = readonly [Owned, T]

const OWNER: Columns<Row<unknown>> = {
  user_id: ['uuid', ([goal]) => goal.userId],
  goal_id: ['uuid', ([goal]) => goal.goalId],
}

/** All that a day with nothing to do changes. */
const QUIET_BOOK: Columns<Owned> = {
  goal_id: ['uuid', goal => goal.goalId],
  valued_on: ['date', ({ book }) => book.valuedOn],
  gain: ['bigint', ({ book }) => book.gain],
  gains: ['text', ({ book }) => book.gains],
  accrued: ['bigint', ({ book }) => book.accrual.exact],
  carried: ['bigint', ({ book }) => book.accrual.carried],
  value_days: ['bigint', ({ book }) => book.accrual.valueDays],
  fee_days: ['int', ({ book }) => book.accrual.days],
  aligned_model: ['uuid', ({ book }) => book.alignedTo?.modelId ?? null],
  aligned_brake: ['int', ({ book }) => book.alignedTo?.brakeSteps ?? 0],
  aligned_landing: ['int', ({ book }) => book.alignedTo?.landingSteps ?? 0],
}

const BOOK: Columns<Owned> = {
  ...QUIET_BOOK,
  cash: ['bigint', ({ book }) => book.cash],
  deposited: ['bigint', ({ book }) => book.deposited],
  withdrawn: ['bigint', ({ book }) => book.withdrawn],
  fees: ['bigint', ({ book }) => book.fees],
  opening: ['bigint', ({ book }) => book.opening],
  holdings: ['json', ({ book }) => holdingsJson(book.holdings)],
  flows: ['json', ({ book }) => flowsJson(book.flows)],
}

const ENTRY: Columns<Row<Entry>> = {
  ...OWNER,
  movement_id: ['uuid', ([, entry]) => entry.movementId],
  date: ['date', ([, entry]) => entry.date],
  kind: ['text', ([, entry]) => entry.kind],
  amount: ['bigint', ([, entry]) => entry.amount],
  isin: ['text', ([, entry]) => entry.isin],
  units: ['numeric', ([, entry]) => entry.units],
}

const MOVEMENT: Columns<Row<Movement>> = {
  id: ['uuid', ([, movement]) => movement.id],
  ...OWNER,
  type: ['text', ([, movement]) => movement.type],
  created_on: ['date', ([, movement]) => movement.createdOn],
  status: ['text', ([, movement]) => movement.status],
  posted_on: ['date', ([, movement]) => movement.postedOn],
  amount: ['bigint', ([, movement]) => movement.amount],
  reserved: ['bigint', ([, movement]) => movement.reserved],
  reason: ['json', ([, movement]) => JSON.stringify(movement.reason)],
}

/** All that changes in an order once it is placed. */
const ORDER_OUTCOME: Columns<Row<Order>> = {
  id: ['uuid', ([, order]) => order.id],
  status: ['text', ([, order]) => order.status],
  amount: ['bigint', ([, order]) => order.amount],
  units: ['numeric', ([, order]) => order.units],
  filled_on: ['date', ([, order]) => order.fill?.date ?? null],
  close: ['bigint', ([, order]) => order.fill?.close ?? null],
  rate: ['bigint', ([, order]) => order.fill?.rate ?? null],
  rate_date: ['date', ([, order]) => order.fill?.rateDate ?? null],
}

const ORDER: Columns<Row<Order>> = {
  ...ORDER_OUTCOME,
  ...OWNER,
  movement_id: ['uuid', ([, order]) => order.movementId],
  isin: ['text', ([, order]) => order.isin],
  side: ['text', ([, order]) => order.side],
  reason: ['text', ([, order]) => order.reason],
  whole: ['boolean', ([, order]) => order.whole],
  trade_on: ['date', ([, order]) => order.tradeOn],
}

const MONTH: Columns<Row<ClosedMonth>> = {
  ...OWNER,
  month: ['text', ([, month]) => month.month],
  opening: ['bigint', ([, month]) => month.opening],
  paid_in: ['bigint', ([, month]) => month.paidIn],
  taken_out: ['bigint', ([, month]) => month.takenOut],
  fee: ['bigint', ([, month]) => month.fee],
  closing: ['bigint', ([, month]) => month.closing],
  net_deposits: ['bigint', ([, month]) => month.netDeposits],
  holdings: ['json', ([, month]) => holdingsJson(month.holdings)],
  flows: ['json', ([, month]) => flowsJson(month.flows)],
  gains: ['text', ([, month]) => month.gains],
}

const TRAIL: Columns<Changed> = {
  goal_id: ['uuid', ({ goal }) => goal.goalId],
  trail: ['text', ({ changes }) => trailText(changes.months)],
}

const IF_MOVEMENT_IS_KNOWN = sql`on conflict (id) do update set
  (status, posted_on, amount, reserved, reason) =
  (excluded.status, excluded.posted_on, excluded.amount, excluded.reserved, excluded.reason)`

export async function insertBooks(
  db: Db,
  goals: readonly Owned[]
): Promise<void> {
  await insertMany(
    db,
    'books',
    { ...BOOK, user_id: ['uuid', goal => goal.userId] },
    goals
  )
}

/** Stores any number of locked books in a handful of statements. */
export async function saveBooks(
  db: Db,
  changed: readonly Changed[]
): Promise<void> {
  const [quiet, busy]: [Owned[], Owned[]] = [[], []]
  for (const { goal, changes } of changed) {
    const group =
      changes.entries.length + changes.months.length === 0 ? quiet : busy
    group.push(goal)
  }
  const written = changed.filter(({ changes }) => !isBlank(changes))
  const rowsOf = <T>(pick: (changes: Changes) => Iterable<T>): Row<T>[] => {
    const rows: Row<T>[] = []
    for (const { goal, changes } of written) {
      for (const item of pick(changes)) rows.push([goal, item])
    }
    return rows
  }
  await updateMany(db, 'books', QUIET_BOOK, quiet)
  await updateMany(db, 'books', BOOK, busy)
  await insertMany(
    db,
    'ledger',
    ENTRY,
    rowsOf(changes => changes.entries)
  )
  await insertMany(
    db,
    'movements',
    MOVEMENT,
    rowsOf(changes => changes.movements),
    IF_MOVEMENT_IS_KNOWN
  )
  await insertMany(
    db,
    'orders',
    ORDER,
    rowsOf(changes => changes.placed)
  )
  await updateMany(
    db,
    'orders',
    ORDER_OUTCOME,
    rowsOf(({ orders, placed }) =>
      [...orders].filter(order => !placed.has(order))
    )
  )
  await insertMany(
    db,
    'goal_months',
    MONTH,
    rowsOf(changes => changes.months)
  )
  await insertMany(
    db,
    'goal_trails',
    TRAIL,
    written.filter(({ changes }) => changes.months.length > 0),
    sql`on conflict (goal_id) do update set trail = goal_trails.trail || excluded.trail`
  )
}
