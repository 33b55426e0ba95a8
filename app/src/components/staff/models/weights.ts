import type {
  StaffFund,
  StatedWeights,
} from '@autoinvest/contract/staff-market'

export type Funds = ReadonlyMap<string, StaffFund>

export const sharesOf = (fund: StaffFund): number =>
  Number(fund.assetClass === 'equity')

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
