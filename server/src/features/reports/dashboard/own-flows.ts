import { addMonths, type Day, monthOf } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import { TERM_NAMES, TERMS } from '@autoinvest/core/ledger/terms'
import type { OwnFlow } from '@autoinvest/core/portfolio/yearly-return'
import { sql } from 'kysely'

import { prepared } from '../../../db/prepared.ts'
import type { Db } from '../../../db/tables.ts'
import type { GoalSnapshot } from '../../books/snapshot.ts'
import { readFlows } from '../../books/stored.ts'
import { changesOf } from './closed-months.ts'

// One row a goal, however many months it has. The book still holds the later ones.
const readClosed = prepared('own-flows', db =>
  db
    .selectFrom(
      sql<Row>`(
        select goal_id, array_agg(date) as flow_dates,
          array_agg(term) as flow_terms, array_agg(amount) as flow_amounts
        from goal_months, unnest(flow_dates, flow_terms, flow_amounts) as flow(date, term, amount)
        where user_id = $1 and term = any($4::text[])
          and month < ($3::text[])[array_position($2::uuid[], goal_id)]
        group by goal_id)`.as('flows')
    )
    .selectAll()
)

type Row = Parameters<typeof readFlows>[0] & { goalId: string }

const OWN_TERMS = TERM_NAMES.filter(term => TERMS[term].isOwn)

/**
 * Each goal's deposits and withdrawals, for its yearly return. Nobody has one
 * in her first year, so nothing is read then.
 */
export async function ownFlows(
  db: Db,
  userId: string,
  goals: GoalSnapshot[],
  today: Day
): Promise<OwnFlow[][]> {
  const isNew = ({ createdAt }: GoalSnapshot): boolean =>
    today < addMonths(pragueDay(createdAt), 12)
  if (goals.every(isNew)) return goals.map(() => [])
  const rows = await readClosed(
    db,
    userId,
    goals.map(goal => goal.id),
    goals.map(goal => monthOf(goal.book.valuedOn)),
    OWN_TERMS
  )
  return goals.map(({ id, book }) => {
    const closed = rows.find(row => row.goalId === id)
    return changesOf([...(closed ? readFlows(closed) : []), ...book.flows])
  })
}
