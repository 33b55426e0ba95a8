import type { Money, Units } from '../money/amounts.ts'
import { divideRounded } from '../money/decimal.ts'
import { type Entry, postingsOf } from './entry.ts'

export interface Holding {
  isin: string
  units: Units
  /** What these units cost this goal, at its own average. */
  cost: Money
}

/** All that a goal's ledger entries add up to. */
export interface Balances {
  cash: Money
  /** Only funds with units. */
  holdings: Holding[]
  deposited: Money
  withdrawn: Money
  fees: Money
}

export function emptyBalances(): Balances {
  return { cash: 0n, holdings: [], deposited: 0n, withdrawn: 0n, fees: 0n }
}

export const holdsNothing = ({ cash, holdings }: Balances): boolean =>
  cash === 0n && holdings.length === 0

export function unitsOf(balances: Balances, isin: string): Units {
  return balances.holdings.find(holding => holding.isin === isin)?.units ?? 0n
}

export function netDeposits(
  balances: Pick<Balances, 'deposited' | 'withdrawn'>
): Money {
  return balances.deposited - balances.withdrawn
}

function moveUnits(
  balances: Balances,
  entry: Entry,
  isin: string,
  units: Units
): void {
  let holding = balances.holdings.find(own => own.isin === isin)
  if (!holding) {
    holding = { isin, units: 0n, cost: 0n }
    balances.holdings.push(holding)
  }
  if (holding.units + units < 0n)
    throw new RangeError(
      `A ${entry.kind} would leave negative units of ${isin}`
    )
  holding.cost +=
    entry.kind === 'sell'
      ? divideRounded(holding.cost * units, holding.units)
      : entry.amount
  holding.units += units
  if (holding.units === 0n)
    balances.holdings.splice(balances.holdings.indexOf(holding), 1)
}

/** The only way that a balance changes. Refuses to make one negative. */
export function applyEntry(balances: Balances, entry: Entry): void {
  const own = postingsOf(entry).find(posting => posting.account === 'goal')
  if (!own) return
  if (balances.cash + own.crowns < 0n)
    throw new RangeError(`A ${entry.kind} would leave negative cash`)
  if (entry.isin !== null) moveUnits(balances, entry, entry.isin, own.units)
  balances.cash += own.crowns
  if (entry.kind === 'deposit' || entry.kind === 'reversal')
    balances.deposited += own.crowns
  if (entry.kind === 'payout') balances.withdrawn += entry.amount
  if (entry.kind === 'fee') balances.fees += entry.amount
}
