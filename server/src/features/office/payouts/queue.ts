import type { Page } from '@autoinvest/contract/common'
import type { OpenWithdrawal } from '@autoinvest/contract/payouts'
import { moneyText } from '@autoinvest/core/money/amounts'
import { min } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { toPage } from '../../../http/paging.ts'
import { Problem } from '../../../problem.ts'
import type { QueueSize } from '../queue-size.ts'
import { rejectWithdrawal } from '../../saving/withdrawals/service.ts'
import { openDebts } from '../transfers/debts.ts'
import { reversalWaitsFor } from '../transfers/originals.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { readHolds } from './holds.ts'
import { isOfCorrection, takeBackPayout } from './refused-correction.ts'

const IS_OPEN = sql<boolean>`withdrawals.status in ('requested', 'approved')`

const payeeOf = (row: Pick<OpenWithdrawal, 'clientId' | 'payeeName'>) => ({
  userId: row.clientId,
  forced: row.payeeName !== null,
})

/** Oldest first. `only` asks about one of them. */
export async function listOpenWithdrawals(
  ctx: Context,
  { after, only }: { after?: string; only?: string },
  limit: number
): Promise<Page<OpenWithdrawal>> {
  const rows = await ctx.db
    .selectFrom('withdrawals')
    .innerJoin('movements', 'movements.id', 'withdrawals.id')
    .innerJoin('goals', 'goals.id', 'withdrawals.goalId')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'withdrawals.userId')
    .leftJoin('forcedPayouts', 'forcedPayouts.id', 'withdrawals.id')
    .leftJoin('filedPayments', 'filedPayments.id', 'withdrawals.id')
    .leftJoin('paymentFiles', 'paymentFiles.id', 'filedPayments.fileId')
    .select([
      'withdrawals.id',
      'withdrawals.status',
      'requestedAt',
      'settlesOn',
    ])
    .select([
      'movements.amount',
      'movements.status as progress',
      'movements.reason',
    ])
    .select([
      'fullName as clientName',
      'goals.name as goalName',
      'number as fileNumber',
    ])
    .select([
      'withdrawals.userId as clientId',
      'withheld',
      'forcedPayouts.name as payeeName',
    ])
    .select(reversalWaitsFor('withdrawals.userId').as('reversalWaits'))
    .where(IS_OPEN)
    .$if(only !== undefined, query => query.where('withdrawals.id', '=', only!))
    .$if(after !== undefined, query =>
      query.where('withdrawals.id', '>', after!)
    )
    .orderBy('withdrawals.id')
    .limit(limit + 1)
    .execute()
  const debts = await openDebts(ctx)
  const holdOf = await readHolds(ctx, rows.map(payeeOf))
  return toPage(
    rows,
    limit,
    row => [row.id],
    ({ status, progress, reason, amount, requestedAt, withheld, ...row }) => ({
      ...row,
      withheldCzk: moneyText(
        withheld ?? min(amount, debts.get(row.clientId) ?? 0n)
      ),
      reversalWaits: row.reversalWaits && row.fileNumber === null,
      hold: holdOf(payeeOf(row)),
      amountCzk: moneyText(amount),
      all: reason.type === 'withdrawal' && reason.all,
      ofCorrection: reason.type === 'withdrawal' && !!reason.ofCorrection,
      sold: progress === 'ready',
      approved: status === 'approved',
      requestedAt: requestedAt.toISOString(),
    })
  )
}

export function withdrawalQueueSize({ db }: Context): Promise<QueueSize> {
  return db
    .selectFrom('withdrawals')
    .select(sql<number>`count(*)::int`.as('count'))
    .select(({ fn }) => fn.min('requestedAt').as('oldest'))
    .where(IS_OPEN)
    .executeTakeFirstOrThrow()
}

/** Call it in a transaction, which a refusal rolls back. */
export async function rejectUnlessFiled(
  ctx: Context,
  id: string,
  { reason, refusedByBank }: { reason: string; refusedByBank: boolean }
): Promise<void> {
  await lockTransfers(ctx)
  if (await isOfCorrection(ctx, id))
    return takeBackPayout(ctx, id, refusedByBank)
  await rejectWithdrawal(ctx, id, reason)
  const filed = await ctx.db
    .updateTable('filedPayments')
    .set({ status: 'refused' })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst()
  if (!filed || refusedByBank) return
  throw new Problem(409, 'already_filed', {
    cs: 'Tento výběr už je v souboru plateb. Zamítnout ho lze, jen pokud ho banka neprovedla.',
    en: 'This withdrawal is in a payment file. It can be rejected only if the bank did not pay it.',
  })
}
