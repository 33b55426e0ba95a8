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
)

/** Takes no lock. */
export async function glanceAt(
  db: Db,
  { firstUser, lastUser }: ClientRange
): Promise<GoalGlance[]> {
  const rows = await readRange(db, firstUser, lastUser)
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
