import { WHOLE } from '../money/amounts.ts'
import { descending } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import type { Family, Fund, Weight } from './fund.ts'

/** Per cent in shares at risk levels 1 to 5. */
const SHARES = [20n, 35n, 50n, 70n, 90n]
/** How the shares, and the rest, divide among kinds of holding. */
const SHARE_KINDS = { us: 60n, europe: 28n, emerging: 12n }
const OTHER_KINDS = {
  government_bonds: 40n,
  corporate_bonds: 30n,
  money_market: 30n,
}

/** The cheapest approved fund of a kind that fits the family. */
export function pickFund(
  funds: readonly Fund[],
  family: Family,
  exposure: string
): Fund | undefined {
  const fits = funds
    .filter(fund => fund.approved && fund.exposure === exposure)
    .sort(
      (a, b) =>
        descending(b.ter, a.ter) ||
        Number(a.sustainable) - Number(b.sustainable)
    )
  if (family === 'classic') return fits[0]
  // No sustainable money-market fund is on offer.
  return (
    fits.find(fund => fund.sustainable) ??
    fits.find(fund => fund.assetClass === 'money_market')
  )
}

export function standardMix(
  funds: readonly Fund[],
  family: Family,
  riskLevel: number
): Weight[] {
  const shares = SHARES[riskLevel - 1]!
  const kinds = [
    ...Object.entries(SHARE_KINDS).map(
      ([kind, part]) => [kind, part * shares] as const
    ),
    ...Object.entries(OTHER_KINDS).map(
      ([kind, part]) => [kind, part * (100n - shares)] as const
    ),
  ]
  const weights = split(
    WHOLE,
    kinds.map(([, part]) => part)
  )
  return kinds.map(([kind], index) => {
    const fund = pickFund(funds, family, kind)
    if (!fund) throw new RangeError(`No approved ${family} fund holds ${kind}`)
    return {
      isin: fund.isin,
      assetClass: fund.assetClass,
      weight: weights[index]!,
    }
  })
}
