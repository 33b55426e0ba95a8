import type { Day } from '../calendar/days.ts'
import type { Holding } from '../ledger/balances.ts'
import type { Entry } from '../ledger/entry.ts'
import {
  type Money,
  type Share,
  type Units,
  unitsBought,
  unitsToRaise,
  worth,
} from '../money/amounts.ts'
import { divideRounded, sumBy } from '../money/decimal.ts'
import { unitsAfter } from '../portfolio/splits.ts'
import type { Quotes } from '../portfolio/valuation.ts'
import type { Mend } from './mend.ts'

/** An entry that moves a goal's units, as earlier corrections have left it. */
export interface UnitEntry extends Omit<Entry, 'movementId' | 'isin'> {
  /** Null for a split that only a correction has made. */
  id: bigint | null
  goalId: string
  isin: string
}

/** A day that has been run, before and after the correction. */
export interface MendedDay {
  day: Day
  feeRate: Share
  believed: Quotes
  right: Quotes
}

/** What to add to an entry's units and amount, or with no id, a split of its own. */
export type Restatement = Pick<
  UnitEntry,
  'id' | 'goalId' | 'date' | 'isin' | 'units' | 'amount'
>

/** One fund of one goal, on the way through the days. */
export interface Position {
  goalId: string
  isin: string
  believed: Units
  right: Units
  /** Its units changed for the same money, so what they cost did not. */
  keepsCost: boolean
  /** How much more fee it should have accrued, on the accrual's scale. */
  accrued: bigint
}

export interface Restated {
  positions: Position[]
  restatements: Restatement[]
  /** The units that a split should have made, and did not. */
  issued: Units
}

interface Walk extends Restated {
  entries: readonly UnitEntry[]
  /** Entries that were taken together with the other half of their pair. */
  taken: Set<UnitEntry>
}

const added = ({ payer, units }: UnitEntry): Units =>
  payer === 'goal' ? units : -units

function positionOf(
  { positions }: Restated,
  { goalId, isin }: Pick<Position, 'goalId' | 'isin'>
): Position {
  const known = positions.find(
    own => own.goalId === goalId && own.isin === isin
  )
  if (known) return known
  const empty = { believed: 0n, right: 0n, keepsCost: false, accrued: 0n }
  positions.push({ goalId, isin, ...empty })
  return positions.at(-1)!
}

/** The same share of the right holding as this is of the believed one. */
const inProportion = (figure: bigint, { believed, right }: Position): bigint =>
  believed === right ? figure : (figure * right) / believed

/** Applies an entry with the units and the amount that it should have had. */
function take(
  walk: Walk,
  entry: UnitEntry,
  units: Units,
  amount: Money = entry.amount
): void {
  const position = positionOf(walk, entry)
  position.believed += added(entry)
  position.right += added({ ...entry, units })
  walk.taken.add(entry)
  if (units === entry.units && amount === entry.amount) return
  if (entry.payer === 'goal') position.keepsCost = true
  walk.restatements.push({
    ...entry,
    units: units - entry.units,
    amount: amount - entry.amount,
  })
}

/** A sale for an amount changes its units. One of everything changes its amount. */
function takeSale(walk: Walk, sale: UnitEntry, day: MendedDay): void {
  const { believed, right } = positionOf(walk, sale)
  const { price } = day.right.get(sale.isin)!
  const wasRight = price === day.believed.get(sale.isin)!.price
  if (wasRight && believed === right) return take(walk, sale, sale.units)
  const units = wasRight ? sale.units : unitsToRaise(sale.amount, price)
  if (sale.units === believed || units > right)
    take(walk, sale, right, worth(right, price))
  else take(walk, sale, units)
}

/** A merger and a move each give units up in one entry and get them in another. */
function takePair(walk: Walk, entry: UnitEntry): void {
  const isMove = entry.payer === 'transit' || entry.payee === 'transit'
  const other = walk.entries.find(
    each =>
      !walk.taken.has(each) &&
      each.date === entry.date &&
      each.payer === entry.payee &&
      each.payee === entry.payer &&
      (isMove
        ? each.isin === entry.isin && each.units === entry.units
        : each.goalId === entry.goalId && each.kind === 'merged_in')
  )!
  const [from, to] = entry.payee === 'goal' ? [entry, other] : [other, entry]
  const source = { ...positionOf(walk, from) }
  take(walk, from, inProportion(from.units, source))
  take(walk, to, inProportion(to.units, source))
}

function takeEntry(walk: Walk, entry: UnitEntry, day?: MendedDay): void {
  const position = positionOf(walk, entry)
  const [believed, right] = [day?.believed, day?.right].map(quotes =>
    quotes?.get(entry.isin)
  )
  if (entry.kind === 'sell') return takeSale(walk, entry, day!)
  if (entry.kind === 'buy') {
    const wasRight = right!.price === believed!.price
    const { amount, units } = entry
    take(walk, entry, wasRight ? units : unitsBought(amount, right!.price))
  } else if (entry.kind === 'split') {
    take(walk, entry, inProportion(entry.units, position))
  } else if (entry.kind === 'redemption') {
    const amount = inProportion(entry.amount, position) * right!.rate
    take(walk, entry, position.right, divideRounded(amount, believed!.rate))
  } else {
    takePair(walk, entry)
  }
}

/** Gives each goal what the split should have, in place of what it did. */
function takeLateSplit(walk: Walk, mend: Mend & { kind: 'split' }): void {
  for (const position of walk.positions) {
    const { goalId, isin, right } = position
    if (isin !== mend.code) continue
    const booked = walk.entries.filter(
      entry =>
        entry.kind === 'split' &&
        entry.date === mend.appliedOn &&
        entry.goalId === goalId &&
        entry.isin === isin
    )
    const units = unitsAfter(right, mend) - right - sumBy(booked, added)
    for (const entry of booked) take(walk, entry, entry.units)
    if (units === 0n) continue
    position.right += units
    position.keepsCost = true
    walk.issued += units
    const date = mend.appliedOn
    walk.restatements.push({ id: null, goalId, date, isin, units, amount: 0n })
  }
}

function accrueDifference({ positions }: Walk, day: MendedDay): void {
  for (const position of positions) {
    const { isin, believed, right } = position
    const [was, is] = [day.believed.get(isin), day.right.get(isin)]
    if (!was || !is || (believed === right && was.price === is.price)) continue
    const more = worth(right, is.price) - worth(believed, was.price)
    position.accrued += more * day.feeRate
  }
}

/**
 * Lives one client's days again with the right figure, and tells how her trades,
 * units and fee would differ. Each trade keeps its day and its purpose.
 * `entries` are all of hers since the first of `days`, in order.
 */
export function restate(
  mend: Mend,
  days: readonly MendedDay[],
  entries: readonly UnitEntry[],
  holdingsNow: readonly (Pick<Holding, 'isin' | 'units'> & { goalId: string })[]
): Restated {
  const walk: Walk = {
    positions: [],
    restatements: [],
    issued: 0n,
    entries,
    taken: new Set(),
  }
  for (const holding of holdingsNow)
    positionOf(walk, holding).believed = holding.units
  for (const entry of entries) positionOf(walk, entry).believed -= added(entry)
  for (const position of walk.positions) position.right = position.believed

  const byDay = Map.groupBy(entries, entry => entry.date)
  for (const day of days) {
    if (mend.kind === 'split' && mend.appliedOn === day.day)
      takeLateSplit(walk, mend)
    for (const entry of byDay.get(day.day) ?? [])
      if (!walk.taken.has(entry)) takeEntry(walk, entry, day)
    accrueDifference(walk, day)
  }
  // Only a move can be later than the last run.
  for (const entry of entries) if (!walk.taken.has(entry)) takePair(walk, entry)
  return walk
}
