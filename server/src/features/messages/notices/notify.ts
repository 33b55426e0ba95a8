import { isAlert } from '@autoinvest/contract/alerts'
import type { Day, Month } from '@autoinvest/core/calendar/days'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import { insertMany } from '../../../db/bulk.ts'
import { bulkId } from '../../../db/ids.ts'
import { hurryMail } from '../mail/outbox.ts'
import type { AccountFacts } from './account-wording.ts'
import type { AlertFacts } from './alert-facts.ts'
import type { BANK_WORDING } from './bank-wording.ts'
import type { DipFacts } from './dip-wording.ts'

/** What each kind of notice says. Amounts are decimal strings. */
export type NoticeFacts =
  | AccountFacts
  | AlertFacts
  | DipFacts
  | {
      kind:
        | 'deposit_received'
        | 'payment_failed'
        | 'withdrawal_paid'
        | keyof typeof BANK_WORDING
        | 'correction_up'
        | 'correction_down'
      /** Null for a payment for all goals, here and below. */
      goalId: string | null
      amountCzk: string
    }
  | { kind: 'withdrawal_requested'; goalId: string; amountCzk?: string }
  | { kind: 'withdrawal_rejected'; goalId: string; reason: string }
  | { kind: 'plan_paused'; goalId: string | null }
  | { kind: 'share_passed_on' | 'split_ended'; goalId: string }
  | { kind: 'standing_order_missed'; goalId: string | null; amountCzk: string }
  | { kind: 'statement_ready'; month: Month }
  | { kind: 'fall'; month: Month; percent: string }
  | { kind: 'fee_change'; day: Day; rate: string }
  | { kind: 'fee_change_off'; day: Day }
  | { kind: 'identity_approved' }
  | { kind: 'identity_rejected' | 'iban_rejected'; reason: string }
  | { kind: 'iban_requested' | 'iban_approved'; maskedIban: string }

/** `key` names its occasion, such as a payment's id: no occasion is told twice. */
export type Notice = NoticeFacts & { userId: string; key: string }

/** Call it in the transaction of what it tells about. */
export async function notify(ctx: Context, notices: Notice[]): Promise<void> {
  const now = ctx.clock.now().toISOString()
  const added = await insertMany(
    ctx.db,
    'notices',
    {
      id: ['uuid', bulkId],
      user_id: ['uuid', notice => notice.userId],
      key: ['text', notice => `${notice.kind}:${notice.key}`],
      kind: ['text', notice => notice.kind],
      facts: [
        'json',
        ({ userId, key, kind, ...facts }) => JSON.stringify(facts),
      ],
      created_at: ['timestamptz', () => now],
      on_home: [
        'boolean',
        ({ kind }) => isAlert(kind) || kind === 'standing_order_missed',
      ],
    },
    notices,
    sql`on conflict do nothing`
  )
  if (added > 0) hurryMail(ctx)
}

/** Tells every client, in one statement. Each call is an occasion of its own. */
export async function notifyAll(
  ctx: Context,
  { kind, ...facts }: NoticeFacts
): Promise<void> {
  const key = uuid()
  // Each id starts as the key does, with the time, since lists are ordered by it.
  await sql`
    insert into notices (id, user_id, key, kind, facts, created_at)
    select (${key.slice(0, 28)} || lpad(to_hex(row_number() over ()), 8, '0'))::uuid, id,
      ${`${kind}:${key}`}, ${kind}, ${JSON.stringify(facts)}::json, ${ctx.clock.now()}
    from users where closed_at is null`.execute(ctx.db)
  hurryMail(ctx)
}
