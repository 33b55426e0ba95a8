import { MAIL_JOB } from '../features/messages/mail/outbox.ts'
import { sendDueMail } from '../features/messages/mail/send.ts'
import { openSmtp } from '../features/messages/mail/smtp.ts'
import { mailNotices } from '../features/messages/notices/mail-notices.ts'
import type { Job } from './job.ts'

/** Notices enter the outbox a batch at a time, so a code never waits behind a month's statements. */
export const mailJob: Job = {
  name: MAIL_JOB,
  everyMinutes: 1,
  async run(ctx) {
    const smtp = ctx.config.mail && openSmtp(ctx.config.mail)
    try {
      for (;;) {
        const queued = await mailNotices(ctx)
        const sending = smtp ? await sendDueMail(ctx, smtp) : 'idle'
        if (sending === 'stuck' || (sending === 'idle' && !queued)) return
      }
    } finally {
      smtp?.close()
    }
  },
}
