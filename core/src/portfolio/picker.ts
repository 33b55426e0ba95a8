import { WHOLE } from '../money/amounts.ts'
import { descending, sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import type { Family, Fund, Model, Weight } from './fund.ts'

/** Per cent in shares at risk levels 1 to 5. */
const SHARES = [20n, 35n, 50n, 70n, 90n]
/** How the shares, and the rest, divide among kinds of holding. */
const SHARE_KINDS = { us: 60n, europe: 28n, emerging: 12n }
const OTHER_KINDS = {
  government_bonds: 40n,
  corporate_bonds: 30n,
  money_market: 30n,
}

/** No sustainable money-market fund is on offer, so an ordinary one will do. */
export function fitsFamily(
  fund: Pick<Fund, 'sustainable' | 'assetClass'>,
  family: Family
): boolean {
  return (
    family === 'classic' ||
    fund.sustainable ||
    fund.assetClass === 'money_market'
  )
}

/** The cheapest approved fund of a kind that fits the family. */
export function pickFund(
  funds: readonly Fund[],
  family: Family,
  exposure: string
): Fund | undefined {
  const fits = funds
    .filter(fund => fund.approved && fund.exposure === exposure)
    .filter(fund => fitsFamily(fund, family))
    .sort(
      (a, b) =>
        descending(b.ter, a.ter) ||
        Number(a.sustainable) - Number(b.sustainable)
    )
  if (family === 'classic') return fits[0]
  return fits.find(fund => fund.sustainable) ?? fits[0]
}

/**
 * The same mix with each fund swapped for the pick of its kind, where that is
 * cheaper or the fund has lost approval. One with no successor stays.
 */
export function repick(
  funds: readonly Fund[],
  { family, weights }: Pick<Model, 'family' | 'weights'>
): Weight[] {
  const mix = new Map<string, Weight>()
  for (const { isin, weight } of weights) {
    const current = funds.find(fund => fund.isin === isin)!
    const best = pickFund(funds, family, current.exposure) ?? current
    const stays =
      current.approved && fitsFamily(current, family) && current.ter <= best.ter
    const fund = stays ? current : best
    mix.set(fund.isin, {
      isin: fund.isin,
      assetClass: fund.assetClass,
      weight: weight + (mix.get(fund.isin)?.weight ?? 0n),
    })
  }
  return [...mix.values()]
}

export function canPickAll(funds: readonly Fund[], family: Family): boolean {
  return Object.keys({ ...SHARE_KINDS, ...OTHER_KINDS }).every(kind =>
    pickFund(funds, family, kind)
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

/** Whether a mix has more in shares than the standard one two levels up. */
export function isFarTooBold(
  {
    riskLevel,
    weights,
  }: { riskLevel: number; weights: Omit<Weight, 'assetClass'>[] },
  funds: ReadonlyMap<string, Fund>
): boolean {
  const shares = sumBy(weights, ({ isin, weight }) =>
    funds.get(isin)?.assetClass === 'equity' ? weight : 0n
  )
  return shares * 100n > (SHARES[riskLevel + 1] ?? 100n) * WHOLE
}
