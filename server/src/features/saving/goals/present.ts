import type { Goal, GoalDetail, Projection } from '@autoinvest/contract/goals'
import { estimated } from '@autoinvest/core/advice/goal'
import { tenthsText } from '@autoinvest/core/advice/mix'
import { monthlyTotal } from '@autoinvest/core/advice/payments'
import type { Plan, Terms } from '@autoinvest/core/advice/plan'
import { trackOf } from '@autoinvest/core/advice/track'
import {
  costPerUnit,
  type Money,
  moneyText,
  shareOf,
  shareText,
  unitsText,
} from '@autoinvest/core/money/amounts'
import {
  available,
  type Book,
  isClosing,
} from '@autoinvest/core/portfolio/book'
import type { Weight } from '@autoinvest/core/portfolio/fund'
import { goalValue, holdingValue } from '@autoinvest/core/portfolio/valuation'
import { isInDip, isLocked } from '@autoinvest/core/dip/lock'

import type { LiveMarket } from '../../market/live.ts'
import { modelFor, wishOf } from './choose.ts'
import type { Expectation } from './expected.ts'
import type { StoredGoal } from './store.ts'

export const czk = (crowns: number): string => moneyText(estimated(crowns))

const czkOrNull = (amount: Money | null): string | null =>
  amount === null ? null : moneyText(amount)

export function presentProjection({
  outlook,
  middleToday,
  chance,
}: Plan): Projection {
  return {
    months: Math.round(outlook.month),
    paidInCzk: czk(outlook.paidIn),
    lowCzk: czk(outlook.low),
    middleCzk: czk(outlook.middle),
    highCzk: czk(outlook.high),
    middleTodayCzk: middleToday === null ? null : czk(middleToday),
    chance: chance?.toString() ?? null,
  }
}

export function presentWeights(weights: Weight[]): GoalDetail['target'] {
  return weights.map(line => ({ ...line, weight: shareText(line.weight) }))
}

export function presentGoal(
  goal: StoredGoal,
  book: Book,
  { payments, missed }: Expectation,
  { market, terms }: { market: LiveMarket; terms: Terms }
): Goal {
  const quotes = market.quotesFor(book)
  const value = goalValue(book, quotes)
  const model = modelFor(goal, market)
  const closing = isClosing(book)
  return {
    id: goal.id,
    userId: goal.userId,
    name: goal.name,
    type: goal.type,
    targetAmount: czkOrNull(goal.targetAmount),
    targetDate: goal.targetDate,
    riskLevel: goal.riskLevel,
    family: goal.family,
    brake: goal.brake,
    landing: goal.landing,
    crownShare: tenthsText(goal.crownTenths),
    dip: isInDip(goal),
    dipId: goal.dipId,
    locked: isLocked(goal, market.day),
    modelId: model.id,
    status: goal.status,
    variableSymbol: goal.kycStatus === 'approved' ? goal.variableSymbol : null,
    createdAt: goal.createdAt.toISOString(),
    valueCzk: moneyText(value),
    availableCzk: moneyText(available(book, quotes)),
    expected: {
      regular: payments.regular.map(({ amount, ...dates }) => ({
        ...dates,
        amountCzk: czk(amount),
      })),
      onTheWayCzk: czk(payments.onTheWay),
    },
    monthlyCzk: czk(monthlyTotal(payments.regular)),
    missedStandingOrders: missed.map(({ amount, ...order }) => ({
      ...order,
      amountCzk: moneyText(amount),
    })),
    plannedMonthlyCzk: czkOrNull(goal.plannedMonthly),
    plannedInitialCzk: czkOrNull(goal.plannedInitial),
    plannedOn: goal.plannedMonthly === null ? null : goal.plannedOn,
    track:
      closing || goal.status === 'closed'
        ? null
        : trackOf(wishOf(goal, value, payments), model, terms),
    closing,
  }
}

export function presentHoldings(
  book: Book,
  target: Weight[],
  market: LiveMarket
): GoalDetail['holdings'] {
  const held = new Map(book.holdings.map(holding => [holding.isin, holding]))
  if (held.size === 0) return []
  const quotes = market.quotesFor(book)
  const total = goalValue(book, quotes)
  const aims = new Map(target.map(({ isin, weight }) => [isin, weight]))
  return [...new Set([...aims.keys(), ...held.keys()])].map(isin => {
    const holding = held.get(isin)
    const { cost = 0n, units = 0n } = holding ?? {}
    const value = holding ? holdingValue(holding, quotes) : 0n
    const { id: fundId, assetClass } = market.funds.get(isin)!
    return {
      fundId,
      isin,
      assetClass,
      avgCostCzk: moneyText(costPerUnit(cost, units)),
      units: unitsText(units),
      valueCzk: moneyText(value),
      weight: shareText(shareOf(value, total)),
      targetWeight: shareText(aims.get(isin) ?? 0n),
    }
  })
}
