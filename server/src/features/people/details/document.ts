import type { DocumentForm } from '@autoinvest/contract/details'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction, today } from '../../../context.ts'
import { seal } from '../../../db/encryption.ts'
import { invalidField } from '../../../problem.ts'
import { notify } from '../../messages/notices/notify.ts'
import { requireApproved } from '../identity/approval.ts'
import { lockBankAccount } from '../identity/bank-account.ts'
import { documentPlace } from '../identity/sealed-numbers.ts'

const REMINDER_DAYS = 30

/** She is reminded of a document that expires by this day. */
export const remindUpTo = (ctx: Context): Day =>
  addDays(today(ctx), REMINDER_DAYS)

/** In a transaction. The approved details stay in force until staff approve these. */
export async function requestDetailChange(
  ctx: Context,
  userId: string,
  { fullName, idDocNumber, expiresOn }: DocumentForm
): Promise<void> {
  if (expiresOn < today(ctx))
    throw invalidField('expiresOn', {
      cs: 'Tento doklad už neplatí. Zadejte prosím platný.',
      en: 'This ID has expired. Please enter a valid one.',
    })
  await lockBankAccount(ctx, userId)
  await requireApproved(ctx, userId)
  await ctx.db
    .deleteFrom('detailChanges')
    .where('userId', '=', userId)
    .where('status', '=', 'pending_review')
    .execute()
  await ctx.db
    .insertInto('detailChanges')
    .values({
      id: uuid(),
      userId,
      fullName,
      idDocNumber: seal(ctx.config.keys, documentPlace(userId), idDocNumber),
      expiresOn,
      status: 'pending_review',
      requestedAt: ctx.clock.now(),
    })
    .execute()
}

export function remindOfExpiry(outer: Context): Promise<void> {
  return inTransaction(outer, async ctx => {
    const expiring = await ctx.db
      .updateTable('kycProfiles')
      .set({ expiryTold: true })
      .where('expiresOn', '<=', remindUpTo(ctx))
      .where('expiryTold', '=', false)
      .returning(['userId', 'expiresOn'])
      .$narrowType<{ expiresOn: Day }>()
      .execute()
    await notify(
      ctx,
      expiring.map(({ userId, expiresOn: day }) => ({
        kind: 'document_expiring',
        userId,
        key: day,
        day,
      }))
    )
  })
}
