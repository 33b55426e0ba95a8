import { type RawBuilder, sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import type { Context } from '../../../context.ts'
import {
  readSetting,
  type Setting,
  writeSetting,
} from '../../../db/settings.ts'
import { screenMoney } from './money-rules.ts'
import { compareIdentities } from './shared-identity.ts'

const BATCH = 5000

/** Longer than a checkout stays open or an import runs, as their ids are older than their commits. */
const OVERLAP_MS = 45 * 60_000

/** In real time, which ids follow also in the sandbox. */
const SCREENED_AT: Setting<number | null> = {
  key: 'screened_at',
  initial: null,
}

async function screen(
  ctx: Context,
  clients: RawBuilder<{ userId: string }>
): Promise<void> {
  const ids = (await clients.execute(ctx.db)).rows.map(row => row.userId)
  for (let at = 0; at < ids.length; at += BATCH) {
    const batch = ids.slice(at, at + BATCH)
    while (await compareIdentities(ctx, batch));
    await screenMoney(ctx, batch)
  }
}

/**
 * Raises the alerts that must hold one open withdrawal, or any. Call it before
 * the transaction that pays, whose refusal would undo them.
 */
export const screenPayees = (
  ctx: Context,
  withdrawalId?: string
): Promise<void> =>
  screen(
    ctx,
    sql`select distinct user_id from withdrawals where status in ('requested', 'approved')
      and ${withdrawalId ? sql`id = ${withdrawalId}` : sql`true`}`
  )

/** Screens the clients whose money or identity has changed lately. Imports never wait for it. */
export async function screenRecent(ctx: Context): Promise<void> {
  const now = Date.now()
  const last = (await readSetting(ctx.db, SCREENED_AT)) ?? now
  const since = uuid({ msecs: last - OVERLAP_MS })
  while (await compareIdentities(ctx));
  await screen(
    ctx,
    sql`select user_id from payments where id > ${since} and status = 'paid'
      union select p.user_id from transfers t join payments p on p.id = t.payment_id where t.id > ${since}
      union select user_id from withdrawals where id > ${since}`
  )
  await writeSetting(ctx.db, SCREENED_AT, now)
}
