import type {
  ModelSlot,
  StatedWeights,
} from '@autoinvest/contract/staff-market'
import { shareText } from '@autoinvest/core/money/amounts'
import { FAMILIES, RISK_LEVELS } from '@autoinvest/core/portfolio/fund'
import {
  canPickAll,
  fitsFamily,
  repick,
  standardMix,
} from '@autoinvest/core/portfolio/picker'

import { type Context, inTransaction, today } from '../../../context.ts'
import { alreadyDecided } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import type { QueueSize } from '../queue-size.ts'
import { modelsOn, readCatalogue } from '../../market/models.ts'
import {
  hasSameWeights,
  type ModelDraft,
  newestVersion,
  type PublishedModel,
  publishModels,
} from '../../market/publish.ts'
import { lockFunds } from '../../market/store.ts'

const stated = (weights: ModelDraft['weights']): StatedWeights =>
  weights.map(({ isin, weight }) => ({ isin, weight: shareText(weight) }))

/** Every family and risk level, with its versions and the picker's proposal. */
export async function listSlots(ctx: Context): Promise<ModelSlot[]> {
  const catalogue = await readCatalogue(ctx.db)
  const funds = [...catalogue.funds.values()]
  const inForce = modelsOn(catalogue, today(ctx))
  return FAMILIES.flatMap(family =>
    RISK_LEVELS.map(riskLevel => {
      const versions = catalogue.versions
        .filter(
          model => model.family === family && model.riskLevel === riskLevel
        )
        .reverse()
      const [newest] = versions
      const weights = newest
        ? repick(funds, newest)
        : canPickAll(funds, family) && standardMix(funds, family, riskLevel)
      const isNew =
        weights && !(newest && hasSameWeights(newest, { ...newest, weights }))
      return {
        family,
        riskLevel,
        versions: versions.map(model => ({
          ...model,
          inForce: inForce.includes(model),
          weights: stated(model.weights),
        })),
        unfit: (newest?.weights ?? [])
          .map(({ isin }) => catalogue.funds.get(isin)!)
          .filter(fund => !fund.approved || !fitsFamily(fund, family))
          .map(fund => fund.isin),
        proposal: isNew ? stated(weights) : null,
      }
    })
  )
}

export async function unfitModelsWaiting(ctx: Context): Promise<QueueSize> {
  const slots = await listSlots(ctx)
  return {
    count: slots.filter(slot => slot.unfit.length > 0).length,
    oldest: null,
  }
}

/** Publishes one model for a member of staff, unless someone else got there first. */
export function publishAsStaff(
  outer: Context,
  staffId: string,
  draft: ModelDraft,
  {
    validFrom = today(outer),
    replaces,
  }: { validFrom?: string; replaces?: number }
): Promise<PublishedModel> {
  return inTransaction(outer, async ctx => {
    await lockFunds(ctx.db)
    const newest =
      newestVersion(await readCatalogue(ctx.db), draft)?.version ?? 0
    if (replaces !== undefined && replaces !== newest) {
      throw alreadyDecided({
        cs: `Někdo mezitím zveřejnil verzi ${newest}. Nejdřív si ji prohlédněte.`,
        en: `Someone has published version ${newest} in the meantime. Look at it first.`,
      })
    }
    const published = (await publishModels(ctx, [draft], validFrom))[0]!
    if (published.added) {
      await audit(
        ctx,
        staffId,
        'model.publish',
        `${draft.family}/${draft.riskLevel}`,
        NO_CLIENT,
        {
          version: published.version,
          validFrom,
          weights: stated(draft.weights),
        }
      )
    }
    return published
  })
}
