import type { QueueReason } from '@autoinvest/contract/transfers'
import type { UnderWayItem } from '@autoinvest/contract/under-way'
import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import { today } from '../../../context.ts'
import { MOST, type Source } from './source.ts'

type Why = Extract<UnderWayItem, { kind: 'transfer' }>['why']

/** A reason that is missing here leaves doubt whether the money is hers, or exists. */
const WHY: Partial<Record<QueueReason, Why>> = {
  foreign_currency: 'amount',
  under_minimum: 'amount',
  over_maximum: 'amount',
  not_whole_crowns: 'amount',
  unknown_symbol: 'symbol',
  goal_closed: 'goal_closed',
  kyc_not_approved: 'identity',
  restricted: 'not_now',
}

/** How long returned money stays listed once it has gone to the bank. */
const RETURN_DAYS = 5

interface Row {
  id: string
  amount: bigint
  currency: string
  date: string
  status: string
  reason: QueueReason
  goalId: string | null
}

/** Money in the staff queue that has a symbol of hers, or came from her verified account. */
export const waitingTransfers: Source = async (ctx, { userId, goal }) => {
  const sentSince = pragueInstant(addDays(today(ctx), -RETURN_DAYS), '00:00')
  const waiting = sql`t.status in ('queued', 'returned') and t.kind = 'credit'`
  const { rows } = await sql<Row>`
    select id, amount, currency, date, status, reason, own_goal as goal_id from (
      select t.*, symbols.goal_id as own_goal from symbols
        join transfers t on t.variable_symbol = symbols.variable_symbol and ${waiting}
        where symbols.user_id = ${userId}
      union all
      select t.*, null from kyc_profiles kyc
        join users on users.id = kyc.user_id and users.kyc_status = 'approved'
        join transfers t on t.other_iban = kyc.iban and ${waiting}
        where kyc.user_id = ${userId}
          and not exists (select from symbols where variable_symbol = t.variable_symbol)
    ) hers
    where not exists (
      select from filed_payments filed join payment_files file on file.id = filed.file_id
      where filed.id = hers.id and file.created_at < ${sentSince})
    order by id desc limit ${MOST}`.execute(ctx.db)
  return rows.flatMap(
    ({ id, amount, currency, date, status, reason, goalId }) => {
      const why = WHY[reason]
      if (!why) return []
      return {
        kind: 'transfer',
        id,
        goal: goal(goalId),
        needsAction: false,
        amount: moneyText(amount),
        currency,
        date,
        why: status === 'returned' ? 'returning' : why,
      } as const
    }
  )
}
