import type { newMove } from '@autoinvest/contract/moves'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { holdsNothing } from '@autoinvest/core/ledger/balances'
import { moneyText } from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'
import { bringInStep, calmFrom } from '@autoinvest/core/portfolio/moving'
import { goalValue } from '@autoinvest/core/portfolio/valuation'
import { onOneSide } from '@autoinvest/core/dip/lock'
import type * as z from 'zod'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { show } from '../../../files/pdf/show.ts'
import { Problem } from '../../../problem.ts'
import { staysOpen } from '../../books/load.ts'
import type { OpenGoal } from '../../books/operate.ts'
import { refuseIfStopped } from '../../people/restrictions/in-force.ts'
import { crossesBorder } from '../dip/refusals.ts'
import { goalClosed } from '../payments/fundable.ts'

export type AskedMove = z.output<typeof newMove>

/** Whether anything may ever move between two goals of one client. Offers ask it too. */
export const mayMoveBetween = (
  from: Pick<OpenGoal, 'active' | 'book' | 'dip'>,
  to: Pick<OpenGoal, 'active' | 'book' | 'dip'>
): boolean => staysOpen(from) && staysOpen(to) && onOneSide(from, to)

/** The day by which the source's orders have filled and its withdrawals are paid. */
async function busyUntil({ db }: Context, goal: OpenGoal): Promise<Day | null> {
  const calm = calmFrom(goal)
  if (calm === null) return null
  const ids = goal.book.movements.map(movement => movement.id)
  const payouts = await db
    .selectFrom('withdrawals')
    .select('settlesOn')
    .where(isAnyOf('id', ids))
    .execute()
  return [calm, ...payouts.map(each => addDays(each.settlesOn, 1))]
    .sort()
    .at(-1)!
}

function notYet(possibleOn: Day): Problem {
  return new Problem(
    409,
    'goal_busy',
    {
      cs: `U tohoto cíle ještě dokončujeme nákup, prodej nebo výběr. Přesunout z něj peníze půjde od ${show('cs').day(possibleOn)}.`,
      en: `We are still finishing a purchase, a sale or a withdrawal in this goal. You can move money out of it from ${show('en').day(possibleOn)}.`,
    },
    { possibleOn }
  )
}

/** Refuses a move that cannot be made now. */
export async function checkMove(
  ctx: Context,
  from: OpenGoal,
  to: OpenGoal,
  { amountCzk }: AskedMove
): Promise<void> {
  await refuseIfStopped(ctx, from.userId, 'moves')
  if (!onOneSide(from, to)) throw crossesBorder()
  if (!mayMoveBetween(from, to)) throw goalClosed()
  const possibleOn = await busyUntil(ctx, from)
  if (possibleOn) throw notYet(possibleOn)
  const most = goalValue(from.book, from.desk.quotes)
  if (amountCzk && amountCzk > most) {
    throw new Problem(
      400,
      'more_than_available',
      {
        cs: `Přesunout můžete nejvýše ${showMoney(most, 'cs')}.`,
        en: `You can move at most ${showMoney(most, 'en')}.`,
      },
      { field: 'amountCzk', availableCzk: moneyText(most) }
    )
  }
  if (holdsNothing(from.book)) {
    throw new Problem(409, 'goal_empty', {
      cs: 'V tomto cíli nejsou žádné peníze.',
      en: 'There is no money in this goal.',
    })
  }
  if (bringInStep(from, to)) return
  throw new Problem(409, 'not_valued_yet', {
    cs: 'Ještě přepočítáváme hodnotu vašich cílů. Zkuste to prosím později.',
    en: 'We are still working out what your goals are worth. Please try again later.',
  })
}
