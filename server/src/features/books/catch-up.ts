import {
  addDays,
  type Day,
  firstDayOf,
  lastDayOf,
  type Month,
  monthOf,
} from '@autoinvest/core/calendar/days'
import type { Book } from '@autoinvest/core/portfolio/book'
import type { PastDay } from '@autoinvest/core/portfolio/day'
import { passQuietDays } from '@autoinvest/core/portfolio/quiet'
import { type AliasedRawBuilder, sql } from 'kysely'

import type { Context } from '../../context.ts'
import { readPastDays } from '../market/past-days.ts'

/**
 * A book as it was last written. The daily run writes none on a quiet day, so
 * it lacks the value and the fee of the days up to `checkedOn`.
 */
export interface Lagging {
  book: Book
  /** The last day on which the run has looked at the goal; null if it no longer does. */
  checkedOn: Day | null
}

/** `checkedOn` for a row of `books`. A day does not count while its range waits, or if the goal failed. */
export const CHECKED_ON: AliasedRawBuilder<Day | null, 'checkedOn'> =
  sql<Day | null>`
  case when not retired then coalesce(
    (select since - 1 from run_failures where goal_id = books.goal_id),
    (select case when books.user_id <= last_user then date - 1 end from run_ranges
     where date = (select max(date) from run_days) and first_user <= books.user_id
     order by first_user desc limit 1),
    (select max(date) from run_days)) end`.as('checkedOn')

/** The running month and the one before it, while the run closes that. */
const MONTHS_KEPT = 2

/** A frozen market never changes, so a process keeps them when it forgets all else. */
const kept = new WeakMap<Context['memory'], Map<Month, PastDay[]>>()

/** The frozen days of a month, at least up to this one. */
async function daysUpTo({ db, memory }: Context, to: Day): Promise<PastDay[]> {
  const months = kept.get(memory) ?? new Map<Month, PastDay[]>()
  kept.set(memory, months)
  const month = monthOf(to)
  const known = months.get(month) ?? []
  const last = known.at(-1)?.day
  if (last !== undefined && last >= to) return known
  const from = last === undefined ? firstDayOf(month) : addDays(last, 1)
  const days = [...known, ...(await readPastDays(db, { from, to }))]
  months.set(month, days)
  if (months.size > MONTHS_KEPT) months.delete([...months.keys()].sort()[0]!)
  return days
}

/** The run writes every book on a month's first day, so none is taken past its month here. */
function lastQuietDay({ book, checkedOn }: Lagging): Day {
  if (checkedOn === null || checkedOn <= book.valuedOn) return book.valuedOn
  const month = monthOf(book.valuedOn)
  return checkedOn.startsWith(month) ? checkedOn : lastDayOf(month)
}

/** Reads the markets that these books have missed, and gives the way to bring one up to date. */
export async function prepareCatchUp(
  ctx: Context,
  goals: readonly Lagging[]
): Promise<(goal: Lagging) => void> {
  const missed = new Map<Day, PastDay[]>()
  for (const goal of goals) {
    const last = lastQuietDay(goal)
    if (last > goal.book.valuedOn && !missed.has(last))
      missed.set(
        last,
        (await daysUpTo(ctx, last)).filter(({ day }) => day <= last)
      )
  }
  return goal => {
    const days = missed.get(lastQuietDay(goal))
    if (days) passQuietDays(goal.book, days)
  }
}

/** Brings books up to date in memory. */
export async function caughtUp<Goal extends Lagging>(
  ctx: Context,
  goals: Goal[]
): Promise<Goal[]> {
  goals.forEach(await prepareCatchUp(ctx, goals))
  return goals
}
