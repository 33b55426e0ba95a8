import type { Day } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import type { Money } from '@autoinvest/core/money/amounts'
import type {
  MovementStatus,
  MovementType,
  Reason,
} from '@autoinvest/core/portfolio/movement'
import { type RawBuilder, type Selectable, sql } from 'kysely'

import type { Db, Tables } from '../../../db/tables.ts'

type Payment = Tables['payments']
type Withdrawal = Tables['withdrawals']

/** A movement, or a checkout that is still open and so has none yet. */
export interface MovementRow {
  id: string
  place: Day
  date: Day
  goalId: string
  type: MovementType
  amount: Money
  stage: MovementStatus | 'checkout'
  postedOn: Day | null
  reason: Reason
  /** The day of its last open order. */
  tradeOn: Day | null
  method: Payment['method'] | null
  paymentStatus: Payment['status'] | null
  withdrawalStatus: Withdrawal['status'] | null
  requestedAt: Date | null
  settlesOn: Day | null
  rejection: string | null
}

export type OrderRow = Selectable<Tables['orders']>

/** `picked` selects `id` and `place`; the rows come newest first. */
export async function movementRows(
  db: Db,
  picked: RawBuilder<unknown>
): Promise<MovementRow[]> {
  // Each subquery is a look-up by key; as joins, the planner may scan instead.
  const { rows } = await sql<
    Omit<MovementRow, 'date'> & { date: Day | null; startedAt: Date }
  >`
    select picked.id, picked.place, m.posted_on, coalesce(m.posted_on, m.created_on) as date,
      coalesce(m.goal_id, p.goal_id, p.user_id) as goal_id, coalesce(m.amount, p.amount) as amount,
      coalesce(m.type, 'deposit') as type, coalesce(m.status, 'checkout') as stage,
      coalesce(m.reason, '{"type":"deposit"}') as reason,
      p.method, p.status as payment_status, p.created_at as started_at,
      w.status as withdrawal_status, w.requested_at, w.settles_on, w.rejection,
      case when m.status = 'trading' then
        (select max(trade_on) from orders where movement_id = m.id and status = 'open')
      end as trade_on
    from (${picked}) picked
    left join lateral (select * from movements where id = picked.id limit 1) m on true
    left join lateral (select * from payments where id = picked.id limit 1) p on true
    left join lateral (select * from withdrawals where id = picked.id limit 1) w on true
    order by picked.place desc, picked.id desc`.execute(db)
  return rows.map(row => ({
    ...row,
    date: row.date ?? pragueDay(row.startedAt),
  }))
}

/** The same for single trades. */
export async function orderRows(
  db: Db,
  picked: RawBuilder<unknown>
): Promise<(OrderRow & { place: Day; date: Day })[]> {
  const { rows } = await sql<OrderRow & { place: Day; date: Day }>`
    select o.*, picked.place, coalesce(o.filled_on, o.trade_on) as date
    from (${picked}) picked, lateral (select * from orders where id = picked.id limit 1) o
    order by picked.place desc, picked.id desc`.execute(db)
  return rows
}
