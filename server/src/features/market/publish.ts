import type { Text } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'
import { WHOLE } from '@autoinvest/core/money/amounts'
import { formatScaled, sumBy } from '@autoinvest/core/money/decimal'
import type { Family, Fund } from '@autoinvest/core/portfolio/fund'
import { fitsFamily } from '@autoinvest/core/portfolio/picker'

import { type Context, inTransaction, today } from '../../context.ts'
import type { MarketData } from '../../files/market-folder.ts'
import { Problem } from '../../problem.ts'
import { type Catalogue, type DatedModel, readCatalogue } from './models.ts'
import { lockFunds, storeModel } from './store.ts'

export type ModelDraft = MarketData['models'][number]

export interface PublishedModel {
  id: string
  family: Family
  riskLevel: number
  version: number
  /** False where the newest version already had these weights. */
  added: boolean
}

function faultOfFund(isin: string, family: Family, fund?: Fund): Text | null {
  if (!fund)
    return {
      cs: `fond ${isin} není v seznamu fondů`,
      en: `the fund ${isin} is not in the list of funds`,
    }
  if (!fund.approved)
    return {
      cs: `fond ${isin} není schválený`,
      en: `the fund ${isin} is not approved`,
    }
  return fitsFamily(fund, family)
    ? null
    : {
        cs: `fond ${isin} není udržitelný`,
        en: `the fund ${isin} is not sustainable`,
      }
}

function faultOf(
  { family, weights }: ModelDraft,
  funds: Catalogue['funds']
): Text | null {
  for (const [index, { isin, weight }] of weights.entries()) {
    const fault = faultOfFund(isin, family, funds.get(isin))
    if (fault) return fault
    if (weights.findIndex(other => other.isin === isin) < index)
      return {
        cs: `fond ${isin} je uveden dvakrát`,
        en: `the fund ${isin} is listed twice`,
      }
    if (weight <= 0n)
      return {
        cs: `fond ${isin} nemá žádnou váhu`,
        en: `the fund ${isin} has no weight`,
      }
  }
  const total = sumBy(weights, ({ weight }) => weight)
  if (total === WHOLE) return null
  const percent = formatScaled(total, 4, 0)
  return {
    cs: `váhy dávají ${percent.replace('.', ',')} %, ne 100 %`,
    en: `its weights total ${percent} %, not 100 %`,
  }
}

/** Refuses a model unless it is exactly 100 % of approved funds of its family. */
export function checkModel(draft: ModelDraft, funds: Catalogue['funds']): void {
  const fault = faultOf(draft, funds)
  if (!fault) return
  const name = `${draft.family} ${draft.riskLevel}`
  throw new Problem(422, 'invalid_model', {
    cs: `Model ${name} nelze zveřejnit: ${fault.cs}.`,
    en: `The model ${name} cannot be published: ${fault.en}.`,
  })
}

export function newestVersion(
  { versions }: Pick<Catalogue, 'versions'>,
  { family, riskLevel }: Pick<ModelDraft, 'family' | 'riskLevel'>
): DatedModel | undefined {
  return versions.findLast(
    model => model.family === family && model.riskLevel === riskLevel
  )
}

/** The versions, not yet begun, that one published from `validFrom` would call off. */
export function scheduledFrom(
  { versions }: Pick<Catalogue, 'versions'>,
  { family, riskLevel }: Pick<ModelDraft, 'family' | 'riskLevel'>,
  { day, validFrom }: { day: Day; validFrom: Day }
): DatedModel[] {
  const own = versions.filter(
    model => model.family === family && model.riskLevel === riskLevel
  )
  return own.filter(
    model =>
      model.validFrom > day &&
      model.validFrom >= validFrom &&
      !isCalledOff(model, own)
  )
}

/** Whether a newer version of its model began no later, so that it never holds a whole day. */
export const isCalledOff = (
  model: DatedModel,
  versions: readonly DatedModel[]
): boolean =>
  versions.some(
    other => other.version > model.version && other.validFrom <= model.validFrom
  )

export const hasSameWeights = (a: ModelDraft, b: ModelDraft): boolean =>
  a.weights.length === b.weights.length &&
  a.weights.every(({ isin, weight }) =>
    b.weights.some(other => other.isin === isin && other.weight === weight)
  )

/** Publishes every draft or none. Goals follow at the first run from `validFrom`. */
export function publishModels(
  outer: Context,
  drafts: readonly ModelDraft[],
  validFrom: Day = today(outer)
): Promise<PublishedModel[]> {
  return inTransaction(outer, async ctx => {
    if (validFrom < today(ctx)) {
      const text = {
        cs: 'Model nemůže platit zpětně. Zvolte dnešek nebo pozdější den.',
        en: 'A model cannot be backdated. Choose today or a later day.',
      }
      throw new Problem(422, 'backdated', text, { field: 'validFrom' })
    }
    await lockFunds(ctx.db)
    const catalogue = await readCatalogue(ctx.db)
    const published: PublishedModel[] = []
    for (const draft of drafts) {
      checkModel(draft, catalogue.funds)
      const newest = newestVersion(catalogue, draft)
      const kept =
        newest && newest.validFrom <= validFrom && hasSameWeights(newest, draft)
      published.push({
        id: kept ? newest.id : await storeModel(ctx, draft, validFrom),
        family: draft.family,
        riskLevel: draft.riskLevel,
        version: (newest?.version ?? 0) + (kept ? 0 : 1),
        added: !kept,
      })
    }
    return published
  })
}
