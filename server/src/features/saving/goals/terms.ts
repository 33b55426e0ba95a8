import {
  asNumbers,
  asStated,
  type StatedAssumptions,
} from '@autoinvest/contract/assumptions'
import { DEFAULT_ASSUMPTIONS } from '@autoinvest/core/advice/assumptions'
import { fractionOf } from '@autoinvest/core/advice/mix'
import type { Terms } from '@autoinvest/core/advice/plan'
import { rateOn } from '@autoinvest/core/portfolio/interest'

import { type Context, remembered } from '../../../context.ts'
import { readSetting, type Setting } from '../../../db/settings.ts'
import { comingFees } from '../../market/coming-fees.ts'
import { type LiveMarket, liveMarket } from '../../market/live.ts'

export const ASSUMPTIONS: Setting<StatedAssumptions> = {
  key: 'assumptions',
  initial: asStated(DEFAULT_ASSUMPTIONS),
}

export async function currentTerms(
  ctx: Context
): Promise<{ market: LiveMarket; terms: Terms }> {
  const market = await liveMarket(ctx)
  const stated = await remembered(ctx, ASSUMPTIONS.key, ({ db }) =>
    readSetting(db, ASSUMPTIONS)
  )
  const coming = await remembered(ctx, 'comingFees', comingFees)
  const terms = {
    today: market.day,
    // A plan looks years ahead, so a rise counts as soon as it is announced.
    feeRate: Math.max(
      fractionOf(market.feeRate),
      ...coming.map(({ rate }) => Number(rate))
    ),
    interestRate: fractionOf(rateOn(market.interestRates, market.day)),
    assumptions: asNumbers(stated),
    fundCosts: new Map(
      [...market.funds.values()].map(fund => [fund.isin, fund.ter])
    ),
  }
  return { market, terms }
}
