import type { Context } from '../../../context.ts'
import { hasColleague } from '../../people/staff/colleagues.ts'
import { importCustody } from './custody.ts'
import { importFills } from './fills.ts'
import { importFunds } from './funds.ts'
import { importInterest } from './interest.ts'
import { importModels } from './models.ts'
import type { Outcome } from './outcome.ts'
import type { ImportFile } from './read.ts'
import { importPrices, importRates } from './ticks.ts'

/** Call it in a transaction, unless it is a `preview`, which locks and stores nothing. */
export async function importMarket(
  ctx: Context,
  file: Exclude<ImportFile, { kind: 'bank' }>,
  {
    staffId,
    preview,
    repeated,
  }: { staffId: string | null; preview: boolean; repeated: boolean }
): Promise<Outcome> {
  const overseen = await hasColleague(ctx, staffId)
  switch (file.kind) {
    case 'custody':
      return importCustody(ctx, file.rows, preview)
    case 'fills':
      return importFills(ctx, file.rows, { preview, repeated })
    case 'funds':
      return importFunds(ctx, file.rows, preview)
    case 'interest':
      return importInterest(ctx, file.rows, preview, overseen)
    case 'models':
      return importModels(ctx, file.rows, { staffId, preview, overseen })
    case 'prices':
      return importPrices(ctx, file.rows, preview, overseen)
    case 'rates':
      return importRates(ctx, file.rows, preview, overseen)
  }
}
