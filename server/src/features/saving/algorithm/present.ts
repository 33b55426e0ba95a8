import type { NamedHolding, Trade } from '@autoinvest/contract/algorithm'
import { moneyText } from '@autoinvest/core/money/amounts'
import { descending } from '@autoinvest/core/money/decimal'
import type { Order } from '@autoinvest/core/portfolio/movement'
import type { Line } from '@autoinvest/core/portfolio/planner'

import type { Catalogue } from '../../market/models.ts'

export function named(isin: Line['isin'], { funds }: Catalogue): NamedHolding {
  if (isin === null)
    return { isin: 'CASH', name: 'CZK', exposure: 'cash', kind: 'cash' }
  const { name, exposure, assetClass } = funds.get(isin)!
  return { isin, name, exposure, kind: assetClass }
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
