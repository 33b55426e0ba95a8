import { firstDayOf, lastDayOf, monthOf } from '@autoinvest/core/calendar/days'
import { leewayOf, spreadBetween } from '@autoinvest/core/portfolio/leeway'
import { isSameRecipe } from '@autoinvest/core/portfolio/target'

import type { Db } from '../../db/tables.ts'
import type { StoredRunMarket } from '../../db/tables/books.ts'
import type { Spread } from '../../features/books/glance.ts'
import type { GoalBook } from '../../features/books/load.ts'
import { thawMarket, thawQuotes } from '../../features/market/run-market.ts'
import type { Run } from './open-day.ts'

/** Gives the leeway of a goal that has been taken through the run's day. */
export function leewaysOn({
  day,
  market,
  catalogue,
}: Run): (goal: GoalBook) => number | null {
  const { quotes, rules, targetFor } = thawMarket(day, market, catalogue)
  const monthEnd = thawMarket(lastDayOf(monthOf(day)), market, catalogue)
  return goal => {
    const target = targetFor(goal)
    // A soft landing changes the target with nothing but the date.
    return isSameRecipe(target, monthEnd.targetFor(goal))
      ? leewayOf(goal.book, { quotes, target }, rules.driftThreshold)
      : null
  }
}

const rulesOf = (market: StoredRunMarket): string =>
  [market.modelIds, market.brake.steps, market.driftThreshold].join()

/** The spread since each day of the month on which targets and the threshold were as today. */
export async function spreadsUpTo(
  db: Db,
  { day, market }: Pick<Run, 'day' | 'market'>
): Promise<Spread[]> {
  const earlier = await db
    .selectFrom('runDays')
    .select(['date', 'market'])
    .where('date', '>=', firstDayOf(monthOf(day)))
    .where('date', '<', day)
    .execute()
  const quotes = thawQuotes(market)
  return earlier
    .filter(run => rulesOf(run.market) === rulesOf(market))
    .map(run => ({
      since: run.date,
      spread: spreadBetween(thawQuotes(run.market), quotes),
    }))
}
