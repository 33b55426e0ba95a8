import type { NamedHolding, Trade } from '@autoinvest/contract/algorithm'
import { moneyText } from '@autoinvest/core/money/amounts'
import { descending } from '@autoinvest/core/money/decimal'
import type { Order } from '@autoinvest/core/portfolio/movement'

import type { Catalogue } from '../../market/models.ts'

export function named(isin: string, { funds }: Catalogue): NamedHolding {
  const fund = funds.get(isin)
  return fund
    ? { isin, name: fund.name, exposure: fund.exposure, kind: fund.assetClass }
    : { isin, name: 'CZK', exposure: 'cash', kind: 'cash' }
}

/** Sales first, and the largest first. */
export function presentTrades(
  orders: readonly Pick<Order, 'isin' | 'side' | 'amount'>[],
  catalogue: Catalogue
): Trade[] {
  return orders
    .toSorted(
      (a, b) => b.side.localeCompare(a.side) || descending(a.amount, b.amount)
    )
    .map(({ isin, side, amount }) => ({
      ...named(isin, catalogue),
      side,
      amountCzk: moneyText(amount),
    }))
}
