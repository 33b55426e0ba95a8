import { RECORD_YEARS } from '@autoinvest/contract/closure'
import type { Locale } from '@autoinvest/contract/text'
import { addMonths, monthOf } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import type { Zippable } from 'fflate'
import { type RawBuilder, sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction, today } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { type Mail, queueMail } from '../../messages/mail/outbox.ts'
import { notify } from '../../messages/notices/notify.ts'
import { endSignIns } from '../../people/auth/sign-ins.ts'
import { certifyAtClosing } from '../../reports/dip/yearly.ts'
import {
  moneyFiles,
  statementFiles,
  zipOf,
} from '../../reports/my-data/archive.ts'
import { AT_CHECKOUT } from '../../saving/payments/payment.ts'
import { lockSaver } from '../../saving/questionnaire/saver.ts'
import { findBlockers } from './blockers.ts'
import { closedLetter, lastStatementLetter } from './letters.ts'
import { eraseAtClosing, eraseExpired } from './records.ts'
import { goalsGoingOn } from './start.ts'

type Closure = Tables['closures']
type Client = Closure &
  Pick<Tables['users'], 'closedAt'> & { locale: Locale; address: string }

const holds = async (
  ctx: Context,
  fact: RawBuilder<unknown>
): Promise<boolean> =>
  (await sql<{ yes: boolean }>`select ${fact} as yes`.execute(ctx.db)).rows[0]!
    .yes

const hadMoney = (userId: string): RawBuilder<unknown> =>
  sql`exists (select from ledger where user_id = ${userId})`

const attached = (files: Zippable): Mail['attachment'] => ({
  name: 'documents.zip',
  content: zipOf(files),
})

async function moveOn(
  { db }: Context,
  userId: string,
  change: Partial<Closure>
): Promise<void> {
  await db
    .updateTable('closures')
    .set(change)
    .where('userId', '=', userId)
    .execute()
}

/** Once all her money has left: mails her documents, ends sign-in and erases. */
async function close(ctx: Context, client: Client): Promise<void> {
  const { userId, locale, address } = client
  const hers = sql`user_id = ${userId}`
  if ((await goalsGoingOn(ctx, userId)).length > 0) {
    await ctx.db.deleteFrom('closures').where('userId', '=', userId).execute()
    return notify(ctx, [{ kind: 'closure_called_off', userId, key: uuid() }])
  }
  const moneyMoves = sql`exists (select from movements where ${hers} and status in ('trading', 'ready'))
    or exists (select from withdrawals where ${hers} and status in ('requested', 'approved', 'returned'))
    or exists (select from payments where ${hers} and ${AT_CHECKOUT})`
  if (await holds(ctx, moneyMoves)) return
  if ((await findBlockers(ctx, userId)).length > 0) return

  await certifyAtClosing(ctx, userId)
  const attachment = (await holds(ctx, hadMoney(userId)))
    ? attached(await moneyFiles(ctx, client))
    : undefined
  const letter = closedLetter(!!attachment)[locale]
  await queueMail(ctx, [{ to: address, ...letter, attachment }])
  await endSignIns(ctx, signIn => signIn('userId', '=', userId))
  await eraseAtClosing(ctx, { userId, email: address })
  // Someone whom staff never checked, and who never complained, leaves no record to keep.
  const hasRecords = sql`exists (select from kyc_profiles where ${hers})
    or exists (select from messages where ${hers} and complaint_number is not null)`
  const years = (await holds(ctx, hasRecords)) ? RECORD_YEARS : 0
  const keepUntil = addMonths(today(ctx), 12 * years)
  await moveOn(ctx, userId, { status: 'parting', email: address, keepUntil })
}

/** Her e-mail goes once her last statement is sent, and no message or returned payout waits. */
async function part(ctx: Context, client: Client): Promise<void> {
  const { userId, locale, email, closedAt } = client
  const month = monthOf(pragueDay(closedAt!))
  const mustWait = sql`exists (select from messages where user_id = ${userId} and staff_id is null and done_at is null)
    or exists (select from withdrawals where user_id = ${userId} and status = 'returned')
    or ${hadMoney(userId)} and (not exists (select from statement_months where month = ${month})
      or exists (select from statement_batches where ${userId} = any(user_ids)))`
  if (await holds(ctx, mustWait)) return
  const files = await statementFiles(ctx, userId, closedAt!)
  if (Object.keys(files).length > 0)
    await queueMail(ctx, [
      {
        to: email!,
        ...lastStatementLetter[locale],
        attachment: attached(files),
      },
    ])
  await moveOn(ctx, userId, { status: 'kept', email: null })
}

async function forgetClient(ctx: Context, client: Client): Promise<void> {
  if (client.keepUntil! > today(ctx)) return
  await eraseExpired(ctx, client.userId)
  await moveOn(ctx, client.userId, { status: 'forgotten' })
}

const STEPS = [
  ['paying', close],
  ['parting', part],
  ['kept', forgetClient],
] as const

/** Takes one closure as far as it can go now. */
export function advanceClosure(outer: Context, userId: string): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockSaver(ctx.db, userId)
    for (const [status, step] of STEPS) {
      const client = await ctx.db
        .selectFrom('closures')
        .innerJoin('users', 'users.id', 'closures.userId')
        .selectAll('closures')
        .select(['closedAt', 'locale', 'users.email as address'])
        .where(row => row.and({ userId, status }))
        .executeTakeFirst()
      if (client) await step(ctx, client)
    }
  })
}

/** Passes over those that plainly still wait. One that fails holds up no other, and is reported at the end. */
export async function advanceClosures(ctx: Context): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from closures c where case status
      when 'paying' then (select bool_or(status in ('rejected', 'cancelled')) or not bool_or(status in ('requested', 'approved'))
        from withdrawals where user_id = c.user_id) is not false
      when 'parting' then not exists (select from ledger where user_id = c.user_id)
        or to_char(requested_at - interval '1 day', 'YYYY-MM') <= (select max(month) from statement_months)
      else keep_until <= ${today(ctx)} end
    and status in ('paying', 'parting', 'kept')`.execute(ctx.db)
  const failures: unknown[] = []
  for (const { userId } of rows)
    await advanceClosure(ctx, userId).catch(error => failures.push(error))
  if (failures.length > 0) throw failures[0]
}
