import { dailyRun } from './daily-run/run.ts'
import type { Job } from './job.ts'
import { paymentsJob } from './payments.ts'

export const JOBS: Job[] = [dailyRun, paymentsJob]
