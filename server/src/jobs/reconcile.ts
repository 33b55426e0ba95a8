import { totalLedger } from '../features/books/totals.ts'
import { reviewHold } from '../features/office/reconciliation/hold.ts'
import { finishPrepaid } from '../features/office/reconciliation/prepaid.ts'
import type { Job } from './job.ts'

/** Keeps the ledger's daily totals up, and sees a restore through. */
export const reconcileJob: Job = {
  name: 'reconcile',
  everyMinutes: 1,
  async run(ctx) {
    await finishPrepaid(ctx)
    await reviewHold(ctx)
    await totalLedger(ctx.db)
  },
}
