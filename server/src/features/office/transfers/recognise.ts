import type { Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'

import type { Tables } from '../../../db/tables.ts'
import {
  signedAmount,
  type Statement,
  type StatementItem,
} from '../../../files/bank/statement.ts'

/** What tells one transfer from another. */
export type Sighting = Pick<
  Tables['transfers'],
  | 'kind'
  | 'date'
  | 'amount'
  | 'currency'
  | 'variableSymbol'
  | 'bankId'
  | 'format'
  | 'otherIban'
  | 'dayOpening'
  | 'dayClosing'
>

export type Arrival = StatementItem &
  Sighting & {
    /** It may be a known transfer, and nothing proves either way, so staff must look. */
    doubtful: boolean
  }

/** A shorter id may be only a line's number within its statement. */
export const TELLING_ID_LENGTH = 6

const likenessOf = (t: Sighting): string =>
  `${t.date} ${t.kind} ${t.amount} ${t.currency} ${t.variableSymbol}`

function dayBalances({ balances, items }: Statement): Map<Day, [Money, Money]> {
  const days = new Map<Day, [Money, Money]>()
  if (!balances) return days
  const byDay = Map.groupBy(items, item => item.date)
  let balance = balances.opening
  for (const day of [...byDay.keys()].sort()) {
    const opening = balance
    balance += sumBy(byDay.get(day)!, signedAmount)
    days.set(day, [opening, balance])
  }
  return days
}

function arrivalsOf(statement: Statement): Arrival[] {
  const days = dayBalances(statement)
  const { format } = statement
  return statement.items.map(item => {
    const [dayOpening = null, dayClosing = null] = days.get(item.date) ?? []
    return { ...item, format, dayOpening, dayClosing, doubtful: false }
  })
}

/** Whether the balances show that two statements cover the same part of a day. */
const overlap = (a: Sighting, b: Sighting): boolean =>
  a.dayOpening !== null &&
  (a.dayOpening === b.dayOpening || a.dayClosing === b.dayClosing)

/** For two lines with one id, or both with none: whether anything proves them one transfer. */
function isSame(known: Sighting, arrival: Sighting): boolean {
  const { otherIban, bankId } = known
  if (otherIban && arrival.otherIban && otherIban !== arrival.otherIban) {
    return false
  }
  return bankId.length >= TELLING_ID_LENGTH || overlap(known, arrival)
}

/** Different ids prove two transfers only if one format gave both and did not renumber its lines. */
function mayBeSame(known: Sighting, arrival: Sighting): boolean {
  return (
    known.format !== arrival.format ||
    known.bankId === '' ||
    arrival.bankId === '' ||
    overlap(known, arrival)
  )
}

/** Uses up one known transfer that `fits`, so that no second line can be paired with it. */
function takeOne(
  piles: Map<string, Sighting[]> | undefined,
  fits: (known: Sighting) => boolean
): boolean {
  for (const [key, pile] of piles ?? []) {
    if (!fits(pile[0]!)) continue
    pile.pop()
    if (pile.length === 0) piles?.delete(key)
    return true
  }
  return false
}

const sourceOf = (t: Sighting): string =>
  `${t.format} ${t.dayOpening} ${t.dayClosing} ${t.bankId === ''}`

/**
 * Gives the lines that are not proved to be known transfers, and marks those
 * that may be. Known transfers that nothing tells apart share a pile, so that
 * thousands of equal ones cost one comparison.
 */
function unpaired(arrivals: Arrival[], known: Sighting[]): Arrival[] {
  const knownIds = new Map(
    [...Map.groupBy(known, old => old.bankId)].map(([bankId, group]) => [
      bankId,
      Map.groupBy(group, old => `${old.otherIban} ${sourceOf(old)}`),
    ])
  )
  const fresh = arrivals.filter(
    line => !takeOne(knownIds.get(line.bankId), old => isSame(old, line))
  )
  const left = [...knownIds.values()].flatMap(piles =>
    [...piles.values()].flat()
  )
  const leftIds = new Set(left.map(old => old.bankId))
  const sources = Map.groupBy(left, sourceOf)
  for (const line of fresh) {
    line.doubtful =
      takeOne(sources, old => mayBeSame(old, line)) ||
      (line.bankId !== '' && leftIds.has(line.bankId))
  }
  return fresh
}

/**
 * The lines that are not known yet, in file order. Lines of one
 * day, amount and symbol are told apart by id, sender and how often they occur.
 */
export function newArrivals(
  statements: readonly Statement[],
  stored: readonly Sighting[]
): Arrival[] {
  const known = Map.groupBy(stored, likenessOf)
  return statements.flatMap(statement => {
    const arrivals = arrivalsOf(statement)
    const fresh = new Set<Arrival>()
    for (const [likeness, group] of Map.groupBy(arrivals, likenessOf)) {
      const earlier = known.get(likeness)
      const added = earlier ? unpaired(group, earlier) : group
      known.set(likeness, [...(earlier ?? []), ...added])
      for (const arrival of added) fresh.add(arrival)
    }
    return arrivals.filter(arrival => fresh.has(arrival))
  })
}
