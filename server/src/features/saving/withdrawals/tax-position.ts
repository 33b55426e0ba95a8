import { yearOf } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import { fillAtOnce } from '@autoinvest/core/portfolio/rehearsal'
import { positionFrom, type TaxPosition } from '@autoinvest/core/tax/position'

import type { Context } from '../../../context.ts'
import type { Db } from '../../../db/tables.ts'
import { loadTaxEntries } from '../../books/lots.ts'
import { type OpenGoal, readGoalsOf } from '../../books/operate.ts'

export async function readSalesElsewhere(
  db: Db,
  userId: string,
  year: number
): Promise<Money> {
  const row = await db
    .selectFrom('taxYears')
    .select('soldElsewhere')
    .where('year', '=', year)
    .where('userId', '=', userId)
    .executeTakeFirst()
  return row?.soldElsewhere ?? 0n
}

/**
 * Where a client stands in the year in which these goals of hers would trade.
 * The open orders of her other goals count as filled, since they come first.
 */
export async function readTaxPosition(
  ctx: Context,
  goals: readonly OpenGoal[]
): Promise<{ position: TaxPosition; others: OpenGoal[] }> {
  const { userId, desk } = goals[0]!
  const year = yearOf(desk.tradeOn)
  const [all, entries, elsewhere] = await Promise.all([
    readGoalsOf(ctx, userId),
    loadTaxEntries(ctx.db, userId, year),
    readSalesElsewhere(ctx.db, userId, year),
  ])
  const others = all.filter(({ goalId }) =>
    goals.every(goal => goal.goalId !== goalId)
  )
  for (const other of others) {
    fillAtOnce(other.book, other.desk)
    entries.push(...other.desk.changes.entries)
  }
  const position = positionFrom(entries, { today: desk.day, year, elsewhere })
  return { position, others }
}
