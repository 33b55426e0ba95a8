import { type FeeInformation, feeInformation } from '@autoinvest/contract/fees'
import {
  crowns,
  moneyText,
  type Share,
  shareText,
  WHOLE,
} from '@autoinvest/core/money/amounts'
import { divideRounded, sumBy } from '@autoinvest/core/money/decimal'

import type { Context } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { comingFees } from '../../market/coming-fees.ts'
import { liveMarket } from '../../market/live.ts'

const EXAMPLE = crowns(10_000)

const yearOf = (rate: Share): bigint => divideRounded(EXAMPLE * rate, WHOLE)

async function readFees(ctx: Context): Promise<FeeInformation> {
  const { feeRate, models, funds } = await liveMarket(ctx)
  const comingRates = await comingFees(ctx)
  const costs = models
    .map(({ weights }) =>
      divideRounded(
        sumBy(weights, ({ isin, weight }) => weight * funds.get(isin)!.ter),
        WHOLE
      )
    )
    .sort((a, b) => Number(a - b))
  const [lowest, highest] = [costs[0] ?? 0n, costs.at(-1) ?? 0n]
  return {
    annualFeeRate: shareText(feeRate),
    nextRate: comingRates[0] ?? null,
    comingRates,
    fundCosts: { lowest: shareText(lowest), highest: shareText(highest) },
    example: {
      investedCzk: moneyText(EXAMPLE),
      feeCzk: moneyText(yearOf(feeRate)),
      fundCostsCzk: moneyText(yearOf(highest)),
      totalCzk: moneyText(yearOf(feeRate) + yearOf(highest)),
    },
  }
}

export const feeRoutes: Routes = (api, ctx) => {
  api.get(
    '/fees',
    {
      config: { public: true },
      schema: {
        summary: "Our fee, and the funds' own costs",
        response: { 200: feeInformation },
      },
    },
    () => readFees(ctx)
  )
}
