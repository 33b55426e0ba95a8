import type { Text } from '@autoinvest/contract/text'
import { isFarTooBold } from '@autoinvest/core/portfolio/picker'

import { type Context, today } from '../../../context.ts'
import {
  checkAgainstFunds,
  type MarketData,
} from '../../../files/market-folder.ts'
import type { Lined } from '../../../files/cells.ts'
import { modelsOn, readCatalogue } from '../../market/models.ts'
import {
  checkModel,
  hasSameWeights,
  newestVersion,
} from '../../market/publish.ts'
import { lockFunds } from '../../market/store.ts'
import { keepDraft } from '../market/model-drafts.ts'
import { publishAsStaff } from '../market/model-slots.ts'
import type { Outcome } from './outcome.ts'

type Row = MarketData['models'][number]
type LinedRow = Omit<Row, 'weights'> & {
  weights: Lined<Row['weights'][number]>[]
}

const WAITS: Text = {
  cs: 'Modely k rozhodnutí zatím neplatí. Na stránce Modely je vyzkoušejte a zveřejněte.',
  en: 'The models that wait for staff are not in force. Try and publish them on the Models page.',
}

/**
 * Publishes only a model's first version, which no goal follows yet. A change
 * would trade savers' money, so it waits as a draft for staff's dry run. So
 * does a first version that a colleague must agree to.
 */
export async function importModels(
  ctx: Context,
  rows: readonly LinedRow[],
  {
    staffId,
    preview,
    overseen,
  }: { staffId: string | null; preview: boolean; overseen?: boolean }
): Promise<Outcome> {
  if (!preview) await lockFunds(ctx.db)
  const catalogue = await readCatalogue(ctx.db)
  checkAgainstFunds(
    rows.flatMap(row => row.weights),
    [...catalogue.funds.values()]
  )
  const inForce = modelsOn(catalogue, today(ctx))
  const counts = { added: 0, known: 0, queued: 0 }
  for (const row of rows) {
    checkModel(row, catalogue.funds)
    const newest = newestVersion(catalogue, row)
    const current = newestVersion({ versions: inForce }, row)
    if ([newest, current].some(model => model && hasSameWeights(model, row))) {
      counts.known += 1
    } else if (newest || overseen || isFarTooBold(row, catalogue.funds)) {
      counts.queued += 1
      if (!preview) await keepDraft(ctx, staffId, row)
    } else {
      counts.added += 1
      if (!preview) await publishAsStaff(ctx, staffId, row, {})
    }
  }
  return { ...counts, warnings: counts.queued > 0 ? [WAITS] : [] }
}
