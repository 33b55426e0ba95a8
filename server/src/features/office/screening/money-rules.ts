/**
 * Each rule is one query for many clients. It goes by the days on which money
 * moved and not by today, so a late look finds what an early one would have.
 */
import type {
  ComplianceAlertKind,
  Thresholds,
} from '@autoinvest/contract/compliance-alerts'
import { parseMoney } from '@autoinvest/core/money/amounts'
import { type RawBuilder, sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { readSetting, type Setting } from '../../../db/settings.ts'
import { type Hit, raise } from './raise.ts'

export const THRESHOLDS: Setting<Thresholds> = {
  key: 'alert_thresholds',
  initial: { largeSumCzk: '250000.00', withinDays: 30, newAccountDays: 14 },
}

interface Terms {
  clients: RawBuilder<unknown>
  large: bigint
  within: RawBuilder<unknown>
  newAccountDays: number
}

type Rule = (terms: Terms) => RawBuilder<Hit>

/** Ids rise with time, so what a closed alert covered counts no more. */
const isUnseen = (
  kind: ComplianceAlertKind,
  client: string,
  id: string
): RawBuilder<boolean> => sql`not exists (select from compliance_alerts a
  where a.user_id = ${sql.ref(client)} and a.kind = ${kind} and a.closed_at is not null
    and a.mark >= ${sql.ref(id)}::text collate "C")`

const LATEST = sql`max(id::text collate "C") as mark`

/** The withdrawals that clients asked for themselves, and that still stand. */
const ownWithdrawals = (
  kind: ComplianceAlertKind,
  { clients }: Terms
): RawBuilder<unknown> => sql`
  select w.id, w.user_id, w.requested_at, m.amount, (w.requested_at at time zone 'Europe/Prague')::date as day
  from withdrawals w join movements m using (id)
  where w.user_id = ${clients} and w.status not in ('rejected', 'cancelled')
    and m.reason->>'forced' is null and m.reason->>'ofCorrection' is null
    and ${isUnseen(kind, 'w.user_id', 'w.id')}`

/** An account that she has left is not kept, so only money since the last change counts. */
const foreignMoney: Rule = ({ clients, large, within }) => sql`
  select user_id, ${LATEST}, sum(amount)::bigint as amount,
    json_build_object('senders', (array_agg(distinct sender))[1:10]) as evidence
  from (
    select *, max(recent) over (partition by user_id order by date
      range between current row and ${within} following) as peak
    from (
      select t.id, p.user_id, t.amount, t.date, concat_ws(', ', nullif(t.other_name, ''), t.other_iban) as sender,
        sum(t.amount) over (partition by p.user_id order by t.date range ${within} preceding) as recent
      from payments p join kyc_profiles k using (user_id)
      join transfers t on t.payment_id = p.id and t.status = 'credited'
      where p.user_id = ${clients} and t.other_iban is distinct from k.iban
        and ${isUnseen('foreign_money', 'p.user_id', 't.id')}
        and not exists (select from iban_changes c where c.user_id = p.user_id
          and c.status = 'approved' and c.reviewed_at > t.imported_at)) credits) peaks
  where peak >= ${large} group by user_id`

const inAndOut: Rule = terms => sql`
  select user_id, ${LATEST}, max(recent)::bigint as amount, '{}'::json as evidence
  from (
    select *, sum(amount) over (partition by user_id order by day range ${terms.within} preceding) as recent
    from (${ownWithdrawals('in_and_out', terms)}) own) w
  where recent >= ${terms.large} and ${terms.large} <= (
    select sum(amount) from ledger
    where user_id = w.user_id and kind = 'deposit' and date between (day - ${terms.within})::date and day)
  group by user_id`

/** Of any amount, since whoever takes an account over empties a small one too. */
const newAccount: Rule = terms => sql`
  select user_id, ${LATEST}, sum(amount)::bigint as amount, '{}'::json as evidence
  from (${ownWithdrawals('new_account', terms)}) w
  where exists (select from iban_changes c where c.user_id = w.user_id and c.status = 'approved' and c.id < w.id
    and w.requested_at <= c.reviewed_at + make_interval(days => ${terms.newAccountDays}))
  group by user_id`

const noDeclaration: Rule = ({ clients, large }) => sql`
  select user_id, '' as mark, sum(amount)::bigint as amount, '{}'::json as evidence
  from payments p where user_id = ${clients} and status = 'paid'
    and not exists (select from declarations where user_id = p.user_id)
  group by user_id having sum(amount) >= ${large}`

const ABOUT_LARGE_SUMS = [
  ['foreign_money', foreignMoney],
  ['in_and_out', inAndOut],
  ['no_declaration', noDeclaration],
] as const

const anyOf = (ids: readonly string[]): RawBuilder<unknown> =>
  sql`any(${ids}::uuid[])`

export async function screenMoney(
  ctx: Context,
  userIds: readonly string[]
): Promise<void> {
  const { largeSumCzk, withinDays, newAccountDays } = await readSetting(
    ctx.db,
    THRESHOLDS
  )
  const terms = {
    clients: anyOf(userIds),
    large: parseMoney(largeSumCzk),
    within: sql`make_interval(days => ${withinDays})`,
    newAccountDays,
  }
  const hits = async (rule: Rule, given: Terms): Promise<Hit[]> =>
    (await rule(given).execute(ctx.db)).rows
  await raise(ctx, 'new_account', await hits(newAccount, terms))

  const { rows } = await sql<{ userId: string }>`
    select user_id from payments where user_id = ${terms.clients} and status = 'paid'
    group by user_id having sum(amount) >= ${terms.large}`.execute(ctx.db)
  if (rows.length === 0) return
  const clients = anyOf(rows.map(row => row.userId))
  for (const [kind, rule] of ABOUT_LARGE_SUMS)
    await raise(ctx, kind, await hits(rule, { ...terms, clients }))
}
