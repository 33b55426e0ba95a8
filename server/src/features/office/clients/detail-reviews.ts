import type { ClientFile } from '@autoinvest/contract/staff-clients'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction } from '../../../context.ts'
import { unseal } from '../../../db/encryption.ts'
import { notify } from '../../messages/notices/notify.ts'
import { lockBankAccount } from '../../people/identity/bank-account.ts'
import { documentPlace } from '../../people/identity/sealed-numbers.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { noLongerWaiting, type Review, signed } from './reviews.ts'

export async function waitingDetails(
  { db, config }: Context,
  userId: string
): Promise<ClientFile['newDetails']> {
  const row = await db
    .selectFrom('detailChanges')
    .select(['fullName', 'idDocNumber', 'expiresOn'])
    .where('userId', '=', userId)
    .where('status', '=', 'pending_review')
    .executeTakeFirst()
  if (!row) return null
  const idDocNumber = unseal(
    config.keys,
    documentPlace(userId),
    row.idDocNumber
  )
  return { ...row, idDocNumber, expiresOn: row.expiresOn! }
}

/** A newer request has a new id, so none is decided unseen. */
export function reviewDetailChange(
  outer: Context,
  id: string,
  review: Review
): Promise<void> {
  const { staffId, reason } = review
  const status = reason ? 'rejected' : 'approved'
  return inTransaction(outer, async ctx => {
    const { userId } = await ctx.db
      .selectFrom('detailChanges')
      .select('userId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(noLongerWaiting)
    await lockBankAccount(ctx, userId)
    const details = await ctx.db
      .updateTable('detailChanges')
      .set({ status, ...signed(ctx, review) })
      .where('id', '=', id)
      .where('status', '=', 'pending_review')
      .returning(['fullName', 'idDocNumber', 'expiresOn'])
      .executeTakeFirstOrThrow(noLongerWaiting)
    if (!reason) {
      await sql`
        insert into detail_changes (id, user_id, full_name, id_doc_number, expires_on, status, requested_at)
        select ${uuid()}, user_id, full_name, id_doc_number, expires_on, 'former', ${ctx.clock.now()}
        from kyc_profiles where user_id = ${userId}`.execute(ctx.db)
      await ctx.db
        .updateTable('kycProfiles')
        .set({ ...details, expiryTold: false })
        .where('userId', '=', userId)
        .execute()
    }
    const client = touching.clients([userId])
    await audit(ctx, staffId, `details.${status}`, userId, client, { reason })
    await notify(ctx, [
      reason
        ? { kind: 'details_rejected', reason, userId, key: id }
        : { kind: 'details_approved', userId, key: id },
    ])
  })
}
