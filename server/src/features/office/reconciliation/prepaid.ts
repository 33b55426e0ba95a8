// Payments that the bank made from files which a restore has lost.
import type { Money } from '@autoinvest/core/money/amounts'
import { available } from '@autoinvest/core/portfolio/book'
import { takesAll } from '@autoinvest/core/portfolio/movement'
import { sql } from 'kysely'

import { type Context, inTransaction } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { readGoal } from '../../books/operate.ts'
import { bookUnmatched } from '../../books/unmatched.ts'
import { requireApproved } from '../../people/identity/approval.ts'
import {
  rejectWithdrawal,
  startWithdrawal,
} from '../../saving/withdrawals/service.ts'
import { readDue } from '../payouts/due.ts'
import { approvePayout, payFiled, settleCovered } from '../payouts/pay.ts'
import { lockTransfers } from '../transfers/receive.ts'
import { type Line, markSettled } from './lines.ts'
import { payeeOf } from './payments.ts'
import { mayBeLost, readRestore } from './restore.ts'

/** The client reads it, and her language is not known here. */
const ALREADY_PAID =
  'Tyto peníze jsme vám už vyplatili. / We have already paid you this money.'

/** Unpaid withdrawals that are in no file, oldest first. */
const selectUnfiled = ({ db }: Context) =>
  db
    .selectFrom('withdrawals as w')
    .innerJoin('movements as m', 'm.id', 'w.id')
    .innerJoin('goals', 'goals.id', 'w.goalId')
    .select(['w.id', 'w.iban', 'm.amount', 'variableSymbol'])
    .select(
      sql<boolean>`exists (select from prepayments where withdrawal_id = w.id)`.as(
        'prepaid'
      )
    )
    .where(sql<boolean>`w.status in ('requested', 'approved')`)
    .where(
      sql<boolean>`not exists (select from filed_payments where id = w.id)`
    )
    .orderBy('w.id')

/** How much of each debit is booked as withdrawals already. */
export async function prepaidOfLines({
  db,
}: Context): Promise<Map<string, Money>> {
  const rows = await db
    .selectFrom('prepayments')
    .select(['lineId', sql<Money>`sum(amount)`.as('amount')])
    .groupBy('lineId')
    .execute()
  return new Map(rows.map(row => [row.lineId, row.amount]))
}

async function prepay(
  ctx: Context,
  line: Line,
  withdrawalId: string,
  amount: Money
): Promise<void> {
  await sql`insert into prepayments values (${line.id}, ${withdrawalId}, ${amount})
    on conflict (withdrawal_id, line_id) do update set amount = prepayments.amount + excluded.amount`.execute(
    ctx.db
  )
  if ((await prepaidOfLines(ctx)).get(line.id) === line.amount)
    await markSettled(ctx, [
      { line, settles: withdrawalId, note: line.otherName },
    ])
}

/** The withdrawal that a payment to this goal's owner belongs to. If there is none, it makes one. */
async function withdrawalFor(
  ctx: Context,
  owner: { userId: string; goalId: string },
  amount: Money
): Promise<string> {
  const open = await selectUnfiled(ctx)
    .where('w.goalId', '=', owner.goalId)
    .execute()
  const read = () => readGoal(ctx, owner.userId, owner.goalId)
  const closing = (await read()).book.movements.find(takesAll)
  const own =
    open.find(each => !each.prepaid && each.amount === amount) ??
    open.find(each => each.id === closing?.id)
  if (own) return own.id
  const spare = async (): Promise<Money> => {
    const { book, desk } = await read()
    return available(book, desk.quotes)
  }
  // She may have asked again for money that she has already had.
  for (const { id, prepaid } of open.toReversed())
    if (!prepaid && (await spare()) < amount)
      await rejectWithdrawal(ctx, id, ALREADY_PAID)
  const { iban } = await requireApproved(ctx, owner.userId)
  return startWithdrawal(
    ctx,
    { ...owner, iban },
    amount <= (await spare()) ? amount : 'all'
  )
}

/** Books a debit, or a part of it, as paid to a goal's owner. Call it with the transfers locked. */
export async function bookAsWithdrawal(
  ctx: Context,
  line: Line,
  owner: { userId: string; goalId: string },
  amount: Money
): Promise<void> {
  await prepay(ctx, line, await withdrawalFor(ctx, owner, amount), amount)
  await settleCovered(ctx)
}

/** Staff may have sent any of these back after the backup. */
const undecidedCredits = ({ db }: Context) =>
  db
    .selectFrom('transfers')
    .select(['id', 'amount', 'currency', 'variableSymbol', 'withdrawalId'])
    .select('otherIban as iban')
    .where(
      sql<boolean>`status = 'queued' and kind = 'credit' and reason <> 'possible_duplicate' and other_iban is not null`
    )
    .$narrowType<{ iban: string }>()
    .orderBy('id')
    .execute()

/** Settles the debits that pay exactly what the restored books still owe, and gives the other lines. */
export async function settleLost(ctx: Context, lines: Line[]): Promise<Line[]> {
  const restore = await readRestore(ctx.db)
  const debits = lines.filter(
    line => line.kind === 'debit' && mayBeLost(restore, line.date)
  )
  if (debits.length === 0) return lines
  const owed = new Set([
    ...(await readDue(ctx, true)),
    ...(await selectUnfiled(ctx).where('w.status', '=', 'requested').execute())
      .filter(each => !each.prepaid)
      .map(each => ({ ...each, withdrawalId: each.id, currency: 'CZK' })),
    ...(await undecidedCredits(ctx)),
  ])
  const settled = new Set<string>()
  for (const line of debits) {
    const payment = payeeOf(
      line,
      [...owed].filter(
        each => each.amount === line.amount && each.currency === line.currency
      )
    )
    if (!payment) continue
    owed.delete(payment)
    settled.add(line.id).add(payment.id)
    if (payment.id === payment.withdrawalId) {
      await prepay(ctx, line, payment.id, line.amount)
      continue
    }
    await payWithoutFile(ctx, line, payment)
  }
  await settleCovered(ctx)
  return lines.filter(line => !settled.has(line.id))
}

/** A return, a sweep or a payout that was sent again: filed and paid in one step. */
async function payWithoutFile(
  ctx: Context,
  line: Line,
  payment: {
    id: string
    iban: string
    withdrawalId: string | null
    userId?: string | null
    withheld?: Money
    sweep?: boolean
  }
): Promise<void> {
  const { id, iban, withdrawalId } = payment
  const { userId = null, withheld = 0n, sweep = false } = payment
  const { amount, currency, variableSymbol, otherName: name } = line
  await ctx.db
    .insertInto('filedPayments')
    .values({
      ...{ id, iban, withdrawalId, userId, withheld, sweep },
      ...{ amount, currency, variableSymbol, name },
      fileId: null,
      status: 'filed',
      debited: true,
    })
    .execute()
  await ctx.db
    .updateTable('transfers')
    .set({ status: 'returned' })
    .where('id', '=', id)
    .where('status', '=', 'queued')
    .execute()
  await bookUnmatched(ctx, [id])
  await payFiled(ctx, 'id', id)
  await markSettled(ctx, [{ line, settles: id, note: name }])
}

/** The withdrawals that the bank has paid, while the books have not got so far. */
export const unfinishedPrepaid = ({
  db,
}: Context): Promise<{ id: string; status: string }[]> =>
  db
    .selectFrom('prepayments')
    .innerJoin('withdrawals', 'withdrawals.id', 'withdrawalId')
    .select(['id', 'status'])
    .distinct()
    .where('status', 'in', ['requested', 'rejected', 'cancelled'])
    .orderBy('id')
    .execute()

/** Completes each of them once it is sold. The debit of one that was called off is unexplained again. */
export async function finishPrepaid(outer: Context): Promise<void> {
  for (const { id, status } of await unfinishedPrepaid(outer)) {
    await inTransaction(outer, async ctx => {
      await lockTransfers(ctx)
      if (status === 'requested') {
        await approvePayout(ctx, id)
        return settleCovered(ctx)
      }
      await sql`
        with freed as (delete from prepayments where withdrawal_id = ${id} returning line_id)
        update transfers set status = 'unexplained', settles = null, note = null
        where id in (select line_id from freed)`.execute(ctx.db)
    }).catch(error => {
      if (!(error instanceof Problem)) throw error
    })
  }
}
