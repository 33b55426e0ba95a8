import type { QueueReason } from '@autoinvest/contract/transfers'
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
  /vyber z investice|vraceni platby|vracena (?:platba|uhrada)|returned payment/

function faultOf(arrival: Arrival): QueueReason | null {
  if (arrival.doubtful) return 'possible_duplicate'
  if (arrival.kind !== 'credit') return 'reversal'
  if (SENT_BACK.test(plain(arrival.message))) return 'possible_bounce'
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
  const known = await readKnown(ctx, statements)
  return newArrivals(statements, known).map(arrival => ({
    ...arrival,
    id: bulkId(),
    status: 'queued',
    reason: faultOf(arrival),
    goalId: null,
    paymentId: null,
  }))
}

const faultless = (transfers: Received[]): Received[] =>
  transfers.filter(transfer => !transfer.reason)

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
 * Takes in the statements of the dealer's account, all or nothing. Gives the
 * transfers that were new, each credited to a goal or queued for staff.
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
