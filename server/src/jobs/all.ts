import { accountsJob } from './accounts.ts'
import { alertsJob } from './alerts/job.ts'
import { clearExpired } from './clear-expired.ts'
import { correctionsJob } from './corrections.ts'
import { dailyRun } from './daily-run/run.ts'
import { dipJob } from './dip.ts'
import type { Job } from './job.ts'
import { mailJob } from './mail.ts'
import { paymentsJob } from './payments.ts'
import { reconcileJob } from './reconcile.ts'
import { reversalsJob } from './reversals.ts'
import { screeningJob } from './screening.ts'
import { standingOrdersJob } from './standing-orders.ts'
import { statementsJob } from './statements.ts'
import { ticketsJob } from './tickets.ts'

export const JOBS: Job[] = [
  dailyRun,
  correctionsJob,
  ticketsJob,
  paymentsJob,
  standingOrdersJob,
  alertsJob,
  reversalsJob,
  reconcileJob,
  screeningJob,
  statementsJob,
  dipJob,
  accountsJob,
  mailJob,
  clearExpired,
]
