import type { Acceptances } from '@autoinvest/contract/documents'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { readShelf } from './shelf.ts'

/** Records the versions that she was shown. The first time stands. */
export async function acceptDocuments(
  { db, clock }: Context,
  userId: string,
  documentIds: string[]
): Promise<void> {
  await sql`
    insert into acceptances (user_id, document_id, accepted_at)
    select ${userId}, id, ${clock.now()} from documents
    where id = any(${documentIds}::uuid[]) and isin is null
    on conflict do nothing`.execute(db)
}

export async function readAcceptances(
  ctx: Context,
  userId: string
): Promise<Acceptances> {
  const rows = await ctx.db
    .selectFrom('acceptances')
    .select(['documentId', 'acceptedAt'])
    .where('userId', '=', userId)
    .execute()
  const times = new Map(rows.map(row => [row.documentId, row.acceptedAt]))
  return {
    items: (await readShelf(ctx)).flatMap(document => {
      const acceptedAt = times.get(document.id)?.toISOString()
      return acceptedAt ? { ...document, acceptedAt } : []
    }),
  }
}
