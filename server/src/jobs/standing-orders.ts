import { checkStandingOrders } from '../features/saving/goals/missed-orders.ts'
import type { Job } from './job.ts'

/** Tells savers whose standing orders have stopped coming. */
export const standingOrdersJob: Job = {
  name: 'standing-orders',
  everyMinutes: 60,
  async run(ctx) {
    while (await checkStandingOrders(ctx));
  },
}
