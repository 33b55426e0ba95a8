import type { Restriction } from '@autoinvest/contract/restrictions'
import type { Text } from '@autoinvest/contract/text'
import type { Money } from '@autoinvest/core/money/amounts'
import { type RawBuilder, sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { Problem } from '../../../problem.ts'

/** The same for every cause, so that it gives none away. */
export const NOT_NOW: Text = {
  cs: 'Tohle teď u vašeho účtu není možné. Napište nám prosím.',
  en: 'This is not possible on your account at the moment. Please write to us.',
}

export const restricted = (text: Text = NOT_NOW): Problem =>
  new Problem(403, 'restricted', text)

/** A restriction of an amount stops nothing outright; see `mustStay`. */
const STOPPED_BY = {
  deposits: ['deposits', 'all'],
  withdrawals: ['withdrawals', 'all'],
  moves: ['deposits', 'withdrawals', 'all'],
  everything: ['all'],
} satisfies Record<string, Restriction['blocks'][]>

type Activity = keyof typeof STOPPED_BY

const stopping = (activity: Activity): RawBuilder<unknown> =>
  sql`select user_id from restrictions where lifted_at is null and amount is null
    and blocks = any(${STOPPED_BY[activity]}::text[])`

/** For a query with the client's id in `column`. */
export const stops = (
  activity: Activity,
  column: string
): RawBuilder<boolean> => sql`${sql.ref(column)} in (${stopping(activity)})`

export async function isStopped(
  { db }: Context,
  userId: string,
  activity: Activity
): Promise<boolean> {
  const query = sql`${stopping(activity)} and user_id = ${userId}`
  return (await query.execute(db)).rows.length > 0
}

export async function refuseIfStopped(
  ctx: Context,
  userId: string,
  activity: Activity,
  text?: Text
): Promise<void> {
  if (await isStopped(ctx, userId, activity)) throw restricted(text)
}

const LEFT_ALONE = sql`select user_id from restrictions
  where lifted_at is null and (blocks = 'all' or cause = 'death')`

/** A client who has died, or can do nothing, is not urged to act. */
export const isLeftAlone = (column: string): RawBuilder<boolean> =>
  sql`${sql.ref(column)} in (${LEFT_ALONE})`

/** Those of these clients who are not left alone. */
export async function whomToNudge(
  { db }: Context,
  userIds: string[]
): Promise<string[]> {
  const { rows } = await sql<{
    userId: string
  }>`${LEFT_ALONE} and ${isAnyOf('userId', userIds)}`.execute(db)
  const spared = new Set(rows.map(row => row.userId))
  return userIds.filter(userId => !spared.has(userId))
}

/** Of any kind, an amount too. */
export const hasRestriction = (userId: string): RawBuilder<boolean> =>
  sql`exists (select from restrictions where user_id = ${userId} and lifted_at is null)`

/** A restriction's amount, less what has been ordered paid under it. */
export const REMAINING = sql<Money | null>`(case when restrictions.amount is not null then
  greatest(0, restrictions.amount - (
    select coalesce(sum(m.amount), 0) from forced_payouts f join movements m using (id)
    where f.restriction_id = restrictions.id and m.status <> 'cancelled')) end)::bigint`
