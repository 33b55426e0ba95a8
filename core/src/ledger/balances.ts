import type { Money, Units } from '../money/amounts.ts'
import { divideRounded, sumBy } from '../money/decimal.ts'
import { type Entry, postingTo, termOf } from './entry.ts'
import {
  ownMoney,
  type Term,
  TERM_NAMES,
  TERMS,
  type Totals,
  totals,
} from './terms.ts'

export interface Holding {
  isin: string
  units: Units
  /** What these units cost this goal, at its own average. */
  cost: Money
}

/** All that a goal's ledger entries add up to. */
export interface Balances extends Totals {
  cash: Money
  /** Only funds with units. */
  holdings: Holding[]
}

export function emptyBalances(): Balances {
  return { cash: 0n, holdings: [], ...totals(() => 0n) }
}

export const holdsNothing = ({ cash, holdings }: Balances): boolean =>
  cash === 0n && holdings.length === 0

export function unitsOf(balances: Balances, isin: string): Units {
  return balances.holdings.find(holding => holding.isin === isin)?.units ?? 0n
}

export const netDeposits = (totals: Totals): Money =>
  sumBy(TERM_NAMES, term => ownMoney(term, totals[TERMS[term].total]))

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
  // Units that are given up take their share of the cost with them.
  if (entry.kind !== 'restatement')
    holding.cost +=
      entry.payee === 'goal'
        ? divideRounded(holding.cost * units, holding.units)
        : entry.amount
  holding.units += units
  if (holding.units === 0n)
    balances.holdings.splice(balances.holdings.indexOf(holding), 1)
}

/** The only way that a goal's balances change. Gives what it adds to a month's sum. */
export function applyEntry(
  balances: Balances,
  entry: Entry
): { term: Term; amount: Money } | null {
  const own = postingTo('goal', entry)
  if (!own) return null
  const term = termOf(entry)
  if (entry.isin !== null) moveUnits(balances, entry, entry.isin, own.units)
  balances.cash += own.crowns
  if (term === 'market') return null
  const amount = TERMS[term].sign * own.crowns
  balances[TERMS[term].total] += amount
  return { term, amount }
}
