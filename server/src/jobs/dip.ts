import { yearOf } from '@autoinvest/core/calendar/days'
import {
  certifiedYear,
  isReminderMonth,
  nextDipDay,
} from '@autoinvest/core/dip/calendar'

import { type Context, inTransaction, today } from '../context.ts'
import { certify, remind } from '../features/reports/dip/yearly.ts'
import {
  type Contract,
  fixUnlockDays,
} from '../features/saving/dip/contract.ts'
import type { Job } from './job.ts'

/**
 * Does a year's work once for each contract of an approved client, marking it in
 * the same transaction. One that fails holds up no other, and is tried again.
 */
async function onceEach(
  outer: Context,
  mark: 'certifiedFor' | 'remindedIn',
  year: number,
  work: (ctx: Context, contract: Contract, year: number) => Promise<void>
): Promise<void> {
  const due = await outer.db
    .selectFrom('dipContracts')
    .select('id')
    .where(mark, '<', year)
    .where('unlocksOn', 'is not', null)
    .where('openedOn', '<', today(outer))
    .execute()
  for (const { id } of due)
    await inTransaction(outer, async ctx => {
      const contract = await ctx.db
        .updateTable('dipContracts')
        .set(mark, year)
        .where('id', '=', id)
        .where(mark, '<', year)
        .returningAll()
        .executeTakeFirst()
      if (contract) await work(ctx, contract, year)
    }).catch(err => outer.log.error({ err, dipId: id, mark }, 'DIP failed'))
}

async function hasContracts({ db }: Context): Promise<boolean> {
  return !!(await db
    .selectFrom('dipContracts')
    .select('id')
    .limit(1)
    .executeTakeFirst())
}

/** January's certificates and November's reminders. */
export const dipJob: Job = {
  name: 'dip',
  dueAt: '00:00',
  nextDueOn: async ctx =>
    (await hasContracts(ctx)) ? nextDipDay(today(ctx)) : null,
  everyMinutes: 60,
  async run(ctx) {
    if (!(await hasContracts(ctx))) return
    const day = today(ctx)
    await fixUnlockDays(ctx)
    await onceEach(ctx, 'certifiedFor', certifiedYear(day), certify)
    if (isReminderMonth(day))
      await onceEach(ctx, 'remindedIn', yearOf(day), remind)
  },
}
