import { advanceClosures } from '../features/office/closing/finish.ts'
import { remindOfExpiry } from '../features/people/details/document.ts'
import { applyPlannedEmails } from '../features/people/details/email.ts'
import type { Job } from './job.ts'

export const accountsJob: Job = {
  name: 'accounts',
  everyMinutes: 2,
  async run(ctx) {
    await applyPlannedEmails(ctx)
    await remindOfExpiry(ctx)
    await advanceClosures(ctx)
  },
}
