import type {
  StaffFund,
  StatedWeights,
} from '@autoinvest/contract/staff-market'
import { parseShare } from '@autoinvest/core/money/amounts'
import { formatScaled } from '@autoinvest/core/money/decimal'

export type Funds = ReadonlyMap<string, StaffFund>

/** A fraction as an exact number of per cent: `0.125` is `12.5`. */
export const percentText = (fraction: string): string =>
  formatScaled(parseShare(fraction), 4, 0)

/** The weighted mean of some figure of each fund. */
export function weighted(
  weights: StatedWeights,
  funds: Funds,
  figure: (fund: StaffFund) => number
): number {
  return weights.reduce((sum, { isin, weight }) => {
    const fund = funds.get(isin)
    return sum + (fund ? Number(weight) * figure(fund) : 0)
  }, 0)
}
