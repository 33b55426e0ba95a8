import type { Page } from '@autoinvest/contract/common'
import type { Locale, Text } from '@autoinvest/contract/text'
import type { Withdrawal } from '@autoinvest/contract/withdrawals'
import type { Day } from '@autoinvest/core/calendar/days'
import { tradeDay } from '@autoinvest/core/calendar/working-days'
import {
  type Money,
  moneyText,
  parseMoney,
} from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'
import type {
  MovementStatus,
  Reason,
} from '@autoinvest/core/portfolio/movement'

import type { Context } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'

type WithdrawalReason = Extract<Reason, { type: 'withdrawal' }>

/** Why a withdrawal that has been sold pays less than was asked, if it does. */
export function whyLess(amount: Money, reason: WithdrawalReason): Text | null {
  const fee = parseMoney(reason.feeTaken)
  const fell = !reason.all && amount + fee < parseMoney(reason.asked)
  if (!fell && fee === 0n) return null
  const words = (locale: Locale, fall: string, charge: string): string =>
    [fell && fall, fee > 0n && `${charge} ${showMoney(fee, locale)}.`]
      .filter(Boolean)
      .join(' ')
  return {
    cs: words(
      'cs',
      'Ceny před prodejem klesly, a tak posíláme vše, co v cíli zbylo.',
      'Odečetli jsme poplatek za poslední dny:'
    ),
    en: words(
      'en',
      'Prices fell before the sale, so we are sending all that was left in the goal.',
      'We deducted the fee for the last days:'
    ),
  }
}

const isSold = (stage: MovementStatus): boolean =>
  stage === 'ready' || stage === 'done'

/** A request reads as `selling` once its cut-off has passed. `nextClose` is `tradeDay(now)`. */
export function withdrawalStatus(
  {
    status,
    stage,
    requestedAt,
  }: { status: Withdrawal['status']; stage: MovementStatus; requestedAt: Date },
  nextClose: Day
): Withdrawal['status'] {
  const sent = isSold(stage) || tradeDay(requestedAt) < nextClose
  return status === 'requested' && sent ? 'selling' : status
}

interface Filter {
  id?: string
  goalId?: string
  cursor?: string
  limit: number
}

/** A client's withdrawals, newest first. */
export async function listWithdrawals(
  ctx: Context,
  { userId, locale }: Caller,
  { id, goalId, cursor, limit }: Filter
): Promise<Page<Withdrawal>> {
  const before = readIdCursor(cursor)
  let query = ctx.db
    .selectFrom('withdrawals as w')
    .innerJoin('movements as m', 'm.id', 'w.id')
    .selectAll('w')
    .select(['m.amount', 'm.reason', 'm.status as stage'])
    .where('w.userId', '=', userId)
  if (id) query = query.where('w.id', '=', id)
  if (goalId) query = query.where('w.goalId', '=', goalId)
  if (before) query = query.where('w.id', '<', before)
  const rows = await query
    .orderBy('w.id', 'desc')
    .limit(limit + 1)
    .execute()

  const nextClose = tradeDay(ctx.clock.now())
  return toPage(
    rows,
    limit,
    row => [row.id],
    row => {
      const reason = row.reason as WithdrawalReason
      return {
        id: row.id,
        goalId: row.goalId,
        amountCzk: moneyText(row.amount),
        askedCzk: reason.asked,
        feeCzk: reason.feeTaken,
        all: reason.all,
        status: withdrawalStatus(row, nextClose),
        sold: isSold(row.stage),
        requestedAt: row.requestedAt.toISOString(),
        settlesOn: row.settlesOn,
        note: row.rejection ?? whyLess(row.amount, reason)?.[locale] ?? null,
      }
    }
  )
}
