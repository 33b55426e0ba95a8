import type { DuePayments } from '@autoinvest/contract/payouts'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { max, min, sumBy } from '@autoinvest/core/money/decimal'
import { type RawBuilder, sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { readSetting } from '../../../db/settings.ts'
import {
  fitsAbo,
  type OutgoingPayment,
} from '../../../files/bank/payment-file.ts'
import { HALTED } from '../../market/trading.ts'
import { openDebts } from '../transfers/debts.ts'
import { reversalWaitsFor } from '../transfers/originals.ts'
import { readHolds } from './holds.ts'
import { dueSweep } from './sweep.ts'

/** Money owed to a client for a withdrawal. `id` is its own, or its bounce's. */
export interface Payout {
  id: string
  withdrawalId: string
  userId: string
  /** What goes to her account. */
  amount: Money
  /** What repays her debt instead. */
  withheld: Money
}

export type DuePayment = OutgoingPayment &
  Pick<Payout, 'id' | 'withheld'> &
  Record<'withdrawalId' | 'userId', string | null> & { sweep?: boolean }

const unfiled = (table: string): RawBuilder<boolean> =>
  sql`not exists (select from filed_payments where id = ${sql.id(table, 'id')})`

/** Money that the bank may have taken back already must not be sent back too. */
const NO_REVERSAL_WAITS = sql<boolean>`not exists (
  select from transfers r where r.status = 'queued' and r.kind = 'credit_reversal'
    and r.amount = transfers.amount and r.date >= transfers.date
    and (r.variable_symbol is null or r.variable_symbol = transfers.variable_symbol))`

const UNPAID = sql<Money>`movements.amount - (
  select coalesce(sum(amount), 0) from prepayments where withdrawal_id = withdrawals.id)`

/** Who is paid, for a query that joins the goal, its client's identity and `forced_payouts as f`. */
const PAYEE = [
  sql<string>`coalesce(f.name, full_name)`.as('name'),
  sql<string>`coalesce(f.variable_symbol, goals.variable_symbol)`.as(
    'variableSymbol'
  ),
  sql<boolean>`f.id is not null`.as('forced'),
] as const

/** Where a payout that came back goes next. An heir's or a bailiff's never goes to the client. */
const NEXT_IBAN = sql<string>`coalesce(
  (select iban from withdrawals where id = f.id), kyc_profiles.iban)`

const selectBounced = ({ db }: Context) =>
  db
    .selectFrom('transfers')
    .innerJoin('goals', 'goals.id', 'transfers.goalId')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'goals.userId')
    .leftJoin('forcedPayouts as f', 'f.id', 'withdrawalId')
    .select(['transfers.id', 'goals.userId', 'amount', ...PAYEE])
    .where('transfers.status', '=', sql.lit('booked'))
    .where('withdrawalId', 'is not', null)
    .where(unfiled('transfers'))
    .orderBy('transfers.id')

/**
 * Approved withdrawals, and those that came back and now have another account.
 * A client's debt comes off them first. `lock` keeps them from being rejected.
 */
export async function readPayouts(
  ctx: Context,
  lock: boolean
): Promise<
  (Payout &
    Pick<OutgoingPayment, 'iban' | 'name' | 'variableSymbol'> & {
      /** What the bank has paid beyond it, from a file that a restore lost. */
      overpaid: Money
      /** It goes to an heir or a bailiff. */
      forced: boolean
    })[]
> {
  const withdrawals = await ctx.db
    .selectFrom('withdrawals')
    .innerJoin('movements', 'movements.id', 'withdrawals.id')
    .innerJoin('goals', 'goals.id', 'withdrawals.goalId')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'withdrawals.userId')
    .leftJoin('forcedPayouts as f', 'f.id', 'withdrawals.id')
    .select([
      'withdrawals.id',
      'withdrawals.id as withdrawalId',
      'goals.userId',
    ])
    .select(['withdrawals.iban', ...PAYEE])
    .select(UNPAID.as('amount'))
    .where('withdrawals.status', '=', sql.lit('approved'))
    .where(unfiled('withdrawals'))
    .where(({ not }) => not(reversalWaitsFor('goals.userId')))
    .orderBy('withdrawals.id')
    .$if(lock, query => query.forUpdate('withdrawals'))
    .execute()
  const again = await selectBounced(ctx)
    .select(['withdrawalId', NEXT_IBAN.as('iban')])
    .whereRef(NEXT_IBAN, 'is distinct from', 'bouncedIban')
    .where(({ not }) => not(reversalWaitsFor('goals.userId')))
    .$narrowType<{ withdrawalId: string }>()
    .execute()
  const debts = await openDebts(ctx)
  return [...again, ...withdrawals].map(payout => {
    const debt = debts.get(payout.userId) ?? 0n
    const unpaid = max(payout.amount, 0n)
    const withheld = min(debt, unpaid)
    debts.set(payout.userId, debt - withheld)
    return {
      ...payout,
      amount: unpaid - withheld,
      withheld,
      overpaid: unpaid - payout.amount,
    }
  })
}

/** All that waits for a payment file: payouts, transfers that go back, and fees. */
export async function readDue(
  ctx: Context,
  lock: boolean
): Promise<DuePayment[]> {
  const payouts = await readPayouts(ctx, lock)
  const holdOf = await readHolds(ctx, payouts)
  const returns = await ctx.db
    .selectFrom('transfers')
    .select(['id', 'otherName as name', 'amount', 'currency'])
    .select(['variableSymbol', 'date'])
    .select(sql<string>`coalesce(return_iban, other_iban)`.as('iban'))
    .where('status', '=', sql.lit('returned'))
    .where(NO_REVERSAL_WAITS)
    .where(unfiled('transfers'))
    .orderBy('id')
    .execute()
  return [
    ...payouts
      .filter(payout => payout.amount > 0n && !holdOf(payout))
      .map(payout => ({
        ...payout,
        currency: 'CZK',
        message: payout.forced ? 'Výplata za klienta' : 'Výběr z investice',
      })),
    ...returns.map(({ date, ...payment }) => ({
      ...payment,
      withdrawalId: null,
      userId: null,
      withheld: 0n,
      message: `Vrácení platby z ${date}`,
    })),
    ...(await dueSweep(ctx)).map(payment => ({
      ...payment,
      withdrawalId: null,
      userId: null,
      withheld: 0n,
      sweep: true,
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
  const bounced = await selectBounced(ctx)
    .select('date')
    .whereRef(NEXT_IBAN, '=', 'bouncedIban')
    .execute()
  return {
    bounced: bounced.map(({ id, userId, name, amount, date }) => ({
      id,
      clientId: userId,
      clientName: name,
      amountCzk: moneyText(amount),
      date,
    })),
    count: due.length,
    totals: totalsOf(due),
    aboCount: due.filter(fitsAbo).length,
    halted: await readSetting(ctx.db, HALTED),
  }
}
