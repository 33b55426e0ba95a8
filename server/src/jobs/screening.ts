import { screenRecent } from '../features/office/screening/screen.ts'
import type { Job } from './job.ts'

/** Raises compliance alerts. A payout does not rely on it, and screens its client itself. */
export const screeningJob: Job = {
  name: 'screening',
  everyMinutes: 15,
  run: screenRecent,
}
