import type { Context } from '../../../context.ts'
import { insertMany } from '../../../db/bulk.ts'
import { seal, unseal } from '../../../db/encryption.ts'
import type { Tables } from '../../../db/tables.ts'

export const MAIL_JOB = 'mail'

/** Plain text only, so that nothing a client typed can become markup. */
export interface Letter {
  subject: string
  text: string
}

export interface Mail extends Letter {
  to: string
  attachment?: { name: string; content: Buffer }
}

export function hurryMail(ctx: Context): void {
  if (ctx.config.mail) ctx.wake(MAIL_JOB)
}

/** Call it in the transaction of what it tells about; a job sends it. */
export async function queueMail(ctx: Context, mails: Mail[]): Promise<void> {
  const { keys, dealer, publicUrl } = ctx.config
  const now = ctx.clock.now().toISOString()
  const contact = [dealer.name, dealer.email, dealer.phone, `${publicUrl}/help`]
  const signature = contact.filter(Boolean).join('\n')
  const signed = (text: string): string => `${text}\n\n${signature}\n`
  const queued = await insertMany(
    ctx.db,
    'outbox',
    {
      recipient: ['text', mail => mail.to],
      subject: ['text', mail => mail.subject],
      body: ['text', mail => seal(keys, mail.to, signed(mail.text))],
      attachment_name: ['text', mail => mail.attachment?.name ?? null],
      attachment: [
        'text',
        ({ to, attachment }) =>
          attachment
            ? seal(keys, to, attachment.content.toString('base64'))
            : null,
      ],
      created_at: ['timestamptz', () => now],
      due_at: ['timestamptz', () => now],
    },
    mails
  )
  if (queued > 0) hurryMail(ctx)
}

export function readMail(
  { config: { keys } }: Context,
  row: Pick<
    Tables['outbox'],
    'recipient' | 'subject' | 'body' | 'attachmentName' | 'attachment'
  >
): Mail {
  const { recipient: to, subject, attachmentName: name, attachment } = row
  const mail = { to, subject, text: unseal(keys, to, row.body) }
  if (!name || !attachment) return mail
  const content = Buffer.from(unseal(keys, to, attachment), 'base64')
  return { ...mail, attachment: { name, content } }
}
