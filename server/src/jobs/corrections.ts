import type { Day } from '@autoinvest/core/calendar/days'

import { type Context, today } from '../context.ts'
import {
  applyCorrections,
  CORRECTIONS_JOB,
  unfinishedCorrections,
} from '../features/office/corrections/apply.ts'
import { followFundEvents } from '../features/office/fund-events/house.ts'
import { RUNS_AT } from './daily-run/run.ts'
import type { Job } from './job.ts'

async function nextDueOn(ctx: Context): Promise<Day | null> {
  if ((await unfinishedCorrections(ctx)).length > 0) return today(ctx)
  const { day } = await ctx.db
    .selectFrom('fundEvents')
    .select(ctx.db.fn.min<Day | null>('date').as('day'))
    .where('date', '>=', today(ctx))
    .executeTakeFirstOrThrow()
  return day
}

/** Corrects the clients who are left, and gives the house its part of a fund's end. */
export const correctionsJob: Job = {
  name: CORRECTIONS_JOB,
  dueAt: RUNS_AT,
  nextDueOn,
  everyMinutes: 5,
  async run(ctx) {
    await followFundEvents(ctx)
    await applyCorrections(ctx)
  },
}
