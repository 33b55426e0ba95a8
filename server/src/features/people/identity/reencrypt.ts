import { type RawBuilder, sql } from 'kysely'
import { NIL } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import { updateMany } from '../../../db/bulk.ts'
import { currentKeyId, seal, unseal } from '../../../db/encryption.ts'
import { documentPlace, sealNumbers, unsealNumbers } from './sealed-numbers.ts'

const BATCH = 2000

const underOlderKey = (
  { config }: Context,
  column: string
): RawBuilder<boolean> =>
  sql`not starts_with(${sql.ref(column)}, ${`${currentKeyId(config.keys)}:`})`

async function reencryptIdentities(
  ctx: Context,
  after: string
): Promise<string[]> {
  const { keys } = ctx.config
  const rows = await ctx.db
    .selectFrom('kycProfiles')
    .select(['userId', 'birthNumber', 'idDocNumber'])
    .where('userId', '>', after)
    .where(underOlderKey(ctx, 'birth_number'))
    .orderBy('userId')
    .limit(BATCH)
    .forUpdate()
    .execute()
  await updateMany(
    ctx.db,
    'kyc_profiles',
    {
      user_id: ['uuid', row => row.userId],
      birth_number: ['text', row => row.birthNumber],
      id_doc_number: ['text', row => row.idDocNumber],
    },
    rows.map(({ userId, ...sealed }) => ({
      userId,
      ...sealNumbers(keys, userId, unsealNumbers(keys, userId, sealed)),
    }))
  )
  return rows.map(row => row.userId)
}

const reseal = (
  { config: { keys } }: Context,
  place: string,
  sealed: string
): string => seal(keys, place, unseal(keys, place, sealed))

async function reencryptDetailChanges(ctx: Context): Promise<void> {
  const rows = await ctx.db
    .selectFrom('detailChanges')
    .select(['id', 'userId', 'idDocNumber'])
    .where(underOlderKey(ctx, 'id_doc_number'))
    .execute()
  await updateMany(
    ctx.db,
    'detail_changes',
    {
      id: ['uuid', row => row.id],
      id_doc_number: [
        'text',
        row => reseal(ctx, documentPlace(row.userId), row.idDocNumber),
      ],
    },
    rows
  )
}

async function reencryptWaitingMail(ctx: Context): Promise<void> {
  const rows = await ctx.db
    .selectFrom('outbox')
    .select(['id', 'recipient', 'body', 'attachment'])
    .where(underOlderKey(ctx, 'body'))
    .execute()
  await updateMany(
    ctx.db,
    'outbox',
    {
      id: ['bigint', row => row.id],
      body: ['text', row => reseal(ctx, row.recipient, row.body)],
      attachment: [
        'text',
        ({ recipient, attachment }) =>
          attachment && reseal(ctx, recipient, attachment),
      ],
    },
    rows
  )
}

/**
 * Moves identity numbers and unsent mail to the current key, and gives the
 * number of clients moved. It is safe to stop, and to run beside the API.
 */
export async function reencrypt(outer: Context): Promise<number> {
  await reencryptWaitingMail(outer)
  await reencryptDetailChanges(outer)
  let [moved, after]: [number, string] = [0, NIL]
  for (;;) {
    const ids = await inTransaction(outer, ctx =>
      reencryptIdentities(ctx, after)
    )
    if (ids.length === 0) return moved
    moved += ids.length
    after = ids.at(-1)!
  }
}
