import type { Day } from '@autoinvest/core/calendar/days'
import type { Price } from '@autoinvest/core/money/amounts'

/** The price of one unit of `base` in `quote`. */
export interface RateRow {
  date: Day
  base: string
  quote: string
  rate: Price
}
