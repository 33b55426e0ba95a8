import type { Day } from '../calendar/days.ts'
import type { Entry } from '../ledger/entry.ts'
import type { Money, Units } from '../money/amounts.ts'
import { abs, divideRounded, min, sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'

/** What is left of one purchase. */
export interface Lot {
  boughtOn: Day
  units: Units
  cost: Money
}

/** A client's lots by `keyOf`, oldest first, whichever goal bought them. */
export type Lots = Map<string, Lot[]>

/** Lots that are sold in one order: a fund's, with each DIP contract's apart. */
export interface Pile {
  isin: string
  dipId?: string
}

const keyOf = ({ isin, dipId }: Pile): string =>
  dipId ? `${isin} ${dipId}` : isin

export function pileOf(key: string): Pile {
  const [isin, dipId] = key.split(' ')
  return { isin: isin!, dipId }
}

export interface Sale extends Pile {
  date: Day
  units: Units
  amount: Money
}

/** The part of a sale that came out of one lot. */
export interface SoldLot extends Lot {
  isin: string
  soldOn: Day
  proceeds: Money
}

export type LotEntry = Omit<Entry, 'movementId' | 'payer' | 'payee'>

const TIME_TEST_YEARS = 3

/** The time test: held for three years and at least a day. */
export function passesTimeTest({
  boughtOn,
  soldOn,
}: Pick<SoldLot, 'boughtOn' | 'soldOn'>): boolean {
  // As text, a 29 February that does not exist still sorts before 1 March.
  const year = Number(boughtOn.slice(0, 4)) + TIME_TEST_YEARS
  return soldOn > `${year}${boughtOn.slice(4)}`
}

function takeOldest(lots: Lots, key: string, wanted: Units): Lot[] {
  const owned = lots.get(key) ?? []
  const taken: Lot[] = []
  for (let left = wanted; left > 0n;) {
    const lot = owned[0]
    if (!lot) throw new RangeError(`More ${key} was sold than bought`)
    const units = min(left, lot.units)
    const cost =
      units === lot.units
        ? lot.cost
        : divideRounded(lot.cost * units, lot.units)
    taken.push({ boughtOn: lot.boughtOn, units, cost })
    lot.units -= units
    lot.cost -= cost
    left -= units
    if (lot.units === 0n) owned.shift()
  }
  return taken
}

/** Takes a sale out of the oldest lots. The parts' proceeds sum to its amount. */
function sellOldestFirst(lots: Lots, sale: Sale): SoldLot[] {
  const { isin, date } = sale
  const taken = takeOldest(lots, keyOf(sale), sale.units)
  if (taken.length === 0) return []
  const proceeds = split(
    sale.amount,
    taken.map(lot => lot.units)
  )
  return taken.map(({ boughtOn, units, cost }, index) => ({
    boughtOn,
    units,
    cost,
    isin,
    soldOn: date,
    proceeds: proceeds[index]!,
  }))
}

/** Dates and costs stay; `added` is negative for a reverse split. */
function splitLots(owned: Lot[], added: Units): void {
  const parts = split(
    abs(added),
    owned.map(lot => lot.units)
  )
  owned.forEach((lot, index) => {
    lot.units += added < 0n ? -parts[index]! : parts[index]!
  })
}

/** The lots of a merged fund become so many units of another, with their dates and costs. */
function mergeLots(owned: Lot[], merged: Lot[], units: Units): void {
  splitLots(merged, units - sumBy(merged, lot => lot.units))
  owned.push(...merged)
  owned.sort((a, b) => a.boughtOn.localeCompare(b.boughtOn))
}

const RANKS: Partial<Record<LotEntry['kind'], number>> = {
  split: 2,
  merged_out: 1,
  merged_in: 1,
}

/** One goal may trade at the new scale before another's split or merger is booked. */
function splitsFirst(a: LotEntry, b: LotEntry): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1
  return (RANKS[b.kind] ?? 0) - (RANKS[a.kind] ?? 0)
}

/** Derives the lots, held and sold, from all of one client's entries in ledger order. */
export function lotsFrom(entries: readonly LotEntry[]): {
  lots: Lots
  sold: SoldLot[]
} {
  const lots: Lots = new Map()
  const sold: SoldLot[] = []
  let merged: Lot[] = []
  for (const { kind, isin, date, units, amount, dipId } of [...entries].sort(
    splitsFirst
  )) {
    if (isin === null || units === 0n) continue
    const key = keyOf({ isin, dipId })
    const owned = lots.get(key) ?? []
    lots.set(key, owned)
    if (kind === 'buy') owned.push({ boughtOn: date, units, cost: amount })
    if (kind === 'split') splitLots(owned, units)
    if (kind === 'merged_out') merged = takeOldest(lots, key, units)
    if (kind === 'merged_in') mergeLots(owned, merged, units)
    if (kind === 'sell' || kind === 'redemption')
      sold.push(...sellOldestFirst(lots, { isin, dipId, date, units, amount }))
  }
  return { lots, sold }
}

/** What these sales would take, leaving the lots as they are. */
export function wouldSell(lots: Lots, sales: readonly Sale[]): SoldLot[] {
  const copy: Lots = new Map(
    sales
      .map(keyOf)
      .map(key => [key, (lots.get(key) ?? []).map(lot => ({ ...lot }))])
  )
  return sales.flatMap(sale => sellOldestFirst(copy, sale))
}
