import { totalLedger } from '../features/books/totals.ts'
import type { Job } from './job.ts'

/** Keeps the ledger's daily totals up, so that comparing the books stays quick. */
export const reconcileJob: Job = {
  name: 'reconcile',
  everyMinutes: 1,
  run: ctx => totalLedger(ctx.db),
}
