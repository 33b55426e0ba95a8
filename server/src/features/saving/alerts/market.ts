import {
  depthOf,
  isInFall,
  levelAfter,
  type MarketLevel,
} from '@autoinvest/core/alerts/market-fall'
import type { Day } from '@autoinvest/core/calendar/days'
import { quotesAfter } from '@autoinvest/core/portfolio/splits'
import type { Quotes } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'

import { type Context, remembered } from '../../../context.ts'
import { readSetting, type Setting } from '../../../db/settings.ts'
import type { Db } from '../../../db/tables.ts'
import { thawQuotes } from '../../market/run-market.ts'

/** The market as of the last day whose alerts were looked for. */
export interface Watch {
  lookedOn: Day
  level: MarketLevel | null
  /** That day's count in the brake, which changes whenever shares have traded. */
  rested: number
}

export const WATCH: Setting<Watch | null> = { key: 'alertWatch', initial: null }

/** Follows the returns of the share funds, as each day's run froze them for the brake. */
export async function watchUntil(
  db: Db,
  before: Watch | null,
  lookedOn: Day
): Promise<Watch> {
  const { rows } = await sql<{
    date: Day
    rested: number
    latest: string | null
  }>`
    select date, (market->'brake'->>'rested')::int as rested, market->'brake'->'returns'->>-1 as latest
    from run_days where date > ${before?.lookedOn ?? '1900-01-01'} and date <= ${lookedOn}
    order by date`.execute(db)
  const days = rows.map(({ date, rested, latest }, at) => {
    const traded = rested !== (rows[at - 1] ?? before)?.rested
    return { date, change: traded ? Number(latest) : 0 }
  })
  const level = levelAfter(before?.level ?? null, days)
  return { lookedOn, level, rested: rows.at(-1)!.rested }
}

export interface Fall {
  peakOn: Day
  percent: number
  /** The peak's prices, for a unit as it is today. */
  quotes: Quotes
}

export async function readFall({ db }: Context): Promise<Fall | null> {
  const level = (await readSetting(db, WATCH))?.level
  if (!level || !isInFall(level)) return null
  const { peakOn } = level
  const { market } = await db
    .selectFrom('runDays')
    .select('market')
    .where('date', '=', peakOn)
    .executeTakeFirstOrThrow()
  const splits = await db
    .selectFrom('splits')
    .selectAll()
    .where('appliedOn', '>', peakOn)
    .execute()
  const quotes = splits.reduce(quotesAfter, thawQuotes(market))
  return { peakOn, percent: Math.round(depthOf(level) * 100), quotes }
}

export const currentFall = (ctx: Context): Promise<Fall | null> =>
  remembered(ctx, WATCH.key, readFall)
