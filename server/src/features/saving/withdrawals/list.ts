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
import { min } from '@autoinvest/core/money/decimal'
import { showMoney } from '@autoinvest/core/money/display'
import type {
  MovementStatus,
  Reason,
} from '@autoinvest/core/portfolio/movement'
import { fillAtOnce } from '@autoinvest/core/portfolio/rehearsal'

import { type Context, today } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { notFound } from '../../../problem.ts'
import { readGoalsOf } from '../../books/operate.ts'
import { forcedNote } from './forced-note.ts'
import { bankNote, debtNote } from './bank-note.ts'
import { debtShares } from './debt.ts'

type WithdrawalReason = Extract<Reason, { type: 'withdrawal' }>

/** Why a withdrawal that has been sold pays less than was asked, if it does. */
export function whyLess(amount: Money, reason: WithdrawalReason): Text | null {
  const fee = parseMoney(reason.feeTaken)
  const fell = !reason.all && amount + fee < parseMoney(reason.asked)
  const interest = parseMoney(reason.interestAdded ?? '0')
  if (!fell && fee + interest === 0n) return null
  const words = (
    locale: Locale,
    fall: string,
    charge: string,
    credit: string
  ): string =>
    [
      fell && fall,
      fee > 0n && `${charge} ${showMoney(fee, locale)}.`,
      interest > 0n && `${credit} ${showMoney(interest, locale)}.`,
    ]
      .filter(Boolean)
      .join(' ')
  return {
    cs: words(
      'cs',
      'Ceny před prodejem klesly, a tak posíláme vše, co v cíli zbylo.',
      'Odečetli jsme poplatek za poslední dny:',
      'Přidali jsme úrok za poslední dny:'
    ),
    en: words(
      'en',
      'Prices fell before the sale, so we are sending all that was left in the goal.',
      'We deducted the fee for the last days:',
      'We added the interest for the last days:'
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

/** What the client's unsold withdrawals would pay if prices stood still, by id. */
async function likelyPayouts(
  ctx: Context,
  userId: string
): Promise<Map<string, Money>> {
  const payouts = new Map<string, Money>()
  for (const { book, desk } of await readGoalsOf(ctx, userId)) {
    fillAtOnce(book, desk)
    for (const { id, amount } of book.movements) payouts.set(id, amount)
  }
  return payouts
}

const UNPAID = ['requested', 'approved'] as const

const isUnpaid = ({ status }: { status: string }): boolean =>
  UNPAID.some(unpaid => unpaid === status)

interface Filter {
  unpaid?: boolean
  id?: string
  goalId?: string
  cursor?: string
  limit: number
}

/** A client's withdrawals, newest first. */
export async function listWithdrawals(
  ctx: Context,
  { userId, locale }: Caller,
  { unpaid, id, goalId, cursor, limit }: Filter
): Promise<Page<Withdrawal>> {
  const before = readIdCursor(cursor)
  let query = ctx.db
    .selectFrom('withdrawals as w')
    .innerJoin('movements as m', 'm.id', 'w.id')
    .selectAll('w')
    .select(['m.amount', 'm.reason', 'm.status as stage'])
    .where('w.userId', '=', userId)
  if (unpaid) query = query.where('w.status', 'in', UNPAID)
  if (id) query = query.where('w.id', '=', id)
  if (goalId) query = query.where('w.goalId', '=', goalId)
  if (before) query = query.where('w.id', '<', before)
  const rows = await query
    .orderBy('w.id', 'desc')
    .limit(limit + 1)
    .execute()

  const nextClose = tradeDay(ctx.clock.now())
  const payouts = rows.some(row => row.stage === 'trading')
    ? await likelyPayouts(ctx, userId)
    : undefined
  const debts = rows.some(isUnpaid)
    ? await debtShares(ctx.db, userId)
    : undefined
  return toPage(
    rows,
    limit,
    row => [row.id],
    row => {
      const reason = row.reason as WithdrawalReason
      const status = withdrawalStatus(row, nextClose)
      const payout = payouts?.get(row.id) ?? row.amount
      const toRepay = min(debts?.repaidBy.get(row.id) ?? 0n, payout)
      return {
        id: row.id,
        goalId: row.goalId,
        amountCzk: moneyText(row.amount),
        payoutCzk: moneyText(
          payout - toRepay - parseMoney(reason.debtRepaid ?? '0')
        ),
        reversed: reason.calledOff ?? false,
        estimate:
          row.stage === 'trading' && (reason.all || payout !== row.amount),
        askedCzk: reason.asked,
        feeCzk: reason.feeTaken,
        all: reason.all,
        status,
        forced: !!reason.forced,
        canCancel: status === 'requested' && !row.endsDip && !reason.forced,
        sold: isSold(row.stage),
        requestedAt: row.requestedAt.toISOString(),
        settlesOn: row.settlesOn,
        late: isUnpaid(row) && row.settlesOn < today(ctx),
        note:
          (reason.forced &&
            forcedNote(reason.forced, row.stage === 'cancelled', locale)) ??
          row.rejection ??
          bankNote(row.status, row.amount, reason, locale) ??
          debtNote(toRepay, locale) ??
          whyLess(row.amount, reason)?.[locale] ??
          null,
      }
    }
  )
}

export async function findWithdrawal(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<Withdrawal> {
  const { items } = await listWithdrawals(ctx, caller, { id, limit: 1 })
  if (!items[0]) throw notFound()
  return items[0]
}
