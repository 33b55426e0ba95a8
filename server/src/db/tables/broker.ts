import type { Day } from '@autoinvest/core/calendar/days'
import type { Fill } from '@autoinvest/core/dealing/fill'
import type { Side } from '@autoinvest/core/dealing/ticket'
import type { Price, Units } from '@autoinvest/core/money/amounts'

export interface StoredTicket {
  tradeOn: Day
  isin: string
  side: Side
  units: Units
  /** The close and the rate that it was sized at. */
  close: Price
  rate: Price
}

export interface StoredFill extends Fill {
  id: string
  brokerId: string | null
  /** The day of the ticket that it answers, if any does. */
  ticketOn: Day | null
}

export interface BrokerTables {
  /** The days whose tickets have been made, even if there were none. */
  cutOffs: { date: Day }
  tickets: StoredTicket
  /** A view: the tickets that the broker has not reported on. */
  awaitedTickets: StoredTicket
  fills: StoredFill
  custodyPositions: { date: Day; isin: string; units: Units }
}
