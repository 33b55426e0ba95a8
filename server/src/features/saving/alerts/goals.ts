import { dateHasCome } from '@autoinvest/core/advice/goal'
import { moveToOffer } from '@autoinvest/core/advice/move-offer'
import { courseOf } from '@autoinvest/core/advice/plan'
import { chanceOf } from '@autoinvest/core/advice/projection'
import { type Track, trackOf } from '@autoinvest/core/advice/track'
import { behindAfter } from '@autoinvest/core/alerts/behind'
import { crowns, type Money, moneyText } from '@autoinvest/core/money/amounts'
import { isLocked } from '@autoinvest/core/dip/lock'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { insertMany, isAnyOf } from '../../../db/bulk.ts'
import type { GoalFacts } from '../../messages/notices/alert-facts.ts'
import { notify } from '../../messages/notices/notify.ts'
import { untold } from '../../messages/notices/untold.ts'
import { czk } from '../goals/present.ts'
import { mayMoveBetween } from '../moves/rules.ts'
import { readStandings, type Standing } from './standings.ts'

export type GoalAlert = GoalFacts & { userId: string; key: string }

/** The one payment fills a goal in whole crowns, so it may stop this short. */
export const NEAR_ENOUGH: Money = crowns(1) - 1n

/** Without a date a goal cannot be late. */
export const trackToDate = ({
  goal,
  wish,
  model,
  terms,
}: Standing): Track | null =>
  goal.targetDate === null ? null : trackOf(wish, model, terms)

export function percentChance({ wish, model, terms }: Standing): number {
  const chance = chanceOf(courseOf(wish, model, terms), wish.targetAmount!)
  return Math.min(99, Math.max(1, Math.round(chance * 100)))
}

/** What there is to say of a goal now, if anything. One that lacks only `slack` is reached. */
export function goalAlert(
  standing: Standing,
  track: Track | null,
  slack: Money
): GoalAlert | null {
  const { goal, held, value, behind, terms } = standing
  const { goalId, userId } = held
  const about = (occasion: unknown) => ({
    goalId,
    userId,
    key: `${goalId}/${occasion}`,
  })
  const lacks = (goal.targetAmount ?? 0n) - value
  if (value === 0n) return null
  // Its words invite a withdrawal, so it waits until there can be one.
  if (dateHasCome(goal, terms.today) && !isLocked(held, terms.today))
    return {
      kind: 'goal_date',
      ...about(goal.targetDate),
      amountCzk: moneyText(value),
      ...(lacks > NEAR_ENOUGH && { lacksCzk: moneyText(lacks) }),
    }
  if (behind?.told && track === 'offTrack') {
    const percent = String(percentChance(standing))
    return { kind: 'goal_behind', ...about(behind.since), percent }
  }
  if (goal.targetAmount === null || lacks > slack) return null
  const amountCzk = moneyText(goal.targetAmount)
  return { kind: 'goal_reached', ...about(goal.targetAmount), amountCzk }
}

/** Adds the move that would help this goal, or that its surplus could make. */
export function withMove(alert: GoalAlert, all: Standing[]): GoalAlert {
  const own = all.find(({ held }) => held.goalId === alert.goalId)!
  const others = all.filter(other => other !== own)
  const gives = alert.kind === 'goal_reached'
  if (alert.kind === 'goal_date' && !alert.lacksCzk) return alert
  for (const short of gives ? others : [own]) {
    const donors = (gives ? [own] : others).filter(from =>
      mayMoveBetween(from.held, short.held)
    )
    const offer = moveToOffer(short, donors, own.terms)
    if (offer)
      return {
        ...alert,
        fromGoalId: offer.from.held.goalId,
        toGoalId: short.held.goalId,
        moveCzk: czk(offer.amount),
        otherName: (gives ? short : offer.from).goal.name,
      }
  }
  return alert
}

async function saveSpells({ db }: Context, changed: Standing[]): Promise<void> {
  const ended = changed.flatMap(({ held, behind }) =>
    behind ? [] : held.goalId
  )
  if (ended.length > 0)
    await db.deleteFrom('goalsBehind').where(isAnyOf('goalId', ended)).execute()
  await insertMany(
    db,
    'goals_behind',
    {
      goal_id: ['uuid', ({ held }) => held.goalId],
      since: ['date', ({ behind }) => behind!.since],
      told: ['boolean', ({ behind }) => behind!.told],
    },
    changed.filter(({ behind }) => behind),
    sql`on conflict (goal_id) do update set since = excluded.since, told = excluded.told`
  )
}

/** Tells these clients of goals that are reached, a month behind, or due. */
export async function tellOfGoals(
  ctx: Context,
  userIds: string[]
): Promise<void> {
  const standings = await readStandings(ctx, userIds)
  const changed: Standing[] = []
  const alerts = standings.flatMap(standing => {
    const track = trackToDate(standing)
    const before = standing.behind
    standing.behind = behindAfter(before, track, standing.terms.today)
    if (standing.behind?.told !== before?.told) changed.push(standing)
    return goalAlert(standing, track, NEAR_ENOUGH) ?? []
  })
  await saveSpells(ctx, changed)
  const goalsOf = Map.groupBy(standings, ({ held }) => held.userId)
  const fresh = await untold(ctx.db, alerts)
  await notify(
    ctx,
    fresh.map(alert => withMove(alert, goalsOf.get(alert.userId)!))
  )
}
