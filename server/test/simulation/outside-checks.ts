// Shares no sums with the product: holds its rows against what savers, staff and banks did.
import { sql } from 'kysely'

import { must } from './audited-goal.ts'
import type { Outside } from './world.ts'

const booked = (kind: string) =>
  sql`(select coalesce(sum(amount), 0) from ledger where goal_id is not null and kind = ${kind})`

export async function checkOutside(rows, outside: Outside) {
  const [own] = await rows(sql`select
    ${booked('deposit')} as deposits, ${booked('payout')} as payouts, ${booked('move_out')} as moved,
    (select coalesce(sum(amount), 0) from transfers where kind = 'credit' and payment_id is null and status <> 'dismissed' and bank_id not like 'sandbox-%') as kept,
    (select coalesce(sum(amount), 0) from payments where plan_id is not null and method = 'card' and status = 'paid') as charged,
    (select coalesce(sum(amount), 0) from ledger where kind in ('reversal', 'shortfall') and payee = 'acquirer')
      + (select coalesce(sum(amount), 0) from movements where status = 'trading' and reason->>'account' = 'acquirer')
      + (select coalesce(sum(amount), 0) from transfers where account = 'acquirer' and status = 'queued') as charged_back,
    -- A payout that only repays a debt never reaches the bank.
    (select coalesce(sum(amount), 0) from ledger p where kind = 'payout'
      and not exists (select from filed_payments where withdrawal_id = p.movement_id)
      and (user_id, date, amount) in (select user_id, date, amount from ledger where kind = 'repayment')) as repaid,
    (select min(message) from run_failures) as failing`)
  must(
    own.deposits === outside.byCard + own.charged + outside.byBank - own.kept,
    'deposits differ from the money that arrived'
  )
  must(
    own.payouts === outside.paidOut + own.repaid,
    'payouts differ from the money that left'
  )
  must(
    own.moved ===
      [...outside.moves.values()].reduce((sum, move) => sum + move.amount, 0n),
    'moves differ from those that savers made'
  )
  must(
    own.chargedBack === outside.chargedBack,
    `chargebacks are ${own.chargedBack}, not the ${outside.chargedBack} that the acquirer took`
  )
  must(own.failing === null, `a goal failed in the run: ${own.failing}`)

  const [wrong] = await rows(sql`
    select 'a move lost something on its way' as what, user_id as id from ledger
    where kind in ('move_out', 'move_in', 'units_out', 'units_in') group by user_id, date, isin
    having sum(case when kind like '%out' then amount else -amount end) <> 0
      or sum(case when kind like '%out' then units else -units end) <> 0
    union all
    select 'a merger gave the wrong units', goal_id from ledger
    where kind in ('merged_out', 'merged_in') group by goal_id
    having abs(sum(case kind when 'merged_out' then units * ${outside.merger?.percent ?? 0n}::numeric else -units * 100 end)) > 100
    union all
    select 'the parts of a shared payment do not add up', p.id from payments p
    left join (
      select m.reason->>'partOf' as id, l.user_id, sum(l.amount) as amount from ledger l join movements m on m.id = l.movement_id
      where l.kind = 'deposit' and l.amount % 100 = 0 group by 1, 2
    ) parts on parts.id = p.id::text and parts.user_id = p.user_id
    where p.goal_id is null and p.status = 'paid' and parts.amount is distinct from p.amount
    union all
    select 'a cancelled withdrawal went on', id from movements m where id = any(${outside.cancelled}::uuid[])
      and (status <> 'cancelled' or exists (select from ledger where movement_id = m.id))
    union all
    select 'a closed account still holds money', goal_id from books b join users u on u.id = b.user_id
    where u.closed_at is not null and (cash > 0 or cardinality(isins) > 0)
      and not exists (select from movements where goal_id = b.goal_id and reason->>'ofCorrection' is not null and status = 'ready')`)
  must(!wrong, `${wrong?.what}: ${wrong?.id}`)
}
