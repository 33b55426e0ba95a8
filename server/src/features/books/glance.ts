import type { Day } from '@autoinvest/core/calendar/days'
import type { Glance } from '@autoinvest/core/portfolio/quiet'
import { sql } from 'kysely'

import { prepared } from '../../db/prepared.ts'
import type { Db } from '../../db/tables.ts'
import type { Strategy } from '../market/targets.ts'
import { type ClientRange, STRATEGY_FIELDS } from './load.ts'
import { readAlignedTo, readFlows } from './stored.ts'

/** As little of a goal as the daily run needs to leave it alone. */
export interface GoalGlance extends Strategy, Glance {
  goalId: string
  userId: string
}

/** How far prices have moved apart since a day; see core's `leeway.ts`. */
export interface Spread {
  since: Day
  spread: number
}

/** The clients with a goal that may need the run. A fall is measured over all her goals. */
const UNSURE = sql<string>`(
  select user_id from books where user_id between $1 and $2 and not retired and (
    goal_id in (select goal_id from run_failures)
    or (leeway > ($4::float8[])[array_position($3::date[], valued_on)]) is not true))`

const readRange = prepared('glances', db =>
  db
    .selectFrom('books')
    .innerJoin('goals', 'goals.id', 'books.goalId')
    .select([
      'goalId',
      'books.userId',
      'valuedOn',
      'cash',
      'isins',
      'units',
      'opening',
    ])
    .select([
      'flowDates',
      'flowTerms',
      'flowAmounts',
      'alignedModel',
      'alignedBrake',
      'alignedLanding',
      'alignedCrowns',
    ])
    .select(STRATEGY_FIELDS)
    .select(
      sql<boolean>`goal_id in (
        select goal_id from movements where user_id between $1 and $2 and status in ('trading', 'ready')
        union all select goal_id from run_failures)`.as('isBusy')
    )
    .where(
      sql<boolean>`not retired and books.user_id between $1 and $2 and goals.user_id between $1 and $2`
    )
    .where('books.userId', 'in', UNSURE)
)

/** Leaves out the clients whose goals are all within their leeway. Takes no lock. */
export async function glanceAt(
  db: Db,
  { firstUser, lastUser }: ClientRange,
  spreads: readonly Spread[] = []
): Promise<GoalGlance[]> {
  const rows = await readRange(
    db,
    firstUser,
    lastUser,
    spreads.map(({ since }) => since),
    spreads.map(({ spread }) => spread)
  )
  return rows.map(row => ({
    goalId: row.goalId,
    userId: row.userId,
    family: row.family,
    riskLevel: row.riskLevel,
    brake: row.brake,
    landing: row.landing,
    crownTenths: row.crownTenths,
    targetDate: row.targetDate,
    isBusy: row.isBusy,
    valuedOn: row.valuedOn,
    cash: row.cash,
    holdings: row.isins.map((isin, at) => ({ isin, units: row.units[at]! })),
    opening: row.opening,
    flows: readFlows(row),
    alignedTo: readAlignedTo(row),
  }))
}

/** How many of a range's goals have yet to be taken through this day. */
export async function countDue(
  db: Db,
  { firstUser, lastUser }: ClientRange,
  day: Day
): Promise<number> {
  const { due } = await db
    .selectFrom('books')
    .select(db.fn.countAll<bigint>().as('due'))
    .where(row => row.between('userId', firstUser, lastUser))
    .where('retired', '=', false)
    .where('valuedOn', '<', day)
    .executeTakeFirstOrThrow()
  return Number(due)
}
