import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { sql } from 'kysely'

import type { Job } from './job.ts'

const DAY = 24 * 60

export const clearExpired: Job = {
  name: 'clear-expired',
  everyMinutes: 30,
  async run({ db, clock }) {
    const now = clock.now()
    // A registration can still be sent a new code, and an ended sign-in must outlast its access tokens.
    await sql`with
      a as (delete from confirmations where expires_at < ${now}),
      b as (delete from password_resets where expires_at < ${now}),
      c as (delete from tallies where expires_at < ${now}),
      d as (delete from registrations where expires_at < ${minutesAfter(now, -DAY)}),
      e as (delete from email_changes where expires_at < ${now}),
      f as (delete from passkey_challenges where expires_at < ${clock.real()}),
      g as (delete from sign_ins where expires_at < ${minutesAfter(clock.real(), -DAY)})
      delete from idempotency_keys where created_at < ${minutesAfter(now, -30 * DAY)}`.execute(
      db
    )
  },
}
