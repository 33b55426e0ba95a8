import type { Closure } from '@autoinvest/contract/closure'
import { holdsNothing } from '@autoinvest/core/ledger/balances'
import { moneyText } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { goalValue } from '@autoinvest/core/portfolio/valuation'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'
import { Problem } from '../../../problem.ts'
import { loadBooks, staysOpen } from '../../books/load.ts'
import { goalSnapshots } from '../../books/snapshot.ts'
import { liveMarket } from '../../market/live.ts'
import { notify } from '../../messages/notices/notify.ts'
import { readProfile } from '../../people/profile/profile.ts'
import { withdrawOwn } from '../../saving/dip/ending.ts'
import { deleteGoal } from '../../saving/goals/service.ts'
import { findGoals } from '../../saving/goals/store.ts'
import { lockSaver } from '../../saving/questionnaire/saver.ts'
import { findBlockers } from './blockers.ts'

/** Her goals that still take money: neither closed nor being paid out. */
export async function goalsGoingOn(
  ctx: Context,
  userId: string
): ReturnType<typeof loadBooks> {
  const goalIds = (await findGoals(ctx.db, userId)).map(({ id }) => id)
  return (await loadBooks(ctx, { goalIds })).filter(staysOpen)
}

export async function readClosure(
  ctx: Context,
  { userId, locale }: Caller
): Promise<Closure> {
  const closure = await ctx.db
    .selectFrom('closures')
    .select('status')
    .where('userId', '=', userId)
    .executeTakeFirst()
  const { quotesFor } = await liveMarket(ctx)
  const value = sumBy(await goalSnapshots(ctx, userId), ({ book }) =>
    goalValue(book, quotesFor(book))
  )
  const stage = closure?.status === 'paying' ? 'closing' : 'closed'
  return {
    status: closure ? stage : 'open',
    blockers: (await findBlockers(ctx, userId)).map(({ code, text }) => ({
      code,
      message: text[locale],
    })),
    valueCzk: moneyText(value),
    maskedIban: (await readProfile(ctx, userId)).maskedIban,
  }
}

/** In a transaction. Withdraws everything and ends all plans; a repeat finds nothing left to do. */
export async function startClosing(
  ctx: Context,
  userId: string
): Promise<void> {
  await lockSaver(ctx.db, userId)
  const [blocker] = await findBlockers(ctx, userId)
  if (blocker) throw new Problem(409, blocker.code, blocker.text)
  for (const { goalId, book } of await goalsGoingOn(ctx, userId)) {
    if (holdsNothing(book)) await deleteGoal(ctx, userId, goalId)
    else await withdrawOwn(ctx, { userId, goalId }, 'all')
  }
  await ctx.db
    .updateTable('recurringPlans')
    .set({ status: 'cancelled' })
    .where('userId', '=', userId)
    .where('status', '<>', 'cancelled')
    .execute()
  const started = await ctx.db
    .insertInto('closures')
    .values({ userId, requestedAt: ctx.clock.now(), status: 'paying' })
    .onConflict(conflict => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst()
  if (started)
    await notify(ctx, [{ kind: 'closure_started', userId, key: uuid() }])
}
