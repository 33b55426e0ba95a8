import type { QueueReason } from '@autoinvest/contract/transfers'
import { type Day, daysBetween } from '@autoinvest/core/calendar/days'
import { plain } from '@autoinvest/core/text/plain'
import { sql } from 'kysely'

import { type Context, inTransaction } from '../../../context.ts'
import { type Columns, given, insertMany } from '../../../db/bulk.ts'
import { bulkId } from '../../../db/ids.ts'
import type { Tables } from '../../../db/tables.ts'
import type { Statement } from '../../../files/bank/statement.ts'
import { bookUnmatched } from '../../books/unmatched.ts'
import { amountFault, creditBySymbol, foreseeCredits } from './credit.ts'
import { type Arrival, newArrivals, type Sighting } from './recognise.ts'

export type Received = Arrival &
  Pick<Tables['transfers'], 'id' | 'status' | 'reason' | 'goalId' | 'paymentId'>

const TRANSFER: Columns<Received> = {
  id: ['uuid', t => t.id],
  kind: ['text', t => t.kind],
  date: ['date', t => t.date],
  amount: ['bigint', t => t.amount],
  currency: ['text', t => t.currency],
  variable_symbol: ['text', t => t.variableSymbol],
  bank_id: ['text', t => t.bankId],
  format: ['text', t => t.format],
  day_opening: ['numeric', t => t.dayOpening],
  day_closing: ['numeric', t => t.dayClosing],
  other_iban: ['text', t => t.otherIban],
  other_name: ['text', t => t.otherName],
  message: ['text', t => t.message],
  status: ['text', t => t.status],
  reason: ['text', t => t.reason],
  goal_id: ['uuid', t => t.goalId],
  payment_id: ['uuid', t => t.paymentId],
}

/**
 * Imports, staff decisions and payment files take turns, so that no two of them
 * find the same transfer new, undecided or unpaid. Take it before any goal.
 */
export async function lockTransfers({ db }: Context): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('transfers'))`.execute(db)
}

/** The messages of our own payments, and a bank's words for sending one back. */
const SENT_BACK =
  /vyber z investice|vyplata za klienta|vraceni platby|vracena (?:platba|uhrada)|returned payment/

/** A payment comes back within days; the same sum much later is a deposit. */
const BOUNCES_WITHIN_DAYS = 10

/** No payment of ours says this, so its sender wrote it. */
const MEANT_AS_DEPOSIT = /\b(?:vklad|deposit)\b/

const paymentKey = (
  payment: Pick<Arrival, 'amount' | 'otherIban' | 'variableSymbol'>
): string => `${payment.amount} ${payment.otherIban} ${payment.variableSymbol}`

/** Our recent payments of these lines' amounts, each of which may come back as a plain credit. */
async function readSent(
  ctx: Context,
  lines: Arrival[]
): Promise<Map<string, Day[]>> {
  const amounts = given({ amount: ['bigint', amount => amount] }, [
    ...new Set(lines.map(line => line.amount)),
  ])
  const { rows } = await sql<Parameters<typeof paymentKey>[0] & { day: Day }>`
    select amount, iban as other_iban, variable_symbol, (created_at at time zone 'Europe/Prague')::date as day
    from filed_payments join payment_files on payment_files.id = file_id
    where status in ('filed', 'paid') and amount in (select amount from ${amounts})`.execute(
    ctx.db
  )
  const sent = Map.groupBy(rows, paymentKey)
  return new Map([...sent].map(([key, own]) => [key, own.map(row => row.day)]))
}

function faultOf(
  arrival: Arrival,
  sent: Map<string, Day[]>
): QueueReason | null {
  if (arrival.doubtful) return 'possible_duplicate'
  if (arrival.kind === 'debit') return null
  if (arrival.kind !== 'credit') return 'reversal'
  const { date } = arrival
  const message = plain(arrival.message)
  const mirrorsOurs = sent
    .get(paymentKey(arrival))
    ?.some(day => day <= date && daysBetween(day, date) <= BOUNCES_WITHIN_DAYS)
  if (
    SENT_BACK.test(message) ||
    (mirrorsOurs && !MEANT_AS_DEPOSIT.test(message))
  )
    return 'possible_bounce'
  return (
    amountFault(arrival) ??
    (arrival.symbolsConflict ? 'conflicting_symbols' : null)
  )
}

function readKnown(ctx: Context, statements: Statement[]): Promise<Sighting[]> {
  const dates = new Set(
    statements.flatMap(({ items }) => items.map(item => item.date))
  )
  const days = given({ day: ['date', day => day] }, [...dates])
  return ctx.db
    .selectFrom('transfers')
    .select(['kind', 'date', 'amount', 'currency', 'variableSymbol', 'bankId'])
    .select(['format', 'otherIban', 'dayOpening', 'dayClosing'])
    .where('account', '=', ctx.config.dealer.iban)
    .where('date', 'in', sql<string>`(select day from ${days})`)
    .orderBy('id')
    .execute()
}

async function newTransfers(
  ctx: Context,
  statements: Statement[]
): Promise<Received[]> {
  const arrivals = newArrivals(statements, await readKnown(ctx, statements))
  const sent = await readSent(ctx, arrivals)
  return arrivals.map(arrival => ({
    ...arrival,
    id: bulkId(),
    status: arrival.kind === 'debit' ? 'unexplained' : 'queued',
    reason: faultOf(arrival, sent),
    goalId: null,
    paymentId: null,
  }))
}

const faultless = (transfers: Received[]): Received[] =>
  transfers.filter(({ kind, reason }) => kind === 'credit' && !reason)

/** The new transfers, each with the reason why it would be queued, if any. Takes no locks. */
export async function foresee(
  ctx: Context,
  statements: Statement[]
): Promise<Received[]> {
  const transfers = await newTransfers(ctx, statements)
  await foreseeCredits(ctx, faultless(transfers))
  return transfers
}

/**
 * Stores the lines that are new, and gives them: each credited to a goal, queued
 * for staff or, if it is a debit, not yet explained.
 */
export function receiveStatements(
  outer: Context,
  statements: Statement[]
): Promise<Received[]> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const transfers = await newTransfers(ctx, statements)
    await creditBySymbol(ctx, faultless(transfers))
    const account = ctx.config.dealer.iban
    const now = ctx.clock.now().toISOString()
    await insertMany(
      ctx.db,
      'transfers',
      {
        ...TRANSFER,
        account: ['text', () => account],
        imported_at: ['timestamptz', () => now],
      },
      transfers
    )
    await bookUnmatched(
      ctx,
      transfers.flatMap(({ id, reason }) => (reason ? id : []))
    )
    return transfers
  })
}
