import { type Share, WHOLE } from '../money/amounts.ts'
import { sumBy } from '../money/decimal.ts'
import { split } from '../money/split.ts'
import { ASSET_CLASSES, type Weight } from '../portfolio/fund.ts'
import type { Assumptions } from './assumptions.ts'

export const KINDS = [...ASSET_CLASSES, 'cash'] as const
export type Kind = (typeof KINDS)[number]

export const fractionOf = (share: Share): number =>
  Number(share) / Number(WHOLE)

/** A fraction such as 0.8 in tenths; null unless it is whole tenths from 0 to 1. */
export function tenthsOf(fraction: string | number): number | null {
  if (!/^\d*\.?\d+$/.test(String(fraction))) return null
  const tenths = Math.round(Number(fraction) * 10)
  // A caller's own arithmetic may have left 0.30000000000000004.
  const isWhole = Math.abs(Number(fraction) * 10 - tenths) < 1e-9
  return isWhole && tenths <= 10 ? tenths : null
}

export const tenthsText = (tenths: number): string => String(tenths / 10)

/** Whatever the funds leave of the whole is cash. */
export function weightOf(funds: Weight[], kind: Kind): Share {
  return kind === 'cash'
    ? WHOLE - sumBy(funds, fund => fund.weight)
    : sumBy(funds, fund => (fund.assetClass === kind ? fund.weight : 0n))
}

export const sharesIn = (funds: Weight[]): number =>
  fractionOf(weightOf(funds, 'equity'))

/** Where each of 100 crowns goes. The parts sum to exactly 100. */
export function partsOfHundred(funds: Weight[]): Record<Kind, number> {
  const parts = split(
    100n,
    KINDS.map(kind => weightOf(funds, kind))
  )
  return Object.fromEntries(
    KINDS.map((kind, index) => [kind, Number(parts[index])])
  ) as Record<Kind, number>
}

/** Any amounts or fractions as whole percents that sum to 100, unless all are 0. */
export function wholePercents(parts: readonly number[]): number[] {
  const weights = parts.map(part => BigInt(Math.round(Math.max(0, part) * 1e6)))
  return weights.some(weight => weight > 0n)
    ? split(100n, weights).map(Number)
    : parts.map(() => 0)
}

/** The fraction that a very bad year could take. It trusts in no brake. */
export function badYearShare(funds: Weight[], assumed: Assumptions): number {
  const shares = sharesIn(funds)
  const rest = 1 - shares - fractionOf(weightOf(funds, 'cash'))
  const loss = shares * assumed.sharesBadYear + rest * assumed.restBadYear
  return Math.round(loss * 10_000) / 10_000
}

const WORDS = {
  cs: {
    opening: 'Z každých 100 Kč',
    and: ' a ',
    equity: 'vložíme # do tisíců firem po celém světě',
    bond: '# půjčíme státům a firmám',
    money_market: '# uložíme na úrok v eurech',
    cash: '# necháme stranou v korunách',
    onlyCrowns: 'Všechny peníze necháme stranou v korunách.',
  },
  en: {
    opening: 'Of every 100 Kč, we',
    and: ' and ',
    equity: 'put # into thousands of companies around the world',
    bond: 'lend # to states and firms',
    money_market: 'keep # in euros that earn interest',
    cash: 'set # aside in plain crowns',
    onlyCrowns: 'We keep all of the money in plain crowns.',
  },
}

/** The mix as one sentence, the same in the API and in the app. */
export function mixInWords(
  parts: Record<Kind, number>,
  language: keyof typeof WORDS
): string {
  const words = WORDS[language]
  if (parts.cash === 100) return words.onlyCrowns
  const clauses = KINDS.filter(kind => parts[kind] > 0).map(kind =>
    words[kind].replace('#', `${parts[kind]} Kč`)
  )
  const list = [clauses.slice(0, -1).join(', '), clauses.at(-1)]
  return `${words.opening} ${list.filter(Boolean).join(words.and)}.`.replaceAll(
    ' Kč',
    '\u00a0Kč'
  )
}
