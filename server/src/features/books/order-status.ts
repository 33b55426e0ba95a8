import type { Day } from '@autoinvest/core/calendar/days'
import { isSent, type Order } from '@autoinvest/core/portfolio/movement'

/** An open order is `sent` once its cut-off has passed. `tradeOn` is `tradeDay(now)`. */
export function orderStatus(
  order: Pick<Order, 'status' | 'tradeOn'>,
  tradeOn: Day
): 'queued' | 'sent' | 'filled' | 'rejected' {
  if (order.status !== 'open') return order.status
  return isSent(order, tradeOn) ? 'sent' : 'queued'
}
