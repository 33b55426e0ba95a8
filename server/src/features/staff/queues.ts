import type { QueueSizes } from '@autoinvest/contract/staff'

import type { Context } from '../../context.ts'
import { heldPricesWaiting } from '../market/held-prices.ts'
import { unfitModelsWaiting } from '../market/model-slots.ts'
import {
  sizeOfReviews,
  waitingIbanChanges,
  waitingIdentities,
} from '../identity/queues.ts'
import { latePaymentsWaiting } from '../payments/late.ts'
import { readDue } from '../payouts/due.ts'
import { withdrawalQueueSize } from '../payouts/queue.ts'
import { transferQueueSize } from '../transfers/queue.ts'

export interface QueueSize {
  count: number
  /** When the item that has waited longest arrived. */
  oldest: Date | null
}

/** The work that waits for staff, by the name that its console page gives. */
const QUEUES: Record<string, (ctx: Context) => Promise<QueueSize>> = {
  duePayments: async ctx => ({
    count: (await readDue(ctx, false)).length,
    oldest: null,
  }),
  heldPrices: heldPricesWaiting,
  models: unfitModelsWaiting,
  identities: sizeOfReviews(waitingIdentities),
  ibanChanges: sizeOfReviews(waitingIbanChanges),
  latePayments: latePaymentsWaiting,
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
