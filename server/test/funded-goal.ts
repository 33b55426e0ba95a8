import { randomInt } from 'node:crypto'

import { crowns } from '@autoinvest/core/money/amounts'
import {
  SYMBOL_BODIES,
  variableSymbolFrom,
} from '@autoinvest/core/money/variable-symbol'
import { deposit } from '@autoinvest/core/portfolio/investing'
import { v7 as uuid } from 'uuid'

import { changeGoal, openBook } from '../src/features/books/operate.ts'

/** A goal made straight in the database, for tests that are not about its routes. */
export async function makeGoal({ ctx }, client, traits = {}) {
  const goal = {
    id: uuid(),
    userId: client.id,
    name: 'Střecha',
    type: 'other' as const,
    riskLevel: 3,
    variableSymbol: variableSymbolFrom(
      randomInt(SYMBOL_BODIES.from, SYMBOL_BODIES.to)
    ),
    createdAt: ctx.clock.now(),
    ...traits,
  }
  await ctx.db.insertInto('goals').values(goal).execute()
  await openBook(ctx, goal)
  return goal
}

/** Books a deposit with no payment behind it. */
export function fund({ ctx }, goal, amount: number) {
  return changeGoal(
    ctx,
    { userId: goal.userId, goalId: goal.id },
    ({ book, desk }) => deposit(book, desk, crowns(amount))
  )
}
