import type { RelatedTransfer } from '@autoinvest/contract/transfers'
import { type RawBuilder, sql } from 'kysely'

import type { Context } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'

type Transfer = Tables['transfers']

export interface Original extends RelatedTransfer {
  goalId: string | null
  userId: string | null
  /** For a payment of ours: where it went, and the withdrawal that it paid, if any. */
  iban: string | null
  withdrawalId: string | null
}

export const RELATED_SHOWN = 20

/** Credits of the reversal's amount whose money is still here. */
const credits = ({
  amount,
  currency,
  date,
}: Transfer): RawBuilder<unknown> => sql`
  select t.id, t.date, t.variable_symbol, t.bank_id, t.goal_id, t.other_name as name,
    null as iban, null::uuid as withdrawal_id
  from transfers t
  where t.kind = 'credit' and t.amount = ${amount} and t.currency = ${currency} and t.date <= ${date}
    and t.status in ('credited', 'repaid', 'queued', 'returned')
    and not (t.status = 'queued' and t.reason = 'possible_duplicate')
    and not exists (select from filed_payments f where f.id = t.id)`

/** A chargeback names its payment. */
const chargedBack = ({ id }: Transfer): RawBuilder<unknown> => sql`
  select p.id, (p.created_at at time zone 'Europe/Prague')::date as date, t.variable_symbol,
    t.bank_id, t.goal_id, t.other_name as name, null as iban, null::uuid as withdrawal_id
  from transfers t join payments p on p.id = t.payment_id where t.id = ${id}`

/** Our payments of that amount. Early withdrawals could be paid outside any file. */
const payments = ({
  amount,
  currency,
  date,
}: Transfer): RawBuilder<unknown> => sql`
  select f.id, coalesce((p.created_at at time zone 'Europe/Prague')::date, ${date}) as date, f.variable_symbol,
    '' as bank_id, w.goal_id, f.name, f.iban, f.withdrawal_id
  from filed_payments f left join payment_files p on p.id = f.file_id
  left join withdrawals w on w.id = f.withdrawal_id
  where f.status in ('filed', 'paid') and f.amount = ${amount} and f.currency = ${currency}
  union all
  select m.id, m.posted_on, g.variable_symbol, '', m.goal_id, '', w.iban, w.id
  from withdrawals w join movements m using (id) join goals g on g.id = w.goal_id
  where w.status = 'paid' and m.amount = ${amount} and ${currency} = 'CZK'
    and m.reason->>'debtRepaid' is null and not exists (select from filed_payments where id = w.id)`

/**
 * What a line may undo, the likeliest first. Banks often send a payment of ours
 * back as a plain credit, which must then share its symbol or its account.
 * `only` asks about one of them.
 */
export async function findOriginals(
  { db }: Context,
  line: Transfer,
  only: string | null = null
): Promise<Original[]> {
  if (line.reason === 'return_bounced') return []
  const undone = line.account === 'acquirer' ? chargedBack : credits
  const { rows } = await sql<Original>`
    select o.id, o.date, o.variable_symbol, o.bank_id, o.goal_id, g.user_id, o.iban, o.withdrawal_id,
      coalesce(k.full_name, o.name) as name
    from (${line.kind === 'credit_reversal' ? undone(line) : payments(line)}) o
    left join goals g on g.id = o.goal_id
    left join kyc_profiles k on k.user_id = g.user_id
    where not exists (select from transfers r where r.original_id = o.id)
      ${only ? sql`and o.id = ${only}` : sql``}
      ${line.kind === 'credit' ? sql`and (o.variable_symbol = ${line.variableSymbol} or o.iban = ${line.otherIban})` : sql``}
    order by o.variable_symbol is distinct from ${line.variableSymbol}, o.date desc, o.id
    limit ${RELATED_SHOWN}`.execute(db)
  return rows
}

/**
 * Whether a queued reversal may be of one of this client's deposits: one of its
 * amount, and of its symbol if it has one. A chargeback says whose it is.
 */
export const reversalWaitsFor = (
  userId: string
): RawBuilder<boolean> => sql`exists (
  select from transfers r
  join transfers t on t.amount = r.amount and t.date <= r.date
    and (r.variable_symbol is null or r.variable_symbol = t.variable_symbol)
  join goals g on g.id = t.goal_id
  where r.status = 'queued' and r.kind = 'credit_reversal'
    and t.status in ('credited', 'repaid') and g.user_id = ${sql.ref(userId)}
  union all
  select from transfers r join goals paid on paid.id = r.goal_id
  where r.status = 'queued' and r.account = 'acquirer' and paid.user_id = ${sql.ref(userId)})`
