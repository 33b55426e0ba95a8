import type { PaymentFile, PaymentFormat } from '@autoinvest/contract/payouts'
import { isWorkingDay } from '@autoinvest/core/calendar/working-days'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction, today } from '../../../context.ts'
import { insertMany } from '../../../db/bulk.ts'
import { readSetting } from '../../../db/settings.ts'
import {
  fitsAbo,
  writeAbo,
  writePain001,
} from '../../../files/bank/payment-file.ts'
import { alreadyDecided, Problem } from '../../../problem.ts'
import { bookUnmatched } from '../../books/unmatched.ts'
import { HALTED } from '../../market/trading.ts'
import { audit } from '../../people/staff/audit.ts'
import { hasColleague } from '../../people/staff/colleagues.ts'
import { touching } from '../../people/staff/touched.ts'
import { refuseWhileHeld } from '../reconciliation/hold.ts'
import { screenPayees } from '../screening/screen.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { type DuePayment, readDue } from './due.ts'
import { listPaymentFiles, nameOf } from './file-list.ts'
import { filesPayingRestricted } from './holds.ts'
import { payFiled, settleCovered } from './pay.ts'
import { refuseUnagreed } from './release.ts'

const FORMATS = {
  pain001: { write: writePain001, type: 'application/xml' },
  abo: { write: writeAbo, type: 'text/plain' },
}

const firstWorkingDay = (from: Day): Day =>
  isWorkingDay(from) ? from : firstWorkingDay(addDays(from, 1))

/** On its own, so that it stays done even if no file comes of the rest. */
export async function prepareFiling(outer: Context): Promise<void> {
  await screenPayees(outer)
  await inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    await settleCovered(ctx)
  })
}

/** What a new file would pay. Refuses if none can be made. */
export async function lockPayable(
  ctx: Context,
  format: PaymentFormat
): Promise<DuePayment[]> {
  await lockTransfers(ctx)
  if (await readSetting(ctx.db, HALTED)) {
    throw new Problem(409, 'halted', {
      cs: 'Výplaty jsou zastaveny, proto teď soubor plateb vytvořit nelze.',
      en: 'Payouts are halted, so no payment file can be made now.',
    })
  }
  await refuseWhileHeld(ctx)
  const payments = (await readDue(ctx, true)).filter(
    payment => format !== 'abo' || fitsAbo(payment)
  )
  if (payments.length === 0) {
    throw new Problem(409, 'nothing_due', {
      cs: 'Na soubor tohoto formátu žádná platba nečeká.',
      en: 'No payment is waiting for a file of this format.',
    })
  }
  return payments
}

/** Puts all that is due, and that the format can carry, into one new file. */
export async function createPaymentFile(
  outer: Context,
  staffId: string | null,
  format: PaymentFormat
): Promise<PaymentFile> {
  await prepareFiling(outer)
  return inTransaction(outer, async ctx => {
    const { db } = ctx
    const payments = await lockPayable(ctx, format)
    const { number } = await db
      .selectFrom('paymentFiles')
      .select(sql<number>`coalesce(max(number), 0) + 1`.as('number'))
      .executeTakeFirstOrThrow()
    const file = { id: uuid(), number, format, createdAt: ctx.clock.now() }
    const content = FORMATS[format].write({
      ...file,
      dueOn: firstWorkingDay(today(ctx)),
      payer: ctx.config.dealer,
      payments,
    })
    // Where its maker has a colleague, it comes here only as an approved proposal.
    const agreedOpen = (await hasColleague(ctx, staffId))
      ? payments.length
      : null
    await db
      .insertInto('paymentFiles')
      .values({ ...file, content, downloadedAt: null, agreedOpen })
      .execute()
    await insertMany(
      db,
      'filed_payments',
      {
        id: ['uuid', payment => payment.id],
        file_id: ['uuid', () => file.id],
        amount: ['bigint', payment => payment.amount],
        currency: ['text', payment => payment.currency],
        withdrawal_id: ['uuid', payment => payment.withdrawalId],
        user_id: ['uuid', payment => payment.userId],
        withheld: ['bigint', payment => payment.withheld],
        sweep: ['boolean', payment => payment.sweep ?? false],
        name: ['text', payment => payment.name],
        iban: ['text', payment => payment.iban],
        variable_symbol: ['text', payment => payment.variableSymbol],
      },
      payments
    )
    await bookUnmatched(
      ctx,
      payments.map(payment => payment.id)
    )
    await audit(
      ctx,
      staffId,
      'payment_file.created',
      file.id,
      touching.paymentFile(file.id),
      {
        number,
        count: payments.length,
      }
    )
    return (await listPaymentFiles(ctx, { only: file.id }, 1)).items[0]!
  })
}

/** The same bytes every time. */
export function downloadPaymentFile(
  outer: Context,
  staffId: string,
  id: string
): Promise<{ name: string; type: string; content: string }> {
  return inTransaction(outer, async ctx => {
    await refuseWhileHeld(ctx)
    await refuseUnagreed(ctx, staffId, id)
    if ((await filesPayingRestricted(ctx, { fileId: id })).length > 0)
      throw new Problem(409, 'payout_held', {
        cs: 'Tento soubor vyplácí klientovi, jehož účet je teď omezený.',
        en: 'This file pays a client whose account is now restricted.',
      })
    const file = await ctx.db
      .updateTable('paymentFiles')
      .set({
        agreedOpen: null,
        downloadedAt: sql`coalesce(downloaded_at, ${ctx.clock.now()})`,
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
    await audit(
      ctx,
      staffId,
      'payment_file.downloaded',
      id,
      touching.paymentFile(id)
    )
    return {
      name: nameOf(file),
      type: FORMATS[file.format].type,
      content: file.content,
    }
  })
}

/** Books every open payment of a file that the bank has carried out. */
export function markFilePaid(
  outer: Context,
  staffId: string | null,
  id: string
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const count = await payFiled(ctx, 'fileId', id)
    if (count === 0) {
      throw alreadyDecided({
        cs: 'V tomto souboru už žádná platba na potvrzení nečeká.',
        en: 'No payment in this file is waiting to be marked paid.',
      })
    }
    await audit(
      ctx,
      staffId,
      'payment_file.paid',
      id,
      touching.paymentFile(id),
      { count }
    )
  })
}
