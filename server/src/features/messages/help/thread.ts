import type { Page, PageQuery } from '@autoinvest/contract/common'
import {
  COMPLAINT_DAYS,
  type Message,
  MESSAGES_AN_HOUR,
  type NewMessage,
} from '@autoinvest/contract/help'
import { addDays } from '@autoinvest/core/calendar/days'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import type { Tables } from '../../../db/tables.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { Problem } from '../../../problem.ts'
import { notify } from '../notices/notify.ts'

export const presentMessage = (row: Tables['messages']): Message => ({
  id: row.id,
  from: row.staffId ? 'staff' : 'client',
  text: row.text,
  createdAt: row.createdAt.toISOString(),
  open: row.doneAt === null,
  complaint: row.complaintNumber
    ? { number: row.complaintNumber, dueOn: row.dueOn! }
    : null,
})

/** Newest first. */
export async function readThread(
  { db }: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Message>> {
  const before = readIdCursor(cursor)
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('userId', '=', userId)
    .$if(before !== undefined, query => query.where('id', '<', before!))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(rows, limit, row => [row.id], presentMessage)
}

/** The lock makes messages that are sent at once count one after another. */
async function refuseFlood(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute()
  const recent = await ctx.db
    .selectFrom('messages')
    .select('id')
    .where('userId', '=', userId)
    .where('staffId', 'is', null)
    .where('createdAt', '>', minutesAfter(ctx.clock.now(), -60))
    .execute()
  if (recent.length < MESSAGES_AN_HOUR) return
  throw new Problem(429, 'too_many_requests', {
    cs: `Za hodinu můžete poslat nejvýše ${MESSAGES_AN_HOUR} zpráv. Ty dosavadní máme a odpovíme na ně.`,
    en: `You can send at most ${MESSAGES_AN_HOUR} messages an hour. We have the earlier ones, and will answer them.`,
  })
}

/** In a transaction. */
export async function sendMessage(
  ctx: Context,
  userId: string,
  { text, complaint }: NewMessage
): Promise<Message> {
  await refuseFlood(ctx, userId)
  const day = today(ctx)
  const row = await ctx.db
    .insertInto('messages')
    .values({
      id: uuid(),
      userId,
      text,
      createdAt: ctx.clock.now(),
      ...(complaint && {
        complaintNumber: sql<string>`nextval('complaint_numbers') || ${`/${day.slice(0, 4)}`}::text`,
        dueOn: addDays(day, COMPLAINT_DAYS),
      }),
    })
    .returningAll()
    .executeTakeFirstOrThrow()
  const message = presentMessage(row)
  if (message.complaint) {
    const { number: reference, dueOn } = message.complaint
    await notify(ctx, [
      {
        kind: 'complaint_received',
        userId,
        key: row.id,
        reference,
        day: dueOn,
      },
    ])
  }
  return message
}
