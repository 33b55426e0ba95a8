import { createHash } from 'node:crypto'

import type { ImportKind } from '@autoinvest/contract/import-kinds'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { notFound } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'

export interface FileKey {
  kind: ImportKind
  sha256: string
}

export const sha256Of = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex')

const selectKept = ({ db }: Context, { kind, sha256 }: FileKey) =>
  db
    .selectFrom('importedFiles')
    .where('sha256', '=', sha256)
    .where('kind', '=', kind)

export async function isKept(ctx: Context, key: FileKey): Promise<boolean> {
  return (await selectKept(ctx, key).select('kind').execute()).length > 0
}

/** False if it was kept already. Of two imports of one file, the second waits here. */
export async function keepFile(
  ctx: Context,
  key: FileKey,
  content: Uint8Array
): Promise<boolean> {
  const added = await ctx.db
    .insertInto('importedFiles')
    .values({ ...key, content, importedAt: ctx.clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .returning('kind')
    .execute()
  return added.length > 0
}

/** A colleague who is asked to pay a transfer out is told who brought it in. */
export async function noteUploader(
  { db }: Context,
  staffId: string,
  transferIds: readonly string[]
): Promise<void> {
  await sql`insert into uploaded_transfers
    select unnest(${transferIds}::uuid[]), ${staffId}::uuid on conflict do nothing`.execute(
    db
  )
}

export async function downloadKept(
  ctx: Context,
  staffId: string,
  key: FileKey
): Promise<Buffer> {
  const file = await selectKept(ctx, key).select('content').executeTakeFirst()
  if (!file) throw notFound()
  await audit(ctx, staffId, 'import.downloaded', key.kind, NO_CLIENT, {
    sha256: key.sha256,
  })
  return Buffer.from(file.content)
}
