import type { MixPart } from '@autoinvest/contract/dashboard'
import { type Kind, KINDS, wholePercents } from '@autoinvest/core/advice/mix'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import type { Book } from '@autoinvest/core/portfolio/book'
import { holdingValue } from '@autoinvest/core/portfolio/valuation'

import type { LiveMarket } from '../../market/live.ts'

/** What these books hold, by kind. The parts add up to their value. */
export function mixOf(books: Book[], market: LiveMarket): MixPart[] {
  const sums = new Map<Kind, Money>(KINDS.map(kind => [kind, 0n]))
  const add = (kind: Kind, amount: Money): void =>
    void sums.set(kind, sums.get(kind)! + amount)
  for (const book of books) {
    const quotes = market.quotesFor(book)
    add('cash', book.cash)
    for (const holding of book.holdings) {
      const { assetClass } = market.funds.get(holding.isin)!
      add(assetClass, holdingValue(holding, quotes))
    }
  }
  const parts = [...sums].filter(([, value]) => value !== 0n)
  const percents = wholePercents(parts.map(([, value]) => Number(value)))
  return parts.map(([kind, value], at) => ({
    kind,
    valueCzk: moneyText(value),
    percent: percents[at]!,
  }))
}
