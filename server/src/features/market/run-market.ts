import { type Day, lastDayOf, monthOf } from '@autoinvest/core/calendar/days'
import { latestWorkingDay } from '@autoinvest/core/calendar/working-days'
import { parseShare } from '@autoinvest/core/money/amounts'
import type { DayRules } from '@autoinvest/core/portfolio/day'
import type { Target } from '@autoinvest/core/portfolio/target'
import { makeQuote, type Quotes } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'

import type { Db } from '../../db/tables.ts'
import type { StoredRunMarket } from '../../db/tables/books.ts'
import type { Catalogue } from './models.ts'
import { type Strategy, targetsOn } from './targets.ts'

/** The market as one day's run saw it. */
export interface RunMarket {
  quotes: Quotes
  rules: DayRules
  targetFor: (goal: Strategy) => Target
}

const RUN_LOCK = 1

/** Until this transaction ends, no other can freeze a day's market. */
export async function lockRuns(db: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(${RUN_LOCK})`.execute(db)
}

/** Tells which days have a frozen market. It stays true until the transaction ends. */
export async function lockRunDays(db: Db): Promise<(day: Day) => boolean> {
  await lockRuns(db)
  const last = await lastRunDay(db)
  return day => last !== null && day <= last
}

export function freezeQuotes(quotes: Quotes): StoredRunMarket['quotes'] {
  return [...quotes].map(
    ([isin, { date, close, rateDate, rate, unapproved }]) => [
      isin,
      date,
      String(close),
      rateDate,
      String(rate),
      unapproved ?? false,
    ]
  )
}

/** The quotes behind that day's stored values, whatever was imported later. */
export function thawQuotes({
  quotes,
}: Pick<StoredRunMarket, 'quotes'>): Quotes {
  return new Map(
    quotes.map(([isin, date, close, rateDate, rate, unapproved]) => [
      isin,
      { ...makeQuote(date, BigInt(close), rateDate, BigInt(rate)), unapproved },
    ])
  )
}

export function thawMarket(
  day: Day,
  stored: StoredRunMarket,
  { versions }: Catalogue
): RunMarket {
  const frozen = versions.filter(model => stored.modelIds.includes(model.id))
  // A goal may have chosen a mix since that had no model yet. It gets the first one.
  const models = [...frozen, ...versions]
  const quotes = thawQuotes(stored)
  const rateDay = latestWorkingDay(day)
  for (const quote of quotes.values())
    quote.awaitsRate = quote.rateDate < rateDay
  return {
    quotes,
    targetFor: targetsOn(day, models, stored.brake.steps),
    rules: {
      feeRate: parseShare(stored.feeRate),
      interestRate: parseShare(stored.interestRate ?? '0'),
      driftThreshold: parseShare(stored.driftThreshold),
      tradeCost: 0n,
      halted: stored.halted,
      endsMonth: day === lastDayOf(monthOf(day)),
      splits: stored.splits,
      fundEvents: stored.fundEvents,
    },
  }
}

/** The latest day whose market a run has frozen. */
export async function lastRunDay(db: Db): Promise<Day | null> {
  const { day } = await db
    .selectFrom('runDays')
    .select(db.fn.max<Day | null>('date').as('day'))
    .executeTakeFirstOrThrow()
  return day
}
