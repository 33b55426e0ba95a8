import type { NoticeKind } from '@autoinvest/contract/notices'
import type { UnderWayItem } from '@autoinvest/contract/under-way'
import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { sql } from 'kysely'

import { type Context, today } from '../../../context.ts'
import { linkOf } from '../../messages/notices/links.ts'
import type { Notice } from '../../messages/notices/notify.ts'
import { selectNotices } from '../../messages/notices/stored.ts'
import {
  type StoredNotice,
  wordNotice,
} from '../../messages/notices/wording.ts'
import { isLeftAlone } from '../../people/restrictions/in-force.ts'
import { fallAlert } from '../../saving/alerts/fall.ts'
import { goalAlert, trackToDate, withMove } from '../../saving/alerts/goals.ts'
import { currentFall } from '../../saving/alerts/market.ts'
import { readStandings, type Standing } from '../../saving/alerts/standings.ts'
import { unplannedAlerts } from '../../saving/alerts/unplanned.ts'
import { MOST, type Saver, type Source } from './source.ts'

/** Long enough for January's to last until the tax return is due. */
const SHOWN_DAYS = 90
/** A reached goal stays so on Home until it lacks a twentieth. */
const WOBBLE = 20n

const NEEDS_HER: NoticeKind[] = [
  'goal_behind',
  'goal_date',
  'standing_order_missed',
]

const OF_TAX: NoticeKind[] = ['sales_over_limit', 'tax_year']

type Open = StoredNotice & { id: string; createdAt: Date }

/** The notice as it would be written today, or null if it no longer holds. */
async function restated(
  ctx: Context,
  { userId, goal }: Saver,
  notice: Open,
  standings: () => Promise<Standing[]>
): Promise<StoredNotice | null> {
  const { kind, occasion, facts } = notice
  const asToday = (now: Notice | null | undefined): StoredNotice | null => {
    if (!now) return null
    const { kind, key, userId, ...rest } = now
    const facts = rest as Record<string, string>
    return {
      kind,
      occasion,
      facts,
      goalName: goal(facts.goalId ?? null)?.name ?? null,
    }
  }
  const isSame = (now: Notice | null): boolean =>
    now?.kind === kind && now.key === occasion

  switch (kind) {
    case 'goal_reached':
    case 'goal_behind':
    case 'goal_date': {
      const all = await standings()
      const own = all.find(({ held }) => held.goalId === facts.goalId)
      const now = own && goalAlert(own, trackToDate(own), own.value / WOBBLE)
      return now && isSame(now) ? asToday(withMove(now, all)) : null
    }
    case 'fall':
    case 'market_fall': {
      const fall = await currentFall(ctx)
      if (!fall || notice.createdAt < pragueInstant(fall.peakOn, '23:59'))
        return null
      return asToday(fallAlert(await standings(), fall))
    }
    case 'standing_order_missed': {
      const missed = (await standings()).flatMap(own => own.missed)
      const holds = missed.some(
        ({ planId, since }) => `${planId}:${since}` === occasion
      )
      return holds ? notice : null
    }
    case 'unplanned_money':
      return asToday((await unplannedAlerts(ctx, [userId])).find(isSame))
    default:
      return notice
  }
}

/** What we have spoken up about, for as long as it holds and she has not dismissed it. */
export const alerts: Source = async (ctx, saver) => {
  const { userId, locale } = saver
  const from = pragueInstant(addDays(today(ctx), -SHOWN_DAYS), '00:00')
  const open = await selectNotices(ctx.db)
    .where('userId', '=', userId)
    .where(sql<boolean>`on_home`)
    .where(row =>
      row('kind', 'in', OF_TAX).or(row.not(isLeftAlone('notices.userId')))
    )
    .where('notices.createdAt', '>=', from)
    .orderBy('notices.id', 'desc')
    .limit(MOST)
    .execute()
  let read: Promise<Standing[]> | undefined
  const standings = (): Promise<Standing[]> =>
    (read ??= readStandings(ctx, [userId]))
  const items: UnderWayItem[] = []
  for (const notice of open) {
    const now = await restated(ctx, saver, notice, standings)
    if (!now) continue
    const { kind, facts } = now
    items.push({
      kind: 'alert',
      id: notice.id,
      goal: null,
      needsAction:
        NEEDS_HER.includes(kind) || (kind === 'market_fall' && !!facts.goalId),
      about: kind,
      ...wordNotice(now, locale),
      link: linkOf(now),
    })
  }
  return items
}
