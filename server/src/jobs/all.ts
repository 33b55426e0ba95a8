import { dailyRun } from './daily-run/run.ts'
import type { Job } from './job.ts'

export const JOBS: Job[] = [dailyRun]
