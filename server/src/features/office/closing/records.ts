/**
 * What becomes of each table when a client leaves. A new table is added to one
 * of the three lists, and a test fails until it is.
 */
import { RECORD_YEARS } from '@autoinvest/contract/closure'
import { addMonths, type Day } from '@autoinvest/core/calendar/days'
import { type RawBuilder, sql } from 'kysely'

import { type Context, today } from '../../../context.ts'

type Statement = RawBuilder<unknown>
type Erasure<Known> = (client: Known & { table: Statement }) => Statement

interface Leaving {
  userId: string
  email: string
}

interface Expired {
  userId: string
  /** What many clients share goes only once it is older than this itself. */
  before: Day
}

const herRows: Erasure<{ userId: string }> = ({ table, userId }) =>
  sql`delete from ${table} where user_id = ${userId}`

/** Amounts, days and ids that name nobody once the rest is gone. The dealer's totals rest on them. */
const FIGURES = null

/** Erased when the account closes. */
export const ERASED: Record<string, Erasure<Leaving>> = {
  alert_checks: herRows,
  confirmations: herRows,
  devices: herRows,
  dip_elsewhere: herRows,
  email_changes: herRows,
  goals_behind: ({ userId }) =>
    sql`delete from goals_behind where goal_id in (select id from goals where user_id = ${userId})`,
  idempotency_keys: herRows,
  notices: herRows,
  passkey_challenges: herRows,
  passkeys: herRows,
  password_resets: herRows,
  registrations: ({ email }) =>
    sql`delete from registrations where email = ${email}`,
  split_shares: herRows,
  tax_years: herRows,
  // An ended sign-in must outlast its access tokens.
  sign_ins: ({ userId }) =>
    sql`update sign_ins set user_id = null, device_id = null, label = null where user_id = ${userId}`,
}

/** Kept for ten years, each with what is done to it then. */
export const KEPT: Record<string, Erasure<Expired> | typeof FIGURES> = {
  acceptances: herRows,
  audit_links: FIGURES,
  audit_trail: ({ userId, before }) => sql`
    update audit_trail set detail = '{}', subject = ''
    where id in (select entry_id from audit_links where user_id = ${userId})
      and (at < ${before}::date + 1 or action = 'client.searched')`,
  books: FIGURES,
  client_symbols: FIGURES,
  closures: FIGURES,
  compliance_alerts: herRows,
  corrected_goals: FIGURES,
  corrections_due: FIGURES,
  declarations: herRows,
  detail_changes: herRows,
  // The day on which it unlocks tells her age.
  dip_contracts: ({ userId }) =>
    sql`update dip_contracts set unlocks_on = null where user_id = ${userId}`,
  dip_documents: herRows,
  filed_payments: ({ userId }) => sql`
    update filed_payments set name = '', iban = ''
    where status <> 'filed' and (user_id = ${userId} or id in (${herTransfers(userId)}))`,
  forced_payouts: herRows,
  goal_month_ends: FIGURES,
  goal_months: FIGURES,
  goals: ({ userId }) =>
    sql`update goals set name = '' where user_id = ${userId}`,
  iban_changes: herRows,
  imported_files: ({ before }) =>
    sql`delete from imported_files where kind = 'bank' and imported_at < ${before}::date + 1`,
  kyc_profiles: herRows,
  ledger: FIGURES,
  messages: herRows,
  movements: FIGURES,
  orders: FIGURES,
  payment_files: ({ before }) =>
    sql`update payment_files set content = '' where created_at < ${before}::date + 1 and content <> ''`,
  payments: ({ userId }) =>
    sql`update payments set provider_ref = null where user_id = ${userId}`,
  prepayments: FIGURES,
  proposals: ({ before }) =>
    sql`delete from proposals where decided_at < ${before}::date + 1`,
  questionnaire_answers: herRows,
  recurring_plans: FIGURES,
  restatements: FIGURES,
  restrictions: herRows,
  run_failures: FIGURES,
  statements: herRows,
  transfers: ({ userId }) => sql`
    update transfers set other_name = '', other_iban = null, message = '', note = null, bounced_iban = null, return_iban = null
    where status <> 'queued' and id in (${herTransfers(userId)})`,
  users: ({ userId }) =>
    sql`update users set risk_score = null, kyc_status = 'none' where id = ${userId}`,
  withdrawals: ({ userId }) =>
    sql`update withdrawals set iban = '', rejection = null where user_id = ${userId}`,
}

/** The dealer's own, or rows that pass by themselves, as mail does once it is sent. */
export const NOT_HERS: string[] = [
  'bank_days',
  'bank_statements',
  'corrections',
  'custody_positions',
  'cut_offs',
  'dip_limits',
  'documents',
  'expected_movements',
  'expected_splits',
  'fee_rates',
  'fills',
  'former_costs',
  'fund_events',
  'funds',
  'fx_rates',
  'interest_rates',
  'kysely_migration',
  'kysely_migration_lock',
  'ledger_totals',
  'model_drafts',
  'models',
  'outbox',
  'prices',
  'request_counts',
  'run_days',
  'run_ranges',
  'settings',
  'sign_offs',
  'splits',
  'staff',
  'staff_sessions',
  'statement_batches',
  'statement_months',
  'tallies',
  'tickets',
  'totalled',
  'uploaded_transfers',
]

const herTransfers = (userId: string): Statement => sql`
  select id from transfers
  where goal_id in (select id from goals where user_id = ${userId})
    or variable_symbol in (select variable_symbol from symbols where user_id = ${userId})`

export async function eraseAtClosing(
  { db, clock }: Context,
  client: Leaving
): Promise<void> {
  const hers = sql`user_id = ${client.userId}`
  for (const [name, erase] of Object.entries(ERASED))
    await erase({ ...client, table: sql.table(name) }).execute(db)
  // What staff never decided is no record, and no address can equal `closed:…`.
  await sql`with
    a as (delete from kyc_profiles where ${hers} and reviewed_at is null),
    b as (delete from iban_changes where ${hers} and reviewed_at is null),
    c as (delete from detail_changes where ${hers} and status = 'pending_review'),
    d as (update payments set status = 'failed', failure = 'cancelled'
      where ${hers} and method = 'bank_order' and status = 'pending'),
    e as (update recurring_plans set status = 'cancelled' where ${hers})
    update users set closed_at = ${clock.now()}, email = 'closed:' || id, phone = '', password_hash = '',
      notice_preferences = '{}', last_read_notice = null, kyc_status = replace(kyc_status, 'pending_review', 'none')
    where id = ${client.userId}`.execute(db)
}

/** In a transaction, for which it lifts the guard on statements and the audit trail. */
export async function eraseExpired(
  ctx: Context,
  userId: string
): Promise<void> {
  const before = addMonths(today(ctx), -12 * RECORD_YEARS)
  await sql`set local records.expired = 'yes'`.execute(ctx.db)
  for (const [name, erase] of Object.entries(KEPT))
    await erase?.({ userId, before, table: sql.table(name) }).execute(ctx.db)
}
