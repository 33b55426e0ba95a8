import type { Share } from '../money/amounts.ts'

export const ASSET_CLASSES = ['equity', 'bond', 'money_market'] as const
export type AssetClass = (typeof ASSET_CLASSES)[number]

export const CURRENCIES = ['CZK', 'EUR', 'USD'] as const
export type Currency = (typeof CURRENCIES)[number]

export const FAMILIES = ['classic', 'sustainable'] as const
export type Family = (typeof FAMILIES)[number]

export const RISK_LEVELS = [1, 2, 3, 4, 5] as const

export interface Fund {
  isin: string
  ticker: string
  name: string
  /** The currency that it trades in. */
  currency: Currency
  /** Its own yearly cost, already inside its price. */
  ter: Share
  assetClass: AssetClass
  /** What it holds, such as `us`, `emerging` or `government_bonds`. */
  exposure: string
  sustainable: boolean
  approved: boolean
}

export interface Weight {
  isin: string
  assetClass: AssetClass
  weight: Share
}

/** An immutable version of a mix. Its weights total 100 %, in fund order. */
export interface Model {
  id: string
  family: Family
  riskLevel: number
  version: number
  weights: Weight[]
}

/** Anything dearer is a percentage that lost its sign, such as 0.07. */
export const MAX_TER: Share = 30_000n
