import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { min, sumBy } from '@autoinvest/core/money/decimal'
import { available } from '@autoinvest/core/portfolio/book'
import { takesAll } from '@autoinvest/core/portfolio/movement'
import { type Part, takeBack } from '@autoinvest/core/portfolio/reversing'
import { isInDip } from '@autoinvest/core/dip/lock'
import { sql } from 'kysely'

import { type Context, inTransaction } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { changeGoals, type OpenGoal } from '../../books/operate.ts'
import { postDebt } from '../../books/shortfalls.ts'
import { type Notice, notify } from '../../messages/notices/notify.ts'
import { doubtCertificates } from '../../saving/dip/contract.ts'
import { restorePlans } from '../../saving/plans/service.ts'
import { partsOfPayment } from '../../saving/split/pay-in.ts'
import { settleCovered } from '../payouts/pay.ts'
import { openDebtOf } from './debts.ts'
import { lockTransfers } from './receive.ts'

/** A booked reversal, with the goal that got its deposit. */
export interface Reversed {
  id: string
  amount: Money
  goalId: string
  userId: string
}

/** Locks all of the client's goals, and gives them with the reversed deposit's first and a DIP's last. */
async function withGoals<T>(
  outer: Context,
  { userId, goalId }: Reversed,
  work: (goals: OpenGoal[], ctx: Context) => Promise<T>
): Promise<T> {
  const own = await outer.db
    .selectFrom('goals')
    .select('id')
    .where('userId', '=', userId)
    .execute()
  return changeGoals(
    outer,
    own.map(goal => goal.id),
    (goals, ctx) =>
      work(
        [
          goals.get(goalId)!,
          ...[...goals.values()]
            .filter(goal => goal.goalId !== goalId)
            .sort((a, b) => Number(isInDip(a)) - Number(isInDip(b))),
        ],
        ctx
      )
  )
}

function noticesOf(
  { userId, goalId: first }: Reversed,
  key: string,
  parts: Part<OpenGoal>[],
  got?: ReadonlyMap<string, Money>
): Notice[] {
  return parts.flatMap(({ goal: { goalId }, amount, calledOff }) => [
    ...calledOff.map((withdrawal): Notice => ({
      kind: 'withdrawal_called_off',
      key: withdrawal.id,
      userId,
      goalId,
      amountCzk: moneyText(withdrawal.amount),
    })),
    ...((got ? amount <= (got.get(goalId) ?? 0n) : goalId === first)
      ? []
      : [
          {
            kind: 'reversal_shared',
            key: `${key}/${goalId}`,
            userId,
            goalId,
            amountCzk: moneyText(amount),
          } as const,
        ]),
  ])
}

/** Takes a reversed deposit out of its client's goals. Call it with the transfers locked. */
export function takeDepositBack(
  outer: Context,
  reversed: Reversed & { paymentId: string | null; account?: 'acquirer' }
): Promise<void> {
  const { id, amount, userId, goalId, paymentId, account } = reversed
  return withGoals(outer, reversed, async (goals, ctx) => {
    const filed = await ctx.db
      .selectFrom('filedPayments')
      .select('id')
      .where('userId', '=', userId)
      .where('status', '=', sql.lit('filed'))
      .execute()
    await doubtCertificates(ctx.db, userId)
    const got = await partsOfPayment(ctx.db, paymentId)
    const parts = takeBack(goals, {
      id,
      deposit: amount,
      account,
      got: got && goals.map(goal => got.get(goal.goalId) ?? 0n),
      stands: withdrawal => filed.some(payment => payment.id === withdrawal.id),
    })
    await ctx.db
      .updateTable('withdrawals')
      .set({ status: 'rejected', decidedAt: ctx.clock.now() })
      .where(
        isAnyOf(
          'id',
          parts.flatMap(part => part.calledOff.map(each => each.id))
        )
      )
      .execute()
    for (const { goal, calledOff } of parts)
      if (calledOff.some(takesAll)) await restorePlans(ctx, goal.goalId)
    await notify(ctx, [
      {
        kind: 'deposit_reversed',
        key: id,
        userId,
        goalId: got ? null : goalId,
        amountCzk: moneyText(amount),
      },
      ...noticesOf(reversed, id, parts, got),
    ])
  })
}

/** Sells more for a debt, if her goals can spare anything. */
function takeMore(
  outer: Context,
  reversed: Reversed,
  debt: Money
): Promise<boolean> {
  return withGoals(outer, reversed, async (goals, ctx) => {
    const spare = sumBy(goals, ({ book, desk }) => available(book, desk.quotes))
    const amount = min(min(debt, reversed.amount), spare)
    if (amount <= 0n) return false
    // The new sales take the debt over, and what they fail to raise is owed again.
    await postDebt(ctx, reversed.userId, 'repayment', amount)
    const parts = takeBack(goals, {
      deposit: reversed.amount,
      amount,
      stands: () => true,
    })
    await notify(ctx, noticesOf(reversed, goals[0]!.desk.newId(), parts))
    return true
  })
}

function selectSold({ db }: Context) {
  return db
    .selectFrom('transfers')
    .innerJoin('goals', 'goals.id', 'transfers.goalId')
    .select([
      'transfers.id',
      'transfers.amount',
      'goals.id as goalId',
      'goals.userId',
    ])
    .where(
      sql<boolean>`recovering and not exists (
      select from movements m
      where m.user_id = goals.user_id and m.type = 'reversal' and m.status = 'trading')`
    )
    .orderBy('transfers.id')
}

/**
 * Follows up the reversals whose sales are over. If prices fell meanwhile, her
 * other goals make up the rest; what they cannot is a debt, and she is told.
 */
export async function finishReversals(outer: Context): Promise<void> {
  for (const { id } of await selectSold(outer).execute()) {
    await inTransaction(outer, async ctx => {
      await lockTransfers(ctx)
      const [reversed] = await selectSold(ctx)
        .where('transfers.id', '=', id)
        .execute()
      if (!reversed) return
      const { userId, goalId } = reversed
      const debt = await openDebtOf(ctx, userId)
      if (debt > 0n && (await takeMore(ctx, reversed, debt))) return
      await ctx.db
        .updateTable('transfers')
        .set({ recovering: false })
        .where('id', '=', id)
        .execute()
      if (debt <= 0n) return
      await notify(ctx, [
        {
          kind: 'debt_owed',
          key: id,
          userId,
          goalId,
          amountCzk: moneyText(debt),
        },
      ])
      await settleCovered(ctx)
    })
  }
}
