import type { Day } from '@autoinvest/core/calendar/days'
import { parseShare } from '@autoinvest/core/money/amounts'
import type { PastDay } from '@autoinvest/core/portfolio/day'

import type { Db } from '../../db/tables.ts'
import { thawQuotes } from './run-market.ts'

/** What goals were valued by on each day that the run has begun, or on those of a span. */
export async function readPastDays(
  db: Db,
  span?: { from: Day; to: Day }
): Promise<PastDay[]> {
  const runs = await db
    .selectFrom('runDays')
    .select(['date', 'market'])
    .$if(span !== undefined, query =>
      query.where(row => row.between('date', span!.from, span!.to))
    )
    .orderBy('date')
    .execute()
  return runs.map(({ date, market }) => ({
    day: date,
    quotes: thawQuotes(market),
    feeRate: parseShare(market.feeRate),
    interestRate: parseShare(market.interestRate ?? '0'),
  }))
}
