import type { Day } from '@autoinvest/core/calendar/days'
import {
  type Account,
  type Entry,
  type EntryDraft,
  makeEntry,
  postingTo,
} from '@autoinvest/core/ledger/entry'
import type { Money, Units } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'

import { type Context, today } from '../../context.ts'
import { type Columns, insertMany } from '../../db/bulk.ts'
import type { Db } from '../../db/tables.ts'

interface Owner {
  userId?: string | null
  goalId?: string | null
}

type Row = readonly [Owner, Entry]

const ENTRY: Columns<Row> = {
  amount: ['bigint', ([, entry]) => entry.amount],
  user_id: ['uuid', ([owner]) => owner.userId ?? null],
  goal_id: ['uuid', ([owner]) => owner.goalId ?? null],
  movement_id: ['uuid', ([, entry]) => entry.movementId],
  date: ['date', ([, entry]) => entry.date],
  kind: ['text', ([, entry]) => entry.kind],
  payer: ['text', ([, entry]) => entry.payer],
  payee: ['text', ([, entry]) => entry.payee],
  isin: ['text', ([, entry]) => entry.isin],
  units: ['numeric', ([, entry]) => entry.units],
}

export async function insertEntries(
  db: Db,
  rows: readonly Row[]
): Promise<void> {
  await insertMany(db, 'ledger', ENTRY, rows)
}

/**
 * Books entries between accounts that are no goal's, dated today unless they
 * say otherwise. A goal's own go through `changeGoal`, which keeps its book.
 */
export async function postEntries(
  ctx: Context,
  drafts: readonly (EntryDraft & Owner & { movementId: string; date?: Day })[]
): Promise<void> {
  const day = today(ctx)
  const rows = drafts.map((draft): Row => [
    draft,
    makeEntry(draft, draft.date ?? day, draft.movementId),
  ])
  if (rows.some(([, entry]) => postingTo('goal', entry)))
    throw new RangeError("A goal's entry must be posted to its book")
  await insertEntries(ctx.db, rows)
}

/** An account's crowns and units at the end of a day, or now. `goal` is all goals together. */
export async function accountBalance(
  db: Db,
  account: Account,
  day?: Day
): Promise<{ crowns: Money; units: Map<string, Units> }> {
  const rows = await db
    .selectFrom('dayPostings')
    .select('isin')
    .select(sql<Money>`sum(crowns)`.as('crowns'))
    .select(sql<Units>`sum(units)`.as('units'))
    .where('account', '=', account)
    .$if(day !== undefined, query => query.where('date', '<=', day!))
    .groupBy('isin')
    .execute()
  const funds = rows.filter(row => row.isin !== null && row.units !== 0n)
  return {
    crowns: sumBy(rows, row => row.crowns),
    units: new Map(funds.map(row => [row.isin!, row.units])),
  }
}
