import { type QueueSizes, queueSizes } from '@autoinvest/contract/staff'
import { pragueInstant } from '@autoinvest/core/calendar/prague'

import type { Context } from '../../context.ts'
import type { Routes } from '../../http/api.ts'
import { STAFF_READS } from '../../http/staff-action.ts'
import { quarantineSize } from './market/quarantine.ts'
import { modelsWaiting } from './market/model-slots.ts'
import {
  sizeOfReviews,
  waitingDetailChanges,
  waitingIbanChanges,
  waitingIdentities,
} from './clients/queues.ts'
import { failedMailWaiting } from './failed-mail.ts'
import { threadsWaiting } from './help/queue.ts'
import { latePaymentsWaiting } from './late-payments.ts'
import { readDue } from './payouts/due.ts'
import { withdrawalQueueSize } from './payouts/queue.ts'
import { proposalsWaiting } from './proposals/list.ts'
import { transferQueueSize } from './transfers/queue.ts'
import type { QueueSize } from './queue-size.ts'
import { findDifferences } from './reconciliation/report.ts'
import { alertsWaiting } from './screening/queue.ts'

/** The work that waits for staff, by the name that its console page gives. */
const QUEUES: Record<string, (ctx: Context) => Promise<QueueSize>> = {
  duePayments: async ctx => ({
    count: (await readDue(ctx, false)).length,
    oldest: null,
  }),
  async differences(ctx) {
    const open = await findDifferences(ctx)
    const oldest = open[0] ? pragueInstant(open[0].since, '00:00') : null
    return { count: open.length, oldest }
  },
  complianceAlerts: alertsWaiting,
  heldPrices: quarantineSize,
  models: modelsWaiting,
  identities: sizeOfReviews(waitingIdentities),
  ibanChanges: sizeOfReviews(waitingIbanChanges),
  detailChanges: sizeOfReviews(waitingDetailChanges),
  messages: threadsWaiting,
  failedMail: failedMailWaiting,
  latePayments: latePaymentsWaiting,
  proposals: proposalsWaiting,
  transfers: transferQueueSize,
  withdrawals: withdrawalQueueSize,
}

export async function measureQueues(ctx: Context): Promise<QueueSizes> {
  const sizes: QueueSizes = {}
  for (const [name, measure] of Object.entries(QUEUES)) {
    const { count, oldest } = await measure(ctx)
    sizes[name] = { count, oldestAt: oldest?.toISOString() ?? null }
  }
  return sizes
}

export const queueRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/queues',
    {
      config: STAFF_READS,
      schema: {
        summary: 'How much waits in each queue, and since when',
        response: { 200: queueSizes },
      },
    },
    () => measureQueues(ctx)
  )
}
