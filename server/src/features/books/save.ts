import type { Day } from '@autoinvest/core/calendar/days'
import {
  type Book,
  isBlank,
  type Changes,
} from '@autoinvest/core/portfolio/book'
import type {
  Movement,
  Order,
  PaidPart,
} from '@autoinvest/core/portfolio/movement'
import type { ClosedMonth } from '@autoinvest/core/portfolio/history'
import { sql } from 'kysely'

import {
  type Columns,
  columnsOf,
  insertMany,
  isAnyOf,
  updateMany,
} from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'
import { insertEntries } from './ledger.ts'
import type { GoalBook } from './load.ts'
import { appendMonthEnds } from './month-ends.ts'
import { BOOK_COLUMNS, DAILY_COLUMNS, MONTH_COLUMNS } from './stored.ts'

type OfGoal = Pick<GoalBook, 'goalId' | 'userId'>
type Owned = OfGoal & Pick<GoalBook, 'book'>

/** A book after some operations, and what they did. */
export interface Changed {
  goal: Owned
  changes: Changes
  /** Only the daily run knows it. Without one, the next run looks at the goal. */
  leeway?: number | null
}

type Saved = Omit<Changed, 'changes'>

type Row<T> = readonly [OfGoal, T]

const OWNER: Columns<Row<unknown>> = {
  user_id: ['uuid', ([goal]) => goal.userId],
  goal_id: ['uuid', ([goal]) => goal.goalId],
}

const bookColumns = (columns: Columns<Book>): Columns<Saved> => ({
  goal_id: ['uuid', ({ goal }) => goal.goalId],
  ...columnsOf(columns, ({ goal }: Saved) => goal.book),
  leeway: ['float8', ({ leeway }) => leeway ?? null],
  // A change, such as a reversal, brings a retired goal back into the daily run.
  retired: ['boolean', () => false],
})
const [BOOK, DAILY_BOOK] = [
  bookColumns(BOOK_COLUMNS),
  bookColumns(DAILY_COLUMNS),
]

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
  ...columnsOf(MONTH_COLUMNS, ([, month]: Row<ClosedMonth>) => month),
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
    { ...BOOK, user_id: ['uuid', ({ goal }) => goal.userId] },
    goals.map(goal => ({ goal }))
  )
}

/** Stores any number of locked books in a handful of statements. */
export async function saveBooks(
  db: Db,
  changed: readonly Changed[]
): Promise<void> {
  const written = changed.filter(({ changes }) => !isBlank(changes))
  const rowsOf = <T>(pick: (changes: Changes) => Iterable<T>): Row<T>[] => {
    const rows: Row<T>[] = []
    for (const { goal, changes } of written) {
      for (const item of pick(changes)) rows.push([goal, item])
    }
    return rows
  }
  const { moved = [], unmoved = [] } = Object.groupBy(changed, ({ changes }) =>
    changes.entries.length + changes.months.length > 0 ? 'moved' : 'unmoved'
  )
  await updateMany(db, 'books', BOOK, moved)
  await updateMany(db, 'books', DAILY_BOOK, unmoved)
  await insertEntries(
    db,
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
  await appendMonthEnds(
    db,
    written.map(({ goal, changes }) => [goal.goalId, changes.months])
  )
}

/** Takes ended goals out of the daily run. */
export async function retireBooks(
  db: Db,
  goalIds: readonly string[]
): Promise<void> {
  if (goalIds.length === 0) return
  await db
    .updateTable('books')
    .set({ retired: true })
    .where(isAnyOf('goalId', goalIds))
    .execute()
}

/** A payment in the timeline that itself moved no money. With no goal, it is for all goals. */
export interface BareDeposit extends Pick<Movement, 'id' | 'amount'> {
  userId: string
  goalId: string | null
  parts?: PaidPart[]
}

/** For payments that `failed`, and for those that are `done` by their parts. The ledger gets nothing. */
export async function recordBareDeposits(
  db: Db,
  day: Day,
  status: 'failed' | 'done',
  payments: readonly BareDeposit[]
): Promise<void> {
  const rows = payments.map(
    ({ id, userId, goalId, amount, parts }): Row<Movement> => [
      { userId, goalId: goalId ?? userId },
      {
        id,
        type: 'deposit',
        status,
        createdOn: day,
        postedOn: day,
        amount,
        reserved: 0n,
        reason: { type: 'deposit', parts },
        orders: [],
      },
    ]
  )
  await insertMany(db, 'movements', MOVEMENT, rows)
}
