import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { createTransport, type Transporter } from 'nodemailer'

import type { Config } from '../../../config.ts'
import type { Context } from '../../../context.ts'
import { readMail } from './outbox.ts'

const BATCH = 100
const TIMEOUT_MS = 20_000
/** A worker that dies with a batch gives it back after this long. */
const LEASE_MINUTES = 15
const LONGEST_WAIT_MINUTES = 60
/** About a week. */
const MOST_TRIES = 170

interface SmtpFailure {
  code?: string
  command?: string
  responseCode?: number
}

type Claimed = Parameters<typeof readMail>[1] & { id: bigint; tries: number }

/** It connects only when there is something to send. */
export function openSmtp({
  smtpUrl,
  from,
}: NonNullable<Config['mail']>): Transporter {
  return createTransport(
    {
      url: smtpUrl,
      pool: true,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from }
  )
}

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
    .execute()
}

/** Null once it is sent. */
async function trySending(
  ctx: Context,
  smtp: Transporter,
  row: Claimed
): Promise<SmtpFailure | null> {
  try {
    const { to, ...letter } = readMail(ctx, row)
    await smtp.sendMail({ to: { name: '', address: to }, ...letter })
    return null
  } catch (error) {
    // Not its message, which quotes the address.
    const { code, command, responseCode } = error as SmtpFailure
    return { code, command, responseCode }
  }
}

async function deliver(
  ctx: Context,
  smtp: Transporter,
  row: Claimed
): Promise<boolean> {
  const failure = await trySending(ctx, smtp, row)
  const noSuchMailbox =
    failure?.command === 'RCPT TO' && Number(failure.responseCode) >= 500
  const retry = failure !== null && !noSuchMailbox && row.tries < MOST_TRIES
  if (failure)
    ctx.log.warn(
      { mail: String(row.id), smtp: failure, retry },
      'mail not sent'
    )
  const wait = Math.min(2 ** (row.tries - 1), LONGEST_WAIT_MINUTES)
  await (
    retry
      ? ctx.db
          .updateTable('outbox')
          .set({ dueAt: minutesAfter(ctx.clock.now(), wait) })
          .where('id', '=', row.id)
      : ctx.db.deleteFrom('outbox').where('id', '=', row.id)
  ).execute()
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
