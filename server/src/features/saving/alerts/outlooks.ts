import { courseOf } from '@autoinvest/core/advice/plan'
import { outcomesOf } from '@autoinvest/core/advice/projection'
import { mayHaveTurned } from '@autoinvest/core/alerts/behind'
import { ownMoney, TERM_NAMES, TERMS } from '@autoinvest/core/ledger/terms'
import type { Money } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { STRATEGY_FIELDS } from '../../books/load.ts'
import { modelFor, wishOf } from '../goals/choose.ts'
import { readExpectations } from '../goals/expected.ts'
import { currentTerms } from '../goals/terms.ts'
import { tellOfGoals } from './goals.ts'

/** A goal's value when its row of `books` was last written, at most a month ago. */
export const WRITTEN_VALUE = sql<Money>`(gain + ${sql.join(
  TERM_NAMES.filter(term => TERMS[term].isOwn).map(
    term =>
      sql`${sql.lit(Number(ownMoney(term, 1n)))} * ${sql.ref(TERMS[term].total)}`
  ),
  sql` + `
)})`

const UNASKED = {
  name: '',
  plannedMonthly: null,
  plannedInitial: null,
  plannedOn: null,
}

/** The monthly look at dated goals. It reads books only where a rough outlook shows a turn. */
export async function screenOutlooks(
  ctx: Context,
  userIds: string[]
): Promise<void> {
  const { market, terms } = await currentTerms(ctx)
  const goals = await ctx.db
    .selectFrom('goals')
    .innerJoin('books', 'books.goalId', 'goals.id')
    .leftJoin('goalsBehind', 'goalsBehind.goalId', 'goals.id')
    .select(['goals.id', 'goals.userId', 'type', 'targetAmount', 'told'])
    .select([...STRATEGY_FIELDS, WRITTEN_VALUE.as('value')])
    .where(isAnyOf('goals.userId', userIds))
    .where('status', '=', 'active')
    .where('deletedAt', 'is', null)
    .where('targetAmount', 'is not', null)
    .where('targetDate', '>', terms.today)
    .execute()
  const expectationOf = await readExpectations(
    ctx,
    goals.map(goal => goal.id)
  )
  const turned = goals.filter(goal => {
    const { payments } = expectationOf(goal.id)
    const wish = wishOf({ ...UNASKED, ...goal }, goal.value, payments)
    const outcomes = outcomesOf(courseOf(wish, modelFor(goal, market), terms))
    return mayHaveTurned(goal.told, outcomes, wish.targetAmount!)
  })
  if (turned.length > 0)
    await tellOfGoals(ctx, [...new Set(turned.map(goal => goal.userId))])
}
