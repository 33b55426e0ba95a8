import type { Day } from '../calendar/days.ts'
import type { Money } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import {
  type Lot,
  type LotEntry,
  lotsFrom,
  passesTimeTest,
  pileOf,
  type SoldLot,
} from './lots.ts'
import { soldIn } from './year.ts'

/** Where a client stands in a tax year: all that decides the tax on her next sales. */
export interface TaxPosition {
  year: number
  /** Her lots, as the purchases that would make them. */
  held: LotEntry[]
  /** Her sales with us in this year. */
  sold: SoldLot[]
  /** The proceeds at other brokers that she has told us of. */
  elsewhere: Money
}

/** Lots that are exempt already count as one, so a long history makes no sale slower to try. */
function mergeExempt(lots: Lot[], today: Day): Lot[] {
  const exempt = lots.filter(lot => passesTimeTest({ ...lot, soldOn: today }))
  if (exempt.length === 0) return lots
  const merged = {
    boughtOn: exempt.at(-1)!.boughtOn,
    units: sumBy(exempt, lot => lot.units),
    cost: sumBy(exempt, lot => lot.cost),
  }
  return [merged, ...lots.slice(exempt.length)]
}

export function positionFrom(
  entries: readonly LotEntry[],
  { today, year, elsewhere }: { today: Day; year: number; elsewhere: Money }
): TaxPosition {
  const { lots, sold } = lotsFrom(entries)
  const held = [...lots].flatMap(([key, owned]) =>
    mergeExempt(owned, today).map(({ boughtOn, units, cost }): LotEntry => {
      return {
        kind: 'buy',
        ...pileOf(key),
        date: boughtOn,
        units,
        amount: cost,
      }
    })
  )
  return { year, held, sold: soldIn(sold, year), elsewhere }
}

/** The lots that the sales among these further entries would take. */
export const soldBy = (
  { held }: TaxPosition,
  entries: readonly LotEntry[]
): SoldLot[] => lotsFrom([...held, ...entries]).sold
