import { AGREEMENTS, type DealerDocument } from '@autoinvest/contract/documents'
import { sql } from 'kysely'

import { type Context, remembered, today } from '../../../context.ts'

export const isAgreement = ({ kind }: Pick<DealerDocument, 'kind'>): boolean =>
  kind !== 'key_information'

/** Every version of every document, the agreements first and each one's newest first. */
export async function readShelf(ctx: Context): Promise<DealerDocument[]> {
  const rows = await remembered(ctx, 'documents', ({ db }) =>
    db
      .selectFrom('documents')
      .leftJoin('funds', 'funds.isin', 'documents.isin')
      .select(['documents.id', 'kind', 'documents.isin', 'name as fundName'])
      .select(['version', 'validFrom'])
      .select(sql<boolean>`file is null`.as('placeholder'))
      .orderBy(sql`array_position(${[...AGREEMENTS]}::text[], kind)`)
      .orderBy('name')
      .orderBy('version', 'desc')
      .execute()
  )
  const day = today(ctx)
  const inForce = new Set<string>()
  return rows.map(row => {
    if (row.validFrom > day) return { ...row, status: 'coming' }
    const subject = row.isin ?? row.kind
    const status = inForce.has(subject) ? 'former' : 'in_force'
    inForce.add(subject)
    return { ...row, status }
  })
}

/** Those in force, and those announced. */
export const liveDocuments = async (ctx: Context): Promise<DealerDocument[]> =>
  (await readShelf(ctx)).filter(({ status }) => status !== 'former')

export const liveAgreements = async (ctx: Context): Promise<DealerDocument[]> =>
  (await liveDocuments(ctx)).filter(isAgreement)
