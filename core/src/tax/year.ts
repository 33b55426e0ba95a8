import { crowns, type Money } from '../money/amounts.ts'
import { max, sumBy } from '../money/decimal.ts'
import { passesTimeTest, type SoldLot } from './lots.ts'

/** A year's sales are exempt up to this sum, and lose the exemption whole above it. */
export const PROCEEDS_LIMIT: Money = crowns(100_000)

export interface Outcome {
  proceeds: Money
  cost: Money
  gain: Money
}

export interface TaxYear {
  /** Every sale counts towards the limit, also one that is exempt by time. */
  all: Outcome
  /** Held for more than three years. */
  exempt: Outcome
  recent: Outcome
  withinLimit: boolean
  /** Losses offset gains within the year, but never below nothing. */
  taxableGain: Money
}

export function outcomeOf(sold: readonly SoldLot[]): Outcome {
  const proceeds = sumBy(sold, lot => lot.proceeds)
  const cost = sumBy(sold, lot => lot.cost)
  return { proceeds, cost, gain: proceeds - cost }
}

export function soldIn(sold: readonly SoldLot[], year: number): SoldLot[] {
  return sold.filter(lot => lot.soldOn.startsWith(`${year}-`))
}

/** Sums one year's sales. Proceeds `elsewhere` count only towards the limit. */
export function taxYear(
  sold: readonly SoldLot[],
  elsewhere: Money = 0n
): TaxYear {
  const all = outcomeOf(sold)
  const recent = outcomeOf(sold.filter(lot => !passesTimeTest(lot)))
  const withinLimit = all.proceeds + elsewhere <= PROCEEDS_LIMIT
  return {
    all,
    exempt: outcomeOf(sold.filter(passesTimeTest)),
    recent,
    withinLimit,
    taxableGain: withinLimit ? 0n : max(0n, recent.gain),
  }
}
