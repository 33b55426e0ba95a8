import type { Day } from '@autoinvest/core/calendar/days'
import { isLocked } from '@autoinvest/core/dip/lock'
import type { Money, Share } from '@autoinvest/core/money/amounts'
import { available } from '@autoinvest/core/portfolio/book'
import { sharesTakenOver, type Taker } from '@autoinvest/core/portfolio/sharing'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'

import { isAnyOf } from '../../../db/bulk.ts'
import type { Db } from '../../../db/tables.ts'
import { type GoalBook, staysOpen } from '../../books/load.ts'

interface StoredShare {
  goalId: string
  share: Share
  targetAmount: Money | null
}

/** A goal that takes a part of its client's payments for all goals. */
export interface Sharing<Goal> extends StoredShare {
  goal: Goal
  ownShareOnly: boolean
}

/** By client, the oldest goal first. */
export async function readShares(
  db: Db,
  userIds: readonly string[]
): Promise<Map<string, StoredShare[]>> {
  if (userIds.length === 0) return new Map()
  const rows = await db
    .selectFrom('splitShares as shares')
    .innerJoin('goals', 'goals.id', 'shares.goalId')
    .select(['shares.userId', 'goalId', 'share', 'targetAmount'])
    .where(isAnyOf('shares.userId', userIds))
    .orderBy('goalId')
    .execute()
  return Map.groupBy(rows, row => row.userId)
}

/** The open goals take over the shares of the others, in proportion. A locked DIP's never grows. */
export function sharingAmong<Goal extends GoalBook>(
  goals: ReadonlyMap<string, Goal>,
  shares: readonly StoredShare[],
  day: Day
): Sharing<Goal>[] {
  const open = shares.flatMap(stored => {
    const goal = goals.get(stored.goalId)
    return goal && staysOpen(goal)
      ? { ...stored, goal, ownShareOnly: isLocked(goal, day) }
      : []
  })
  const scaled = sharesTakenOver(open)
  return open.map((each, at) => ({ ...each, share: scaled[at]! }))
}

/** How a goal takes part, in real payments and in outlooks alike. Money on its way out is not its own. */
export function takerOf(
  { goal, share, targetAmount, ownShareOnly }: Sharing<GoalBook>,
  quotes: Quotes
): Taker {
  return {
    share,
    ownShareOnly,
    lacks:
      targetAmount === null
        ? null
        : targetAmount - available(goal.book, quotes),
  }
}
