import type { Day } from '../calendar/days.ts'
import { nextTradingDay } from '../calendar/working-days.ts'
import type { EntryDraft } from '../ledger/entry.ts'
import { type Money, type Price, type Units, worth } from '../money/amounts.ts'
import { ONE_UNIT, type Side, signed } from './ticket.ts'

/** A trade of the house with the broker. Prices are in the fund's currency. */
export interface Fill {
  date: Day
  isin: string
  side: Side
  /** None when the broker reports that it traded nothing. */
  units: Units
  price: Price
  commission: Price
  /** The rate that the broker used. */
  rate: Price
}

/** T+2: the day on which crowns and units change hands. */
export const settlesOn = (tradeOn: Day): Day =>
  nextTradingDay(nextTradingDay(tradeOn))

export const tradedCrowns = ({ units, price, rate }: Fill): Money =>
  worth(units, price * rate)

export const commissionCrowns = ({ commission, rate }: Fill): Money =>
  worth(ONE_UNIT, commission * rate)

/** What the bank pays the broker for a fill; negative when the broker pays. */
export const owedToBroker = (fill: Fill): Money =>
  signed(fill.side, tradedCrowns(fill)) + commissionCrowns(fill)

export function fillEntries(fill: Fill): EntryDraft[] {
  const { isin, side, units } = fill
  const entries: EntryDraft[] = [
    {
      kind: 'fill',
      amount: tradedCrowns(fill),
      isin,
      units,
      ...(side === 'sell' && { payer: 'broker', payee: 'house' }),
    },
    { kind: 'commission', amount: commissionCrowns(fill) },
  ]
  return entries.filter(entry => entry.amount > 0n || entry.units)
}
