import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { sql } from 'kysely'

import { type Context, forget, inTransaction } from '../../context.ts'
import { isAnyOf } from '../../db/bulk.ts'
import { readSetting, writeSetting } from '../../db/settings.ts'
import type { Tables } from '../../db/tables.ts'
import { whomToNudge } from '../../features/people/restrictions/in-force.ts'
import { tellOfLimit, tellOfYear } from '../../features/reports/tax/notices.ts'
import { tellOfFall } from '../../features/saving/alerts/fall.ts'
import { tellOfGoals } from '../../features/saving/alerts/goals.ts'
import { WATCH, watchUntil } from '../../features/saving/alerts/market.ts'
import { screenOutlooks } from '../../features/saving/alerts/outlooks.ts'
import { tellOfUnplanned } from '../../features/saving/alerts/unplanned.ts'
import { RUNS_AT } from '../daily-run/run.ts'
import type { Job } from '../job.ts'
import { listChecks } from './due.ts'

type Subject = Tables['alertChecks']['subject']
type Teller = (ctx: Context, userIds: string[]) => Promise<void>

const nudging =
  (tell: Teller): Teller =>
  async (ctx, userIds) => {
    const able = await whomToNudge(ctx, userIds)
    if (able.length > 0) await tell(ctx, able)
  }

/** The most pressing first. What concerns tax is told to everyone. */
const TELLERS: Record<Subject, Teller> = {
  fall: nudging(tellOfFall),
  goals: nudging(tellOfGoals),
  outlooks: nudging(screenOutlooks),
  sales: tellOfLimit,
  payments: nudging(tellOfUnplanned),
  year: tellOfYear,
}
const BATCH = 500

/** Lists whom to look at for the days that have been run since the last look. */
function lookUntil(outer: Context, day: Day): Promise<void> {
  return inTransaction(outer, async ctx => {
    const { db } = ctx
    await sql`select pg_advisory_xact_lock(hashtext(${WATCH.key}))`.execute(db)
    const before = await readSetting(db, WATCH)
    if (before && before.lookedOn >= day) return
    const watch = await watchUntil(db, before, day)
    const { level } = watch
    const wasTold =
      before?.level?.hasFallen && before.level.peakOn === level?.peakOn
    await writeSetting(db, WATCH, watch)
    if (level?.hasFallen || before?.level?.hasFallen) forget(ctx)
    await listChecks(ctx, {
      // The first look reaches back a month, so that everyone has had her turn.
      since: before?.lookedOn ?? addDays(day, -31),
      day,
      fallBegan: !!level?.hasFallen && !wasTold,
    })
  })
}

/** Claims the checks by deleting them in the transaction that does their work. */
function check(
  outer: Context,
  subject: Subject,
  userIds: string[],
  tell: Teller
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const claimed = await ctx.db
      .deleteFrom('alertChecks')
      .where('subject', '=', subject)
      .where(isAnyOf('userId', userIds))
      .returning('userId')
      .execute()
    if (claimed.length > 0)
      await tell(
        ctx,
        claimed.map(row => row.userId)
      )
  })
}

/** A client who cannot be checked is logged and passed over, so that she holds up no other. */
async function checkAll(ctx: Context, subject: Subject): Promise<void> {
  const tell = TELLERS[subject]
  for (let more = true; more;) {
    const rows = await ctx.db
      .selectFrom('alertChecks')
      .select('userId')
      .where('subject', '=', subject)
      .orderBy('userId')
      .limit(BATCH)
      .execute()
    const userIds = rows.map(row => row.userId)
    more = userIds.length === BATCH
    await check(ctx, subject, userIds, tell).catch(async () => {
      for (const userId of userIds)
        await check(ctx, subject, [userId], tell).catch(err => {
          ctx.log.error(
            { err, userId, subject },
            'An alert could not be checked'
          )
          return check(ctx, subject, [userId], async () => {})
        })
    })
  }
}

/** Speaks up after the daily run. */
export const alertsJob: Job = {
  name: 'alerts',
  dueAt: RUNS_AT,
  // A look covers all days since the last, so a skip may leap over any of them.
  nextDueOn: async () => null,
  everyMinutes: 10,
  async run(ctx) {
    const { rows } = await sql<{ day: Day | null }>`
      select max(date) as day from run_days where finished_at is not null`.execute(
      ctx.db
    )
    if (!rows[0]!.day) return
    await lookUntil(ctx, rows[0]!.day)
    const waiting = await ctx.db
      .selectFrom('alertChecks')
      .select('subject')
      .distinct()
      .execute()
    for (const subject of Object.keys(TELLERS) as Subject[])
      if (waiting.some(row => row.subject === subject))
        await checkAll(ctx, subject)
  },
}
