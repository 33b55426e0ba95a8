import { addDays, type Day } from '@autoinvest/core/calendar/days'
import { sql } from 'kysely'

import { type Context, inTransaction } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import type { Statement } from '../../../files/bank/statement.ts'
import {
  lockTransfers,
  type Received,
  receiveStatements,
} from '../transfers/receive.ts'
import { settleCardPayouts } from './acquirer.ts'
import { startFromBooks } from './balance.ts'
import { settleExpected } from './expected.ts'
import { countLines, openLines } from './lines.ts'
import { settleFiled } from './payments.ts'
import { settleLost } from './prepaid.ts'
import { readRestore } from './restore.ts'
import { balancesOf, storeBalances } from './statements.ts'

/** Gives each open line what it pays, where that is sure. Call it with the transfers locked. */
export async function explainLines(ctx: Context): Promise<void> {
  let lines = await openLines(ctx)
  for (const settle of [settleFiled, settleExpected, settleLost])
    lines = await settle(ctx, lines)
  await settleCardPayouts(ctx, lines)
}

/** Debits from before any was stored are part of the opening balance, unless a restore may have lost them. */
async function leaveToOpening(
  { db }: Context,
  start: Day,
  ids: string[]
): Promise<void> {
  const restore = await readRestore(db)
  const lostFrom = restore?.holding ? restore.backupOn : addDays(start, 1)
  await sql`update transfers set status = 'earlier'
    where status = 'unexplained' and ${isAnyOf('id', ids)} and date <= ${start} and (date < ${lostFrom}
      or exists (select from filed_payments f where f.amount = transfers.amount and debited))`.execute(
    db
  )
}

async function refresh({ db }: Context, lines: Received[]): Promise<void> {
  const byId = new Map(lines.map(line => [line.id, line]))
  const stored = await db
    .selectFrom('transfers')
    .select(['id', 'status'])
    .where(isAnyOf('id', [...byId.keys()]))
    .execute()
  for (const { id, status } of stored) byId.get(id)!.status = status
}

/**
 * Stores and explains the statements of the clients' account, all or nothing.
 * Gives the lines that were new, with what became of each.
 */
export function takeInStatements(
  outer: Context,
  statements: Statement[]
): Promise<Received[]> {
  return inTransaction(outer, async ctx => {
    await lockTransfers(ctx)
    const start = await startFromBooks(ctx)
    const lines = await receiveStatements(ctx, statements)
    const open = lines.filter(line => line.status !== 'credited')
    if (open.length > 0) {
      await explainLines(ctx)
      if (start)
        await leaveToOpening(
          ctx,
          start,
          open.map(line => line.id)
        )
      await refresh(ctx, open)
    }
    await countLines(
      ctx,
      lines.filter(line => !line.doubtful && line.status !== 'earlier')
    )
    await storeBalances(
      ctx,
      statements.flatMap(statement => balancesOf(ctx, statement))
    )
    return lines
  })
}
