import { type Money, moneyText, type Share, WHOLE } from '../money/amounts.ts'
import { divideRounded } from '../money/decimal.ts'

/** A fee or interest that has built up since it was last settled. */
export interface Accrual {
  /** Unrounded, in `1 / (365 × 1,000,000)` of a haléř, `carried` included. */
  exact: bigint
  /** What the last settling left over, on the same scale. */
  carried: bigint
  /** The sum of each day's amount that it was counted on. */
  valueDays: Money
  days: number
}

export const ACCRUAL_PER_HALER: bigint = 365n * WHOLE

export function newAccrual(carried: bigint = 0n): Accrual {
  return { exact: carried, carried, valueDays: 0n, days: 0 }
}

export function accrue(
  accrual: Accrual,
  amount: Money,
  yearlyRate: Share
): void {
  if (amount === 0n) return
  accrual.exact += amount * yearlyRate
  accrual.valueDays += amount
  accrual.days += 1
}

export function feeDue(accrual: Accrual): Money {
  return accrual.exact / ACCRUAL_PER_HALER
}

/** What was carried over, for a working. Nothing if it is only a fraction of a haléř. */
export function carriedOver({ carried }: Accrual): { carried?: string } {
  const amount = carried / ACCRUAL_PER_HALER
  return amount === 0n ? {} : { carried: moneyText(amount) }
}

/** The average value and the average rate that explain a charge or a credit. */
export function feeBasis({ exact, carried, valueDays, days }: Accrual): {
  averageValue: Money
  rate: Share
} {
  if (days === 0) return { averageValue: 0n, rate: 0n }
  return {
    averageValue: divideRounded(valueDays, BigInt(days)),
    rate: divideRounded(exact - carried, valueDays),
  }
}
