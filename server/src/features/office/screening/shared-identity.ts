import { createHmac, hash, hkdfSync } from 'node:crypto'

import {
  type Evidence,
  IDENTITY_PARTS,
} from '@autoinvest/contract/compliance-alerts'
import { sql } from 'kysely'

import type { Config } from '../../../config.ts'
import { type Context, inTransaction } from '../../../context.ts'
import { isAnyOf, updateMany } from '../../../db/bulk.ts'
import { currentKeyId } from '../../../db/encryption.ts'
import { SAMPLE_IDENTITY } from '../../people/identity/sample.ts'
import {
  type IdentityNumbers,
  unsealNumbers,
} from '../../people/identity/sealed-numbers.ts'
import { raise } from './raise.ts'

const BATCH = 1000
const MOST_NAMED = 10

const FIELDS = {
  birth_number: 'birthNumber',
  document: 'idDocNumber',
  account: 'iban',
} as const

/** Keyed hashes, since encrypted numbers cannot be compared and plain hashes can be guessed. */
function fingerprinter({
  keys,
  mode,
}: Config): (identity: IdentityNumbers & { iban: string }) => string[] {
  const dataKey = keys.data.get(currentKeyId(keys))!
  const key = Buffer.from(hkdfSync('sha256', dataKey, '', 'fingerprints', 32))
  return identity =>
    IDENTITY_PARTS.flatMap(part => {
      const value = identity[FIELDS[part]].toUpperCase()
      // A sample's birth number follows from its age, so its document stands for both.
      const telltale = part === 'account' ? 'iban' : 'idDocNumber'
      if (
        mode === 'sandbox' &&
        identity[telltale] === SAMPLE_IDENTITY[telltale]
      )
        return []
      const digest = createHmac('sha256', key).update(value).digest('hex')
      return `${part}:${digest.slice(0, 32)}`
    })
}

/** `offset 0` keeps the planner on the fingerprints' index, and off a walk through all clients. */
async function alertOnShared(ctx: Context, userIds: string[]): Promise<void> {
  const { rows } = await sql<
    NonNullable<Evidence['sharedWith']>[number] & { userId: string }
  >`
    select k.user_id, other.user_id as client_id, split_part(print, ':', 1) as part
    from kyc_profiles k, unnest(k.fingerprints) print, lateral (
      select o.user_id from (select user_id from kyc_profiles where fingerprints @> array[print] offset 0) o
      where o.user_id <> k.user_id and (select closed_at is null from users where id = o.user_id)
      order by o.user_id desc limit ${MOST_NAMED}) other
    where k.user_id = any(${userIds}::uuid[])
      and (select closed_at is null from users where id = k.user_id)
    order by 1, 2, 3`.execute(ctx.db)
  await raise(
    ctx,
    'shared_identity',
    [...Map.groupBy(rows, row => row.userId)].map(([userId, own]) => {
      const sharedWith = own.map(({ clientId, part }) => ({ clientId, part }))
      const mark = hash('sha256', JSON.stringify(sharedWith))
      return { userId, mark, amount: null, evidence: { sharedWith } }
    })
  )
}

/**
 * Compares a batch of the approved identities that are new or have changed
 * with all others. False if none was left.
 */
export async function compareIdentities(
  outer: Context,
  among?: readonly string[]
): Promise<boolean> {
  const due = ({ db }: Context) =>
    db
      .selectFrom('kycProfiles')
      .select(['userId', 'birthNumber', 'idDocNumber', 'iban'])
      .where(
        sql<boolean>`fingerprints is null and reviewed_at is not null and rejection is null`
      )
      .$if(!!among, query => query.where(isAnyOf('userId', among!)))
      .orderBy('userId')
  if (!(await due(outer).limit(1).executeTakeFirst())) return false
  return inTransaction(outer, async ctx => {
    // Two batches at once would not see each other's fingerprints.
    await sql`select pg_advisory_xact_lock(hashtext('identities'))`.execute(
      ctx.db
    )
    const rows = await due(ctx).limit(BATCH).forNoKeyUpdate().execute()
    const printsOf = fingerprinter(ctx.config)
    await updateMany(
      ctx.db,
      'kyc_profiles',
      {
        user_id: ['uuid', row => row.userId],
        fingerprints: [
          'text[]',
          row =>
            printsOf({
              ...row,
              ...unsealNumbers(ctx.config.keys, row.userId, row),
            }),
        ],
      },
      rows
    )
    await alertOnShared(
      ctx,
      rows.map(row => row.userId)
    )
    return true
  })
}
