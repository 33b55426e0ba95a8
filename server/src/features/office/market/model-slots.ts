import type { ModelSlot, NewModel } from '@autoinvest/contract/staff-market'
import { FAMILIES, RISK_LEVELS } from '@autoinvest/core/portfolio/fund'
import {
  canPickAll,
  fitsFamily,
  repick,
  standardMix,
} from '@autoinvest/core/portfolio/picker'

import { type Context, inTransaction, today } from '../../../context.ts'
import { alreadyDecided, Problem } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import type { QueueSize } from '../queue-size.ts'
import { modelsOn, readCatalogue } from '../../market/models.ts'
import {
  hasSameWeights,
  isCalledOff,
  type ModelDraft,
  newestVersion,
  type PublishedModel,
  publishModels,
  scheduledFrom,
} from '../../market/publish.ts'
import { lockFunds } from '../../market/store.ts'
import { dropDraft, stated, subjectOf } from './model-drafts.ts'

/** Every family and risk level, with its versions and the picker's proposal. */
export async function listSlots(ctx: Context): Promise<ModelSlot[]> {
  const catalogue = await readCatalogue(ctx.db)
  const funds = [...catalogue.funds.values()]
  const inForce = modelsOn(catalogue, today(ctx))
  const drafts = await ctx.db.selectFrom('modelDrafts').selectAll().execute()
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
      const draft = drafts.find(
        row => row.family === family && row.riskLevel === riskLevel
      )
      const followed = versions
        .filter(model => model === newest || inForce.includes(model))
        .flatMap(model => model.weights.map(({ isin }) => isin))
      return {
        family,
        riskLevel,
        versions: versions.map(model => ({
          ...model,
          inForce: inForce.includes(model),
          calledOff: isCalledOff(model, versions),
          weights: stated(model.weights),
        })),
        unfit: [...new Set(followed)]
          .map(isin => catalogue.funds.get(isin)!)
          .filter(fund => !fund.approved || !fitsFamily(fund, family))
          .map(fund => fund.isin),
        imported: draft
          ? { weights: draft.weights, at: draft.importedAt.toISOString() }
          : null,
        proposal: isNew ? stated(weights) : null,
      }
    })
  )
}

export async function modelsWaiting(ctx: Context): Promise<QueueSize> {
  const slots = await listSlots(ctx)
  const [oldest] = slots.flatMap(slot => slot.imported?.at ?? []).sort()
  return {
    count: slots.filter(slot => slot.imported || slot.unfit.length > 0).length,
    oldest: oldest ? new Date(oldest) : null,
  }
}

/** Publishes one model, unless that would undo a version that its author has not seen. */
export function publishAsStaff(
  outer: Context,
  staffId: string | null,
  draft: ModelDraft,
  {
    validFrom = today(outer),
    replaces,
    callsOffScheduled,
  }: Pick<NewModel, 'validFrom' | 'replaces' | 'callsOffScheduled'>
): Promise<PublishedModel> {
  return inTransaction(outer, async ctx => {
    await lockFunds(ctx.db)
    const catalogue = await readCatalogue(ctx.db)
    const newest = newestVersion(catalogue, draft)?.version ?? 0
    if (replaces !== undefined && replaces !== newest) {
      throw alreadyDecided({
        cs: `Někdo mezitím zveřejnil verzi ${newest}. Nejdřív si ji prohlédněte.`,
        en: `Someone has published version ${newest} in the meantime. Look at it first.`,
      })
    }
    const published = (await publishModels(ctx, [draft], validFrom))[0]!
    if (!published.added) return published

    const calledOff = scheduledFrom(catalogue, draft, {
      day: today(ctx),
      validFrom,
    })
    if (calledOff[0] && !callsOffScheduled) {
      const { version, validFrom: from } = calledOff[0]
      throw new Problem(409, 'calls_off_scheduled', {
        cs: `Tím by se zrušila verze ${version}, která má platit od ${from}. Potvrďte její zrušení, nebo zvolte pozdější den.`,
        en: `This would call off version ${version}, which is due on ${from}. Confirm that, or choose a later day.`,
      })
    }
    await dropDraft(ctx, draft)
    await audit(ctx, staffId, 'model.publish', subjectOf(draft), NO_CLIENT, {
      version: published.version,
      validFrom,
      weights: stated(draft.weights),
      ...(calledOff[0] && { calledOff: calledOff.map(model => model.version) }),
    })
    return published
  })
}
