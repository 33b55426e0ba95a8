import type { StatedWeights } from '@autoinvest/contract/staff-market'
import { shareText } from '@autoinvest/core/money/amounts'

import { type Context, inTransaction } from '../../../context.ts'
import { alreadyDecided } from '../../../problem.ts'
import type { ModelDraft } from '../../market/publish.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'

type Slot = Pick<ModelDraft, 'family' | 'riskLevel'>

export const stated = (weights: ModelDraft['weights']): StatedWeights =>
  weights.map(({ isin, weight }) => ({ isin, weight: shareText(weight) }))

export const subjectOf = ({ family, riskLevel }: Slot): string =>
  `${family}/${riskLevel}`

/** Keeps an imported model for staff to try and publish, in place of any earlier one. */
export async function keepDraft(
  ctx: Context,
  staffId: string | null,
  draft: ModelDraft
): Promise<void> {
  const { family, riskLevel } = draft
  const weights = stated(draft.weights)
  const row = { weights: JSON.stringify(weights), importedAt: ctx.clock.now() }
  await ctx.db
    .insertInto('modelDrafts')
    .values({ family, riskLevel, ...row })
    .onConflict(same => same.columns(['family', 'riskLevel']).doUpdateSet(row))
    .execute()
  await audit(ctx, staffId, 'model.import', subjectOf(draft), NO_CLIENT, {
    weights,
  })
}

/** Tells whether there was one. */
export async function dropDraft({ db }: Context, slot: Slot): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('modelDrafts')
    .where('family', '=', slot.family)
    .where('riskLevel', '=', slot.riskLevel)
    .executeTakeFirst()
  return numDeletedRows > 0n
}

export function discardDraft(
  outer: Context,
  staffId: string,
  slot: Slot
): Promise<void> {
  return inTransaction(outer, async ctx => {
    if (!(await dropDraft(ctx, slot)))
      throw alreadyDecided({
        cs: 'Tento nahraný model už někdo vyřídil.',
        en: 'Someone has already dealt with this imported model.',
      })
    await audit(ctx, staffId, 'model.discard', subjectOf(slot), NO_CLIENT)
  })
}
