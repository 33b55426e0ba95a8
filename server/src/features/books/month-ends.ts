import {
  type Day,
  firstDayOf,
  lastDayOf,
  monthOf,
} from '@autoinvest/core/calendar/days'
import { ownMoney, TERMS } from '@autoinvest/core/ledger/terms'
import type { Money } from '@autoinvest/core/money/amounts'
import type { Book } from '@autoinvest/core/portfolio/book'
import {
  type ClosedMonth,
  type Flow,
  netFlow,
} from '@autoinvest/core/portfolio/history'
import type { OwnFlow } from '@autoinvest/core/portfolio/yearly-return'
import { type Nullable, sql } from 'kysely'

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

/** The flows that are the saver's own money, signed. */
export const ownFlowsOf = (flows: readonly Flow[]): OwnFlow[] =>
  flows
    .map(({ date, term, amount }) => ({ date, added: ownMoney(term, amount) }))
    .filter(({ added }) => added !== 0n)

/** A goal's closed months in short, for long charts and the yearly return. */
export interface MonthEnds {
  marks: Mark[]
  ownFlows: OwnFlow[]
}

export const monthEndsOf = (
  months: readonly Parameters<typeof marksOf>[0][]
): MonthEnds => ({
  marks: months.flatMap(marksOf),
  ownFlows: ownFlowsOf(months.flatMap(({ flows }) => flows)),
})

/** A goal that has closed no month has no row. */
export const storedMonthEnds = (
  row?: Partial<Nullable<Tables['goalMonthEnds']>>
): MonthEnds => ({
  marks: (row?.dates ?? []).map((date, at) => ({
    date,
    value: row!.worths![at]!,
    added: row!.added![at]!,
  })),
  ownFlows: (row?.ownDates ?? []).map((date, at) => ({
    date,
    added: row!.ownAmounts![at]!,
  })),
})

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
      own_dates: ['date[]', ({ ownFlows }) => ownFlows.map(flow => flow.date)],
      own_amounts: [
        'bigint[]',
        ({ ownFlows }) => ownFlows.map(flow => flow.added),
      ],
    },
    closed
      .filter(([, months]) => months.length > 0)
      .map(([goalId, months]) => ({ goalId, ...monthEndsOf(months) })),
    sql`on conflict (goal_id) do update set
      dates = goal_month_ends.dates || excluded.dates,
      worths = goal_month_ends.worths || excluded.worths,
      added = goal_month_ends.added || excluded.added,
      own_dates = goal_month_ends.own_dates || excluded.own_dates,
      own_amounts = goal_month_ends.own_amounts || excluded.own_amounts`
  )
}

const readRows = prepared('month-ends', db =>
  db
    .selectFrom('goalMonthEnds')
    .selectAll()
    .where(sql<boolean>`goal_id = any($1::uuid[])`)
)

/** For each goal, the months before its book's own, which the run may have closed since. */
export async function readMonthEnds(
  db: Db,
  goals: readonly { id: string; book: Book }[]
): Promise<MonthEnds[]> {
  const rows = await readRows(
    db,
    goals.map(goal => goal.id)
  )
  return goals.map(({ id, book }) => {
    const since = firstDayOf(monthOf(book.valuedOn))
    const isClosed = ({ date }: { date: Day }): boolean => date < since
    const { marks, ownFlows } = storedMonthEnds(
      rows.find(row => row.goalId === id)
    )
    return {
      marks: marks.filter(isClosed),
      ownFlows: ownFlows.filter(isClosed),
    }
  })
}
