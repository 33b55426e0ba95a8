import type { Context } from '../../../context.ts'
import { insertMany } from '../../../db/bulk.ts'
import { seal, unseal } from '../../../db/encryption.ts'

export const MAIL_JOB = 'mail'

/** Plain text only, so that nothing a client typed can become markup. */
export interface Letter {
  subject: string
  text: string
}

export interface Mail extends Letter {
  to: string
}

export function hurryMail(ctx: Context): void {
  if (ctx.config.mail) ctx.wake(MAIL_JOB)
}

/** Call it in the transaction of what it tells about; a job sends it. */
export async function queueMail(ctx: Context, mails: Mail[]): Promise<void> {
  const { keys, dealer } = ctx.config
  const now = ctx.clock.now().toISOString()
  const signed = (text: string): string => `${text}\n\n${dealer.name}\n`
  const queued = await insertMany(
    ctx.db,
    'outbox',
    {
      recipient: ['text', mail => mail.to],
      subject: ['text', mail => mail.subject],
      body: ['text', mail => seal(keys, mail.to, signed(mail.text))],
      created_at: ['timestamptz', () => now],
      due_at: ['timestamptz', () => now],
    },
    mails
  )
  if (queued > 0) hurryMail(ctx)
}

export function readMail(
  ctx: Context,
  row: { recipient: string; subject: string; body: string }
): Mail {
  const text = unseal(ctx.config.keys, row.recipient, row.body)
  return { to: row.recipient, subject: row.subject, text }
}
