import { setImmediate as breathe } from 'node:timers/promises'

import type { DryRun } from '@autoinvest/contract/staff-market'
import { tradeDay } from '@autoinvest/core/calendar/working-days'
import {
  type Money,
  moneyText,
  parseShare,
} from '@autoinvest/core/money/amounts'
import { noChanges } from '@autoinvest/core/portfolio/book'
import type { Model } from '@autoinvest/core/portfolio/fund'
import { rehearseRebalance } from '@autoinvest/core/portfolio/rehearsal'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import { loadBooks } from '../../books/load.ts'
import { DRIFT_THRESHOLD } from '../../market/trading.ts'
import { type LiveMarket, liveMarket } from '../../market/live.ts'
import {
  checkModel,
  hasSameWeights,
  type ModelDraft,
} from '../../market/publish.ts'
import { targetsOn } from '../../market/targets.ts'

/** Goals in one request, and in one stretch of it that nothing else can interrupt. */
const RANGE = 4000
const BATCH = 200

/** The model in force stands for a draft that equals it, since nothing would change. */
function asModel(draft: ModelDraft, { models, funds }: LiveMarket): Model {
  const inForce = models.find(
    model =>
      model.family === draft.family && model.riskLevel === draft.riskLevel
  )
  if (inForce && hasSameWeights(inForce, draft)) return inForce
  const weights = draft.weights.map(part => ({
    ...part,
    assetClass: funds.get(part.isin)!.assetClass,
  }))
  return { ...draft, id: 'draft', version: 0, weights }
}

/** What publishing would trade in the next range of goals. It locks and stores nothing. */
export async function dryRunRange(
  ctx: Context,
  draft: ModelDraft,
  cursor: string | null,
  range: number = RANGE
): Promise<DryRun> {
  const market = await liveMarket(ctx)
  checkModel(draft, market.funds)
  const targetFor = targetsOn(
    market.day,
    [asModel(draft, market)],
    market.brake.steps
  )
  const threshold = parseShare(await readSetting(ctx.db, DRIFT_THRESHOLD))
  const tradeOn = tradeDay(ctx.clock.now())
  const rows = await ctx.db
    .selectFrom('goals')
    .select('id')
    .where('family', '=', draft.family)
    .where('riskLevel', '=', draft.riskLevel)
    .where('status', '=', 'active')
    .$if(cursor !== null, query => query.where('id', '>', cursor))
    .orderBy('id')
    .limit(range)
    .execute()

  const traded = new Map<string, { sell: Money; buy: Money }>()
  let affected = 0
  for (let start = 0; start < rows.length; start += BATCH) {
    const goalIds = rows.slice(start, start + BATCH).map(row => row.id)
    for (const goal of await loadBooks(ctx, { goalIds })) {
      // Its saver may have left this model since the range was listed.
      if (goal.family !== draft.family || goal.riskLevel !== draft.riskLevel)
        continue
      const desk = {
        day: market.day,
        tradeOn,
        quotes: market.quotesFor(goal.book),
        target: targetFor(goal),
        changes: noChanges(),
        newId: () => '',
      }
      const orders = rehearseRebalance(goal.book, desk, threshold)?.orders ?? []
      if (orders.length > 0) affected += 1
      for (const { isin, side, amount } of orders) {
        const sums = traded.get(isin) ?? { sell: 0n, buy: 0n }
        sums[side] += amount
        traded.set(isin, sums)
      }
    }
    await breathe()
  }
  return {
    goals: rows.length,
    affected,
    funds: [...traded].map(([isin, { sell, buy }]) => ({
      isin,
      soldCzk: moneyText(sell),
      boughtCzk: moneyText(buy),
    })),
    nextCursor: rows[range - 1]?.id ?? null,
  }
}
