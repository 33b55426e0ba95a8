import type { Month } from '@autoinvest/core/calendar/days'
import {
  TERM_NAMES,
  TERMS,
  type TermSums,
  termSums,
} from '@autoinvest/core/ledger/terms'
import type { Money } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { unclosedMonths } from '@autoinvest/core/portfolio/history'
import { goalValue } from '@autoinvest/core/portfolio/valuation'

import type { Context } from '../../context.ts'
import { liveMarket } from '../market/live.ts'
import { goalSnapshots } from './snapshot.ts'

/** The opening value, each term with its sign and the market make the closing value. */
export interface MonthSum extends TermSums {
  month: Month
  opening: Money
  market: Money
  /** For the running month, the value now. */
  closing: Money
}

type Sum = Omit<MonthSum, 'month'>

/** One month of several goals. What their flows leave unexplained is the market's doing. */
export function addUp(goals: readonly Omit<Sum, 'market'>[]): Sum {
  const opening = sumBy(goals, goal => goal.opening)
  const closing = sumBy(goals, goal => goal.closing)
  const terms = termSums(term => sumBy(goals, goal => goal[term]))
  const explained = sumBy(TERM_NAMES, term => TERMS[term].sign * terms[term])
  return { opening, ...terms, market: closing - opening - explained, closing }
}

/** A client's months from `from` to `to`, newest first. Months with no money in them are left out. */
export async function monthSums(
  ctx: Context,
  {
    userId,
    goalId,
    from,
    to,
  }: { userId: string; goalId?: string; from: Month; to: Month }
): Promise<MonthSum[]> {
  const market = await liveMarket(ctx)
  const goals = await goalSnapshots(ctx, userId, goalId)
  const closed = await ctx.db
    .selectFrom('goalMonths')
    .select(['goalId', 'month', 'opening', 'closing', ...TERM_NAMES])
    .where('userId', '=', userId)
    .where('month', '>=', from)
    .where('month', '<=', to)
    .$if(goalId !== undefined, query => query.where('goalId', '=', goalId!))
    .execute()
  const open = goals.flatMap(({ id, book }) =>
    unclosedMonths(
      book,
      market.day,
      goalValue(book, market.quotesFor(book))
    ).filter(
      // The run may have closed it between the two reads.
      ({ month }) =>
        month >= from &&
        month <= to &&
        !closed.some(row => row.goalId === id && row.month === month)
    )
  )
  return [...Map.groupBy([...closed, ...open], part => part.month)]
    .sort(([a], [b]) => b.localeCompare(a))
    .map(([month, parts]) => ({ month, ...addUp(parts) }))
}
