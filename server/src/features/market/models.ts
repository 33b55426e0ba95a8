import type { Day } from '@autoinvest/core/calendar/days'
import { parseShare } from '@autoinvest/core/money/amounts'
import type { Fund, Model } from '@autoinvest/core/portfolio/fund'

import type { Db } from '../../db/tables.ts'

export type DatedModel = Model & { validFrom: Day }

export interface Catalogue {
  funds: ReadonlyMap<string, Fund & { id: string }>
  /** Every version, past and future too, oldest first. */
  versions: DatedModel[]
}

export async function readCatalogue(db: Db): Promise<Catalogue> {
  const models = await db
    .selectFrom('models')
    .selectAll()
    .orderBy('version')
    .execute()
  const rows = await db
    .selectFrom('funds')
    .selectAll()
    .orderBy('isin')
    .execute()
  const funds = new Map(rows.map(fund => [fund.isin, fund]))
  const versions = models.map(model => ({
    ...model,
    weights: model.weights.map(({ isin, weight }) => ({
      isin,
      assetClass: funds.get(isin)!.assetClass,
      weight: parseShare(weight),
    })),
  }))
  return { funds, versions }
}

/** The newest version of each family and risk level that has begun by a day. */
export function modelsOn({ versions }: Catalogue, day: Day): DatedModel[] {
  const begun = versions.filter(model => model.validFrom <= day)
  return [
    ...new Map(
      begun.map(model => [`${model.family}/${model.riskLevel}`, model])
    ).values(),
  ]
}
