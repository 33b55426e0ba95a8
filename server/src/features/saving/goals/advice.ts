import { asStated } from '@autoinvest/contract/assumptions'
import type {
  draftGoal,
  GoalChoices,
  GoalPreview,
} from '@autoinvest/contract/goal-advice'
import { adviseCrowns } from '@autoinvest/core/advice/crowns'
import { fixesOf } from '@autoinvest/core/advice/fixes'
import { inCrowns } from '@autoinvest/core/advice/goal'
import { mixInWords, tenthsText } from '@autoinvest/core/advice/mix'
import { NO_PAYMENTS } from '@autoinvest/core/advice/payments'
import { planOf } from '@autoinvest/core/advice/plan'
import { recommend, warningsFor } from '@autoinvest/core/advice/recommendation'
import { shareText } from '@autoinvest/core/money/amounts'
import type * as z from 'zod'

import type { Context } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'
import { readSaver, requireSaver } from '../questionnaire/saver.ts'
import { choose, modelFor, startingChoices, wishOf } from './choose.ts'
import { czk, presentProjection, presentWeights } from './present.ts'
import { currentTerms } from './terms.ts'

export async function previewGoal(
  ctx: Context,
  { userId, locale }: Caller,
  draft: z.output<typeof draftGoal>
): Promise<GoalPreview> {
  const saver = await requireSaver(ctx.db, userId)
  const { market, terms } = await currentTerms(ctx)
  const goal = choose(startingChoices(saver, market), draft, saver, market)
  const wish = {
    ...wishOf(goal, draft.initialCzk ?? 0n, NO_PAYMENTS),
    monthly: inCrowns(draft.monthlyCzk ?? 0n),
  }
  const model = modelFor(goal, market)
  const plan = planOf(wish, model, terms)
  const fixes = fixesOf(wish, model, terms)
  const { cost } = plan
  const crowns = adviseCrowns(goal, model, saver.bearableFall, terms)
  return {
    riskLevel: goal.riskLevel,
    family: goal.family,
    allocation: presentWeights(plan.target.funds),
    crownShare: tenthsText(goal.crownTenths),
    summary: mixInWords(plan.parts, locale),
    partsOfHundred: plan.parts,
    projection: presentProjection(plan),
    badYearShare: String(plan.badYearShare),
    fixes: fixes && {
      monthlyCzk: fixes.monthly === null ? null : czk(fixes.monthly),
      targetDate: fixes.targetDate,
      targetAmount:
        fixes.targetAmount === null ? null : czk(fixes.targetAmount),
    },
    cost: {
      firstYearFeeCzk: czk(cost.firstYearFee),
      firstYearFundsCzk: czk(cost.firstYearFunds),
      totalCzk: czk(cost.totalFee + cost.totalFunds),
    },
    recommendation: {
      ...recommend(goal, saver, market.models, terms.today),
      crownShare: tenthsText(crowns.advised),
      crownReason: crowns.reason,
      leastCrownShare: tenthsText(crowns.least),
    },
    warnings: warningsFor(goal, saver, terms.today),
  }
}

export async function readChoices(
  ctx: Context,
  userId: string
): Promise<GoalChoices> {
  const { market, terms } = await currentTerms(ctx)
  const saver = await readSaver(ctx.db, userId)
  return {
    today: terms.today,
    saver: saver && { ...saver, bearableFall: String(saver.bearableFall) },
    feeRate: String(terms.feeRate),
    interestRate: String(terms.interestRate),
    assumptions: asStated(terms.assumptions),
    models: market.models.map(model => ({
      ...model,
      weights: presentWeights(model.weights),
    })),
    funds: [...market.funds.values()].map(fund => ({
      ...fund,
      ter: shareText(fund.ter),
    })),
  }
}
