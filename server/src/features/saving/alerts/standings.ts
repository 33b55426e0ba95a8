import type { Terms } from '@autoinvest/core/advice/plan'
import type { Prospect } from '@autoinvest/core/advice/suggested-shares'
import type { Behind } from '@autoinvest/core/alerts/behind'
import type { Money } from '@autoinvest/core/money/amounts'
import { available } from '@autoinvest/core/portfolio/book'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { type GoalBook, loadBooks, staysOpen } from '../../books/load.ts'
import { type Choices, modelFor, wishOf } from '../goals/choose.ts'
import { type Expectation, readExpectations } from '../goals/expected.ts'
import { currentTerms } from '../goals/terms.ts'

/** How an open goal stands today, without the money on its way out. */
export interface Standing extends Prospect {
  goal: Choices
  held: GoalBook
  value: Money
  quotes: Quotes
  terms: Terms
  missed: Expectation['missed']
  behind: Behind | null
}

/** All open goals of these clients, in a few queries however many they are. */
export async function readStandings(
  ctx: Context,
  userIds: string[]
): Promise<Standing[]> {
  const rows = await ctx.db
    .selectFrom('goals')
    .leftJoin('goalsBehind', 'goalsBehind.goalId', 'goals.id')
    .selectAll('goals')
    .select(['since', 'told'])
    .where(isAnyOf('userId', userIds))
    .where('status', '=', 'active')
    .where('deletedAt', 'is', null)
    .execute()
  const goals = new Map(rows.map(row => [row.id, row]))
  const goalIds = [...goals.keys()]
  const [books, expectationOf, { market, terms }] = await Promise.all([
    loadBooks(ctx, { goalIds }),
    readExpectations(ctx, goalIds),
    currentTerms(ctx),
  ])
  return books.filter(staysOpen).map(held => {
    const goal = goals.get(held.goalId)!
    const quotes = market.quotesFor(held.book)
    const value = available(held.book, quotes)
    const { payments, missed } = expectationOf(held.goalId)
    return {
      ...{ goal, held, value, quotes, terms, missed },
      wish: wishOf(goal, value, payments),
      model: modelFor(goal, market),
      behind: goal.since ? { since: goal.since, told: goal.told! } : null,
    }
  })
}
