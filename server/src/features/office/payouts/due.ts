import type { DuePayments } from '@autoinvest/contract/payouts'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { type RawBuilder, sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import {
  fitsAbo,
  type OutgoingPayment,
} from '../../../files/bank/payment-file.ts'
import { HALTED } from '../../market/trading.ts'

export type DuePayment = OutgoingPayment & { id: string }

const unfiled = (table: string): RawBuilder<boolean> =>
  sql`not exists (select from filed_payments where id = ${sql.id(table, 'id')})`

/** Money that the bank may have taken back already must not be sent back too. */
const NO_REVERSAL_WAITS = sql<boolean>`not exists (
  select from transfers r where r.status = 'queued' and r.kind = 'credit_reversal'
    and r.amount = transfers.amount and r.date >= transfers.date
    and r.variable_symbol is not distinct from transfers.variable_symbol)`

/**
 * All that waits for a payment file: approved withdrawals, returns, and payouts
 * that the bank reversed. `lock` keeps the withdrawals from being rejected.
 */
export async function readDue(
  { db }: Context,
  lock: boolean
): Promise<DuePayment[]> {
  const withdrawals = await db
    .selectFrom('withdrawals')
    .innerJoin('movements', 'movements.id', 'withdrawals.id')
    .innerJoin('goals', 'goals.id', 'withdrawals.goalId')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'withdrawals.userId')
    .select([
      'withdrawals.id',
      'withdrawals.iban',
      'fullName as name',
      'amount',
      'variableSymbol',
    ])
    .where('withdrawals.status', '=', sql.lit('approved'))
    .where('amount', '>', 0n)
    .where(unfiled('withdrawals'))
    .orderBy('withdrawals.id')
    .$if(lock, query => query.forUpdate('withdrawals'))
    .execute()
  const repayments = await db
    .selectFrom('transfers')
    .innerJoin('goals', 'goals.id', 'transfers.goalId')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'goals.userId')
    .select([
      'transfers.id',
      'iban',
      'fullName as name',
      'amount',
      'goals.variableSymbol',
    ])
    .where('transfers.status', '=', sql.lit('booked'))
    .where('kind', '=', 'debit_reversal')
    .where(unfiled('transfers'))
    .orderBy('transfers.id')
    .execute()
  const returns = await db
    .selectFrom('transfers')
    .select([
      'id',
      'otherIban as iban',
      'otherName as name',
      'amount',
      'currency',
      'variableSymbol',
      'date',
    ])
    .where('status', '=', sql.lit('returned'))
    .where(NO_REVERSAL_WAITS)
    .where(unfiled('transfers'))
    .orderBy('id')
    .$narrowType<{ iban: string }>()
    .execute()
  return [
    ...[...withdrawals, ...repayments].map(payout => ({
      ...payout,
      currency: 'CZK',
      message: 'Výběr z investice',
    })),
    ...returns.map(({ date, ...payment }) => ({
      ...payment,
      message: `Vrácení platby z ${date}`,
    })),
  ].map(payment => ({ ...payment, reference: payment.id.replaceAll('-', '') }))
}

export function totalsOf(
  payments: readonly { currency: string; amount: Money }[]
): DuePayments['totals'] {
  return [...Map.groupBy(payments, payment => payment.currency)].map(
    ([currency, group]) => ({
      currency,
      amount: moneyText(sumBy(group, payment => payment.amount)),
    })
  )
}

export async function summariseDue(ctx: Context): Promise<DuePayments> {
  const due = await readDue(ctx, false)
  return {
    count: due.length,
    totals: totalsOf(due),
    aboCount: due.filter(fitsAbo).length,
    halted: await readSetting(ctx.db, HALTED),
  }
}
