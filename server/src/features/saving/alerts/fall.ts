import { dateHasCome, inCrowns } from '@autoinvest/core/advice/goal'
import { ON_TRACK } from '@autoinvest/core/advice/track'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import type { Money } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { goalValue } from '@autoinvest/core/portfolio/valuation'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import type { ChanceInFall } from '../../messages/notices/alert-facts.ts'
import { type Notice, notify } from '../../messages/notices/notify.ts'
import { percentChance } from './goals.ts'
import { type Fall, readFall } from './market.ts'
import { readStandings, type Standing } from './standings.ts'

/** A saver whose goals have lost less than a fiftieth has no need to hear of it. */
const FELT_FROM = 50n

function belowPeak({ held: { book }, quotes }: Standing, fall: Fall): Money {
  const atPeak = new Map([...quotes, ...fall.quotes])
  return goalValue(book, atPeak) - goalValue(book, quotes)
}

function chanceInFall(standing: Standing, fall: Fall): ChanceInFall {
  const { goal, wish } = standing
  const initial = wish.initial + inCrowns(belowPeak(standing, fall))
  return {
    name: goal.name,
    now: percentChance(standing),
    without: percentChance({ ...standing, wish: { ...wish, initial } }),
  }
}

/** What a fall means for one client's goals, unless she has barely felt it. */
export function fallAlert(own: Standing[], fall: Fall): Notice | null {
  const lost = sumBy(own, standing => belowPeak(standing, fall))
  if (lost <= 0n || lost * FELT_FROM < sumBy(own, ({ value }) => value))
    return null
  const aiming = own.filter(
    ({ goal, value, terms }) =>
      value > 0n &&
      value < (goal.targetAmount ?? 0n) &&
      !dateHasCome(goal, terms.today)
  )
  const chances = aiming.map(standing => chanceInFall(standing, fall))
  const needy = own.find(standing => {
    const { goal, value, terms } = standing
    if (goal.targetDate === null || value === 0n) return false
    if (dateHasCome(goal, terms.today)) return value < (goal.targetAmount ?? 0n)
    return (chances[aiming.indexOf(standing)]?.now ?? 100) < ON_TRACK * 100
  })
  return {
    kind: 'market_fall',
    userId: own[0]!.held.userId,
    key: fall.peakOn,
    percent: String(fall.percent),
    chances: JSON.stringify(chances),
    goalId: needy?.held.goalId,
  }
}

/** Whoever has had the legal notice of this fall gets no second one: that one goes on Home. */
export async function tellOfFall(
  ctx: Context,
  userIds: string[]
): Promise<void> {
  const fall = await readFall(ctx)
  if (!fall) return
  const { rows } = await sql<{ userId: string }>`
    update notices set on_home = true where id in (
      select distinct on (user_id) id from notices
      where ${isAnyOf('userId', userIds)} and kind = 'fall'
        and created_at > ${pragueInstant(fall.peakOn, '23:59')}
      order by user_id, id desc
    ) returning user_id`.execute(ctx.db)
  const told = new Set(rows.map(row => row.userId))
  const standings = await readStandings(
    ctx,
    userIds.filter(userId => !told.has(userId))
  )
  const clients = Map.groupBy(standings, ({ held }) => held.userId)
  await notify(
    ctx,
    [...clients.values()].flatMap(own => fallAlert(own, fall) ?? [])
  )
}
