import { type Day, firstDayOf, monthOf } from '@autoinvest/core/calendar/days'
import type { Money } from '@autoinvest/core/money/amounts'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import type { OutgoingPayment } from '../../../files/bank/payment-file.ts'

/** Fees at the bank that are in no payment file: all, or those collected before a day. */
export async function unsweptFees(
  { db }: Context,
  before: Day = '9999-12-31'
): Promise<Money> {
  const { rows } = await sql<{ fees: Money }>`
    select coalesce(sum(crowns), 0) - (
      select coalesce(sum(amount), 0) from filed_payments where sweep and status = 'filed') as fees
    from day_postings where account = 'fees' and (date < ${before} or crowns < 0)`.execute(
    db
  )
  return rows[0]!.fees
}

/** The fees of past months, whose sales have settled, as a payment to the dealer's own account. */
export async function dueSweep(
  ctx: Context
): Promise<(Omit<OutgoingPayment, 'reference'> & { id: string })[]> {
  const { name, ownIban: iban } = ctx.config.dealer
  if (!iban) return []
  const amount = await unsweptFees(ctx, firstDayOf(monthOf(today(ctx))))
  if (amount <= 0n) return []
  return [
    {
      ...{ id: uuid(), name, iban, amount, currency: 'CZK' },
      variableSymbol: null,
      message: 'Poplatky za správu',
    },
  ]
}
