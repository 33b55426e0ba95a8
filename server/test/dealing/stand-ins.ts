import type { Day } from '@autoinvest/core/calendar/days'
import { nextTradingDay } from '@autoinvest/core/calendar/working-days'
import { stringify } from 'csv-stringify/sync'

import type { MarketSource } from '../../src/sandbox/market-source.ts'
import type { Dice } from '../simulation/dice.ts'

export const csv = (rows: object[]) => stringify(rows, { header: true })

/** A broker that fills off the close and sometimes in part, and the custodian that it settles with. */
export function makeBroker(market: MarketSource, dice: Dice) {
  const trades = []
  const onTheirWay = []
  const held = new Map(market.funds.map(({ isin }) => [isin, 0]))
  const leftShort = new Set<string>()
  const near = (value: number, places: number) =>
    (value * (1 + dice.between(-30, 30) / 10_000)).toFixed(places)
  const broker = {
    trades,
    partial: 0,
    fill(date: Day, tickets) {
      const { prices, rates } = market.on(date)
      const euro = rates.find(rate => rate.base === 'EUR')
      const rows = tickets.flatMap(({ isin, side, currency, ...ticket }) => {
        const inPart = !leftShort.delete(isin) && dice.chance(0.2)
        if (inPart) leftShort.add(isin)
        broker.partial += Number(inPart)
        const units = inPart ? dice.between(0, ticket.units - 1) : +ticket.units
        const close = prices.find(price => price.isin === isin)?.close
        const first = dice.between(1, units || 1)
        const parts = first < units ? [first, units - first] : [units]
        const settlesOn = nextTradingDay(nextTradingDay(date))
        onTheirWay.push([settlesOn, isin, side === 'buy' ? units : -units])
        return parts.map((part, at) => ({
          date,
          isin,
          side,
          units: String(part),
          price: near(close ? Number(close) / 1e6 : +ticket.close, 4),
          currency,
          commission: part > 0 ? '1.25' : '0',
          rate:
            euro && dice.chance(0.5) ? near(Number(euro.rate) / 1e6, 4) : '',
          id: dice.chance(0.5) ? `${isin}-${at}` : '',
        }))
      })
      trades.push(...rows)
      return rows
    },
    positions(date: Day) {
      while (onTheirWay[0]?.[0] <= date) {
        const [, isin, units] = onTheirWay.shift()
        held.set(isin, held.get(isin)! + units)
      }
      return [...held].map(([isin, units]) => ({ date, isin, units }))
    },
  }
  return broker
}
