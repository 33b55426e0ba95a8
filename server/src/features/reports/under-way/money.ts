import { FAILURES_TO_PAUSE } from '@autoinvest/contract/plans'
import type { UnderWayItem } from '@autoinvest/contract/under-way'
import { moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import { openToOrders } from '../../saving/payments/bank-orders.ts'
import {
  hasRunOut,
  isOwedBack,
  OWED_BACK,
} from '../../saving/payments/payment.ts'
import { listWithdrawals } from '../../saving/withdrawals/list.ts'
import { MOST, type Source } from './source.ts'

export const payments: Source = async (ctx, { userId, goal }) => {
  const rows = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql<boolean>`(status in ('created', 'pending') or (${OWED_BACK}))`)
    .orderBy('id', 'desc')
    .limit(MOST)
    .execute()
  const isOpen = await openToOrders(ctx, rows)
  return rows.flatMap((row): UnderWayItem[] => {
    const facts = {
      id: row.id,
      goal: goal(row.goalId),
      amountCzk: moneyText(row.amount),
      needsAction: false,
    }
    if (isOwedBack(row)) return [{ kind: 'refund', ...facts }]
    if (row.method === 'bank_order')
      return isOpen(row) ? [{ kind: 'bank_order', ...facts }] : []
    if (hasRunOut(ctx, row)) return []
    return [{ kind: 'checkout', ...facts, needsAction: row.planId === null }]
  })
}

/** Card plans that cannot be charged. One that she paused herself is not among them. */
export const stuckPlans: Source = async ({ db }, { userId, goal }) => {
  const plans = await db
    .selectFrom('recurringPlans')
    .select(['id', 'goalId', 'amount', 'status'])
    .where('userId', '=', userId)
    .where('method', '=', 'card')
    .where(
      sql<boolean>`((status = 'active' and not card_saved)
        or (status = 'paused' and failed_charges >= ${FAILURES_TO_PAUSE}))`
    )
    .orderBy('id')
    .limit(MOST)
    .execute()
  return plans.map(({ id, goalId, amount, status }) => ({
    kind: status === 'paused' ? 'plan_paused' : 'plan_without_card',
    id,
    goal: goal(goalId),
    amountCzk: moneyText(amount),
    needsAction: true,
  }))
}

export const withdrawals: Source = async (ctx, saver) => {
  const { items } = await listWithdrawals(ctx, saver, {
    unpaid: true,
    limit: MOST,
  })
  const own = items.filter(item => !item.forced)
  return own.map(({ id, goalId, payoutCzk, estimate, late, settlesOn }) => ({
    kind: 'withdrawal',
    id,
    goal: saver.goal(goalId),
    amountCzk: payoutCzk,
    estimate,
    expectedOn: late ? null : settlesOn,
    needsAction: false,
  }))
}

/** Payouts that came back. She must act while her account is still the one that refused them. */
export const returnedPayouts: Source = async ({ db }, { userId, goal }) => {
  const rows = await db
    .selectFrom('withdrawals as w')
    .innerJoin('transfers as t', 't.withdrawalId', 'w.id')
    .innerJoin('kycProfiles as k', 'k.userId', 'w.userId')
    .select(['w.id', 'w.goalId', 't.amount', 't.bouncedIban', 'k.iban'])
    .where('w.userId', '=', userId)
    .where('w.status', '=', 'returned')
    .where(sql<boolean>`w.id not in (select id from forced_payouts)`)
    .where('t.status', '=', sql.lit('booked'))
    .where(
      sql<boolean>`not exists (select from filed_payments where id = t.id and status <> 'filed')`
    )
    .limit(MOST)
    .execute()
  return rows.map(({ id, goalId, amount, bouncedIban, iban }) => ({
    kind: 'payout_returned',
    id,
    goal: goal(goalId),
    amountCzk: moneyText(amount),
    needsAction: bouncedIban === iban,
  }))
}
