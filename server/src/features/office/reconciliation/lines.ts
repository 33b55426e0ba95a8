import type { Page } from '@autoinvest/contract/common'
import type { BankLine } from '@autoinvest/contract/reconciliation'
import type { Day } from '@autoinvest/core/calendar/days'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'
import { sql } from 'kysely'

import type { Context } from '../../../context.ts'
import { insertMany, updateMany } from '../../../db/bulk.ts'
import type { Tables } from '../../../db/tables.ts'
import { signedAmount } from '../../../files/bank/statement.ts'
import { toPage } from '../../../http/paging.ts'
import { bookUnmatched } from '../../books/unmatched.ts'

export type Line = Tables['transfers']

/** A chargeback waits among the transfers too, but no statement shows it. */
export const OF_THE_BANK = sql<boolean>`transfers.account <> 'acquirer'`

/** Adds signed amounts to what the bank's balance should have moved by on their days. */
export async function addToDays(
  { db }: Context,
  moves: readonly { date: Day; amount: Money }[]
): Promise<void> {
  await insertMany(
    db,
    'bank_days',
    {
      date: ['date', ([date]) => date],
      moved: ['numeric', ([, own]) => sumBy(own, move => move.amount)],
    },
    [...Map.groupBy(moves, move => move.date)],
    sql`on conflict (date) do update set moved = bank_days.moved + excluded.moved`
  )
}

/** Call it once for each line, when it is known to be no duplicate. */
export const countLines = (
  ctx: Context,
  lines: readonly Pick<Line, 'kind' | 'date' | 'amount' | 'currency'>[]
): Promise<void> =>
  addToDays(
    ctx,
    lines
      .filter(line => line.currency === 'CZK')
      .map(line => ({ date: line.date, amount: signedAmount(line) }))
  )

/** Notes on each line what it paid, and takes a credit out of the unmatched money. */
export async function markSettled(
  ctx: Context,
  settled: readonly { line: Line; settles: string | null; note: string }[]
): Promise<void> {
  await updateMany(
    ctx.db,
    'transfers',
    {
      id: ['uuid', each => each.line.id],
      settles: ['uuid', each => each.settles],
      note: ['text', each => each.note],
      status: ['text', () => 'settled'],
    },
    settled
  )
  await bookUnmatched(
    ctx,
    settled.flatMap(({ line }) => (line.kind === 'debit' ? [] : line.id))
  )
}

export const unexplainedDebits = ({ db }: Context): Promise<Line[]> =>
  db
    .selectFrom('transfers')
    .selectAll()
    .where('status', '=', sql.lit('unexplained'))
    .orderBy('id')
    .execute()

/** Sure debits with no explanation yet, and credits that name no goal, oldest first. */
export const openLines = ({ db }: Context): Promise<Line[]> =>
  db
    .selectFrom('transfers')
    .selectAll()
    .where(
      sql<boolean>`status in ('unexplained', 'queued') and (kind = 'debit' and reason is null
        or kind = 'credit' and reason in ('unknown_symbol', 'not_whole_crowns', 'under_minimum', 'over_maximum')
          and not exists (select from symbols where variable_symbol = transfers.variable_symbol))`
    )
    .where(
      sql<boolean>`not exists (select from prepayments where line_id = transfers.id)`
    )
    .orderBy('date')
    .orderBy('id')
    .execute()

/** Every stored line, the latest import first. */
export async function listLines(
  { db }: Context,
  before: string | undefined,
  limit: number
): Promise<Page<BankLine>> {
  const rows = await db
    .selectFrom('transfers')
    .selectAll()
    .where(OF_THE_BANK)
    .$if(before !== undefined, query => query.where('id', '<', before!))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    row => [row.id],
    row => ({
      ...row,
      name: row.otherName,
      amount: moneyText(signedAmount(row)),
    })
  )
}
