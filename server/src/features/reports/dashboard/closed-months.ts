import {
  type Day,
  lastDayOf,
  type Month,
  monthOf,
} from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { gainOn, netDepositsOn } from '@autoinvest/core/portfolio/history'
import { sql } from 'kysely'

import { prepared } from '../../../db/prepared.ts'
import type { Db } from '../../../db/tables.ts'
import type { GoalSnapshot } from '../../books/snapshot.ts'
import { FLOW_FIELDS, readFlows } from '../../books/stored.ts'
import { type Mark, ownFlowsOf } from '../../books/month-ends.ts'

/** What some goals were worth over a time, and how their net deposits changed. */
export interface Stretch {
  changes: Omit<Mark, 'value'>[]
  valueOn: (day: Day) => Money
}

// A month that the run has closed since the books were read is still in them.
const readMonths = prepared('months', db =>
  db
    .selectFrom('goalMonths')
    .select(['month', 'netDeposits', 'gains', ...FLOW_FIELDS])
    .where(
      sql<boolean>`user_id = $1 and month >= $2
        and month < ($4::text[])[array_position($3::uuid[], goal_id)]`
    )
)

/** The closed months since `from`, with a value for every day. */
export async function byDay(
  db: Db,
  userId: string,
  goals: GoalSnapshot[],
  from: Month
): Promise<Stretch> {
  const rows = await readMonths(
    db,
    userId,
    from,
    goals.map(goal => goal.id),
    goals.map(goal => monthOf(goal.book.valuedOn))
  )
  const months = rows.map(row => ({
    month: row.month,
    net: row.netDeposits,
    flows: readFlows(row),
    gains: row.gains,
    lastDay: lastDayOf(row.month),
  }))
  const ofMonth = Map.groupBy(months, ({ month }) => month)
  return {
    changes: ownFlowsOf(months.flatMap(({ flows }) => flows)),
    valueOn: day =>
      sumBy(
        ofMonth.get(monthOf(day)) ?? [],
        ({ net, flows, gains, lastDay }) =>
          netDepositsOn(day, net, flows) + gainOn(day, gains, lastDay)
      ),
  }
}

/** All closed months, with values only for their ends and the first deposit. */
export function byMonthEnd(marks: readonly Mark[]): Stretch {
  const totals = new Map<Day, Mark>()
  for (const mark of marks) {
    const total = totals.get(mark.date)
    if (total) {
      total.value += mark.value
      total.added += mark.added
    } else totals.set(mark.date, { ...mark })
  }
  return {
    changes: [...totals.values()],
    valueOn: day => totals.get(day)?.value ?? 0n,
  }
}
