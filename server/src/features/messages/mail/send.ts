import { minutesAfter } from '@autoinvest/core/calendar/prague'
import type { Transporter } from 'nodemailer'

import type { Context } from '../../../context.ts'
import { readMail } from './outbox.ts'
import { blamesMailbox, type SmtpFailure } from './smtp.ts'

const BATCH = 100
/** A worker that dies with a batch gives it back after this long. */
const LEASE_MINUTES = 15
const LONGEST_WAIT_MINUTES = 60
/** About a week. */
const MOST_TRIES = 170
const FAILURE_LENGTH = 300

type Claimed = Parameters<typeof readMail>[1] & { id: bigint; tries: number }

function claimDue({ db, clock }: Context): Promise<Claimed[]> {
  return db
    .with(
      cte => cte('due').materialized(),
      query =>
        query
          .selectFrom('outbox')
          .select('id')
          .where('dueAt', '<=', clock.now())
          // First tries lead, so that a code does not wait behind a backlog.
          .orderBy('tries')
          .orderBy('id')
          .limit(BATCH)
          .forUpdate()
          .skipLocked()
    )
    .updateTable('outbox')
    .from('due')
    .set(row => ({
      tries: row('tries', '+', 1),
      dueAt: minutesAfter(clock.now(), LEASE_MINUTES),
    }))
    .whereRef('outbox.id', '=', 'due.id')
    .returning(['outbox.id', 'recipient', 'subject', 'body', 'tries'])
    .returning(['attachmentName', 'attachment'])
    .execute()
}

/** Null once it is sent. */
async function trySending(
  ctx: Context,
  smtp: Transporter,
  row: Claimed
): Promise<SmtpFailure | null> {
  try {
    const { to, attachment, ...letter } = readMail(ctx, row)
    await smtp.sendMail({
      to: { name: '', address: to },
      ...letter,
      attachments: attachment && [
        { filename: attachment.name, content: attachment.content },
      ],
    })
    return null
  } catch (error) {
    return error as SmtpFailure
  }
}

/** Says whether it is done with the mail. One that it gives up on is kept for staff. */
async function deliver(
  ctx: Context,
  smtp: Transporter,
  row: Claimed
): Promise<boolean> {
  const failure = await trySending(ctx, smtp, row)
  if (!failure) {
    await ctx.db.deleteFrom('outbox').where('id', '=', row.id).execute()
    return true
  }
  const retry = !blamesMailbox(failure) && row.tries < MOST_TRIES
  const { code, command, responseCode, response, message } = failure
  // Not its words, which quote the address.
  ctx.log.warn(
    { mail: String(row.id), smtp: { code, command, responseCode }, retry },
    'mail not sent'
  )
  const wait = Math.min(2 ** (row.tries - 1), LONGEST_WAIT_MINUTES)
  await ctx.db
    .updateTable('outbox')
    .set({
      dueAt: retry ? minutesAfter(ctx.clock.now(), wait) : null,
      failure: (response ?? message)
        .replace(/\p{Cc}+/gu, ' ')
        .slice(0, FAILURE_LENGTH),
    })
    .where('id', '=', row.id)
    .execute()
  return !retry
}

/** Sends one batch. `stuck` means that none of it could be sent. */
export async function sendDueMail(
  ctx: Context,
  smtp: Transporter
): Promise<'idle' | 'sent' | 'stuck'> {
  const rows = await claimDue(ctx)
  if (rows.length === 0) return 'idle'
  const done = await Promise.all(rows.map(row => deliver(ctx, smtp, row)))
  return done.includes(true) ? 'sent' : 'stuck'
}
