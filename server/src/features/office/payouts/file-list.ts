import type { Page } from '@autoinvest/contract/common'
import type {
  FiledPayment,
  PaymentFile,
  PaymentFormat,
} from '@autoinvest/contract/payouts'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { toPage } from '../../../http/paging.ts'
import { totalsOf } from './due.ts'

const EXTENSIONS = { pain001: 'xml', abo: 'kpc' }

export const nameOf = (file: {
  number: number
  format: PaymentFormat
}): string =>
  `payments-${String(file.number).padStart(5, '0')}.${EXTENSIONS[file.format]}`

/** Newest first. `only` asks about one of them. */
export async function listPaymentFiles(
  { db }: Context,
  { before, only }: { before?: number; only?: string },
  limit: number
): Promise<Page<PaymentFile>> {
  const files = await db
    .selectFrom('paymentFiles')
    .select(['id', 'number', 'format', 'createdAt', 'downloadedAt'])
    .$if(before !== undefined, query => query.where('number', '<', before!))
    .$if(only !== undefined, query => query.where('id', '=', only!))
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute()
  const sums = await db
    .selectFrom('filedPayments')
    .select(['fileId', 'currency'])
    .select(sql<Money>`sum(amount)`.as('amount'))
    .select(sql<number>`count(*)::int`.as('count'))
    .select(
      sql<number>`count(*) filter (where status = 'filed')::int`.as('unpaid')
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
      const unpaid = own.reduce((total, sum) => total + sum.unpaid, 0)
      const unsettled = file.downloadedAt ? 'downloaded' : 'made'
      return {
        id: file.id,
        number: file.number,
        name: nameOf(file),
        createdAt: file.createdAt.toISOString(),
        count: own.reduce((total, { count }) => total + count, 0),
        totals: totalsOf(own),
        unpaid,
        status: unpaid > 0 ? unsettled : 'paid',
      }
    }
  )
}

/** Whom one file pays, or all of them. */
export async function listFiledPayments(
  { db }: Context,
  fileId: string | undefined,
  after: string | undefined,
  limit: number
): Promise<Page<FiledPayment>> {
  const rows = await db
    .selectFrom('filedPayments')
    .select(['id', 'userId as clientId', 'name', 'iban', 'variableSymbol'])
    .select(['amount', 'currency', 'withheld', 'status', 'sweep'])
    .$if(fileId !== undefined, query => query.where('fileId', '=', fileId!))
    .$if(after !== undefined, query => query.where('id', '>', after!))
    .orderBy('id')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [row.id],
    ({ amount, withheld, ...row }) => ({
      ...row,
      amount: moneyText(amount),
      withheldCzk: moneyText(withheld),
    })
  )
}
