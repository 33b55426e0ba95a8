import { id, type Page, type PageQuery } from '@autoinvest/contract/common'
import type { StaffReply, WaitingThread } from '@autoinvest/contract/help'
import type { Text } from '@autoinvest/contract/text'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'
import * as z from 'zod'

import type { Context } from '../../../context.ts'
import { readCursor, toPage } from '../../../http/paging.ts'
import { notFound, Problem } from '../../../problem.ts'
import { queueMail } from '../../messages/mail/outbox.ts'
import { notify } from '../../messages/notices/notify.ts'
import type { QueueSize } from '../queue-size.ts'

const SUBJECT: Text = {
  cs: 'Odpověď na vaši zprávu',
  en: 'The answer to your message',
}

const waiting = ({ db }: Context) =>
  db
    .selectFrom('messages')
    .where('messages.staffId', 'is', null)
    .where('doneAt', 'is', null)

export const threadsWaiting = (ctx: Context): Promise<QueueSize> =>
  waiting(ctx)
    .select(({ fn }) => [
      sql<number>`count(distinct user_id)::int`.as('count'),
      fn.min('createdAt').as('oldest'),
    ])
    .executeTakeFirstOrThrow()

const NAME = sql<string>`coalesce(
  (select full_name from kyc_profiles where user_id = users.id),
  (select email from closures where user_id = users.id), users.email)`

export const nameOf = async (
  { db }: Context,
  userId: string
): Promise<string> =>
  (
    await db
      .selectFrom('users')
      .select(NAME.as('name'))
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(notFound)
  ).name

/** The longest wait first. */
export async function listWaitingThreads(
  ctx: Context,
  { cursor, limit }: PageQuery
): Promise<Page<WaitingThread>> {
  const after = readCursor(cursor, z.tuple([z.iso.datetime(), id]))
  const rows = await waiting(ctx)
    .innerJoin('users', 'users.id', 'messages.userId')
    .select(({ fn }) => [
      'users.id',
      NAME.as('name'),
      fn.min('messages.createdAt').as('since'),
      fn.min('dueOn').as('complaintDueOn'),
    ])
    .groupBy('users.id')
    .$if(after !== null, query =>
      query.having(
        sql<boolean>`(min(messages.created_at), users.id) > (${sql.join(after!)})`
      )
    )
    .orderBy('since')
    .orderBy('users.id')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [row.since.toISOString(), row.id],
    row => ({ ...row, since: row.since.toISOString() })
  )
}

/** Takes what staff have seen out of the queue. A complaint goes only when it is settled. */
export async function markDealtWith(
  { db, clock }: Context,
  userId: string,
  { throughId, settlesComplaints }: Omit<StaffReply, 'text'>
): Promise<void> {
  await db
    .updateTable('messages')
    .set({ doneAt: clock.now() })
    .where('userId', '=', userId)
    .where('staffId', 'is', null)
    .where('doneAt', 'is', null)
    .where('id', '<=', throughId)
    .$if(!settlesComplaints, query => query.where('dueOn', 'is', null))
    .execute()
}

/** In a transaction. Someone who has closed her account gets the text by e-mail. */
export async function replyTo(
  ctx: Context,
  userId: string,
  staffId: string,
  { text, ...seen }: StaffReply
): Promise<void> {
  const { closedAt, locale, lastEmail } = await ctx.db
    .selectFrom('users')
    .leftJoin('closures', 'closures.userId', 'users.id')
    .select(['closedAt', 'locale', 'closures.email as lastEmail'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notFound)
  const key = uuid()
  if (!closedAt) await notify(ctx, [{ kind: 'message_reply', userId, key }])
  else if (lastEmail)
    await queueMail(ctx, [{ to: lastEmail, subject: SUBJECT[locale], text }])
  else
    throw new Problem(409, 'account_closed', {
      cs: 'Tento účet je zrušený a jeho e-mail už nemáme.',
      en: 'This account is closed, and we no longer have its e-mail.',
    })
  await ctx.db
    .insertInto('messages')
    .values({ id: key, userId, staffId, text, createdAt: ctx.clock.now() })
    .execute()
  await markDealtWith(ctx, userId, seen)
}
