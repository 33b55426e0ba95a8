import type { Terms } from '@autoinvest/core/advice/plan'
import type { Prospect } from '@autoinvest/core/advice/suggested-shares'
import { available } from '@autoinvest/core/portfolio/book'

import type { Context } from '../../../context.ts'
import { type GoalBook, loadBooks, staysOpen } from '../../books/load.ts'
import { modelFor, wishOf } from './choose.ts'
import { readExpectations } from './expected.ts'
import { findGoals, type StoredGoal } from './store.ts'
import { currentTerms } from './terms.ts'

export interface GoalProspect extends Prospect {
  stored: StoredGoal
  held: GoalBook
}

/** A client's open goals as advice sees them, without the money on its way out. */
export async function readProspects(
  ctx: Context,
  userId: string,
  expect: typeof readExpectations = readExpectations
): Promise<{ goals: GoalProspect[]; terms: Terms }> {
  const all = await findGoals(ctx.db, userId)
  const goalIds = all.map(goal => goal.id)
  const open = (await loadBooks(ctx, { goalIds })).filter(staysOpen)
  const { market, terms } = await currentTerms(ctx)
  const expectationOf = await expect(ctx, goalIds)
  const goals = open.map(held => {
    const { goalId, book } = held
    const stored = all.find(goal => goal.id === goalId)!
    const value = available(book, market.quotesFor(book))
    return {
      stored,
      held,
      wish: wishOf(stored, value, expectationOf(goalId).payments),
      model: modelFor(stored, market),
    }
  })
  return { goals, terms }
}
