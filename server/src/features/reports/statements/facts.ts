import type { Questionnaire } from '@autoinvest/contract/questionnaire'
import type { Locale } from '@autoinvest/contract/text'
import {
  firstDayOf,
  lastDayOf,
  type Month,
} from '@autoinvest/core/calendar/days'
import type { Holding } from '@autoinvest/core/ledger/balances'
import { type Term, TERM_NAMES } from '@autoinvest/core/ledger/terms'
import type { Money } from '@autoinvest/core/money/amounts'
import type { ClosedMonth } from '@autoinvest/core/portfolio/history'
import { type Selectable, sql } from 'kysely'

import { isAnyOf } from '../../../db/bulk.ts'
import type { Db, Tables } from '../../../db/tables.ts'
import type { MovementRow, OrderRow } from '../activity/rows.ts'
import { HOLDING_FIELDS, readHoldings } from '../../books/stored.ts'

export type GoalMonth = Selectable<Tables['goals']> &
  Pick<ClosedMonth, 'opening' | Term | 'closing' | 'netDeposits'> & {
    holdings: Holding[]
  }

export type BookedMovement = Pick<
  MovementRow,
  'goalId' | 'date' | 'type' | 'amount' | 'reason' | 'method'
>

/** All that one client's statement says. */
export interface StatementFacts {
  userId: string
  locale: Locale
  riskScore: number | null
  /** Her latest ones. */
  answers: Questionnaire['answers']
  fullName: string
  address: string
  /** Since the beginning, in goals that have ended too. */
  netDeposits: Money
  goals: GoalMonth[]
  movements: BookedMovement[]
  trades: OrderRow[]
}

/** Of these clients, those with a goal whose month the daily run has yet to close. */
export async function clientsBehind(
  db: Db,
  month: Month,
  userIds: string[]
): Promise<string[]> {
  const rows = await db
    .selectFrom('books')
    .select('userId')
    .distinct()
    .where(isAnyOf('userId', userIds))
    .where('retired', '=', false)
    .where('valuedOn', '<=', lastDayOf(month))
    .execute()
  return rows.map(row => row.userId)
}

/**
 * The facts of those clients who had activity and have no statement yet.
 * Activity is any entry of a goal in the ledger, which a price change never makes.
 */
export async function loadFacts(
  db: Db,
  month: Month,
  userIds: string[]
): Promise<StatementFacts[]> {
  const [first, last] = [firstDayOf(month), lastDayOf(month)]
  const { rows: clients } = await sql<
    Omit<StatementFacts, 'answers' | 'goals' | 'movements' | 'trades'>
  >`
    select u.id as user_id, u.locale, u.risk_score,
      coalesce(k.full_name, u.email) as full_name, coalesce(k.address, '') as address,
      (select coalesce(sum(paid_in - taken_out), 0) from goal_months
        where user_id = u.id and month <= ${month}) as net_deposits
    from users u left join kyc_profiles k on k.user_id = u.id
    where ${isAnyOf('u.id', userIds)}
      and (select true from ledger where user_id = u.id and kind <> 'repayment' and date between ${first} and ${last} limit 1)
      and not exists (select from statements where user_id = u.id and month = ${month})`.execute(
    db
  )
  if (clients.length === 0) return []
  const active = clients.map(client => client.userId)

  const goals = await db
    .selectFrom('goalMonths as m')
    .innerJoin('goals', 'goals.id', 'm.goalId')
    .selectAll('goals')
    .select([
      'opening',
      'closing',
      'netDeposits',
      ...TERM_NAMES,
      ...HOLDING_FIELDS,
    ])
    .where(isAnyOf('m.userId', active))
    .where(isAnyOf('goals.userId', active))
    .where('month', '=', month)
    .orderBy('goals.id')
    .execute()
  const { rows: movements } = await sql<BookedMovement & { userId: string }>`
    select user_id, goal_id, posted_on as date, type, amount, reason,
      (select method from payments where id = m.id) as method
    from movements m
    where ${isAnyOf('userId', active)} and posted_on between ${first} and ${last}
      and status not in ('failed', 'cancelled') and goal_id <> user_id
    order by posted_on, id`.execute(db)
  const { rows: trades } = await sql<OrderRow>`
    select * from orders
    where ${isAnyOf('userId', active)} and status = 'filled' and filled_on between ${first} and ${last}
    order by filled_on, id`.execute(db)
  const answers = await db
    .selectFrom('questionnaireAnswers')
    .select(['userId', 'questionId', 'answer'])
    .distinctOn(['userId', 'questionId'])
    .where(isAnyOf('userId', active))
    .orderBy('userId')
    .orderBy('questionId')
    .orderBy('answeredAt', 'desc')
    .execute()

  const byClient = <Row extends { userId: string }>(
    rows: Row[]
  ): Map<string, Row[]> => Map.groupBy(rows, row => row.userId)
  const goalsOf = byClient(
    goals.map(goal => ({ ...goal, holdings: readHoldings(goal) }))
  )
  const [movementsOf, tradesOf] = [byClient(movements), byClient(trades)]
  const answersOf = byClient(answers)
  return clients.map(client => ({
    ...client,
    answers: answersOf.get(client.userId) ?? [],
    goals: goalsOf.get(client.userId) ?? [],
    movements: movementsOf.get(client.userId) ?? [],
    trades: tradesOf.get(client.userId) ?? [],
  }))
}
