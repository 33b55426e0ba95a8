import type { Page } from '@autoinvest/contract/common'
import type { PaymentFile, PaymentFormat } from '@autoinvest/contract/payouts'
import { isWorkingDay } from '@autoinvest/core/calendar/working-days'
import { addDays, type Day } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, inTransaction, today } from '../../../context.ts'
import { insertMany, isAnyOf } from '../../../db/bulk.ts'
import { readSetting } from '../../../db/settings.ts'
import {
  fitsAbo,
  writeAbo,
  writePain001,
} from '../../../files/bank/payment-file.ts'
import { toPage } from '../../../http/paging.ts'
import { alreadyDecided, notFound, Problem } from '../../../problem.ts'
import { HALTED } from '../../market/trading.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { payWithdrawal } from '../../saving/withdrawals/service.ts'
import { readDue, totalsOf } from './due.ts'

const FORMATS = {
  pain001: { write: writePain001, extension: 'xml', type: 'application/xml' },
  abo: { write: writeAbo, extension: 'kpc', type: 'text/plain' },
}

const nameOf = (file: { number: number; format: PaymentFormat }): string =>
  `payments-${String(file.number).padStart(5, '0')}.${FORMATS[file.format].extension}`

const firstWorkingDay = (from: Day): Day =>
  isWorkingDay(from) ? from : firstWorkingDay(addDays(from, 1))

/** Puts all that is due, and that the format can carry, into one new file. */
export function createPaymentFile(
  outer: Context,
  staffId: string,
  format: PaymentFormat
): Promise<PaymentFile> {
  return inTransaction(outer, async ctx => {
    const { db } = ctx
    await lockTransfers(ctx)
    if (await readSetting(db, HALTED)) {
      throw new Problem(409, 'halted', {
        cs: 'Výplaty jsou zastaveny, proto teď soubor plateb vytvořit nelze.',
        en: 'Payouts are halted, so no payment file can be made now.',
      })
    }
    const payments = (await readDue(ctx, true)).filter(
      payment => format !== 'abo' || fitsAbo(payment)
    )
    if (payments.length === 0) {
      throw new Problem(409, 'nothing_due', {
        cs: 'Na soubor tohoto formátu žádná platba nečeká.',
        en: 'No payment is waiting for a file of this format.',
      })
    }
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
    await db
      .insertInto('paymentFiles')
      .values({ ...file, content })
      .execute()
    await insertMany(
      db,
      'filed_payments',
      {
        id: ['uuid', payment => payment.id],
        file_id: ['uuid', () => file.id],
        amount: ['bigint', payment => payment.amount],
        currency: ['text', payment => payment.currency],
      },
      payments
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
    return (await listPaymentFiles(ctx, undefined, 1)).items[0]!
  })
}

/** Newest first. */
export async function listPaymentFiles(
  { db }: Context,
  before: number | undefined,
  limit: number
): Promise<Page<PaymentFile>> {
  const files = await db
    .selectFrom('paymentFiles')
    .select(['id', 'number', 'format', 'createdAt'])
    .$if(before !== undefined, query => query.where('number', '<', before!))
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute()
  const sums = await db
    .selectFrom('filedPayments')
    .leftJoin('withdrawals', 'withdrawals.id', 'filedPayments.id')
    .select(['fileId', 'currency'])
    .select(sql<Money>`sum(amount)`.as('amount'))
    .select(sql<number>`count(*)::int`.as('count'))
    .select(
      sql<number>`count(*) filter (where status = 'approved')::int`.as('unpaid')
    )
    .where(
      isAnyOf(
        'fileId',
        files.map(file => file.id)
      )
    )
    .groupBy(['fileId', 'currency'])
    .orderBy('currency')
    .execute()
  return toPage(
    files,
    limit,
    file => [String(file.number)],
    file => {
      const own = sums.filter(sum => sum.fileId === file.id)
      return {
        id: file.id,
        number: file.number,
        name: nameOf(file),
        createdAt: file.createdAt.toISOString(),
        count: own.reduce((total, { count }) => total + count, 0),
        totals: totalsOf(own),
        unpaid: own.reduce((total, { unpaid }) => total + unpaid, 0),
      }
    }
  )
}

/** The same bytes every time. */
export async function downloadPaymentFile(
  ctx: Context,
  staffId: string,
  id: string
): Promise<{ name: string; type: string; content: string }> {
  const file = await ctx.db
    .selectFrom('paymentFiles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  if (!file) throw notFound()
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
}

/** Books every withdrawal of a file that the bank has carried out. */
export function markFilePaid(
  outer: Context,
  staffId: string,
  id: string
): Promise<void> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const unpaid = await ctx.db
      .selectFrom('filedPayments')
      .innerJoin('withdrawals', 'withdrawals.id', 'filedPayments.id')
      .select('withdrawals.id')
      .where('fileId', '=', id)
      .where('status', '=', 'approved')
      // The order in which books are locked.
      .orderBy('userId')
      .orderBy('goalId')
      .execute()
    if (unpaid.length === 0) {
      throw alreadyDecided({
        cs: 'V tomto souboru už žádný výběr na označení nečeká.',
        en: 'No withdrawal in this file is waiting to be marked paid.',
      })
    }
    for (const withdrawal of unpaid) await payWithdrawal(ctx, withdrawal.id)
    await audit(
      ctx,
      staffId,
      'payment_file.paid',
      id,
      touching.paymentFile(id),
      { count: unpaid.length }
    )
  })
}
