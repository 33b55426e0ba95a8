import type { Money } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { showMoney } from '@autoinvest/core/money/display'
import { available } from '@autoinvest/core/portfolio/book'

import type { Context } from '../../../context.ts'
import { type OpenGoal, readGoalsOf } from '../../books/operate.ts'
import {
  refuseIfStopped,
  REMAINING,
  restricted,
} from '../../people/restrictions/in-force.ts'

/** What restrictions of an amount keep in her goals. The lock makes her withdrawals take turns. */
async function mustStay({ db }: Context, userId: string): Promise<Money> {
  const rows = await db
    .selectFrom('restrictions')
    .select(REMAINING.as('remaining'))
    .where(row => row.and({ userId, liftedAt: null }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
  return sumBy(rows, row => row.remaining ?? 0n)
}

const free = ({ book, desk }: OpenGoal): Money => available(book, desk.quotes)

/** Whether her goals, without all that is leaving them, hold less than must stay. */
export async function keepsTooLittle(
  ctx: Context,
  userId: string,
  kept: Money
): Promise<boolean> {
  return kept > 0n && sumBy(await readGoalsOf(ctx, userId), free) < kept
}

export async function refuseRestricted(
  ctx: Context,
  { userId, goalId }: { userId: string; goalId: string },
  wanted: Money | 'all'
): Promise<void> {
  await refuseIfStopped(ctx, userId, 'withdrawals')
  const kept = await mustStay(ctx, userId)
  if (kept === 0n) return
  const goals = await readGoalsOf(ctx, userId)
  const most = sumBy(goals, free) - kept
  const own = goals.filter(goal => goal.goalId === goalId.toLowerCase())
  if ((wanted === 'all' ? sumBy(own, free) : wanted) <= most) return
  if (most <= 0n) throw restricted()
  throw restricted({
    cs: `Teď můžete vybrat nejvýše ${showMoney(most, 'cs')}. Pokud potřebujete víc, napište nám prosím.`,
    en: `At the moment you can withdraw at most ${showMoney(most, 'en')}. If you need more, please write to us.`,
  })
}
