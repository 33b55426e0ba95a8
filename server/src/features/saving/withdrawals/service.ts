import { settlementDay } from '@autoinvest/core/calendar/working-days'
import { holdsNothing } from '@autoinvest/core/ledger/balances'
import { showMoney } from '@autoinvest/core/money/display'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { available } from '@autoinvest/core/portfolio/book'
import { type Movement, takesAll } from '@autoinvest/core/portfolio/movement'
import {
  cancelWithdrawal,
  payOut,
  requestWithdrawal,
} from '@autoinvest/core/portfolio/withdrawing'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction, today } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import type { Tables } from '../../../db/tables.ts'
import { alreadyDecided, notFound, Problem } from '../../../problem.ts'
import { staysOpen } from '../../books/load.ts'
import { changeGoal, type OpenGoal } from '../../books/operate.ts'
import { requireApproved } from '../../people/identity/approval.ts'
import { notify } from '../../messages/notices/notify.ts'
import { AT_CHECKOUT } from '../payments/payment.ts'
import { cancelPlans, restorePlans } from '../plans/service.ts'
import { HALTED } from '../../market/trading.ts'
import { refuseRestricted } from './restricted.ts'

type Status = Tables['withdrawals']['status']

/** Refuses what the goal cannot give. */
export function checkWithdrawal(
  { active, book, desk }: OpenGoal,
  wanted: Money | 'all'
): void {
  if (!staysOpen({ active, book })) {
    throw new Problem(409, 'goal_closed', {
      cs: 'Z tohoto cíle už je vybráno vše.',
      en: 'Everything has already been withdrawn from this goal.',
    })
  }
  if (wanted === 'all' && holdsNothing(book)) {
    throw new Problem(409, 'goal_empty', {
      cs: 'V tomto cíli nejsou žádné peníze.',
      en: 'There is no money in this goal.',
    })
  }
  const most = available(book, desk.quotes)
  if (wanted === 'all' || wanted <= most) return
  throw new Problem(
    400,
    'more_than_available',
    {
      cs: `Vybrat můžete nejvýše ${showMoney(most, 'cs')}.`,
      en: `You can withdraw at most ${showMoney(most, 'en')}.`,
    },
    { field: 'amountCzk', availableCzk: moneyText(most) }
  )
}

/** In a transaction. Reserves the money and orders the sales, whatever the client may do herself. */
export async function startWithdrawal(
  ctx: Context,
  { iban, ...owner }: { userId: string; goalId: string; iban: string },
  wanted: Money | 'all',
  {
    fromCrowns,
    forced,
  }: { fromCrowns?: boolean; forced?: 'heir' | 'bailiff' } = {}
): Promise<string> {
  const id = uuid()
  await changeGoal(ctx, owner, goal => {
    checkWithdrawal(goal, wanted)
    const { book, desk } = goal
    const { reason } = requestWithdrawal(book, desk, wanted, id, fromCrowns)
    if (forced) Object.assign(reason, { forced })
  })
  await ctx.db
    .insertInto('withdrawals')
    .values({
      id,
      ...owner,
      iban,
      status: 'requested',
      requestedAt: ctx.clock.now(),
      settlesOn: settlementDay(today(ctx)),
    })
    .execute()
  if (wanted === 'all') await cancelPlans(ctx, owner.goalId)
  return id
}

/** A client's own request. Gives the withdrawal's id. */
export function createWithdrawal(
  outer: Context,
  owner: { userId: string; goalId: string },
  wanted: Money | 'all',
  fromCrowns: boolean = false
): Promise<string> {
  return inTransaction(outer, async ctx => {
    const { iban } = await requireApproved(ctx, owner.userId)
    await refuseRestricted(ctx, owner, wanted)
    const id = await startWithdrawal(ctx, { ...owner, iban }, wanted, {
      fromCrowns,
    })
    const amountCzk = wanted === 'all' ? undefined : moneyText(wanted)
    await notify(ctx, [
      { kind: 'withdrawal_requested', ...owner, key: id, amountCzk },
    ])
    return id
  })
}

const isForced = ({ reason }: Movement): boolean =>
  reason.type === 'withdrawal' && !!reason.forced

/** Moves a withdrawal on under its goal's lock, so that only one of two people can. */
async function decide(
  outer: Context,
  id: string,
  step: { from: Status[]; to: Status; rejection?: string },
  work: (goal: OpenGoal, movement: Movement, ctx: Context) => Promise<void>
): Promise<void> {
  const owner = await outer.db
    .selectFrom('withdrawals')
    .select(['userId', 'goalId'])
    .where('id', '=', id)
    .executeTakeFirst()
  if (!owner) throw notFound()
  await changeGoal(outer, owner, async (goal, ctx) => {
    const { numUpdatedRows } = await ctx.db
      .updateTable('withdrawals')
      .set({
        status: step.to,
        decidedAt: ctx.clock.now(),
        rejection: step.rejection,
      })
      .where('id', '=', id)
      .where('status', 'in', step.from)
      .executeTakeFirst()
    const movement = goal.book.movements.find(open => open.id === id)
    if (numUpdatedRows === 0n || !movement) {
      throw alreadyDecided({
        cs: 'Tento výběr není ve stavu, který to dovoluje. Možná ho už vyřídil někdo jiný.',
        en: 'This withdrawal is not in a state that allows that. Someone else may have dealt with it.',
      })
    }
    await work(goal, movement, ctx)
  })
}

async function hasOpenCheckout(
  { db }: Context,
  goalId: string
): Promise<boolean> {
  const open = await db
    .selectFrom('payments')
    .select('id')
    .where('goalId', '=', goalId)
    .where(AT_CHECKOUT)
    .executeTakeFirst()
  return open !== undefined
}

/** From here on its amount is final. */
export function approveWithdrawal(outer: Context, id: string): Promise<void> {
  return decide(
    outer,
    id,
    { from: ['requested'], to: 'approved' },
    async ({ book, goalId }, movement, ctx) => {
      if (await readSetting(ctx.db, HALTED))
        throw new Problem(409, 'halted', {
          cs: 'Obchodování a výplaty jsou zastaveny.',
          en: 'Trading and payouts are halted.',
        })
      if (movement.status !== 'ready')
        throw new Problem(409, 'not_sold', {
          cs: 'Prodeje tohoto výběru ještě neproběhly.',
          en: "This withdrawal's sales have not filled yet.",
        })
      if (
        takesAll(movement) &&
        (book.movements.length > 1 || (await hasOpenCheckout(ctx, goalId)))
      ) {
        throw new Problem(409, 'goal_busy', {
          cs: 'Výběr všeho čeká, až u cíle skončí rozpracovaná platba nebo dřívější výběr.',
          en: "Withdrawing all waits for the goal's open payment or earlier withdrawal to end.",
        })
      }
    }
  )
}

/**
 * Books a payout that the bank has made, all but what was `withheld` for its
 * client's debt. The last one closes the goal.
 */
export function payWithdrawal(
  outer: Context,
  id: string,
  withheld: Money = 0n
): Promise<void> {
  return decide(
    outer,
    id,
    { from: ['approved'], to: 'paid' },
    async ({ book, desk, goalId, userId }, movement, ctx) => {
      if (withheld > 0n && movement.reason.type === 'withdrawal')
        movement.reason.debtRepaid = moneyText(withheld)
      payOut(book, desk, movement)
      if (takesAll(movement))
        await ctx.db
          .updateTable('goals')
          .set({ status: 'closed' })
          .where('id', '=', goalId)
          .execute()
      if (withheld > 0n && withheld === movement.amount) return
      await notify(ctx, [
        {
          kind: isForced(movement) ? 'payout_forced' : 'withdrawal_paid',
          userId,
          key: id,
          goalId,
          amountCzk: moneyText(movement.amount - withheld),
        },
      ])
    }
  )
}

/** Its cash stays in the goal and is invested again. The caller checks that it is in no payment file. */
export function rejectWithdrawal(
  outer: Context,
  id: string,
  reason: string
): Promise<void> {
  const step = {
    from: ['requested', 'approved'] as Status[],
    to: 'rejected',
    rejection: reason,
  } as const
  return decide(
    outer,
    id,
    step,
    async ({ book, desk, goalId, userId }, movement, ctx) => {
      if (!cancelWithdrawal(book, desk, movement)) {
        throw new Problem(409, 'being_sold', {
          cs: 'Prodeje už jsou odeslané. Zamítněte výběr, až proběhnou.',
          en: 'Its sales have been sent. Reject it once they have filled.',
        })
      }
      if (takesAll(movement)) await restorePlans(ctx, goalId)
      if (isForced(movement)) return
      await notify(ctx, [
        { kind: 'withdrawal_rejected', userId, key: id, goalId, reason },
      ])
    }
  )
}
