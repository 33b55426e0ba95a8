// It imports nothing of the product, so that the two cannot share a mistake.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

/** Decimal text as a whole number of 10^-places. */
export function exact(text: string, places: number): bigint {
  const [whole, fraction = ''] = text.split('.')
  return BigInt(whole + fraction.padEnd(places, '0'))
}

/** Haléře for units (12 places) at a price and a rate (6 each), halves away from zero. */
function haleru(units: bigint, price: bigint, rate: bigint): bigint {
  if (units < 0n) return -haleru(-units, price, rate)
  return (2n * units * price * rate + 10n ** 22n) / (2n * 10n ** 22n)
}

function readRows(folder: string, name: string) {
  const [head, ...rows] = readFileSync(join(folder, name), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','))
  return rows.map(row =>
    Object.fromEntries(head.map((key, at) => [key, row[at]]))
  )
}

/**
 * The house's result on each day, in haléře, from the market's files, the
 * broker's own notes and savers' trades. `isLate` tells which closes had not
 * come when their day was run.
 */
export function auditHouse({
  folder,
  days,
  brokerTrades,
  saverTrades,
  isLate,
}) {
  const byDay = rows => Map.groupBy(rows, ({ date }) => date)
  const [closesOn, ratesOn, brokerOn, saversOn] = [
    readRows(folder, 'prices.csv'),
    readRows(folder, 'rates.csv').filter(row => row.base === 'EUR'),
    brokerTrades,
    saverTrades,
  ].map(byDay)
  const closes = new Map<string, bigint>()
  const units = new Map<string, bigint>()
  let [rate, cash, worthBefore] = [0n, 0n, 0n]
  const buy = (isin: string, count: bigint, cost: bigint) => {
    units.set(isin, (units.get(isin) ?? 0n) + count)
    cash -= cost
  }
  const results = new Map<string, bigint>()
  for (const day of days) {
    for (const row of ratesOn.get(day) ?? []) rate = exact(row.rate, 6)
    const published = closesOn.get(day) ?? []
    for (const { isin, close } of published)
      if (!isLate(day, isin)) closes.set(isin, exact(close, 6))
    for (const trade of brokerOn.get(day) ?? []) {
      const count = exact(trade.units, 12) * (trade.side === 'buy' ? 1n : -1n)
      const used = trade.rate ? exact(trade.rate, 6) : rate
      const commission = haleru(10n ** 12n, exact(trade.commission, 6), used)
      buy(
        trade.isin,
        count,
        haleru(count, exact(trade.price, 6), used) + commission
      )
    }
    for (const trade of saversOn.get(day) ?? []) {
      const sign = trade.side === 'sell' ? 1n : -1n
      buy(trade.isin, sign * trade.units, sign * trade.amount)
    }
    let worth = cash
    for (const [isin, count] of units)
      worth += haleru(count, closes.get(isin)!, rate)
    results.set(day, worth - worthBefore)
    worthBefore = worth
    for (const { isin, close } of published) closes.set(isin, exact(close, 6))
  }
  return results
}
