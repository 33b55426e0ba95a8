import { sql } from 'kysely'

import { openCursor } from '../../db/cursor.ts'
import type { Db } from '../../db/tables.ts'
import { readPastDays } from '../market/past-days.ts'
import { storedMonthEnds } from './month-ends.ts'
import { readBook, readFlows, readHoldings } from './stored.ts'
import { compareGoal } from './verify/compare.ts'
import { rebuild } from './verify/rebuild.ts'
import { wrongRecords } from './verify/records.ts'

export interface Verdict {
  goals: number
  entries: number
  differences: string[]
}

const MAX_DIFFERENCES = 1000

type OfGoal = { goalId: string | null }

/** Walks four tables side by side in the order of goals, so it holds one goal at a time. */
async function verifyGoals(db: Db, verdict: Verdict): Promise<void> {
  const markets = new Map(
    (await readPastDays(db)).map(past => [past.day, past])
  )
  const books = await openCursor(
    db,
    'books',
    db
      .selectFrom('books')
      .leftJoin('goalMonthEnds', 'goalMonthEnds.goalId', 'books.goalId')
      .selectAll('books')
      .select(['dates', 'worths', 'added', 'ownDates', 'ownAmounts'])
      .select(
        sql<bigint>`(select coalesce(sum(accrued), 0) from corrected_goals
          where goal_id = books.goal_id)`.as('feeCorrected')
      )
      .orderBy('books.goalId')
  )
  const months = await openCursor(
    db,
    'months',
    db.selectFrom('goalMonths').selectAll().orderBy('goalId').orderBy('month')
  )
  const fees = await openCursor(
    db,
    'fees',
    db
      .selectFrom('movements')
      .select(['id', 'goalId', 'status', 'createdOn', 'amount', 'reason'])
      .where(sql<boolean>`type in ('fee', 'interest', 'move')`)
      .orderBy('goalId')
  )
  const entries = await openCursor(
    db,
    'entries',
    db
      .selectFrom('ledger')
      .select([
        'goalId',
        'movementId',
        'date',
        'kind',
        'payer',
        'payee',
        'amount',
        'isin',
        'units',
      ])
      .where('goalId', 'is not', null)
      .orderBy('goalId')
      .orderBy('date')
      .orderBy('id')
  )

  /** Reports the rows that no book has claimed. */
  async function skipStrays(isStray: (row: OfGoal) => boolean): Promise<void> {
    const strays = new Set<string | null>()
    for (const rows of [months, fees, entries])
      for await (const { goalId } of rows(isStray)) strays.add(goalId)
    for (const goalId of strays)
      verdict.differences.push(`Goal ${goalId}: it has records but no book`)
  }

  for await (const row of books(
    () => verdict.differences.length < MAX_DIFFERENCES
  )) {
    const { goalId } = row
    await skipStrays(other => other.goalId! < goalId)
    const isOwn = (other: OfGoal): boolean => other.goalId === goalId
    const stored = {
      book: readBook(row),
      months: await Array.fromAsync(months(isOwn), month => ({
        ...month,
        holdings: readHoldings(month),
        flows: readFlows(month),
      })),
      monthEnds: storedMonthEnds(row),
      fees: await Array.fromAsync(fees(isOwn)),
      feeCorrected: row.feeCorrected,
    }
    const found = await rebuild(
      entries(isOwn),
      row.valuedOn,
      markets,
      stored.fees
    ).then(
      rebuilt => compareGoal(stored, rebuilt),
      async (error: unknown) => {
        if (!(error instanceof RangeError)) throw error
        // The next goal's entries come after the rest of this one's.
        const rest = entries(isOwn)
        while (!(await rest.next()).done);
        return [error.message]
      }
    )
    verdict.differences.push(...found.map(text => `Goal ${goalId}: ${text}`))
    verdict.goals++
  }
  if (verdict.differences.length < MAX_DIFFERENCES) await skipStrays(() => true)
  else verdict.differences.push('There may be more: the check stopped here.')
}

/** Works out every stored figure again from the ledger and the frozen markets. It needs a transaction. */
export async function checkBooks(db: Db): Promise<Verdict> {
  const differences = await wrongRecords(db, MAX_DIFFERENCES / 10)
  const { entries } = await db
    .selectFrom('ledger')
    .select(sql<bigint>`count(*)`.as('entries'))
    .executeTakeFirstOrThrow()
  const verdict = { goals: 0, entries: Number(entries), differences }
  await verifyGoals(db, verdict)
  return verdict
}

/** Checks the books as of one moment, so it can run beside live traffic. */
export const verifyBooks = (db: Db): Promise<Verdict> =>
  db.transaction().setIsolationLevel('repeatable read').execute(checkBooks)
