import {
  type Day,
  firstDayOf,
  lastDayOf,
  monthOf,
} from '@autoinvest/core/calendar/days'
import { TERMS } from '@autoinvest/core/ledger/terms'
import type { Money } from '@autoinvest/core/money/amounts'
import type { Book } from '@autoinvest/core/portfolio/book'
import { type ClosedMonth, netFlow } from '@autoinvest/core/portfolio/history'
import { sql } from 'kysely'

import { insertMany } from '../../db/bulk.ts'
import { prepared } from '../../db/prepared.ts'
import type { Db, Tables } from '../../db/tables.ts'

/** A goal's value at the end of a day, and its net deposits since the mark before. */
export interface Mark {
  date: Day
  value: Money
  added: Money
}

/** The month's end and, if the goal began the month empty, its first deposit. */
export function marksOf({
  month,
  opening,
  closing,
  flows,
}: Pick<ClosedMonth, 'month' | 'opening' | 'closing' | 'flows'>): Mark[] {
  const date = lastDayOf(month)
  const added = netFlow(flows)
  const firstDay = flows[0]?.date ?? date
  if (opening !== 0n || firstDay === date)
    return [{ date, value: closing, added }]
  const first = netFlow(
    flows.filter(({ date, term }) => date === firstDay && TERMS[term].sign > 0n)
  )
  return [
    { date: firstDay, value: first, added: first },
    { date, value: closing, added: added - first },
  ]
}

export const readMarks = (row: Tables['goalMonthEnds']): Mark[] =>
  row.dates.map((date, at) => ({
    date,
    value: row.worths[at]!,
    added: row.added[at]!,
  }))

export async function appendMonthEnds(
  db: Db,
  closed: readonly [goalId: string, months: ClosedMonth[]][]
): Promise<void> {
  await insertMany(
    db,
    'goal_month_ends',
    {
      goal_id: ['uuid', ({ goalId }) => goalId],
      dates: ['date[]', ({ marks }) => marks.map(mark => mark.date)],
      worths: ['bigint[]', ({ marks }) => marks.map(mark => mark.value)],
      added: ['bigint[]', ({ marks }) => marks.map(mark => mark.added)],
    },
    closed
      .filter(([, months]) => months.length > 0)
      .map(([goalId, months]) => ({ goalId, marks: months.flatMap(marksOf) })),
    sql`on conflict (goal_id) do update set
      dates = goal_month_ends.dates || excluded.dates,
      worths = goal_month_ends.worths || excluded.worths,
      added = goal_month_ends.added || excluded.added`
  )
}

const readRows = prepared('month-ends', db =>
  db
    .selectFrom('goalMonthEnds')
    .selectAll()
    .where(sql<boolean>`goal_id = any($1::uuid[])`)
)

/** The marks of the months before each book's own, which the run may have closed since. */
export async function readMonthEnds(
  db: Db,
  goals: readonly { id: string; book: Book }[]
): Promise<Mark[]> {
  const rows = await readRows(
    db,
    goals.map(goal => goal.id)
  )
  return rows.flatMap(row => {
    const { book } = goals.find(goal => goal.id === row.goalId)!
    const since = firstDayOf(monthOf(book.valuedOn))
    return readMarks(row).filter(mark => mark.date < since)
  })
}
