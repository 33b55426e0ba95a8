import { useSuspenseQuery } from '@tanstack/react-query'

import {
  type DescribedFund,
  type GoalChoices,
  readTerms,
  readWeights,
} from '@autoinvest/contract/goal-advice'
import type { Terms } from '@autoinvest/core/advice/plan'
import type { Saver } from '@autoinvest/core/advice/recommendation'
import type { Family, Model } from '@autoinvest/core/portfolio/fund'

import { goalChoicesQuery } from '@/lib/queries/goals'

export interface Advice {
  saver: Saver | null
  terms: Terms
  models: Model[]
  funds: ReadonlyMap<string, DescribedFund>
  modelFor: (choice: { family: Family; riskLevel: number }) => Model
}

function adviceFrom(choices: GoalChoices): Advice {
  const { saver } = choices
  const models = choices.models.map(model => ({
    ...model,
    weights: readWeights(model.weights),
  }))
  return {
    saver: saver && { ...saver, bearableFall: Number(saver.bearableFall) },
    terms: readTerms(choices),
    models,
    funds: new Map(choices.funds.map(fund => [fund.isin, fund])),
    modelFor: ({ family, riskLevel }) =>
      models.find(
        model => model.family === family && model.riskLevel === riskLevel
      )!,
  }
}

/** What core needs to work out plans on the device, with no wait for the server. */
export function useAdvice(): Advice {
  return useSuspenseQuery({ ...goalChoicesQuery, select: adviceFrom }).data
}
