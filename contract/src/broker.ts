import * as z from 'zod'

import { SIDES } from '@autoinvest/core/dealing/ticket'

import { day, decimal, money, page, pageQuery, unlessEmpty } from './common.ts'

export const ticket = z.object({
  tradeOn: day,
  isin: z.string(),
  ticker: z.string(),
  side: z.enum(SIDES),
  /** A whole number above 0. */
  units: decimal,
  /** The latest close at the cut-off, and the units at it, in the fund's currency. */
  close: decimal,
  amount: decimal,
  currency: z.string(),
  amountCzk: money,
  /** Null until the broker has reported on it. */
  filledUnits: decimal.nullable(),
})
export type Ticket = z.infer<typeof ticket>

export const tickets = page(ticket)
export const ticketQuery = pageQuery.extend({ tradeOn: unlessEmpty(day) })
/** Today's, unless it names a day. */
export const ticketFileQuery = z.object({ tradeOn: unlessEmpty(day) })

export const house = z.object({
  cashCzk: money,
  /** Its crowns and its units, at the latest prices. */
  worthCzk: money,
  funds: z.array(
    z.object({
      isin: z.string(),
      ticker: z.string(),
      /** Negative while savers own more than the dealer has bought. */
      units: decimal,
      valueCzk: money.nullable(),
    })
  ),
})
export type House = z.infer<typeof house>

/** A loss is negative, and the four parts add up to `resultCzk`. */
export const houseDay = z.object({
  date: day,
  /** The broker's prices against the close. */
  spreadCzk: money,
  /** The broker's rates against the national bank's. */
  exchangeCzk: money,
  commissionCzk: money,
  /** Prices moving under its own units, corrections and rounding. */
  otherCzk: money,
  resultCzk: money,
})
export type HouseDay = z.infer<typeof houseDay>
export const houseDays = page(houseDay)
